import { type Album, deleteVisitPhoto, getAlbum, putVisitPhoto } from '@castles/core/api/media';
import { CallFailure } from '@/services/api/failure';
import { emitAppEvent } from '@/services/appEvents';
import type { Sql } from '@/services/database/sqlDatabase';
import type { Owner } from '@/data/session/owner';
import type { SyncRun } from '@/data/sync/types';
import type { PhotoFiles, VisitPhoto } from './types';
import { readPhotos } from './photoStore';

/** A photo on a weak signal needs longer than a call's usual 10 s. */
export const TRANSFER_TIMEOUT_MS = 60_000;

const ONE_PHOTO = 'WHERE owner = ? AND id = ?';
const IN_LIST = 'IN (SELECT value FROM json_each(?))';
const IS_DUE = `upload_state = 'pending' AND EXISTS (
  SELECT 1 FROM visits WHERE owner = visit_photos.owner AND id = visit_id AND sync_state = 'synced')`;

type Files = Pick<PhotoFiles, 'read'>;

/** Commits unless the account has gone meanwhile, and tells the screens. */
async function commit({ db, signal }: SyncRun, work: (tx: Sql) => Promise<unknown>): Promise<void> {
  await db.transaction(async (tx) => signal.aborted || work(tx));
  emitAppEvent('visitsChanged', { origin: 'server' });
}

const dropRow = (run: SyncRun, id: string): Promise<void> =>
  commit(run, (tx) => tx.run(`DELETE FROM visit_photos ${ONE_PHOTO}`, run.owner, id));

async function sendDeletions(run: SyncRun): Promise<void> {
  const { db, owner, call } = run;
  const deleted = await db.all<{ id: string }>(
    'SELECT id FROM visit_photos WHERE owner = ? AND deleted = 1',
    owner,
  );
  for (const { id } of deleted) {
    await call(deleteVisitPhoto, { params: { visitPhotoId: id } });
    await dropRow(run, id);
  }
}

/** True if every photo found its visit on this phone. */
async function applyAlbum(tx: Sql, owner: Owner, { photos, removedIds }: Album): Promise<boolean> {
  await tx.run(
    `DELETE FROM visit_photos WHERE owner = ? AND id ${IN_LIST}`,
    owner,
    JSON.stringify(removedIds),
  );

  // Absent but not deleted means that the server lost it: whoever has the file sends it again.
  const lost = `owner = ? AND upload_state = 'done' AND deleted = 0 AND id NOT ${IN_LIST}`;
  const listedIds = JSON.stringify(photos.map(({ id }) => id));
  await tx.run(`DELETE FROM visit_photos WHERE file_name IS NULL AND ${lost}`, owner, listedIds);
  await tx.run(
    `UPDATE visit_photos SET upload_state = 'pending', remote_key = NULL WHERE ${lost}`,
    owner,
    listedIds,
  );

  const removed = new Set(removedIds);
  const kept = photos.filter(({ id }) => !removed.has(id));
  const placedCount = await tx.run(
    `INSERT INTO visit_photos (owner, id, visit_id, added_at, remote_key, upload_state)
     SELECT owner, value ->> 'id', visits.id, value ->> 'addedAt', value ->> 'remoteKey', 'done'
     FROM json_each(?) CROSS JOIN visits WHERE owner = ? AND visits.id = value ->> 'visitId' AND deleted = 0
     ON CONFLICT (owner, id) DO UPDATE
       SET remote_key = excluded.remote_key, upload_state = 'done', upload_error = NULL`,
    JSON.stringify(kept),
    owner,
  );
  return placedCount === kept.length;
}

async function takeAlbum(run: SyncRun): Promise<void> {
  const { db, owner, call } = run;
  const known = await db.first<{ revision: string }>(
    'SELECT revision FROM album_revisions WHERE owner = ?',
    owner,
  );
  const { revision, album } = await call(getAlbum, { query: { revision: known?.revision } });
  if (!album) return;
  await commit(run, async (tx) => {
    const isComplete = await applyAlbum(tx, owner, album);
    await tx.run('DELETE FROM album_revisions WHERE owner = ?', owner);
    if (isComplete) await tx.run('INSERT INTO album_revisions VALUES (?, ?)', owner, revision);
  });
}

const markFailed = (run: SyncRun, id: string, reason: string): Promise<void> =>
  commit(run, (tx) =>
    tx.run(
      `UPDATE visit_photos SET upload_state = 'failed', upload_error = ? ${ONE_PHOTO}`,
      reason,
      run.owner,
      id,
    ),
  );

/** A photo stays pending while it is on its way, so one that a crash cuts off is simply sent again. */
async function upload(
  run: SyncRun,
  files: Files,
  { id, visitId, addedAt, fileName }: VisitPhoto,
): Promise<void> {
  const { owner, call, signal } = run;
  const jpeg = fileName ? await files.read(fileName) : undefined;
  if (!jpeg) return markFailed(run, id, 'file_missing');
  try {
    const request = { params: { visitPhotoId: id }, query: { visitId, addedAt } };
    const { remoteKey } = await call(putVisitPhoto, { ...request, jpeg, timeoutMs: TRANSFER_TIMEOUT_MS });
    await commit(run, async (tx) => {
      await tx.run(
        `UPDATE visit_photos SET upload_state = 'done', remote_key = ? ${ONE_PHOTO}`,
        remoteKey,
        owner,
        id,
      );
      // A backup from just before this upload would have the revision that the phone knows.
      await tx.run('DELETE FROM album_revisions WHERE owner = ?', owner);
    });
  } catch (error) {
    if (!(error instanceof CallFailure) || signal.aborted) throw error;
    // None of these is the photo's fault: a later pass, which syncs the visit first, settles them.
    if (['unauthorized', 'rateLimited'].includes(error.kind) || error.code === 'visit_not_found') throw error;
    if (error.code === 'photo_deleted') return dropRow(run, id);
    await markFailed(run, id, error.code ?? error.kind);
    if (error.isPassing) throw error;
  }
}

/** Sends deletions, takes what other phones changed, and uploads the photos of visits that have synced. */
export async function exchangeAlbum(run: SyncRun, files: Files): Promise<void> {
  await sendDeletions(run);
  await takeAlbum(run);
  for (const { id } of await readPhotos(run.db, run.owner, IS_DUE)) {
    // It may have been deleted while those before it went up.
    const [photo] = await readPhotos(run.db, run.owner, `${IS_DUE} AND id = ?`, id);
    if (photo) await upload(run, files, photo);
  }
}
