import type { Position } from '@castles/core/geo';
import { POI_KINDS, POI_REACH_M, type PoiKind } from '@castles/core/models/poi';
import { isNull } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { monuments } from '../../db/schema/catalogue';
import { OperatorError } from '../../operatorError';
import { osmFilesIn } from '../clients/osmFiles';
import { ACCEPT_LOSSES, type Job, type JobContext } from '../frame/job';
import { SourceError } from '../frame/sourceError';
import { HOW_TO_STATE_A_LICENCE, type SourceFolder } from '../frame/sourceFolder';
import { gtfsFilesIn, readGtfsStops } from './gtfsStops';
import type { Surroundings } from './match';
import { mentionsPlaces, readSavedReply, survey, surveyAreasOf, withoutSuperseded } from './osmSources';
import type { PlaceSource } from './place';
import { replaceSources } from './replaceSources';
import { type SourcesChange, SurroundingsStore } from './store';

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
    const without = matched.filter(({ pois }) => !pois.some((poi) => poi.kind === kind));
    const unknown = without.filter((row) => !row.surveyed.includes(kind)).length;
    const none = `${without.length - unknown} have none within ${POI_REACH_M[kind] / 1000} km`;
    return `${PLURALS[kind]}: ${matched.length - without.length} monuments have some, ${none}, ${unknown} are not surveyed`;
  });
}

/** Changes the stored sources, then matches every monument against all of them. */
async function rematch(
  { db, write, progress, print, report }: JobContext,
  change: SourcesChange,
): Promise<void> {
  const catalogue = await monumentsToSurvey(db);
  const announced: SourcesChange = (held) => {
    const sources = withoutSuperseded(change(held), surveyAreasOf(catalogue));
    const records = sources.reduce((count, { places }) => count + places.length, 0);
    progress(`Matching ${catalogue.length} monuments against ${records} places`);
    return sources;
  };
  const { matched, changed } = await new SurroundingsStore(db).update(catalogue, announced, write);
  const names = new Map(catalogue.map(({ id, name }) => [id, `${name} (${id})`]));
  for (const { monumentId } of changed) report.note('Changed', names.get(monumentId)!);
  for (const line of coverageLines(matched)) print(line);
}

async function surveyCountry(context: JobContext): Promise<PlaceSource[]> {
  const areas = surveyAreasOf(await monumentsToSurvey(context.db));
  const sources: PlaceSource[] = [];
  for (const area of areas) {
    context.progress(`Asking Overpass for area ${sources.length + 1} of ${areas.length}`);
    sources.push(await survey(area, context));
  }
  return sources;
}

async function importSources(context: JobContext): Promise<void> {
  const incoming = context.folder ? readFolder(context.folder, context) : await surveyCountry(context);
  await rematch(context, (held) => replaceSources(held, incoming, context));
}

async function listSources({ db, print }: JobContext): Promise<void> {
  const sources = await new SurroundingsStore(db).sources();
  if (sources.length === 0) print('No source has been imported.');
  for (const { id, places, asOf, credit } of sources) {
    print(`"${id}": ${places.length} places as of ${asOf.slice(0, 10)}, ${credit.licence}`);
  }
}

function forget(context: JobContext, id: string): Promise<void> {
  return rematch(context, (held) => {
    if (!held.some((source) => source.id === id))
      throw new SourceError(`There is no source "${id}". "surroundings sources" lists them.`);
    return held.filter((source) => source.id !== id);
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
  options: { [ACCEPT_LOSSES]: { type: 'boolean' } },
  findsFilesIn: (folder) => osmFilesIn(folder).some(mentionsPlaces) || gtfsFilesIn(folder).length > 0,
  run(context) {
    const [action, ...words] = context.args;
    if (action === undefined) return importSources(context);
    if (action === 'match') return rematch(context, (held) => held);
    if (action === 'sources') return listSources(context);
    if (action === 'forget') return forget(context, words.join(' '));
    throw new OperatorError(`surroundings has no action "${action}". See --help.`);
  },
};
