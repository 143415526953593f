import { z } from 'zod';
import { ageGroupSchema, day, id, instant, nameSchema } from './fields';
import { LIMITS } from './limits';

export const generatorInputsSchema = z.object({
  ageGroup: ageGroupSchema,
  playerCount: z.int().min(LIMITS.players.min).max(LIMITS.players.max),
  minutes: z.literal(LIMITS.durations),
  date: day,
  /** Null follows the season plan. */
  theme: z.string().nullable(),
  keeperBlock: z.boolean(),
});

export const teamFormSchema = z.object({
  name: nameSchema,
  ageGroup: ageGroupSchema,
  seasonStart: day,
  keeperTrack: z.boolean(),
});

/** A session of a keeper programme; steps count from 1. */
export const programmeStepSchema = z.object({ programmeId: z.string(), step: z.int().positive() });

export const teamSchema = teamFormSchema.extend({
  id,
  createdAt: instant,
  lastInputs: generatorInputsSchema.pick({ playerCount: true, minutes: true, keeperBlock: true }).optional(),
  keeperTicks: z.array(programmeStepSchema).optional(),
});

export type GeneratorInputs = z.infer<typeof generatorInputsSchema>;
export type TeamForm = z.infer<typeof teamFormSchema>;
export type ProgrammeStep = z.infer<typeof programmeStepSchema>;
export type Team = z.infer<typeof teamSchema>;
