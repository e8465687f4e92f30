import type { Position } from '@castles/core/geo';
import type { Fix } from '@castles/core/models/fix';
import type { Monument } from '@castles/core/models/monument';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type PlaceKind, symbolNameOf } from '@/components/ui/symbolArt';
import { Words } from '@/components/ui/Words';
import { useMonumentWords } from '@/hooks/useMonumentWords';
import type { MapPoint, PointLook } from '../types';
import { FittedMap } from './FittedMap';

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

/** A monument and the places around it. It fills its parent, which must have a height. */
export function PinMap(props: PinMapProps): ReactElement {
  const { monument, pins, fitTo = pins, selectedId, onSelect, isInteractive, userFix } = props;
  const { t } = useTranslation('map');
  const words = useMonumentWords();
  const points = useMemo(() => [monument, ...pins], [monument, pins]);
  const selected = pins.find(({ id }) => id === selectedId);

  function lookOf(point: Monument | Pin): PointLook {
    if ('kind' in point) return { symbol: point.kind, label: point.label };
    return { symbol: symbolNameOf(point), label: words.spoken(point, false), caption: [point.name] };
  }

  return (
    <View className="flex-1">
      <FittedMap
        label={t('around', { name: monument.name })}
        points={points}
        fitTo={[monument, ...fitTo]}
        lookOf={lookOf}
        selected={selected}
        fix={userFix}
        isStill={!isInteractive}
        onSelect={(point) => 'kind' in point && onSelect(point.id)}
      />
      {/* On a page, the tapped pin's card may be far below. */}
      {selected && !isInteractive && (
        <View pointerEvents="none" className="absolute left-2 right-14 top-1 items-start">
          <View className="max-w-full rounded-control bg-ink px-2 py-0.5">
            <Words role="status" kind="label" tone="ground" numberOfLines={1}>
              {selected.label}
            </Words>
          </View>
        </View>
      )}
    </View>
  );
}
