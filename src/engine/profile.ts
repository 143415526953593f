import { photoFieldSchema } from '@/types/photo';
import { z } from 'zod';
import { nameSchema } from '@/types/fields';
import { typedNumber } from './typedNumber';

export const profileSchema = z.object({
  name: nameSchema,
  photoUri: photoFieldSchema,
  paceMetres: typedNumber({
    ask: 'Enter the pace length in metres',
    min: 0.4,
    max: 1.5,
    decimals: 2,
    units: { m: 1, metre: 1, metres: 1, meter: 1, meters: 1, cm: 0.01 },
  }),
});
