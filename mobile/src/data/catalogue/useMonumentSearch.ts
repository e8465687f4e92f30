import type { SearchResult } from '@castles/core/search/monumentSearch';
import { useMemo } from 'react';
import { searchIn } from './search.service';
import { useCatalogue } from './useCatalogue';

export function useMonumentSearch(query: string): SearchResult {
  const catalogue = useCatalogue();
  return useMemo(() => searchIn(catalogue)(query), [catalogue, query]);
}
