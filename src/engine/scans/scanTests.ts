import { z } from 'zod';
import { LIMITS } from '@/types/limits';
import { scanEntrySchema } from '@/types/records';
import { optionalTypedNumber, typedNumber, type NumberRule } from '../typedNumber';

export const SCAN_TEST_IDS = ['sprint10m', 'agility', 'juggles', 'heightCm'] as const;
export type ScanTestId = (typeof SCAN_TEST_IDS)[number];

interface ScanTest {
  name: string;
  /** Its field's label. */
  label: string;
  /** Follows a value, with its space. */
  suffix: string;
  howTo: string;
  /** The unit, and which way is better. */
  reading: string;
  rule: NumberRule;
}

const SECONDS = { s: 1, sec: 1, secs: 1, second: 1, seconds: 1 };

export const SCAN_TESTS: Record<ScanTestId, ScanTest> = {
  sprint10m: {
    name: 'Sprint',
    label: 'Sprint 10 m (seconds)',
    suffix: ' s',
    howTo: 'Two cones 10 m apart, standing start. Take the better of two runs.',
    reading: 'Seconds over 10 m. Lower is better.',
    rule: { ask: 'Enter the sprint in seconds', min: 1, max: 10, decimals: 2, units: SECONDS },
  },
  agility: {
    name: 'Agility',
    label: 'Agility (seconds)',
    suffix: ' s',
    howTo: 'A 4 × 10 m shuttle: there and back twice, one foot past the cone at each turn.',
    reading: 'Seconds for the 4 × 10 m shuttle. Lower is better.',
    rule: { ask: 'Enter the agility time in seconds', min: 7, max: 40, decimals: 2, units: SECONDS },
  },
  juggles: {
    name: 'Juggles',
    label: 'Juggles',
    suffix: '',
    howTo: 'Count touches until the ball lands, without hands. Take the best of three tries.',
    reading: 'Touches in a row. Higher is better.',
    rule: {
      ask: 'Enter the juggles as a whole number of touches',
      min: 0,
      max: 9999,
      decimals: 0,
      units: { x: 1, times: 1, touches: 1, juggles: 1 },
    },
  },
  heightCm: {
    name: 'Height',
    label: 'Height (cm, optional)',
    suffix: ' cm',
    howTo: 'Shoes off, heels and back against a wall.',
    reading: 'Centimetres. Taller is not better, but a growth spurt can slow the other tests.',
    rule: {
      ask: 'Enter the height in whole centimetres',
      min: 80,
      max: 220,
      decimals: 0,
      units: { cm: 1, m: 100 },
    },
  },
};

export const scanValuesSchema = z.object({
  date: scanEntrySchema.shape.date,
  sprint10m: typedNumber(SCAN_TESTS.sprint10m.rule),
  agility: typedNumber(SCAN_TESTS.agility.rule),
  juggles: typedNumber(SCAN_TESTS.juggles.rule),
  heightCm: optionalTypedNumber(SCAN_TESTS.heightCm.rule),
  note: z.string().trim().max(LIMITS.noteLength, `Use at most ${LIMITS.noteLength} characters.`),
});

export type ScanValues = z.output<typeof scanValuesSchema>;

/** "2.30 s", "142 cm". An average of whole numbers keeps one decimal. */
export function scanFigure(testId: ScanTestId, value: number): string {
  const { rule, suffix } = SCAN_TESTS[testId];
  return `${rule.decimals ? value.toFixed(rule.decimals) : Number(value.toFixed(1))}${suffix}`;
}
