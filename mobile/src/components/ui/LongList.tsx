import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

const PADDING = { padding: 16 };
const FROM_THE_TOP = { disabled: true };

function Gap(): ReactElement {
  return <View className="h-3" />;
}

/** Cards 12 px apart, of which only those in view are mounted. It belongs in a bare Page. */
export function LongList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      contentContainerStyle={PADDING}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={FROM_THE_TOP}
      {...props}
    />
  );
}
