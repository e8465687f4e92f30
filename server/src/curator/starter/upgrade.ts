import type { Database } from '../../db/database';
import { type MonumentRow, type PhotoRow, photos } from '../../db/schema/catalogue';
import { claimVersion } from '../../features/catalogue/changes';
import type { Starter } from '../../features/catalogue/starterFiles';
import { WIKIDATA_CREDIT } from '../../features/monument/backgroundCredits';
import { assemble } from '../catalogue/assemble';
import { entryOf, fileNamesOf, type Memory, readStored, type Stored } from '../catalogue/memory';
import { fileNameOf, isFromStarter } from '../catalogue/photoRows';
import { saveCatalogue, saveGalleries } from '../catalogue/save';
import { Report } from '../frame/report';
import { isStarterSource } from '../surroundings/place';
import { SurroundingsStore } from '../surroundings/store';

export function rowsOfStarter({ catalogue, details }: Starter): MonumentRow[] {
  const detailsOf = new Map(details.map((each) => [each.id, each]));
  return [...catalogue.monuments, ...catalogue.retired].map((monument) => {
    const { access = null, website = null, background = {} } = detailsOf.get(monument.id) ?? {};
    return {
      ...{ district: null, near: null, mergedInto: null },
      ...monument,
      ...{ openingHours: null, openingHoursCredit: null, admission: null, admissionCredit: null },
      ...{ access, background, website, websiteCredit: website ? WIKIDATA_CREDIT : null },
      retired: 'mergedInto' in monument,
      updatedAt: new Date(monument.updatedAt),
      changedIn: 0,
    };
  });
}

function withStarter({ memory, rows }: Stored, starter: Starter): Memory {
  // An entry that an earlier release remembered lacks the fields added since.
  const earlier = memory.starter.map((entry) => ({ ...entryOf(rows.get(entry.id)!), ...entry }));
  const entries = new Map(
    [...earlier, ...rowsOfStarter(starter).map(entryOf)].map((entry) => [entry.id, entry]),
  );
  return {
    ...memory,
    starter: [...entries.values()].sort((a, b) => (a.id < b.id ? -1 : 1)),
    starterCovers: { ...memory.starterCovers, ...fileNamesOf(starter.covers) },
  };
}

/** A gallery from Commons stays, and a cover that a refresh has taken down does not return. */
async function newCovers(db: Database, { memory }: Stored, { covers }: Starter): Promise<PhotoRow[]> {
  const held = await db.select({ monumentId: photos.monumentId, originUrl: photos.originUrl }).from(photos);
  const refreshed = new Set(held.filter((photo) => !isFromStarter(photo)).map((photo) => photo.monumentId));
  return covers.filter(
    (cover) =>
      !refreshed.has(cover.monumentId) && memory.starterCovers[cover.monumentId] !== fileNameOf(cover),
  );
}

/** Puts a new starter in the old one's place, beneath all that the sources and corrections have said since. */
export async function upgradeStarter(db: Database, starter: Starter, versionNumber: number): Promise<void> {
  const context = { report: new Report(), now: () => new Date() };
  const stored = await readStored(db);
  const assembled = assemble(withStarter(stored, starter), {}, stored.rows, context.report);
  const covers = (await newCovers(db, stored, starter)).filter((cover) =>
    assembled.entries.has(cover.monumentId),
  );
  const surroundings = await new SurroundingsStore(db).plan(
    [...assembled.entries.values()].filter((entry) => !entry.mergedInto),
    (sources) => [...sources.filter((source) => !isStarterSource(source)), ...starter.stops],
  );
  await db.transaction(async (tx) => {
    if (!(await claimVersion(tx, versionNumber, starter.catalogue.version))) return;
    await saveCatalogue(tx, assembled, stored, context);
    await saveGalleries(
      tx,
      covers.map((cover) => cover.monumentId),
      covers,
      context,
    );
    await surroundings.save(tx);
  });
}
