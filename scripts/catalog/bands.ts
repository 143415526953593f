import type { AgeGroup } from '@/types/ageGroup';

export const BANDS: { ages: AgeGroup[]; themes: string[] }[] = [
  { ages: ['BENJAMINS', 'U7'], themes: ['Ball mastery', 'Dribbling', 'Finishing', 'One against one'] },
  {
    ages: ['U8', 'U9', 'U10', 'U11'],
    themes: [
      'Dribbling',
      'One against one',
      'Passing and receiving',
      'Playing together',
      'Finishing',
      'Defending',
    ],
  },
  {
    ages: ['U12', 'U13', 'U14', 'U15'],
    themes: [
      'Passing and receiving',
      'Building up',
      'Creating chances',
      'Finishing',
      'Defending',
      'Transition',
    ],
  },
];

export const themesOf = (age: AgeGroup): string[] =>
  BANDS.find(({ ages }) => ages.includes(age))?.themes ?? [];

/** The largest typical game, and the square metres each player has in it. */
export const GAME_FORMATS: { ages: AgeGroup[]; aSide: number; area: [number, number] }[] = [
  { ages: ['BENJAMINS', 'U7'], aSide: 3, area: [25, 80] },
  { ages: ['U8', 'U9'], aSide: 4, area: [40, 100] },
  { ages: ['U10', 'U11'], aSide: 5, area: [50, 120] },
  { ages: ['U12', 'U13'], aSide: 7, area: [60, 150] },
  { ages: ['U14', 'U15'], aSide: 7, area: [70, 170] },
];

export const range = (from: number, to: number): number[] =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

/** A fault's description beside whether it applies. */
export type Finding = [applies: boolean, fault: string];

export const faultsAmong = (findings: Finding[]): string[] =>
  findings.filter(([applies]) => applies).map(([, fault]) => fault);
