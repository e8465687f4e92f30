import type { StoreAdapter } from '../types';

/** A release build sells nothing until an adapter for StoreKit or Play Billing is exported here. */
export const storeAdapter: StoreAdapter | null = null;
