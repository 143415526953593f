import { useNavigation } from '@react-navigation/native';
import Check from '@lucide/icons/icons/check';
import Play from '@lucide/icons/icons/play';
import X from '@lucide/icons/icons/x';
import type { ReactElement } from 'react';
import { ActionButton, GlyphButton } from '@/components/kit/ActionButton';
import { Across, Down } from '@/components/kit/Flow';
import { Panel } from '@/components/kit/Panel';
import { Words } from '@/components/typography/Words';
import { runLine } from '@/engine/live/readings';
import { catchUp } from '@/engine/live/timeline';
import { closeRun, hasRunOut, useLive, useRunOwners } from '@/store/liveRun';
import { navySkin } from '@/theme/skins';
import { stopIfSure } from './stopIfSure';

/** On Home, the way back into a session that was left running. */
export function ResumeLive(): ReactElement | null {
  const navigation = useNavigation();
  const owners = useRunOwners();
  const line = useLive(({ run }) => run && runLine(catchUp(run.timeline, Date.now()).timeline));
  const over = useLive(({ run }) => !!run && hasRunOut(run));
  if (!owners) return null;
  const { teamName, ...params } = owners;
  return (
    <Panel edge={navySkin.accent}>
      <Down gap="hair">
        <Words as="overline" tone="accent">
          Live training
        </Words>
        <Words as="heading">{teamName}</Words>
        <Words tone="soft">{line}</Words>
      </Down>
      <Across>
        <ActionButton
          label="Resume Live"
          glyph={Play}
          weight="main"
          grow
          onPress={() => navigation.navigate('Live', params)}
        />
        {over ? (
          <GlyphButton
            label="Mark done"
            glyph={Check}
            onPress={() => closeRun({ teamId: params.teamId, id: params.sessionId })}
          />
        ) : (
          <GlyphButton label="Stop without finishing" glyph={X} onPress={stopIfSure} />
        )}
      </Across>
    </Panel>
  );
}
