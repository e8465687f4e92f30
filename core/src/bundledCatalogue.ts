import packed from '../data/bundled-catalogue.json' with { type: 'json' };
import type { CatalogueChanges } from './api/catalogue';
import { type PackedCatalogue, unpackCatalogue } from './packedCatalogue';

/** The starter catalogue, from the packed copy that the app carries. */
export const bundledCatalogue = (): CatalogueChanges => unpackCatalogue(packed as unknown as PackedCatalogue);
