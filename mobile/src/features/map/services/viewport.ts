import { EARTH_RADIUS_M, type Position } from '@castles/core/geo';
import { BORDER_POSITIONS } from '@castles/core/regionOutlines';
import type { Bounds, Size, Viewport } from '../types';

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 17.5;
export const FLIGHT_MS = 600;

const RADIANS = Math.PI / 180;

export interface Pixel {
  x: number;
  y: number;
}

export const worldWidth = (zoom: number): number => 256 * 2 ** zoom;

export const withinZoomRange = (zoom: number): number => Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));

/** Web Mercator, on a world that is 1 wide. */
export function project({ lat, lon }: Position): Pixel {
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI) };
}

function unproject({ x, y }: Pixel): Position {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS, lon: (x - 0.5) * 360 };
}

export const pixelsApart = (a: Pixel, b: Pixel): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

/** How far apart two positions are on screen. */
export const pointsApart = (a: Position, b: Position, zoom: number): number =>
  pixelsApart(project(a), project(b)) * worldWidth(zoom);

/** The middle of the straight line that the map draws between two positions. */
export function halfway(a: Position, b: Position): Position {
  const [from, to] = [project(a), project(b)];
  return unproject({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
}

export function metresPerPoint({ lat, zoom }: Viewport): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS)) / worldWidth(zoom);
}

/** The viewport whose middle is `right` and `down` points from this one's. */
export function shifted(viewport: Viewport, right: number, down: number): Viewport {
  const { x, y } = project(viewport);
  const scale = worldWidth(viewport.zoom);
  return { ...unproject({ x: x + right / scale, y: y + down / scale }), zoom: viewport.zoom };
}

/** Gives the place on screen of a projected position. */
export function screenOf(viewport: Viewport, { width, height }: Size): (world: Pixel) => Pixel {
  const middle = project(viewport);
  const scale = worldWidth(viewport.zoom);
  return ({ x, y }) => ({ x: (x - middle.x) * scale + width / 2, y: (y - middle.y) * scale + height / 2 });
}

/** What a map of this size shows, or `times` as much each way. */
export function boundsOf(viewport: Viewport, { width, height }: Size, times = 1): Bounds {
  const { lat: north, lon: west } = shifted(viewport, (-width * times) / 2, (-height * times) / 2);
  const { lat: south, lon: east } = shifted(viewport, (width * times) / 2, (height * times) / 2);
  return { west, south, east, north };
}

export function contains({ west, south, east, north }: Bounds, { lat, lon }: Position): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

/** The closest view that holds all of `places`, `margin` points clear of its edges. */
export function fitted(places: readonly Position[], size: Size, margin = 0): Viewport {
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const { lat, lon } of places) {
    [west, east] = [Math.min(west, lon), Math.max(east, lon)];
    [south, north] = [Math.min(south, lat), Math.max(north, lat)];
  }
  const from = project({ lat: north, lon: west });
  const to = project({ lat: south, lon: east });
  const room = (side: number): number => Math.max(1, side - 2 * margin);
  const scale = Math.min(room(size.width) / (to.x - from.x), room(size.height) / (to.y - from.y));
  return {
    ...halfway({ lat: north, lon: west }, { lat: south, lon: east }),
    zoom: withinZoomRange(Math.log2(scale / 256)),
  };
}

export const wholeCountry = (size: Size): Viewport => fitted(BORDER_POSITIONS, size, 8);
