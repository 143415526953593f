import { markDone, shiftLevel } from '@/engine/session/editing';
import { aDevice } from '../support/device';
import { aSession, aTeam, NOW, stored } from '../support/fixtures';

const session = aSession();
const harder = (current) => shiftLevel(current, current.blocks[0].id, 1);

async function opened(fields) {
  const app = await aDevice(stored({ sessions: [session], ...fields })).start('sessionEdits', 'generating');
  await app.openTeam('team1');
  return { ...app, saved: () => app.currentRecords('team1', 'sessions')[0] };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

test('quick taps add up, and Undo takes them back one by one', async () => {
  const app = await opened();
  await Promise.all([1, 2].map(() => app.editSession(session, harder)));
  expect(app.saved().blocks[0].level).toBe(2);
  await app.undoEdit(session);
  expect(app.saved().blocks[0].level).toBe(1);
  await Promise.all([1, 2].map(() => app.undoEdit(session)));
  expect(app.saved()).toEqual(session);
});

test('Undo does not reach back past a change made elsewhere', async () => {
  const app = await opened();
  await app.editSession(session, harder);
  await app.changeRecord('team1', 'sessions', session.id, (current) => markDone(current, true));
  await app.undoEdit(session);
  expect([app.saved().status, app.saved().blocks[0].level]).toEqual(['DONE', 1]);
});

test('changing a team’s age group keeps its sessions whole', async () => {
  const withKeepers = aSession({ keeperBlock: true });
  const app = await opened({ sessions: [withKeepers] });
  await app.saveTeam('team1', { ...aTeam(), ageGroup: 'U8' });
  expect(app.saved()).toEqual(withKeepers);
});

test('a session builds on those up to its own date only', async () => {
  const app = await opened({ sessions: [aSession({ date: '2027-03-03', status: 'DONE' })] });
  const before = (date) => app.historyBefore({ ...session, id: 'new', date }).recent.size;
  expect([before('2027-03-02'), before('2027-03-03')]).toEqual([0, session.blocks.length]);
});

test('the generator remembers its inputs, and a changed keeper track is the default again', async () => {
  const app = await opened();
  const starting = () => app.startingInputs(app.currentTeam('team1'), '2027-03-01');
  expect(starting()).toMatchObject({ playerCount: 12, minutes: 60, keeperBlock: false });
  await app.rememberInputs('team1', { ...starting(), playerCount: 17, minutes: 75 });
  await app.saveTeam('team1', aTeam({ keeperTrack: true }));
  expect(starting()).toMatchObject({ playerCount: 17, minutes: 75, keeperBlock: true });
});
