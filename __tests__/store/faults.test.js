import { keyPatterns, orphanTest } from '@/database/keys';
import { aDevice, settle } from '../support/device';
import { NOW } from '../support/fixtures';
import { busyTeam, FREE_ACTIONS, session, STORES, team } from '../support/flows';

const DISK_FULL = new Error('database or disk is full (code 13 SQLITE_FULL)');

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

/** What the app shows after a restart, with new ids made alike. */
async function shownAfterRestart(device) {
  device.before = () => {};
  const app = await device.start('packing');
  const { teams, storedPlayerCounts } = app.useTeams.getState();
  for (const { id } of teams) await app.openTeam(id);
  const owned = Object.values(app.useOpenTeams.getState()).map(({ formations, ...records }) => ({
    ...records,
    // The magnet board shows a token only with its player.
    formations: formations.map(({ tokens, ...formation }) => ({
      ...formation,
      tokens: tokens.filter(({ playerId }) => records.players.some(({ id }) => id === playerId)),
    })),
  }));

  await app.tidyUp();
  const keys = [...device.disk.keys()];
  expect(app.useStartUp.getState().stage).toBe('READY');
  expect(app.from('database/damage').useDamagedRecords.getState()).toEqual({});
  expect(keys.filter(orphanTest(keys))).toEqual([]);

  const packed = device.disk.get(app.from('database/keys').keys.packed(team.id, session.id));
  const counts = teams.map(({ id }) => storedPlayerCounts[id]);
  return JSON.stringify([app.useCoach.getState(), teams, counts, owned, packed]).replace(
    /\b[0-9a-f]{24}\b/g,
    'id',
  );
}

/** Runs an action with `fault` standing before its storage calls, which it gets with their number. */
async function attempt(action, fault) {
  const device = aDevice(busyTeam());
  const app = await device.start(...STORES);
  await app.openTeam(team.id);
  const calls = [];
  device.before = (call) => fault(calls.push(call) - 1, calls);
  let confirmed;
  action(app).then((saved) => (confirmed = saved));
  await settle();
  const { flash } = app.usePrompts.getState();
  return { calls, confirmed, flash, shown: await shownAfterRestart(device) };
}

describe.each(Object.entries(FREE_ACTIONS))('%s', (_name, action) => {
  let before, after, calls;
  beforeAll(async () => {
    jest.useFakeTimers({ now: NOW });
    before = await shownAfterRestart(aDevice(busyTeam()));
    ({ shown: after, calls } = await attempt(action, () => {}));
  });

  test('with each storage call failing in turn, it is saved whole, or not at all and the coach is told', async () => {
    expect(after).not.toBe(before);
    for (const failing of calls.keys()) {
      const { confirmed, flash, shown } = await attempt(
        action,
        (index) => index === failing && Promise.reject(DISK_FULL),
      );
      expect(shown).toBe(confirmed ? after : before);
      if (!confirmed)
        expect(flash).toEqual({ problem: true, text: expect.stringContaining('out of storage') });
    }
  });

  test('cut off after each write, it is saved whole or not at all', async () => {
    for (const last of [...calls.keys()].filter((index) => calls[index].write)) {
      const { confirmed, shown } = await attempt(action, (index) => index > last && new Promise(() => {}));
      expect(confirmed ? [after] : [before, after]).toContain(shown);
    }
  });
});

describe.each([
  ['a first launch', () => ({})],
  ['a later launch', busyTeam],
])('%s', (_name, entries) => {
  test('with each storage call failing in turn, it shows an error, overwrites nothing, and Retry opens all', async () => {
    const sound = aDevice(entries());
    let calls = 0;
    sound.before = () => void calls++;
    await sound.start();

    for (let failing = 0; failing < calls; failing++) {
      const device = aDevice(entries());
      let index = 0;
      device.before = () => index++ === failing && Promise.reject(DISK_FULL);
      const app = await device.start();
      expect(app.useStartUp.getState().stage).toBe('DISK_FULL');
      await app.startUp();
      expect(app.useStartUp.getState().stage).toBe('READY');
      expect(device.contents()).toEqual(sound.contents());
    }
  });
});

test('a team whose read fails at any call is not taken for an empty one', async () => {
  for (let failing = 0; failing < 5; failing++) {
    const device = aDevice(busyTeam());
    const app = await device.start();
    let index = 0;
    device.before = () => index++ === failing && Promise.reject(new Error('I/O error'));
    await expect(app.openTeam(team.id)).rejects.toThrow('I/O error');
    expect(app.useOpenTeams.getState()).toEqual({});
    await app.openTeam(team.id);
    expect(app.currentRecords(team.id, 'sessions')).toHaveLength(2);
  }
});

test('a slow read of the scans does not bring back those of a player who was deleted meanwhile', async () => {
  const device = aDevice(busyTeam());
  const app = await device.start();
  await app.openTeam(team.id, app.ALL_BUT_SCANS);
  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  const { multiGet } = storage;
  let deliver;
  storage.multiGet = async (wanted) => {
    storage.multiGet = multiGet;
    const values = await multiGet(wanted);
    return new Promise((resolve) => (deliver = () => resolve(values)));
  };
  const slowRead = app.openTeam(team.id);
  await settle();
  const scanned = Object.keys(device.contents()).flatMap((key) => keyPatterns.scan.exec(key)?.[2] ?? []);
  const player = app.currentRecords(team.id, 'players').find(({ id }) => id === scanned[0]);
  await app.deleteRecord(team.id, 'players', player);
  deliver();
  await slowRead;
  expect(app.currentRecords(team.id, 'scans').map(({ playerId }) => playerId)).toEqual(
    scanned.filter((id) => id !== player.id),
  );
});
