import type { Catalog, Exercise, Phase } from '@/types/catalog';
import type { Session } from '@/types/records';
import { NO_FIT_MESSAGE, planBlock, rankedExercises } from '../generator/choosing';
import type { TeamHistory } from '../generator/history';
import { takesSquad } from '../grids';
import { keeperExercisesUpTo } from '../keeper/alternatives';
import { findExercise } from '../lookup';
import { swapBlock } from './editing';

/**
 * What a session could add in a phase, or play in place of one of its exercises, best first. A core exercise
 * gives way to the same step, on the session's theme before others. `keeperStep` is the team's place in its
 * programme, and undefined once that is finished.
 */
export function choicesFor(
  session: Session,
  target: Phase | Exercise,
  history: TeamHistory,
  keeperStep: number | undefined,
  catalog: Catalog,
): Exercise[] {
  const [phase, old] = typeof target === 'string' ? [target] : [target.phase, target];
  const ranked =
    phase === 'KEEPER'
      ? keeperExercisesUpTo(
          session.programmeStep?.step ?? keeperStep ?? Infinity,
          session.ageGroup,
          catalog,
          old?.id,
        )
      : rankedExercises(phase, { ...session, history, seed: 0 }, catalog);
  return ranked.filter(
    ({ id, step }) => (!old || step === old.step) && !session.blocks.some((block) => block.exerciseId === id),
  );
}

export const isOnTheme = (session: Session, exercise: Exercise): boolean =>
  exercise.phase !== 'CORE' || exercise.seasonTheme === session.theme;

export type Refitted =
  | { ok: true; session: Session; replaced: { from: Exercise; to: Exercise }[] }
  | { ok: false; message: string };

/** The session for another head count. Only exercises that cannot take it are replaced. */
export function refit(
  session: Session,
  playerCount: number,
  history: TeamHistory,
  catalog: Catalog,
): Refitted {
  let fitted = { ...session, playerCount };
  const replaced = [];
  for (const block of session.blocks) {
    const from = findExercise(catalog, block.exerciseId);
    if (!from || from.phase === 'KEEPER' || takesSquad(from, playerCount)) continue;
    const [to] = choicesFor(fitted, from, history, undefined, catalog);
    if (!to) return { ok: false, message: NO_FIT_MESSAGE };
    fitted = swapBlock(fitted, block.id, planBlock(to, block.minutes, history));
    replaced.push({ from, to });
  }
  return { ok: true, session: fitted, replaced };
}
