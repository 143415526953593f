import type { ScanEntry } from '@/types/records';
import type { ScanTestId } from './scanTests';

export interface GrowthPoint {
  date: string;
  value: number;
  /** How many players the value is the average of. */
  players: number;
}

export const oldestFirst = (scans: readonly ScanEntry[]): ScanEntry[] =>
  [...scans].sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));

/**
 * A point for each day on which the test was taken: the average of each player's latest value up to that day,
 * so that the line does not jump with who turned up. One player's scans give that player's own line.
 */
export function growthLine(scans: readonly ScanEntry[], testId: ScanTestId): GrowthPoint[] {
  const latest = new Map<string, number>();
  const points = new Map<string, GrowthPoint>();
  for (const { playerId, date, [testId]: value } of oldestFirst(scans)) {
    if (value === undefined) continue;
    latest.set(playerId, value);
    const sum = [...latest.values()].reduce((total, each) => total + each, 0);
    points.set(date, { date, value: sum / latest.size, players: latest.size });
  }
  return [...points.values()];
}

/** The part of a line between the first and last day of another. */
export const alongside = (line: readonly GrowthPoint[], other: readonly GrowthPoint[]): GrowthPoint[] =>
  line.filter(
    ({ date }) => other.some((point) => point.date <= date) && other.some((point) => point.date >= date),
  );
