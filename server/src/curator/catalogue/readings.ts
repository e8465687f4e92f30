import { basename } from 'node:path';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { textBlocks } from '../../db/schema/catalogue';
import type { Counter } from '../clients/mediaWiki';
import {
  fetchHeritageList,
  type HeritageList,
  NPU_LISTS,
  type NpuList,
  readHeritageList,
} from '../clients/npu';
import { osmFilesIn, readOsmFile } from '../clients/osmFiles';
import type { OsmElement } from '../clients/overpass';
import { areaFilesIn, fetchAreas, readAreaFile, RUIAN_LAYERS } from '../clients/ruian';
import { wikipediaClient, type WikipediaReading } from '../clients/wikipedia';
import { ACCEPT_LOSSES, type JobContext } from '../frame/job';
import { serviceUrl } from '../frame/settings';
import { SourceError } from '../frame/sourceError';
import type { SourceFile } from '../frame/sourceFile';
import { HOW_TO_STATE_A_LICENCE, type SourceFolder } from '../frame/sourceFolder';
import { mayLieInCzechia, regionNamed } from './czechia';
import { relevantRecords } from './heritage';
import type { Memory } from './memory';
import { articleTitleOf, monumentElements, MONUMENTS_QUERY } from './osmTags';
import { asRegions, type Boundaries } from './whereabouts';
import { articleTitleAt } from './wikiAddresses';

const base = serviceUrl.transform((url) => url.replace(/\/$/, ''));

export const sourceSettings = z.object({
  RUIAN_URL: base.default('https://ags.cuzk.gov.cz/arcgis/rest/services/RUIAN/MapServer'),
  NPU_URL: base.default('https://www.pamatkovykatalog.cz/opendata'),
  WIKIPEDIA_URL: z
    .string()
    .regex(/^https?:\/\/.*\{language\}/, 'must be an address with {language} in it')
    .default('https://{language}.wikipedia.org/w/api.php'),
  COMMONS_URL: serviceUrl.default('https://commons.wikimedia.org/w/api.php'),
});
export type SourceSettings = z.output<typeof sourceSettings>;

/** A source that shrinks by more than this share, and more than a handful, was probably cut short. */
const LIKELY_SHRINKAGE = 0.1;
const A_HANDFUL = 10;

export function refuseShrinkage(before: number, after: number, { options }: JobContext): void {
  if (before - after <= Math.max(A_HANDFUL, before * LIKELY_SHRINKAGE) || options[ACCEPT_LOSSES]) return;
  throw new SourceError(
    `It has ${after} records where it had ${before}. If the loss is real, add --${ACCEPT_LOSSES}.`,
  );
}

/** Shows how far a long task is, at its start and then every few seconds. */
export const counterFor =
  ({ progress }: JobContext) =>
  (what: string): Counter => {
    let shownAt = 0;
    return (done, total) => {
      if (Date.now() - shownAt < 5000) return;
      shownAt = Date.now();
      progress(`${what}: ${done} of ${total}`);
    };
  };

/** The memory with this run's readings in it, and what is too large to be remembered. */
export interface Readings {
  memory: Memory;
  boundaries: Boundaries;
  wikipedia?: WikipediaReading;
}

type Read<Result> = () => Result | Promise<Result>;

async function takeOsm(memory: Memory, read: Read<OsmElement[]>, context: JobContext): Promise<void> {
  context.progress('Reading OpenStreetMap');
  await context.report.attempt('OpenStreetMap', async () => {
    const elements = monumentElements(await read());
    for (const { id, tags } of elements.filter((each) => !mayLieInCzechia(each))) {
      context.report.note('Dropped: abroad', `${id} ${tags.name ?? ''}`);
    }
    const czech = elements.filter(mayLieInCzechia);
    // Another country's file says nothing about ours.
    if (czech.length === 0 && context.folder) return;
    if (czech.length === 0) throw new SourceError('It found no castle at all');
    refuseShrinkage(memory.osm?.length ?? 0, czech.length, context);
    memory.osm = czech;
  });
}

async function takeHeritage(
  memory: Memory,
  list: NpuList,
  read: Read<HeritageList>,
  context: JobContext,
): Promise<void> {
  context.progress(`Reading ${NPU_LISTS[list]}`);
  await context.report.attempt(`NPÚ's list of ${list} monuments`, async () => {
    const { records, problems } = await read();
    const references = new Set(memory.osm?.map(({ tags }) => tags['ref:npu']));
    // The national list is short, and calls some by name alone: "Vyšehrad".
    const relevant = list === 'national' ? records : relevantRecords(records, references);
    refuseShrinkage(memory.heritage[list]?.length ?? 0, relevant.length, context);
    for (const problem of problems) context.report.note('Dropped: unreadable NPÚ rows', problem);
    memory.heritage = { ...memory.heritage, [list]: relevant };
  });
}

const LISTS = Object.keys(NPU_LISTS) as NpuList[];

/** The memory with OpenStreetMap's castles as they are now. */
export async function withLiveMap(stored: Memory, context: JobContext): Promise<Memory> {
  const memory = { ...stored };
  await takeOsm(memory, () => context.overpass.query(MONUMENTS_QUERY), context);
  return memory;
}

export async function readLiveSources(
  stored: Memory,
  settings: SourceSettings,
  context: JobContext,
): Promise<Readings> {
  const { db, http, report, progress } = context;
  const memory = await withLiveMap(stored, context);
  progress('Reading RÚIAN');
  const boundaries = await report.attempt('RÚIAN', async () => ({
    regions: asRegions(await fetchAreas(http, settings.RUIAN_URL, RUIAN_LAYERS.regions)),
    municipalities: await fetchAreas(http, settings.RUIAN_URL, RUIAN_LAYERS.municipalities),
  }));
  for (const list of LISTS)
    await takeHeritage(memory, list, () => fetchHeritageList(http, settings.NPU_URL, list), context);
  const wikipedia = await report.attempt('Wikipedia', async () => {
    const tagged = memory.osm?.flatMap(({ tags }) => articleTitleOf(tags) ?? []) ?? [];
    // The fill finds articles by the starter's titles, and some of those are in no category of ours.
    const described = await db
      .select({ address: textBlocks.sourceUrl })
      .from(textBlocks)
      .where(eq(textBlocks.language, 'cs'));
    const reading = await wikipediaClient(http, settings.WIKIPEDIA_URL, counterFor(context)).everything([
      ...tagged,
      ...described.map(({ address }) => articleTitleAt(address)),
    ]);
    refuseShrinkage(memory.articles?.length ?? 0, reading.articles.length, context);
    memory.articles = reading.articles;
    return reading;
  });
  return { memory, boundaries: boundaries ?? {}, wikipedia };
}

const castleFilesIn = (folder: SourceFolder): SourceFile[] =>
  osmFilesIn(folder).filter((file) =>
    /"historic"\s*:\s*"(castle|manor)"|"ruins"\s*:\s*"castle"/.test(file.text()),
  );

const heritageFileIn = (folder: SourceFolder, list: NpuList): SourceFile | undefined =>
  folder.files(/\.csv$/i).find(({ name }) => basename(name).toLowerCase() === NPU_LISTS[list].toLowerCase());

export function holdsSources(folder: SourceFolder): boolean {
  return (
    [...castleFilesIn(folder), ...areaFilesIn(folder)].length > 0 ||
    LISTS.some((list) => heritageFileIn(folder, list))
  );
}

/** A source that has files in the folder is replaced by them; the others stay as they are. */
export async function readSavedSources(
  stored: Memory,
  folder: SourceFolder,
  context: JobContext,
): Promise<Readings> {
  const { report } = context;
  const memory = { ...stored };
  const castleFiles = castleFilesIn(folder);
  if (castleFiles.length > 0) await takeOsm(memory, () => castleFiles.flatMap(readOsmFile), context);
  for (const list of LISTS) {
    const file = heritageFileIn(folder, list);
    if (file) await takeHeritage(memory, list, () => readHeritageList(file), context);
  }
  const boundaries: Boundaries = {};
  for (const file of areaFilesIn(folder)) {
    if (!folder.creditOf(file)) {
      report.note('Dropped: no licence', `${file.name}: ${HOW_TO_STATE_A_LICENCE}`);
      continue;
    }
    await report.attempt(file.name, () => {
      const areas = readAreaFile(file);
      // Praha is the name of a municipality too.
      if (areas.filter(({ name }) => regionNamed(name)).length > areas.length / 2 && areas.length > 1) {
        boundaries.regions = asRegions(areas);
      } else boundaries.municipalities = [...(boundaries.municipalities ?? []), ...areas];
    });
  }
  return { memory, boundaries };
}
