import { type MonumentFilter, NO_FILTER } from '@castles/core/monumentFilter';
import { create } from 'zustand';

export const SORT_ORDERS = ['name', 'distance'] as const;

export interface FilterChoices {
  /** Holds for the List, the Map and Nearby. */
  filter: MonumentFilter;
  /** The List's order. */
  sort: (typeof SORT_ORDERS)[number];
}

export const NO_CHOICES: FilterChoices = { filter: NO_FILTER, sort: 'name' };

/** They last until the app is closed. */
export const useStoredChoices = create<FilterChoices>(() => NO_CHOICES);

export const choose = (choices: Partial<FilterChoices>): void => useStoredChoices.setState(choices);
