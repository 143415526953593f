import { button, expect, launch, openTeam, shown, stored, tap, test } from './support/app';

test('check 12: in airplane mode the generator, boards, clock and magnet board all work', async ({
  page,
  context,
  baseURL,
}) => {
  // As on a phone, the app's own files come from the device and there is no network.
  await context.setOffline(true);
  await context.route(`${baseURL}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: `dist/web${pathname === '/' ? '/index.html' : pathname}` });
  });
  await launch(page, stored());
  await openTeam(page);
  await tap(page, 'Plan a session');
  await tap(page, 'Generate');
  await tap(page, 'Save');
  await expect(shown(page, 'block')).toHaveCount(5);
  await button(page, /^Open the board/)
    .first()
    .click();
  await expect(page.getByRole('img', { name: /^Board: / })).toHaveCount(1);
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, 'Magnet board');
  await tap(page, 'Add opponent');
  await expect(button(page, 'Opponent 1')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Discard');

  await tap(page, 'Match clock');
  await tap(page, 'Start');
  await page.clock.fastForward(5 * 60_000);
  await expect(page.getByRole('timer')).toHaveText(/^5:\d\d$/);
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
});
