import { z } from 'zod';
import { ENTRY_RULE, guestbookEntrySchema, ownEntrySchema } from '../models/guestbook';
import { recordIdSchema } from '../models/primitives';
import { textSchema } from '../textRules';
import type { Endpoint } from './endpoint';
import { nextPageSchema, pageQuerySchema } from './paging';

const params = z.object({ monumentId: recordIdSchema });

export const getGuestbook = {
  method: 'GET',
  path: '/guestbook/:monumentId',
  summary: "A monument's visitors' book, newest first. Without Premium: the latest five, whatever the query",
  access: 'browse',
  params,
  query: pageQuerySchema,
  reply: z.object({
    entries: z.array(guestbookEntrySchema),
    /** Whether the book goes on. `next` leads there only with Premium. */
    hasMore: z.boolean(),
    next: nextPageSchema,
  }),
} satisfies Endpoint;

/** Phones of the first release ask this. */
export const getOwnEntries = {
  method: 'GET',
  path: '/guestbook/:monumentId/mine',
  summary: "The caller's own entries in a book, with their visits",
  access: 'writeGuestbook',
  params,
  reply: z.object({ entries: z.array(ownEntrySchema) }),
} satisfies Endpoint;

export const getEntryOfVisit = {
  method: 'GET',
  path: '/me/entries/:visitId',
  summary: "The entry of one of the caller's visits, in whichever book it is",
  access: 'writeGuestbook',
  params: z.object({ visitId: z.uuid() }),
  reply: z.object({ entry: ownEntrySchema.nullable() }),
} satisfies Endpoint;

export const EntryRefusal = {
  noSuchVisit: 'no_such_visit',
  alreadyWritten: 'already_written',
  hidden: 'hidden_by_curator',
  bookFull: 'book_full',
  dayFull: 'day_full',
  accountFull: 'account_full',
} as const;

export const createEntry = {
  method: 'POST',
  path: '/guestbook/:monumentId',
  summary:
    'Write the entry for one of your synced visits. 404 no_such_visit; 409 already_written, hidden_by_curator or a limit',
  access: 'writeGuestbook',
  params,
  body: z.object({ visitId: z.uuid(), text: textSchema(ENTRY_RULE) }),
  reply: guestbookEntrySchema,
} satisfies Endpoint;

export const deleteEntry = {
  method: 'DELETE',
  path: '/guestbook/:monumentId/:entryId',
  summary: 'Delete your own entry',
  access: 'writeGuestbook',
  params: params.extend({ entryId: z.uuid() }),
} satisfies Endpoint;
