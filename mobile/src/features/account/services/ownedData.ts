import type { OwnedData } from '../../../services/database/ownedData';
import { ownedPurchases } from '../../billing/services/ownedPurchases';
import { ownedLists } from '../../lists/services/ownedLists';
import { ownedSavedDetails } from '../../monument/services/ownedSavedDetails';
import { ownedVisits } from '../../sync/services/ownedVisits';
import { ownedVisitPhotos } from '../../visitPhotos/services/ownedVisitPhotos';

export const OWNED_DATA: readonly OwnedData[] = [
  ownedVisits,
  ownedVisitPhotos,
  ownedLists,
  ownedSavedDetails,
  ownedPurchases,
];
