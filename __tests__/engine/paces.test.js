import * as fc from 'fast-check';
import { catalog } from '@/catalog';
import { inOwnPaces, sizeLine, STANDARD_PACE_METRES } from '@/engine/paces';
import { bareGrid, stretchesAlong } from '@/engine/setupMap';
import { forAll } from '../support/property';

const cone = (x, y = 0) => ({ type: 'CONE', x, y });
const aBoard = (items, zones) => ({ lengthPaces: 30, widthPaces: 20, items, zones });
const paced = (board, axis, paceMetres = STANDARD_PACE_METRES) =>
  stretchesAlong(board, axis, paceMetres, 0.05).map(({ paces }) => paces);

test.each([
  [30, 0.8, 30],
  [30, 1, 24],
  [30, 0.7, 34],
  [20, 0.9, 18],
])('%i stored paces at %d m a pace are %i', (storedPaces, paceMetres, shown) => {
  expect(inOwnPaces(storedPaces, paceMetres)).toBe(shown);
});

test('a size gives the length, then the width', () => {
  expect(sizeLine(aBoard([]), 1)).toBe('24 × 16 paces');
});

test('the setup map keeps only cones and goals', () => {
  const items = ['PLAYER', 'CONE', 'BALL', 'GOAL', 'LINE'].map((type) => ({ type }));
  expect(bareGrid(aBoard(items)).items).toEqual([{ type: 'CONE' }, { type: 'GOAL' }]);
});

test('a side is paced from mark to mark: zones, cones and goalposts', () => {
  const goal = { type: 'GOAL', x: 1, y: 0.4, x2: 1, y2: 0.6 };
  const board = aBoard([cone(0), cone(0.5), cone(0.5, 1), goal], [{ x: 0, y: 0, x2: 0.2, y2: 1 }]);
  expect(paced(board, 'x')).toEqual([6, 9, 15]);
  expect(paced(board, 'y')).toEqual([8, 4, 8]);
  expect(paced(board, 'y', 0.4)).toEqual([16, 8, 16]);
});

test('of two marks too close to label, the edge of a zone stays', () => {
  expect(paced(aBoard([cone(0.53)], [{ x: 0.5, y: 0, x2: 0.5, y2: 1 }]), 'x')).toEqual([15, 15]);
});

test("on every board, at any pace length, a side's stretches are whole paces that add up to it", () => {
  forAll(
    fc.constantFrom(...catalog.exercises),
    fc.integer({ min: 40, max: 120 }),
    ({ board }, centimetres) => {
      for (const [axis, side] of Object.entries({ x: board.lengthPaces, y: board.widthPaces })) {
        const paces = paced(board, axis, centimetres / 100);
        expect(Math.min(...paces)).toBeGreaterThanOrEqual(1);
        expect(paces.reduce((sum, each) => sum + each)).toBe(inOwnPaces(side, centimetres / 100));
      }
    },
  );
});
