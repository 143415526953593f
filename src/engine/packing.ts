import type { Catalog, MaterialCount } from '@/types/catalog';
import type { Packed } from '@/types/packing';
import { counted } from './plural';
import { viewBlocks, type BlockView } from './session/views';

type Kind = MaterialCount['kind'];
const KINDS: Kind[] = ['CONE', 'BIB', 'BALL', 'GOAL', 'POLE'];

/** How many of a thing one exercise needs for all its grids. */
function kitNeeded({ exercise, grids }: Pick<BlockView, 'exercise' | 'grids'>, kind: Kind): number {
  const players = grids.reduce((sum, size) => sum + size, 0);
  return exercise.materials
    .filter((item) => item.kind === kind)
    .reduce((sum, item) => sum + item.qty * (item.perPlayer ? players : grids.length), 0);
}

/** What goes out on the grass for one block. Bibs are worn, so they are left to the packing list. */
export const kitOfBlock = (view: Pick<BlockView, 'exercise' | 'grids'>): MaterialCount[] =>
  KINDS.map((kind) => ({ kind, qty: kitNeeded(view, kind) })).filter(
    ({ kind, qty }) => kind !== 'BIB' && qty > 0,
  );

/** Kit is reused from block to block, so the list holds the largest need for each kind. */
export function packingList(
  blocks: readonly { exerciseId: string }[],
  playerCount: number,
  catalog: Catalog,
): MaterialCount[] {
  const views = viewBlocks(blocks, playerCount, catalog);
  return KINDS.map((kind) => {
    const needs = views.map(
      (view) => kitNeeded(view, kind) + (view.playOn ? kitNeeded(view.playOn, kind) : 0),
    );
    const least = kind === 'BALL' ? Math.ceil(playerCount / 2) : 0;
    return { kind, qty: kind === 'BIB' ? playerCount : Math.max(least, ...needs) };
  }).filter(({ qty }) => qty > 0);
}

/** A tick holds for the quantity that was packed, so it lapses when the session needs more. */
export const isPacked = ({ kind, qty }: MaterialCount, packed: Packed): boolean => (packed[kind] ?? 0) >= qty;

const KIT_NAMES: Record<Kind, string> = {
  CONE: 'cone',
  BIB: 'bib',
  BALL: 'ball',
  GOAL: 'goal',
  POLE: 'pole',
};

/** "12 cones" */
export const kitLine = ({ kind, qty }: MaterialCount): string => counted(qty, KIT_NAMES[kind]);

export const GOAL_STAND_IN = 'Two cones can stand in for a goal.';
