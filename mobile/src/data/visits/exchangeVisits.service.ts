import { MAX_VISITS_PER_CALL, type SyncReply, syncVisits } from '@castles/core/api/sync';
import { type Visit, VISIT_FIELD_LIST } from '@castles/core/models/visit';
import { trustedNow } from '@/data/sync/trustedTime';
import type { SyncRun } from '@/data/sync/types';
import { emitAppEvent } from '@/services/appEvents';
import { readLastSync, readPending, storeReply } from './exchangeStore';

interface CallUnderWay {
  sent: Visit[];
  reply: Promise<SyncReply>;
}

/**
 * Sends what is pending and takes what is new, until neither is left. It may be cut off at any point.
 * One call is under way at a time; meanwhile the last reply is stored and the next batch is read.
 */
export async function exchangeVisits(
  { db, owner, call, signal }: SyncRun,
  { pageSize = MAX_VISITS_PER_CALL }: { pageSize?: number } = {},
): Promise<void> {
  function startCall(cursor: string | null, sent: Visit[]): CallUnderWay {
    const reply = call(syncVisits, {
      body: { cursor, visits: sent, limit: pageSize, replica: true, knownFields: VISIT_FIELD_LIST.length },
      signal,
    });
    // A failure is met when the reply is awaited.
    reply.catch(() => undefined);
    return { sent, reply };
  }

  let { cursor } = await readLastSync(db, owner);
  let hasMore = true;
  let next: CallUnderWay | undefined;
  while (!signal.aborted) {
    const sent: Visit[] = next?.sent ?? (await readPending(db, owner, pageSize));
    if (!next && !hasMore && sent.length === 0) return;
    const current: CallUnderWay = next ?? startCall(cursor, sent);
    const following = sent.length === pageSize ? await readPending(db, owner, pageSize, sent) : [];
    const reply = await current.reply;
    const isDownloading = reply.more && sent.length === 0;
    next =
      !reply.reset && (isDownloading || following.length > 0)
        ? startCall(reply.cursor, following)
        : undefined;
    await db.transaction(async (tx) => {
      if (!signal.aborted) await storeReply(tx, owner, sent, reply, trustedNow());
    });
    if (sent.length + reply.visits.length > 0) {
      emitAppEvent('diaryChanged', undefined);
      emitAppEvent('visitsExchanged', { pulled: reply.visits });
    }
    cursor = reply.cursor;
    hasMore = reply.more;
  }
}
