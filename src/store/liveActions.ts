import { catalog } from '@/catalog';
import { keys } from '@/database/keys';
import { newTimeline, replan, resume, type Plan } from '@/engine/live/timeline';
import { findExercise } from '@/engine/lookup';
import type { Session } from '@/types/records';
import { passGate } from './access';
import { closeRun, dropRun, hasRunOut, isAbandoned, runOf, useLive } from './liveRun';
import { ask } from './prompts';
import { currentRecords } from './teamRecords';
import { currentTeam } from './teams';
import { storeClock, timekeeper } from './timekeeper';

const planOf = ({ blocks }: Session): Plan =>
  blocks.filter(({ exerciseId }) => findExercise(catalog, exerciseId));

/** Brings the run up to now and to its session's latest edits, then makes the move. */
export const driveRun = timekeeper({
  read() {
    const { run } = useLive.getState();
    if (!run || isAbandoned(run)) return undefined;
    const session = currentRecords(run.teamId, 'sessions').find(({ id }) => id === run.sessionId);
    return session && replan(run.timeline, planOf(session));
  },
  show: (timeline) => useLive.setState(({ run }) => ({ run: run && { ...run, timeline } })),
  store() {
    const { run } = useLive.getState();
    if (run) storeClock(keys.liveRun(run.teamId, run.sessionId), run);
  },
});

async function mayReplaceRun(): Promise<boolean> {
  const { run } = useLive.getState();
  if (!run || isAbandoned(run)) return true;
  if (hasRunOut(run)) return closeRun({ teamId: run.teamId, id: run.sessionId });
  return ask({
    title: 'Another session is still live',
    message: `Starting this one stops the session of ${currentTeam(run.teamId)?.name}, without marking it done.`,
    yes: 'Stop it and start',
    destructive: true,
  });
}

/** Only starting is locked: a run that has begun can always be resumed and finished. */
export async function startRun(session: Session): Promise<void> {
  if (runOf(useLive.getState(), session) || !(await passGate('live')) || !(await mayReplaceRun())) return;
  void dropRun();
  const timeline = newTimeline(planOf(session), useLive.getState().waits);
  useLive.setState({
    run: { teamId: session.teamId, sessionId: session.id, startedAt: Date.now(), timeline },
  });
  driveRun(resume);
}

/** For this session's run, if it has one, and for the runs after it. */
export function setWaits(session: Session, waits: boolean): void {
  useLive.setState({ waits });
  storeClock(keys.liveOptions, { waits });
  if (runOf(useLive.getState(), session)) driveRun((timeline) => ({ ...timeline, waits }));
}
