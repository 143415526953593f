import { catalog } from '@/catalog';
import { AGE_GROUPS, trainsKeepers } from '@/types/ageGroup';
import { BANDS } from '../../scripts/catalog/bands';
import {
  coverageFaults,
  likenessFaults,
  programmeFaults,
  seasonFaults,
  waitingShare,
} from '../../scripts/catalog/catalogStandards';
import { exerciseFaults } from '../../scripts/catalog/exerciseStandards';
import releasedIds from './releasedIds.json';

const { exercises, seasonPlans, keeperProgrammes } = catalog;
const outfield = exercises.filter(({ phase }) => phase !== 'KEEPER');

test('every exercise and its board meet the standard', () => {
  expect(exercises.flatMap((each) => exerciseFaults(each).map((fault) => `${each.id}: ${fault}`))).toEqual(
    [],
  );
});

test('no two exercises are alike', () => expect(likenessFaults(catalog)).toEqual([]));

test('every released exercise id is still there', () => {
  expect(exercises.map(({ id }) => id)).toEqual(expect.arrayContaining(releasedIds));
});

test('there are 180 outfield and 50 keeper exercises, and in most nobody ever waits', () => {
  expect(outfield.length).toBeGreaterThanOrEqual(180);
  expect(exercises.length - outfield.length).toBeGreaterThanOrEqual(50);
  expect(outfield.filter((each) => waitingShare(each) === 0).length).toBeGreaterThan(outfield.length / 2);
});

test.each(BANDS)('the band $ages has nine core exercises of its own for each theme', ({ ages, themes }) => {
  const own = outfield.filter(
    (each) => each.phase === 'CORE' && ages.every((age) => each.ageGroups.includes(age)),
  );
  expect(own.length).toBeGreaterThanOrEqual(9 * themes.length);
});

test.each(AGE_GROUPS)('%s has enough exercises at every head count, and a season plan', (age) => {
  expect(coverageFaults(catalog, age)).toEqual([]);
  expect(seasonFaults(seasonPlans.find((plan) => plan.ageGroup === age))).toEqual([]);
});

test.each(AGE_GROUPS)('the warm-ups of %s include balance, landing and falling', (age) => {
  const warmUps = outfield.filter((each) => each.phase === 'WARMUP' && each.ageGroups.includes(age));
  const words = warmUps.map((each) => each.board.instruction).join(' ');
  for (const skill of [/balanc|one leg/i, /\bland/i, /\b(fall|roll|tumbl)/i]) expect(words).toMatch(skill);
});

test('each age group has a season of its own', () => {
  const orders = seasonPlans.map(({ weeks }) => weeks.map((week) => week.theme).join());
  const focuses = seasonPlans.flatMap(({ weeks }) => weeks.map((week) => week.focus));
  expect(new Set(orders).size).toBe(10);
  expect(new Set(focuses).size).toBe(400);
});

test('two keeper programmes cover U10 to U15 in a safe order', () => {
  expect(keeperProgrammes.flatMap((programme) => programme.ageGroups)).toEqual(
    AGE_GROUPS.filter(trainsKeepers),
  );
  expect(keeperProgrammes.flatMap((programme) => programmeFaults(catalog, programme))).toEqual([]);
});

describe('the standard notices', () => {
  const sound = outfield.find((each) => each.phase === 'CORE');
  const disc = sound.board.items.find((item) => item.type === 'PLAYER');
  const withBoard = (fields) => ({ ...sound, board: { ...sound.board, ...fields } });
  const withItem = (item) => withBoard({ items: [...sound.board.items, item] });

  test.each([
    [/overlap/, withItem({ ...disc, label: '99' })],
    [/cones, materials/, withItem({ type: 'CONE', x: 0.513, y: 0.013, color: 'orange' })],
    [
      /starts at nothing/,
      withItem({ type: 'LINE', x: 0.013, y: 0.513, x2: 0.9, y2: 0.9, color: 'black', lineStyle: 'RUN' }),
    ],
    [/61 words/, withBoard({ instruction: 'go '.repeat(61) })],
    [/heading/, withBoard({ instruction: 'Score with a header.' })],
    [/7 players do not split/, { ...sound, grid: { min: 4, ideal: 4, max: 6, playing: 6 } }],
    [/more than two children/, { ...sound, grid: { min: 3, ideal: 4, max: 5, playing: 2 } }],
  ])('%s', (fault, exercise) => expect(exerciseFaults(exercise).join()).toMatch(fault));
});
