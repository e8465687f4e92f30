import type { Poi } from '@castles/core/models/poi';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CreditLine } from '@/components/ui/CreditLine';

/** Each source of these places, once. */
export function PlaceCredits({ pois }: { pois: readonly Poi[] }): ReactElement {
  const credits = new Map(
    pois.flatMap((poi) => poi.credits).map((credit) => [JSON.stringify(credit), credit]),
  );
  return (
    <View>
      {[...credits].map(([key, credit]) => (
        <CreditLine key={key} credit={credit} />
      ))}
    </View>
  );
}
