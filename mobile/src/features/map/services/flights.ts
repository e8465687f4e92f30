import { distanceM, type Position } from '@castles/core/geo';
import type { MapPoint, Size, Viewport } from '../types';
import { CLUSTERING } from './clusters';
import { fitted, metresPerPoint, shifted, withinZoomRange } from './viewport';

/** About 20 km across: the monuments of an afternoon. */
const AROUND_USER_ZOOM = 11;
const AROUND_MONUMENT_ZOOM = 12;

/** The share of the height at which a selected monument stands, between the search bar and its card. */
const SELECTED_AT = 0.36;

export function aroundUser({ lat, lon }: Position, from: Viewport): Viewport {
  return { lat, lon, zoom: Math.max(from.zoom, AROUND_USER_ZOOM) };
}

export function aboveCard({ lat, lon }: Position, zoom: number, size: Size): Viewport {
  return shifted({ lat, lon, zoom }, 0, (0.5 - SELECTED_AT) * size.height);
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

/** All of a cluster's members, and close enough for it to fall apart. */
export function intoCluster(members: readonly Position[], splitZoom: number, size: Size): Viewport {
  const fit = fitted(members, size, 56);
  return { ...fit, zoom: Math.max(fit.zoom, splitZoom) };
}
