import type { CatalogueChanges } from '@castles/core/api/catalogue';

/** Required on demand: only the first launch pays for building it. */
export function starterCatalogue(): CatalogueChanges {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@castles/core/data/starter-catalogue.json') as CatalogueChanges;
}
