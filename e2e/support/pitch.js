import { expect, launch, NOW, openFirstSession, openTeam } from './app';

/** Opens the app with a stopped clock, and records its whistles and wake locks. */
export async function launchOnPitch(page, entries) {
  await page.addInitScript(() => {
    Object.assign(window, { whistles: [], wakeLocks: 0, mute: false });
    HTMLMediaElement.prototype.play = async function () {
      if (window.mute) throw new Error('NotAllowedError');
      window.whistles.push(/full-time/.test(this.src) ? 'three' : 'one');
    };
    navigator.wakeLock.request = async () => {
      window.wakeLocks++;
      return { release: () => window.wakeLocks-- };
    };
  });
  await launch(page, entries);
  await expect(page.getByRole('heading', { name: 'Teams' })).toBeVisible();
  await page.clock.pauseAt(NOW + 5 * 60_000);
}

export const timer = (page) => page.getByRole('timer').filter({ visible: true });
export const whistles = (page) => page.evaluate(() => window.whistles);
export const wakeLocks = (page) => page.evaluate(() => window.wakeLocks);

const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

/** The app goes to the background, where no timer fires, and comes back after this time. */
export async function away(page, seconds) {
  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + seconds * 1000);
  await setVisibility(page, 'visible');
}

export const pass = (page, seconds) => page.clock.fastForward(seconds * 1000);

/** The team's list is drawn after its first frame, which a stopped clock holds back. */
export async function openTeamOnPitch(page, teamName) {
  await openTeam(page, teamName);
  await expect(page.getByRole('tablist')).toBeVisible();
  await page.clock.runFor(20);
}

export async function openSessionOnPitch(page, teamName) {
  await openTeamOnPitch(page, teamName);
  await openFirstSession(page);
}
