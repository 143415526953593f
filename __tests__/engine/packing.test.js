import * as fc from 'fast-check';
import { catalog } from '@/catalog';
import { takesSquad } from '@/engine/grids';
import { isPacked, kitLine, kitOfBlock, packingList } from '@/engine/packing';
import { viewBlocks } from '@/engine/session/views';
import { forAll } from '../support/property';

const cones = (qty, more) => ({ kind: 'CONE', qty, ...more });
const balls = (qty, more) => ({ kind: 'BALL', qty, ...more });
const drill = (materials, fields) => ({
  phase: 'CORE',
  grid: { min: 4, ideal: 30, max: 30, playing: 30 },
  materials,
  ...fields,
});
const inSixes = { grid: { min: 4, ideal: 6, max: 6, playing: 6 } };
const keepers = { phase: 'KEEPER' };

function packFor(playerCount, ...drills) {
  const exercises = drills.map((each, index) => ({ ...each, id: `drill-${index}` }));
  const blocks = exercises.map(({ id }) => ({ exerciseId: id }));
  return packingList(blocks, playerCount, { exercises }).map(kitLine);
}

test('check 5: exercises needing 8, 12 and 6 cones pack 12 cones', () => {
  expect(packFor(14, drill([cones(8)]), drill([cones(12)]), drill([cones(6)]))).toEqual([
    '12 cones',
    '14 bibs',
    '7 balls',
  ]);
});

test('kit is counted for every grid', () => {
  const game = drill([cones(4), { kind: 'GOAL', qty: 2 }, { kind: 'POLE', qty: 1 }], inSixes);
  expect(packFor(17, game)).toEqual(['12 cones', '17 bibs', '9 balls', '6 goals', '3 poles']);
});

test('kit for each player is counted once a player, on top of the kit for each grid', () => {
  const materials = [cones(4), cones(1, { perPlayer: true }), balls(1, { perPlayer: true })];
  expect(packFor(17, drill(materials, inSixes))).toEqual(['29 cones', '17 bibs', '17 balls']);
});

test('a keeper block adds its kit to that of the block before it, where the others play on', () => {
  expect(packFor(12, drill([cones(8)]), drill([cones(5)], keepers), drill([cones(10)]))).toContain(
    '13 cones',
  );
});

test('a keeper block that comes first shares the time with the block after it', () => {
  expect(packFor(12, drill([cones(5)], keepers), drill([cones(3)], inSixes))).toContain('11 cones');
});

test('a keeper block packs for four keepers, and a keeper session for those who come', () => {
  const handling = drill([cones(1, { perPlayer: true })], keepers);
  expect(packFor(12, drill([balls(1)]), handling)).toContain('4 cones');
  expect(packFor(1, handling, handling)).toEqual(['1 cone', '1 bib', '1 ball']);
});

test('a block whose exercise is unknown needs nothing', () => {
  expect(packingList([{ exerciseId: 'from-a-later-version' }], 5, catalog).map(kitLine)).toEqual([
    '5 bibs',
    '3 balls',
  ]);
});

test('the list covers every block of any session, with a bib each and a ball between two', () => {
  forAll(
    fc.integer({ min: 4, max: 30 }),
    fc.array(fc.nat(), { minLength: 1, maxLength: 8 }),
    (playerCount, picks) => {
      const fitting = catalog.exercises.filter((each) => each.keeper || takesSquad(each, playerCount));
      const blocks = picks.map((pick) => ({ exerciseId: fitting[pick % fitting.length].id }));
      const bag = Object.fromEntries(
        packingList(blocks, playerCount, catalog).map(({ kind, qty }) => [kind, qty]),
      );
      expect(bag.BIB).toBe(playerCount);
      expect(2 * bag.BALL).toBeGreaterThanOrEqual(playerCount);
      for (const { kind, qty } of viewBlocks(blocks, playerCount, catalog).flatMap(kitOfBlock))
        expect(bag[kind]).toBeGreaterThanOrEqual(qty);
    },
  );
});

test('a tick holds when the quantity falls and lapses when it rises', () => {
  expect([11, 12, 13].map((qty) => isPacked(cones(qty), { CONE: 12 }))).toEqual([true, true, false]);
  expect(isPacked(balls(1), { CONE: 12 })).toBe(false);
});
