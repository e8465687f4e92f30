import { z } from 'zod';
import { instantSchema, recordIdSchema } from './primitives';
import { requiredText } from './requiredText';

export const ENTRY_MAX_CHARACTERS = 300;
export const entryTextSchema = requiredText(ENTRY_MAX_CHARACTERS);

/** All that a reader learns of an entry and its author. */
export const guestbookEntrySchema = z.object({
  id: z.uuid(),
  monumentId: recordIdSchema,
  userId: z.uuid(),
  displayName: z.string(),
  text: z.string(),
  createdAt: instantSchema,
});
export type GuestbookEntry = z.infer<typeof guestbookEntrySchema>;

export const ownEntrySchema = guestbookEntrySchema.extend({
  visitId: z.uuid(),
  /** A curator hid it from everyone else. */
  isHidden: z.boolean(),
});
export type OwnEntry = z.infer<typeof ownEntrySchema>;
