import { ownedSavedDetails } from '@/data/details/ownedSavedDetails';
import { ownedDrafts } from '@/data/drafts/ownedDrafts';
import { importRecords } from '@/data/imports/importStore';
import { ownedLists } from '@/data/lists/ownedLists';
import { mistakeRecords } from '@/data/mistakes/mistakeRecords';
import { ownedVisitPhotos } from '@/data/photos/ownedVisitPhotos';
import { ownedPurchases } from '@/data/plan/ownedPurchases';
import { ownedRecentPlaces } from '@/data/recentPlaces/recentPlaceStore';
import { GUEST, type Owner } from '@/data/session/owner';
import { ownedVisits } from '@/data/visits/ownedVisits';
import { emitAppEvent } from '@/services/appEvents';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import type { Sql, SqlDatabase } from '@/services/database/sqlDatabase';
import type { RecordKind } from './recordKind';

/** Every kind of record that the phone keeps for an owner. Their steps run in this order. */
export const RECORD_KINDS: Readonly<Record<string, RecordKind>> = {
  visits: ownedVisits,
  photos: ownedVisitPhotos,
  lists: ownedLists,
  mistakes: mistakeRecords,
  drafts: ownedDrafts,
  imports: importRecords,
  recentPlaces: ownedRecentPlaces,
  savedDetails: ownedSavedDetails,
  purchases: ownedPurchases,
};

const KINDS = Object.values(RECORD_KINDS);

export async function adoptGuestData(owner: Owner, db: SqlDatabase = phoneDatabase): Promise<void> {
  await db.transaction(async (tx) => {
    for (const kind of KINDS) await kind.adoptGuest?.(tx, owner);
  });
  emitAppEvent('diaryChanged', undefined);
}

async function sumOverKinds(count: (kind: RecordKind) => Promise<number> | undefined): Promise<number> {
  let sum = 0;
  for (const kind of KINDS) sum += (await count(kind)) ?? 0;
  return sum;
}

export const countUnsent = (owner: Owner, db: Sql = phoneDatabase): Promise<number> =>
  sumOverKinds((kind) => kind.countUnsent?.(db, owner));

export const countFailed = (owner: Owner): Promise<number> =>
  sumOverKinds((kind) => kind.countFailed?.(phoneDatabase, owner));

export async function queueFailedRecords(owner: Owner, db: SqlDatabase = phoneDatabase): Promise<void> {
  await db.transaction(async (tx) => {
    for (const kind of KINDS) await kind.retryFailed?.(tx, owner);
  });
  emitAppEvent('diaryChanged', undefined);
}

/** Every account that has rows on this phone, signed in or not. */
export async function storedOwners(db: Sql): Promise<Owner[]> {
  const tables = await db.all<{ name: string }>(
    `SELECT t.name FROM sqlite_schema t, pragma_table_info(t.name) c WHERE t.type = 'table' AND c.name = 'owner'`,
  );
  // One step in each index for each owner, however many rows they have.
  const nextIn = tables.map(({ name }) => `SELECT min(owner) AS owner FROM ${name} WHERE owner > found.id`);
  const owners = await db.all<{ id: Owner }>(
    `WITH RECURSIVE found (id) AS (
       SELECT '' UNION SELECT (SELECT min(owner) FROM (${nextIn.join(' UNION ALL ')})) FROM found)
     SELECT id FROM found WHERE id NOT IN ('', ?)`,
    GUEST,
  );
  return owners.map(({ id }) => id);
}

/** Removes all that is an account's. Visits recorded since `keepSince`, when it was deleted, become the guest's. */
export async function wipeOwner(db: SqlDatabase, owner: Owner, keepSince?: string): Promise<void> {
  await db.transaction(async (tx) => {
    if (keepSince) for (const kind of KINDS) await kind.keepForGuest?.(tx, owner, keepSince);
    for (const kind of KINDS) await kind.wipe(tx, owner);
  });
  emitAppEvent('diaryChanged', undefined);
}
