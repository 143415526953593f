import { button, expect, heading, stored, tap, test } from './support/app';
import { away, launchOnPitch, openTeamOnPitch, pass, timer, wakeLocks, whistles } from './support/pitch';

async function openClock(page) {
  await openTeamOnPitch(page);
  await tap(page, 'Match clock');
}

test.beforeEach(async ({ page }) => {
  await launchOnPitch(page, stored());
  await openClock(page);
});

test('case Clock: halves of 25 and away until 25:26 stand at 25:00, where the second half starts', async ({
  page,
}) => {
  await tap(page, 'Start');
  await expect.poll(() => wakeLocks(page)).toBe(1);
  await away(page, 25 * 60 + 26);
  await expect(timer(page)).toHaveText('25:00');
  await expect(heading(page, 'Half-time')).toBeVisible();
  await tap(page, 'Start second half');
  await pass(page, 7);
  await expect(timer(page)).toHaveText('25:07');
  await pass(page, 1600);
  await expect(heading(page, 'Full time')).toBeVisible();
  await expect(timer(page)).toHaveText('50:00');
  expect(await whistles(page)).toEqual(['one', 'three']);
});

test('case Clock: a reset in the second half gives the first half at 0:00', async ({ page }) => {
  await tap(page, 'Start');
  await pass(page, 1500);
  await tap(page, 'Start second half');
  await pass(page, 90);
  await tap(page, 'Reset');
  await tap(page, 'Reset clock');
  await pass(page, 5);
  await expect(heading(page, 'First half')).toBeVisible();
  await expect(timer(page)).toHaveText('0:00');
});

test('the longest halves survive a pause and a restart, and whistle from another screen', async ({
  page,
}) => {
  for (let taps = 0; taps < 10; taps++) await tap(page, 'More minutes');
  await expect(button(page, 'More minutes')).toBeDisabled();
  await tap(page, 'Start');
  await pass(page, 60);
  await tap(page, 'Pause');
  await pass(page, 600);
  await tap(page, 'Resume');
  await page.reload();
  await pass(page, 30 * 60);
  await openClock(page);
  await expect(timer(page)).toHaveText('31:00');
  await tap(page, 'Back');
  await pass(page, 240);
  expect(await whistles(page)).toEqual(['one']);
});
