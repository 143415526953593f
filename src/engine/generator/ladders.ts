import type { Step } from '@/types/catalog';
import { rankBy } from '../ranking';

const times = (count: number, step: Step): Step[] => Array<Step>(count).fill(step);

/** The step sequences that a core of this many blocks may follow, the most fitting first. */
export function stepLadders(blocks: number, weekOfRun: number): Step[][] {
  const opening = weekOfRun === 1;
  if (blocks === 1) {
    if (opening) return [[1]];
    return weekOfRun === 2 ? [[2], [3]] : [[3], [2]];
  }
  if (blocks === 2) return opening ? ([2, 3] as const).map((step) => [1, step]) : [[2, 3]];

  const shares: [number, number, number][] = [];
  for (let first = 1; first <= blocks - 2; first++) {
    for (let second = 1; first + second < blocks; second++)
      shares.push([first, second, blocks - first - second]);
  }
  // The most even ladder leads. Spare blocks go to learning in an opening week, and to playing after it.
  return rankBy(shares, (share) => [
    Math.max(...share),
    opening ? share[2] - share[0] : share[0] - share[2],
  ]).map(([first, second, third]) => [...times(first, 1), ...times(second, 2), ...times(third, 3)]);
}
