import { z } from 'zod';
import { privateText, textSchema } from '../textRules';
import { latSchema, lonSchema, recordIdSchema } from './primitives';

export const MISTAKE_KINDS = ['position', 'closed', 'gone', 'other'] as const;
export type MistakeKind = (typeof MISTAKE_KINDS)[number];

export const MISTAKE_NOTE = privateText(500);

/** Far more than it takes to tell the curator. */
export const MAX_OPEN_MISTAKES_A_MONUMENT = 100;

/** What a visitor found wrong with a monument, or with a place beside it. */
export const mistakeSchema = z.object({
  /** Made by the phone, so that sending it again changes nothing. */
  id: z.uuid(),
  monumentId: recordIdSchema,
  poiId: recordIdSchema.optional(),
  kind: z.enum(MISTAKE_KINDS),
  note: textSchema(MISTAKE_NOTE).default(''),
  /** The right position, if the visitor stands there and has agreed to send it. */
  position: z.object({ lat: latSchema, lon: lonSchema, accuracyM: z.number().nullable() }).optional(),
});
export type Mistake = z.infer<typeof mistakeSchema>;
