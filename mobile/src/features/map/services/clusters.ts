import type { Position } from '@castles/core/geo';
import type Supercluster from 'supercluster';
import type { Bounds, Size, Viewport } from '../types';
import { boundsOf, MAX_ZOOM, project, worldWidth } from './viewport';

/** react-native-map-clustering asks its index for twice the view each way, and so for one zoom less. */
export const ASKED_VIEWS = 2;
export const indexZoomOf = (zoom: number): number => Math.floor(zoom - 1);

/**
 * On screen the radius is 48 to 96 points, depending on the zoom's fraction. The index goes as deep as the
 * map does, so that points on one spot stay a cluster and never hide each other.
 */
export const CLUSTERING = { radius: 48, minZoom: 3, maxZoom: indexZoomOf(MAX_ZOOM) };

/** Leaves room under the limit of 125 for the selection's ring and the user's position. */
const MARKER_BUDGET = 120;

/** `index` is the place of a point in the array that the index was built from. */
export type ClusterIndex = Supercluster<{ index: number }>;
export type IndexEntry = Supercluster.PointFeature<{ index: number }> | Supercluster.ClusterFeature<object>;

export interface Cluster extends Position {
  index: ClusterIndex;
  id: number;
}

export function positionOf({ geometry }: Pick<IndexEntry, 'geometry'>): Position {
  const [lon = 0, lat = 0] = geometry.coordinates;
  return { lat, lon };
}

const knownMembers = new WeakMap<ClusterIndex, Map<number, unknown[]>>();

/** Remembered, so that each cluster is opened once for all the zooms above it. */
export function membersOf<Point>(
  index: ClusterIndex,
  clusterId: number,
  points: readonly Point[],
): readonly Point[] {
  const known = knownMembers.get(index) ?? new Map<number, unknown[]>();
  knownMembers.set(index, known);
  const members =
    known.get(clusterId) ??
    ([] as unknown[]).concat(
      ...index
        .getChildren(clusterId)
        .map(({ properties }) =>
          'cluster' in properties
            ? membersOf(index, properties.cluster_id, points)
            : (points[properties.index] ?? []),
        ),
    );
  known.set(clusterId, members);
  return members as Point[];
}

/** The map's zoom from which a cluster falls apart, if there is one. */
export function splitZoomOf(index: ClusterIndex, clusterId: number): number | undefined {
  const indexZoom = index.getClusterExpansionZoom(clusterId);
  // A little past the step, which rounding could otherwise miss.
  return indexZoom > CLUSTERING.maxZoom ? undefined : indexZoom + 1.1;
}

/** The area whose markers are mounted: the whole view, and as much around it as the budget pays for. */
export function mountedArea(entries: readonly IndexEntry[], viewport: Viewport, size: Size): Bounds {
  const middle = project(viewport);
  const viewsAway = entries
    .map((entry) => {
      const { x, y } = project(positionOf(entry));
      const share = Math.max(Math.abs(x - middle.x) / size.width, Math.abs(y - middle.y) / size.height);
      return 2 * share * worldWidth(viewport.zoom);
    })
    .sort((a, b) => a - b);
  return boundsOf(viewport, size, Math.max(1, viewsAway[MARKER_BUDGET] ?? ASKED_VIEWS));
}
