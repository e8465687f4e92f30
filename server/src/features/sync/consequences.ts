/** What a change to visits means for their photos and book entries, and for the record of deletions. */
import type { Visit } from '@castles/core/models/visit';
import { historyOf, withHistory, withNotesForgotten } from '@castles/core/sync/history';
import type { Change } from '@castles/core/sync/merge';
import { isTombstone, pulledVisit, type StoredVisit } from '@castles/core/sync/storedVisit';
import type { Database } from '../../db/database';
import { recordDeletion } from '../deletions/recordDeletion';
import { alignEntriesWithVisits } from '../guestbook/entries';
import { dropPhotos, movePhotosOfMergedVisits, readPhotosOf } from '../media/queries';

/** An app that keeps no history does not say which photos it saw: all of them, unless it has missed an edit. */
export async function nameDeletedPhotos(
  tx: Database,
  userId: string,
  changes: Change[],
  seenSeq: number,
): Promise<void> {
  const deletions = changes.filter(
    ({ sent, before, after }) =>
      !sent.history &&
      isTombstone(after) &&
      before?.deleted === false &&
      (!before.history || before.seq <= seenSeq),
  );
  if (deletions.length === 0) return;
  const photos = await readPhotosOf(
    tx,
    userId,
    deletions.map(({ sent }) => sent.id),
  );
  for (const change of deletions) {
    const deletedPhotos = photos.filter(({ visitId }) => visitId === change.sent.id).map(({ id }) => id);
    change.after = withHistory(change.after, { deletedPhotos });
  }
}

const withoutText = (tombstone: StoredVisit): Visit => withNotesForgotten(pulledVisit(tombstone), () => true);

interface Write {
  /** The stored versions that the write may have replaced. */
  before: readonly StoredVisit[];
  written: readonly StoredVisit[];
}

/** Belongs in the transaction that wrote the visits, which holds the lock on the user's row. */
export async function applyConsequences(
  tx: Database,
  userId: string,
  { before, written }: Write,
): Promise<void> {
  const existing = new Set(before.filter((visit) => !isTombstone(visit)).map(({ id }) => id));
  const tombstones = written.filter(isTombstone);
  await dropPhotos(
    tx,
    userId,
    tombstones.flatMap((tombstone) => historyOf(tombstone).deletedPhotos),
  );
  await recordDeletion(tx, userId, 'visit', tombstones.filter(({ id }) => existing.has(id)).map(withoutText));
  if (written.some(({ duplicate }) => duplicate)) await movePhotosOfMergedVisits(tx, userId);
  if (written.some(({ id }) => existing.has(id))) await alignEntriesWithVisits(tx, userId);
}
