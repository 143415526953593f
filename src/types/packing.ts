import * as z from 'zod/mini';

/** How many of each kind of kit were on the list when the coach ticked it. */
export const packedSchema = z.record(z.string(), z.int().check(z.nonnegative()));

export type Packed = z.infer<typeof packedSchema>;
