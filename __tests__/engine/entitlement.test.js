import * as fc from 'fast-check';
import { accessAt, isUnlocked, trialFrom } from '@/engine/entitlement';
import { DAY, NOW } from '../support/fixtures';
import { forAll } from '../support/property';

const facts = { firstLaunch: NOW, seenEnded: false };
const END = NOW + 14 * DAY;

test('the last second of the trial is open, and the next is locked', () => {
  expect(accessAt(END - 1000, undefined, facts)).toEqual({ state: 'TRIAL', endsAt: END, daysLeft: 1 });
  expect(accessAt(END, undefined, facts)).toEqual({ state: 'TRIAL_ENDED', endsAt: END });
});

test('a trial is judged by its end, whatever its cached "active" says', () => {
  forAll(fc.integer({ min: -30 * DAY, max: 30 * DAY }), fc.boolean(), (elapsed, active) => {
    const access = accessAt(NOW + elapsed, { ...trialFrom(NOW, NOW), active }, facts);
    expect(isUnlocked(access)).toBe(elapsed < 14 * DAY);
    expect(access.daysLeft ?? 0).toBeLessThanOrEqual(14);
  });
});

test('a trial across the clock change lasts 14 x 24 hours', () => {
  const launch = Date.parse('2027-03-20T10:00:00+01:00');
  expect(Date.parse(trialFrom(launch, launch).trialEndsAt)).toBe(Date.parse('2027-04-03T11:00:00+02:00'));
});

test('a store answer decides by itself', () => {
  const stateOf = (active) =>
    accessAt(END + DAY, { active, source: 'STORE' }, { ...facts, seenEnded: true }).state;
  expect([true, false].map(stateOf)).toEqual(['SUBSCRIBED', 'LAPSED']);
});
