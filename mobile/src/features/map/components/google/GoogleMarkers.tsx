import type { Fix } from '@castles/core/models/fix';
import { createContext, memo, type ReactElement, use, useState } from 'react';
import { type ImageRequireSource, Platform, View } from 'react-native';
import { Circle, type LatLng, type MapMarkerProps, Marker } from 'react-native-maps';
import { MARKER_IMAGES } from '@assets/markers';
import type { SymbolName } from '@/components/ui/symbolArt';
import type { Cluster } from '@/features/map/services/clusters';
import { contains } from '@/features/map/services/viewport';
import type { Bounds, MapPoint } from '@/features/map/types';
import { ClusterBubble } from '../ClusterBubble';
import { ACCURACY_TINT, MARKER_LEVEL } from '../markerStyle';
import type { MarkerState } from '../markerState';
import { coordinateOf } from './regions';

type GoogleMarkerState = MarkerState<MapPoint> & { hasScreenReader: boolean };

// Whatever changes reaches the markers through these, since new children would rebuild the cluster index.
export const MarkerContext = createContext(undefined as unknown as GoogleMarkerState);
/** Markers outside this area are not mounted. An unclustered map has none, and mounts them all. */
export const AreaContext = createContext<Bounds | undefined>(undefined);
export const FixContext = createContext<Fix | undefined>(undefined);

const MIDDLE = { x: 0.5, y: 0.5 };
const IMAGES: Record<SymbolName, ImageRequireSource> = MARKER_IMAGES;

/** Android reads only `image`. iOS reads both, but makes a view of each `image`. */
function pictureOf(symbol: SymbolName): Partial<MapMarkerProps> {
  const source = { [Platform.OS === 'ios' ? 'icon' : 'image']: IMAGES[symbol] };
  return { ...source, anchor: MIDDLE, tracksViewChanges: false };
}

/** Google's map reads out a marker's title, but also shows it in a bubble, so others get none. */
function spokenAs(label: string, { hasScreenReader }: GoogleMarkerState): Partial<MapMarkerProps> {
  return { accessibilityLabel: label, title: hasScreenReader ? label : undefined };
}

interface PointMarkerProps {
  point: MapPoint;
  /** By this prop the clustering library knows a marker. */
  coordinate: LatLng;
}

export function PointMarker(props: PointMarkerProps): ReactElement | null {
  const area = use(AreaContext);
  return area && !contains(area, props.point) ? null : <MountedPoint {...props} />;
}

const MountedPoint = memo(function MountedPoint({ point, coordinate }: PointMarkerProps): ReactElement {
  const state = use(MarkerContext);
  const { symbol, label } = state.lookOf(point);
  const isSelected = point.id === state.selectedId;
  const shared = { coordinate, onPress: () => state.select(point) };
  return (
    <>
      {/* Android reads `zIndex` only when it makes a marker, so a new level needs a new one. */}
      <Marker
        key={String(isSelected)}
        {...shared}
        {...pictureOf(symbol)}
        {...spokenAs(label, state)}
        zIndex={isSelected ? MARKER_LEVEL.selected : MARKER_LEVEL.point}
      />
      {isSelected && <Marker {...shared} {...pictureOf('selection')} zIndex={MARKER_LEVEL.ring} />}
    </>
  );
});

export function ClusterMarker(props: Cluster): ReactElement | null {
  const area = use(AreaContext);
  return area && !contains(area, props) ? null : <MountedCluster {...props} />;
}

const MountedCluster = memo(function MountedCluster(cluster: Cluster): ReactElement {
  const state = use(MarkerContext);
  const { members, label, isSelected } = state.lookOfCluster(cluster);
  // The map takes a picture of the view. It must watch until that is laid out, and is slow if it goes on.
  const [pictured, setPictured] = useState<boolean>();
  return (
    <Marker
      coordinate={coordinateOf(cluster)}
      anchor={MIDDLE}
      zIndex={MARKER_LEVEL.point}
      tracksViewChanges={pictured !== isSelected}
      onPress={() => state.open(cluster)}
      {...spokenAs(label, state)}
    >
      <View key={String(isSelected)} collapsable={false} onLayout={() => setPictured(isSelected)}>
        <ClusterBubble members={members} isSelected={isSelected} />
      </View>
    </Marker>
  );
});

/** Drawn from the fix that check-in uses. The map's own dot would start a second watch of the position. */
export function PositionMarker(): ReactElement | null {
  const fix = use(FixContext);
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
