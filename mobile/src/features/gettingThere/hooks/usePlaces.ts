import type { MonumentDetail } from '@castles/core/api/monument';
import type { Fix } from '@castles/core/models/fix';
import type { Poi } from '@castles/core/models/poi';
import { placesToFrame } from '@castles/core/wayfinding';
import { useMemo, useState } from 'react';
import type { Pin } from '@/features/map/components/PinMap';
import { useToday } from '@/data/visits/diary/useToday';
import type { PlaceCardProps } from '../components/PlaceCard';
import { symbolOf } from '../services/placeSymbol';
import { useCloseFix } from './useCloseFix';
import { usePlaceActions } from './usePlaceActions';
import { usePlaceWords } from './usePlaceWords';

export interface Places {
  selectedId: string | undefined;
  mapProps: {
    monument: MonumentDetail['monument'];
    pins: Pin[];
    fitTo: Poi[];
    selectedId: string | undefined;
    onSelect: (id: string) => void;
    userFix: Fix | undefined;
  };
  cardProps(poi: Poi): PlaceCardProps;
}

interface PlacesOptions {
  firstSelectedId?: string;
  /** Not where the map lies below the cards: an opening card would push it out of view. */
  pinOpensCard: boolean;
}

/** A monument's places for a map and for cards, with the one selection that both share. */
export function usePlaces({ monument, pois }: MonumentDetail, options: PlacesOptions): Places {
  const [selection, select] = useState({ id: options.firstSelectedId, isCardOpen: true });
  const selectedId = selection.id;
  const userFix = useCloseFix(monument);
  const wordsOf = usePlaceWords(monument, useToday());
  const actions = usePlaceActions();
  const pins = useMemo(
    () => pois.map((poi) => ({ ...poi, kind: symbolOf(poi), label: wordsOf(poi).name })),
    [pois, wordsOf],
  );
  const fitTo = [...placesToFrame(monument, pois), ...pois.filter(({ id }) => id === selectedId)];
  return {
    selectedId,
    mapProps: {
      monument,
      pins,
      fitTo,
      selectedId,
      onSelect: (id) => select({ id, isCardOpen: options.pinOpensCard }),
      userFix,
    },
    cardProps(poi) {
      const words = wordsOf(poi, userFix);
      const isSelected = poi.id === selectedId;
      const isOpen = isSelected && selection.isCardOpen;
      return {
        poi,
        words,
        isSelected,
        isOpen,
        onSelect: () => select({ id: isOpen ? undefined : poi.id, isCardOpen: true }),
        onOpenInMaps: () => actions.openInMaps(poi, words.name),
        onCopy: () => actions.copyCoordinates(poi),
      };
    },
  };
}
