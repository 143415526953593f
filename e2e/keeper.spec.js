import { catalog } from '@/catalog';
import { keyPatterns } from '@/database/keys';
import { mainExercises } from '@/engine/keeper/programme';
import {
  aPlayer,
  aSession,
  aTeam,
  button,
  expect,
  launch,
  openSession,
  openTeam,
  radio,
  shown,
  stored,
  storedRecords,
  tap,
  test,
  text,
} from './support/app';

const steps = catalog.keeperProgrammes[0].sessions;
const saved = async (page) => (await storedRecords(page, keyPatterns.session))[0];
const keeperBlock = (page) => shown(page, 'block').filter({ hasText: 'How to serve' });

async function openProgramme(page, records) {
  await launch(page, stored(records));
  await openTeam(page);
  await tap(page, 'Keeper programme');
}

test('the programme shows its steps and keepers, and a step is ticked and unticked', async ({ page }) => {
  await openProgramme(page, {
    players: [aPlayer({ name: 'Kim', isKeeper: true }), aPlayer({ id: 'player2' })],
  });
  await expect(text(page, 'Your keepers: Kim')).toHaveText('Your keepers: Kim');
  for (const { aim } of steps) await expect(text(page, aim)).toBeVisible();

  const tick = page.getByRole('checkbox', { name: 'Step done' });
  await tap(page, 'Open step 1');
  await tick.click();
  await tap(page, 'Back');
  await expect(text(page, '1 of 12 steps done')).toBeVisible();
  await expect(button(page, 'Open step 2')).toBeVisible();
  await page.getByRole('button', { name: steps[0].aim }).click();
  await tick.click();
  await tap(page, 'Back');
  await expect(text(page, '0 of 12 steps done')).toBeVisible();

  await page.getByRole('button', { name: steps[8].aim }).click();
  await expect(text(page, /Your keepers are at step 1/)).toBeVisible();
  await expect(text(page, 'Safety').first()).toBeVisible();
});

test('a step is saved and edited like any session, and moves the programme on when done', async ({
  page,
}) => {
  await openProgramme(page);
  await tap(page, 'Open step 1');
  await tap(page, 'Plan this step');
  await tap(page, 'More keepers');
  await tap(page, 'Save');
  await tap(shown(page, 'block').first(), 'Harder');
  await page.getByRole('checkbox', { name: 'Done', exact: true }).click();
  await tap(page, 'Back');
  await expect(button(page, 'Open step 2')).toBeVisible();
  expect(await saved(page)).toMatchObject({ kind: 'KEEPER', playerCount: 3, blocks: steps[0].blocks });
});

test('"Add to a session" puts a main exercise into a team session', async ({ page }) => {
  await openProgramme(page, { sessions: [aSession()] });
  await tap(page, 'Open step 1');
  await tap(page, 'Add to a session');
  await shown(page, 'session-row').click();
  await expect(text(page, 'Total 60 min')).toBeVisible();
  await expect(keeperBlock(page)).toContainText('The other players play on in');
  expect((await saved(page)).blocks[2]).toMatchObject({
    exerciseId: mainExercises(steps[0])[0],
    minutes: 10,
  });
});

test('"Add keeper block" takes its minutes from the core, once', async ({ page }) => {
  await launch(page, stored({ sessions: [aSession()] }));
  await openSession(page);
  await tap(page, 'Add keeper block');
  await expect(keeperBlock(page)).toHaveCount(1);
  await expect(button(page, 'Add keeper block')).toHaveCount(0);
  expect((await saved(page)).blocks.map(({ minutes }) => minutes)).toEqual([10, 10, 10, 10, 15, 5]);
});

test('the keeper track switches the generator’s keeper block on', async ({ page }) => {
  await launch(page, stored({ teams: [aTeam({ keeperTrack: true })] }));
  await tap(page, 'Plan next session');
  await radio(page, 'U9').click();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await radio(page, 'U11').click();
  await expect(page.getByRole('switch', { name: 'Keeper block' })).toBeChecked();
  await tap(page, 'Generate');
  await expect(keeperBlock(page)).toHaveCount(1);
});

test('a U9 team sees nothing of keeper training', async ({ page }) => {
  const keeperTraining = text(page, /keeper\s+(block|programme|track)/i);
  await launch(page, stored({ teams: [aTeam({ ageGroup: 'U9', keeperTrack: true })] }));
  await openTeam(page);
  await expect(button(page, 'Match clock')).toBeVisible();
  await expect(keeperTraining).toHaveCount(0);
  await tap(page, 'Edit team');
  await expect(radio(page, 'U9')).toBeChecked();
  await expect(keeperTraining).toHaveCount(0);
  await tap(page, 'Back');
  await tap(page, 'Plan a session');
  await expect(button(page, 'Generate')).toBeVisible();
  await expect(keeperTraining).toHaveCount(0);
  await tap(page, 'Generate');
  await tap(page, 'Save');
  await expect(button(page, 'Add block')).toBeVisible();
  await expect(keeperTraining).toHaveCount(0);
  await expect(keeperBlock(page)).toHaveCount(0);
});
