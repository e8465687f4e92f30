import { z } from 'zod';
import { userText } from '../text';
import { instantSchema, latSchema, lonSchema, recordIdSchema } from './primitives';

export const VISIT_METHODS = ['gps', 'manual'] as const;
export const NOTE_MAX_CHARACTERS = 500;

export const visitSchema = z.object({
  id: z.uuid(),
  monumentId: recordIdSchema,
  visitedAt: instantSchema,
  method: z.enum(VISIT_METHODS),
  lat: latSchema.nullish(),
  lon: lonSchema.nullish(),
  accuracyM: z.number().nonnegative().nullish(),
  note: userText(NOTE_MAX_CHARACTERS).nullish(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
});
export type Visit = z.infer<typeof visitSchema>;

export type SyncState = 'pending' | 'synced' | 'failed';
