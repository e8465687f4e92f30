import type { Catalogue } from '@castles/core/catalogue';
import { createMonumentSearch, type SearchResult } from '@castles/core/search/monumentSearch';

const searches = new WeakMap<Catalogue, (query: string) => SearchResult>();

/** The index is built when a search field first appears, and kept until the catalogue changes. */
export function searchIn(catalogue: Catalogue): (query: string) => SearchResult {
  const search = searches.get(catalogue) ?? createMonumentSearch(catalogue.monuments);
  searches.set(catalogue, search);
  return search;
}
