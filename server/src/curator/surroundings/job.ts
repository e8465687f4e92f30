import type { Position } from '@castles/core/geo';
import { POI_KINDS, POI_REACH_M, type PoiKind } from '@castles/core/models/poi';
import { isNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { monuments } from '../../db/schema/catalogue';
import { OperatorError } from '../../operatorError';
import { osmFilesIn } from '../clients/osmFiles';
import type { Job, JobContext } from '../frame/job';
import { SourceError } from '../frame/sourceError';
import { HOW_TO_STATE_A_LICENCE, type SourceFolder } from '../frame/sourceFolder';
import { gtfsFilesIn, readGtfsStops } from './gtfsStops';
import { matchSurroundings, type Surroundings } from './match';
import { mentionsPlaces, queryOverpass, readSavedReply } from './osmSources';
import type { PlaceSource } from './place';
import { forgetSource, readSources, refuseSuspicious, saveSource, saveSurroundings } from './store';

const PLURALS: Record<PoiKind, string> = { parking: 'Car parks', stop: 'Stops', viewpoint: 'Viewpoints' };

/** Retired ones too, since they still open from a diary. A merged one opens as its survivor. */
function monumentsToSurvey(db: Database): Promise<(Position & { id: string; name: string })[]> {
  const { id, name, lat, lon, mergedInto } = monuments;
  return db.select({ id, name, lat, lon }).from(monuments).where(isNull(mergedInto)).orderBy(id);
}

function readFolder(folder: SourceFolder, context: JobContext): PlaceSource[] {
  const replies = osmFilesIn(folder);
  const feeds = gtfsFilesIn(folder);
  if (replies.length + feeds.length === 0) {
    throw new SourceError(
      'That folder holds no saved Overpass reply, and no GTFS file with the columns stop_name, stop_lat and stop_lon.',
    );
  }
  return [...replies, ...feeds].flatMap((file) => {
    context.progress(`Reading ${file.name}`);
    if (replies.includes(file)) return readSavedReply(file, context);
    const credit = folder.creditOf(file);
    if (credit) return readGtfsStops(file, credit, context);
    context.report.note('Dropped: no licence', `${file.name}: ${HOW_TO_STATE_A_LICENCE}`);
    return [];
  });
}

function coverageLines(matched: Surroundings[]): string[] {
  return POI_KINDS.map((kind) => {
    const found = matched.filter(({ pois }) => pois.some((poi) => poi.kind === kind)).length;
    const surveyed = matched.filter((row) => row.surveyed.includes(kind)).length;
    const none = `${surveyed - found} have none within ${POI_REACH_M[kind] / 1000} km`;
    return `${PLURALS[kind]}: ${found} monuments have some, ${none}, ${matched.length - surveyed} are not surveyed`;
  });
}

/** In one transaction: changes the stored sources, then matches every monument against all of them. */
async function rematch(
  { write, progress, print, report }: JobContext,
  change: (tx: Database, sources: Map<string, PlaceSource>) => Promise<void>,
): Promise<void> {
  await write(async (tx) => {
    // Two runs at once would each match without the other's source.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('surroundings'))`);
    const sources = new Map((await readSources(tx)).map((source) => [source.id, source]));
    await change(tx, sources);
    const catalogue = await monumentsToSurvey(tx);
    const records = [...sources.values()].reduce((count, { places }) => count + places.length, 0);
    progress(`Matching ${catalogue.length} monuments against ${records} places`);
    const matched = matchSurroundings(catalogue, [...sources.values()]);
    const names = new Map(catalogue.map(({ id, name }) => [id, `${name} (${id})`]));
    for (const { monumentId } of await saveSurroundings(tx, matched)) {
      report.note('Changed', names.get(monumentId)!);
    }
    for (const line of coverageLines(matched)) print(line);
  });
}

async function importSources(context: JobContext): Promise<void> {
  const { db, folder, options, report } = context;
  const incoming = folder
    ? readFolder(folder, context)
    : [await queryOverpass(await monumentsToSurvey(db), context)];
  await rematch(context, async (tx, sources) => {
    for (const source of incoming) {
      const before = sources.get(source.id);
      if (before && !options['accept-losses']) refuseSuspicious(source, before);
    }
    for (const source of incoming) {
      if (source.places.length === 0 && !sources.has(source.id)) {
        report.note('Passed over: no car park, stop or viewpoint', source.id);
        continue;
      }
      sources.set(source.id, source);
      await saveSource(tx, source);
    }
  });
}

async function listSources({ db, print }: JobContext): Promise<void> {
  const sources = await readSources(db);
  if (sources.length === 0) print('No source has been imported.');
  for (const { id, places, asOf, credit } of sources) {
    print(`"${id}": ${places.length} places as of ${asOf.slice(0, 10)}, ${credit.licence}`);
  }
}

function forget(context: JobContext, id: string): Promise<void> {
  return rematch(context, async (tx, sources) => {
    if (!sources.delete(id))
      throw new SourceError(`There is no source "${id}". "surroundings sources" lists them.`);
    await forgetSource(tx, id);
  });
}

export const surroundingsJob: Job = {
  name: 'surroundings',
  usage: {
    surroundings: 'Find car parks, stops and viewpoints near each monument',
    'surroundings --accept-losses': 'The same, even if a source has lost over half of its records',
    'surroundings match': 'Match the catalogue against the stored sources again',
    'surroundings sources': 'List the stored sources',
    'surroundings forget SOURCE': 'Remove one source and what only it supplied',
  },
  options: { 'accept-losses': { type: 'boolean' } },
  findsFilesIn: (folder) => osmFilesIn(folder).some(mentionsPlaces) || gtfsFilesIn(folder).length > 0,
  run(context) {
    const [action, ...words] = context.args;
    if (action === undefined) return importSources(context);
    if (action === 'match') return rematch(context, () => Promise.resolve());
    if (action === 'sources') return listSources(context);
    if (action === 'forget') return forget(context, words.join(' '));
    throw new OperatorError(`surroundings has no action "${action}". See --help.`);
  },
};
