import type { AgeGroup } from '@/types/ageGroup';
import type { Catalog, Exercise } from '@/types/catalog';
import { findExercise } from '../lookup';
import { mainExercises, programmeFor } from './programme';

/**
 * Keeper exercises that are safe at a step, because the programme has taught them by then; the latest first.
 * With `like`, only those that play the same part as that exercise: warm-up, main exercise or game.
 */
export function keeperExercisesUpTo(
  step: number,
  ageGroup: AgeGroup,
  catalog: Catalog,
  like?: string,
): Exercise[] {
  const sessions = programmeFor(catalog, ageGroup)?.sessions ?? [];
  const parts = [
    mainExercises,
    ...[0, -1].map((end) => (session: (typeof sessions)[number]) => session.blocks.at(end)?.exerciseId ?? []),
  ];
  const samePart = parts.filter((part) => !like || sessions.flatMap(part).includes(like));
  const taught = sessions.slice(0, step).reverse();
  const ids = new Set((samePart.length ? samePart : parts).flatMap((part) => taught.flatMap(part)));
  return [...ids].flatMap((id) => findExercise(catalog, id) ?? []);
}
