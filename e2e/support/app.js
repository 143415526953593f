import { test as base, expect } from '@playwright/test';
import { NOW } from '../../__tests__/support/fixtures';

export { expect };
export * from '../../__tests__/support/fixtures';

/** Every test fails if the app logs an error or asks for anything but its own files. */
export const test = base.extend({
  page: async ({ page, baseURL }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith(baseURL) && !/^(data|blob):/.test(url)) faults.push(`request to ${url}`);
    });
    await provide(page);
    expect(faults).toEqual([]);
  },
});

/** Opens the app on these storage entries, with a fake clock that runs on from `time`. A reload keeps what the app wrote. */
export async function launch(page, entries = {}, time = NOW) {
  await page.clock.install({ time });
  await page.addInitScript((seed) => {
    if (window.top !== window || sessionStorage.getItem('seeded')) return;
    sessionStorage.setItem('seeded', 'yes');
    for (const [key, value] of Object.entries(seed)) localStorage.setItem(key, value);
  }, entries);
  await page.goto('/');
}

const byRole = (role) => (scope, name) => scope.getByRole(role, { name, exact: typeof name === 'string' });
export const button = byRole('button');
export const radio = byRole('radio');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const tab = byRole('tab');
export const tap = (scope, name) => button(scope, name).click();

/** Screens under the top one stay mounted, so text and test ids are looked for among what shows. */
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });
export const shown = (scope, testId) => scope.getByTestId(testId).filter({ visible: true });

export const storage = (page) => page.evaluate(() => ({ ...localStorage }));

export async function storedRecords(page, pattern) {
  return Object.entries(await storage(page)).flatMap(([key, value]) =>
    pattern.test(key) ? JSON.parse(value) : [],
  );
}

export const openTeam = (page, name = 'Lions') => page.getByRole('button', { name }).click();

export async function openFirstSession(page) {
  await shown(page, 'session-row').first().click();
  await expect(button(page, 'Setup')).toBeVisible();
}

/** From Home, opens the team's first listed session. */
export async function openSession(page, teamName) {
  await openTeam(page, teamName);
  await openFirstSession(page);
}

export const blockTitles = (page) => shown(page, 'block').getByRole('heading', { level: 3 });

/** With the clock stopped, taps right of a control's middle, and again at that spot once `next` has appeared. */
export async function doubleTap(page, control, next) {
  const { x, y, width, height } = await control.boundingBox();
  const click = () => page.mouse.click(x + 0.6 * width, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await click();
  await expect(next).toBeVisible();
  await click();
  await page.clock.resume();
}
