import { rowsOfStarter, upgradeStarter } from '../../curator/starter/upgrade';
import { matchSurroundings } from '../../curator/surroundings/match';
import type { Database } from '../../db/database';
import { catalogueVersions, monuments, photos } from '../../db/schema/catalogue';
import { placeSources, surroundings } from '../../db/schema/surroundings';
import { upsertRows } from '../../db/upsertRows';
import { claimVersion } from './changes';
import { readStarter, type Starter } from './starterFiles';

async function fillEmptyDatabase(db: Database, starter: Starter): Promise<void> {
  const { catalogue, covers, stops } = starter;
  await db.transaction(async (tx) => {
    if (!(await claimVersion(tx, 0, catalogue.version))) return;
    const rows = rowsOfStarter(starter);
    await upsertRows(tx, monuments, rows);
    await upsertRows(tx, photos, covers);
    await upsertRows(
      tx,
      placeSources,
      stops.map((content) => ({ id: content.id, content })),
    );
    const unmerged = rows.filter((row) => !row.mergedInto);
    await upsertRows(tx, surroundings, matchSurroundings(unmerged, stops), 'monumentId');
  });
}

/** Gives the database this release's starter, unless it has had it. An empty one takes the app's own version. */
export async function seedCatalogue(db: Database): Promise<void> {
  const catalogue = readStarter('catalogue');
  const versions = await db.select().from(catalogueVersions).orderBy(catalogueVersions.number);
  if (versions.some(({ version }) => version === catalogue.version)) return;
  const starter = {
    catalogue,
    covers: readStarter('covers'),
    details: readStarter('details'),
    stops: readStarter('stops'),
  };
  const [lowest] = versions;
  return lowest ? upgradeStarter(db, starter, lowest.number - 1) : fillEmptyDatabase(db, starter);
}
