import Eye from '@lucide/icons/icons/eye';
import Flag from '@lucide/icons/icons/flag';
import Whistle from '@lucide/icons/icons/whistle';
import Moon from '@lucide/icons/icons/moon';
import Pause from '@lucide/icons/icons/pause';
import Play from '@lucide/icons/icons/play';
import Plus from '@lucide/icons/icons/plus';
import SkipBack from '@lucide/icons/icons/skip-back';
import SkipForward from '@lucide/icons/icons/skip-forward';
import type { ReactElement } from 'react';
import { Across } from '@/components/kit/Flow';
import { PitchKey } from '@/components/live/PitchKey';
import {
  addTime,
  canAddTime,
  EXTRA_MINUTES,
  finish,
  pause,
  resume,
  skip,
  stepBack,
  type Standing,
} from '@/engine/live/timeline';
import { driveRun } from '@/store/liveActions';
import { useLive } from '@/store/liveRun';
import { ask } from '@/store/prompts';
import { blowWhistle } from '@/store/whistle';

async function finishIfSure(): Promise<void> {
  const sure = await ask({
    title: 'Finish the session?',
    message: 'The clock stops and the session is marked done.',
    yes: 'Finish session',
    no: 'Keep going',
  });
  if (sure) driveRun(finish);
}

/** The keys that are always under the thumb. */
export function ClockKeys({ standing, last }: { standing: Standing; last: boolean }): ReactElement {
  const go =
    standing === 'RUNNING'
      ? { label: 'Pause', glyph: Pause, onPress: () => driveRun(pause) }
      : {
          ...(standing === 'WAITING' ? { label: 'Start block', caption: 'Start' } : { label: 'Resume' }),
          glyph: Play,
          onPress: () => driveRun(resume),
        };
  return (
    <Across>
      <PitchKey
        label="Previous block"
        caption="Previous"
        glyph={SkipBack}
        onPress={() => driveRun(stepBack)}
      />
      <PitchKey {...go} fill="accent" />
      <PitchKey label="Skip" glyph={SkipForward} onPress={last ? finishIfSure : () => driveRun(skip)} />
      <PitchKey label="Whistle" glyph={Whistle} fill="ink" onPress={() => blowWhistle('BLAST')} />
    </Across>
  );
}

export function MoreKeys({
  onPlayers,
  onPocket,
}: {
  onPlayers: () => void;
  onPocket: () => void;
}): ReactElement {
  const extendable = useLive(({ run }) => !!run && canAddTime(run.timeline));
  return (
    <Across wrap>
      <PitchKey label="Finish" glyph={Flag} onPress={finishIfSure} />
      <PitchKey label="Pocket mode" caption="Pocket" glyph={Moon} onPress={onPocket} />
      <PitchKey
        label={`Add ${EXTRA_MINUTES} minutes`}
        caption={`${EXTRA_MINUTES} min`}
        glyph={Plus}
        disabled={!extendable}
        onPress={() => driveRun(addTime)}
      />
      <PitchKey label="Show players" caption="Players" glyph={Eye} onPress={onPlayers} />
    </Across>
  );
}
