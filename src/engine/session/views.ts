import type { Catalog, Exercise } from '@/types/catalog';
import { LIMITS } from '@/types/limits';
import type { PlannedBlock } from '@/types/records';
import { splitIntoGrids } from '../grids';
import { findExercise } from '../lookup';
import { clampLevel } from './editing';

/** A block with all that its card, Live, Setup and the PDF need to show it. */
export interface BlockView<Block = PlannedBlock> {
  block: Block;
  exercise: Exercise;
  /** Minutes into the session. */
  startsAt: number;
  /** Players in each grid. A team session's keeper block has room for the most keepers. */
  grids: number[];
  /** What the outfield players do during a keeper block. */
  playOn?: { exercise: Exercise; level: number; grids: number[]; startsEarly: boolean };
}

export const gridsFor = (exercise: Exercise, playerCount: number): number[] =>
  exercise.phase === 'KEEPER'
    ? [Math.min(playerCount, LIMITS.keepers.max)]
    : splitIntoGrids(exercise, playerCount);

type ViewedBlock = Pick<PlannedBlock, 'exerciseId'> & Partial<PlannedBlock>;

/** Blocks whose exercise the catalogue lacks are left out. */
export function viewBlocks<Block extends ViewedBlock>(
  blocks: readonly Block[],
  playerCount: number,
  catalog: Catalog,
): BlockView<Block>[] {
  let clock = 0;
  const views = blocks.flatMap((block): BlockView<Block>[] => {
    const exercise = findExercise(catalog, block.exerciseId);
    if (!exercise) return [];
    const startsAt = clock;
    clock += block.minutes ?? 0;
    return [{ block, exercise, startsAt, grids: gridsFor(exercise, playerCount) }];
  });

  const isOutfield = (view: BlockView<Block>): boolean => view.exercise.phase !== 'KEEPER';
  return views.map((view, index) => {
    if (isOutfield(view)) return view;
    const before = views.slice(0, index).filter(isOutfield).at(-1);
    const host = before ?? views.find(isOutfield);
    if (!host) return view;
    const level = clampLevel((host.block.level ?? 0) + 1);
    return { ...view, playOn: { exercise: host.exercise, grids: host.grids, level, startsEarly: !before } };
  });
}

const contents = (view: BlockView): string =>
  JSON.stringify(view, (key, value) => (key === 'exercise' ? value.id : value));

export const isSameView = (a: BlockView, b: BlockView): boolean => contents(a) === contents(b);
