import type { Position } from '@castles/core/geo';
import type { Fix } from '@castles/core/models/fix';
import type { Monument } from '@castles/core/models/monument';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { type PlaceKind, symbolNameOf } from '@/components/ui/symbolArt';
import { useMonumentWords } from '@/hooks/useMonumentWords';
import { canShowMap } from '../services/mapKey';
import { boundsOf, contains, fitted } from '../services/viewport';
import type { MapPoint, PointLook, Size, Viewport } from '../types';
import { MapCanvas } from './MapCanvas';
import { CREDIT_STRIP, MapFrame } from './MapFrame';

export interface Pin extends MapPoint {
  kind: PlaceKind;
  label: string;
}

interface PinMapProps {
  monument: Monument;
  pins: readonly Pin[];
  /** What to frame beside the monument, where one far pin would crowd the rest. All pins by default. */
  fitTo?: readonly Position[];
  selectedId?: string;
  /** Called for a pin, not for the monument. */
  onSelect: (id: string) => void;
  /** Whether it can be panned and zoomed. Its pins can be tapped either way. */
  isInteractive: boolean;
  userFix?: Fix;
}

/** Close enough for a walk; with one pin beside the gate a fit alone would go much closer. */
const CLOSEST_FIT = 16.5;

function FittedPins(props: PinMapProps & { size: Size }): ReactElement {
  const { monument, pins, fitTo = pins, selectedId, onSelect, isInteractive, userFix, size } = props;
  const { t } = useTranslation('map');
  const words = useMonumentWords();
  const points = useMemo(() => [monument, ...pins], [monument, pins]);

  const { lat, lon, zoom } = fitted([monument, ...fitTo], size, CREDIT_STRIP + 8);
  const fit = useMemo(() => ({ lat, lon, zoom: Math.min(zoom, CLOSEST_FIT) }), [lat, lon, zoom]);
  const [flight, setFlight] = useState<Viewport>();
  const shown = useRef(fit);
  useEffect(() => setFlight(shown.current === fit ? undefined : fit), [fit]);

  const reveal = useEffectEvent(() => {
    const pin = pins.find(({ id }) => id === selectedId);
    const isHidden = pin && !contains(boundsOf(shown.current, size, 0.9), pin);
    if (isHidden && isInteractive) setFlight({ lat: pin.lat, lon: pin.lon, zoom: shown.current.zoom });
  });
  useEffect(() => reveal(), [selectedId]);

  function lookOf(point: Monument | Pin): PointLook {
    if ('kind' in point) return { symbol: point.kind, label: point.label };
    return { symbol: symbolNameOf(point), label: words.spoken(point, false), caption: [point.name] };
  }

  return (
    <MapCanvas
      label={t('around', { name: monument.name })}
      size={size}
      start={fit}
      flight={flight}
      points={points}
      lookOf={lookOf}
      selectedId={selectedId}
      fix={userFix}
      isStill={!isInteractive}
      onSelect={(point) => 'kind' in point && onSelect(point.id)}
      onSettle={(viewport) => (shown.current = viewport)}
    />
  );
}

/** A monument and the places around it. It fills its parent, which must have a height. */
export function PinMap(props: PinMapProps): ReactElement {
  const { t } = useTranslation('map');
  if (canShowMap()) return <MapFrame>{(size) => <FittedPins {...props} size={size} />}</MapFrame>;
  return (
    <View className="flex-1 justify-center bg-well">
      <Banner kind="neutral" glyph={MapPinOff} message={t('noKey.title')} />
    </View>
  );
}
