import { readFile } from 'node:fs/promises';
import type { CatalogueChanges } from '@castles/core/api/catalogue';
import type { Database } from '../../db/database';
import { monuments } from '../../db/schema/catalogue';
import { STARTER_CATALOGUE_FILE } from '../../paths';

/** Gives an empty database the starter catalogue. */
export async function seedCatalogue(db: Database): Promise<void> {
  if ((await db.$count(monuments)) > 0) return;
  const starter = JSON.parse(await readFile(STARTER_CATALOGUE_FILE, 'utf8')) as CatalogueChanges;
  const rows = starter.monuments.map((monument) => ({
    ...monument,
    updatedAt: new Date(monument.updatedAt),
  }));
  await db.insert(monuments).values(rows).onConflictDoNothing();
}
