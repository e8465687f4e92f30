import type { OwnedData } from '../../../services/database/ownedData';

export const ownedLists: OwnedData = { async wipe() {} };
