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

/** Boxes that hold each monument's whole reach, which may lie across the border. */
function boxesAround(monuments: readonly Position[]): Box[] {
  const tiles = new Map<string, Box>();
  for (const monument of monuments) {
    const tile = `${Math.floor(monument.lat / TILE_DEGREES.lat)} ${Math.floor(monument.lon / TILE_DEGREES.lon)}`;
    const reach = boxAround(monument, MARGIN_M);
    const box = tiles.get(tile) ?? reach;
    tiles.set(tile, {
      south: Math.min(box.south, reach.south),
      west: Math.min(box.west, reach.west),
      north: Math.max(box.north, reach.north),
      east: Math.max(box.east, reach.east),
    });
  }
  return [...tiles.values()];
}

export async function queryOverpass(
  monuments: readonly Position[],
  { overpass, progress, now }: JobContext,
): Promise<PlaceSource> {
  const boxes = boxesAround(monuments);
  const places = new Map<string, Place>();
  for (const [done, { south, west, north, east }] of boxes.entries()) {
    const area = [south, west, north, east].map((degrees) => degrees.toFixed(4)).join(',');
    progress(`Asking Overpass for area ${done + 1} of ${boxes.length}; ${places.size} places so far`);
    const selection = SELECTORS.map((selector) => `nwr${selector}(${area});`).join('');
    const elements = await overpass.query(`(${selection});out center;`);
    // No 10 km square of the country is without a stop, and taking this for true would promise "none".
    if (elements.length === 0) throw new SourceError(`Overpass found nothing at all in the area ${area}`);
    for (const element of elements) {
      const place = placeFromOsm(element);
      if (place) places.set(place.ref, place);
    }
  }
  return {
    id: 'Overpass',
    credit: OSM_CREDIT,
    places: [...places.values()],
    ruledOut: [],
    asOf: now().toISOString(),
    coverage: boxes,
  };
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
