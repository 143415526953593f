import type { Timeline } from '@/types/timeline';
import { MINUTE, newTimeline, standingOf } from './timeline';

export const HALF_MINUTES = { min: 10, max: 35, usual: 25 } as const;

/** Before kick-off. The clock waits at half-time for the coach. */
export function newMatch(minutesPerHalf: number): Timeline {
  const minutes = Math.min(Math.max(minutesPerHalf, HALF_MINUTES.min), HALF_MINUTES.max);
  return newTimeline(
    ['first', 'second'].map((id) => ({ id, minutes })),
    true,
  );
}

export const halfMinutes = ({ parts }: Timeline): number => (parts[0]?.planned ?? 0) / MINUTE;

export const beforeKickOff = (match: Timeline): boolean =>
  match.index === 0 && standingOf(match) === 'WAITING';

export function periodName(match: Timeline): string {
  const standing = standingOf(match);
  if (standing === 'OVER') return 'Full time';
  if (match.index === 0) return 'First half';
  return standing === 'WAITING' ? 'Half-time' : 'Second half';
}
