import type { Catalogue } from '@castles/core/catalogue';
import { useCatalogueIndex } from './catalogue.service';

/** Ready before the first screen, and the same object until the catalogue changes. */
export function useCatalogue(): Catalogue {
  return useCatalogueIndex();
}
