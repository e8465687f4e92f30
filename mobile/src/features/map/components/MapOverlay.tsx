import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast } from '@/components/feedback/Toast';
import type { Band, Size } from '../types';
import { CREDIT_STRIP } from './MapFrame';

interface MapOverlayProps {
  size: Size;
  topBar: ReactNode;
  notices: ReactNode;
  /** They stand in the free part of the map while no card is open. */
  buttons: ReactNode;
  card: ReactElement | undefined;
  checkIn: ReactNode;
  /** While a card or the check-in is shown, tells which part of the map is left free. */
  onFreeBand: (band: Band) => void;
}

/** On a lower map an open card takes the place of the search bar. */
const ROOMY_HEIGHT = 600;
const CHECK_IN_SHARE = 0.4;

const heightTo = (set: (height: number) => void) => (event: LayoutChangeEvent) =>
  set(event.nativeEvent.layout.height);

/** What floats over the map. Where room is short the notices give way first, and then the cards' text. */
export function MapOverlay(props: MapOverlayProps): ReactElement {
  const { size, topBar, notices, buttons, card, checkIn, onFreeBand } = props;
  const insets = useSafeAreaInsets();
  const [freeHeight, setFreeHeight] = useState(0);
  const [cardsHeight, setCardsHeight] = useState(0);
  const bottom = size.height - CREDIT_STRIP - cardsHeight;
  const report = useEffectEvent(() => onFreeBand({ top: bottom - freeHeight, bottom }));
  useEffect(() => void (freeHeight > 0 && cardsHeight > 0 && report()), [freeHeight, cardsHeight, card?.key]);

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-3 z-10"
      style={{ top: insets.top + 12, bottom: CREDIT_STRIP }}
    >
      {(!card || size.height >= ROOMY_HEIGHT) && topBar}
      {notices ? (
        <ScrollView tabIndex={0} className="min-h-11 shrink-[100] grow-0" contentContainerClassName="gap-2">
          {notices}
        </ScrollView>
      ) : null}
      <View
        pointerEvents="box-none"
        onLayout={heightTo(setFreeHeight)}
        className={`flex-1 ${card ? 'min-h-[72px]' : 'min-h-11 py-2'}`}
      >
        {!card && buttons}
      </View>
      <Toast />
      <View pointerEvents="box-none" onLayout={heightTo(setCardsHeight)} className="shrink gap-2">
        {card}
        <View className={card ? '' : 'shrink'} style={card && { maxHeight: CHECK_IN_SHARE * size.height }}>
          {checkIn}
        </View>
      </View>
    </View>
  );
}
