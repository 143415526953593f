import type { Catalog, MaterialCount } from '@/types/catalog';
import { counted } from './plural';
import { viewBlocks, type BlockView } from './session/views';

type Kind = MaterialCount['kind'];
const KINDS: Kind[] = ['CONE', 'BIB', 'BALL', 'GOAL', 'POLE'];

/** How many of a thing one exercise needs for all its grids. */
export function kitNeeded({ exercise, grids }: Pick<BlockView, 'exercise' | 'grids'>, kind: Kind): number {
  const players = grids.reduce((sum, size) => sum + size, 0);
  return exercise.materials
    .filter((item) => item.kind === kind)
    .reduce((sum, item) => sum + item.qty * (item.perPlayer ? players : grids.length), 0);
}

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
