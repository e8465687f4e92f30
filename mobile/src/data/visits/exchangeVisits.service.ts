import {
  MAX_VISITS_PER_CALL,
  type PulledVisit,
  type SentVisit,
  type SyncReply,
  syncVisits,
} from '@castles/core/api/sync';
import type { SyncRun } from '@/data/sync/types';
import { readPending, readSyncMark, storeReply } from './exchangeStore';

export interface ExchangeOptions {
  /** Visits each way in one call. */
  pageSize?: number;
  /** Called after each commit that changed a visit. */
  onChanged?: (pulled: readonly PulledVisit[]) => void;
}

interface Trip {
  sent: SentVisit[];
  reply: Promise<SyncReply>;
}

/**
 * Sends what is pending and takes what is new, until neither is left. It may be cut off at any point.
 * One call is under way at a time; meanwhile the last reply is stored and the next batch is read.
 */
export async function exchangeVisits(
  { db, owner, call, signal }: SyncRun,
  { pageSize = MAX_VISITS_PER_CALL, onChanged }: ExchangeOptions = {},
): Promise<void> {
  function setOff(cursor: string | null, sent: SentVisit[]): Trip {
    const reply = call(syncVisits, {
      body: { cursor, visits: sent, limit: pageSize, replica: true },
      signal,
    });
    // A failure is met when the reply is awaited.
    reply.catch(() => undefined);
    return { sent, reply };
  }

  let { cursor } = await readSyncMark(db, owner);
  let hasMore = true;
  let next: Trip | undefined;
  while (!signal.aborted) {
    const sent: SentVisit[] = next?.sent ?? (await readPending(db, owner, pageSize));
    if (!next && !hasMore && sent.length === 0) return;
    const trip: Trip = next ?? setOff(cursor, sent);
    const following = sent.length === pageSize ? await readPending(db, owner, pageSize, sent) : [];
    const reply = await trip.reply;
    const isDownloading = reply.more && sent.length === 0;
    next =
      !reply.reset && (isDownloading || following.length > 0) ? setOff(reply.cursor, following) : undefined;
    await db.transaction(async (tx) => {
      if (!signal.aborted) await storeReply(tx, owner, sent, reply, new Date());
    });
    if (sent.length + reply.visits.length > 0) onChanged?.(reply.visits);
    cursor = reply.cursor;
    hasMore = reply.more;
  }
}
