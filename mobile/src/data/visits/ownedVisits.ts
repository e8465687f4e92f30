import { withNoteDisplaced } from '@castles/core/sync/edits';
import { GUEST, type Owner } from '@/data/session/owner';
import { countRows, type RecordKind } from '@/data/sync/recordKind';
import { trustedNow } from '@/data/sync/trustedTime';
import type { Sql } from '@/services/database/sqlDatabase';
import { checkClock } from './checkClock';
import { exchangeVisits } from './exchangeVisits.service';
import { addVisits, hasSyncState, readVisits, retryVisit, reviseVisits } from './visitStore';

/** A guest who opened the account's exported diary has visits with its ids. A note that differs is kept. */
async function joinSharedVisits(tx: Sql, owner: Owner): Promise<void> {
  const isShared = 'AND EXISTS (SELECT 1 FROM visits own WHERE own.owner = ? AND own.id = visits.id)';
  const shared = await readVisits(tx, GUEST, isShared, owner);
  if (shared.length === 0) return;
  const notes = new Map(shared.map(({ id, note }) => [id, note]));
  await addVisits(tx, owner, shared, trustedNow());
  await reviseVisits(tx, owner, [...notes.keys()], (visit) => {
    const note = notes.get(visit.id);
    return note ? withNoteDisplaced(visit, note, trustedNow()) : visit;
  });
  await tx.run(`DELETE FROM visits WHERE owner = ? ${isShared}`, GUEST, owner);
}

export const ownedVisits = {
  // A guest's visits stay on the phone, but their times are checked too.
  exchangesForGuest: true,

  async exchange(run, pageSize) {
    await checkClock(run);
    if (run.owner !== GUEST) await exchangeVisits(run, { pageSize });
  },

  async adoptGuest(tx, owner) {
    // The server never had these visits, so it need not hear of their deletion.
    await tx.run('DELETE FROM visits WHERE owner = ? AND deleted = 1', GUEST);
    await joinSharedVisits(tx, owner);
    await tx.run('UPDATE visits SET owner = ? WHERE owner = ?', owner, GUEST);
  },

  async keepForGuest(tx, owner, madeSince) {
    await tx.run(
      `UPDATE OR IGNORE visits SET owner = ?, sync_state = 'pending', sync_error = NULL
       WHERE owner = ? AND sync_state <> 'synced' AND NOT was_synced AND deleted = 0 AND created_at >= ?`,
      GUEST,
      owner,
      madeSince,
    );
  },

  countUnsent: (db, owner) => countRows(db, 'visits', owner, `sync_state <> 'synced'`),
  countFailed: (db, owner) => countRows(db, 'visits', owner, hasSyncState('failed')),
  retryFailed: (tx, owner) => retryVisit(tx, owner),

  async wipe(tx, owner) {
    await tx.run('DELETE FROM visits WHERE owner = ?', owner);
    await tx.run('DELETE FROM visit_cursors WHERE owner = ?', owner);
    await tx.run('DELETE FROM unchecked_times WHERE visit_id NOT IN (SELECT id FROM visits)');
  },
} satisfies RecordKind;
