import type { OwnedData } from '../../../services/database/ownedData';

export const ownedPurchases: OwnedData = { async wipe() {} };
