import type { ScanEntry } from '@/types/records';
import { daysBetween } from '../days';

const SCAN_INTERVAL_DAYS = 42;

/** The day of each player's latest scan, by player id. */
export function lastScanDays(scans: readonly ScanEntry[]): Map<string, string> {
  const days = new Map<string, string>();
  for (const { playerId, date } of scans) if (date > (days.get(playerId) ?? '')) days.set(playerId, date);
  return days;
}

export const isScanDue = (lastDay: string, today: string): boolean =>
  daysBetween(lastDay, today) >= SCAN_INTERVAL_DAYS;

/** How many players are due. One who was never scanned is not. */
export const countScansDue = (scans: readonly ScanEntry[], today: string): number =>
  [...lastScanDays(scans).values()].filter((day) => isScanDue(day, today)).length;
