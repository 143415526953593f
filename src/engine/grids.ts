import type { Exercise } from '@/types/catalog';

type Gridded = Pick<Exercise, 'grid'>;

export const waitingIn = ({ grid }: Gridded, sizes: readonly number[]): number =>
  sizes.reduce((sum, size) => sum + Math.max(0, size - grid.playing), 0);

const evenSizes = (players: number, grids: number): number[] =>
  Array.from(
    { length: grids },
    (_, index) => Math.floor(players / grids) + (index < players % grids ? 1 : 0),
  );

/**
 * The sizes of the grids a squad plays in, largest first: fewest waiting, then closest to the ideal size,
 * then fewest grids. Empty when the squad does not split into valid grids.
 */
export function splitIntoGrids(exercise: Gridded, playerCount: number): number[] {
  const { min, ideal, max } = exercise.grid;
  let best = { sizes: [] as number[], waiting: Infinity, distance: Infinity };
  for (let grids = Math.max(1, Math.ceil(playerCount / max)); grids * min <= playerCount; grids++) {
    const sizes = evenSizes(playerCount, grids);
    const waiting = waitingIn(exercise, sizes);
    const distance = Math.abs(playerCount - ideal * grids) / grids;
    if (waiting < best.waiting || (waiting === best.waiting && distance < best.distance)) {
      best = { sizes, waiting, distance };
    }
  }
  return best.sizes;
}

/** Players per filled playing place: 1 when nobody waits, rising with the queue. */
export const queueScore = (exercise: Gridded, playerCount: number): number =>
  playerCount / (playerCount - waitingIn(exercise, splitIntoGrids(exercise, playerCount)));

export const takesSquad = (exercise: Exercise, playerCount: number): boolean =>
  exercise.minPlayers <= playerCount && playerCount <= exercise.maxPlayers;
