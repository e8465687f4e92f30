import { type Monument, MONUMENT_TYPES, type MonumentType } from '../models/monument';
import { fold } from '../text';
import { fileEntries, type SearchEntry, searchEntries } from './entries';
import { nearMissFinder } from './nearMisses';

export interface SearchResult {
  monuments: readonly Monument[];
  /** Nothing matched, and these are what the query may have meant. */
  isNearMiss: boolean;
}

const MOST_WORDS = 8;
const KEY_LENGTH = 3;
const NONE: readonly SearchEntry[] = [];

/** People type "zámek Lednice", though the name is "Lednice". To most of them a ruin is a "hrad" too. */
const TYPE_WORDS: Record<MonumentType, string> = {
  castle: ' hrad castle',
  chateau: ' zamek chateau castle',
  ruin: ' zricenina hradu ruins castle',
};
const ANY_TYPE_WORD = MONUMENT_TYPES.map((type) => TYPE_WORDS[type]).join('');

const Fit = {
  exactName: 0,
  exactNameAndPlace: 1,
  startOfName: 2,
  nameAndStartOfPlace: 3,
  wholeName: 4,
  inName: 5,
  nameAndPlace: 6,
  place: 7,
  none: 8,
} as const;

/** How well an entry fits a phrase with which its name, followed by its place, starts. */
function fitOfStart({ name, nameAndPlace }: SearchEntry, { length }: string): number {
  if (length <= name.length) return length === name.length ? Fit.exactName : Fit.startOfName;
  return length === nameAndPlace.length ? Fit.exactNameAndPlace : Fit.nameAndStartOfPlace;
}

/** How well an entry fits a query whose words are `starts`, each with its space before it. */
function fitOf(entry: SearchEntry, starts: readonly string[]): number {
  let inName = 0;
  for (let index = 0; index < starts.length; index++) {
    const start = starts[index]!;
    if (entry.name.includes(start)) inName++;
    else if (
      !entry.place.includes(start) &&
      !(starts.length > 1 && TYPE_WORDS[entry.monument.type].includes(start))
    ) {
      return Fit.none;
    }
  }
  if (inName >= entry.nameWords) return Fit.wholeName;
  if (inName === starts.length) return Fit.inName;
  return inName > 0 ? Fit.nameAndPlace : Fit.place;
}

/**
 * Each word of a query must start a word of the name or the municipality, in any order.
 * Better fits come first and, among equal ones, better known monuments.
 */
export function createMonumentSearch(monuments: readonly Monument[]): (query: string) => SearchResult {
  const entries = searchEntries(monuments);
  const byStart = fileEntries(entries, (word) => [
    word.slice(0, 1),
    word.slice(0, 2),
    word.slice(0, KEY_LENGTH),
  ]);
  let nearMisses: ReturnType<typeof nearMissFinder> | undefined;

  /** The shortest shelf that every match must be on. A word that may name a type rules nothing out. */
  function candidatesFor(words: readonly string[]): readonly SearchEntry[] {
    const naming = words.filter((word) => !ANY_TYPE_WORD.includes(` ${word}`));
    return (naming.length > 0 ? naming : words.slice(-1))
      .map((word) => byStart.get(word.slice(0, KEY_LENGTH)) ?? NONE)
      .reduce((shortest, shelf) => (shelf.length < shortest.length ? shelf : shortest));
  }

  return (query) => {
    const folded = fold(query);
    if (!folded) return { monuments: [], isNearMiss: false };
    const phrase = ` ${folded}`;
    const words = folded.split(' ', MOST_WORDS);
    const starts = words.map((word) => ` ${word}`);

    const byFit: Monument[][] = [[], [], [], [], [], [], [], []];
    const candidates = candidatesFor(words);
    // Indexed loops, because without a JIT an iterator costs more than the comparison.
    for (let index = 0; index < candidates.length; index++) {
      const entry = candidates[index]!;
      const fit = entry.nameAndPlace.startsWith(phrase) ? fitOfStart(entry, phrase) : fitOf(entry, starts);
      byFit[fit]?.push(entry.monument);
    }
    const matches = ([] as Monument[]).concat(...byFit);
    if (matches.length > 0) return { monuments: matches, isNearMiss: false };
    nearMisses ??= nearMissFinder(entries);
    return { monuments: nearMisses(words), isNearMiss: true };
  };
}
