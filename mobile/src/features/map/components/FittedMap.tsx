import type { Position } from '@castles/core/geo';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { FaultBoundary } from '@/components/feedback/FaultBoundary';
import { canShowMap } from '../services/mapKey';
import { boundsOf, contains, fitted } from '../services/viewport';
import type { MapCanvasProps, MapPoint, MapTag, Size, Viewport } from '../types';
import { MapCanvas } from './MapCanvas';
import { CREDIT_STRIP, MapFrame } from './MapFrame';

interface FittedMapProps<Point extends MapPoint> extends Pick<
  MapCanvasProps<Point>,
  'label' | 'points' | 'lookOf' | 'selected' | 'fix' | 'route' | 'isStill' | 'onSelect'
> {
  fitTo: readonly Position[];
  tagsAt?: (zoom: number) => MapTag[];
}

/** Close enough for a walk; with one pin beside the gate a fit alone would go much closer. */
const CLOSEST_FIT = 16.5;

function FittedCanvas<Point extends MapPoint>({
  fitTo,
  tagsAt,
  ...canvas
}: FittedMapProps<Point> & { size: Size }): ReactElement {
  const { size, selected, isStill } = canvas;
  // A full-screen map also has room for the names at its edges.
  const { lat, lon, zoom } = fitted(fitTo, size, CREDIT_STRIP + (isStill ? 12 : 40));
  const fit = useMemo(() => ({ lat, lon, zoom: Math.min(zoom, CLOSEST_FIT) }), [lat, lon, zoom]);
  const [shown, setShown] = useState(fit);
  const [flight, setFlight] = useState<Viewport>();

  const refit = useEffectEvent(() => setFlight(shown === fit ? undefined : fit));
  useEffect(() => refit(), [fit]);

  const reveal = useEffectEvent(() => {
    const isHidden = selected && !contains(boundsOf(shown, size, 0.9), selected);
    if (isHidden && !isStill) setFlight({ lat: selected.lat, lon: selected.lon, zoom: shown.zoom });
  });
  useEffect(() => reveal(), [selected?.id]);

  return (
    <MapCanvas {...canvas} start={fit} flight={flight} tags={tagsAt?.(shown.zoom)} onSettle={setShown} />
  );
}

/** A map of a few places, none of them clustered. It fills its parent, which must have a height. */
export function FittedMap<Point extends MapPoint>(props: FittedMapProps<Point>): ReactElement {
  const { t } = useTranslation('map');
  const noMap = (cause: 'noKey' | 'fault'): ReactElement => (
    <View className="flex-1 justify-center bg-well">
      <Banner kind="neutral" glyph={MapPinOff} message={t(`${cause}.title`)} />
    </View>
  );
  if (!canShowMap()) return noMap('noKey');
  return (
    <FaultBoundary where="map of places" fallback={() => noMap('fault')}>
      <MapFrame>{(size) => <FittedCanvas {...props} size={size} />}</MapFrame>
    </FaultBoundary>
  );
}
