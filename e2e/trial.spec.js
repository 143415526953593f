import {
  aSession,
  button,
  DAY,
  expect,
  heading,
  launch,
  NOW,
  openSession,
  radio,
  shown,
  storage,
  stored,
  tap,
  test,
  text,
} from './support/app';

const withSession = () => stored({ sessions: [aSession()] });
const ownRecords = (entries) =>
  Object.entries(entries)
    .filter(([key]) => !key.startsWith('billing/'))
    .sort();

test('check 11: after the trial Generate opens the paywall, sessions still open, and no record changes', async ({
  page,
}) => {
  await launch(page, withSession(), NOW + 15 * DAY);
  await expect(text(page, 'Your free trial has ended')).toBeVisible();
  await tap(page, 'Plan next session');
  await expect(shown(page, 'locked-action')).toHaveText('Generate');
  await tap(page, 'Generate');
  await expect(heading(page, 'Subscribe to generate a session')).toBeVisible();
  await expect(text(page, 'This version takes no payment.')).toBeVisible();
  await tap(page, 'Not now');
  await expect(button(page, 'Generate')).toBeVisible();
  await tap(page, 'Back');
  await openSession(page);
  await expect(shown(page, 'block')).toHaveCount(5);
  expect(ownRecords(await storage(page))).toEqual(ownRecords(withSession()));
});

for (const way of ['Subscribe', 'Restore purchases']) {
  test(`after "${way}" the tapped action goes ahead with its inputs, and stays unlocked`, async ({
    page,
  }) => {
    await launch(page, stored(), NOW + 15 * DAY);
    await tap(page, 'Plan next session');
    await tap(page, 'More players');
    await radio(page, '75 min').click();
    await tap(page, 'Generate');
    await tap(page, way);
    await expect(text(page, 'U11 · 13 players · 75 min')).toBeVisible();
    await page.reload();
    await tap(page, 'Plan next session');
    await tap(page, 'Generate');
    await expect(button(page, 'Regenerate')).toBeVisible();
  });
}

test('case Trial: when it ends with the app open, the next Generate opens the paywall', async ({ page }) => {
  await launch(page, stored(), NOW + 14 * DAY - 3_600_000);
  await tap(page, 'Plan next session');
  await tap(page, 'Generate');
  await expect(button(page, 'Regenerate')).toBeVisible();
  await page.clock.fastForward(3_600_000);
  await expect(shown(page, 'locked-action')).toHaveText('Regenerate');
  await tap(page, 'Change');
  await tap(page, 'Generate');
  await expect(button(page, 'Subscribe')).toBeVisible();
});

test('the coach is never surprised: onboarding, Home and a late date all say what is coming', async ({
  page,
}) => {
  await launch(page);
  await expect(text(page, /14 days.*no payment details/)).toBeVisible();
  await expect(text(page, /Live, PDF export and sending lock/)).toBeVisible();
  await page.evaluate((entries) => Object.assign(localStorage, entries), stored());
  await page.reload();
  await expect(text(page, 'Free trial: 14 days left')).toBeVisible();
  await expect(button(page, 'See the subscription')).toHaveCount(0);

  await tap(page, 'Plan next session');
  await expect(text(page, /Live will be locked/)).toHaveCount(0);
  await tap(page, /^Date/);
  await tap(page, '16 March 2027');
  await expect(text(page, /ends on 15 March 2027 at 10:00. Live will be locked/)).toBeVisible();
  await tap(page, 'Back');
  await page.clock.fastForward(11 * DAY);
  await expect(text(page, 'Free trial: 3 days left')).toBeVisible();
  await expect(button(page, 'See the subscription')).toBeVisible();
});

for (const [timezoneId, ending] of [
  ['Pacific/Kiritimati', '15 March 2027 at 23:00'],
  ['Pacific/Pago_Pago', '14 March 2027 at 22:00'],
]) {
  test.describe(() => {
    test.use({ timezoneId });
    test(`a trial begun in Amsterdam ends at the same moment in ${timezoneId}`, async ({ page }) => {
      await launch(page, stored(), NOW + 14 * DAY - 600_000);
      await expect(text(page, `On ${ending},`)).toBeVisible();
      await page.clock.fastForward(600_000);
      await expect(text(page, 'Your free trial has ended')).toBeVisible();
    });
  });
}

test('Settings shows the status and end date, and restores purchases', async ({ page }) => {
  await launch(page, stored());
  await tap(page, 'Settings');
  await expect(text(page, 'Ends on 15 March 2027 at 10:00.')).toBeVisible();
  await tap(page, 'Restore purchases');
  await expect(text(page, 'Your subscription is restored.')).toBeVisible();
  await expect(text(page, /^Subscribed$/)).toBeVisible();
});
