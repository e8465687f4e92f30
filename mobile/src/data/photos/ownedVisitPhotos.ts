import { GUEST } from '@/data/session/owner';
import { countRows, followVisitsToGuest, type RecordKind } from '@/data/sync/recordKind';
import { ownedVisits } from '@/data/visits/ownedVisits';
import { exchangeAlbum } from './exchangeAlbum';
import { sweepFiles } from './fileKeeping';
import { photoFiles } from './photoFiles';
import { queueFailedPhotos } from './photoStore';

/** A guest has photos only from an exported diary, or from an account that was deleted. */
export const ownedVisitPhotos = {
  waitsFor: ownedVisits,
  exchange: (run) => exchangeAlbum(run, photoFiles),

  async adoptGuest(tx, owner) {
    await tx.run(
      `UPDATE OR IGNORE visit_photos SET owner = ?, upload_state = 'pending', upload_error = NULL
       WHERE owner = ? AND deleted = 0`,
      owner,
      GUEST,
    );
    await tx.run('DELETE FROM visit_photos WHERE owner = ?', GUEST);
  },

  keepForGuest: (tx, owner) => followVisitsToGuest(tx, 'visit_photos', owner),
  countUnsent: (db, owner) => countRows(db, 'visit_photos', owner, `upload_state <> 'done' OR deleted = 1`),
  countFailed: (db, owner) => countRows(db, 'visit_photos', owner, `upload_state = 'failed' AND deleted = 0`),
  retryFailed: (tx, owner) => queueFailedPhotos(tx, owner),

  async wipe(tx, owner) {
    for (const table of ['visit_photos', 'deleted_photos', 'album_revisions']) {
      await tx.run(`DELETE FROM ${table} WHERE owner = ?`, owner);
    }
    // Its first read waits for this transaction to end.
    void sweepFiles();
  },
} satisfies RecordKind;
