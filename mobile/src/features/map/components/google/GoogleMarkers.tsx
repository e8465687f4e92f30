import type { Position } from '@castles/core/geo';
import type { Fix } from '@castles/core/models/fix';
import { createContext, memo, type ReactElement, use, useState } from 'react';
import { type ImageRequireSource, Platform, View } from 'react-native';
import { Circle, type MapMarkerProps, Marker, Polyline } from 'react-native-maps';
import { MARKER_IMAGES } from '@assets/markers';
import type { SymbolName } from '@/components/ui/symbolArt';
import { REACH } from '@/features/map/services/markerLayout';
import { pointsApart } from '@/features/map/services/viewport';
import type { MapCanvasProps, MapPoint } from '@/features/map/types';
import { ClusterBubble } from '../ClusterBubble';
import { ACCURACY_TINT, MARKER_LEVEL, ROUTE_LINE } from '../markerStyle';
import { TagBubble } from '../TagBubble';
import type { ClusterLook, Markers, ShownPoint } from '../useMarkers';
import { coordinateOf } from './regions';

interface MapContents extends Pick<MapCanvasProps<MapPoint>, 'fix' | 'route' | 'tags'> {
  markers: Markers<MapPoint>;
  zoom: number;
  hasScreenReader: boolean;
}

/** Whatever changes reaches the markers through this, since new children would rebuild the cluster index. */
export const MapContentsContext = createContext(undefined as unknown as MapContents);

const MIDDLE = { x: 0.5, y: 0.5 };
const IMAGES: Record<SymbolName, ImageRequireSource> = MARKER_IMAGES;

/** Android reads only `image`. iOS reads both, but makes a view of each `image`. */
function pictureOf(symbol: SymbolName): Partial<MapMarkerProps> {
  const source = { [Platform.OS === 'ios' ? 'icon' : 'image']: IMAGES[symbol] };
  return { ...source, anchor: MIDDLE, tracksViewChanges: false };
}

/** Google's map reads out a marker's title, but also shows it in a bubble, so others get none. */
function spokenAs(label: string, hasScreenReader: boolean): Partial<MapMarkerProps> {
  return { accessibilityLabel: label, title: hasScreenReader ? label : undefined };
}

type PointMarkerProps = ShownPoint<MapPoint> & {
  hasScreenReader: boolean;
  onPress: (point: MapPoint) => void;
};

const PointMarker = memo(function PointMarker({
  point,
  look,
  level,
  hasScreenReader,
  onPress,
}: PointMarkerProps): ReactElement {
  const shared = { coordinate: coordinateOf(point), onPress: () => onPress(point) };
  return (
    <>
      <Marker
        {...shared}
        {...pictureOf(look.symbol)}
        {...spokenAs(look.label, hasScreenReader)}
        zIndex={level}
      />
      {level === MARKER_LEVEL.selected && (
        <Marker {...shared} {...pictureOf('selection')} zIndex={MARKER_LEVEL.ring} />
      )}
    </>
  );
});

/** The map takes a picture of the view. It must watch until that is laid out, and is slow if it goes on. */
function ViewMarker({ children, ...marker }: MapMarkerProps): ReactElement {
  const [isLaidOut, setIsLaidOut] = useState(false);
  return (
    <Marker {...marker} anchor={MIDDLE} tracksViewChanges={!isLaidOut}>
      <View collapsable={false} onLayout={() => setIsLaidOut(true)}>
        {children}
      </View>
    </Marker>
  );
}

interface ClusterMarkerProps extends Position {
  look: ClusterLook;
  group: readonly MapPoint[];
  hasScreenReader: boolean;
  onPress: (group: readonly MapPoint[]) => void;
}

const ClusterMarker = memo(function ClusterMarker(props: ClusterMarkerProps): ReactElement {
  const { look, group, hasScreenReader, onPress } = props;
  return (
    <ViewMarker
      coordinate={coordinateOf(props)}
      zIndex={MARKER_LEVEL.cluster}
      onPress={() => onPress(group)}
      {...spokenAs(look.label, hasScreenReader)}
    >
      <ClusterBubble tally={look.tally} />
    </ViewMarker>
  );
});

/**
 * A key holds what the native marker reads only once: its level, or what its picture shows. Sorted by key,
 * markers come and go but never change places, which on iOS would turn them into red pins.
 */
const MonumentMarkers = memo(function MonumentMarkers({
  markers,
  hasScreenReader,
}: Pick<MapContents, 'markers' | 'hasScreenReader'>): ReactElement[] {
  return [
    ...markers.singles.map((single) => (
      <PointMarker
        key={`point ${single.point.id} ${single.level}`}
        {...single}
        hasScreenReader={hasScreenReader}
        onPress={markers.select}
      />
    )),
    ...markers.clusters.map(({ key, lat, lon, look, group }) => (
      <ClusterMarker
        key={`cluster ${key} ${Object.values(look.tally).join()}`}
        {...{ lat, lon, look, group, hasScreenReader }}
        onPress={markers.open}
      />
    )),
  ].sort((a, b) => (String(a.key) < String(b.key) ? -1 : 1));
});

/** Drawn from the fix that check-in uses. The map's own dot would start a second watch of the position. */
function PositionMarker({ fix, markers, zoom }: MapContents & { fix: Fix }): ReactElement {
  // On Android every marker takes taps, so the dot hands its own to the monument beneath it.
  function pressBeneath(): void {
    const apart = ({ point }: ShownPoint<MapPoint>): number => pointsApart(point, fix, zoom);
    const [nearest] = [...markers.singles].sort((a, b) => apart(a) - apart(b));
    if (nearest && apart(nearest) < REACH.notable + REACH.dot) markers.select(nearest.point);
  }
  const coordinate = coordinateOf(fix);
  return (
    <>
      <Circle center={coordinate} radius={fix.accuracyM ?? 0} strokeWidth={0} fillColor={ACCURACY_TINT} />
      <Marker
        coordinate={coordinate}
        {...pictureOf('position')}
        zIndex={MARKER_LEVEL.position}
        onPress={pressBeneath}
      />
    </>
  );
}

/** Everything that stands on Google's map. */
export function GoogleMarkers(): ReactElement {
  const contents = use(MapContentsContext);
  const { markers, fix, route, tags, hasScreenReader } = contents;
  return (
    <>
      {route && (
        <Polyline
          coordinates={route.map(coordinateOf)}
          strokeColor={ROUTE_LINE.color}
          strokeWidth={ROUTE_LINE.width}
        />
      )}
      <MonumentMarkers markers={markers} hasScreenReader={hasScreenReader} />
      {tags?.map((tag, place) => (
        <ViewMarker
          key={`${place} ${tag.text}`}
          coordinate={coordinateOf(tag)}
          zIndex={MARKER_LEVEL.tag}
          tappable={false}
        >
          <TagBubble {...tag} />
        </ViewMarker>
      ))}
      {fix && <PositionMarker {...contents} fix={fix} />}
    </>
  );
}
