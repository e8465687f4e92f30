import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { LongList } from '@/components/ui/LongList';
import { usePullToSync } from '@/features/sync/hooks/usePullToSync';

const PADDING = { paddingHorizontal: 16, paddingBottom: 16 };

/** FlashList's own value on a phone. In a browser it would draw twice that. */
const DRAWN_BEYOND_SCREEN = 250;

interface DiaryListProps<Line> extends FlashListProps<Line> {
  /** Names what is listed. When it changes, the list starts from its top. */
  subject: string;
}

/** A list that syncs when pulled, and returns to its top when its tab is tapped. */
export function DiaryList<Line>({ subject, ...list }: DiaryListProps<Line>): ReactElement {
  const ref = useRef<FlashListRef<Line>>(null);
  useScrollToTop(ref);
  useEffect(() => ref.current?.scrollToTop(), [subject]);
  return (
    <LongList
      ref={ref}
      contentContainerStyle={PADDING}
      ItemSeparatorComponent={null}
      drawDistance={DRAWN_BEYOND_SCREEN}
      {...usePullToSync()}
      {...list}
    />
  );
}
