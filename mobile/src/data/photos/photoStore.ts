import { PHOTO_LIMITS } from '@castles/core/api/media';
import { withPhotoAdded } from '@castles/core/sync/edits';
import type { Sql } from '@/services/database/sqlDatabase';
import type { Owner } from '@/data/session/owner';
import { reviseVisits, survivingVisitId } from '@/data/visits/visitStore';
import type { VisitPhoto } from './types';

/** Reads the photos that `clause` picks, oldest first. */
export function readPhotos(
  db: Sql,
  owner: Owner,
  clause: string,
  ...params: string[]
): Promise<VisitPhoto[]> {
  return db.all(
    `SELECT id, visit_id AS visitId, added_at AS addedAt, file_name AS fileName,
       upload_state AS uploadState, upload_error AS uploadError
     FROM visit_photos WHERE owner = ? AND deleted = 0 AND ${clause} ORDER BY added_at, id`,
    owner,
    ...params,
  );
}

export const fileNameOf = (photoId: string): string => `${photoId}.jpg`;

/** Adds photos whose files are written, in their order, for as long as the visit exists and has room. */
export async function addPhotos(
  tx: Sql,
  owner: Owner,
  visitId: string,
  ids: string[],
  now: Date,
): Promise<void> {
  for (const [place, id] of ids.entries()) {
    await tx.run(
      `INSERT INTO visit_photos (owner, id, visit_id, added_at, file_name, upload_state)
       SELECT owner, ?, id, ?, ?, 'pending' FROM visits
       WHERE owner = ? AND id = ? AND deleted = 0
         AND (SELECT count(*) FROM visit_photos WHERE owner = visits.owner AND visit_id = visits.id AND deleted = 0) < ?
       ON CONFLICT DO NOTHING`,
      ...[
        id,
        new Date(now.getTime() + place).toISOString(),
        fileNameOf(id),
        owner,
        visitId,
        PHOTO_LIMITS.perVisit,
      ],
    );
  }
}

/** Adds photos to a visit that other phones may have. This counts as a change to it, later than their deletion. */
export async function attachPhotos(
  tx: Sql,
  owner: Owner,
  visitId: string,
  ids: string[],
  now: Date,
): Promise<void> {
  if (ids.length === 0) return;
  const survivorId = await survivingVisitId(tx, owner, visitId);
  await addPhotos(tx, owner, survivorId, ids, now);
  await reviseVisits(tx, owner, [survivorId], (visit) => withPhotoAdded(visit, now));
}

/** Moves the photos of merged duplicates to the visits that remain, once those are on this phone. */
export async function followMergedVisits(tx: Sql, owner: Owner): Promise<void> {
  await tx.run(
    `UPDATE visit_photos SET visit_id = merged.kept_id FROM merged_visits merged
     WHERE merged.owner = ? AND visit_photos.owner = merged.owner AND visit_id = merged.id
       AND EXISTS (SELECT 1 FROM visits kept WHERE kept.owner = merged.owner AND kept.id = merged.kept_id)`,
    owner,
  );
}

/** The file goes now, and the row once the server has been told: even a failed upload may have arrived. */
export async function markPhotoDeleted(tx: Sql, owner: Owner, id: string): Promise<void> {
  await tx.run('UPDATE visit_photos SET deleted = 1, file_name = NULL WHERE owner = ? AND id = ?', owner, id);
}

/** Without a visit's id, those of all visits. */
export async function queueFailedPhotos(tx: Sql, owner: Owner, visitId?: string): Promise<void> {
  await tx.run(
    `UPDATE visit_photos SET upload_state = 'pending', upload_error = NULL
     WHERE owner = ? AND visit_id = coalesce(?, visit_id) AND upload_state = 'failed'`,
    owner,
    visitId ?? null,
  );
}
