import type { Position } from '@castles/core/geo';
import type Supercluster from 'supercluster';
import type { MapPoint, Size, Viewport } from '../types';
import { remembered } from './remembered';
import { boundsOf, MAX_ZOOM, pixelsApart, project, worldWidth } from './viewport';

/** The index counts in tiles of 512 points, and the map in tiles of 256. */
const indexZoomOf = (zoom: number): number => Math.floor(zoom - 1);

/**
 * On screen the radius is 56 to 112 points, depending on the zoom's fraction. The index goes as deep as the
 * map does, so that points on one spot stay a cluster and never hide each other.
 */
export const CLUSTERING = { radius: 56, minZoom: 3, maxZoom: indexZoomOf(MAX_ZOOM) };

/** The radius on a world that is 1 wide. */
export const clusterRadiusAt = (zoom: number): number => CLUSTERING.radius / worldWidth(Math.floor(zoom));

/** Markers are prepared for twice the view each way, so that a pan finds them in place. */
const PREPARED_VIEWS = 2;

/** `index` is the place of a point in the array that the index was built from. */
export type ClusterIndex = Supercluster<{ index: number }>;

export interface Cluster<Point> extends Position {
  key: string;
  /** Those that have no marker of their own. */
  members: readonly Point[];
  /** The members, and those that have stepped out of it. */
  group: readonly Point[];
}

export interface Clustered<Point> {
  singles: readonly Point[];
  clusters: readonly Cluster<Point>[];
}

export type Clusterer<Point> = (viewport: Viewport, size: Size, selected?: Point) => Clustered<Point>;

/** For each notable point, how far away the nearest better-known one is. */
function roomOfNotable<Point extends MapPoint>(points: readonly Point[]): Map<Point, number> {
  const byFame = points.filter(({ notable }) => notable).sort((a, b) => (b.fame ?? 0) - (a.fame ?? 0));
  const spots = byFame.map(project);
  return new Map(
    byFame.map((point, rank) => {
      const spot = project(point);
      const better = spots.slice(0, rank);
      return [point, better.reduce((least, other) => Math.min(least, pixelsApart(spot, other)), Infinity)];
    }),
  );
}

function split<Point extends MapPoint>(
  key: string,
  group: readonly Point[],
  stepsOut: (point: Point) => boolean,
): Clustered<Point> {
  const singles = group.filter(stepsOut);
  const members = singles.length > 0 ? group.filter((point) => !singles.includes(point)) : group;
  const mean = (axis: keyof Position): number =>
    members.reduce((sum, point) => sum + point[axis], 0) / members.length;
  return {
    singles,
    clusters: members.length > 0 ? [{ key, members, group, lat: mean('lat'), lon: mean('lon') }] : [],
  };
}

/**
 * Groups points as the index does. The selected point steps out of its cluster, and so does a notable one
 * that has no better-known one within the radius.
 */
export function createClusterer<Point extends MapPoint>(
  points: readonly Point[],
  indexAt: (indexZoom: number) => ClusterIndex,
): Clusterer<Point> {
  const room = roomOfNotable(points);

  // Remembered, so that each cluster is opened once for all the zooms above it.
  const groupsOf = remembered((index: ClusterIndex) => {
    const groupOf: (clusterId: number) => Point[] = remembered((clusterId) =>
      ([] as Point[]).concat(
        ...index
          .getChildren(clusterId)
          .map(({ properties }) =>
            'cluster' in properties ? groupOf(properties.cluster_id) : (points[properties.index] ?? []),
          ),
      ),
    );
    return groupOf;
  });

  const levelAt = remembered((wholeZoom: number) => {
    const index = indexAt(indexZoomOf(wholeZoom));
    const radius = clusterRadiusAt(wholeZoom);
    const hasRoom = (point: Point): boolean => Boolean(point.notable) && (room.get(point) ?? 0) >= radius;
    const splitFor = (clusterId: number, selected?: Point): Clustered<Point> =>
      split(String(clusterId), groupsOf(index)(clusterId), (point) => point === selected || hasRoom(point));
    return { index, splitFor, usualSplit: remembered(splitFor) };
  });

  return (viewport, size, selected) => {
    const { index, splitFor, usualSplit } = levelAt(Math.floor(viewport.zoom));
    const { west, south, east, north } = boundsOf(viewport, size, PREPARED_VIEWS);
    // A filter may have left the selected point out of the index.
    const singles = new Set(selected && [selected]);
    const clusters: Cluster<Point>[] = [];
    for (const { properties } of index.getClusters([west, south, east, north], indexZoomOf(viewport.zoom))) {
      if (!('cluster' in properties)) {
        singles.add(points[properties.index] as Point);
        continue;
      }
      const usual = usualSplit(properties.cluster_id);
      const hidesSelected = selected && usual.clusters[0]?.members.includes(selected);
      const parts = hidesSelected ? splitFor(properties.cluster_id, selected) : usual;
      for (const point of parts.singles) singles.add(point);
      clusters.push(...parts.clusters);
    }
    return { singles: [...singles], clusters };
  };
}
