import type { OwnedData } from '../../../services/database/ownedData';
import { phoneDatabase } from '../../../services/database/phoneDatabase';
import type { Owner } from '../../../services/session/owner';
import { ownedPurchases } from '../../billing/services/ownedPurchases';
import { ownedLists } from '../../lists/services/ownedLists';
import { ownedSavedDetails } from '../../monument/services/ownedSavedDetails';
import { ownedVisits } from '../../sync/services/ownedVisits';
import { ownedVisitPhotos } from '../../visitPhotos/services/ownedVisitPhotos';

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
