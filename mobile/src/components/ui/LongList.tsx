import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

const PADDING = { padding: 16 };
const FROM_THE_TOP = { disabled: true };

function Gap(): ReactElement {
  return <View className="h-3" />;
}

/** A row's size can be reported after the list has shrunk, and FlashList throws when it hears of a row that is gone. */
function Cell({ onLayout, ...view }: ViewProps): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = undefined);
  });
  return <View {...view} onLayout={(event) => report.current?.(event)} />;
}

/** Cards 12 px apart, of which only those in view are mounted. It belongs in a bare Page. */
export function LongList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      contentContainerStyle={PADDING}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={FROM_THE_TOP}
      {...props}
    />
  );
}
