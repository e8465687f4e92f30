import type { OwnedData } from '../../../services/database/ownedData';

export const ownedSavedDetails: OwnedData = { async wipe() {} };
