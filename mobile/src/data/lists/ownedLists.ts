import { EMPTY_LIST, mergeLists } from '@castles/core/lists/merge';
import { FAVOURITES_ID } from '@castles/core/models/list';
import type { OwnedData } from '@/data/sync/recordKind';
import { GUEST } from '@/data/session/owner';
import { putList, readList } from './listStore';

export const ownedLists: OwnedData = {
  async adoptGuest(tx, owner) {
    const guests = await readList(tx, GUEST, FAVOURITES_ID);
    if (!guests) return;
    const own = (await readList(tx, owner, FAVOURITES_ID)) ?? EMPTY_LIST;
    await putList(tx, owner, FAVOURITES_ID, mergeLists(own, guests));
    await tx.run('DELETE FROM lists WHERE owner = ?', GUEST);
  },

  async countUnsent(db, owner) {
    const unsent = await db.all('SELECT id FROM lists WHERE owner = ? AND version IS NULL', owner);
    return unsent.length;
  },

  async wipe(tx, owner) {
    await tx.run('DELETE FROM lists WHERE owner = ?', owner);
  },
};
