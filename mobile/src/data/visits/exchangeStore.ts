import type { PulledVisit, SentVisit, SyncReply } from '@castles/core/api/sync';
import type { Sql } from '@/services/database/sqlDatabase';
import type { Owner } from '@/data/session/owner';
import { putVisits, VISIT_FIELDS } from './visitStore';

const HAS_PHOTOS = `EXISTS (
  SELECT 1 FROM visit_photos p WHERE p.owner = visits.owner AND p.visit_id = visits.id AND p.deleted = 0)`;

export interface SyncMark {
  cursor: string | null;
  syncedAt: string | null;
}

export async function readSyncMark(db: Sql, owner: Owner): Promise<SyncMark> {
  const sql = 'SELECT cursor, synced_at AS syncedAt FROM visit_cursors WHERE owner = ?';
  return (await db.first<SyncMark>(sql, owner)) ?? { cursor: null, syncedAt: null };
}

/** Deletions come first, so that a visit recorded again is not taken for a duplicate of the deleted one. */
export async function readPending(
  db: Sql,
  owner: Owner,
  limit: number,
  underWay: readonly SentVisit[] = [],
): Promise<SentVisit[]> {
  const rows = await db.all<SentVisit>(
    `SELECT ${VISIT_FIELDS}, deleted, ${HAS_PHOTOS} AS hasPhotos FROM visits
     WHERE owner = ? AND sync_state <> 'synced' AND sync_state = 'pending'
       AND id || updated_at NOT IN (SELECT value FROM json_each(?))
     ORDER BY deleted DESC LIMIT ?`,
    owner,
    JSON.stringify(underWay.map(({ id, updatedAt }) => id + updatedAt)),
    limit,
  );
  for (const row of rows) {
    row.deleted = Boolean(row.deleted);
    row.hasPhotos = row.hasPhotos ? true : undefined;
  }
  return rows;
}

/** Each edit gets a later stamp, so a visit that changed while it was under way does not match, and stays pending. */
async function settleSent(tx: Sql, owner: Owner, sent: SentVisit[], { rejected }: SyncReply): Promise<void> {
  const codes = new Map(rejected.map(({ id, code }) => [id, code]));
  await tx.run(
    `UPDATE visits SET sync_state = iif(sent.code IS NULL, 'synced', 'failed'), sync_error = sent.code
     FROM (SELECT value ->> 0 AS id, value ->> 1 AS stamp, value ->> 2 AS code FROM json_each(?) LIMIT -1 OFFSET 0) AS sent
     WHERE visits.rowid = (SELECT rowid FROM visits v WHERE v.owner = ? AND v.id = sent.id AND v.updated_at = sent.stamp)`,
    JSON.stringify(sent.map(({ id, updatedAt }) => [id, updatedAt, codes.get(id)])),
    owner,
  );
}

/** A duplicate leaves no tombstone: after a restored backup that would go up as a deletion that nobody made. */
async function setAside(tx: Sql, owner: Owner, { id, mayReturn }: PulledVisit): Promise<void> {
  const change = (statement: string, condition: string): Promise<number> =>
    tx.run(`${statement} WHERE owner = ? AND id = ? AND ${condition}`, owner, id);
  // A photo may have been added since; sending the visit again keeps it.
  await change(`UPDATE visits SET sync_state = 'pending'`, HAS_PHOTOS);
  await change(mayReturn ? 'UPDATE visits SET deleted = 1' : 'DELETE FROM visits', `sync_state = 'synced'`);
}

/** Unlike a tombstone, a duplicate that is set aside has its fix. The server may have lost it, so it goes up as a visit. */
const sendAllAgain = (tx: Sql, owner: Owner): Promise<number> =>
  tx.run(
    `UPDATE visits SET sync_state = 'pending', deleted = deleted AND lat IS NULL
     WHERE owner = ? AND sync_state = 'synced'`,
    owner,
  );

async function takePulled(tx: Sql, owner: Owner, { visits }: SyncReply): Promise<void> {
  for (const visit of visits) if (visit.duplicate) await setAside(tx, owner, visit);
  // A pending change is for the server to judge, and it answers with the winner.
  const mayReplace = `sync_state = 'synced' OR (sync_state = 'failed' AND excluded.updated_at > updated_at)`;
  const kept = visits.filter(({ duplicate }) => !duplicate);
  await putVisits(tx, owner, kept, 'synced', mayReplace);
}

/** Everything that a reply changes, its cursor included. Run it in one transaction. */
export async function storeReply(
  tx: Sql,
  owner: Owner,
  sent: SentVisit[],
  reply: SyncReply,
  now: Date,
): Promise<void> {
  if (reply.reset) await sendAllAgain(tx, owner);
  else if (sent.length > 0) await settleSent(tx, owner, sent, reply);
  if (reply.visits.length > 0) await takePulled(tx, owner, reply);
  await tx.run(
    `INSERT INTO visit_cursors VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET cursor = excluded.cursor, synced_at = coalesce(excluded.synced_at, synced_at)`,
    owner,
    reply.cursor,
    reply.more ? null : now.toISOString(),
  );
}
