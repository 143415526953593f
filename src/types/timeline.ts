import * as z from 'zod/mini';

const ms = z.number().check(z.nonnegative());

/** A block of a session or a half of a match. Times are in milliseconds. */
const partSchema = z.object({
  id: z.string(),
  planned: z.number().check(z.positive()),
  added: ms,
  /** Where its clock stands. */
  elapsed: ms,
  /** All the time it has run, which is more than `elapsed` when it was played again. */
  played: ms,
});

export const timelineSchema = z
  .object({
    parts: z.array(partSchema).check(z.minLength(1)),
    /** The current part, or the number of parts when it is over. */
    index: z.int().check(z.nonnegative()),
    /** The moment at which the parts stood as they do. Null while the clock is stopped. */
    since: z.nullable(z.number()),
    /** The clock stops at the start of each further part. */
    waits: z.boolean(),
  })
  .check(z.refine(({ parts, index }) => index <= parts.length, { path: ['index'] }));

export const liveRunSchema = z.object({
  teamId: z.string(),
  sessionId: z.string(),
  startedAt: z.number(),
  timeline: timelineSchema,
});

export const liveOptionsSchema = z.object({ waits: z.boolean() });

export type Part = z.infer<typeof partSchema>;
export type Timeline = z.infer<typeof timelineSchema>;
export type LiveRun = z.infer<typeof liveRunSchema>;

/** One blast, or the three that end a session or a match. */
export type WhistleCall = 'BLAST' | 'FULL_TIME';
