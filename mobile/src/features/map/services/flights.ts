import { distanceM, type Position } from '@castles/core/geo';
import type { Band, MapPoint, Size, Viewport } from '../types';
import { CLUSTERING, clusterRadiusAt } from './clusters';
import { REACH } from './markerLayout';
import {
  boundsOf,
  contains,
  fitted,
  MAX_ZOOM,
  metresPerPoint,
  pixelsApart,
  project,
  screenOf,
  shifted,
  withinZoomRange,
} from './viewport';

/** About 20 km across: the monuments of an afternoon. */
const AROUND_USER_ZOOM = 11;
const AROUND_MONUMENT_ZOOM = 12;

/** The share of the height at which a selected monument stands, between the search bar and its card. */
const SELECTED_AT = 0.36;

export function aroundUser({ lat, lon }: Position, from: Viewport): Viewport {
  return { lat, lon, zoom: Math.max(from.zoom, AROUND_USER_ZOOM) };
}

/** The view in which a place stands `top` points below the map's upper edge. */
export function aboveCard(
  { lat, lon }: Position,
  zoom: number,
  size: Size,
  top = SELECTED_AT * size.height,
): Viewport {
  return shifted({ lat, lon, zoom }, 0, size.height / 2 - top);
}

/** The view that frees a marker from what covers it. One that is free, or out of sight, needs none. */
export function uncovering(place: Position, free: Band, from: Viewport, size: Size): Viewport | undefined {
  const { y } = screenOf(from, size)(project(place));
  const isFree = y - REACH.selected >= free.top && y + REACH.selected <= free.bottom;
  if (isFree || !contains(boundsOf(from, size), place)) return undefined;
  return aboveCard(place, from.zoom, size, (free.top + free.bottom) / 2);
}

/** A zoom at which the point has left its cluster, if any can part it from its nearest neighbour. */
export function zoomToSingleOut(point: MapPoint, points: readonly MapPoint[]): number {
  const nearestM = points.reduce(
    (least, other) => (other.id === point.id ? least : Math.min(least, distanceM(point, other))),
    Infinity,
  );
  const pointsApartAtZero = nearestM / metresPerPoint({ ...point, zoom: 0 });
  const apart = Math.log2((2 * CLUSTERING.radius) / pointsApartAtZero);
  return withinZoomRange(Math.max(AROUND_MONUMENT_ZOOM, apart));
}

/** A view of the whole group, close enough for it to fall apart. A group on one spot has none. */
export function intoCluster(group: readonly Position[], from: Viewport, size: Size): Viewport | undefined {
  const fit = fitted(group, size, 56);
  const isOnOneSpot = group.every(
    (point) => pixelsApart(project(point), project(fit)) < clusterRadiusAt(MAX_ZOOM) / 2,
  );
  // A little past the step, which rounding could otherwise miss.
  const nextStep = Math.floor(from.zoom) + 1.1;
  return isOnOneSpot || nextStep > MAX_ZOOM ? undefined : { ...fit, zoom: Math.max(fit.zoom, nextStep) };
}
