import { z } from 'zod';

/** How many of each kind of kit were on the list when the coach ticked it. */
export const packedSchema = z.record(z.string(), z.int().nonnegative());

export type Packed = z.infer<typeof packedSchema>;
