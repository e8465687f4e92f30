import 'leaflet/dist/leaflet.css';
import type { Map as LeafletMap } from 'leaflet';
import { type ReactElement, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Supercluster from 'supercluster';
import { sizeOnMap } from '@/components/ui/symbolArt';
import { SymbolDrawing } from '@/components/ui/SymbolDrawing';
import { useFormats } from '@/hooks/useFormats';
import {
  ASKED_VIEWS,
  type Cluster,
  type ClusterIndex,
  CLUSTERING,
  indexZoomOf,
  mountedArea,
  positionOf,
} from '../services/clusters';
import { boundsOf, contains } from '../services/viewport';
import type { MapCanvasProps, MapPoint, PointLook, Size, Viewport } from '../types';
import { CLUSTER_SIDE, ClusterBubble } from './ClusterBubble';
import { LeafletMarker } from './leaflet/LeafletMarker';
import { paintGround } from './leaflet/paintGround';
import { useLeafletMap, viewportOf } from './leaflet/useLeafletMap';
import { MARKER_LEVEL } from './markerStyle';
import { type MarkerState, useMarkerState } from './markerState';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;
// Its own stacking context keeps Leaflet's panes beneath the screen's controls.
const MAP_STYLE = { ...FILL, zIndex: 0, background: 'none' };

function indexOf(points: readonly MapPoint[]): ClusterIndex {
  return new Supercluster<{ index: number }>(CLUSTERING).load(
    points.map(({ lat, lon }, index) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties: { index },
    })),
  );
}

interface Mounted<Point> {
  singles: readonly Point[];
  clusters: Cluster[];
}

/** Asks the index just what the phone's clustering library would. */
function mountedAt<Point>(
  index: ClusterIndex,
  points: readonly Point[],
  viewport: Viewport,
  size: Size,
): Mounted<Point> {
  const { west, south, east, north } = boundsOf(viewport, size, ASKED_VIEWS);
  const entries = index.getClusters([west, south, east, north], indexZoomOf(viewport.zoom));
  const area = mountedArea(entries, viewport, size);
  const mounted = entries.filter((entry) => contains(area, positionOf(entry)));
  return {
    singles: mounted.flatMap(({ properties }) =>
      'cluster' in properties ? [] : (points[properties.index] ?? []),
    ),
    clusters: mounted.flatMap(({ properties, geometry }) =>
      'cluster' in properties ? { index, id: properties.cluster_id, ...positionOf({ geometry }) } : [],
    ),
  };
}

interface MarkerProps<Point extends MapPoint> {
  map: LeafletMap;
  state: MarkerState<Point>;
}

function PointMarker<Point extends MapPoint>(
  props: MarkerProps<Point> & { point: Point; look: PointLook },
): ReactElement {
  const { map, state, point, look } = props;
  const isSelected = point.id === state.selectedId;
  const side = sizeOnMap(look.symbol);
  return (
    <LeafletMarker
      map={map}
      at={point}
      side={side}
      level={isSelected ? MARKER_LEVEL.selected : MARKER_LEVEL.point}
      label={look.label}
      isSelected={isSelected}
      onPress={() => state.select(point)}
    >
      <View className="items-center justify-center">
        {isSelected && (
          <View className="absolute">
            <SymbolDrawing name="selection" size={sizeOnMap('selection')} />
          </View>
        )}
        <SymbolDrawing name={look.symbol} size={side} />
      </View>
    </LeafletMarker>
  );
}

function ClusterMarker<Point extends MapPoint>(
  props: MarkerProps<Point> & { cluster: Cluster },
): ReactElement {
  const { map, state, cluster } = props;
  const { members, ...spoken } = state.lookOfCluster(cluster);
  return (
    <LeafletMarker
      map={map}
      at={cluster}
      side={CLUSTER_SIDE}
      level={MARKER_LEVEL.point}
      onPress={() => state.open(cluster)}
      {...spoken}
    >
      <ClusterBubble members={members} isSelected={spoken.isSelected} />
    </LeafletMarker>
  );
}

/** The browser's map: Leaflet, with no tiles, over ground that is painted from the bundled outlines. */
export function MapCanvas<Point extends MapPoint>(props: MapCanvasProps<Point>): ReactElement {
  const { label, size, points, fix } = props;
  const state = useMarkerState(props);
  const { lookOf, selectedId } = state;
  const { t } = useTranslation('map');
  const formats = useFormats();
  const container = useRef<HTMLDivElement>(null);
  const ground = useRef<HTMLCanvasElement>(null);
  const { map, viewport } = useLeafletMap(container, props);

  const isClustered = Boolean(props.onOpenCluster);
  const index = useMemo(() => (isClustered ? indexOf(points) : undefined), [isClustered, points]);
  const { singles, clusters } = useMemo(
    () => (index ? mountedAt(index, points, viewport, size) : { singles: points, clusters: [] }),
    [index, points, viewport, size],
  );
  const markers = useMemo(() => singles.map((point) => ({ point, look: lookOf(point) })), [singles, lookOf]);

  useLayoutEffect(() => {
    const canvas = ground.current;
    if (!map || !canvas) return;
    const scene = { size, specks: index ? points : [], markers, clusters, selectedId, fix, t, formats };
    const paint = (): void => paintGround(canvas, viewportOf(map), scene);
    paint();
    map.on('move', paint);
    return () => void map.off('move', paint);
  }, [map, size, index, points, markers, clusters, selectedId, fix, t, formats]);

  return (
    <>
      <canvas ref={ground} aria-hidden style={FILL} />
      <div ref={container} role="group" aria-label={label} style={MAP_STYLE} />
      {map && (
        <>
          {markers.map((marker) => (
            <PointMarker key={marker.point.id} map={map} state={state} {...marker} />
          ))}
          {clusters.map((cluster) => (
            <ClusterMarker key={cluster.id} map={map} state={state} cluster={cluster} />
          ))}
          {fix && (
            <LeafletMarker
              map={map}
              at={fix}
              side={sizeOnMap('position')}
              level={MARKER_LEVEL.position}
              label={t('yourPosition')}
            >
              <SymbolDrawing name="position" size={sizeOnMap('position')} />
            </LeafletMarker>
          )}
        </>
      )}
    </>
  );
}
