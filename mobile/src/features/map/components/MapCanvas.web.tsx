import 'leaflet/dist/leaflet.css';
import type { Map as LeafletMap } from 'leaflet';
import { memo, type ReactElement, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sizeOnMap } from '@/components/ui/symbolArt';
import { SymbolDrawing } from '@/components/ui/SymbolDrawing';
import { useFormats } from '@/hooks/useFormats';
import { createClusterer } from '../services/clusters';
import { indexByZoom } from '../services/indexByZoom';
import type { MapCanvasProps, MapPoint } from '../types';
import { CLUSTER_SIDE, ClusterBubble } from './ClusterBubble';
import { LeafletMarker } from './leaflet/LeafletMarker';
import { paintGround } from './leaflet/paintGround';
import { specksOf } from './leaflet/specks';
import { useLeafletMap, viewportOf } from './leaflet/useLeafletMap';
import { MARKER_LEVEL } from './markerStyle';
import { TagBubble } from './TagBubble';
import { type Markers, useMarkers } from './useMarkers';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;
// Its own stacking context keeps Leaflet's panes beneath the screen's controls.
const MAP_STYLE = { ...FILL, zIndex: 0, background: 'none' };
const TAG_SIDE = 22;

const MonumentMarkers = memo(function MonumentMarkers({
  map,
  markers,
}: {
  map: LeafletMap;
  markers: Markers<MapPoint>;
}): ReactElement {
  return (
    <>
      {markers.singles.map(({ point, look, level }) => (
        <LeafletMarker
          key={point.id}
          map={map}
          at={point}
          side={sizeOnMap(look.symbol)}
          level={level}
          label={look.label}
          isSelected={level === MARKER_LEVEL.selected}
          onPress={() => markers.select(point)}
        >
          <View className="items-center justify-center">
            {level === MARKER_LEVEL.selected && (
              <View pointerEvents="none" className="absolute">
                <SymbolDrawing name="selection" size={sizeOnMap('selection')} />
              </View>
            )}
            <SymbolDrawing name={look.symbol} size={sizeOnMap(look.symbol)} />
          </View>
        </LeafletMarker>
      ))}
      {markers.clusters.map((cluster) => (
        <LeafletMarker
          key={cluster.key}
          map={map}
          at={cluster}
          side={CLUSTER_SIDE}
          level={MARKER_LEVEL.cluster}
          label={cluster.look.label}
          onPress={() => markers.open(cluster.group)}
        >
          <ClusterBubble tally={cluster.look.tally} />
        </LeafletMarker>
      ))}
    </>
  );
});

/** The browser's map: Leaflet, with no tiles, over ground that is painted from the bundled outlines. */
export function MapCanvas<Point extends MapPoint>(props: MapCanvasProps<Point>): ReactElement {
  const { label, size, points, fix, route, tags } = props;
  const selectedId = props.selected?.id;
  const { t } = useTranslation(['map', 'common']);
  const formats = useFormats();
  const container = useRef<HTMLDivElement>(null);
  const ground = useRef<HTMLCanvasElement>(null);
  const { map, viewport } = useLeafletMap(container, props);

  const isClustered = Boolean(props.onOpenCluster);
  const clusterer = useMemo(
    () => (isClustered ? createClusterer(points, indexByZoom(points)) : undefined),
    [isClustered, points],
  );
  const specks = useMemo(() => specksOf(isClustered ? points : []), [isClustered, points]);
  const markers = useMarkers(props, viewport, clusterer);

  useLayoutEffect(() => {
    const canvas = ground.current;
    if (!map || !canvas) return;
    const scene = { size, specks, markers, selectedId, fix, route, tags, t, formats };
    const paint = (): void => paintGround(canvas, viewportOf(map), scene);
    paint();
    map.on('move', paint);
    return () => void map.off('move', paint);
  }, [map, size, specks, markers, selectedId, fix, route, tags, t, formats]);

  return (
    <>
      <canvas ref={ground} aria-hidden style={FILL} />
      <div ref={container} role="group" aria-label={label} style={MAP_STYLE} />
      {map && (
        <>
          <MonumentMarkers map={map} markers={markers} />
          {tags?.map((tag, place) => (
            <LeafletMarker
              key={place}
              map={map}
              at={tag}
              side={TAG_SIDE}
              level={MARKER_LEVEL.tag}
              label={tag.text}
            >
              <View>
                <TagBubble {...tag} />
              </View>
            </LeafletMarker>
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
