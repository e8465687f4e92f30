import type { Monument } from '../models/monument';
import { fold } from '../text';

/** A monument's folded texts. Each word has a space before it, so that ` kar` finds the start of a word. */
export interface SearchEntry {
  monument: Monument;
  name: string;
  place: string;
  nameAndPlace: string;
  nameWords: number;
  /** Lower is better known. */
  rank: number;
}

/** The signs of fame that the catalogue has, strongest first. */
function prominence({ notable, condition, cover }: Monument): number {
  return (notable ? 4 : 0) + (condition === 'accessible' ? 2 : 0) + (cover ? 1 : 0);
}

/** Best known first, and otherwise in the given order. */
export function searchEntries(monuments: readonly Monument[]): SearchEntry[] {
  return [...monuments]
    .sort((a, b) => prominence(b) - prominence(a))
    .map((monument, rank) => {
      const name = ` ${fold(monument.name)}`;
      const place = ` ${fold(monument.municipality)}`;
      return {
        monument,
        name,
        place,
        nameAndPlace: name + place,
        nameWords: name.split(' ').length - 1,
        rank,
      };
    });
}

/** Files each entry under its keys, once under each, keeping the order. */
export function fileEntries(
  entries: readonly SearchEntry[],
  keysOf: (word: string) => string[],
): Map<string, SearchEntry[]> {
  const filed = new Map<string, SearchEntry[]>();
  for (const entry of entries) {
    for (const word of entry.nameAndPlace.trim().split(' ')) {
      for (const key of keysOf(word)) {
        const shelf = filed.get(key);
        if (!shelf) filed.set(key, [entry]);
        else if (shelf[shelf.length - 1] !== entry) shelf.push(entry);
      }
    }
  }
  return filed;
}
