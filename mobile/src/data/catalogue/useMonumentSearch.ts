import { NO_QUERY, type SearchResult } from '@castles/core/search/monumentSearch';
import { useEffect, useMemo } from 'react';
import { searchIn } from './search.service';
import { useCatalogue } from './useCatalogue';

/** After the screen has opened, and before the first letter. */
const BUILD_INDEX_AFTER_MS = 300;

export function useMonumentSearch(query: string): SearchResult {
  const catalogue = useCatalogue();
  useEffect(() => {
    const timer = setTimeout(() => searchIn(catalogue), BUILD_INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, [catalogue]);
  return useMemo(() => (query ? searchIn(catalogue)(query) : NO_QUERY), [catalogue, query]);
}
