import type { Monument } from '@castles/core/models/monument';
import type { MonumentFilter } from '@castles/core/monumentFilter';

export const SORT_ORDERS = ['name', 'distance'] as const;

export interface ListChoices extends MonumentFilter {
  sort: (typeof SORT_ORDERS)[number];
}

export interface ListedMonument {
  place: Monument;
  distanceM?: number;
}
