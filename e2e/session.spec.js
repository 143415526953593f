import { catalog } from '@/catalog';
import { keyPatterns } from '@/database/keys';
import { exerciseOf } from '../bench/sessionAudit';
import {
  aSession,
  blockTitles,
  button,
  expect,
  field,
  launch,
  openSession,
  radio,
  shown,
  stored,
  storedRecords,
  tap,
  test,
  text,
} from './support/app';

const session = aSession();
const exercises = session.blocks.map(exerciseOf);
const titles = exercises.map(({ title }) => title);
const saved = async (page) => (await storedRecords(page, keyPatterns.session))[0];
const block = (page, index) => shown(page, 'block').nth(index);

async function open(page, which = session) {
  await launch(page, stored({ sessions: [which] }));
  await openSession(page);
}

test('check 4: Harder twice gives level +2 with its variant, and a third tap is disabled', async ({
  page,
}) => {
  await open(page);
  await tap(block(page, 1), 'Harder');
  await tap(block(page, 1), 'Harder');
  await expect(block(page, 1)).toContainText('Level +2');
  await expect(block(page, 1)).toContainText(exercises[1].variantsHarder[1]);
  await expect(button(block(page, 1), 'Harder')).toBeDisabled();
  expect((await saved(page)).blocks.map(({ level }) => level)).toEqual([0, 2, 0, 0, 0]);
});

test('blocks are reordered by a drag and by buttons', async ({ page }) => {
  await open(page);
  await tap(page, 'Reorder');
  const handles = shown(page, 'drag-handle');
  // The grid takes drags once it has measured its rows and placed them itself.
  await expect(page.locator('[style*="absolute"] [data-testid=order-row]')).toHaveCount(5);
  await handles.first().hover();
  const to = await handles.nth(2).boundingBox();
  await page.mouse.down();
  await page.mouse.move(to.x + to.width / 2, to.y + to.height - 10, { steps: 25 });
  const top = async (title) => (await shown(page, 'order-row').filter({ hasText: title }).boundingBox()).y;
  await expect.poll(() => top(titles[2])).toBeLessThan(to.y - 30);
  await page.mouse.up();
  await expect(button(page, 'Undo')).toBeVisible();
  await tap(page, `Move ${titles[4]} up`);
  await tap(page, 'Done');
  await expect(blockTitles(page)).toHaveText([1, 2, 0, 4, 3].map((index) => titles[index]));
});

test('a block is swapped for an alternative shown with its board, and Undo brings it back', async ({
  page,
}) => {
  await open(page);
  await tap(block(page, 1), 'Swap');
  const choice = shown(page, 'choice').first();
  const title = (await choice.getByRole('img', { name: 'Board' }).getAttribute('aria-label')).replace(
    'Board: ',
    '',
  );
  await choice.click();
  await expect(blockTitles(page)).toHaveText(titles.with(1, title));
  await tap(page, 'Undo');
  await expect(blockTitles(page)).toHaveText(titles);
  expect(await saved(page)).toEqual(session);
});

test('the total warns while minutes, added and removed blocks differ from the plan', async ({ page }) => {
  await open(page);
  await tap(block(page, 0), 'More minutes');
  await expect(text(page, 'The blocks add up to 65 min, 5 more than the planned 60.')).toBeVisible();
  expect((await saved(page)).status).toBe('DRAFT');
  await tap(page, `Remove ${titles[4]}`);
  await expect(text(page, 'Total 60 min')).toBeVisible();
  expect((await saved(page)).status).toBe('PLANNED');

  await tap(page, 'Add block');
  await radio(page, 'Cool-down').click();
  await shown(page, 'choice').first().click();
  await expect(block(page, 4)).toContainText('Cool-down');
  await tap(page, /^Plan for/);
  await expect(text(page, /The blocks add up/)).toHaveCount(0);
});

test('a note is saved, and one that is too long says so and stays', async ({ page }) => {
  await open(page);
  await tap(block(page, 0), 'Note');
  await field(page, 'Note').fill('x'.repeat(501));
  await expect(text(page, /at most 500 characters/)).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await field(page, 'Note').fill('Use the <dry> corner');
  await tap(page, 'Save note');
  await expect(block(page, 0)).toContainText('Use the <dry> corner');
});

test('"Who\'s here?" regroups in two taps, replaces only what no longer fits, and says so', async ({
  page,
}) => {
  const big = catalog.exercises.find(
    (each) => each.phase === 'GAME' && each.ageGroups.includes('U13') && each.minPlayers > 5,
  );
  const planned = aSession({ ageGroup: 'U13', playerCount: 17 });
  const warmUp = planned.blocks[0];
  await open(
    page,
    aSession({ ageGroup: 'U13', playerCount: 17, blocks: [warmUp, { exerciseId: big.id, minutes: 20 }] }),
  );
  await tap(page, "Who's here?");
  await radio(page, '13').click();
  await expect(text(page, 'Every exercise still fits.')).toBeVisible();
  await tap(page, "Who's here?");
  await radio(page, '5').click();
  await expect(text(page, `replaces ${big.title}`)).toBeVisible();
  expect(await saved(page)).toMatchObject({
    playerCount: 5,
    blocks: [{ exerciseId: warmUp.exerciseId }, { minutes: 20 }],
  });
});

test('a session is ticked done, and deleted after a confirmation', async ({ page }) => {
  await open(page);
  await page.getByRole('checkbox', { name: 'Done' }).click();
  await expect.poll(async () => (await saved(page)).status).toBe('DONE');
  await tap(page, 'Delete');
  await tap(page, 'Delete session');
  await expect(button(page, 'Plan a session')).toBeVisible();
  expect(await saved(page)).toBeUndefined();
});

test('the full-screen board zooms by pinch, pans, and shows players only the board and the intent', async ({
  page,
}) => {
  await open(page);
  await tap(page, `Open the board of ${titles[0]}`);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(text(page, exercises[0].board.instruction)).toBeVisible();
  const box = () => page.getByRole('img', { name: /^Board/ }).boundingBox();
  await expect.poll(async () => (await box()).height).toBeGreaterThan(300);
  const before = await box();

  const touch = await page.context().newCDPSession(page);
  const fingers = (type, spread) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spread ? [-spread, spread].map((by, id) => ({ id, x: 240 + by, y: 180 })) : [],
    });
  await fingers('touchStart', 30);
  for (let spread = 35; spread <= 120; spread += 5) await fingers('touchMove', spread);
  await fingers('touchEnd');
  await expect.poll(async () => (await box()).width).toBeGreaterThan(1.5 * before.width);

  const zoomed = await box();
  await page.mouse.move(200, 180);
  await page.mouse.down();
  await page.mouse.move(300, 180, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await box()).x).toBeGreaterThan(zoomed.x + 50);
  await tap(page, 'Zoom out');
  await expect.poll(box).toEqual(before);

  await tap(page, 'Show players');
  await expect(text(page, exercises[0].intent)).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(1);
});
