import type { CatalogueChanges } from '@castles/core/api/catalogue';
import type * as Bundled from '@castles/core/bundledCatalogue';

/** Required on demand: only the first launch pays for building it. */
export function starterCatalogue(): CatalogueChanges {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require('@castles/core/bundledCatalogue') as typeof Bundled).bundledCatalogue();
}
