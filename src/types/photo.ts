import { z } from 'zod';

/** A form's photo: empty text there, and absent from the record, when there is none. */
export const photoFieldSchema = z.string().transform((photoUri) => photoUri || undefined);
