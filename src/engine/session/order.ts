import type { Session } from '@/types/records';

const precedes = (a: Session, b: Session): boolean =>
  a.date === b.date ? a.createdAt < b.createdAt : a.date < b.date;

export const oldestFirst = (sessions: readonly Session[]): Session[] =>
  [...sessions].sort((a, b) => (precedes(a, b) ? -1 : 1));

/** What a session on this date builds on, oldest first. */
export const sessionsUpTo = (sessions: readonly Session[], date: string, exceptId?: string): Session[] =>
  oldestFirst(sessions.filter((session) => session.date <= date && session.id !== exceptId));

/** Sessions still to run, soonest first, and the others, latest first. */
export function splitByToday(
  sessions: readonly Session[],
  today: string,
): Record<'upcoming' | 'past', Session[]> {
  const ordered = oldestFirst(sessions);
  const isUpcoming = (session: Session): boolean => session.status !== 'DONE' && session.date >= today;
  return {
    upcoming: ordered.filter(isUpcoming),
    past: ordered.filter((each) => !isUpcoming(each)).reverse(),
  };
}
