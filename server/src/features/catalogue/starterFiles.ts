import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { CatalogueChanges } from '@castles/core/api/catalogue';
import type { PlaceSource } from '../../curator/surroundings/place';
import type { MonumentRow, PhotoRow } from '../../db/schema/catalogue';
import { SERVER_DATA_DIR, STARTER_CATALOGUE_FILE } from '../../paths';

export type StarterDetails = Pick<MonumentRow, 'id' | 'access' | 'website' | 'background'>;

export interface Starter {
  /** The app carries this too. */
  catalogue: CatalogueChanges;
  /** The photos that its covers name. */
  covers: PhotoRow[];
  /** These two are Premium, and stay on the server. */
  details: StarterDetails[];
  stops: PlaceSource[];
}

export const STARTER_FILES: Record<keyof Starter, string> = {
  catalogue: STARTER_CATALOGUE_FILE,
  covers: join(SERVER_DATA_DIR, 'starter-covers.json'),
  details: join(SERVER_DATA_DIR, 'starter-details.json'),
  stops: join(SERVER_DATA_DIR, 'starter-stops.json'),
};

export const BUNDLED_CATALOGUE_FILE = join(dirname(STARTER_CATALOGUE_FILE), 'bundled-catalogue.json');

export function readStarter<Part extends keyof Starter>(part: Part): Starter[Part] {
  return JSON.parse(readFileSync(STARTER_FILES[part], 'utf8')) as Starter[Part];
}
