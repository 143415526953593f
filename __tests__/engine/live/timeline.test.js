import * as fc from 'fast-check';
import { beforeKickOff, halfMinutes, newMatch, periodName } from '@/engine/live/match';
import { countdown, countUp, minutesPlayed } from '@/engine/live/readings';
import {
  addTime,
  catchUp,
  finish,
  MINUTE,
  newTimeline,
  pause,
  replan,
  resume,
  skip,
  standingOf,
  stepBack,
  timeLeft,
  untilNextSecond,
} from '@/engine/live/timeline';
import { timelineSchema } from '@/types/timeline';
import { forAll } from '../../support/property';

const planOf = (...minutes) => minutes.map((each, index) => ({ id: `b${index}`, minutes: each }));
const started = (plan, waits = false) => resume(newTimeline(plan, waits), 0);
const at = (timeline, minutes) => catchUp(timeline, minutes * MINUTE).timeline;
const played = ({ parts }) => parts.reduce((sum, part) => sum + part.played, 0);

const plans = fc
  .array(fc.integer({ min: 5, max: 60 }), { minLength: 1, maxLength: 6 })
  .map((minutes) => planOf(...minutes));
const gaps = fc.oneof(fc.nat(2000), fc.nat(20 * MINUTE), fc.constantFrom(0, 5 * MINUTE));
const MOVES = { tick: (timeline) => timeline, pause, resume, skip, stepBack, addTime, finish };
const moves = fc.oneof(
  { weight: 30, arbitrary: fc.constantFrom('tick', 'pause', 'resume', 'skip', 'stepBack', 'addTime') },
  { weight: 1, arbitrary: fc.constant('finish') },
);

test('random moves, gaps and clock changes never lose time, and never whistle twice for one boundary', () => {
  const steps = fc.array(fc.tuple(fc.oneof(gaps, gaps, fc.integer({ min: -1e9, max: -1 })), moves), {
    maxLength: 40,
    size: 'max',
  });
  forAll(plans, fc.boolean(), steps, (plan, waits, script) => {
    let [timeline, now] = [started(plan, waits), 0];
    for (const [gap, move] of script) {
      now += gap;
      const passed = standingOf(timeline) === 'RUNNING' ? Math.max(gap, 0) : 0;
      const { timeline: caught, whistle } = catchUp(timeline, now);
      const gained = played(caught) - played(timeline);
      const ended = passed > 0 && passed >= timeLeft(timeline);
      expect(whistle !== undefined).toBe(ended);
      if (ended && standingOf(caught) !== 'RUNNING') {
        // It stopped at a boundary, and used the time up to there.
        expect(gained).toBeGreaterThanOrEqual(timeLeft(timeline));
        expect(gained).toBeLessThanOrEqual(passed);
      } else expect(gained).toBe(passed);
      expect(catchUp(caught, now)).toEqual({ timeline: caught });

      timeline = timelineSchema.parse(JSON.parse(JSON.stringify(MOVES[move](caught, now))));
      expect(played(timeline)).toBe(played(caught));
      expect(countdown(timeline)).toMatch(/^\d\d?:[0-5]\d$/);
      expect(timeLeft(timeline) > 0).toBe(standingOf(timeline) !== 'OVER');
    }
  });
});

test('the time does not depend on how often it is looked at', () => {
  forAll(plans, fc.boolean(), fc.array(gaps), (plan, waits, looks) => {
    let [timeline, now] = [started(plan, waits), 0];
    for (const gap of looks) timeline = catchUp(timeline, (now += gap)).timeline;
    expect(timeline).toEqual(catchUp(started(plan, waits), now).timeline);
  });
});

test('waking at each next second lands on every boundary, with one whistle each', () => {
  let [timeline, now] = [catchUp(started(planOf(5, 10)), 370).timeline, 370];
  const whistles = [];
  while (standingOf(timeline) === 'RUNNING') {
    const caught = catchUp(timeline, (now += untilNextSecond(timeline)));
    if (caught.whistle) whistles.push([now / MINUTE, caught.whistle]);
    timeline = caught.timeline;
  }
  expect(whistles).toEqual([
    [5, 'BLAST'],
    [15, 'FULL_TIME'],
  ]);
});

test('a session that ended the evening before does not whistle', () => {
  const { timeline, whistle } = catchUp(started(planOf(10)), 600 * MINUTE);
  expect([standingOf(timeline), minutesPlayed(timeline), whistle]).toEqual(['OVER', 10, undefined]);
});

test('going back replays a block that ran out, and picks up one that was left', () => {
  const back = stepBack(at(started(planOf(10, 15)), 12));
  expect(countdown(back)).toBe('10:00');
  expect(countdown(skip(back))).toBe('13:00');
});

test('extra time stops before the countdown needs three digits', () => {
  const many = Array.from({ length: 50 }).reduce(addTime, started(planOf(60)));
  expect(countdown(many)).toBe('98:00');
});

describe('an edit during a run', () => {
  const [a, b, c] = planOf(10, 15, 5);
  const inSecond = addTime(at(started([a, b, c]), 18));

  test.each([
    ['moved', [b, a, c], b, '9:00'],
    ['lengthened', [a, { ...b, minutes: 20 }, c], b, '14:00'],
    ['shortened to less than it has run', [a, { ...b, minutes: 5 }, c], b, '0:00'],
    ['removed', [a, c], c, '5:00'],
  ])('follows a current block that is %s', (_, plan, current, left) => {
    const timeline = replan(inSecond, plan);
    expect([timeline.parts[timeline.index].id, countdown(timeline)]).toEqual([current.id, left]);
  });

  test.each([
    ['a later block moved up is played now', [a, c, b], [c, b]],
    ['a played block moved down is not played again', [b, a, c], [b, c]],
  ])('%s', (_, plan, toPlay) => {
    const { parts, index } = replan(replan(inSecond, plan), plan);
    expect(parts.slice(index).map(({ id }) => id)).toEqual(toPlay.map(({ id }) => id));
  });

  test('ends the run when nothing is left to play', () => {
    expect(standingOf(replan(inSecond, [a]))).toBe('OVER');
  });
});

test('a match has halves of 10 to 35 minutes and counts up across both', () => {
  expect([9, 36].map((minutes) => halfMinutes(newMatch(minutes)))).toEqual([10, 35]);
  const halfTime = at(resume(newMatch(25), 0), 25.5);
  expect([periodName(halfTime), countUp(halfTime), beforeKickOff(halfTime)]).toEqual([
    'Half-time',
    '25:00',
    false,
  ]);
  const second = at(resume(halfTime, 30 * MINUTE), 31);
  expect([periodName(second), countUp(second)]).toEqual(['Second half', '26:00']);
});
