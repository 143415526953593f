import * as z from 'zod/mini';
import { id, instant, nameSchema } from './fields';

export const coachSchema = z.object({
  id,
  name: nameSchema,
  photoUri: z.optional(z.string()),
  paceMetres: z.optional(z.number().check(z.positive())),
  createdAt: instant,
});

export const entitlementSchema = z.object({
  active: z.boolean(),
  trialEndsAt: z.optional(instant),
  source: z.enum(['TRIAL', 'STORE']),
});

export type Coach = z.infer<typeof coachSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
