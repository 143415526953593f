import { catalog } from '@/catalog';
import { packingList } from '@/engine/packing';
import { aSession, expect, launch, openSession, shown, stored, tap, test, text } from './support/app';

const box = (page, name) => page.getByRole('checkbox', { name });
const conesOf = ({ materials }) =>
  materials.find(({ kind, perPlayer }) => kind === 'CONE' && !perPlayer)?.qty;
const find = (session, phase) =>
  session.blocks
    .map(({ exerciseId }) => catalog.exercises.find(({ id }) => id === exerciseId))
    .find((exercise) => exercise.phase === phase);

async function openSetup(page, session, more) {
  await launch(page, stored({ sessions: [session], ...more }));
  await openSession(page);
  await tap(page, 'Setup');
}

test('check 5: exercises needing 8, 12 and 6 cones put 12 cones on the packing list', async ({ page }) => {
  const playerCount = 4;
  const needs = (exercise) => packingList([{ exerciseId: exercise.id }], playerCount, catalog)[0];
  const blocks = [8, 12, 6].map((cones) => {
    const { id } = catalog.exercises.find(
      (each) =>
        each.phase !== 'KEEPER' &&
        each.minPlayers <= playerCount &&
        conesOf(each) &&
        needs(each).qty === cones,
    );
    return { exerciseId: id, minutes: 10 };
  });
  await openSetup(page, aSession({ blocks, playerCount }));
  await expect(box(page, /cones$/)).toHaveAccessibleName('12 cones');
  await expect(box(page, /bibs$/)).toHaveAccessibleName('4 bibs');
});

test('ticks outlast a restart, and one lapses when its quantity goes up', async ({ page }) => {
  const session = aSession();
  await openSetup(page, session);
  for (const kit of [/cones$/, /bibs$/, /balls$/]) {
    await box(page, kit).click();
    await expect(box(page, kit)).toBeChecked();
  }
  await box(page, /balls$/).click();
  await expect(box(page, /balls$/)).not.toBeChecked();

  const reopen = async () => {
    await page.reload();
    await openSession(page);
    await tap(page, 'Setup');
  };
  await reopen();
  await expect(box(page, /cones$/)).toBeChecked();
  await expect(box(page, '14 bibs')).toBeChecked();
  await expect(box(page, /balls$/)).not.toBeChecked();

  const larger = stored({ sessions: [{ ...session, playerCount: 15 }] });
  await page.evaluate((entries) => Object.assign(localStorage, entries), larger);
  await reopen();
  await expect(box(page, '15 bibs')).not.toBeChecked();
});

test("each block has a map in the coach's own paces, and a keeper block says what the others do", async ({
  page,
}) => {
  const session = aSession({ keeperBlock: true });
  await openSetup(page, session, { coach: { paceMetres: 0.4 } });
  const cards = shown(page, 'setup-card');
  await expect(cards).toHaveCount(session.blocks.length);

  const { title, board } = find(session, 'GAME');
  const game = cards.filter({ has: page.getByRole('heading', { name: title, exact: true }) });
  await expect(game).toContainText(`${2 * board.lengthPaces} × ${2 * board.widthPaces} paces`);
  await expect(game).toContainText(/\d grids?/);
  const figures = (await game.locator('svg text').allTextContents()).map(Number).filter(Boolean);
  expect(figures.reduce((sum, paces) => sum + paces)).toBe(2 * (board.lengthPaces + board.widthPaces));
  await expect(text(page, `The other players play on in ${find(session, 'CORE').title}`)).toBeVisible();
});
