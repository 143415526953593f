import { keyPatterns } from '@/database/keys';
import {
  blockTitles,
  button,
  expect,
  field,
  launch,
  openSession,
  radio,
  shown,
  storage,
  storedRecords,
  tap,
  test,
  text,
} from './support/app';

async function onboard(page) {
  await launch(page);
  await field(page, 'Your name').fill('Sam');
  await tap(page, 'Start free trial');
}

async function expectWholeSession(page) {
  const blocks = shown(page, 'block');
  await expect(blocks).toHaveCount(5);
  const minutes = await shown(page, 'block-minutes').allInnerTexts();
  expect(minutes.reduce((sum, each) => sum + parseInt(each, 10), 0)).toBe(60);
  for (const block of await blocks.all()) {
    await expect(block.getByRole('img', { name: /^Board: / })).toBeVisible();
    expect(await block.getByRole('listitem').count()).toBeGreaterThanOrEqual(3);
    await expect(block).toContainText(/Easier: .+Harder: .+/);
  }
  return blockTitles(page).allInnerTexts();
}

test('check 1: a fresh install shows "Add your first team" and no sample data', async ({ page }) => {
  await onboard(page);
  await expect(button(page, 'Add your first team')).toBeVisible();
  expect(Object.keys(await storage(page)).filter((key) => key.startsWith('team'))).toEqual([]);
});

test('check 2: U11, 14 players and 60 minutes give a whole session that is there after a reload', async ({
  page,
}) => {
  await onboard(page);
  await tap(page, 'Add your first team');
  await field(page, 'Team name').fill('Lions');
  await radio(page, 'U11').click();
  await tap(page, 'Save');
  await tap(page, 'Plan a session');
  await tap(page, 'More players');
  await tap(page, 'More players');
  await tap(page, 'Generate');
  const previewed = await expectWholeSession(page);

  await tap(page, 'Save');
  await expect(text(page, 'Total 60 min')).toBeVisible();
  await page.reload();
  await openSession(page);
  expect(await expectWholeSession(page)).toEqual(previewed);
  expect(await storedRecords(page, keyPatterns.session)).toMatchObject([
    { playerCount: 14, ageGroup: 'U11', status: 'PLANNED' },
  ]);
});
