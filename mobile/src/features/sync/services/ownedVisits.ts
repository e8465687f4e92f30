import type { OwnedData } from '../../../services/database/ownedData';

export const ownedVisits: OwnedData = { async wipe() {} };
