import { utcStamp } from '@castles/core/sync/versions';
import type { Owner } from '@/data/session/owner';
import type { RecordKind } from '@/data/sync/recordKind';
import { deleteVisits } from '@/data/visits/visitStore';
import type { Sql } from '@/services/database/sqlDatabase';

/** An import that can be undone. Its record never leaves this phone. */
export interface PastImport {
  id: number;
  /** What the user would know it by, such as the file's name. */
  source: string;
  madeAt: string;
  /** How many of its visits are still in the diary. */
  visitCount: number;
}

const IMPORTS_KEPT = 10;

const ITS_VISITS = `json_each(imports.visit_ids)
  CROSS JOIN visits ON visits.owner = imports.owner AND visits.id = value AND visits.deleted = 0`;

/** Newest first. */
export function readImports(db: Sql, owner: Owner): Promise<PastImport[]> {
  return db.all(
    `SELECT imports.id, source, made_at AS madeAt, count(*) AS visitCount FROM imports, ${ITS_VISITS}
     WHERE imports.owner = ? GROUP BY imports.id ORDER BY imports.id DESC`,
    owner,
  );
}

/** Gives the import's id. `now` is the time at which the visits and their photos were added. */
export async function recordImport(
  tx: Sql,
  owner: Owner,
  source: string,
  visitIds: string[],
  now: Date,
): Promise<number | undefined> {
  const made = await tx.first<{ id: number }>(
    'INSERT INTO imports (owner, source, made_at, visit_ids) VALUES (?, ?, ?, ?) RETURNING id',
    ...[owner, source, utcStamp(now), JSON.stringify(visitIds)],
  );
  await tx.run(
    'DELETE FROM imports WHERE id IN (SELECT id FROM imports WHERE owner = ? ORDER BY id DESC LIMIT -1 OFFSET ?)',
    ...[owner, IMPORTS_KEPT],
  );
  return made?.id;
}

export interface UndoneImport {
  removedCount: number;
  /** The user has since edited these or given them a photo, and undoing must not lose that. */
  keptCount: number;
}

export async function undoImport(tx: Sql, owner: Owner, id: number, now: Date): Promise<UndoneImport> {
  const visits = await tx.all<{ id: string; isChanged: number }>(
    `SELECT visits.id, visits.updated_at > made_at OR EXISTS (
       SELECT 1 FROM visit_photos WHERE owner = visits.owner AND visit_id = visits.id AND deleted = 0
         AND unixepoch(added_at) > unixepoch(made_at) + 1
     ) AS isChanged
     FROM imports, ${ITS_VISITS} WHERE imports.owner = ? AND imports.id = ?`,
    ...[owner, id],
  );
  const untouched = visits.filter(({ isChanged }) => !isChanged).map((visit) => visit.id);
  await deleteVisits(tx, owner, untouched, now);
  await tx.run('DELETE FROM imports WHERE owner = ? AND id = ?', owner, id);
  return { removedCount: untouched.length, keptCount: visits.length - untouched.length };
}

export const importRecords: RecordKind = {
  async wipe(tx, owner) {
    await tx.run('DELETE FROM imports WHERE owner = ?', owner);
  },
};
