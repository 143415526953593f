import type { AgeGroup } from '@/types/ageGroup';
import type { Catalog, Exercise, Phase } from '@/types/catalog';
import type { PlannedBlock } from '@/types/records';
import { lotFor } from '../chance';
import { queueScore, takesSquad } from '../grids';
import { rankBy } from '../ranking';
import type { TeamHistory } from './history';
import { HIGHEST_RAISED_LEVEL } from './tuning';

export const NO_FIT_MESSAGE = 'No exercise fits this group size; try more players';

export interface Circumstances {
  ageGroup: AgeGroup;
  playerCount: number;
  theme: string;
  history: TeamHistory;
  seed: number;
  /** Exercises of the preview that Regenerate replaces. */
  replacing?: readonly string[];
}

/** The exercises of a phase that suit the age and the head count, best first. */
export function rankedExercises(phase: Phase, circumstances: Circumstances, catalog: Catalog): Exercise[] {
  const { ageGroup, playerCount, theme, history, seed, replacing = [] } = circumstances;
  const fitting = catalog.exercises.filter(
    (each) => each.phase === phase && each.ageGroups.includes(ageGroup) && takesSquad(each, playerCount),
  );
  return rankBy(fitting, (exercise) => [
    phase === 'CORE' && exercise.seasonTheme !== theme,
    history.recent.has(exercise.id),
    replacing.includes(exercise.id),
    queueScore(exercise, playerCount),
    phase !== 'COOLDOWN' && exercise.seasonTheme !== theme,
    history.lastUsed.get(exercise.id) ?? -1,
    lotFor(seed, exercise.id),
  ]);
}

/** A block of this exercise at the level the team has earned. A level the coach reached is never lowered. */
export function planBlock(exercise: Exercise, minutes: number, history: TeamHistory): PlannedBlock {
  const endedAt = exercise.phase === 'CORE' ? history.endedAt.get(exercise.id) : undefined;
  return {
    exerciseId: exercise.id,
    minutes,
    level: endedAt === undefined ? 0 : endedAt + Number(endedAt < HIGHEST_RAISED_LEVEL),
    ...(endedAt !== undefined && { endedAt }),
    ...(history.recent.has(exercise.id) && { repeat: true }),
  };
}
