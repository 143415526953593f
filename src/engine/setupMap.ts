import type { BoardJson } from '@/types/board';
import { inOwnPaces } from './paces';

/** A stretch of one side of a grid, between two shares of that side. */
export interface Stretch {
  from: number;
  to: number;
  paces: number;
}

/** The board as the coach lays it out, before anyone stands on it. */
export const bareGrid = (board: BoardJson): BoardJson => ({
  ...board,
  items: board.items.filter(({ type }) => type === 'CONE' || type === 'GOAL'),
});

/**
 * Divides a side at its zones, cones and goalposts, in that order of importance, leaving out a mark that is
 * closer than `shortest` (a share of the side) to another. The paces add up to the whole side.
 */
export function stretchesAlong(
  board: BoardJson,
  axis: 'x' | 'y',
  paceMetres: number,
  shortest: number,
): Stretch[] {
  const side = axis === 'x' ? board.lengthPaces : board.widthPaces;
  const pacesTo = (share: number): number => inOwnPaces(share * side, paceMetres);
  const marks = [
    ...(board.zones ?? []).flatMap((zone) => [zone[axis], zone[`${axis}2`]]),
    ...board.items.flatMap((item) => (item.type === 'CONE' ? item[axis] : [])),
    ...board.items.flatMap((item) => (item.type === 'GOAL' ? [item[axis], item[`${axis}2`]] : [])),
  ];
  const stops = [0, 1];
  for (const mark of marks) {
    if (stops.every((stop) => Math.abs(stop - mark) >= shortest && pacesTo(stop) !== pacesTo(mark)))
      stops.push(mark);
  }
  stops.sort((a, b) => a - b);
  return stops.slice(1).map((to, index) => {
    const from = stops[index] ?? 0;
    return { from, to, paces: pacesTo(to) - pacesTo(from) };
  });
}
