import type { PulledVisit, SyncReply } from '@castles/core/api/sync';
import type { Visit } from '@castles/core/models/visit';
import { followMergedVisits } from '@/data/photos/photoStore';
import type { Owner } from '@/data/session/owner';
import type { Sql } from '@/services/database/sqlDatabase';
import { putVisits, selectVisits } from './visitRows';
import { hasSyncState } from './visitStore';

export interface LastSync {
  cursor: string | null;
  syncedAt: string | null;
}

export async function readLastSync(db: Sql, owner: Owner): Promise<LastSync> {
  const sql = 'SELECT cursor, synced_at AS syncedAt FROM visit_cursors WHERE owner = ?';
  return (await db.first<LastSync>(sql, owner)) ?? { cursor: null, syncedAt: null };
}

/** Every change gives a visit a later stamp or another history, so this tells one version from the next. */
const VERSION_KEY = `id || updated_at || coalesce(history, '')`;
const versionKeysOf = (visits: readonly Visit[]): string =>
  JSON.stringify(
    visits.map(({ id, updatedAt, history }) => id + updatedAt + (history ? JSON.stringify(history) : '')),
  );

/** Deletions come first, so that a visit recorded again is not taken for a duplicate of the deleted one. */
export function readPending(
  db: Sql,
  owner: Owner,
  limit: number,
  underWay: readonly Visit[] = [],
): Promise<Visit[]> {
  return selectVisits(db, owner, {
    clause: `AND ${hasSyncState('pending')} AND ${VERSION_KEY} NOT IN (SELECT value FROM json_each(?))
      ORDER BY deleted DESC LIMIT ?`,
    params: [versionKeysOf(underWay), limit],
  });
}

/** A visit that changed while it was under way stays pending. */
async function markSent(tx: Sql, owner: Owner, sent: Visit[], refusal: string | null): Promise<void> {
  await tx.run(
    `UPDATE visits SET sync_state = ?, sync_error = ?
     WHERE owner = ? AND id IN (SELECT value FROM json_each(?)) AND ${VERSION_KEY} IN (SELECT value FROM json_each(?))`,
    refusal ? 'failed' : 'synced',
    refusal,
    owner,
    JSON.stringify(sent.map(({ id }) => id)),
    versionKeysOf(sent),
  );
}

async function settleSent(tx: Sql, owner: Owner, sent: Visit[], { rejected }: SyncReply): Promise<void> {
  const refusals = new Map(rejected.map(({ id, code }) => [id, code]));
  for (const refusal of new Set([null, ...refusals.values()])) {
    await markSent(
      tx,
      owner,
      sent.filter(({ id }) => (refusals.get(id) ?? null) === refusal),
      refusal,
    );
  }
}

/** The server may have lost a duplicate too. It goes up as a visit, and not as a deletion that nobody made. */
const sendAllAgain = (tx: Sql, owner: Owner): Promise<number> =>
  tx.run(
    `UPDATE visits SET sync_state = 'pending', deleted = deleted AND lat IS NULL AND merged_into IS NULL,
       merged_into = NULL, was_synced = 1
     WHERE owner = ? AND sync_state = 'synced'`,
    owner,
  );

/** A change that the server does not have is for the server to judge, and it answers with the result. */
async function takePulled(tx: Sql, owner: Owner, visits: PulledVisit[]): Promise<void> {
  if ((await putVisits(tx, owner, visits, 'synced', `sync_state = 'synced'`)) < visits.length) {
    await tx.run(
      `UPDATE visits SET sync_state = 'pending', sync_error = NULL
       WHERE owner = ? AND ${hasSyncState('failed')} AND id IN (SELECT value FROM json_each(?))`,
      owner,
      JSON.stringify(visits.map(({ id }) => id)),
    );
  }
  await followMergedVisits(tx, owner);
}

/** Everything that a reply changes, its cursor included. Run it in one transaction. */
export async function storeReply(
  tx: Sql,
  owner: Owner,
  sent: Visit[],
  reply: SyncReply,
  now: Date,
): Promise<void> {
  if (reply.reset) await sendAllAgain(tx, owner);
  else if (sent.length > 0) await settleSent(tx, owner, sent, reply);
  if (reply.visits.length > 0) await takePulled(tx, owner, reply.visits);
  await tx.run(
    `INSERT INTO visit_cursors (owner, cursor, synced_at) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET cursor = excluded.cursor, synced_at = coalesce(excluded.synced_at, synced_at)`,
    owner,
    reply.cursor,
    reply.more ? null : now.toISOString(),
  );
}
