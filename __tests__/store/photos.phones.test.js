import { keys } from '@/database/keys';
import { aDevice, settle } from '../support/device';
import { aPlayer, aScan, aSession, aTeam, stored } from '../support/fixtures';

// Expo's own in-memory file system, kept across restarts of the app.
const fileSystem = require('expo-file-system');
jest.doMock('expo-file-system', () => fileSystem);
const { Directory, File, Paths } = fileSystem;

const NOOR = keys.player('team1', 'player1');
const folder = () => new Directory(Paths.document, 'photos');
const onDisk = () =>
  folder()
    .list()
    .map(({ name }) => name)
    .sort();

function picked(content = 'picture') {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write(content);
  return file.uri;
}

const players = [
  aPlayer({ photoUri: 'player1.a.jpg' }),
  aPlayer({ id: 'player10', photoUri: 'player10.a.jpg' }),
  aPlayer({ id: 'other', teamId: 'team2', photoUri: 'other.a.jpg' }),
];
const ALL = ['coach.a.jpg', 'other.a.jpg', 'player1.a.jpg', 'player10.a.jpg'];
const except = (...gone) => ALL.filter((name) => !gone.includes(name));
const token = (playerId) => ({ playerId, x: 0.5, y: 0.5, side: playerId ? 'OWN' : 'OPP' });

async function club(damaged = {}) {
  const device = aDevice({
    ...stored({
      coach: { photoUri: 'coach.a.jpg' },
      teams: [aTeam(), aTeam({ id: 'team2' })],
      players,
      sessions: [aSession()],
      scans: players.map(({ id }) => aScan({ playerId: id })),
      formations: [
        { id: 'f', teamId: 'team1', name: 'Diamond', tokens: ['player1', 'player10', undefined].map(token) },
      ],
      extra: { [keys.matchClock('team1')]: {}, [keys.packed('team1', 'session1')]: [] },
    }),
    ...damaged,
  });
  const app = await device.start('photos', 'players');
  await app.openTeam('team1');
  return { device, app };
}

beforeEach(() => {
  jest.restoreAllMocks();
  if (folder().exists) folder().delete();
  folder().create();
  for (const name of ALL) new File(folder(), name).write('picture');
});

test("case Photos: a photo still shows after the cache is purged and the app's folder moves", async () => {
  const { device, app } = await club();
  folder().delete();
  await app.saveCoach({ name: 'Sam', photoUri: await app.adoptPhoto(picked('Sam'), keys.coach) });
  expect(Paths.cache.list()).toEqual([]);

  const moved = new Directory(Paths.document.parentDirectory, 'after-update');
  moved.create({ intermediates: true });
  await folder().move(moved);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

  const updated = await device.start();
  await updated.tidyUp();
  const { photoAddress, photoDataUri } = updated.from('device/photos');
  const { photoUri } = updated.useCoach.getState().coach;
  expect(photoAddress(photoUri)).toContain('/after-update/');
  expect(await new File(photoAddress(photoUri)).text()).toBe('Sam');
  expect(await photoDataUri(photoUri)).toMatch(/^data:.*;base64,U2Ft$/);
  expect(await photoDataUri('missing.a.jpg')).toBeUndefined();
});

test('deleting a player removes their scans, photo and tokens, and nobody else’s', async () => {
  const { device, app } = await club();
  expect(await app.deletePlayer(players[0])).toBe(true);
  expect(JSON.stringify(device.contents())).not.toMatch(/player1\b/);
  expect(app.currentRecords('team1', 'formations')[0].tokens).toEqual(['player10', undefined].map(token));
  expect(app.currentRecords('team1', 'scans')).toMatchObject([{ playerId: 'player10' }]);
  expect(onDisk()).toEqual(except('player1.a.jpg'));
});

test('a delete that storage refuses keeps the player and the photo', async () => {
  const { device, app } = await club();
  device.before = ({ write }) => (write ? Promise.reject(new Error('no answer')) : undefined);
  expect(await app.deletePlayer(players[0])).toBe(false);
  expect(await app.deleteTeam('team1')).toBe(false);
  expect(device.disk.has(NOOR)).toBe(true);
  expect(onDisk()).toEqual(ALL);
});

test('deleting a team removes all its records and photos at once, and no others', async () => {
  const { device, app } = await club();
  const others = [...device.disk.keys()].filter((key) => !key.startsWith('team/team1'));
  expect(await app.deleteTeam('team1')).toBe(true);
  expect([...device.disk.keys()]).toEqual(others);
  expect(onDisk()).toEqual(['coach.a.jpg', 'other.a.jpg']);
});

test('the next start removes the photos of a delete that was cut off, and reads no player', async () => {
  const { device } = await club();
  device.disk.delete(keys.team('team1'));
  const app = await device.start();
  const calls = new Set();
  device.before = ({ name }) => calls.add(name);
  await app.tidyUp();
  expect(onDisk()).toEqual(['coach.a.jpg', 'other.a.jpg']);
  expect([...calls]).toEqual(['getAllKeys', 'multiRemove']);
});

test('a damaged record keeps its photo', async () => {
  const { app } = await club({ [NOOR]: '{"na', [keys.coach]: '{}', [keys.team('team2')]: '?' });
  app.holdPhotos(keys.coach)();
  await app.tidyUp();
  await settle();
  expect(onDisk()).toEqual(ALL);
});

test('a failed read removes no photo', async () => {
  const { device, app } = await club();
  device.before = () => Promise.reject(new Error('no answer'));
  app.holdPhotos(NOOR)();
  await app.sweepPhotos();
  await settle();
  expect(onDisk()).toEqual(ALL);
});

test('a photo just picked for a new player survives a sweep, and goes when the form is left unsaved', async () => {
  const { app } = await club();
  const key = keys.player('team1', 'new');
  const close = app.holdPhotos(key);
  const photoUri = await app.adoptPhoto(picked(), key);
  await app.sweepPhotos();
  expect(onDisk()).toContain(photoUri);
  close();
  await settle();
  expect(onDisk()).toEqual(ALL);
});

test('a saved photo replaces the old one, also when the form closes while the save is under way', async () => {
  const { app } = await club();
  const close = app.holdPhotos(NOOR);
  const photoUri = await app.adoptPhoto(picked(), NOOR);
  void app.saveRecord('team1', 'players', { ...players[0], photoUri });
  close();
  await settle();
  expect(onDisk()).toEqual([...except('player1.a.jpg'), photoUri].sort());
});
