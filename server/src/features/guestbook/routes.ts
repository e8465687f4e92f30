import { FREE_CAPS, may } from '@castles/core/access';
import {
  createEntry,
  deleteEntry,
  getEntryOfVisit,
  getGuestbook,
  getOwnEntries,
} from '@castles/core/api/guestbook';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { guestbookEntries } from '../../db/schema/guestbook';
import { notFound } from '../../http/errors';
import { userOf } from '../../http/guard';
import { serve } from '../../http/serve';
import { readBookPage, readLatestEntries, readOwnEntries } from './books';
import { addEntry } from './entries';
import { removeEntries } from './removeEntries';

export function guestbookRoutes(api: FastifyInstance, { db, now }: ServerContext): void {
  serve(api, getGuestbook, async ({ audience, user, params: { monumentId }, query }) => {
    if (!may(audience, 'fullGuestbook')) {
      return {
        ...(await readLatestEntries(db, monumentId, user?.id, FREE_CAPS.guestbookEntries)),
        next: null,
      };
    }
    const page = await readBookPage(db, monumentId, user?.id, query.after);
    return { ...page, hasMore: page.next !== null };
  });

  serve(api, getOwnEntries, async (request) => ({
    entries: await readOwnEntries(db, userOf(request).id, request.params),
  }));

  serve(api, getEntryOfVisit, async (request) => {
    const [entry = null] = await readOwnEntries(db, userOf(request).id, request.params);
    return { entry };
  });

  serve(api, createEntry, (request) =>
    addEntry(db, userOf(request), { ...request.params, ...request.body }, now()),
  );

  serve(api, deleteEntry, async (request) => {
    const isMeant = eq(guestbookEntries.id, request.params.entryId);
    const removed = await db.transaction((tx) => removeEntries(tx, userOf(request).id, isMeant));
    if (removed === 0) throw notFound('entry of yours');
  });
}
