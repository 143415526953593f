import type { Catalog } from '@/types/catalog';
import { LIMITS } from '@/types/limits';
import type { Session } from '@/types/records';
import { PHASE_MINUTES } from '../generator/tuning';
import { findExercise } from '../lookup';
import { rankBy } from '../ranking';
import { swapBlock, withBlocks, type LooseBlock } from '../session/editing';

/** The keeper block's length in a session of the nearest standard duration. */
function keeperMinutes(plannedMinutes: number): number {
  const [nearest = 0] = rankBy(LIMITS.durations, (duration) => [Math.abs(duration - plannedMinutes)]);
  return PHASE_MINUTES[nearest]?.keeper ?? LIMITS.blockMinutes.min;
}

/**
 * Puts a keeper block after the first core block and takes its minutes from the core, longest block first.
 * A session has one keeper block, so an existing one only changes its exercise.
 */
export function withKeeperBlock(session: Session, exerciseId: string, id: string, catalog: Catalog): Session {
  const phaseOf = (block: LooseBlock): string | undefined => findExercise(catalog, block.exerciseId)?.phase;
  const existing = session.blocks.find((block) => phaseOf(block) === 'KEEPER');
  if (existing) return swapBlock(session, existing.id, { exerciseId, level: 0 });

  const { min, step } = LIMITS.blockMinutes;
  const blocks: LooseBlock[] = session.blocks.map((block) => ({ ...block }));
  const core = blocks.filter((block) => phaseOf(block) === 'CORE');
  let minutes = 0;
  while (minutes < keeperMinutes(session.plannedMinutes)) {
    const [longest] = rankBy(core, (block) => [-block.minutes]);
    if (!longest || longest.minutes - step < min) break;
    longest.minutes -= step;
    minutes += step;
  }
  const after = core[0] ? blocks.indexOf(core[0]) : 0;
  blocks.splice(after + 1, 0, { id, exerciseId, minutes: Math.max(minutes, min), level: 0, notes: '' });
  return withBlocks(session, blocks);
}
