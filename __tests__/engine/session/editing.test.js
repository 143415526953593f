import * as fc from 'fast-check';
import { catalog } from '@/catalog';
import { recall } from '@/engine/generator/history';
import { takesSquad } from '@/engine/grids';
import { choicesFor, isOnTheme, refit } from '@/engine/session/alternatives';
import {
  addBlock,
  markDone,
  moveBlock,
  removeBlock,
  shiftLevel,
  shiftMinutes,
  totalMinutes,
} from '@/engine/session/editing';
import { sessionsUpTo, splitByToday } from '@/engine/session/order';
import { AGE_GROUPS } from '@/types/ageGroup';
import { sessionSchema } from '@/types/records';
import { exerciseOf } from '../../../bench/sessionAudit';
import { aSession } from '../../support/fixtures';
import { forAll } from '../../support/property';

const noHistory = recall([]);

test('any run of edits leaves a valid session whose status follows its minutes', () => {
  const EDITS = [
    (session, id, amount) => shiftLevel(session, id, amount),
    (session, id, amount) => shiftMinutes(session, id, 5 * amount),
    (session, id, amount) => moveBlock(session, id, amount),
    (session, id) => removeBlock(session, id, catalog),
  ];
  const edits = fc.array(fc.tuple(fc.constantFrom(...EDITS), fc.nat(9), fc.integer({ min: -3, max: 6 })), {
    maxLength: 30,
  });
  forAll(edits, (list) => {
    const session = list.reduce(
      (current, [edit, index, amount]) =>
        edit(current, current.blocks[index % current.blocks.length].id, amount),
      aSession({ keeperBlock: true }),
    );
    expect(sessionSchema.parse(session)).toEqual(session);
    expect(session.blocks.map((block) => block.order)).toEqual(session.blocks.map((_, index) => index));
    expect(session.status).toBe(totalMinutes(session.blocks) === 60 ? 'PLANNED' : 'DRAFT');
    expect(session.blocks.some((block) => exerciseOf(block).phase !== 'KEEPER')).toBe(true);
  });
});

test('a done session stays done through an edit, and unticking gives the status of its minutes', () => {
  const session = aSession();
  const edited = shiftMinutes(markDone(session, true), session.blocks[0].id, 5);
  expect([edited.status, markDone(edited, false).status]).toEqual(['DONE', 'DRAFT']);
});

test('an added block goes where its phase and step belong', () => {
  const session = aSession();
  const { id: exerciseId } = choicesFor(session, 'CORE', noHistory, 1, catalog).find(
    ({ step }) => step === 3,
  );
  const { blocks } = addBlock(session, { id: 'new', exerciseId, minutes: 10, level: 0, notes: '' }, catalog);
  expect(blocks.map((block) => exerciseOf(block).step ?? exerciseOf(block).phase)).toEqual([
    'WARMUP',
    1,
    2,
    3,
    'GAME',
    'COOLDOWN',
  ]);
});

test('alternatives keep the phase and step; the theme leads, and recent ones trail within it', () => {
  const session = aSession();
  const old = exerciseOf(session.blocks[1]);
  const [best] = choicesFor(session, old, noHistory, 1, catalog);
  const history = recall([{ kind: 'TEAM', status: 'DONE', blocks: [{ exerciseId: best.id, level: 0 }] }]);
  const choices = choicesFor(session, old, history, 1, catalog);
  const onTheme = choices.filter((each) => isOnTheme(session, each));
  expect(new Set(choices.map(({ phase, step }) => phase + step))).toEqual(new Set(['CORE1']));
  expect(choices).not.toContain(old);
  expect(choices.slice(0, onTheme.length)).toEqual(onTheme);
  expect(onTheme.at(-1)).toBe(best);
});

test('refitting replaces only what no longer fits, on the same step and theme', () => {
  const players = fc.integer({ min: 5, max: 30 });
  let replacements = 0;
  const ages = fc.constantFrom(...AGE_GROUPS);
  forAll(
    ages,
    players,
    fc.constantFrom(5, 6, 13, 30),
    fc.integer({ min: 1, max: 40 }),
    fc.nat(),
    (ageGroup, playerCount, present, seasonWeek, seed) => {
      const before = aSession({
        ageGroup,
        playerCount,
        seasonWeek,
        seed,
        plannedMinutes: 90,
        keeperBlock: true,
      });
      const { session, replaced } = refit(before, present, noHistory, catalog);
      const misfits = before.blocks
        .map(exerciseOf)
        .filter((each) => !each.keeper && !takesSquad(each, present));
      const shape = ({ blocks }) =>
        blocks.map((block) => [block.minutes, exerciseOf(block).phase, exerciseOf(block).step]);
      expect(replaced.map(({ from }) => from)).toEqual(misfits);
      expect(replaced.every(({ to }) => takesSquad(to, present) && isOnTheme(before, to))).toBe(true);
      expect([session.playerCount, shape(session)]).toEqual([present, shape(before)]);
      replacements += replaced.length;
    },
  );
  expect(replacements).toBeGreaterThan(0);
});

test('refitting U15 to four players is refused', () => {
  expect(refit(aSession({ ageGroup: 'U15' }), 4, noHistory, catalog)).toMatchObject({ ok: false });
});

test('sessions are ordered by date, whatever order they were saved in', () => {
  const on = (date, fields) => aSession({ id: date, date, ...fields });
  const sessions = [
    on('2027-03-09'),
    on('2027-03-01'),
    on('2027-03-05', { status: 'DONE' }),
    on('2027-03-03'),
  ];
  const days = (list) => list.map(({ date }) => Number(date.slice(-2)));
  const { upcoming, past } = splitByToday(sessions, '2027-03-03');
  expect([upcoming, past, sessionsUpTo(sessions, '2027-03-05')].map(days)).toEqual([
    [3, 9],
    [5, 1],
    [1, 3, 5],
  ]);
});
