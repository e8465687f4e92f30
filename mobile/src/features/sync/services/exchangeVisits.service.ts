import {
  MAX_VISITS_PER_CALL,
  type PulledVisit,
  type SentVisit,
  type SyncReply,
  syncVisits,
} from '@castles/core/api/sync';
import type { SyncRun } from '../types';
import { readPending, readSyncMark, storeReply } from './exchangeStore';

export interface ExchangeOptions {
  /** Visits each way in one call. */
  pageSize?: number;
  /** Called after each commit that changed a visit. */
  onChanged?: (pulled: readonly PulledVisit[]) => void;
}

/** Sends what is pending and takes what is new, until neither is left. It may be cut off at any point. */
export async function exchangeVisits(
  { db, owner, call, signal }: SyncRun,
  { pageSize = MAX_VISITS_PER_CALL, onChanged }: ExchangeOptions = {},
): Promise<void> {
  const ask = (cursor: string | null, visits: SentVisit[]): Promise<SyncReply> =>
    call(syncVisits, { body: { cursor, visits, limit: pageSize, replica: true }, signal });

  let { cursor } = await readSyncMark(db, owner);
  let hasMore = true;
  let nextPage: Promise<SyncReply> | undefined;
  while (!signal.aborted) {
    const visits: SentVisit[] = nextPage ? [] : await readPending(db, owner, pageSize);
    if (!hasMore && visits.length === 0) return;
    const reply: SyncReply = await (nextPage ?? ask(cursor, visits));
    // In a plain download the next page travels while this one is stored. Its failure is met when it is awaited.
    nextPage = reply.more && !reply.reset && visits.length === 0 ? ask(reply.cursor, []) : undefined;
    nextPage?.catch(() => undefined);
    await db.transaction(async (tx) => {
      if (!signal.aborted) await storeReply(tx, owner, visits, reply, new Date());
    });
    if (visits.length + reply.visits.length > 0) onChanged?.(reply.visits);
    cursor = reply.cursor;
    hasMore = reply.more;
  }
}
