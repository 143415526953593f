import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ScanEntry } from '@/types/records';
import { counted } from '../plural';
import type { GrowthPoint } from './growth';
import { SCAN_TEST_IDS, SCAN_TESTS, scanFigure, type ScanTestId } from './scanTests';

/** "6 Jan 2027": scans span seasons, so they need the year. */
export const compactDay = (day: string): string => format(parseISO(day), 'd MMM yyyy');

/** "Team average 2.25 s, 4 players" */
export const averageLine = (testId: ScanTestId, { value, players }: GrowthPoint): string =>
  `Team average ${scanFigure(testId, value)}, ${counted(players, 'player')}`;

/** "Sprint 2.35 s · Agility 12.00 s · Juggles 5", which wraps only between tests. */
export const scanFacts = (scan: ScanEntry): string =>
  SCAN_TEST_IDS.flatMap((id) => {
    const value = scan[id];
    return value === undefined
      ? []
      : `${SCAN_TESTS[id].name} ${scanFigure(id, value)}`.replace(/ /g, '\u00A0');
  }).join(' · ');
