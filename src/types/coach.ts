import { z } from 'zod';
import { id, instant, nameSchema } from './fields';

export const coachSchema = z.object({
  id,
  name: nameSchema,
  photoUri: z.string().optional(),
  paceMetres: z.number().positive().optional(),
  createdAt: instant,
});

export const entitlementSchema = z.object({
  active: z.boolean(),
  trialEndsAt: instant.optional(),
  source: z.enum(['TRIAL', 'STORE']),
});

export type Coach = z.infer<typeof coachSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
