import * as fc from 'fast-check';
import { catalog } from '@/catalog';
import { generateSession } from '@/engine';
import { planThemes, planWeeks } from '@/engine/lookup';
import { AGE_GROUPS } from '@/types/ageGroup';
import { LIMITS } from '@/types/limits';
import { exerciseOf, sessionFaults } from '../../../bench/sessionAudit';
import { forAll } from '../../support/property';

const usual = {
  ageGroup: 'U11',
  playerCount: 14,
  minutes: 60,
  seasonWeek: 1,
  keeperBlock: false,
  seed: 1,
  earlier: [],
};
const generate = (fields, from = catalog) => generateSession({ ...usual, ...fields }, from);
const ids = ({ blocks }) => blocks.map((block) => block.exerciseId);
const core = ({ blocks }) => blocks.filter((block) => exerciseOf(block).phase === 'CORE');
const steps = (session) => core(session).map((block) => exerciseOf(block).step);
const past = (blocks, fields) => ({ kind: 'TEAM', status: 'DONE', blocks, ...fields });

/** The catalogue with no other core exercises than this session's. */
const only = (session) => ({
  ...catalog,
  exercises: catalog.exercises.filter((each) => each.phase !== 'CORE' || ids(session).includes(each.id)),
});

const requests = fc.record({
  ageGroup: fc.constantFrom(...AGE_GROUPS),
  playerCount: fc.integer({ min: 5, max: 30 }),
  minutes: fc.constantFrom(...LIMITS.durations),
  seasonWeek: fc.integer({ min: 1, max: 40 }),
  keeperBlock: fc.boolean(),
  seed: fc.integer(),
  earlier: fc.constant([]),
});

test('any request follows the rules, starts at level 0 and gives the same session for the same seed', () => {
  forAll(requests, (request) => {
    const session = generate(request);
    expect(sessionFaults(request, session.blocks)).toEqual([]);
    expect(session.blocks.filter((block) => block.level !== 0)).toEqual([]);
    expect(generate(request)).toEqual(session);
  });
});

test('Regenerate leaves kept blocks in place and still follows the rules', () => {
  forAll(requests, fc.array(fc.boolean(), { minLength: 12, maxLength: 12 }), (request, keep) => {
    const replacing = ids(generate(request));
    const kept = replacing.filter((_, index) => keep[index]);
    const next = generate({ ...request, seed: request.seed + 1, replacing, kept });
    expect(ids(next).filter((_, index) => keep[index])).toEqual(kept);
    expect(sessionFaults(request, next.blocks)).toEqual([]);
  });
});

test('Regenerate replaces every block that is not kept', () => {
  const replacing = ids(generate());
  expect(ids(generate({ replacing })).filter((id) => replacing.includes(id))).toEqual([]);
});

test('four players generate at every age but U15, whose games start at five', () => {
  const refused = AGE_GROUPS.filter((ageGroup) => !generate({ ageGroup, playerCount: 4, minutes: 120 }).ok);
  expect(refused).toEqual(['U15']);
  expect(generate({ ageGroup: 'U15', playerCount: 4 }).message).toBe(
    'No exercise fits this group size; try more players',
  );

  const exercises = catalog.exercises.map((each) =>
    each.ageGroups.includes('U14') ? { ...each, ageGroups: ['U15'] } : each,
  );
  expect(generate({ ageGroup: 'U15', playerCount: 4 }, { ...catalog, exercises }).ok).toBe(true);
});

test.each([{ minutes: 50 }, { playerCount: 31 }, { playerCount: 3 }, { playerCount: 7.5 }])(
  '%j is refused with a message',
  (fields) => {
    expect(generate(fields)).toEqual({ ok: false, message: expect.stringMatching(/minutes|players/) });
  },
);

test('a theme builds from week to week, and a chosen theme starts at step 1', () => {
  const theme = planThemes(catalog, 'U11').find((each) => each !== planWeeks(catalog, 'U11')[1].theme);
  const chosen = generate({ seasonWeek: 2, theme });
  expect([generate(), generate({ seasonWeek: 2 }), chosen].map(steps)).toEqual([
    [1, 2],
    [2, 3],
    [1, 2],
  ]);
  expect(core(chosen).map((block) => exerciseOf(block).seasonTheme)).toEqual([theme, theme]);
});

test.each([
  [-2, -1],
  [-1, 0],
  [0, 1],
  [1, 1],
  [2, 2],
])('a core exercise that ended at %d comes back at %d', (ended, level) => {
  const first = generate();
  const earlier = [past(first.blocks.map((block) => ({ ...block, level: ended })))];
  const next = generate({ earlier }, only(first));
  expect(core(next)).toMatchObject([
    { level, endedAt: ended },
    { level, endedAt: ended },
  ]);
});

test('a session that is not done raises nothing, and a forced repeat is marked', () => {
  const first = generate();
  const next = generate({ earlier: [past(first.blocks, { status: 'PLANNED' })] }, only(first));
  expect(next.blocks.filter((block) => block.repeat)).toEqual(core(next));
  expect(core(next).map((block) => block.level)).toEqual([0, 0]);
});

test('keeper sessions are not among the previous two', () => {
  const first = generate();
  const keepers = past([], { kind: 'KEEPER' });
  const repeats = (...later) =>
    core(generate({ earlier: [past(first.blocks), ...later] }, only(first)))[0].repeat;
  expect([repeats(keepers, keepers), repeats(past([]), past([]))]).toEqual([true, undefined]);
});

test('an exercise with a queue is chosen only to avoid a repeat', () => {
  const [free, queued] = catalog.exercises.filter(
    (each) => each.phase === 'GAME' && each.ageGroups.includes('U11'),
  );
  const games = [{ ...queued, grid: { min: 4, ideal: 7, max: 7, playing: 4 } }, free];
  const narrow = {
    ...catalog,
    exercises: [...catalog.exercises.filter((each) => each.phase !== 'GAME'), ...games],
  };
  forAll(fc.integer(), (seed) => {
    expect(ids(generate({ seed }, narrow))).toContain(free.id);
    expect(ids(generate({ seed, earlier: [past([{ exerciseId: free.id, level: 0 }])] }, narrow))).toContain(
      queued.id,
    );
  });
});
