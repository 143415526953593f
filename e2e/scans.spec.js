import { keyPatterns } from '@/database/keys';
import {
  aPlayer,
  aScan,
  button,
  DAY,
  expect,
  field,
  launch,
  NOW,
  openTeam,
  radio,
  shown,
  stored,
  storedRecords,
  tab,
  tap,
  test,
  text,
} from './support/app';

const players = [aPlayer({ name: 'Noor' }), aPlayer({ id: 'player2', name: 'Bram' })];
const savedScans = (page) => storedRecords(page, keyPatterns.scan);

async function openScans(page, scans, time) {
  await launch(page, stored({ players, scans }), time);
  await openTeam(page);
  await tab(page, /^Scans/).click();
}

async function enterScan(page, sprint) {
  await field(page, /^Sprint/).fill(sprint);
  await field(page, /^Agility/).fill('12');
  await field(page, 'Juggles').fill('0');
  await tap(page, 'Save');
}

test('check 7: scans on 1 March and 12 April give a line of two points, with the team average', async ({
  page,
}) => {
  await openScans(page, [aScan(), aScan({ playerId: 'player2', sprint10m: 2.6 })], NOW + 42 * DAY);
  await tap(page, /^Noor/);
  await expect(text(page, 'Add another scan to see a line')).toBeVisible();
  await tap(page, 'Add a scan');
  await enterScan(page, '2,3');
  await expect(shown(page, 'growth-point')).toHaveCount(2);
  await expect(
    page.getByRole('img', { name: 'Sprint growth line: 2.40 s on 1 Mar 2027, 2.30 s on 12 Apr 2027' }),
  ).toBeVisible();
  await expect(shown(page, 'comparison-line')).toBeVisible();
  await expect(shown(page, 'growth')).toContainText('Team average 2.45 s, 2 players');
  await expect(shown(page, 'growth')).toContainText('Lower is better');
  await radio(page, 'Height').click();
  await expect(text(page, 'Add another scan to see a line')).toBeVisible();

  await tap(page, 'Back');
  await expect(
    page.getByRole('img', { name: 'Sprint growth line: 2.50 s on 1 Mar 2027, 2.45 s on 12 Apr 2027' }),
  ).toBeVisible();
  await expect(shown(page, 'growth-point')).toHaveCount(2);
});

test('check 8: a last scan 43 days ago shows the badge, until the next scan', async ({ page }) => {
  await openScans(page, [aScan()], NOW + 43 * DAY);
  await expect(tab(page, 'Scans, 1 due')).toContainText('1');
  await expect(button(page, /^Noor/)).toContainText('Scan due');
  await expect(button(page, /^Bram/)).toHaveText('BramNot scanned yet');
  await tap(page, 'Scan Noor');
  await enterScan(page, '2.3');
  await expect(tab(page, 'Scans')).toBeVisible();
  await expect(text(page, 'Scan due')).toHaveCount(0);
});

test('case Dates: a scan saved at 00:30 on 1 March is dated 1 March', async ({ page }) => {
  await openScans(page, [], Date.parse('2027-03-01T00:30:00+01:00'));
  await tap(page, 'Scan Noor');
  await enterScan(page, ' 2.35 s');
  await expect(button(page, /^Noor/)).toContainText('1 Mar 2027');
  expect(await savedScans(page)).toEqual([aScan({ id: expect.any(String), sprint10m: 2.35, juggles: 0 })]);
});

test('case Scans: sprint 235 and height 1,42 get their messages, and the input stays', async ({ page }) => {
  await openScans(page, []);
  await tap(page, 'Scan Noor');
  await field(page, /^Height/).fill('1,42');
  await enterScan(page, '235');
  await expect(page.getByRole('alert')).toHaveText([/sprint in seconds/, /height in whole centimetres/]);
  await expect(field(page, /^Sprint/)).toHaveValue('235');
  await expect(field(page, /^Height/)).toHaveValue('1,42');
  expect(await savedScans(page)).toEqual([]);
});

test('a second scan on the same day replaces the first only after a yes', async ({ page }) => {
  await openScans(page, [aScan()]);
  await tap(page, 'Scan Noor');
  await enterScan(page, '2.2');
  await tap(page, 'Cancel');
  expect(await savedScans(page)).toEqual([aScan()]);
  await tap(page, 'Save');
  await tap(page, 'Replace');
  await expect(shown(page, 'growth')).toContainText('2.20 s');
  expect(await savedScans(page)).toMatchObject([{ date: '2027-03-01', sprint10m: 2.2 }]);
});

test('a scan can be corrected, moved to another day and deleted', async ({ page }) => {
  await openScans(page, [aScan()], NOW + 5 * DAY);
  await tap(page, /^Noor/);
  await shown(page, 'scan-row').click();
  await field(page, /^Note/).fill('Wet grass');
  await tap(page, 'Save');
  await shown(page, 'scan-row').click();
  await tap(page, /^Date/);
  await expect(button(page, '7 March 2027')).toBeDisabled();
  await tap(page, '3 March 2027');
  await tap(page, 'Save');
  await expect(shown(page, 'scan-row')).toHaveText(/^3 March 2027.*Wet grass$/);
  expect(await savedScans(page)).toMatchObject([{ date: '2027-03-03', sprint10m: 2.4 }]);

  await shown(page, 'scan-row').click();
  await tap(page, 'Delete');
  await tap(page, 'Delete scan');
  await expect(text(page, 'Not scanned yet')).toBeVisible();
  expect(await savedScans(page)).toEqual([]);
});

test('scans that cannot be read are not shown as missing, and the rest of the team opens', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.includes('/scan/') && !window.mended) throw new Error('I/O error');
      return getItem.call(this, key);
    };
  });
  await openScans(page, [aScan({ date: '2026-11-01' })]);
  await expect(text(page, 'This team could not be read')).toBeVisible();
  await expect(text(page, 'Not scanned yet')).toHaveCount(0);
  await tab(page, 'Players').click();
  await expect(button(page, /Noor/)).toBeVisible();
  await tab(page, 'Scans').click();
  await page.evaluate(() => (window.mended = true));
  await tap(page, 'Retry');
  await expect(text(page, 'Scan due')).toBeVisible();
  await expect(tab(page, 'Scans, 1 due')).toBeVisible();
});
