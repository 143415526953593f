import { useNavigation } from '@react-navigation/native';
import Hand from '@lucide/icons/icons/hand';
import Magnet from '@lucide/icons/icons/magnet';
import Timer from '@lucide/icons/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Across } from '@/components/kit/Flow';
import { Glyph } from '@/components/kit/Glyph';
import { Panel } from '@/components/kit/Panel';
import { Words } from '@/components/typography/Words';
import { gaps } from '@/theme/measures';
import { trainsKeepers } from '@/types/ageGroup';
import type { Team } from '@/types/team';

export function PitchTools({ team }: { team: Team }): ReactElement {
  const navigation = useNavigation();
  const tools = [
    ...(trainsKeepers(team.ageGroup)
      ? [{ route: 'KeeperProgramme', label: 'Keeper programme', glyph: Hand } as const]
      : []),
    { route: 'MatchClock', label: 'Match clock', glyph: Timer } as const,
    { route: 'Magnets', label: 'Magnet board', glyph: Magnet } as const,
  ];
  return (
    <Across wrap style={styles.tools}>
      {tools.map(({ route, label, glyph }) => (
        <Panel
          key={route}
          aria-label={label}
          style={styles.tool}
          onPress={() => navigation.navigate(route, { teamId: team.id })}
        >
          <Glyph shape={glyph} tone="accent" size={24} />
          <Words as="smallStrong" centred maxFontSizeMultiplier={1.1}>
            {label.replace(' ', '\n')}
          </Words>
        </Panel>
      ))}
    </Across>
  );
}

const styles = StyleSheet.create({
  tools: { alignItems: 'stretch' },
  tool: { flex: 1, alignItems: 'center', gap: gaps.hair, paddingHorizontal: 0 },
});
