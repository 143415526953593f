import { create } from 'zustand';
import { keyPatterns, keys, orphanTest } from '@/database/keys';
import { readRecord, readRecords, removeRecord } from '@/database/records';
import { catchUp, standingOf } from '@/engine/live/timeline';
import { markDone } from '@/engine/session/editing';
import type { Session } from '@/types/records';
import { liveOptionsSchema, liveRunSchema, type LiveRun } from '@/types/timeline';
import { commit } from './saving';
import { changeRecord, useOpenTeams } from './teamRecords';
import { currentTeam, useTeams } from './teams';

interface Live {
  /** One session runs at a time. Its timeline is replaced every second, so select plain values from it. */
  run: LiveRun | undefined;
  /** "Wait for me between blocks", as the next run starts with it. */
  waits: boolean;
}

export const useLive = create<Live>(() => ({ run: undefined, waits: false }));

export const runOf = ({ run }: Live, session: Pick<Session, 'id' | 'teamId'>): LiveRun | undefined =>
  run?.sessionId === session.id && run.teamId === session.teamId ? run : undefined;

/** A team that has not been opened cannot have lost a session since start-up. */
export const isAbandoned = ({ teamId, sessionId }: LiveRun): boolean =>
  !currentTeam(teamId) ||
  useOpenTeams.getState()[teamId]?.sessions?.some(({ id }) => id === sessionId) === false;

/** The run's team and session, unless one of them has been deleted. */
export function useRunOwners(): { teamId: string; sessionId: string; teamName: string } | undefined {
  const teamId = useLive(({ run }) => run?.teamId);
  const sessionId = useLive(({ run }) => run?.sessionId);
  const teamName = useTeams(({ teams }) => teams.find(({ id }) => id === teamId)?.name);
  const gone = useOpenTeams(() => {
    const { run } = useLive.getState();
    return !run || isAbandoned(run);
  });
  return teamId && sessionId && teamName && !gone ? { teamId, sessionId, teamName } : undefined;
}

export async function loadLiveRun(allKeys: readonly string[]): Promise<void> {
  const runKeys = allKeys.filter((key) => keyPatterns.liveRun.test(key) && !orphanTest(allKeys)(key));
  // Most starts have neither, and then their schemas are not built.
  const [runs, options] = await Promise.all([
    runKeys.length > 0 ? readRecords(runKeys, liveRunSchema) : [],
    allKeys.includes(keys.liveOptions) ? readRecord(keys.liveOptions, liveOptionsSchema) : undefined,
  ]);
  useLive.setState({
    run: runs.sort((a, b) => b.startedAt - a.startedAt)[0],
    waits: options?.waits ?? false,
  });
}

/** Ends the run and leaves its session as it is. The clock stops even when storage fails. */
export async function dropRun(): Promise<void> {
  const { run } = useLive.getState();
  if (!run) return;
  useLive.setState({ run: undefined });
  await commit(() => removeRecord(keys.liveRun(run.teamId, run.sessionId)));
}

export const hasRunOut = ({ timeline }: LiveRun): boolean =>
  standingOf(catchUp(timeline, Date.now()).timeline) === 'OVER';

/** Marks a session done and ends its run, if it has one. The run goes last, so Home offers again a finish that was cut off. */
export async function closeRun(session: Pick<Session, 'id' | 'teamId'>): Promise<boolean> {
  const saved = await changeRecord(session.teamId, 'sessions', session.id, (each) => markDone(each, true));
  if (saved && runOf(useLive.getState(), session)) await dropRun();
  return saved;
}
