import { ownedVisitPhotos } from '@/data/photos/ownedVisitPhotos';
import { currentOwner } from '@/data/session/sessionStore';
import { readLastSync } from '@/data/visits/exchangeStore';
import { ownedVisits } from '@/data/visits/ownedVisits';
import { hasSyncState, type LocalVisit, readVisits } from '@/data/visits/visitStore';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { QueryRoot } from '@/services/query/queryClient';
import { countRows } from './recordKind';
import { countFailed, countUnsent, queueFailedRecords } from './recordKinds';
import { syncNow } from './startSync.service';

export const BACKUP_KEY = [QueryRoot.visits, 'backup'];

const FAILED_VISITS_LISTED = 5;

/** Such a photo is not sent unless the user takes its visit back, which the Diary offers. */
const IS_DISPLACED = `upload_state = 'pending' AND deleted = 0 AND EXISTS (
  SELECT 1 FROM visits v WHERE v.owner = visit_photos.owner AND v.id = visit_id AND v.deleted = 1)`;

export interface BackupStatus {
  syncedAt: string | null;
  /** Changes of any kind that will be sent unasked. */
  waiting: number;
  /** Those that wait for the user's retry. */
  failed: { visits: number; photos: number; others: number };
  /** The first few visits that failed, or whose photos did. */
  failedVisits: LocalVisit[];
}

export async function readBackupStatus(): Promise<BackupStatus> {
  const owner = currentOwner();
  const [{ syncedAt }, unsent] = await Promise.all([readLastSync(phoneDatabase, owner), countUnsent(owner)]);
  if (unsent === 0)
    return { syncedAt, waiting: 0, failed: { visits: 0, photos: 0, others: 0 }, failedVisits: [] };

  const hasFailed = `AND id IN (
    SELECT id FROM visits WHERE owner = ? AND ${hasSyncState('failed')}
    UNION SELECT visit_id FROM visit_photos WHERE owner = ? AND upload_state = 'failed' AND deleted = 0) LIMIT ?`;
  const [allFailed, visits, photos, displaced, failedVisits] = await Promise.all([
    countFailed(owner),
    ownedVisits.countFailed(phoneDatabase, owner),
    ownedVisitPhotos.countFailed(phoneDatabase, owner),
    countRows(phoneDatabase, 'visit_photos', owner, IS_DISPLACED),
    readVisits(phoneDatabase, owner, hasFailed, owner, owner, FAILED_VISITS_LISTED),
  ]);
  const failed = { visits, photos, others: allFailed - visits - photos };
  return { syncedAt, waiting: unsent - allFailed - displaced, failed, failedVisits };
}

/** Exchanges every kind of record, and gives those that failed another try. */
export async function syncEverything(): Promise<void> {
  await queueFailedRecords(currentOwner());
  await syncNow();
}
