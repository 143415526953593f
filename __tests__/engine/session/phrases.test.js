import { catalog } from '@/catalog';
import { moveBlock, shiftLevel } from '@/engine/session/editing';
import { gridLine, historyLines, longSessionHint, playOnLine, variantAt } from '@/engine/session/phrases';
import { viewBlocks } from '@/engine/session/views';
import { aSession } from '../../support/fixtures';

const keeperView = (session) => viewBlocks(session.blocks, 14, catalog).find((view) => view.exercise.keeper);

test.each([
  [[6, 6, 5], 6, '3 grids: 6 + 6 + 5, nobody waits'],
  [[7], 6, '1 grid of 7, 1 waits for a turn'],
  [[2, 2, 2, 2, 2, 2], 2, '6 grids of 2, nobody waits'],
  [[3, 3, 2, 2, 2, 2], 2, '6 grids: 2 of 3 and 4 of 2, 2 wait for a turn'],
])('%j with %d playing reads "%s"', (grids, playing, line) => {
  expect(gridLine({ exercise: { phase: 'CORE', grid: { playing } }, grids })).toBe(line);
});

test('each level has its variant', () => {
  const exercise = { variantsEasier: ['easier', 'easiest'], variantsHarder: ['harder', 'hardest'] };
  expect([-2, -1, 0, 1, 2].map((level) => variantAt(exercise, level))).toEqual([
    'easiest',
    'easier',
    undefined,
    'harder',
    'hardest',
  ]);
});

test('the others play on in the block before the keepers, one level harder and at most +2', () => {
  const session = aSession({ keeperBlock: true });
  const host = viewBlocks(session.blocks, 14, catalog)[1];
  const { title, variantsHarder } = host.exercise;
  expect(playOnLine(keeperView(session))).toBe(
    `The other players play on in ${title}, at level +1. ${variantsHarder[0]}`,
  );
  expect(keeperView(shiftLevel(session, host.block.id, 2)).playOn).toMatchObject({
    level: 2,
    grids: host.grids,
  });
});

test('when the keeper block is first, the others start on the block after it', () => {
  const session = aSession({ keeperBlock: true });
  const view = keeperView(moveBlock(session, session.blocks[2].id, 0));
  expect(view.playOn.exercise.id).toBe(session.blocks[0].exerciseId);
  expect(playOnLine(view)).toMatch(/^The other players start on/);
});

test('a block says that it is a repeat and that its level went up', () => {
  expect(historyLines({ block: { level: 0 } })).toEqual([]);
  expect(historyLines({ block: { repeat: true, endedAt: 0, level: 1 } })).toEqual([
    expect.stringMatching(/^Repeat/),
    'Your team last finished this at level 0, so it goes up to +1.',
  ]);
});

test('a session longer than usual for the age gets a hint', () => {
  expect(longSessionHint('U7', 60)).toBeUndefined();
  expect(longSessionHint('U7', 75)).toMatch(/long for U7/);
});
