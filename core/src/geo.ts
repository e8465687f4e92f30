export interface Position {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;

/** Haversine distance in metres. */
export function distanceM(from: Position, to: Position): number {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const halfLon = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const chord = halfLat ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * halfLon ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export interface AtDistance<Place> {
  place: Place;
  distanceM: number;
}

/** The places within `radiusM` of `origin`, nearest first. */
export function nearestFirst<Place extends Position>(
  places: readonly Place[],
  origin: Position,
  radiusM = Infinity,
): AtDistance<Place>[] {
  const latReach = radiusM / EARTH_RADIUS_M / RADIANS;
  const found: AtDistance<Place>[] = [];
  for (const place of places) {
    if (Math.abs(place.lat - origin.lat) > latReach) continue;
    const metres = distanceM(origin, place);
    if (metres <= radiusM) found.push({ place, distanceM: metres });
  }
  return found.sort((a, b) => a.distanceM - b.distanceM);
}
