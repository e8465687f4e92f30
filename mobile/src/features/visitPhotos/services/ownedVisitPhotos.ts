import type { OwnedData } from '../../../services/database/ownedData';

export const ownedVisitPhotos: OwnedData = { async wipe() {} };
