import Whistle from '@lucide/icons/icons/whistle';
import Moon from '@lucide/icons/icons/moon';
import Play from '@lucide/icons/icons/play';
import type { ReactElement } from 'react';
import { TrainingBoard } from '@/components/board/TrainingBoard';
import { ActionButton } from '@/components/kit/ActionButton';
import { Callout } from '@/components/kit/Callout';
import { Page } from '@/components/kit/Page';
import { SetUpNote } from '@/components/live/SetUpNote';
import { TimelineBar } from '@/components/session/TimelineBar';
import { Words } from '@/components/typography/Words';
import { counted } from '@/engine/plural';
import { totalMinutes } from '@/engine/session/editing';
import { useLocked } from '@/store/access';
import { usePaceMetres } from '@/store/coach';
import { startRun } from '@/store/liveActions';
import { blowWhistle } from '@/store/whistle';
import type { Session } from '@/types/records';
import { useBlockViews } from '../common/useBlockViews';
import { useOnce } from '../common/useOnce';
import { ClockTroubles } from './ClockTroubles';
import { WaitSwitch } from './WaitSwitch';

/** Before the clock runs: the first block to lay out, and what the coach should know about the whistle. */
export function LiveStart({ session, teamName }: { session: Session; teamName: string }): ReactElement {
  const views = useBlockViews(session);
  const [first] = views;
  const paceMetres = usePaceMetres();
  const locked = useLocked();
  const start = useOnce(() => startRun(session));
  const minutes = totalMinutes(views.map(({ block }) => block));
  return (
    <Page
      bright
      title="Live training"
      subtitle={`${teamName} · ${session.theme}`}
      footer={
        <ActionButton
          label="Start"
          glyph={Play}
          weight="main"
          big
          grow
          locked={locked}
          disabled={!first}
          onPress={start}
        />
      }
    >
      <Words as="heading" role="heading" aria-level={2}>
        {`${counted(views.length, 'block')}, ${minutes} min`}
      </Words>
      <TimelineBar views={views} />
      <Callout
        glyph={Moon}
        title="A locked phone cannot whistle"
        text="Tap Pocket instead of locking it. The screen goes dark and ignores touches, and the whistle still blows."
      />
      <WaitSwitch session={session} />
      <ActionButton label="Test the whistle" glyph={Whistle} big onPress={() => blowWhistle('BLAST')} />
      <ClockTroubles />
      {first ? (
        <>
          <SetUpNote title={`Set up first: ${first.exercise.title}`} view={first} paceMetres={paceMetres} />
          <TrainingBoard board={first.exercise.board} title={first.exercise.title} />
        </>
      ) : (
        <Callout
          tone="caution"
          text="This version knows none of this session's exercises. Update the app to run it."
        />
      )}
    </Page>
  );
}
