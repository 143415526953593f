import { keys } from '@/database/keys';
import { aDevice, settle } from '../support/device';
import { DAY, NOW, stored } from '../support/fixtures';

const SUBSCRIBED = { active: true, source: 'STORE' };
const LAPSED = { active: false, source: 'STORE' };
const TRIAL = { active: true, source: 'TRIAL', trialEndsAt: new Date(NOW + 14 * DAY).toISOString() };

const never = () => new Promise(() => {});
const answering = (entitlement) => async () => entitlement;
const BROKEN_CHECKS = {
  hangs: never,
  throws: () => {
    throw new Error('offline');
  },
  'is refused': () => Promise.reject(new Error('refused')),
  'answers nonsense': answering({ active: 'maybe' }),
};

const withCache = (cached) => aDevice(stored({ extra: cached && { [keys.cachedEntitlement]: cached } }));
const open = (device, service) =>
  device
    .load()('billing/accessLedger')
    .openAccessLedger(service, () => {});

async function checked(ledger) {
  const checking = ledger.check();
  await jest.advanceTimersByTimeAsync(5000);
  await checking;
  return ledger.access().state;
}

beforeEach(() => jest.useFakeTimers({ now: NOW + 20 * DAY }));
afterEach(() => jest.useRealTimers());

describe.each(Object.entries(BROKEN_CHECKS))('a check that %s', (_name, getEntitlement) => {
  test('falls back to the cache', async () => {
    expect(await checked(await open(withCache(SUBSCRIBED), { getEntitlement }))).toBe('SUBSCRIBED');
  });

  test.each([
    [3, 'TRIAL'],
    [20, 'TRIAL_ENDED'],
  ])('with no cache, on day %d gives %s from the trial dates', async (day, state) => {
    jest.setSystemTime(NOW + day * DAY);
    expect(await checked(await open(withCache(), { getEntitlement }))).toBe(state);
  });
});

test('an answer of "not active" locks, and is cached', async () => {
  const device = withCache(SUBSCRIBED);
  expect(await checked(await open(device, { getEntitlement: answering(LAPSED) }))).toBe('LAPSED');
  expect((await open(device, {})).access().state).toBe('LAPSED');
});

test('after a time-out the next check asks again', async () => {
  const getEntitlement = jest.fn(answering(SUBSCRIBED)).mockImplementationOnce(never);
  const ledger = await open(withCache(), { getEntitlement });
  expect([await checked(ledger), await checked(ledger)]).toEqual(['TRIAL_ENDED', 'SUBSCRIBED']);
});

test('a late answer cannot undo a purchase', async () => {
  const device = withCache();
  let answer;
  const getEntitlement = () => new Promise((resolve) => (answer = resolve));
  const ledger = await open(device, { getEntitlement, purchase: answering(SUBSCRIBED) });
  ledger.check();
  await ledger.buy('purchase');
  answer({ ...TRIAL, active: false });
  await settle();
  expect(ledger.access().state).toBe('SUBSCRIBED');
  expect((await open(device, {})).access().state).toBe('SUBSCRIBED');
});

test('case Trial: a trial cached as active ends while the app is open', async () => {
  jest.setSystemTime(NOW + 14 * DAY - 1000);
  const ledger = await open(withCache(TRIAL), {});
  expect(ledger.access().state).toBe('TRIAL');
  jest.advanceTimersByTime(1000);
  expect(ledger.access().state).toBe('TRIAL_ENDED');
});

test('turning the clock back does not revive a trial that was seen to end', async () => {
  const device = withCache(TRIAL);
  const ledger = await open(device, {});
  ledger.access();
  await settle();
  jest.setSystemTime(NOW);
  expect(ledger.access().state).toBe('TRIAL_ENDED');
  expect(await checked(await open(device, { getEntitlement: answering(TRIAL) }))).toBe('TRIAL_ENDED');
});

test('a damaged cache falls back to the trial dates, and is kept when the next answer is cached', async () => {
  const device = withCache();
  device.disk.set(keys.cachedEntitlement, '{"act');
  const ledger = await open(device, { getEntitlement: answering(SUBSCRIBED) });
  expect([ledger.access().state, await checked(ledger)]).toEqual(['TRIAL_ENDED', 'SUBSCRIBED']);
  expect(device.disk.get(keys.setAside(keys.cachedEntitlement))).toBe('{"act');
});

test('a damaged first-launch time starts no new trial', async () => {
  const device = withCache();
  device.disk.set(keys.firstLaunch, 'null');
  expect((await open(device, {})).access()).toEqual({ state: 'TRIAL_ENDED', endsAt: NOW + 14 * DAY });
});

test('a purchase unlocks even when the cache cannot be written, and the next check writes it', async () => {
  const device = withCache();
  const ledger = await open(device, {
    purchase: answering(SUBSCRIBED),
    getEntitlement: answering(SUBSCRIBED),
  });
  device.before = () => Promise.reject(new Error('disk is full'));
  expect([await ledger.buy('purchase'), ledger.access().state]).toEqual(['SUBSCRIBED', 'SUBSCRIBED']);
  device.before = () => {};
  await checked(ledger);
  expect(JSON.parse(device.disk.get(keys.cachedEntitlement))).toEqual(SUBSCRIBED);
});
