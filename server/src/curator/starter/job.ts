import { mkdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { packCatalogue } from '@castles/core/packedCatalogue';
import { eq } from 'drizzle-orm';
import { photos } from '../../db/schema/catalogue';
import { FROM_THE_START, readChanges } from '../../features/catalogue/changes';
import {
  BUNDLED_CATALOGUE_FILE,
  readStarter,
  type Starter,
  STARTER_FILES,
} from '../../features/catalogue/starterFiles';
import type { Job, JobContext } from '../frame/job';
import { inOrderOfIds, starterFromFacts } from './fromFacts';

/** It keeps the database's version, so that a new phone asks that server only for what came after. */
async function starterFromDatabase({ db }: JobContext): Promise<Starter> {
  return {
    catalogue: await readChanges(db, FROM_THE_START),
    covers: await db.select().from(photos).where(eq(photos.order, 0)),
    details: readStarter('details'),
    stops: readStarter('stops'),
  };
}

/** One record a line, so that a change to the file can be read. */
const listInLines = <Item>(items: Item[], write: (item: Item) => string = JSON.stringify): string =>
  `[${items.map((item) => `\n${write(item)}`).join(',')}\n]`;

function objectInLines(object: object): string {
  const members = Object.entries(object).map(
    ([key, value]) => `"${key}":${Array.isArray(value) ? listInLines(value) : JSON.stringify(value)}`,
  );
  return `{${members.join(',')}}`;
}

function textsOf({
  catalogue: { version, monuments, retired },
  covers,
  details,
  stops,
}: Starter): Record<string, string> {
  const catalogue = { version, monuments: inOrderOfIds(monuments), retired: inOrderOfIds(retired) };
  return {
    [STARTER_FILES.catalogue]: objectInLines(catalogue),
    [BUNDLED_CATALOGUE_FILE]: objectInLines(packCatalogue(catalogue)),
    [STARTER_FILES.covers]: listInLines(inOrderOfIds(covers)),
    [STARTER_FILES.details]: listInLines(inOrderOfIds(details)),
    [STARTER_FILES.stops]: listInLines(inOrderOfIds(stops), objectInLines),
  };
}

export const starterJob: Job = {
  name: 'starter',
  usage: {
    'starter [--out DIR]': 'Rewrite the starter catalogue from the database',
    'starter --from DIR': 'Rewrite the whole starter from the five files of facts',
  },
  options: { out: { type: 'string' } },

  async run(context) {
    const { folder, options, isDryRun, report } = context;
    const starter = folder ? starterFromFacts(folder, context) : await starterFromDatabase(context);
    const out = options.out as string | undefined;
    if (out && !isDryRun) await mkdir(out, { recursive: true });
    for (const [file, text] of Object.entries(textsOf(starter))) {
      const path = out ? join(out, basename(file)) : file;
      if (!isDryRun) await writeFile(path, `${text}\n`);
      report.note(
        `Files with ${starter.catalogue.monuments.length} monuments and ${starter.covers.length} covers`,
        path,
      );
    }
  },
};
