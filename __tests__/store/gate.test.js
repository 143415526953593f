import { keys } from '@/database/keys';
import { aDevice, settle } from '../support/device';
import { DAY, NOW } from '../support/fixtures';
import { busyTeam, FREE_ACTIONS, session, STORES, team } from '../support/flows';

const mockShare = jest.fn(async () => {});
jest.mock('expo-sharing', () => ({ shareAsync: mockShare }));
jest.mock('expo-print', () => ({
  async printToFileAsync() {
    const { File, Paths } = require('expo-file-system');
    const file = new File(Paths.cache, 'print.pdf');
    file.write('pdf');
    return { uri: file.uri };
  },
}));

const STATES = {
  trial: { day: 3 },
  expired: { day: 20 },
  subscribed: { day: 20, extra: { [keys.cachedEntitlement]: { active: true, source: 'STORE' } } },
};

const inputs = (app) => app.startingInputs(team, '2027-03-02');
const shared = () => mockShare.mock.calls.length === 1;

/** Each resolves with whether it went ahead. */
const LOCKED_ACTIONS = {
  generate: async (app) => (await app.previewSession(team, inputs(app)))?.ok === true,
  regenerate: async (app) =>
    (await app.previewSession(team, inputs(app), { session, kept: [] }))?.ok === true,
  refit: async (app) => (await app.refitSession(session, 9))?.ok === true,
  live: async (app) => {
    const agreeing = app.usePrompts.subscribe(({ question }) => question?.answer(true));
    await app.startRun(session).finally(agreeing);
    return app.useLive.getState().run.sessionId === session.id;
  },
  export: (app) => app.exportTrainingCard(session, async () => 'data:image/png;base64,').then(shared),
  send: (app) => app.sendSession(session).then(shared),
};

async function startIn(state) {
  jest.useFakeTimers({ now: NOW + STATES[state].day * DAY });
  mockShare.mockClear();
  const device = aDevice(busyTeam(STATES[state].extra));
  const app = await device.start(...STORES);
  await app.openTeam(team.id);
  return { app, device };
}
afterEach(() => jest.useRealTimers());

describe.each(Object.entries(LOCKED_ACTIONS))('%s', (name, action) => {
  test.each(['trial', 'subscribed'])('goes ahead when %s', async (state) => {
    expect(await action((await startIn(state)).app)).toBe(true);
  });

  test('is held when expired, and "Not now" leaves every record byte for byte', async () => {
    const { app, device } = await startIn('expired');
    const wentAhead = action(app);
    await settle();
    expect(app.useAccess.getState().held.action).toBe(name);
    app.releaseHeldAction();
    expect(await wentAhead).toBe(false);
    await settle();
    const records = Object.entries(device.contents()).filter(
      ([key]) => key in busyTeam() || !key.startsWith('billing/'),
    );
    expect(Object.fromEntries(records)).toEqual(busyTeam());
  });

  test('goes ahead after subscribing at the paywall', async () => {
    const { app } = await startIn('expired');
    const wentAhead = action(app);
    await app.buyAccess('purchase');
    app.releaseHeldAction();
    expect(await wentAhead).toBe(true);
  });
});

describe.each(Object.keys(STATES))('when %s', (state) => {
  test.each(Object.entries(FREE_ACTIONS))('the coach can %s', async (_name, action) => {
    expect(await action((await startIn(state)).app)).toBe(true);
  });
});
