// Every screen at three sizes, with long names. With SCREENSHOTS set, it also saves a picture of each in out/screens.
import { AxeBuilder } from '@axe-core/playwright';
import { packSession } from '@/engine/sharing/sessionFile';
import {
  aPlayer,
  aScan,
  aSession,
  aTeam,
  button,
  DAY,
  expect,
  field,
  launch,
  openSession,
  openTeam,
  radio,
  shown,
  stored,
  tab,
  tap,
  test,
} from './support/app';

const SIZES = { small: [320, 568], phone: [390, 844], tablet: [820, 1180] };
const TEAM = 'Riverside Rovers and Wanderers U11 Girls';

function season() {
  const players = ['Maximiliana-Alexandrina van der Westhuys', 'Noor', 'Ben'].map((name, index) =>
    aPlayer({ id: `player${index}`, name, shirtNumber: index + 1, isKeeper: index === 0 }),
  );
  const scans = players.flatMap(({ id }, index) =>
    ['2026-10-19', '2026-11-30', '2027-01-11'].map((date, round) =>
      aScan({
        playerId: id,
        date,
        sprint10m: 2.6 - 0.1 * round + 0.05 * index,
        agility: 13 - 0.4 * round,
        juggles: 4 + 3 * round,
      }),
    ),
  );
  const sessions = [
    aSession({ keeperBlock: true, playerCount: 17, plannedMinutes: 120 }),
    aSession({ id: 'past', date: '2027-02-24', status: 'DONE', seasonWeek: 4 }),
  ];
  const teams = [aTeam({ name: TEAM, seasonStart: '2027-01-04', keeperTrack: true })];
  return stored({
    coach: { name: 'Bartholomew Featherstonehaugh-Cholmondel' },
    teams,
    players,
    scans,
    sessions,
  });
}

/** Visible text or controls that stick out of the window, outside anything that scrolls sideways. */
const stickingOut = () =>
  [...document.querySelectorAll('[dir=auto], [role=button], input')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      for (let parent = element; parent; parent = parent.parentElement) {
        if (getComputedStyle(parent).overflowX === 'auto') return false;
      }
      return width > 0 && (left < -1 || right > window.innerWidth + 1);
    })
    .map((element) => element.textContent);

const TOURS = {
  async 'first launch'(page, look) {
    await launch(page);
    await look('onboarding', button(page, 'Start free trial'));
    await field(page, 'Your name').fill('Sam');
    await tap(page, 'Start free trial');
    await look('no-teams', button(page, 'Add your first team'));
    await tap(page, 'Add your first team');
    await radio(page, 'U11').click();
    await look('team-form', button(page, 'Save'));
    await tap(page, /^Season start/);
    await look('date-picker', button(page, 'Next month'));
  },

  async team(page, look, visit) {
    await launch(page, season());
    await look('home', button(page, 'Settings'));
    await visit('Settings', 'settings', 'Restore purchases');
    await openTeam(page, TEAM);
    await look('team', button(page, 'Plan a session'));
    await visit('Match clock', 'match-clock', 'Start');
    await visit('Magnet board', 'magnets', 'Add opponent');
    await tab(page, 'Players').click();
    await look('players', button(page, 'Add a player'));
    await visit('Add a player', 'player-form', 'Save');
    await tab(page, 'Season plan').click();
    await look('season-plan', button(page, /This week/));
    await tab(page, /^Scans/).click();
    await look('scans', page.getByRole('img', { name: /growth line/ }).first());
    await tap(page, /^Maximiliana/);
    await look('player-scans', button(page, 'Add a scan'));
    await visit('Add a scan', 'scan-form', 'Save');
  },

  async planning(page, look, visit) {
    await launch(page, season());
    await openTeam(page, TEAM);
    await tap(page, 'Keeper programme');
    await look('keeper-programme', button(page, 'Open step 1'));
    await visit('Open step 1', 'keeper-step', 'Plan this step');
    await tap(page, 'Back');
    await tap(page, 'Plan a session');
    await look('generator', button(page, 'Generate'));
    await tap(page, 'Generate');
    await look('preview', button(page, 'Regenerate'));
    await page.clock.fastForward(15 * DAY);
    await tap(page, 'Regenerate');
    await look('paywall', button(page, 'Subscribe'));
  },

  async session(page, look, visit) {
    await launch(page, season());
    await openSession(page, TEAM);
    await look('session', shown(page, 'block').nth(6));
    await visit('Reorder', 'reorder', 'Done');
    await visit('Setup', 'setup', 'Back');
    await tap(page, "Who's here?");
    await look('whos-here', radio(page, '30'));
    await tap(page, 'Close');
    await button(page, 'Harder').nth(1).click();
    await look('block', button(page, 'Undo'));
    await button(page, 'Swap').nth(1).click();
    await look('swap', shown(page, 'choice').first());
    await tap(page, 'Back');
    await button(page, /^Open the board/)
      .nth(1)
      .click();
    await look('board', button(page, 'Show players'));
    await tap(page, 'Show players');
    await look('show-players', button(page, 'Back to coach view'));
  },

  async live(page, look) {
    await launch(page, season());
    await openSession(page, TEAM);
    await tap(page, 'Live');
    await look('live-start', button(page, 'Start'));
    await tap(page, 'Start');
    await tap(page, 'Skip');
    await look('live', page.getByRole('timer'));
    await tap(page, 'Finish');
    await look('question', button(page, 'Finish session'));
    await tap(page, 'Finish session');
    await look('live-summary', button(page, 'Add a note'));
  },

  async sharing(page, look) {
    await launch(page, season());
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      tap(page, 'Open a shared session'),
    ]);
    const buffer = Buffer.from(packSession(aSession({ ageGroup: 'U12' }), 'Robin'));
    await chooser.setFiles({ name: 'session', mimeType: 'application/octet-stream', buffer });
    await look('shared-session', button(page, 'Save to team'));
  },
};

for (const [size, [width, height]] of Object.entries(SIZES)) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`${name} fits a ${size} screen and has no serious access violation`, async ({ page }) => {
      await page.setViewportSize({ width, height });
      async function look(screen, sign) {
        await expect(sign).toBeVisible();
        expect.soft(await page.evaluate(stickingOut), screen).toEqual([]);
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            screen,
          )
          .toEqual([]);
        if (process.env.SCREENSHOTS) await page.screenshot({ path: `out/screens/${size}-${screen}.png` });
      }
      /** Opens a screen, looks at it and takes its way back. */
      async function visit(via, screen, sign) {
        await tap(page, via);
        await look(screen, button(page, sign));
        await tap(page, 'Back');
      }
      await tour(page, look, visit);
    });
  }
}
