import type { Monument } from '@castles/core/models/monument';
import { fold } from '@castles/core/text';
import { useCatalogue } from './useCatalogue';

export function useMonumentSearch(query: string): { monuments: readonly Monument[] } {
  const { monuments } = useCatalogue();
  return { monuments: query ? monuments.filter(({ name }) => fold(name).includes(fold(query))) : [] };
}
