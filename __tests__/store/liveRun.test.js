import { keys } from '@/database/keys';
import { countdown } from '@/engine/live/readings';
import { finish, MINUTE, pause, standingOf } from '@/engine/live/timeline';
import { shiftMinutes } from '@/engine/session/editing';
import { aDevice, settle } from '../support/device';
import { aSession, DAY, NOW, stored } from '../support/fixtures';

jest.mock('expo-haptics', () => ({ NotificationFeedbackType: {}, notificationAsync: async () => {} }));

const session = aSession();
const RUN = keys.liveRun('team1', 'session1');
const left = (app) => countdown(app.useLive.getState().run.timeline);
const statusOn = (device) => JSON.parse(device.disk.get(keys.session('team1', 'session1'))).status;

async function open(device) {
  // The timers of the app that ran before die with it.
  jest.useFakeTimers({ now: Date.now() });
  const app = await device.start('liveRun', 'liveActions', 'timekeeper', 'sessionEdits', 'matchClock');
  await app.openTeam('team1');
  return app;
}

async function running() {
  const device = aDevice(stored({ sessions: [session] }));
  const app = await open(device);
  await app.startRun(session);
  await settle();
  return { device, app };
}

const failing = (when) => (call) => {
  if (when(call)) throw new Error('SQLITE_FULL');
};

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

test('starting passes the gate in the store', async () => {
  const app = await open(aDevice(stored({ firstLaunch: NOW - 15 * DAY, sessions: [session] })));
  const starting = app.startRun(session);
  expect(app.useAccess.getState().held.action).toBe('live');
  app.releaseHeldAction();
  await starting;
  expect(app.useLive.getState().run).toBeUndefined();
});

test('a tick writes nothing', async () => {
  const { device } = await running();
  const before = device.contents();
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(device.contents()).toEqual(before);
});

test('the clock goes on while storage fails, and the next write catches up', async () => {
  const { device, app } = await running();
  device.before = failing(({ write }) => write);
  await jest.advanceTimersByTimeAsync(11 * MINUTE);
  expect(app.useLive.getState().run.timeline.index).toBe(1);
  expect(app.useClockStorage.getState().failed).toBe(true);

  device.before = () => {};
  app.driveRun(pause);
  await settle();
  expect(app.useClockStorage.getState().failed).toBe(false);
  expect(left(await open(device))).toBe(left(app));
});

test('turning the phone back an hour costs no time, also after a restart', async () => {
  const { device, app } = await running();
  await jest.advanceTimersByTimeAsync(MINUTE);
  jest.setSystemTime(Date.now() - 60 * MINUTE);
  await jest.advanceTimersByTimeAsync(31_000);
  expect(left(app)).toBe('8:30');
  const again = await open(device);
  again.driveRun();
  expect(left(again)).toBe('8:30');
});

test('the run follows an edit of its session', async () => {
  const { app } = await running();
  await app.editSession(session, (current) => shiftMinutes(current, session.blocks[0].id, 5));
  await jest.advanceTimersByTimeAsync(1000);
  expect(left(app)).toBe('14:59');
});

test('a deleted team stops its clocks and leaves nothing behind', async () => {
  const { device, app } = await running();
  await app.openMatchClock('team1');
  app.driveMatch('team1', (match, now) => ({ ...match, since: now }));
  await app.deleteTeam('team1');
  await jest.advanceTimersByTimeAsync(30 * MINUTE);
  expect(app.isAbandoned(app.useLive.getState().run)).toBe(true);
  expect(Object.keys(device.contents()).filter((key) => key.startsWith('team'))).toEqual([]);
});

test('a run left by a delete that was cut off is not loaded', async () => {
  const { device } = await running();
  device.disk.delete(keys.session('team1', 'session1'));
  expect((await open(device)).useLive.getState().run).toBeUndefined();
});

test.each([
  ['the session is written', ({ name, key }) => name === 'setItem' && key !== RUN],
  ['the run is removed', ({ name }) => name === 'removeItem'],
])('a finish cut off before %s is offered again and completes', async (_, when) => {
  const { device, app } = await running();
  device.before = failing(when);
  app.driveRun(finish);
  await app.closeRun(session);

  device.before = () => {};
  const again = await open(device);
  expect(standingOf(again.useLive.getState().run.timeline)).toBe('OVER');
  await again.closeRun(session);
  expect([statusOn(device), device.disk.has(RUN)]).toEqual(['DONE', false]);
});

test('a match clock that cannot be read is not taken for a new one', async () => {
  const { device, app } = await running();
  device.before = failing(({ name }) => name === 'getItem');
  await expect(app.openMatchClock('team1')).rejects.toThrow();
  expect(app.useMatchClocks.getState()).toEqual({});
});

test('a run that reached its end unseen is marked done, unasked, when the next one starts', async () => {
  const { device } = await running();
  jest.setSystemTime(NOW + 2 * DAY);
  const app = await open(device);
  const next = aSession({ id: 'next' });
  await app.saveRecord('team1', 'sessions', next);
  await app.startRun(next);
  expect([statusOn(device), app.useLive.getState().run.sessionId]).toEqual(['DONE', 'next']);
});
