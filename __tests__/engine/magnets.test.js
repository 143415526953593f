import * as fc from 'fast-check';
import { placedMagnets } from '@/engine/magnetFaces';
import {
  addUnnamed,
  arrangementOf,
  bringOn,
  EMPTY_PITCH,
  moveMagnet,
  sameArrangement,
  substitutes,
  takeOff,
} from '@/engine/magnets';
import { formationSchema } from '@/types/records';
import { aPlayer } from '../support/fixtures';
import { forAll } from '../support/property';

const ada = aPlayer({ id: 'ada', name: 'Ada King', shirtNumber: 1, position: 'GK', isKeeper: true });
const zoe = aPlayer({ id: 'zoe', name: 'zoë' });
const withUnnamed = (board, side, count) => Array(count).fill(side).reduce(addUnnamed, board);
const asStored = (board) =>
  formationSchema.parse(JSON.parse(JSON.stringify({ id: 'f', teamId: 't', name: 'A', ...board })));

test('a player comes on once, and is a substitute again when taken off', () => {
  const board = [ada, ada].reduce(bringOn, EMPTY_PITCH);
  expect(board.tokens).toEqual([{ side: 'OWN', playerId: 'ada', x: 0.06, y: 0.5 }]);
  expect(substitutes(board, [zoe, ada])).toEqual([zoe]);
  expect(substitutes(takeOff(board, 0), [zoe, ada])).toEqual([ada, zoe]);
});

test.each(['GK', 'DEF', 'MID', 'FWD', 'ANY'])(
  '30 players at %s and eleven unnamed a side get a spot each',
  (position) => {
    const roster = Array.from({ length: 30 }, (_, index) => aPlayer({ id: `p${index}`, position }));
    const board = withUnnamed(withUnnamed(roster.reduce(bringOn, EMPTY_PITCH), 'OPP', 12), 'OWN', 12);
    const { tokens, ball } = asStored(board);
    expect(new Set([ball, ...tokens].map(({ x, y }) => `${x} ${y}`)).size).toBe(30 + 22 + 1);
  },
);

test('wherever a magnet is dropped, the formation can be stored and loads the same', () => {
  const share = fc.double({ min: -2, max: 3, noNaN: true });
  forAll(fc.constantFrom(0, 1, 'ball'), share, share, (id, x, y) => {
    const board = moveMagnet(addUnnamed(bringOn(EMPTY_PITCH, ada), 'OPP'), id, { x, y });
    expect(sameArrangement(arrangementOf(asStored(board), [ada]), board)).toBe(true);
  });
});

test('a move is a change', () => {
  const board = bringOn(EMPTY_PITCH, ada);
  for (const id of [0, 'ball'])
    expect(sameArrangement(moveMagnet(board, id, { x: 0.3, y: 0.3 }), board)).toBe(false);
});

test('a formation loads without players who have left, and with a ball when it has none', () => {
  const { tokens } = addUnnamed([ada, zoe].reduce(bringOn, EMPTY_PITCH), 'OPP');
  expect(arrangementOf({ tokens }, [zoe])).toEqual({ tokens: tokens.slice(1), ball: EMPTY_PITCH.ball });
});

test('a magnet shows a shirt number or an initial, and unnamed teammates take numbers nobody wears', () => {
  const board = ['OWN', 'OPP'].reduce(addUnnamed, [ada, zoe].reduce(bringOn, EMPTY_PITCH));
  expect(placedMagnets(board, [ada, zoe])).toMatchObject([
    { kind: 'keeper', name: 'Ada King', mark: '1', caption: 'Ada' },
    { kind: 'own', mark: 'Z' },
    { kind: 'own', name: 'Teammate 2' },
    { kind: 'opponent', name: 'Opponent 1' },
    { kind: 'ball' },
  ]);
});
