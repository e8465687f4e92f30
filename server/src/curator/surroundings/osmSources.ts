import type { Position } from '@castles/core/geo';
import { POI_REACH_M } from '@castles/core/models/poi';
import { readOsmFile } from '../clients/osmFiles';
import { OSM_CREDIT } from '../clients/overpass';
import type { JobContext } from '../frame/job';
import { SourceError } from '../frame/sourceError';
import type { SourceFile } from '../frame/sourceFile';
import { placeFromOsm } from './osmPlaces';
import type { Box, Place, PlaceSource } from './place';
import { boxAround } from './placeIndex';

/** About 55 by 70 km: some 35 requests for the country, each well inside Overpass's limits. */
const TILE_DEGREES = { lat: 0.5, lon: 1 };
const MARGIN_M = Math.max(...Object.values(POI_REACH_M)) + 100;

const SELECTORS = [
  '[amenity=parking]',
  '[amenity=bus_station]',
  '[highway=bus_stop]',
  '[railway~"^(station|halt|tram_stop)$"]',
  '[public_transport=platform]',
  '[tourism=viewpoint]',
];

/** What one query asks for. Its box holds each monument's whole reach, which may lie across the border. */
export interface SurveyArea<Monument = Position> {
  /** Also the id of the source that the reply becomes. */
  id: string;
  box: Box;
  monuments: Monument[];
}

export function surveyAreasOf<Monument extends Position>(
  monuments: readonly Monument[],
): SurveyArea<Monument>[] {
  const areas = new Map<string, SurveyArea<Monument>>();
  const cornerOf = (degrees: number, step: number): number => Math.floor(degrees / step) * step;
  for (const monument of monuments) {
    const id = `Overpass ${cornerOf(monument.lat, TILE_DEGREES.lat)}N ${cornerOf(monument.lon, TILE_DEGREES.lon)}E`;
    const reach = boxAround(monument, MARGIN_M);
    const area = areas.get(id) ?? { id, box: reach, monuments: [] };
    area.monuments.push(monument);
    area.box = {
      south: Math.min(area.box.south, reach.south),
      west: Math.min(area.box.west, reach.west),
      north: Math.max(area.box.north, reach.north),
      east: Math.max(area.box.east, reach.east),
    };
    areas.set(id, area);
  }
  return [...areas.values()];
}

export async function survey({ id, box }: SurveyArea, { overpass, now }: JobContext): Promise<PlaceSource> {
  const bounds = [box.south, box.west, box.north, box.east].map((degrees) => degrees.toFixed(4)).join(',');
  const selection = SELECTORS.map((selector) => `nwr${selector}(${bounds});`).join('');
  const elements = await overpass.query(`(${selection});out center;`);
  // No 10 km square of the country is without a stop, and taking this for true would promise "none".
  if (elements.length === 0) throw new SourceError(`Overpass found nothing at all in the area ${bounds}`);
  const places = elements.flatMap((element) => placeFromOsm(element) ?? []);
  return { id, credit: OSM_CREDIT, places, ruledOut: [], asOf: now().toISOString(), coverage: [box] };
}

/** Once every area has its own source, an earlier live survey has nothing to add. */
export function withoutSuperseded(sources: PlaceSource[], areas: readonly SurveyArea[]): PlaceSource[] {
  const isOfAnArea = ({ id }: PlaceSource): boolean => areas.some((area) => area.id === id);
  if (sources.filter(isOfAnArea).length < areas.length) return sources;
  return sources.filter((source) => isOfAnArea(source) || !Array.isArray(source.coverage));
}

const PLACE_TAG = /"(parking|bus_stop|bus_station|platform|station|halt|tram_stop|viewpoint)"\s*[,}]/;
const SAVED_AT = /"timestamp(?:_osm_base)?"\s*:\s*"(\d{4}-[\d-]+T[\d:.]+Z)"/;

export const mentionsPlaces = (file: SourceFile): boolean => PLACE_TAG.test(file.text());

export function readSavedReply(file: SourceFile, { now }: Pick<JobContext, 'now'>): PlaceSource {
  const places: Place[] = [];
  const ruledOut: string[] = [];
  for (const element of readOsmFile(file)) {
    const place = placeFromOsm(element);
    if (place) places.push(place);
    else ruledOut.push(element.id);
  }
  const asOf = SAVED_AT.exec(file.text())?.[1] ?? now().toISOString();
  return { id: file.name, credit: OSM_CREDIT, places, ruledOut, asOf, coverage: 'whereItsPlacesLie' };
}
