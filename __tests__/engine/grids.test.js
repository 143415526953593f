import * as fc from 'fast-check';
import { catalog } from '@/catalog';
import { splitIntoGrids } from '@/engine';
import { queueScore, takesSquad, waitingIn } from '@/engine/grids';
import { forAll } from '../support/property';

const gridded = (min, ideal, max, playing = max) => ({ grid: { min, ideal, max, playing } });
const sum = (sizes) => sizes.reduce((total, size) => total + size, 0);

test('17 players in a 3v3 are 6 + 6 + 5', () =>
  expect(splitIntoGrids(gridded(4, 6, 7), 17)).toEqual([6, 6, 5]));

test('fewer waiting comes before the ideal size, and the ideal size before fewer grids', () => {
  expect(splitIntoGrids(gridded(2, 3, 3, 2), 6)).toEqual([2, 2, 2]);
  expect(splitIntoGrids(gridded(2, 3, 6), 12)).toEqual([3, 3, 3, 3]);
  expect(splitIntoGrids(gridded(4, 5, 6), 12)).toEqual([6, 6]);
});

test('grids of 4-6 cannot hold 7', () => expect(splitIntoGrids(gridded(4, 4, 6), 7)).toEqual([]));

test('the score is 1 when nobody waits and rises with the queue', () => {
  expect([8, 9].map((players) => queueScore(gridded(2, 2, 3, 2), players))).toEqual([1, 9 / 8]);
});

test.each([7, 11, 17, 29])('case Generator: with %d players every child is in a grid', (players) => {
  const fitting = catalog.exercises.filter((exercise) => takesSquad(exercise, players));
  expect(new Set(fitting.map((exercise) => sum(splitIntoGrids(exercise, players))))).toEqual(
    new Set([players]),
  );
});

test('a split is valid, even, and has no more waiting than any other', () => {
  const small = fc.integer({ min: 0, max: 2 });
  forAll(
    fc.integer({ min: 2, max: 6 }),
    small,
    small,
    fc.integer({ min: 6, max: 30 }),
    (min, more, resting, players) => {
      const exercise = gridded(min, min + 1, 2 * min - 1 + more, 2 * min - 1 + more - resting);
      const { max, playing } = exercise.grid;
      const sizes = splitIntoGrids(exercise, players);
      expect(sum(sizes)).toBe(players);
      expect(sizes[0] - sizes.at(-1)).toBeLessThanOrEqual(1);
      expect(sizes[0] <= max && sizes.at(-1) >= min).toBe(true);
      expect(waitingIn(exercise, sizes)).toBe(Math.max(0, players - Math.floor(players / min) * playing));
    },
  );
});
