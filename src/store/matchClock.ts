import { create } from 'zustand';
import { keys } from '@/database/keys';
import { readRecord } from '@/database/records';
import { HALF_MINUTES, newMatch } from '@/engine/live/match';
import type { Move } from '@/engine/live/timeline';
import { timelineSchema, type Timeline } from '@/types/timeline';
import { currentTeam } from './teams';
import { storeClock, timekeeper } from './timekeeper';

/** The clocks that have been opened, by team id. */
export const useMatchClocks = create<Partial<Record<string, Timeline>>>(() => ({}));

const drivers: Record<string, (move?: Move) => void> = {};

export function driveMatch(teamId: string, move?: Move): void {
  drivers[teamId] ??= timekeeper({
    read: () => currentTeam(teamId) && useMatchClocks.getState()[teamId],
    show: (match) => useMatchClocks.setState({ [teamId]: match }),
    store: (match) => storeClock(keys.matchClock(teamId), match),
  });
  drivers[teamId](move);
}

/** Reads a team's clock, once, and brings it up to now. Rejects when storage does not answer. */
export async function openMatchClock(teamId: string): Promise<void> {
  if (useMatchClocks.getState()[teamId]) return;
  const stored = await readRecord(keys.matchClock(teamId), timelineSchema);
  useMatchClocks.setState((open) => ({ [teamId]: open[teamId] ?? stored ?? newMatch(HALF_MINUTES.usual) }));
  driveMatch(teamId);
}
