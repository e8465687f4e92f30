import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { eq } from 'drizzle-orm';
import { photos } from '../../db/schema/catalogue';
import { FROM_THE_START, publicMonument, readChanges } from '../../features/catalogue/changes';
import { readStarter, type Starter, STARTER_FILES } from '../../features/catalogue/starterFiles';
import { readStarterCorrections } from '../catalogue/corrections';
import { coverOf } from '../catalogue/photoRows';
import type { Job, JobContext } from '../frame/job';
import type { SourceFolder } from '../frame/sourceFolder';
import { cleanPlaces } from './cleanPlaces';
import { readCovers, readPlaces } from './facts';

async function starterFromFacts(folder: SourceFolder, { report, now }: JobContext): Promise<Starter> {
  const places = cleanPlaces(readPlaces(folder), readStarterCorrections(report), report);
  const photoOf = readCovers(folder, report);
  const covers = places.flatMap(({ id }) => photoOf.get(id) ?? []);
  const version = createHash('sha256')
    .update(JSON.stringify([places, covers]))
    .digest('hex')
    .slice(0, 16);
  const current = await readStarter();
  if (current.catalogue.version === version) return current;
  const updatedAt = now();
  const monuments = places.map((place) => {
    const photo = photoOf.get(place.id);
    return publicMonument({
      ...place,
      ...{ district: null, near: null, aliases: [], fame: 0 },
      osmId: null,
      heritageId: null,
      cover: photo ? coverOf(photo) : null,
      updatedAt,
    });
  });
  return { catalogue: { version, monuments, retired: [] }, covers };
}

/** It keeps the database's version, so that a new phone asks that server only for what came after. */
async function starterFromDatabase({ db }: JobContext): Promise<Starter> {
  const catalogue = await readChanges(db, FROM_THE_START);
  return { catalogue, covers: await db.select().from(photos).where(eq(photos.order, 0)) };
}

/** One record a line, in the order of their ids, so that a change to the file can be read. */
function recordLines(records: { id: string }[]): string {
  const lines = records
    .toSorted((a, b) => (a.id < b.id ? -1 : 1))
    .map((record) => `\n${JSON.stringify(record)}`);
  return `[${lines.join(',')}\n]`;
}

export const starterJob: Job = {
  name: 'starter',
  usage: {
    'starter [--out DIR]': 'Rewrite the starter catalogue from the database',
    'starter --from DIR': 'Rewrite it from places.csv and photo-credits.csv',
  },
  options: { out: { type: 'string' } },

  async run(context) {
    const { folder, options, isDryRun, report } = context;
    const { catalogue, covers } = await (folder
      ? starterFromFacts(folder, context)
      : starterFromDatabase(context));
    const { version, monuments, retired } = catalogue;
    const texts = {
      [STARTER_FILES.catalogue]: `{"version":"${version}","monuments":${recordLines(monuments)},"retired":${recordLines(retired)}}\n`,
      [STARTER_FILES.covers]: `${recordLines(covers)}\n`,
    };
    const out = options.out as string | undefined;
    if (out && !isDryRun) await mkdir(out, { recursive: true });
    for (const [file, text] of Object.entries(texts)) {
      const path = out ? join(out, basename(file)) : file;
      if (!isDryRun) await writeFile(path, text);
      report.note(`Files with ${monuments.length} monuments and ${covers.length} covers`, path);
    }
  },
};
