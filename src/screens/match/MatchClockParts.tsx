import Whistle from '@lucide/icons/icons/whistle';
import Pause from '@lucide/icons/icons/pause';
import Play from '@lucide/icons/icons/play';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Down } from '@/components/kit/Flow';
import { Labelled } from '@/components/kit/Labelled';
import { Stepper } from '@/components/kit/Stepper';
import { ClockFace } from '@/components/live/ClockFace';
import { PitchKey } from '@/components/live/PitchKey';
import { RunProgress } from '@/components/live/RunProgress';
import { Words } from '@/components/typography/Words';
import { beforeKickOff, HALF_MINUTES, halfMinutes, newMatch, periodName } from '@/engine/live/match';
import { countUp } from '@/engine/live/readings';
import { pause, resume, standingOf } from '@/engine/live/timeline';
import { driveMatch } from '@/store/matchClock';
import { ask } from '@/store/prompts';
import { blowWhistle } from '@/store/whistle';
import { gaps } from '@/theme/measures';
import type { Timeline } from '@/types/timeline';
import { ClockTroubles } from '../live/ClockTroubles';

interface Props {
  teamId: string;
  match: Timeline;
}

export function MatchFace({ teamId, match }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const wide = width > height;
  const size = Math.round(Math.max(96, wide ? Math.min(width * 0.2, height * 0.36) : width * 0.38));
  const paused = standingOf(match) === 'PAUSED';
  const minutes = halfMinutes(match);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.face, wide && styles.beside]}>
      <Down grow={wide}>
        <Words as="hero" role="heading" aria-level={2} centred>
          {periodName(match)}
        </Words>
        <ClockFace time={countUp(match)} size={size} tone={paused ? 'caution' : 'ink'} />
        <RunProgress timeline={match} />
      </Down>
      <Down grow={wide}>
        {beforeKickOff(match) ? (
          <Labelled
            label="Each half"
            hint="The screen stays on. A locked phone keeps time but cannot whistle."
          >
            <Stepper
              big
              unit="minutes"
              value={minutes}
              range={HALF_MINUTES}
              onStep={(by) => driveMatch(teamId, (now) => newMatch(halfMinutes(now) + by))}
            />
          </Labelled>
        ) : (
          <Words as="large" tone={paused ? 'caution' : 'soft'} centred>
            {paused ? 'Paused' : `Two halves of ${minutes} minutes`}
          </Words>
        )}
        <ClockTroubles />
      </Down>
    </ScrollView>
  );
}

export function MatchKeys({ teamId, match }: Props): ReactElement {
  const standing = standingOf(match);
  const running = standing === 'RUNNING';
  const start = standing === 'WAITING' && match.index > 0 ? 'Start second half' : 'Start';
  const label = running ? 'Pause' : standing === 'PAUSED' ? 'Resume' : start;

  async function reset(): Promise<void> {
    const question = { title: 'Reset the clock?', message: 'It goes back to 0:00 in the first half.' };
    if (standing === 'OVER' || (await ask({ ...question, yes: 'Reset clock', destructive: true }))) {
      driveMatch(teamId, (now) => newMatch(halfMinutes(now)));
    }
  }

  return (
    <>
      <PitchKey label="Reset" glyph={RotateCcw} disabled={beforeKickOff(match)} onPress={reset} />
      <PitchKey
        label={label}
        caption={label === start ? 'Start' : label}
        glyph={running ? Pause : Play}
        fill="accent"
        disabled={standing === 'OVER'}
        onPress={() => driveMatch(teamId, running ? pause : resume)}
      />
      <PitchKey label="Whistle" glyph={Whistle} fill="ink" onPress={() => blowWhistle('BLAST')} />
    </>
  );
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: gaps.normal,
    paddingBottom: gaps.tight,
    gap: gaps.wide,
  },
  beside: { flexDirection: 'row', alignItems: 'center' },
});
