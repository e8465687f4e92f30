import type { CatalogueChanges } from '@castles/core/api/catalogue';
import type { Monument } from '@castles/core/models/monument';
import { desc, gt, sql } from 'drizzle-orm';
import { type Database, preparedOnce } from '../../db/database';
import { catalogueVersions, type MonumentRow, monuments } from '../../db/schema/catalogue';

/** Before the starter, so that everything has changed since. */
export const FROM_THE_START = -1;

/** What everyone may know of a row. Fields that tend to repeat together stand together, and so compress. */
export function publicMonument(row: Pick<MonumentRow, keyof Monument>): Monument {
  return {
    id: row.id,
    name: row.name,
    municipality: row.municipality,
    ...(row.district && { district: row.district }),
    ...(row.near && { near: row.near }),
    aliases: row.aliases,
    type: row.type,
    condition: row.condition,
    notable: row.notable,
    updatedAt: row.updatedAt.toISOString(),
    region: row.region,
    lat: row.lat,
    lon: row.lon,
    fame: row.fame,
    osmId: row.osmId,
    heritageId: row.heritageId,
    cover: row.cover,
  };
}

const standingQuery = preparedOnce((db) =>
  db
    .select({
      version: catalogueVersions.version,
      number: catalogueVersions.number,
      since: sql<number>`coalesce(
        (select held.number from ${catalogueVersions} held where held.version = ${sql.placeholder('since')}),
        ${FROM_THE_START})`,
    })
    .from(catalogueVersions)
    .orderBy(desc(catalogueVersions.number))
    .limit(1)
    .prepare('catalogue_standing'),
);

export interface Standing {
  version: string;
  number: number;
  /** The number of the version that the caller holds. */
  since: number;
}

/** The newest version. It is asked of the database each time, since any process may have made one. */
export async function readStanding(db: Database, heldVersion = ''): Promise<Standing> {
  const [standing] = await standingQuery(db).execute({ since: heldVersion });
  if (!standing) throw new Error('The catalogue has not been seeded');
  return standing;
}

/** The same without a prepared statement, which the curator cannot have on a shared embedded database. */
export async function readNewestVersion(db: Database): Promise<Omit<Standing, 'since'>> {
  const [newest] = await db.select().from(catalogueVersions).orderBy(desc(catalogueVersions.number)).limit(1);
  return newest!;
}

/** Of instances that start together, one records a starter's version; the others wait for it, and get false. */
export async function claimVersion(tx: Database, number: number, version: string): Promise<boolean> {
  const claimed = await tx
    .insert(catalogueVersions)
    .values({ number, version })
    .onConflictDoNothing()
    .returning();
  return claimed.length > 0;
}

export function readChanges(db: Database, since: number): Promise<CatalogueChanges> {
  return db.transaction(
    async (tx) => {
      const { version } = await readNewestVersion(tx);
      const rows = await tx
        .select()
        .from(monuments)
        .where(gt(monuments.changedIn, since))
        // Neighbours share their region and leading digits, which also compresses.
        .orderBy(sql`${monuments.region} collate "C"`, monuments.lat, sql`${monuments.id} collate "C"`);
      return {
        version,
        monuments: rows.filter((row) => !row.retired).map(publicMonument),
        retired: rows
          .filter((row) => row.retired)
          .map((row) => ({ ...publicMonument(row), mergedInto: row.mergedInto })),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
