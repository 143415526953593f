import { keys } from '@/database/keys';
import { aDevice } from '../support/device';
import { aPlayer, aScan, aSession, aTeam, stored } from '../support/fixtures';
import formatOne from './format-1.json';

const club = () =>
  stored({
    teams: [aTeam(), aTeam({ id: 'team10', name: 'Tigers' })],
    sessions: [aSession(), aSession({ id: 'session2' }), aSession({ id: 'other', teamId: 'team10' })],
    players: [aPlayer(), aPlayer({ id: 'player2' })],
    scans: [aScan()],
  });

test('case Storage: when the first read rejects there is an error, nothing is overwritten, and Retry opens all', async () => {
  const device = aDevice(club());
  device.before = () => Promise.reject(new Error('I/O error'));
  const app = await device.start();
  expect(app.useStartUp.getState().stage).toBe('UNREADABLE');
  expect(device.contents()).toEqual(club());

  device.before = () => {};
  await app.startUp();
  expect(app.useTeams.getState().teams).toHaveLength(2);
});

test.each(['{"id":', 'null', JSON.stringify({ ...aSession(), date: 'soon' })])(
  'case Storage: a damaged record is reported and kept, and the rest opens (%#)',
  async (damage) => {
    const key = keys.session('team1', 'session1');
    const device = aDevice({ ...club(), [key]: damage });
    const app = await device.start();
    await app.openTeam('team1');
    await app.tidyUp();
    expect(app.currentRecords('team1', 'sessions').map(({ id }) => id)).toEqual(['session2']);
    expect(Object.keys(app.from('database/damage').useDamagedRecords.getState())).toEqual([key]);
    expect(device.disk.get(key)).toBe(damage);
  },
);

test('a damaged team keeps all that it owns', async () => {
  const entries = { ...club(), [keys.team('team1')]: '?' };
  const device = aDevice(entries);
  await (await device.start()).tidyUp();
  expect(device.contents()).toMatchObject(entries);
});

test('a damaged coach is not sent back to onboarding, and is set aside by the next save', async () => {
  const device = aDevice({ ...club(), [keys.coach]: '?' });
  const app = await device.start();
  expect(app.useStartUp.getState()).toEqual({ stage: 'READY', returning: true });
  await app.saveCoach({ name: 'Kim' });
  expect(device.disk.get(keys.setAside(keys.coach))).toBe('?');
});

test('data from a newer version is left untouched', async () => {
  const entries = { ...club(), [keys.format]: '2' };
  const device = aDevice(entries);
  expect((await device.start()).useStartUp.getState().stage).toBe('NEWER_DATA');
  expect(device.contents()).toEqual(entries);
});

test('migrations run in order, and go on from where they were cut off', async () => {
  const device = aDevice(club());
  const ran = [];
  const third = jest.fn(async () => ran.push(3)).mockRejectedValueOnce(new Error('cut off'));
  const migrate = () =>
    device
      .load()('database/migrations')
      .migrate([async () => ran.push(2), third]);
  await expect(migrate()).rejects.toThrow('cut off');
  await migrate();
  await migrate();
  expect([ran, device.disk.get(keys.format)]).toEqual([[2, 3], '3']);
});

test('start-up counts players from the keys and reads none of a team’s records', async () => {
  const device = aDevice(club());
  const read = [];
  device.before = ({ key }) => void read.push(key ?? []);
  const app = await device.start();
  expect(app.useTeams.getState().storedPlayerCounts).toEqual({ team1: 2 });
  expect(
    read
      .flat()
      .filter((key) => key.startsWith('team/'))
      .sort(),
  ).toEqual(['team/team1', 'team/team10']);
});

test('deleting a team removes all that is its own and nothing else', async () => {
  const device = aDevice(club());
  await (await device.start()).deleteTeam('team1');
  expect([...device.disk.keys()].filter((key) => key.startsWith('team'))).toEqual([
    'team/team10',
    'team/team10/session/other',
  ]);
});

test('data stored in format 1 opens whole', async () => {
  const entries = Object.fromEntries(
    Object.entries(formatOne).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const app = await aDevice(entries).start();
  const [team] = app.useTeams.getState().teams;
  await app.openTeam(team.id);
  const opened = [
    app.useCoach.getState().coach,
    team,
    ...Object.values(app.useOpenTeams.getState()[team.id]).flat(),
  ];
  expect(opened).toEqual(expect.arrayContaining(Object.values(formatOne).filter((value) => value.id)));
  expect(app.from('database/damage').useDamagedRecords.getState()).toEqual({});
});
