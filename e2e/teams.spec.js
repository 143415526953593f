import { keyPatterns, keys } from '@/database/keys';
import {
  aSession,
  aTeam,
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

test('a team name is checked on its field, shown as typed, and not lost without a question', async ({
  page,
}) => {
  const name = "Zoë's <b>U9</b> & 小狮子 / A";
  await launch(page, stored({ teams: [] }));
  await tap(page, 'Add your first team');
  await field(page, 'Team name').fill('   ');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(['Enter a name.', 'Choose an age group.']);
  await field(page, 'Team name').fill('x'.repeat(41));
  await expect(text(page, 'Use at most 40 characters.')).toBeVisible();

  await field(page, 'Team name').fill(` ${name} `);
  await radio(page, 'U9').click();
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, /^Season start/);
  await tap(page, 'Previous month');
  await tap(page, '8 February 2027');
  await tap(page, 'Save');
  await expect(heading(page, name)).toBeVisible();
  await expect(text(page, /Week 4 of 40/)).toBeVisible();
  expect(await storedRecords(page, keyPatterns.team)).toMatchObject([
    { name, ageGroup: 'U9', seasonStart: '2027-02-08' },
  ]);
});

test('a team is edited, and deleted after a confirmation', async ({ page }) => {
  await launch(page, stored({ sessions: [aSession()] }));
  await openTeam(page);
  await tap(page, 'Edit team');
  await field(page, 'Team name').fill('Tigers');
  await tap(page, 'Save');
  await expect(heading(page, 'Tigers')).toBeVisible();

  await tap(page, 'Edit team');
  await tap(page, 'Delete');
  await tap(page, 'Cancel');
  expect(await storedRecords(page, keyPatterns.session)).toHaveLength(1);
  await tap(page, 'Delete');
  await tap(page, 'Delete team');
  await expect(button(page, 'Add your first team')).toBeVisible();
  expect(Object.keys(await storage(page)).filter((key) => key.startsWith('team'))).toEqual([]);
});

test('the team shows its next, upcoming and past sessions, and the season plan what is done', async ({
  page,
}) => {
  const on = (date, status) => aSession({ id: `s${date}`, date, status });
  const sessions = [on('2027-03-04'), on('2027-02-23', 'DONE'), on('2027-03-02')];
  await launch(page, stored({ teams: [aTeam({ seasonStart: '2027-02-22' })], sessions }));
  await openTeam(page);
  await expect(shown(page, 'session-row')).toHaveText([/Tue 2 Mar/, /Thu 4 Mar/, /Tue 23 Feb.*Done/]);

  await tab(page, 'Season plan').click();
  await expect(text(page, '1 of 40 weeks trained')).toBeVisible();
  await expect(button(page, /This week/)).toHaveText(/^2.*2 planned/);
  await tap(page, /From Mon 8 Mar/);
  await expect(button(page, 'Date: 8 March 2027')).toBeVisible();
});

test('a full disk is reported and the form keeps its input', async ({ page }) => {
  await launch(page, stored());
  await tap(page, 'Edit team');
  await field(page, 'Team name').fill('Tigers of the long road home');
  await page.evaluate(() => {
    for (let size = 2 ** 22, index = 0; size >= 1;) {
      try {
        localStorage.setItem(`filler${index++}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('out of storage');
  await expect(field(page, 'Team name')).toHaveValue('Tigers of the long road home');
});

test('case Storage: the coach is told of a damaged record, and the rest opens', async ({ page }) => {
  await launch(page, { ...stored({ sessions: [aSession()] }), [keys.session('team1', 'bad')]: '{' });
  await openTeam(page);
  await expect(text(page, '1 saved record could not be read')).toBeVisible();
  await expect(shown(page, 'session-row')).toHaveCount(1);
});

test('case Storage: a failed first read shows an error with Retry', async ({ page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (this === localStorage && !window.storageWorks) throw new Error('I/O error');
      return getItem.call(this, key);
    };
  });
  await launch(page, stored());
  await expect(heading(page, 'Your data could not be read')).toBeVisible();
  await page.evaluate(() => (window.storageWorks = true));
  await tap(page, 'Retry');
  await expect(text(page, 'Lions')).toBeVisible();
});

test('data from a newer version gets a message and is left untouched', async ({ page }) => {
  const entries = stored({ extra: { [keys.format]: 99 } });
  await launch(page, entries);
  await expect(heading(page, 'Update the app to go on')).toBeVisible();
  expect(await storage(page)).toEqual(entries);
});
