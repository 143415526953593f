import { daysBetween } from '../days';
import type { GrowthPoint } from './growth';

interface Plot {
  /** The values at the three grid lines, top first. */
  ticks: number[];
  /** Where a point lies, from 0 to 1, measured from the top left. */
  place: (point: GrowthPoint) => { x: number; y: number };
}

/** Axes for points on two days or more. Time is to scale, and the ticks are round and never below zero. */
export function plotOf(points: readonly GrowthPoint[], decimals: number): Plot {
  const days = points.map(({ date }) => date).sort();
  const [first = '', last = ''] = [days[0], days.at(-1)];
  const step = decimals > 0 ? 0.1 : 1;
  const steps = points.map(({ value }) => Number((value / step).toFixed(6)));
  const low = Math.floor(Math.min(...steps));
  const half = Math.max(1, Math.ceil((Math.max(...steps) - low) / 2));
  return {
    ticks: [2, 1, 0].map((line) => (low + line * half) * step),
    place: ({ date, value }) => ({
      x: daysBetween(first, date) / daysBetween(first, last),
      y: 1 - (value / step - low) / (2 * half),
    }),
  };
}
