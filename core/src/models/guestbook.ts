import { z } from 'zod';
import { publicText } from '../textRules';
import { instantSchema, recordIdSchema } from './primitives';

export const ENTRY_RULE = publicText(300);

/** How many entries one author may have. */
export const ENTRY_LIMITS = { perBook: 20, perDay: 100, perAccount: 5000 } as const;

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
