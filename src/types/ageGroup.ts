export const AGE_GROUPS = ['BENJAMINS', 'U7', 'U8', 'U9', 'U10', 'U11', 'U12', 'U13', 'U14', 'U15'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

export const ageLabel = (ageGroup: AgeGroup): string => (ageGroup === 'BENJAMINS' ? 'Benjamins' : ageGroup);

export const isAtLeast = (ageGroup: AgeGroup, youngest: AgeGroup): boolean =>
  AGE_GROUPS.indexOf(ageGroup) >= AGE_GROUPS.indexOf(youngest);

export const trainsKeepers = (ageGroup: AgeGroup): boolean => isAtLeast(ageGroup, 'U10');
