// The records that a team owns. Start-up does not read them, so it does not build these schemas.
// Sessions and scans pile up, so their checks are compiled.
import * as z from 'zod/mini';
import { ageGroupSchema, day, fractionSchema, id, instant, nameSchema, note } from './fields';
import { LIMITS } from './limits';
import { programmeStepSchema } from './team';

export const playerSchema = z.object({
  id,
  teamId: id,
  name: nameSchema,
  birthYear: z.int(),
  shirtNumber: z.optional(z.int()),
  position: z.enum(['GK', 'DEF', 'MID', 'FWD', 'ANY']),
  isKeeper: z.boolean(),
  photoUri: z.optional(z.string()),
});

export const sessionBlockSchema = z.object({
  id,
  sessionId: id,
  order: z.int().check(z.nonnegative()),
  exerciseId: z.string(),
  minutes: z.int().check(z.gte(LIMITS.blockMinutes.min), z.lte(LIMITS.blockMinutes.max)),
  level: z.int().check(z.gte(-LIMITS.level), z.lte(LIMITS.level)),
  notes: note,
  /** It was in one of the previous two sessions and nothing else fitted. */
  repeat: z.optional(z.boolean()),
  /** The level at which the team last finished this exercise. */
  endedAt: z.optional(z.int()),
});

export const sessionSchema = z.compile(
  z.object({
    id,
    teamId: id,
    date: day,
    plannedMinutes: z.int().check(z.positive()),
    playerCount: z.int().check(z.positive(), z.lte(LIMITS.players.max)),
    seasonWeek: z.int().check(z.positive()),
    status: z.enum(['DRAFT', 'PLANNED', 'DONE']),
    sharedFrom: z.optional(z.string()),
    /** The checksum of the shared file it came from, to notice the same file again. */
    sharedChecksum: z.optional(z.string()),
    ageGroup: ageGroupSchema,
    theme: z.string(),
    kind: z.enum(['TEAM', 'KEEPER']),
    programmeStep: z.optional(programmeStepSchema),
    note: z.optional(note),
    createdAt: instant,
    blocks: z.array(sessionBlockSchema).check(z.minLength(1), z.maxLength(LIMITS.blocks)),
  }),
);

export const scanEntrySchema = z.compile(
  z.object({
    id,
    playerId: id,
    date: day,
    sprint10m: z.number().check(z.positive()),
    agility: z.number().check(z.positive()),
    juggles: z.int().check(z.nonnegative()),
    heightCm: z.optional(z.int().check(z.positive())),
    note,
  }),
);

export const formationSchema = z.object({
  id,
  teamId: id,
  name: nameSchema,
  tokens: z.array(
    z.object({
      playerId: z.optional(id),
      x: fractionSchema,
      y: fractionSchema,
      side: z.enum(['OWN', 'OPP']),
    }),
  ),
  ball: z.optional(z.object({ x: fractionSchema, y: fractionSchema })),
});

export type Player = z.infer<typeof playerSchema>;
export type SessionBlock = z.infer<typeof sessionBlockSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type ScanEntry = z.infer<typeof scanEntrySchema>;
export type Formation = z.infer<typeof formationSchema>;

/** A block as the engine makes it, before it belongs to a saved session. */
export type PlannedBlock = Pick<SessionBlock, 'exerciseId' | 'minutes' | 'level' | 'repeat' | 'endedAt'>;

/** As much of a saved session as the engine needs to build on it. */
export interface EarlierSession extends Pick<Session, 'kind' | 'status' | 'programmeStep'> {
  blocks: readonly Pick<SessionBlock, 'exerciseId' | 'level'>[];
}
