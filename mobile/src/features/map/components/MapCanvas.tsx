import { type ComponentType, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import { type LatLng, type MapStyleElement, type MapViewProps, PROVIDER_GOOGLE } from 'react-native-maps';
import { type Clusterer, type ClusterIndex, CLUSTERING, createClusterer } from '../services/clusters';
import { FLIGHT_MS, MAX_ZOOM, MIN_ZOOM } from '../services/viewport';
import type { MapCanvasProps, MapPoint } from '../types';
import { GoogleMarkers, MapContentsContext } from './google/GoogleMarkers';
import { coordinateOf, regionOf, viewportOf } from './google/regions';
import { useMarkers } from './useMarkers';

/** The library's own types lack the map's handle. */
const ClusteredMap = ClusteredMapView as unknown as ComponentType<
  MapViewProps &
    typeof CLUSTERING & {
      ref: { current: MapView | null };
      superClusterRef: { current: ClusterIndex | null };
      clusteringEnabled: boolean;
      spiralEnabled: boolean;
      animationEnabled: boolean;
      renderCluster(): null;
    }
>;

/** Google's own pins would compete with ours, and it draws some castles a second time. */
const QUIET_STYLE: MapStyleElement[] = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];

/** Gives the library a point to index. It draws nothing, since the library would reorder markers at each zoom. */
const IndexedPoint = (_: { coordinate: LatLng }): null => null;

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
  const {
    label,
    size,
    start,
    flight,
    points,
    fix,
    route,
    tags,
    isStill,
    onPressGround,
    onGesture,
    onSettle,
  } = props;
  const map = useRef<MapView>(null);
  const index = useRef<ClusterIndex>(null);
  const [initialRegion] = useState(() => regionOf(start, size));
  const [viewport, setViewport] = useState(start);
  const [clusterer, setClusterer] = useState<Clusterer<Point>>();
  const [isReady, setIsReady] = useState(false);
  const isClustered = Boolean(props.onOpenCluster);
  const hasScreenReader = useScreenReader();
  const markers = useMarkers(props, viewport, clusterer);

  // The library rebuilds its index for any new `children`, so this one array is all that it gets.
  const children = useMemo(
    () => [
      ...points.map((point) => <IndexedPoint key={point.id} coordinate={coordinateOf(point)} />),
      <GoogleMarkers key=":markers" />,
    ],
    [points],
  );

  // The library's own effect has just built the index.
  useEffect(() => {
    const built = index.current;
    if (built) setClusterer(() => createClusterer(points, () => built));
  }, [points]);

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
      clusteringEnabled={isClustered}
      spiralEnabled={false}
      animationEnabled={false}
      renderCluster={() => null}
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
      onRegionChangeComplete={(region) => {
        const reached = viewportOf(region, size);
        setViewport(reached);
        onSettle?.(reached);
      }}
    >
      {children}
    </ClusteredMap>
  );

  return (
    <MapContentsContext value={{ markers, fix, route, tags, zoom: viewport.zoom, hasScreenReader }}>
      {clusteredMap}
    </MapContentsContext>
  );
}
