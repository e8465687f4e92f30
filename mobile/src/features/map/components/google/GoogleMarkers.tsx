import { createContext, type ReactElement, use, useMemo, useState } from 'react';
import { type ImageRequireSource, Platform, View } from 'react-native';
import { Circle, type LatLng, type MapMarkerProps, Marker } from 'react-native-maps';
import { MARKER_IMAGES } from '../../../../../assets/markers';
import type { SymbolName } from '../../../../components/ui/symbolArt';
import type { Cluster } from '../../services/clusters';
import { contains } from '../../services/viewport';
import type { Bounds, MapCanvasProps, MapPoint } from '../../types';
import { ClusterBubble } from '../ClusterBubble';
import { ACCURACY_TINT, MARKER_LEVEL } from '../markerStyle';
import { useClusterMarker } from '../useClusterMarker';
import { coordinateOf } from './regions';

export interface MapState {
  canvas: MapCanvasProps<MapPoint>;
  /** Markers outside it are not mounted. An unclustered map mounts them all. */
  area: Bounds | undefined;
  hasScreenReader: boolean;
}

/** Whatever changes reaches the markers this way, since new children would rebuild the cluster index. */
export const MapStateContext = createContext(undefined as unknown as MapState);

const MIDDLE = { x: 0.5, y: 0.5 };
const IMAGES: Record<SymbolName, ImageRequireSource> = MARKER_IMAGES;

/** Android reads only `image`. iOS reads both, but makes a view of each `image`. */
function pictureOf(symbol: SymbolName): Partial<MapMarkerProps> {
  const source = { [Platform.OS === 'ios' ? 'icon' : 'image']: IMAGES[symbol] };
  return { ...source, anchor: MIDDLE, tracksViewChanges: false };
}

/** Google's map reads out a marker's title, but also shows it in a bubble, so others get none. */
function spokenAs(label: string, { hasScreenReader }: MapState): Partial<MapMarkerProps> {
  return { accessibilityLabel: label, title: hasScreenReader ? label : undefined };
}

interface PointMarkerProps {
  point: MapPoint;
  /** By this prop the clustering library knows a marker. */
  coordinate: LatLng;
}

export function PointMarker(props: PointMarkerProps): ReactElement | null {
  const { area } = use(MapStateContext);
  return area && !contains(area, props.point) ? null : <MountedPoint {...props} />;
}

function MountedPoint({ point, coordinate }: PointMarkerProps): ReactElement {
  const state = use(MapStateContext);
  const { lookOf, selectedId, onSelect } = state.canvas;
  const { symbol, label } = useMemo(() => lookOf(point), [lookOf, point]);
  const isSelected = point.id === selectedId;
  const shared = { coordinate, onPress: () => onSelect(point) };
  return (
    <>
      <Marker
        {...shared}
        {...pictureOf(symbol)}
        {...spokenAs(label, state)}
        zIndex={isSelected ? MARKER_LEVEL.selected : MARKER_LEVEL.point}
      />
      {isSelected && <Marker {...shared} {...pictureOf('selection')} zIndex={MARKER_LEVEL.ring} />}
    </>
  );
}

export function ClusterMarker(props: Cluster): ReactElement | null {
  const { area } = use(MapStateContext);
  return area && !contains(area, props) ? null : <MountedCluster {...props} />;
}

function MountedCluster(cluster: Cluster): ReactElement {
  const state = use(MapStateContext);
  const { members, label, isSelected, open } = useClusterMarker(cluster, state.canvas);
  // The map takes a picture of the view. It must watch until that is laid out, and is slow if it goes on.
  const [pictured, setPictured] = useState<boolean>();
  return (
    <Marker
      coordinate={coordinateOf(cluster)}
      anchor={MIDDLE}
      zIndex={MARKER_LEVEL.point}
      tracksViewChanges={pictured !== isSelected}
      onPress={open}
      {...spokenAs(label, state)}
    >
      <View key={String(isSelected)} collapsable={false} onLayout={() => setPictured(isSelected)}>
        <ClusterBubble members={members} isSelected={isSelected} />
      </View>
    </Marker>
  );
}

/** Drawn from the fix that check-in uses. The map's own dot would start a second watch of the position. */
export function PositionMarker(): ReactElement | null {
  const { fix } = use(MapStateContext).canvas;
  if (!fix) return null;
  const coordinate = coordinateOf(fix);
  return (
    <>
      <Circle center={coordinate} radius={fix.accuracyM ?? 0} strokeWidth={0} fillColor={ACCURACY_TINT} />
      <Marker
        coordinate={coordinate}
        {...pictureOf('position')}
        tappable={false}
        zIndex={MARKER_LEVEL.position}
      />
    </>
  );
}
