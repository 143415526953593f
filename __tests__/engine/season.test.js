import * as fc from 'fast-check';
import { seasonWeek } from '@/engine';
import { dayOf } from '@/engine/days';
import { outOfSeasonNote, seasonOverview } from '@/engine/season';
import { aSession, DAY } from '../support/fixtures';
import { forAll } from '../support/property';

test('case Season: across the clock change in Amsterdam, 29 March is week 5', () => {
  expect(new Date('2027-03-29T12:00').getTimezoneOffset()).toBe(-120);
  expect(seasonWeek('2027-03-01', '2027-03-29', 40)).toBe(5);
  expect(seasonWeek('2027-03-01', '2027-03-28', 40)).toBe(4);
});

test('case Season: week 1 before it starts and the last week after it ends, and it says so', () => {
  expect(seasonWeek('2027-04-01', '2027-03-01', 40)).toBe(1);
  expect(seasonWeek('2026-01-05', '2027-03-01', 40)).toBe(40);
  expect(outOfSeasonNote('2027-04-01', '2027-03-01', 40)).toMatch(/starts on 1 April 2027/);
  expect(outOfSeasonNote('2026-01-05', '2027-03-01', 40)).toMatch(/has ended/);
  expect(outOfSeasonNote('2027-03-01', '2027-03-01', 40)).toBeNull();
});

test('weeks are counted in calendar days from any start', () => {
  const day = (number) => new Date(number * DAY).toISOString().slice(0, 10);
  forAll(fc.integer({ min: 20000, max: 22000 }), fc.integer({ min: 0, max: 279 }), (start, days) => {
    expect(seasonWeek(day(start), day(start + days), 40)).toBe(Math.floor(days / 7) + 1);
  });
});

test('just after midnight, the day is the local one', () => {
  expect(dayOf(Date.parse('2027-03-01T00:30:00+01:00'))).toBe('2027-03-01');
});

test('the overview counts team sessions in the week of their date', () => {
  const weeks = [1, 2].map((weekNo) => ({ weekNo, theme: 'Dribbling', focus: '' }));
  const sessions = [
    aSession({ date: '2027-03-07', status: 'DONE' }),
    aSession({ date: '2027-03-08' }),
    aSession({ date: '2027-03-09', kind: 'KEEPER', status: 'DONE' }),
    aSession({ date: '2027-02-01', status: 'DONE' }),
  ];
  expect(seasonOverview(weeks, '2027-03-01', sessions)).toMatchObject([
    { start: '2027-03-01', done: 1, planned: 0 },
    { start: '2027-03-08', done: 0, planned: 1 },
  ]);
});
