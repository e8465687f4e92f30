import { type ComponentType, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import { type MapStyleElement, type MapViewProps, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import type Supercluster from 'supercluster';
import {
  type ClusterIndex,
  CLUSTERING,
  type IndexEntry,
  mountedArea,
  positionOf,
} from '../services/clusters';
import { boundsOf, FLIGHT_MS, MAX_ZOOM, MIN_ZOOM } from '../services/viewport';
import type { MapCanvasProps, MapPoint } from '../types';
import {
  AreaContext,
  ClusterMarker,
  FixContext,
  MarkerContext,
  PointMarker,
  PositionMarker,
} from './google/GoogleMarkers';
import { coordinateOf, regionOf, viewportOf } from './google/regions';
import { useMarkerState } from './markerState';

/** The library's own types lack the entries that it passes on, and the map's handle. */
const ClusteredMap = ClusteredMapView as unknown as ComponentType<
  Omit<MapViewProps, 'onRegionChangeComplete'> &
    typeof CLUSTERING & {
      ref: { current: MapView | null };
      superClusterRef: { current: ClusterIndex | null };
      clusteringEnabled: boolean;
      spiralEnabled: boolean;
      animationEnabled: boolean;
      renderCluster(cluster: Supercluster.ClusterFeature<object>): ReactElement | null;
      onRegionChangeComplete(region: Region, details: unknown, entries?: IndexEntry[]): void;
    }
>;

/** Google's own pins would compete with ours, and it draws some castles a second time. */
const QUIET_STYLE: MapStyleElement[] = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];

function useScreenReader(): boolean {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then((answer) => answer && setIsOn(true));
    const listener = AccessibilityInfo.addEventListener('screenReaderChanged', setIsOn);
    return () => listener.remove();
  }, []);
  return isOn;
}

/** Google's map, clustered by react-native-map-clustering. */
export function MapCanvas<Point extends MapPoint>(props: MapCanvasProps<Point>): ReactElement {
  const { label, size, start, flight, points, isStill, onOpenCluster, onPressGround, onGesture, onSettle } =
    props;
  const map = useRef<MapView>(null);
  const index = useRef<ClusterIndex>(null);
  const [initialRegion] = useState(() => regionOf(start, size));
  const [area, setArea] = useState(() => onOpenCluster && boundsOf(start, size));
  const [isReady, setIsReady] = useState(false);
  const hasScreenReader = useScreenReader();
  const markerState = useMarkerState(props);
  const markers = useMemo(() => ({ ...markerState, hasScreenReader }), [markerState, hasScreenReader]);

  // The library rebuilds its index for any new `children`, so this one array is all that it gets.
  const children = useMemo(
    () => [
      ...points.map((point) => <PointMarker key={point.id} point={point} coordinate={coordinateOf(point)} />),
      <PositionMarker key=":position" />,
    ],
    [points],
  );

  useEffect(() => {
    if (!flight || !isReady) return;
    const camera = { center: coordinateOf(flight), zoom: flight.zoom };
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      isReduced
        ? map.current?.setCamera(camera)
        : map.current?.animateCamera(camera, { duration: FLIGHT_MS }),
    );
  }, [flight, isReady]);

  const clusteredMap = (
    <ClusteredMap
      ref={map}
      superClusterRef={index}
      {...CLUSTERING}
      clusteringEnabled={Boolean(onOpenCluster)}
      spiralEnabled={false}
      animationEnabled={false}
      renderCluster={(cluster) => {
        const { cluster_id: id, point_count: count } = cluster.properties;
        const marker = { id, ...positionOf(cluster) };
        return index.current && <ClusterMarker key={`${id}:${count}`} index={index.current} {...marker} />;
      }}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      customMapStyle={QUIET_STYLE}
      userInterfaceStyle="light"
      initialRegion={initialRegion}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={!isStill}
      zoomEnabled={!isStill}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      // A marker's press bubbles up to here.
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPressGround?.()}
      onRegionChangeStart={(_region, details) => details.isGesture && onGesture?.()}
      onRegionChangeComplete={(region, _details, entries) => {
        const viewport = viewportOf(region, size);
        if (entries) setArea(mountedArea(entries, viewport, size));
        onSettle?.(viewport);
      }}
    >
      {children}
    </ClusteredMap>
  );

  return (
    <MarkerContext value={markers}>
      <AreaContext value={area}>
        <FixContext value={props.fix}>{clusteredMap}</FixContext>
      </AreaContext>
    </MarkerContext>
  );
}
