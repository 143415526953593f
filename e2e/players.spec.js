import { keyPatterns, keys } from '@/database/keys';
import {
  aPlayer,
  aScan,
  aSession,
  button,
  expect,
  field,
  heading,
  launch,
  openTeam,
  radio,
  shown,
  storage,
  stored,
  storedRecords,
  tab,
  tap,
  test,
  text,
} from './support/app';

const ODD_NAME = "Zoë's <b>U9</b> & 小狮子 / A";
const SMALL_PHOTO = /^data:image\/jpeg;base64,.{1000,40000}$/;

async function openPlayers(page) {
  await openTeam(page);
  await tab(page, 'Players').click();
}

async function choosePhoto(page, file = 'assets/pictures/keeper.jpg') {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Library');
  await (await chooser).setFiles(file);
}

test('a player is added with every field, is there after a reload, and can be edited', async ({ page }) => {
  await launch(page, stored());
  await openPlayers(page);
  await expect(heading(page, 'No players yet')).toBeVisible();
  await tap(page, 'Add a player');
  await field(page, 'Name').fill(' Noor ');
  await field(page, 'Birth year').fill('2016');
  await field(page, /^Shirt number/).fill('#1');
  await radio(page, 'Goalkeeper').click();
  await choosePhoto(page);
  await expect(shown(page, 'portrait')).toBeVisible();
  await button(page, 'Save').evaluate((save) => (save.click(), save.click()));
  await expect(shown(page, 'roster-row')).toHaveText(/Noor.*Goalkeeper · Born\s2016.*#1/);
  expect(await storedRecords(page, keyPatterns.player)).toMatchObject([
    {
      name: 'Noor',
      birthYear: 2016,
      shirtNumber: 1,
      position: 'GK',
      isKeeper: true,
      photoUri: expect.stringMatching(SMALL_PHOTO),
    },
  ]);

  await page.reload();
  await openPlayers(page);
  await expect(shown(page, 'portrait')).toBeVisible();
  await tap(page, /^Noor/);
  await field(page, /^Shirt number/).fill('');
  await radio(page, 'Defender').click();
  await tap(page, 'Remove photo');
  await expect(shown(page, 'portrait')).toHaveCount(0);
  await tap(page, 'Save');
  await expect(shown(page, 'roster-row')).toHaveText(/Defender · Keeper · Born\s2016$/);
  expect(await storedRecords(page, keyPatterns.player)).toEqual([
    aPlayer({ id: expect.any(String), name: 'Noor', position: 'DEF', isKeeper: true }),
  ]);
});

test('case Text: bad names get a message on the field, and an odd one is shown as typed', async ({
  page,
}) => {
  await launch(page, stored());
  await openPlayers(page);
  await tap(page, 'Add a player');
  await field(page, 'Birth year').fill('2016');
  for (const [name, message] of [
    ['   ', 'Enter a name.'],
    ['x'.repeat(41), 'Use at most 40 characters.'],
  ]) {
    await field(page, 'Name').fill(name);
    await tap(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(field(page, 'Name')).toHaveValue(name);
  }
  await field(page, 'Name').fill(ODD_NAME);
  await tap(page, 'Save');
  await expect(shown(page, 'roster-row')).toContainText(ODD_NAME);

  await tap(page, 'Edit team');
  await field(page, 'Team name').fill(ODD_NAME);
  await tap(page, 'Save');
  await expect(heading(page, ODD_NAME)).toBeVisible();
});

test('deleting a player asks first, and deleting the team leaves nothing of it', async ({ page }) => {
  const players = [aPlayer(), aPlayer({ id: 'player2', name: 'Player 2' })];
  const scans = players.map(({ id }) => aScan({ playerId: id }));
  await launch(page, stored({ players, scans, sessions: [aSession()] }));
  await openPlayers(page);
  await tap(page, /^Player 1/);
  await tap(page, 'Delete');
  await tap(page, 'Cancel');
  expect(await storedRecords(page, keyPatterns.player)).toHaveLength(2);
  await tap(page, 'Delete');
  await tap(page, 'Delete player');
  await expect(shown(page, 'roster-row')).toHaveText(/^Player 2/);
  expect(await storedRecords(page, keyPatterns.scan)).toEqual([scans[1]]);

  await tap(page, 'Edit team');
  await tap(page, 'Delete');
  await tap(page, 'Delete team');
  await expect(button(page, 'Add your first team')).toBeVisible();
  expect(Object.keys(await storage(page)).filter((key) => key.startsWith('team'))).toEqual([]);
});

test('the photo from onboarding shows on Home, and Settings changes the name and the pace', async ({
  page,
}) => {
  await launch(page);
  await field(page, 'Your name').fill('Sam');
  await choosePhoto(page, { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') });
  await expect(page.getByRole('alert')).toHaveText(/could not be used/);
  await choosePhoto(page);
  await expect(shown(page, 'portrait')).toBeVisible();
  await expect(text(page, /^After the trial/)).toBeInViewport({ ratio: 1 });
  await tap(page, 'Start free trial');
  await expect(shown(button(page, 'Settings'), 'portrait')).toBeVisible();

  await page.reload();
  await tap(page, 'Settings');
  await expect(button(page, 'Restore purchases')).toBeVisible();
  await expect(field(page, /^Pace length/)).toHaveValue('0.8');
  await field(page, 'Your name').fill('Samira');
  await field(page, /^Pace length/).fill('75');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(/pace length in metres/);
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await field(page, /^Pace length/).fill('0,75 M');
  await tap(page, 'Save');
  await expect(text(page, 'Coach Samira')).toBeVisible();
  expect(JSON.parse((await storage(page))[keys.coach])).toMatchObject({
    paceMetres: 0.75,
    photoUri: expect.stringMatching(SMALL_PHOTO),
  });
});
