import * as z from 'zod/mini';
import { ageGroupSchema, day, id, instant, nameSchema } from './fields';
import { LIMITS } from './limits';

const rememberedInputs = {
  playerCount: z.int().check(z.gte(LIMITS.players.min), z.lte(LIMITS.players.max)),
  minutes: z.literal(LIMITS.durations),
  keeperBlock: z.boolean(),
};

export const generatorInputsSchema = z.object({
  ...rememberedInputs,
  ageGroup: ageGroupSchema,
  date: day,
  /** Null follows the season plan. */
  theme: z.nullable(z.string()),
});

const typedFields = {
  name: nameSchema,
  ageGroup: ageGroupSchema,
  seasonStart: day,
  keeperTrack: z.boolean(),
};

export const teamFormSchema = z.object(typedFields);

/** A session of a keeper programme; steps count from 1. */
export const programmeStepSchema = z.object({ programmeId: z.string(), step: z.int().check(z.positive()) });

export const teamSchema = z.object({
  ...typedFields,
  id,
  createdAt: instant,
  lastInputs: z.optional(z.object(rememberedInputs)),
  keeperTicks: z.optional(z.array(programmeStepSchema)),
});

export type GeneratorInputs = z.infer<typeof generatorInputsSchema>;
export type TeamForm = z.infer<typeof teamFormSchema>;
export type ProgrammeStep = z.infer<typeof programmeStepSchema>;
export type Team = z.infer<typeof teamSchema>;
