import { MAX_VISITS_PER_CALL, type PulledVisit, syncVisits } from '@castles/core/api/sync';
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
  let { cursor } = await readSyncMark(db, owner);
  let hasMore = true;
  while (!signal.aborted) {
    const visits = await readPending(db, owner, pageSize);
    if (!hasMore && visits.length === 0) return;
    const reply = await call(syncVisits, {
      body: { cursor, visits, limit: pageSize, replica: true },
      signal,
    });
    await db.transaction(async (tx) => {
      if (!signal.aborted) await storeReply(tx, owner, visits, reply, new Date());
    });
    if (visits.length + reply.visits.length > 0) onChanged?.(reply.visits);
    cursor = reply.cursor;
    hasMore = reply.more;
  }
}
