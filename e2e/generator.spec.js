import { keyPatterns } from '@/database/keys';
import {
  aTeam,
  blockTitles,
  button,
  doubleTap,
  expect,
  launch,
  radio,
  shown,
  stored,
  storedRecords,
  tap,
  test,
  text,
} from './support/app';

const lastInputs = (playerCount, minutes = 60) => ({
  lastInputs: { playerCount, minutes, keeperBlock: false },
});

test('check 3: four players at U15 get the message, and no session is saved', async ({ page }) => {
  await launch(page, stored());
  await tap(page, 'Plan next session');
  await radio(page, 'U15').click();
  for (let players = 12; players > 4; players--) await tap(page, 'Fewer players');
  await expect(button(page, 'Fewer players')).toBeDisabled();
  await tap(page, 'Generate');
  await expect(page.getByRole('alert')).toHaveText('No exercise fits this group size; try more players');
  await expect(button(page, 'Save')).toHaveCount(0);
  expect(await storedRecords(page, keyPatterns.session)).toEqual([]);
});

test('case Generator: three taps from Home save a session, and a double tap on Save gives one', async ({
  page,
}) => {
  await launch(page, stored({ teams: [aTeam(lastInputs(17, 75))] }));
  await tap(page, 'Plan next session');
  await tap(page, 'Generate');
  await button(page, 'Save').evaluate((save) => [1, 2].forEach(() => save.click()));
  await expect(text(page, 'Total 75 min')).toBeVisible();
  expect(await storedRecords(page, keyPatterns.session)).toMatchObject([
    { playerCount: 17, plannedMinutes: 75 },
  ]);
});

test('Regenerate replaces all but the kept block, and saves nothing', async ({ page }) => {
  await launch(page, stored());
  await tap(page, 'Plan next session');
  await tap(page, 'Generate');
  await expect(shown(page, 'block')).toHaveCount(5);
  const before = await blockTitles(page).allInnerTexts();
  await expect(shown(page, 'block').nth(2)).toContainText(/Step 2: .+grids?.+nobody waits/);
  await page.getByRole('checkbox', { name: 'Keep this block' }).nth(2).click();
  await tap(page, 'Regenerate');
  await expect(blockTitles(page).first()).not.toHaveText(before[0]);
  const after = await blockTitles(page).allInnerTexts();
  expect(after.map((title, index) => title === before[index])).toEqual([false, false, true, false, false]);
  expect(await storedRecords(page, keyPatterns.session)).toEqual([]);

  await tap(page, /^Go to .*, 5 min/);
  await expect(blockTitles(page).last()).toBeInViewport();
});

test('the coach chooses the age, date and theme, and is told when a session is long for the age', async ({
  page,
}) => {
  await launch(page, stored());
  await tap(page, 'Plan next session');
  await radio(page, 'U7').click();
  await radio(page, '90 min').click();
  await tap(page, /^Date/);
  await tap(page, '10 March 2027');
  await radio(page, 'Finishing').click();
  await tap(page, 'Generate');
  await expect(text(page, /long for U7/)).toBeVisible();
  await tap(page, 'Change');
  await expect(radio(page, 'Finishing')).toBeChecked();
  await tap(page, 'Generate');
  await tap(page, 'Save');
  await expect(text(page, 'Total 90 min')).toBeVisible();
  expect(await storedRecords(page, keyPatterns.session)).toMatchObject([
    { ageGroup: 'U7', date: '2027-03-10', seasonWeek: 2, theme: 'Finishing' },
  ]);
});

test('a double tap on Generate shows the preview and saves nothing, and Back leads to the inputs', async ({
  page,
}) => {
  await launch(page, stored());
  await tap(page, 'Plan next session');
  await doubleTap(page, button(page, 'Generate'), button(page, 'Save'));
  await tap(page, 'Back');
  await expect(button(page, 'Generate')).toBeVisible();
  expect(await storedRecords(page, keyPatterns.session)).toEqual([]);
});
