import { z } from 'zod';

export interface NumberRule {
  /** Opens the message, with the field's name and unit: "Enter the height in whole centimetres". */
  ask: string;
  min: number;
  max: number;
  decimals: number;
  /** The units that may follow the number, in lower case, each with its size in the field's own unit. */
  units?: Record<string, number>;
}

const TYPED = /^#? ?(?=[.,]? ?\d)(\d*) ?(?:[.,] ?(\d*))? ?(?:([a-z]+)\.?)?$/;

/** A number as people type it, with a comma or a point, spaces and a unit. Undefined when it breaks the rule. */
export function readTypedNumber(text: string, { min, max, decimals, units }: NumberRule): number | undefined {
  const match = TYPED.exec(text.trim().replace(/\s+/g, ' ').toLowerCase());
  if (!match) return undefined;
  const [, whole, fraction = '', unit] = match;
  const size = unit ? units?.[unit] : 1;
  // "1,000" juggles must not pass for 1.
  if (size === undefined || (decimals === 0 && size === 1 && fraction)) return undefined;
  const value = Number((Number(`${whole}.${fraction}`) * size).toFixed(decimals));
  return value >= min && value <= max ? value : undefined;
}

/** A form field that holds text and gives a number. */
export const typedNumber = (rule: NumberRule): z.ZodType<number, string> =>
  z
    .string()
    .transform((text) => readTypedNumber(text, rule))
    .pipe(z.number(`${rule.ask}, from ${rule.min} to ${rule.max}.`));

/** As `typedNumber`, for a field that may stay empty. */
export const optionalTypedNumber = (rule: NumberRule): z.ZodType<number | undefined, string> =>
  z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(typedNumber(rule).optional());
