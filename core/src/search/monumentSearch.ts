import type { Monument } from '../models/monument';
import { DESCRIBING_WORDS, typeHintOf } from './describingWords';
import { type IndexedName, indexNames, type NameIndex } from './nameIndex';
import { nearMissFinder } from './nearMisses';
import { termsOf, withoutUnfinishedWord, withSpacesRestored, wordsOfQuery } from './query';
import { Fit, fitOf, rankNames } from './ranking';

/**
 * How a query names a monument. The first three are a whole name or alias, with or without a type word, a title and
 * the municipality: as it is spelled, with another Czech ending, or with a slip.
 */
export type NameMatch = 'exact' | 'inflected' | 'mistyped' | 'partial';

export interface SearchResult {
  monuments: readonly Monument[];
  /** Nothing matched, and these are what the query may have meant. */
  isNearMiss: boolean;
  /** For the monument at that place in `monuments`. */
  matchAt(place: number): NameMatch;
}

export type MonumentSearch = (query: string) => SearchResult;

export const NO_QUERY: SearchResult = { monuments: [], isNearMiss: false, matchAt: () => 'partial' };

const monumentOf = ({ monument }: IndexedName): Monument => monument;

function findMatches(index: NameIndex, words: readonly string[]): SearchResult | undefined {
  const terms = termsOf(index, words);
  const hint = typeHintOf(words);
  const names = rankNames(index, terms, hint);
  if (hint && words.every((word) => DESCRIBING_WORDS.has(word))) {
    const ofType = index.names.filter(({ type }) => type === hint.type);
    return { ...NO_QUERY, monuments: [...new Set(ofType.concat(names).map(monumentOf))] };
  }
  if (names.length === 0) return undefined;
  return {
    monuments: names.map(monumentOf),
    isNearMiss: false,
    matchAt(place) {
      const fit = fitOf(names[place]!, terms);
      return fit >= Fit.wholeName ? 'exact' : fit === Fit.inflectedName ? 'inflected' : 'partial';
    },
  };
}

/**
 * Each naming word of a query must start, or be a form of, a word of a name or of the municipality, in any order.
 * Better fits come first and, among like ones, better known monuments.
 */
export function createMonumentSearch(monuments: readonly Monument[]): MonumentSearch {
  const index = indexNames(monuments);
  let nearMissesOf: ReturnType<typeof nearMissFinder> | undefined;

  function findNearMisses(words: readonly string[]): SearchResult {
    const misses = (nearMissesOf ??= nearMissFinder(index))(words);
    return {
      monuments: misses.map(({ name }) => name.monument),
      isNearMiss: true,
      matchAt: (place) => (misses[place]!.isWholeName ? 'mistyped' : 'partial'),
    };
  }

  return (query) => {
    const words = wordsOfQuery(query);
    if (words.length === 0) return NO_QUERY;
    const findInstead = (reading: readonly string[]): SearchResult | undefined =>
      reading.length === words.length ? undefined : findMatches(index, reading);
    return (
      findMatches(index, words) ??
      findInstead(withoutUnfinishedWord(words)) ??
      findInstead(withSpacesRestored(index.vocabulary, words)) ??
      findNearMisses(words)
    );
  };
}
