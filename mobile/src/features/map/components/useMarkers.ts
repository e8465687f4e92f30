import type { Position } from '@castles/core/geo';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Cluster, Clustered, Clusterer } from '../services/clusters';
import { layOutMarkers } from '../services/markerLayout';
import { remembered } from '../services/remembered';
import { pointsApart } from '../services/viewport';
import type { MapCanvasProps, MapPoint, PointLook, Viewport } from '../types';
import { type ClusterTally, tallyOf } from './ClusterBubble';
import { MARKER_LEVEL } from './markerStyle';

export interface ShownPoint<Point> {
  point: Point;
  look: PointLook;
  level: number;
}

export interface ClusterLook {
  tally: ClusterTally;
  label: string;
}

/** What either map draws, and what a tap on it does. The functions never change. */
export interface Markers<Point> {
  singles: readonly ShownPoint<Point>[];
  clusters: readonly (Cluster<Point> & { look: ClusterLook })[];
  select(point: Point): void;
  open(group: readonly Point[]): void;
}

/** A step of the user's dot, in points, that is worth moving clusters for. */
const DOT_STEP = 4;

function useSteppedPosition(fix: Position | undefined, zoom: number): Position | undefined {
  const [stepped, setStepped] = useState(fix);
  const hasMoved = fix && stepped ? pointsApart(fix, stepped, zoom) > DOT_STEP : fix !== stepped;
  if (hasMoved) setStepped(fix);
  return stepped;
}

function useClusterLook(
  visited: MapCanvasProps<MapPoint>['visited'],
): (members: readonly MapPoint[]) => ClusterLook {
  const { t } = useTranslation(['common', 'map']);
  return useMemo(() => {
    const known = new WeakMap<object, ClusterLook>();
    const countText = remembered((count: number) => t('monuments', { count }));
    const visitedText = remembered((total: number) =>
      total > 0 ? `, ${t('map:visitedOfCluster', { total })}` : '',
    );
    return (members) => {
      let look = known.get(members);
      if (!look) {
        const tally = tallyOf(members, visited);
        known.set(members, (look = { tally, label: countText(tally.count) + visitedText(tally.visited) }));
      }
      return look;
    };
  }, [t, visited]);
}

/** The markers around a viewport. Without `onOpenCluster` that is every point, each by itself. */
export function useMarkers<Point extends MapPoint>(
  props: MapCanvasProps<Point>,
  viewport: Viewport,
  clusterer: Clusterer<Point> | undefined,
): Markers<Point> {
  const { points, size, selected } = props;
  const isClustered = Boolean(props.onOpenCluster);
  const user = useSteppedPosition(props.fix, viewport.zoom);
  // Translating a label costs more than the rest of a marker, and markers come and go with every pan.
  const lookOf = useMemo(() => remembered(props.lookOf), [props.lookOf]);
  const lookOfCluster = useClusterLook(props.visited);

  const latest = useRef(props);
  useLayoutEffect(() => void (latest.current = props));
  const [taps] = useState(() => ({
    select: (point: Point) => latest.current.onSelect(point),
    open: (group: readonly Point[]) => latest.current.onOpenCluster?.(group),
  }));

  const layout = useMemo((): Clustered<Point> => {
    if (!clusterer) return { singles: isClustered ? [] : points, clusters: [] };
    return layOutMarkers(clusterer(viewport, size, selected), {
      viewport,
      size,
      selectedId: selected?.id,
      user,
    });
  }, [clusterer, isClustered, points, viewport, size, selected, user]);

  return useMemo(
    () => ({
      ...taps,
      singles: layout.singles.map((point) => {
        const usualLevel = point.notable ? MARKER_LEVEL.notable : MARKER_LEVEL.point;
        return {
          point,
          look: lookOf(point),
          level: point.id === selected?.id ? MARKER_LEVEL.selected : usualLevel,
        };
      }),
      clusters: layout.clusters.map((cluster) => ({ ...cluster, look: lookOfCluster(cluster.members) })),
    }),
    [taps, layout, selected, lookOf, lookOfCluster],
  );
}
