import type { SentVisit } from '@castles/core/api/sync';
import { isAsSent, type Merge, mergeVisits } from '@castles/core/sync/merge';
import { daysAffectedBy, settleDays } from '@castles/core/sync/sameDay';
import type { StoredVisit } from '@castles/core/sync/storedVisit';
import type { ServerContext } from '../../context';
import { Refusal } from '../../http/errors';
import { entitlementHistory } from '../billing/periods';
import { readPositions } from '../catalogue/positions';
import { alignEntriesWithVisits } from '../guestbook/entries';
import { dropPhotosOfVisits } from '../media/queries';
import type { Head } from './cursor';
import { lockHead, readByDays, readByIds } from './queries';
import { writeVisits } from './writeVisits';

export interface Pushed extends Pick<Merge, 'upheld' | 'rejected'> {
  head: Head;
  /** The changes after `afterSeq` and up to `lastSeq` are the sender's own, stored exactly as sent. */
  own: { afterSeq: number; lastSeq: number };
}

/** Merges a batch into the user's visits, in one transaction. */
export async function pushVisits(
  { db, now }: ServerContext,
  userId: string,
  batch: readonly SentVisit[],
  seenSeq: number,
): Promise<Pushed> {
  const monuments = await readPositions(db);
  return db.transaction(async (tx) => {
    const locked = await lockHead(tx, userId);
    if (!locked) throw new Refusal(401, 'unauthorized', 'The account has been deleted');

    const ids = [...new Set(batch.map(({ id }) => id))];
    const stored = await readByIds(tx, userId, ids);
    const hasManual = [...batch, ...stored].some(({ method }) => method === 'manual');
    const { changes, upheld, rejected } = mergeVisits(batch, stored, {
      now: now(),
      seenSeq,
      monuments,
      wasEntitled: hasManual ? await entitlementHistory(tx, userId) : () => false,
    });
    const sameDays = await readByDays(tx, userId, daysAffectedBy(changes));
    const written = settleDays(changes, sameDays, seenSeq);

    const sentById = new Map(changes.map(({ sent }) => [sent.id, sent]));
    const own: StoredVisit[] = [];
    const altered: StoredVisit[] = [];
    for (const visit of written) {
      const sent = sentById.get(visit.id);
      (sent && isAsSent(visit, sent) ? own : altered).push(visit);
    }
    const areAllNew = stored.length + sameDays.length === 0;
    const head =
      written.length > 0
        ? await writeVisits(tx, userId, locked, [...own, ...altered], { areAllNew })
        : locked;

    const edits = changes.filter(({ before }) => before && !before.deleted);
    if (edits.length > 0) {
      const deletedIds = edits.flatMap(({ after }) => (after.deleted ? after.id : []));
      await dropPhotosOfVisits(tx, userId, deletedIds);
      await alignEntriesWithVisits(tx, userId);
    }
    return {
      head,
      upheld,
      rejected,
      own: { afterSeq: locked.counter, lastSeq: locked.counter + own.length },
    };
  });
}
