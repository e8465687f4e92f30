import { FREE_CAPS } from '@castles/core/access';
import { type MonumentDetail, monumentDetailSchema } from '@castles/core/api/monument';
import type { Language } from '@castles/core/models/primitives';
import type { Owner } from '@/data/session/owner';
import type { Sql } from '@/services/database/sqlDatabase';

export interface SavedDetail {
  detail: MonumentDetail;
  /** The language that it was asked for in. Null for a copy that an earlier release saved. */
  language: Language | null;
  savedAt: string;
}

/** One in an older version's format counts as none. */
export async function readSavedDetail(db: Sql, owner: Owner, id: string): Promise<SavedDetail | null> {
  const row = await db.first<Omit<SavedDetail, 'detail'> & { detail: string }>(
    'SELECT detail, language, saved_at AS savedAt FROM saved_details WHERE owner = ? AND monument_id = ?',
    owner,
    id,
  );
  const detail = row && monumentDetailSchema.safeParse(JSON.parse(row.detail)).data;
  return detail ? { ...row, detail } : null;
}

export async function saveDetail(
  db: Sql,
  owner: Owner,
  id: string,
  { detail, language }: Omit<SavedDetail, 'savedAt'>,
): Promise<void> {
  await db.run(
    'INSERT OR REPLACE INTO saved_details (owner, monument_id, detail, language, saved_at) VALUES (?, ?, ?, ?, ?)',
    owner,
    id,
    JSON.stringify(detail),
    language,
    new Date().toISOString(),
  );
}

const OF_THESE = 'owner = ? AND monument_id IN (SELECT value FROM json_each(?))';

export async function deleteSavedDetails(tx: Sql, owner: Owner, ids: readonly string[]): Promise<void> {
  await tx.run(`DELETE FROM saved_details WHERE ${OF_THESE}`, owner, JSON.stringify(ids));
}

export interface CopySummary extends Omit<SavedDetail, 'detail'> {
  id: string;
  bytes: number;
  /** Those that Monument Detail shows before the gallery is opened. */
  firstPhotoIds: string[];
}

/** Of the copies that have the Premium parts. */
export async function readCopySummaries(
  db: Sql,
  owner: Owner,
  ids: readonly string[],
): Promise<CopySummary[]> {
  const rows = await db.all<Omit<CopySummary, 'firstPhotoIds'> & { photoIds: string }>(
    `SELECT monument_id AS id, language, saved_at AS savedAt, length(CAST(detail AS BLOB)) AS bytes,
       (SELECT json_group_array(json_extract(value, '$.id')) FROM json_each(detail, '$.photos') WHERE key < ?) AS photoIds
     FROM saved_details WHERE ${OF_THESE} AND json_extract(detail, '$.isComplete')`,
    FREE_CAPS.galleryPhotos,
    owner,
    JSON.stringify(ids),
  );
  return rows.map(({ photoIds, ...row }) => ({ ...row, firstPhotoIds: JSON.parse(photoIds) as string[] }));
}
