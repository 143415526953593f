import {
  aPlayer,
  button,
  expect,
  field,
  launch,
  openTeam,
  shown,
  stored,
  storedRecords,
  tap,
  test,
  text,
} from './support/app';

const roster = [
  aPlayer({ id: 'ada', name: 'Ada', shirtNumber: 1, position: 'GK', isKeeper: true }),
  aPlayer({ id: 'ben', name: 'Ben', shirtNumber: 7 }),
];
const aFormation = (name, tokens) => ({ id: name, teamId: 'team1', name, tokens });
const formations = (page) => storedRecords(page, /\/formation\//);
const pitch = (page) => page.getByRole('img', { name: 'Pitch', exact: true });

async function enter(page) {
  await openTeam(page);
  await tap(page, 'Magnet board');
  await expect(button(page, 'Ball')).toBeVisible();
}

async function openBoard(page, records = { players: roster }) {
  await page.setViewportSize({ width: 390, height: 844 });
  await launch(page, stored(records));
  await enter(page);
}

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function expectAt(page, name, place) {
  const miss = async () => {
    const [{ x, y }, wanted] = [await centreOf(button(page, name)), await place()];
    return Math.hypot(x - wanted.x, y - wanted.y);
  };
  await expect.poll(miss).toBeLessThan(2);
}

async function drag(page, name, { x, y }) {
  await button(page, name).hover();
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 8 });
  await page.mouse.up();
}

async function saveAs(page, name) {
  await tap(page, 'Save');
  await field(page, 'Formation name').fill(name);
  await tap(page, 'Save formation');
}

async function load(page, name) {
  await tap(page, 'Load');
  await tap(page, `Load ${name}`);
}

test('case Magnets: formations A, B, then A are in the same places, also after rotating', async ({
  page,
}) => {
  await openBoard(page);
  await tap(page, 'Add Ben');
  await tap(page, 'Add opponent');
  const places = {
    A: { Ben: { x: 80, y: 560 }, 'Opponent 1': { x: 300, y: 180 }, Ball: { x: 120, y: 300 } },
    B: { Ben: { x: 290, y: 420 }, 'Opponent 1': { x: 90, y: 160 }, Ball: { x: 200, y: 600 } },
  };
  const expectPlaces = async (name) => {
    for (const [magnet, place] of Object.entries(places[name])) await expectAt(page, magnet, () => place);
  };
  for (const name of ['A', 'B']) {
    for (const [magnet, place] of Object.entries(places[name])) await drag(page, magnet, place);
    await expectPlaces(name);
    await saveAs(page, name);
    await expect(text(page, `Saved: ${name}`)).toBeVisible();
  }

  await page.reload();
  await enter(page);
  for (const name of ['A', 'B', 'A']) {
    await load(page, name);
    await expectPlaces(name);
  }

  await page.setViewportSize({ width: 844, height: 390 });
  const { tokens, ball } = (await formations(page)).find(({ name }) => name === 'A');
  const onGrass = (spot) => async () => {
    const grass = await pitch(page).locator('rect').first().boundingBox();
    return { x: grass.x + spot.x * grass.width, y: grass.y + spot.y * grass.height };
  };
  await expectAt(page, 'Ben', onGrass(tokens[0]));
  await expectAt(page, 'Opponent 1', onGrass(tokens[1]));
  await expectAt(page, 'Ball', onGrass(ball));
  await page.setViewportSize({ width: 390, height: 844 });
  await expectPlaces('A');
  await expect(text(page, 'Saved: A')).toBeVisible();
});

test('with no roster and no network, magnets are added, moved and taken off by taps alone', async ({
  page,
  context,
}) => {
  await openBoard(page, {});
  await context.setOffline(true);
  await tap(page, 'Add teammate');
  await tap(page, 'Teammate 1');
  await expect(text(page, 'Tap the pitch to move Teammate 1')).toBeVisible();
  await page.mouse.click(300, 200);
  await expectAt(page, 'Teammate 1', () => ({ x: 300, y: 200 }));
  await tap(page, 'Teammate 1');
  await tap(page, 'Take off');
  await expect(shown(page, 'magnet')).toHaveCount(1);
});

test('a magnet dragged off the pitch stops on the line', async ({ page }) => {
  await openBoard(page);
  await drag(page, 'Ball', { x: 2, y: 2 });
  await saveAs(page, 'Corner');
  await expect.poll(() => formations(page)).toMatchObject([{ ball: { x: 1, y: 0 } }]);
});

test('thirty players all come on, and each can be picked up on a small phone', async ({ page }) => {
  const players = Array.from({ length: 30 }, (_, index) =>
    aPlayer({ id: `p${index}`, name: `Child ${index}` }),
  );
  await openBoard(page, { players });
  await page.setViewportSize({ width: 320, height: 568 });
  for (const { name } of players) await tap(page, `Add ${name}`);
  await expect(shown(page, 'magnet')).toHaveCount(31);
  const covered = await shown(page, 'magnet').evaluateAll((magnets) =>
    magnets.filter((magnet) => {
      const { x, y, width, height } = magnet.getBoundingClientRect();
      return !magnet.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    }),
  );
  expect(covered).toEqual([]);
});

test('a name is checked, and saving under one that exists asks first', async ({ page }) => {
  await openBoard(page, { players: roster, formations: [aFormation('Diamond', [])] });
  await tap(page, 'Add Ada');
  await saveAs(page, '   ');
  await expect(text(page, 'Enter a name.')).toBeVisible();
  await field(page, 'Formation name').fill('diamond ');
  await tap(page, 'Save formation');
  await tap(page, 'Cancel');
  await expect(field(page, 'Formation name')).toHaveValue('diamond ');
  expect(await formations(page)).toMatchObject([{ tokens: [] }]);

  await tap(page, 'Save formation');
  await tap(page, 'Replace');
  await expect.poll(() => formations(page)).toMatchObject([{ id: 'Diamond', tokens: [{ playerId: 'ada' }] }]);
});

test('clearing, loading and leaving ask before unsaved work is lost', async ({ page }) => {
  await openBoard(page, { players: roster, formations: [aFormation('Diamond', [])] });
  await tap(page, 'Add Ada');
  for (const action of ['Clear', 'Back']) {
    await tap(page, action);
    await tap(page, 'Keep editing');
  }
  await load(page, 'Diamond');
  await tap(page, 'Keep editing');
  await tap(page, 'Close');
  await expect(button(page, 'Ada')).toBeVisible();

  await tap(page, 'Clear');
  await tap(page, 'Discard');
  await expect(button(page, 'Add Ada')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, 'Plan a session')).toBeVisible();
});

test('a formation loads without a player who has left, and is deleted after a question', async ({ page }) => {
  const tokens = ['gone', 'ben'].map((playerId, index) => ({ playerId, side: 'OWN', x: 0.2, y: index / 2 }));
  await openBoard(page, { players: roster, formations: [aFormation('Old', tokens)] });
  await load(page, 'Old');
  await expect(text(page, 'Saved: Old')).toBeVisible();
  await expect(shown(page, 'magnet')).toHaveCount(2);

  await tap(page, 'Load');
  await tap(page, 'Delete Old');
  await tap(page, 'Delete formation');
  await expect(text(page, 'No formations yet.')).toBeVisible();
  expect(await formations(page)).toEqual([]);
});
