import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { LongList } from '@/components/ui/LongList';
import { Words } from '@/components/ui/Words';
import { useFormats } from '@/hooks/useFormats';
import type { ListedMonument } from '../types';
import { ListedRow } from './ListedRow';

interface MonumentRowsProps {
  rows: readonly ListedMonument[];
  visited: Pick<ReadonlySet<string>, 'has'>;
  /** A line above the rows that says what they are. */
  caption: string;
  hasThumbnails?: boolean;
  /** The list returns to its top when this changes. */
  question?: unknown;
  /** One more line for each row. */
  noteOf?: (monument: ListedMonument['place']) => string;
  onOpen: (id: string) => void;
}

/** Its screens render again at each fix and each tap in the filter, and the rows need not. */
export const MonumentRows = memo(function MonumentRows(props: MonumentRowsProps): ReactElement {
  const { rows, visited, caption, hasThumbnails, question, noteOf, onOpen } = props;
  const formats = useFormats();
  const list = useRef<FlashListRef<ListedMonument>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question]);

  return (
    <LongList
      ref={list}
      data={rows}
      keyExtractor={({ place }) => place.id}
      ListHeaderComponent={
        <View className="pb-2">
          <Words role="status" kind="meta" tone="muted">
            {caption}
          </Words>
        </View>
      }
      renderItem={({ item: { place, distanceM } }) => (
        <ListedRow
          monument={place}
          isVisited={visited.has(place.id)}
          aside={distanceM === undefined ? undefined : formats.distance(distanceM)}
          note={noteOf?.(place)}
          hasThumbnail={hasThumbnails}
          onPress={onOpen}
        />
      )}
    />
  );
});
