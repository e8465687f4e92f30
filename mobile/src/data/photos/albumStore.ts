import { type Album, PHOTO_LIMITS } from '@castles/core/api/media';
import type { Owner } from '@/data/session/owner';
import type { Sql } from '@/services/database/sqlDatabase';
import { followMergedVisits } from './photoStore';

const IN_LIST = 'IN (SELECT value FROM json_each(?))';

const idsIn = ({ photos }: Album): string => JSON.stringify(photos.map(({ id }) => id));

export async function readAlbumRevision(db: Sql, owner: Owner): Promise<string | undefined> {
  const query = 'SELECT revision FROM album_revisions WHERE owner = ?';
  return (await db.first<{ revision: string }>(query, owner))?.revision;
}

/** For photos that the server knows to be deleted. Only their ids stay. */
export async function forgetDeletedPhotos(tx: Sql, owner: Owner, ids: string[]): Promise<void> {
  const params = [owner, JSON.stringify(ids)];
  await tx.run(`DELETE FROM visit_photos WHERE owner = ? AND id ${IN_LIST}`, ...params);
  await tx.run(
    'INSERT OR IGNORE INTO deleted_photos (owner, id) SELECT ?, value FROM json_each(?)',
    ...params,
  );
}

/** The photos of the album that this phone knows to have been deleted. */
async function deletedAmong(db: Sql, owner: Owner, album: Album): Promise<string[]> {
  const query = `SELECT id FROM deleted_photos WHERE owner = ? AND id ${IN_LIST}`;
  return (await db.all<{ id: string }>(query, owner, idsIn(album))).map(({ id }) => id);
}

/** The deletions that this phone knows of and the server has lost, as with a restored backup. */
export async function lostDeletions(db: Sql, owner: Owner, album: Album): Promise<string[]> {
  // A full list has dropped its oldest ids on purpose.
  if (album.removedIds.length >= PHOTO_LIMITS.perAccount) return deletedAmong(db, owner, album);
  const query = `SELECT id FROM deleted_photos WHERE owner = ? AND id NOT ${IN_LIST}`;
  return (await db.all<{ id: string }>(query, owner, JSON.stringify(album.removedIds))).map(({ id }) => id);
}

/** Absent but not deleted means that the server lost it: whoever has the file sends it again. */
async function queueLostPhotos(tx: Sql, owner: Owner, album: Album): Promise<void> {
  const isLost = `owner = ? AND upload_state = 'done' AND deleted = 0 AND id NOT ${IN_LIST}`;
  const params = [owner, idsIn(album)];
  await tx.run(`DELETE FROM visit_photos WHERE file_name IS NULL AND ${isLost}`, ...params);
  await tx.run(
    `UPDATE visit_photos SET upload_state = 'pending', remote_key = NULL WHERE ${isLost}`,
    ...params,
  );
}

/** Makes the phone's photos agree with the server's list. Its revision is kept once every photo has found its visit. */
export async function storeAlbum(tx: Sql, owner: Owner, album: Album, revision: string): Promise<void> {
  await forgetDeletedPhotos(tx, owner, album.removedIds);
  await queueLostPhotos(tx, owner, album);
  const deleted = new Set(await deletedAmong(tx, owner, album));
  const kept = album.photos.filter(({ id }) => !deleted.has(id));
  const placedCount = await tx.run(
    `INSERT INTO visit_photos (owner, id, visit_id, added_at, remote_key, upload_state)
     SELECT owner, photo.value ->> 'id', visits.id, photo.value ->> 'addedAt', photo.value ->> 'remoteKey', 'done'
     FROM json_each(?) photo CROSS JOIN visits
     WHERE owner = ? AND visits.id = photo.value ->> 'visitId'
       AND photo.value ->> 'id' NOT IN (SELECT value FROM json_each(history, '$.deletedPhotos'))
     ON CONFLICT (owner, id) DO UPDATE
       SET visit_id = excluded.visit_id, remote_key = excluded.remote_key, upload_state = 'done', upload_error = NULL`,
    JSON.stringify(kept),
    owner,
  );
  await followMergedVisits(tx, owner);
  await tx.run('DELETE FROM album_revisions WHERE owner = ?', owner);
  if (placedCount === kept.length) {
    await tx.run('INSERT INTO album_revisions (owner, revision) VALUES (?, ?)', owner, revision);
  }
}
