import { EMPTY_LIST, mergeLists } from '@castles/core/lists/merge';
import { FAVOURITES_ID } from '@castles/core/models/list';
import { countRows, type RecordKind } from '@/data/sync/recordKind';
import { GUEST } from '@/data/session/owner';
import { putList, readList } from './listStore';
import { syncLists } from './syncLists.service';

export const ownedLists: RecordKind = {
  exchange: syncLists,

  async adoptGuest(tx, owner) {
    const guests = await readList(tx, GUEST, FAVOURITES_ID);
    if (!guests) return;
    const own = (await readList(tx, owner, FAVOURITES_ID)) ?? EMPTY_LIST;
    await putList(tx, owner, FAVOURITES_ID, mergeLists(own, guests));
    await tx.run('DELETE FROM lists WHERE owner = ?', GUEST);
  },

  countUnsent: (db, owner) => countRows(db, 'lists', owner, 'version IS NULL'),

  countFailed: (db, owner) => countRows(db, 'lists', owner, 'refusal IS NOT NULL'),

  async retryFailed(tx, owner) {
    await tx.run('UPDATE lists SET refusal = NULL WHERE owner = ?', owner);
  },

  async wipe(tx, owner) {
    await tx.run('DELETE FROM lists WHERE owner = ?', owner);
  },
};
