import { isDeepStrictEqual } from 'node:util';
import type { Credit } from '@castles/core/models/credit';
import type { StopMode } from '@castles/core/models/poi';
import { decimalCell } from '../frame/cells';
import type { JobContext } from '../frame/job';
import { SourceError } from '../frame/sourceError';
import type { SourceFile } from '../frame/sourceFile';
import type { SourceFolder } from '../frame/sourceFolder';
import {
  column,
  isSpreadsheetOf,
  optionalColumn,
  readWholeSpreadsheet,
  refuseProblems,
  type SheetRow,
} from '../frame/spreadsheet';
import { type Place, type PlaceSource, tidyName } from './place';

const COLUMNS = {
  id: column(['stop_id']),
  name: optionalColumn(['stop_name']),
  lat: optionalColumn(['stop_lat'], decimalCell(-90, 90)),
  lon: optionalColumn(['stop_lon'], decimalCell(-180, 180)),
  type: optionalColumn(['location_type'], decimalCell(0, 4)),
  parent: optionalColumn(['parent_station']),
};

/** Entrances and pathway nodes may leave these cells empty, but every feed has the columns. */
const HEADINGS = { name: column(['stop_name']), lat: column(['stop_lat']), lon: column(['stop_lon']) };

const PLATFORM = 0;
const STATION = 1;

/** `stops.txt` has no modes, but Prague's feed numbers railway platforms from 301 and the metro's from 101. */
const PRAGUE_FEED = /(^|[^a-z])(ro)?pid([^a-z]|$)|pražská integrovaná/i;
const PRAGUE_TIMING_POINT = /^T\d+$/;

function pragueModeOf(stopId: string): StopMode | undefined {
  if (/^U\d+Z3\d\d/.test(stopId)) return 'train';
  return /^U\d+Z1\d\d/.test(stopId) ? 'metro' : undefined;
}

function refuseSharedIds(rows: SheetRow<typeof COLUMNS>[]): void {
  const firstRows = new Map(rows.toReversed().map((row) => [row.values.id, row]));
  refuseProblems(
    rows.flatMap(({ at, values }) => {
      const first = firstRows.get(values.id)!;
      return isDeepStrictEqual(values, first.values)
        ? []
        : `${at}: stop_id "${values.id}" belongs to another stop in ${first.at}`;
    }),
  );
}

/** By name too, so that a damaged `stops.txt` is refused and not passed over. */
export function gtfsFilesIn(folder: SourceFolder): SourceFile[] {
  return folder
    .files(/\.(txt|csv|tsv)$/i)
    .filter((file) => /(^|\/)stops\.txt$/i.test(file.name) || isSpreadsheetOf(file, HEADINGS));
}

/** A station stands for its platforms. Entrances, pathway nodes and boarding areas are no stops. */
export function readGtfsStops(
  file: SourceFile,
  credit: Credit,
  { report, now }: Pick<JobContext, 'report' | 'now'>,
): PlaceSource {
  if (!isSpreadsheetOf(file, HEADINGS)) {
    throw new SourceError(`${file.name} has no header row with the columns stop_name, stop_lat, stop_lon`);
  }
  // Every operator's file is called stops.txt.
  const id = `${credit.author}: ${file.name}`;
  const isPrague = PRAGUE_FEED.test(`${id} ${credit.source}`);
  const rows = readWholeSpreadsheet(file, COLUMNS).filter(
    ({ values }) =>
      (values.type ?? PLATFORM) <= STATION && !(isPrague && PRAGUE_TIMING_POINT.test(values.id)),
  );
  refuseSharedIds(rows);
  const stops = new Map<string, Place>();
  for (const { at, values } of rows) {
    const { lat, lon } = values;
    const name = tidyName(values.name);
    if (!lat || !lon) report.note('Dropped: a stop without a position', `${at}: ${name}`);
    else stops.set(values.id, { ref: `gtfs/${id}/${values.id}`, kind: 'stop', name, lat, lon });
  }
  const places = new Set<Place>();
  for (const { values } of rows) {
    const place = stops.get(values.parent ?? values.id) ?? stops.get(values.id);
    if (!place) continue;
    const mode = isPrague && pragueModeOf(values.id);
    if (mode) place.modes = [mode];
    places.add(place);
  }
  return { id, credit, places: [...places], ruledOut: [], asOf: now().toISOString(), coverage: 'nowhere' };
}
