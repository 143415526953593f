import { z } from 'zod';
import { fractionSchema } from './fields';

const place = { x: fractionSchema, y: fractionSchema };
const span = { ...place, x2: fractionSchema, y2: fractionSchema };

/** Blue and red are the sides, yellow a joker, green a keeper and black the coach. */
const discColorSchema = z.enum(['blue', 'red', 'yellow', 'green', 'black']);
const coneColorSchema = z.enum(['orange', 'yellow', 'blue', 'red']);
const lineStyleSchema = z.enum(['RUN', 'PASS', 'DRIBBLE']);
const shortLabel = z.string().min(1).max(2);

const boardItemSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('PLAYER'), ...place, color: discColorSchema, label: shortLabel }),
  z.strictObject({ type: z.literal('CONE'), ...place, color: coneColorSchema }),
  z.strictObject({ type: z.literal('BALL'), ...place, color: z.literal('white') }),
  // The two points are the posts.
  z.strictObject({ type: z.literal('GOAL'), ...span, color: z.literal('white') }),
  z.strictObject({
    type: z.literal('LINE'),
    ...span,
    color: z.literal('black'),
    lineStyle: lineStyleSchema,
    label: shortLabel.optional(),
  }),
]);

/** A shaded area between two opposite corners, or a dividing line when it has no depth. */
const zoneSchema = z.strictObject({ ...span, label: z.string().min(1).max(14).optional() });

export const boardSchema = z.strictObject({
  instruction: z.string().min(1),
  lengthPaces: z.int().positive(),
  widthPaces: z.int().positive(),
  zones: z.array(zoneSchema).optional(),
  items: z.array(boardItemSchema).min(1),
});

export type DiscColor = z.infer<typeof discColorSchema>;
export type LineStyle = z.infer<typeof lineStyleSchema>;
export type BoardItem = z.infer<typeof boardItemSchema>;
export type BoardJson = z.infer<typeof boardSchema>;
