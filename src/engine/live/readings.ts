import type { Timeline } from '@/types/timeline';
import { currentPart, MINUTE, SECOND, standingOf, timeLeft } from './timeline';

const clockText = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** What is left of the current part, as m:ss. It reads 0:00 only at the whistle. */
export const countdown = (timeline: Timeline): string => clockText(Math.ceil(timeLeft(timeline) / SECOND));

/** The time on all parts together, as m:ss. */
export const countUp = ({ parts }: Timeline): string =>
  clockText(Math.floor(parts.reduce((sum, part) => sum + part.elapsed, 0) / SECOND));

export const inLastMinute = (timeline: Timeline): boolean =>
  currentPart(timeline) !== undefined && timeLeft(timeline) <= MINUTE;

/** How far each part has got, from 0 to 1, with its length. Parts that are behind count as whole. */
export const progressOf = ({ parts, index }: Timeline): { length: number; share: number }[] =>
  parts.map(({ planned, added, elapsed }, place) => ({
    length: planned + added,
    share: place === index ? elapsed / (planned + added) : Number(place < index),
  }));

/** Whole minutes that a part has run, or all parts. */
export const minutesPlayed = ({ parts }: Timeline, partId?: string): number =>
  Math.round(parts.reduce((sum, { id, played }) => sum + (id === (partId ?? id) ? played : 0), 0) / MINUTE);

/** "Block 2 of 5" */
export const placeLine = ({ parts, index }: Timeline): string => `Block ${index + 1} of ${parts.length}`;

/** What Home says of a run. */
export function runLine(timeline: Timeline): string {
  const standing = standingOf(timeline);
  if (standing === 'OVER') return 'The session has run to its end.';
  if (standing === 'RUNNING') return 'The clock is running.';
  return `${placeLine(timeline)}, paused at ${countdown(timeline)}.`;
}
