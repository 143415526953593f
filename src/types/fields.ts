// The schemas of stored records are built with zod/mini, which is much quicker to load. Full zod can nest them.
import * as z from 'zod/mini';
import { AGE_GROUPS } from './ageGroup';
import { LIMITS } from './limits';

export const id = z.string().check(z.regex(/^[\w-]+$/));
export const instant = z.iso.datetime();
/** A local calendar day, YYYY-MM-DD. */
export const day = z.iso.date();
export const note = z.string().check(z.maxLength(LIMITS.noteLength));
/** A position on a pitch: x runs along its length and y across its width. */
export const fractionSchema = z.number().check(z.gte(0), z.lte(1));

/** One rule for every name, in its form and in storage. Length counts characters, not UTF-16 units. */
export const nameSchema = z.string().check(
  z.trim(),
  z.minLength(1, 'Enter a name.'),
  z.refine((name) => [...name].length <= LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`),
);

export const ageGroupSchema = z.enum(AGE_GROUPS, 'Choose an age group.');
