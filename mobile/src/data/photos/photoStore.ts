import { PHOTO_LIMITS } from '@castles/core/api/media';
import type { Sql } from '@/services/database/sqlDatabase';
import type { Owner } from '@/data/session/owner';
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

export async function countPhotos(
  db: Sql,
  owner: Owner,
  visitIds: string[],
): Promise<Map<string, { photoCount: number; hasFailedPhoto: boolean }>> {
  const rows = await db.all<{ id: string; photoCount: number; failed: number }>(
    `SELECT visit_id AS id, count(*) AS photoCount, max(upload_state = 'failed') AS failed FROM visit_photos
     WHERE owner = ? AND visit_id IN (SELECT value FROM json_each(?)) AND deleted = 0 GROUP BY visit_id`,
    owner,
    JSON.stringify(visitIds),
  );
  return new Map(rows.map(({ id, photoCount, failed }) => [id, { photoCount, hasFailedPhoto: failed > 0 }]));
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

/** The file goes now, and the row once the server has been told: even a failed upload may have arrived. */
export async function markPhotoDeleted(tx: Sql, owner: Owner, id: string): Promise<void> {
  await tx.run('UPDATE visit_photos SET deleted = 1, file_name = NULL WHERE owner = ? AND id = ?', owner, id);
}

export async function queueFailedPhotos(tx: Sql, owner: Owner, visitId: string): Promise<void> {
  await tx.run(
    `UPDATE visit_photos SET upload_state = 'pending', upload_error = NULL
     WHERE owner = ? AND visit_id = ? AND upload_state = 'failed'`,
    owner,
    visitId,
  );
}
