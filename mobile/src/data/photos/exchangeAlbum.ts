import { deleteVisitPhoto, getAlbum, putVisitPhoto } from '@castles/core/api/media';
import { CallFailure } from '@/services/api/failure';
import { emitAppEvent } from '@/services/appEvents';
import type { Sql } from '@/services/database/sqlDatabase';
import type { SyncRun } from '@/data/sync/types';
import type { PhotoFiles, VisitPhoto } from './types';
import { forgetDeletedPhotos, lostDeletions, readAlbumRevision, storeAlbum } from './albumStore';
import { readPhotos } from './photoStore';

/** A photo on a weak signal needs longer than a call's usual 10 s. */
export const TRANSFER_TIMEOUT_MS = 60_000;

const ONE_PHOTO = 'WHERE owner = ? AND id = ?';
const IS_DUE = `upload_state = 'pending' AND EXISTS (
  SELECT 1 FROM visits WHERE owner = visit_photos.owner AND id = visit_id AND sync_state = 'synced' AND deleted = 0)`;

type Files = Pick<PhotoFiles, 'read'>;

/** Commits unless the account has gone meanwhile, and tells the screens. */
async function commit({ db, signal }: SyncRun, work: (tx: Sql) => Promise<unknown>): Promise<void> {
  await db.transaction(async (tx) => signal.aborted || work(tx));
  emitAppEvent('diaryChanged', undefined);
}

const dropRow = (run: SyncRun, id: string): Promise<void> =>
  commit(run, (tx) => forgetDeletedPhotos(tx, run.owner, [id]));

async function sendDeletion(run: SyncRun, id: string): Promise<void> {
  await run.call(deleteVisitPhoto, { params: { visitPhotoId: id } });
  await dropRow(run, id);
}

async function sendDeletions(run: SyncRun): Promise<void> {
  const query = 'SELECT id FROM visit_photos WHERE owner = ? AND deleted = 1';
  for (const { id } of await run.db.all<{ id: string }>(query, run.owner)) await sendDeletion(run, id);
}

async function takeAlbum(run: SyncRun): Promise<void> {
  const { db, owner, call } = run;
  const { revision, album } = await call(getAlbum, {
    query: { revision: await readAlbumRevision(db, owner) },
  });
  if (!album) return;
  for (const id of await lostDeletions(db, owner, album)) await sendDeletion(run, id);
  await commit(run, (tx) => storeAlbum(tx, owner, album, revision));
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
    if (['unauthorized', 'rateLimited'].includes(error.kind)) throw error;
    if (error.code === 'visit_not_found') return;
    if (error.code === 'photo_deleted') return dropRow(run, id);
    await markFailed(run, id, error.code ?? error.kind);
    if (error.isTemporary) throw error;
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
