import { type AtDistance, EARTH_RADIUS_M, nearestFirst, type Position } from '@castles/core/geo';

const CELL_DEGREES = 0.02;
const cellOf = (degrees: number): number => Math.floor(degrees / CELL_DEGREES);
const keyOf = (row: number, column: number): number => row * 100_000 + column;

/** Finds the places near a position, and takes more places between questions. */
export class NearbyGrid<Place extends Position> {
  private readonly cells = new Map<number, Place[]>();

  constructor(places: Iterable<Place> = []) {
    for (const place of places) this.add(place);
  }

  add(place: Place): void {
    const key = keyOf(cellOf(place.lat), cellOf(place.lon));
    const cell = this.cells.get(key) ?? [];
    this.cells.set(key, cell);
    cell.push(place);
  }

  /** Nearest first. */
  within(origin: Position, radiusM: number): AtDistance<Place>[] {
    const latReach = (radiusM / EARTH_RADIUS_M) * (180 / Math.PI);
    // Up to 60° north, a degree of longitude is at least half as long as one of latitude.
    const lonReach = 2 * latReach;
    const found: Place[] = [];
    for (let row = cellOf(origin.lat - latReach); row <= cellOf(origin.lat + latReach); row++) {
      for (let column = cellOf(origin.lon - lonReach); column <= cellOf(origin.lon + lonReach); column++) {
        for (const place of this.cells.get(keyOf(row, column)) ?? []) found.push(place);
      }
    }
    return nearestFirst(found, origin, radiusM);
  }
}
