import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { CatalogueChanges } from '@castles/core/api/catalogue';
import type { PhotoRow } from '../../db/schema/catalogue';
import { SERVER_DATA_DIR, STARTER_CATALOGUE_FILE } from '../../paths';

export interface Starter {
  /** The app carries this too. */
  catalogue: CatalogueChanges;
  /** The photos that its covers name. */
  covers: PhotoRow[];
}

export const STARTER_FILES: Record<keyof Starter, string> = {
  catalogue: STARTER_CATALOGUE_FILE,
  covers: join(SERVER_DATA_DIR, 'starter-covers.json'),
};

export async function readStarter(): Promise<Starter> {
  const read = async (path: string): Promise<never> => JSON.parse(await readFile(path, 'utf8')) as never;
  return { catalogue: await read(STARTER_FILES.catalogue), covers: await read(STARTER_FILES.covers) };
}
