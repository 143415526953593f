import { keyPatterns } from '@/database/keys';
import { exerciseOf } from '../bench/sessionAudit';
import {
  aSession,
  aTeam,
  button,
  DAY,
  doubleTap,
  expect,
  field,
  heading,
  NOW,
  shown,
  stored,
  storedRecords,
  tap,
  test,
  text,
} from './support/app';
import { away, launchOnPitch, openSessionOnPitch, pass, timer, wakeLocks, whistles } from './support/pitch';

const generated = aSession({ keeperBlock: true });
const [first, second] = generated.blocks.map(exerciseOf);
const keepers = generated.blocks.map(exerciseOf).find(({ keeper }) => keeper);
const blocks = [
  { exerciseId: first.id, minutes: 10 },
  { exerciseId: second.id, minutes: 15 },
];
const sessionsIn = (page) => storedRecords(page, keyPatterns.session);
const runsIn = (page) => storedRecords(page, keyPatterns.liveRun);

async function openLive(page, records) {
  await launchOnPitch(page, stored({ sessions: [aSession({ blocks })], ...records }));
  await openSessionOnPitch(page);
  await tap(page, 'Live');
}

async function start(page, records) {
  await openLive(page, records);
  await tap(page, 'Start');
  await expect(timer(page)).toHaveText('10:00');
}

async function leave(page) {
  await tap(page, 'Back');
  await tap(page, 'Leave');
}

async function finish(page) {
  await tap(page, 'Finish');
  await tap(page, 'Finish session');
  await expect(heading(page, 'Session finished')).toBeVisible();
}

test('check 6: a 10-minute block counts down, whistles at 0 and starts the next, with the screen on', async ({
  page,
}) => {
  await start(page);
  await expect(heading(page, first.title)).toBeVisible();
  await page.clock.runFor(3000);
  await expect(timer(page)).toHaveText('9:57');
  await pass(page, 536);
  await expect(text(page, 'Set up next')).toBeHidden();
  await pass(page, 60);
  await expect(timer(page)).toHaveText('0:01');
  await expect(text(page, `Set up next: ${second.title}`)).toBeVisible();
  await page.clock.runFor(999);
  expect(await whistles(page)).toEqual([]);

  await page.clock.runFor(1);
  await expect(timer(page)).toHaveText('15:00');
  await expect(heading(page, second.title)).toBeVisible();
  await expect(shown(page, 'whistle-flash')).toBeVisible();
  expect(await whistles(page)).toEqual(['one']);
  expect(await wakeLocks(page)).toBe(1);

  await pass(page, 900);
  await expect(text(page, '25 min played')).toBeVisible();
  expect(await whistles(page)).toEqual(['one', 'three']);
  await expect.poll(() => wakeLocks(page)).toBe(0);
  await expect.poll(() => sessionsIn(page)).toMatchObject([{ status: 'DONE' }]);
});

test('case Live: blocks of 10 and 15 and 12 minutes away give block 2, 13:00 and one whistle', async ({
  page,
}) => {
  await start(page);
  await away(page, 720);
  await expect(timer(page)).toHaveText('13:00');
  await expect(text(page, 'Block 2 of 2')).toBeVisible();
  expect(await whistles(page)).toEqual(['one']);
  await page.reload();
  await tap(page, 'Resume Live');
  await expect(timer(page)).toHaveText('13:00');
  expect(await whistles(page)).toEqual([]);
});

test('a killed app resumes from Home at the right second, with one whistle', async ({ page }) => {
  await start(page);
  await page.reload();
  await pass(page, 720);
  await tap(page, 'Resume Live');
  await expect(timer(page)).toHaveText('13:00');
  expect(await whistles(page)).toEqual(['one']);
});

test('case Live: paused at 4:10 and away for an hour is still 4:10, paused', async ({ page }) => {
  await start(page);
  await pass(page, 350);
  await tap(page, 'Pause');
  await away(page, 3600);
  await expect(timer(page)).toHaveText('4:10');
  await page.reload();
  await expect(text(page, 'Block 1 of 2, paused at 4:10.')).toBeVisible();
  await tap(page, 'Resume Live');
  await tap(page, 'Resume');
  await pass(page, 10);
  await expect(timer(page)).toHaveText('4:00');
});

test('skip, back, two more minutes and Show players keep the clock right', async ({ page }) => {
  await start(page);
  await pass(page, 60);
  await tap(page, 'Skip');
  await expect(timer(page)).toHaveText('15:00');
  await tap(page, 'Previous block');
  await tap(page, 'Add 2 minutes');
  await expect(timer(page)).toHaveText('11:00');
  await tap(page, 'Show players');
  await expect(text(page, first.intent)).toBeVisible();
  await expect(button(page, 'Skip')).toBeHidden();
  await pass(page, 665);
  await expect(text(page, second.intent)).toBeVisible();
  await expect(timer(page)).toHaveText('14:55');
});

test('"Wait for me between blocks" holds the next block until the coach starts it', async ({ page }) => {
  await openLive(page);
  await page.getByRole('switch', { name: 'Wait for me between blocks' }).click();
  await tap(page, 'Start');
  await pass(page, 720);
  await expect(text(page, 'Set up, then tap Start')).toBeVisible();
  await expect(timer(page)).toHaveText('15:00');
  await tap(page, 'Start block');
  await pass(page, 5);
  await expect(timer(page)).toHaveText('14:55');
  expect(await whistles(page)).toEqual(['one']);
});

test('finishing marks the session done, with its levels and a note', async ({ page }) => {
  await start(page);
  await tap(page, 'Harder');
  await expect(text(page, first.variantsHarder[0])).toBeVisible();
  await finish(page);
  await tap(page, 'Add a note');
  await field(page, 'Note').fill('Bring more bibs');
  await tap(page, 'Save note');
  await tap(page, 'Done');
  await expect(button(page, 'Setup')).toBeVisible();
  expect(await sessionsIn(page)).toMatchObject([
    { status: 'DONE', note: 'Bring more bibs', blocks: [{ level: 1 }, { level: 0 }] },
  ]);
  expect(await runsIn(page)).toEqual([]);
});

test('pocket mode whistles, ignores taps and ends on a long press', async ({ page }) => {
  await start(page);
  await tap(page, 'Pocket mode');
  await tap(page, 'Hold to unlock');
  await pass(page, 610);
  await expect(page.getByRole('button')).toHaveCount(1);
  await expect(timer(page)).toHaveText('14:50');
  expect(await whistles(page)).toEqual(['one']);
  await button(page, 'Hold to unlock').hover();
  await page.mouse.down();
  await page.clock.runFor(1500);
  await page.mouse.up();
  await expect(button(page, 'Pause')).toBeVisible();
});

test('without sound the flash still comes and the coach is told', async ({ page }) => {
  await start(page);
  await page.evaluate(() => (window.mute = true));
  await tap(page, 'Whistle');
  await expect(shown(page, 'whistle-flash')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('The whistle made no sound');
});

test('Back asks first, and a session deleted during its run leaves nothing to resume', async ({ page }) => {
  await start(page);
  await tap(page, 'Back');
  await tap(page, 'Stay');
  await leave(page);
  await expect.poll(() => wakeLocks(page)).toBe(0);
  await page.clock.resume();
  await tap(page, 'Delete');
  await tap(page, 'Delete session');
  await expect(button(page, 'Plan a session')).toBeVisible();
  await tap(page, 'Back');
  await pass(page, 700);
  await expect(heading(page, 'Teams')).toBeVisible();
  await expect(button(page, 'Resume Live')).toBeHidden();
  expect(await whistles(page)).toEqual([]);
  expect(await runsIn(page)).toEqual([]);
});

test('a second session asks before it stops the first', async ({ page }) => {
  await start(page, {
    teams: [aTeam(), aTeam({ id: 'team2', name: 'Owls' })],
    sessions: [aSession({ blocks }), aSession({ id: 'session2', teamId: 'team2', blocks })],
  });
  await page.reload();
  await openSessionOnPitch(page, 'Owls');
  await tap(page, 'Live');
  await tap(page, 'Start');
  await tap(page, 'Stop it and start');
  await expect.poll(() => runsIn(page)).toMatchObject([{ sessionId: 'session2' }]);
});

test('a keeper block says what the others play and how to serve', async ({ page }) => {
  await start(page, {
    sessions: [aSession({ blocks: [blocks[0], { exerciseId: keepers.id, minutes: 10 }] })],
  });
  await tap(page, 'Skip');
  await expect(text(page, `The other players play on in ${first.title}`)).toBeVisible();
  await expect(text(page, keepers.keeper.serve)).toBeVisible();
});

test('after the trial Live leads to the paywall and then goes on', async ({ page }) => {
  await openLive(page, { firstLaunch: NOW - 15 * DAY });
  await tap(page, 'Subscribe');
  await tap(page, 'Start');
  await expect(timer(page)).toHaveText('10:00');
});

test('a started run is resumed and finished after the trial ends, and the next start is locked', async ({
  page,
}) => {
  await start(page);
  await tap(page, 'Pause');
  await away(page, (15 * DAY) / 1000);
  await leave(page);
  await tap(page, 'Live');
  await expect(button(page, 'Start block')).toBeVisible();
  await page.reload();
  await tap(page, 'Resume Live');
  await tap(page, 'Start block');
  await finish(page);
  await tap(page, 'Done');
  await openSessionOnPitch(page);
  await tap(page, 'Live');
  await expect(button(page, 'Subscribe')).toBeVisible();
  expect(await sessionsIn(page)).toMatchObject([{ status: 'DONE' }]);
});

test('a double tap on Start does not skip the first block', async ({ page }) => {
  await openLive(page);
  await doubleTap(page, button(page, 'Start'), timer(page));
  await expect(timer(page)).toHaveText(/^9:/);
});

test('ticking a running session done ends its run', async ({ page }) => {
  await start(page);
  await leave(page);
  await page.clock.resume();
  await page.getByRole('checkbox', { name: 'Done' }).click();
  await expect.poll(() => runsIn(page)).toEqual([]);
  expect(await sessionsIn(page)).toMatchObject([{ status: 'DONE' }]);
});
