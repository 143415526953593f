import { z } from 'zod';
import { AGE_GROUPS } from './ageGroup';
import { LIMITS } from './limits';

export const id = z.string().regex(/^[\w-]+$/);
export const instant = z.iso.datetime();
/** A local calendar day, YYYY-MM-DD. */
export const day = z.iso.date();
export const note = z.string().max(LIMITS.noteLength);

/** One rule for every name, in its form and in storage. Length counts characters, not UTF-16 units. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .refine((name) => [...name].length <= LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`);

export const ageGroupSchema = z.enum(AGE_GROUPS, 'Choose an age group.');
