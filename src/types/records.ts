import { z } from 'zod';
import { AGE_GROUPS } from './ageGroup';
import { fractionSchema } from './board';
import { LIMITS } from './limits';

const id = z.string().regex(/^[\w-]+$/);
const instant = z.iso.datetime();
/** A local calendar day, YYYY-MM-DD. */
const day = z.iso.date();
const note = z.string().max(LIMITS.noteLength);

/** One rule for every name, in its form and in storage. Length counts characters, not UTF-16 units. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .refine((name) => [...name].length <= LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`);

export const ageGroupSchema = z.enum(AGE_GROUPS, 'Choose an age group.');

export const coachSchema = z.object({
  id,
  name: nameSchema,
  photoUri: z.string().optional(),
  paceMetres: z.number().positive().optional(),
  createdAt: instant,
});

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

export const playerSchema = z.object({
  id,
  teamId: id,
  name: nameSchema,
  birthYear: z.int(),
  shirtNumber: z.int().optional(),
  position: z.enum(['GK', 'DEF', 'MID', 'FWD', 'ANY']),
  isKeeper: z.boolean(),
  photoUri: z.string().optional(),
});

export const sessionBlockSchema = z.object({
  id,
  sessionId: id,
  order: z.int().nonnegative(),
  exerciseId: z.string(),
  minutes: z.int().min(LIMITS.blockMinutes.min).max(LIMITS.blockMinutes.max),
  level: z.int().min(-LIMITS.level).max(LIMITS.level),
  notes: note,
  /** It was in one of the previous two sessions and nothing else fitted. */
  repeat: z.boolean().optional(),
  /** The level at which the team last finished this exercise. */
  endedAt: z.int().optional(),
});

export const sessionSchema = z.object({
  id,
  teamId: id,
  date: day,
  plannedMinutes: z.int().positive(),
  playerCount: z.int().positive().max(LIMITS.players.max),
  seasonWeek: z.int().positive(),
  status: z.enum(['DRAFT', 'PLANNED', 'DONE']),
  sharedFrom: z.string().optional(),
  /** The checksum of the shared file it came from, to notice the same file again. */
  sharedChecksum: z.string().optional(),
  ageGroup: ageGroupSchema,
  theme: z.string(),
  kind: z.enum(['TEAM', 'KEEPER']),
  programmeStep: programmeStepSchema.optional(),
  note: note.optional(),
  createdAt: instant,
  blocks: z.array(sessionBlockSchema).min(1).max(LIMITS.blocks),
});

export const scanEntrySchema = z.object({
  id,
  playerId: id,
  date: day,
  sprint10m: z.number().positive(),
  agility: z.number().positive(),
  juggles: z.int().nonnegative(),
  heightCm: z.int().positive().optional(),
  note,
});

export const formationSchema = z.object({
  id,
  teamId: id,
  name: nameSchema,
  tokens: z.array(
    z.object({ playerId: id.optional(), x: fractionSchema, y: fractionSchema, side: z.enum(['OWN', 'OPP']) }),
  ),
  ball: z.object({ x: fractionSchema, y: fractionSchema }).optional(),
});

export const entitlementSchema = z.object({
  active: z.boolean(),
  trialEndsAt: instant.optional(),
  source: z.enum(['TRIAL', 'STORE']),
});

export type Coach = z.infer<typeof coachSchema>;
export type GeneratorInputs = z.infer<typeof generatorInputsSchema>;
export type TeamForm = z.infer<typeof teamFormSchema>;
export type ProgrammeStep = z.infer<typeof programmeStepSchema>;
export type Team = z.infer<typeof teamSchema>;
export type Player = z.infer<typeof playerSchema>;
export type SessionBlock = z.infer<typeof sessionBlockSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type ScanEntry = z.infer<typeof scanEntrySchema>;
export type Formation = z.infer<typeof formationSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;

/** A block as the engine makes it, before it belongs to a saved session. */
export type PlannedBlock = Pick<SessionBlock, 'exerciseId' | 'minutes' | 'level' | 'repeat' | 'endedAt'>;

/** As much of a saved session as the engine needs to build on it. */
export interface EarlierSession extends Pick<Session, 'kind' | 'status' | 'programmeStep'> {
  blocks: readonly Pick<SessionBlock, 'exerciseId' | 'level'>[];
}
