import type { SentVisit } from '@castles/core/api/sync';
import { readSentVisit } from '@castles/core/sync/admission';
import { type Merge, mergeVisits } from '@castles/core/sync/merge';
import { daysAffectedBy, settleDays } from '@castles/core/sync/sameDay';
import type { StoredVisit } from '@castles/core/sync/storedVisit';
import { isSameVersion } from '@castles/core/sync/versions';
import type { ServerContext } from '../../context';
import { Refusal } from '../../http/errors';
import { offlineAllowance } from '../billing/offlineAllowance';
import { readPositions } from '../catalogue/positions';
import { applyConsequences, nameDeletedPhotos } from './consequences';
import type { Head } from './cursor';
import { readDiarySize, sizeAfter, withinLimits } from './diarySize';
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

    const stored = await readByIds(
      tx,
      userId,
      batch.map(({ id }) => id),
    );
    const hasManual = [...batch, ...stored].some(({ method }) => method === 'manual');
    const wasEntitled = hasManual ? await offlineAllowance(tx, userId, now()) : () => false;
    const merge = mergeVisits(batch, stored, { now: now(), seenSeq, monuments, wasEntitled });
    await nameDeletedPhotos(tx, userId, merge.changes, seenSeq);

    const sameDays = await readByDays(tx, userId, daysAffectedBy(merge.changes));
    const sizeBefore = await readDiarySize(tx, userId);
    const { changes, rejected } = withinLimits(merge.changes, sizeBefore, sameDays);
    const written = settleDays(changes, sameDays);

    const sentById = new Map(changes.map(({ sent }) => [sent.id, sent]));
    const own: StoredVisit[] = [];
    const altered: StoredVisit[] = [];
    for (const visit of written) {
      const sent = sentById.get(visit.id);
      (sent && isSameVersion(visit, sent) ? own : altered).push(visit);
    }

    let head = locked;
    if (written.length > 0) {
      const before = [...stored, ...sameDays];
      const size = sizeAfter(sizeBefore, written, before);
      head = await writeVisits(tx, userId, locked, [...own, ...altered], {
        areAllNew: before.length === 0,
        size,
      });
      await applyConsequences(tx, userId, { before, written });
    }
    return {
      head,
      upheld: merge.upheld.filter(({ id }) => !altered.some((visit) => visit.id === id)),
      rejected: [...merge.rejected, ...rejected],
      own: { afterSeq: locked.counter, lastSeq: locked.counter + own.length },
    };
  });
}

/** Repeats deletions that a restored backup lacks. `tombstones` is what `applyConsequences` recorded. */
export async function deleteVisitsAgain(
  context: ServerContext,
  userId: string,
  tombstones: unknown[],
): Promise<void> {
  await pushVisits(
    context,
    userId,
    tombstones.flatMap((tombstone) => readSentVisit(tombstone) ?? []),
    0,
  );
}
