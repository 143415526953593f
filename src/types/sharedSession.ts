import * as z from 'zod/mini';
import { LIMITS } from './limits';
import { nameSchema } from './fields';
import { sessionBlockSchema, sessionSchema } from './records';

const sharedBlockSchema = z.pick(sessionBlockSchema, {
  exerciseId: true,
  minutes: true,
  level: true,
  notes: true,
});

/** All that a shared file holds. Parsing drops every other field, so nothing else can leave the device. */
export const sharedSessionSchema = z.extend(
  z.pick(sessionSchema, {
    kind: true,
    ageGroup: true,
    playerCount: true,
    plannedMinutes: true,
    programmeStep: true,
    note: true,
  }),
  {
    sender: nameSchema,
    theme: z.string().check(z.maxLength(LIMITS.noteLength)),
    blocks: z.array(sharedBlockSchema).check(z.minLength(1), z.maxLength(LIMITS.blocks)),
  },
);

export type SharedSession = z.infer<typeof sharedSessionSchema>;
export type SharedBlock = z.infer<typeof sharedBlockSchema>;

/** Also registered with both systems in app.json. */
export const SESSION_FILE = {
  extension: 'yftsession',
  mimeType: 'application/vnd.youthfootballtraining.session',
  UTI: 'org.youthfootballtraining.session',
} as const;
