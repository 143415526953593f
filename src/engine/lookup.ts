import type { AgeGroup } from '@/types/ageGroup';
import type { Catalog, Exercise, SeasonPlan } from '@/types/catalog';

const indexes = new WeakMap<Exercise[], Map<string, Exercise>>();

export function findExercise({ exercises }: Catalog, id: string): Exercise | undefined {
  if (!indexes.has(exercises)) indexes.set(exercises, new Map(exercises.map((each) => [each.id, each])));
  return indexes.get(exercises)?.get(id);
}

export const planWeeks = (catalog: Catalog, ageGroup: AgeGroup): SeasonPlan['weeks'] =>
  catalog.seasonPlans.find((plan) => plan.ageGroup === ageGroup)?.weeks ?? [];

export const planThemes = (catalog: Catalog, ageGroup: AgeGroup): string[] =>
  [...new Set(planWeeks(catalog, ageGroup).map((week) => week.theme))].sort();
