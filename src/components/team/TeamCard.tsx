import Pencil from '@lucide/icons/icons/pencil';
import Zap from '@lucide/icons/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { counted } from '@/engine/plural';
import { gaps } from '@/theme/measures';
import { ageLabel } from '@/types/ageGroup';
import type { Team } from '@/types/team';
import { ActionButton, GlyphButton } from '../kit/ActionButton';
import { Across } from '../kit/Flow';
import { Panel } from '../kit/Panel';
import { PictureBanner } from '../kit/PictureBanner';
import { PictureRow } from '../kit/PictureRow';
import { Tappable } from '../kit/Tappable';
import { teamPicture } from '../pictures';
import { Words } from '../typography/Words';

interface Props {
  team: Team;
  playerCount: number;
  onOpen: () => void;
  onPlan: () => void;
  onEdit: () => void;
  /** One row, for a club's long list. */
  compact: boolean;
}

export function TeamCard({ team, playerCount, onOpen, onPlan, onEdit, compact }: Props): ReactElement {
  const facts = `${ageLabel(team.ageGroup)} · ${counted(playerCount, 'player')}`;
  if (compact) {
    return (
      <PictureRow picture={teamPicture(team.ageGroup)} onPress={onOpen}>
        <Words as="strong">{team.name}</Words>
        <Words tone="soft">{facts}</Words>
      </PictureRow>
    );
  }
  return (
    <Panel flush>
      <Tappable onPress={onOpen}>
        <PictureBanner picture={teamPicture(team.ageGroup)} square>
          <Words as="heading">{team.name}</Words>
          <Words>{facts}</Words>
        </PictureBanner>
      </Tappable>
      <Across style={styles.actions}>
        <ActionButton
          label="Plan next session"
          accessibilityHint={team.name}
          glyph={Zap}
          grow
          onPress={onPlan}
        />
        <GlyphButton label="Edit team" accessibilityHint={team.name} glyph={Pencil} onPress={onEdit} />
      </Across>
    </Panel>
  );
}

const styles = StyleSheet.create({ actions: { padding: gaps.tight } });
