import type { OwnedData } from './recordKind';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import type { Owner } from '@/data/session/owner';
import { ownedPurchases } from '@/data/plan/ownedPurchases';
import { ownedLists } from '@/data/lists/ownedLists';
import { ownedSavedDetails } from '@/data/details/ownedSavedDetails';
import { ownedVisits } from '@/data/visits/ownedVisits';
import { ownedVisitPhotos } from '@/data/photos/ownedVisitPhotos';

const OWNED_DATA: readonly OwnedData[] = [
  ownedVisits,
  ownedVisitPhotos,
  ownedLists,
  ownedSavedDetails,
  ownedPurchases,
];

export function adoptGuestData(owner: Owner): Promise<void> {
  return phoneDatabase.transaction(async (tx) => {
    for (const data of OWNED_DATA) await data.adoptGuest?.(tx, owner);
  });
}

export async function countUnsent(owner: Owner): Promise<number> {
  let count = 0;
  for (const data of OWNED_DATA) count += (await data.countUnsent?.(phoneDatabase, owner)) ?? 0;
  return count;
}

export function wipeData(owner: Owner): Promise<void> {
  return phoneDatabase.transaction(async (tx) => {
    for (const data of OWNED_DATA) await data.wipe(tx, owner);
  });
}
