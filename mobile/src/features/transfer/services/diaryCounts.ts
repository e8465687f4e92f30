import { FAVOURITES_ID } from '@castles/core/models/list';

export interface DiaryCounts {
  visits?: number;
  manualVisits?: number;
  photos?: number;
  favourites?: number;
  lists?: number;
}

/** Favourites is counted by its places, and the custom lists by their number. */
export function countLists(
  lists: readonly { id: string | null; monumentIds: readonly string[] }[],
): DiaryCounts {
  const favourites = lists.find(({ id }) => id === FAVOURITES_ID);
  return {
    favourites: favourites?.monumentIds.length,
    lists: lists.filter((list) => list !== favourites).length,
  };
}

export const countsAnything = (counts: DiaryCounts): boolean => Object.values(counts).some(Boolean);
