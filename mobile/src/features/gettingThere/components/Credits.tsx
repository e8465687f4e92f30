import type { Credit } from '@castles/core/models/credit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CreditLine } from '@/components/ui/CreditLine';

/** Each of these credits, once. */
export function Credits({ credits }: { credits: readonly Credit[] }): ReactElement {
  const distinct = new Map(credits.map((credit) => [JSON.stringify(credit), credit]));
  return (
    <View>
      {[...distinct].map(([key, credit]) => (
        <CreditLine key={key} credit={credit} />
      ))}
    </View>
  );
}
