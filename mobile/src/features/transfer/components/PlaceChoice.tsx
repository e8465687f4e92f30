import type { Monument } from '@castles/core/models/monument';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MonumentSymbol } from '@/components/ui/MonumentSymbol';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { useMonumentWords } from '@/hooks/useMonumentWords';

/** One of the monuments that a row may mean. */
export function PlaceChoice({
  monument,
  onPress,
}: {
  monument: Monument;
  onPress: () => void;
}): ReactElement {
  const words = useMonumentWords();
  return (
    <Tappable
      role="button"
      aria-label={words.introduction(monument)}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 rounded-control bg-well px-2 py-1.5 active:bg-tint"
    >
      <MonumentSymbol monument={monument} size={28} />
      <View className="flex-1">
        <Words kind="strong">{monument.name}</Words>
        <Words kind="meta" tone="quiet">
          {words.summary(monument)}
        </Words>
      </View>
    </Tappable>
  );
}
