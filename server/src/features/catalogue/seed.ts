import type { Database } from '../../db/database';
import { catalogueVersions, monuments, photos } from '../../db/schema/catalogue';
import { upsertRows } from '../../db/upsertRows';
import { readStarter } from './starterFiles';

/** Gives an empty database the starter catalogue, under the version that the app's own copy has. */
export async function seedCatalogue(db: Database): Promise<void> {
  if ((await db.$count(catalogueVersions)) > 0) return;
  const { catalogue, covers } = await readStarter();
  const rows = [
    ...catalogue.monuments.map((monument) => ({ ...monument, retired: false, mergedInto: null })),
    ...catalogue.retired.map((monument) => ({ ...monument, retired: true })),
  ].map((row) => ({ ...row, updatedAt: new Date(row.updatedAt) }));
  await db.transaction(async (tx) => {
    // Of instances that start together, one inserts this row; the others wait here until it has finished.
    const claimed = await tx
      .insert(catalogueVersions)
      .values({ number: 0, version: catalogue.version })
      .onConflictDoNothing()
      .returning();
    if (claimed.length === 0) return;
    await upsertRows(tx, monuments, rows);
    await upsertRows(tx, photos, covers);
  });
}
