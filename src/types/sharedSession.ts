import { z } from 'zod';
import { LIMITS } from './limits';
import { nameSchema } from './fields';
import { sessionBlockSchema, sessionSchema } from './records';

const sharedBlockSchema = sessionBlockSchema.pick({
  exerciseId: true,
  minutes: true,
  level: true,
  notes: true,
});

/** All that a shared file holds. Parsing drops every other field, so nothing else can leave the device. */
export const sharedSessionSchema = sessionSchema
  .pick({
    kind: true,
    ageGroup: true,
    playerCount: true,
    plannedMinutes: true,
    programmeStep: true,
    note: true,
  })
  .extend({
    sender: nameSchema,
    theme: z.string().max(LIMITS.noteLength),
    blocks: z.array(sharedBlockSchema).min(1).max(LIMITS.blocks),
  });

export type SharedSession = z.infer<typeof sharedSessionSchema>;
export type SharedBlock = z.infer<typeof sharedBlockSchema>;

/** Also registered with both systems in app.json. */
export const SESSION_FILE = {
  extension: 'yftsession',
  mimeType: 'application/vnd.youthfootballtraining.session',
  UTI: 'org.youthfootballtraining.session',
} as const;
