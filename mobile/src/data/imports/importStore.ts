import { utcStamp } from '@castles/core/sync/versions';
import { markPhotoDeleted } from '@/data/photos/photoStore';
import type { Owner } from '@/data/session/owner';
import type { RecordKind } from '@/data/sync/recordKind';
import { deleteVisits } from '@/data/visits/visitStore';
import type { Sql } from '@/services/database/sqlDatabase';

/** An import that can be undone. Its record never leaves this phone. The counts are of what is still in the diary. */
export interface PastImport {
  id: number;
  /** What the user would know it by, such as the file's name. */
  source: string;
  madeAt: string;
  visitCount: number;
  photoCount: number;
}

const IMPORTS_KEPT = 10;

/** An import's rows that are still in the diary, as `own`. A cross join makes SQLite look each up by its id. */
const rowsOf = (table: string, ids: string): string =>
  `json_each(imports.${ids}) CROSS JOIN ${table} own ON own.owner = imports.owner AND own.id = value AND own.deleted = 0`;
const ITS_VISITS = rowsOf('visits', 'visit_ids');
const ITS_PHOTOS = rowsOf('visit_photos', 'photo_ids');

/** Newest first. */
export async function readImports(db: Sql, owner: Owner): Promise<PastImport[]> {
  const imports = await db.all<PastImport>(
    `SELECT id, source, made_at AS madeAt,
       (SELECT count(*) FROM ${ITS_VISITS}) AS visitCount, (SELECT count(*) FROM ${ITS_PHOTOS}) AS photoCount
     FROM imports WHERE owner = ? ORDER BY id DESC`,
    owner,
  );
  return imports.filter(({ visitCount, photoCount }) => visitCount + photoCount > 0);
}

/** Gives the import's id. `now` is the stamp that its visits were given. */
export async function recordImport(
  tx: Sql,
  owner: Owner,
  { source, visitIds, photoIds }: { source: string; visitIds: string[]; photoIds: string[] },
  now: Date,
): Promise<number | undefined> {
  const made = await tx.first<{ id: number }>(
    'INSERT INTO imports (owner, source, made_at, visit_ids, photo_ids) VALUES (?, ?, ?, ?, ?) RETURNING id',
    ...[owner, source, utcStamp(now), JSON.stringify(visitIds), JSON.stringify(photoIds)],
  );
  await tx.run(
    'DELETE FROM imports WHERE id IN (SELECT id FROM imports WHERE owner = ? ORDER BY id DESC LIMIT -1 OFFSET ?)',
    ...[owner, IMPORTS_KEPT],
  );
  return made?.id;
}

export interface UndoneImport {
  removedCount: number;
  /** The user has since edited these visits or given them a photo, and undoing must not lose that. */
  keptCount: number;
}

export async function undoImport(tx: Sql, owner: Owner, id: number, now: Date): Promise<UndoneImport> {
  const select = <Row>(columns: string, rows: string): Promise<Row[]> =>
    tx.all(
      `SELECT own.id, ${columns} FROM imports, ${rows} WHERE imports.owner = ? AND imports.id = ?`,
      owner,
      id,
    );

  const visits = await select<{ id: string; isChanged: number }>(
    'updated_at > made_at AS isChanged',
    ITS_VISITS,
  );
  const kept = new Set(visits.filter(({ isChanged }) => isChanged).map((visit) => visit.id));
  const untouched = visits.map((visit) => visit.id).filter((visitId) => !kept.has(visitId));
  await deleteVisits(tx, owner, untouched, now);
  for (const photo of await select<{ id: string; visitId: string }>('visit_id AS visitId', ITS_PHOTOS))
    if (!kept.has(photo.visitId)) await markPhotoDeleted(tx, owner, photo.id);

  await tx.run('DELETE FROM imports WHERE owner = ? AND id = ?', owner, id);
  return { removedCount: untouched.length, keptCount: kept.size };
}

export const importRecords: RecordKind = {
  async wipe(tx, owner) {
    await tx.run('DELETE FROM imports WHERE owner = ?', owner);
  },
};
