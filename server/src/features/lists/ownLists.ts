import type { StoredList } from '@castles/core/api/lists';
import { EMPTY_LIST, mergeLists, tidyList } from '@castles/core/lists/merge';
import { withoutFutureRevisions } from '@castles/core/lists/revisions';
import { FAVOURITES_ID, type OwnList } from '@castles/core/models/list';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import type { UserRow } from '../../db/schema/accounts';
import { Refusal } from '../../http/errors';
import { refusalOf } from './admission';
import { recordWithdrawal } from './deleteListsAgain';
import { readOwnList, versionOf, writeList } from './listRows';

/** Merges a device's copy into the stored list. Of a copy that is refused, "make private" is still taken. */
export function storeList(
  db: Database,
  user: UserRow,
  id: string,
  sent: OwnList,
  now: Date,
): Promise<StoredList> {
  const isCustom = id !== FAVOURITES_ID;
  if (!isCustom && (sent.deleted || sent.isPublic.value)) {
    throw new Refusal(400, 'bad_request', 'Favourites can be neither deleted nor made public');
  }
  const checkedAt = now.toISOString();
  return db.transaction(async (tx) => {
    // Two devices take turns, also over a list that has no row to lock yet.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`lists ${user.id}`}))`);
    const row = await readOwnList(tx, user.id, id);
    const stored = row?.list;
    const dated = withoutFutureRevisions(sent, stored ?? EMPTY_LIST, now);
    const merged = stored ? mergeLists(stored, dated) : tidyList(dated);
    if (versionOf(merged) === row?.version) return { ...row, checkedAt };

    const refusal = await refusalOf(tx, { user, isCustom, stored, merged, now });
    const isWithdrawn = stored?.isPublic.value && !merged.isPublic.value;
    if (refusal && !isWithdrawn) {
      // After a lapse, a device that holds an unsent edit still learns what the others did.
      if (row && refusal.statusCode === 403) return { ...row, checkedAt, refusal: refusal.code };
      throw refusal;
    }
    const list = refusal && stored ? { ...stored, isPublic: merged.isPublic } : merged;
    await writeList(tx, user.id, id, list, now);
    if (isWithdrawn || (stored && list.deleted)) await recordWithdrawal(tx, user.id, id, list);
    return { version: versionOf(list), list, checkedAt, refusal: refusal?.code };
  });
}
