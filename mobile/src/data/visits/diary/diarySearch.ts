import type { SearchResult } from '@castles/core/search/monumentSearch';
import { fold } from '@castles/core/text';

/** A part of a WHERE clause, with its values. */
export interface Condition {
  sql: string;
  params: string[];
}

/** Latin, Greek and Cyrillic lie below it. */
const END_OF_ALPHABETS = 0x500;
let spellings: Map<string, string> | undefined;

/** Every letter that folds to this one: "e" gives "EeÈÉ…Ěě". */
function spellingsOf(letter: string): string {
  if (!spellings) {
    spellings = new Map();
    for (let code = 0; code < END_OF_ALPHABETS; code++) {
      const written = String.fromCharCode(code);
      const folded = fold(written);
      spellings.set(folded, (spellings.get(folded) ?? '') + written);
    }
  }
  return spellings.get(letter) ?? letter;
}

/** SQLite cannot fold accents, so the pattern lists them, and no note has to be read into the app. */
const patternOf = (word: string): string =>
  `*${[...word].map((letter) => `[${spellingsOf(letter)}]`).join('')}*`;

const AT_PLACES = 'monument_id IN (SELECT value FROM json_each(?))';

/**
 * Visits to a place that the query names, and those that have each of its words in the note or the place's name.
 * `nearMiss` is the condition to fall back on, if the query may be a mistyped name.
 */
export function searchConditions(
  query: string,
  search: (query: string) => SearchResult,
): { exact: Condition; nearMiss?: Condition } {
  const idsOf = (monuments: SearchResult['monuments']): string =>
    JSON.stringify(monuments.map(({ id }) => id));
  const surely = (found: SearchResult): string => idsOf(found.isNearMiss ? [] : found.monuments);
  const words = fold(query).split(' ').filter(Boolean);
  // An emoji or "?!" folds to nothing.
  if (words.length === 0) return { exact: { sql: 'instr(note, ?)', params: [query.trim()] } };

  const named = search(query);
  const mistyped = named.isNearMiss
    ? named.monuments.filter((_, index) => named.matchAt(index) !== 'partial')
    : [];
  return {
    exact: {
      sql: `${AT_PLACES} OR ${words.map(() => `(${AT_PLACES} OR note GLOB ?)`).join(' AND ')}`,
      params: [surely(named), ...words.flatMap((word) => [surely(search(word)), patternOf(word)])],
    },
    nearMiss: mistyped.length > 0 ? { sql: AT_PLACES, params: [idsOf(mistyped)] } : undefined,
  };
}
