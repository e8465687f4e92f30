import { FREE_CAPS, may } from '@castles/core/access';
import { createEntry, deleteEntry, getGuestbook, getOwnEntries } from '@castles/core/api/guestbook';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { userOf } from '../../http/guard';
import { serve } from '../../http/serve';
import { addEntry, readBook, readOwnEntries, removeEntry } from './entries';

export function guestbookRoutes(api: FastifyInstance, { db, now }: ServerContext): void {
  serve(api, getGuestbook, async ({ audience, user, params, query }) => {
    const mayPage = may(audience, 'fullGuestbook');
    const page = mayPage ? query : { size: FREE_CAPS.guestbookEntries };
    const { entries, next } = await readBook(db, params.monumentId, user?.id, page);
    return { entries, hasMore: next !== null, next: mayPage ? next : null };
  });

  serve(api, getOwnEntries, async (request) => ({
    entries: await readOwnEntries(db, request.params.monumentId, userOf(request).id),
  }));

  serve(api, createEntry, (request) =>
    addEntry(db, userOf(request), { ...request.params, ...request.body }, now()),
  );

  serve(api, deleteEntry, (request) => removeEntry(db, userOf(request).id, request.params.entryId));
}
