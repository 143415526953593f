import { readFileSync } from 'node:fs';
import { keyPatterns } from '@/database/keys';
import { packSession } from '@/engine/sharing/sessionFile';
import {
  aSession,
  aTeam,
  blockTitles,
  button,
  expect,
  field,
  heading,
  launch,
  openSession,
  radio,
  shown,
  storage,
  stored,
  storedRecords,
  tap,
  test,
  text,
} from './support/app';

const ODD_NAME = "Zoë's <b>U9</b> & 小狮子 / A";
const session = aSession({ keeperBlock: true, note: 'Meet at the gate.' });
const sessionFile = Buffer.from(packSession(session, 'Robin'));
const sessions = (page) => storedRecords(page, keyPatterns.session);

async function openFile(page, buffer, name = 'session.yftsession', via = 'Open a shared session') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, via)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test('check 9: Export PDF prints a card with every block, board and time', async ({ page }) => {
  await page.addInitScript(() => {
    window.print = () => (window.top.printed = document.documentElement.outerHTML);
  });
  await launch(page, stored({ teams: [aTeam({ name: ODD_NAME })], sessions: [session] }));
  await openSession(page, 'Zoë');
  await expect(blockTitles(page)).toHaveCount(session.blocks.length);
  const titles = await blockTitles(page).allInnerTexts();
  await tap(page, 'Export PDF');
  await expect.poll(() => page.evaluate(() => window.printed)).toBeTruthy();
  await expect(button(page, 'Setup')).toBeVisible();

  await page.setContent(await page.evaluate(() => window.printed));
  await expect(page.locator('header')).toContainText(ODD_NAME);
  await expect(page.locator('section h2')).toHaveText(titles);
  await expect(page.locator('.times')).toContainText(session.blocks.map(({ minutes }) => `${minutes} min`));
  const drawn = await page
    .locator('section img')
    .evaluateAll((boards) => boards.filter((board) => board.naturalWidth > 0).map((board) => board.src));
  expect(new Set(drawn).size).toBe(titles.length);
});

test('a session goes from one coach to another who has no team yet', async ({ page, browser }) => {
  const sender = await browser.newPage();
  await launch(sender, stored({ coach: { name: 'Robin' }, sessions: [session] }));
  await openSession(sender);
  await expect(blockTitles(sender)).toHaveCount(session.blocks.length);
  const titles = await blockTitles(sender).allInnerTexts();
  const [download] = await Promise.all([sender.waitForEvent('download'), tap(sender, 'Share')]);
  expect(download.suggestedFilename()).toMatch(/^Lions .+ 2027-03-01\.yftsession$/);
  const file = readFileSync(await download.path());
  await sender.close();

  await launch(page);
  await field(page, 'Your name').fill('Sam');
  await tap(page, 'Start free trial');
  await openFile(page, file);
  await expect(text(page, 'From Robin')).toBeVisible();
  await tap(page, 'Add a team');
  await field(page, 'Team name').fill('Tigers');
  await radio(page, 'U11').click();
  await tap(page, 'Save');
  await tap(page, 'Save to team');
  await expect(text(page, 'Shared by: Robin')).toBeVisible();
  await expect(blockTitles(page)).toHaveText(titles);
  const [saved] = await sessions(page);
  expect(saved).toMatchObject({ note: session.note, status: 'PLANNED' });
  expect(saved.id).not.toBe(session.id);
});

test('check 10: a valid file is previewed and saved to the chosen team; a corrupt one saves nothing', async ({
  page,
}) => {
  await launch(page, stored({ teams: [aTeam(), aTeam({ id: 'cubs', name: 'Cubs', ageGroup: 'U8' })] }));
  await expect(button(page, 'Open a shared session')).toBeVisible();
  const before = await storage(page);
  await openFile(page, sessionFile.subarray(0, -5));
  await expect(heading(page, 'This file cannot be opened')).toBeVisible();
  await expect(text(page, /damaged or incomplete/)).toBeVisible();
  expect(await storage(page)).toEqual(before);

  await openFile(page, sessionFile, undefined, 'Choose another file');
  await expect(shown(page, 'block')).toHaveCount(session.blocks.length);
  await radio(page, 'Cubs · U8').click();
  await expect(text(page, 'This session was made for U11, and this team is U8.')).toBeVisible();
  await expect(shown(page, 'block')).toHaveCount(session.blocks.length - 1);
  await tap(page, 'Save to team');
  await expect(text(page, 'Total 60 min')).toBeVisible();
  expect(await sessions(page)).toMatchObject([{ teamId: 'cubs', sharedFrom: 'Robin' }]);
});

test('case Sharing: a file renamed to .bin or without an extension opens, and Discard saves nothing', async ({
  page,
}) => {
  await launch(page, stored());
  for (const name of ['session.bin', 'session']) {
    await openFile(page, sessionFile, name);
    await expect(text(page, 'From Robin')).toBeVisible();
    await tap(page, 'Discard');
  }
  expect(await sessions(page)).toEqual([]);
});

test('case Sharing: the same file again asks before making a copy', async ({ page }) => {
  await launch(page, stored());
  await openFile(page, sessionFile);
  await tap(page, 'Save to team');
  await expect(button(page, 'Setup')).toBeVisible();
  await page.reload();
  await openFile(page, sessionFile);
  await tap(page, 'Save to team');
  await expect(text(page, 'You already have this session')).toBeVisible();
  await tap(page, 'Cancel');
  expect(await sessions(page)).toHaveLength(1);
  await tap(page, 'Save to team');
  await tap(page, 'Save a copy');
  await expect(button(page, 'Setup')).toBeVisible();
  expect(await sessions(page)).toHaveLength(2);
});
