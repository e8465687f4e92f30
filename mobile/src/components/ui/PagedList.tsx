import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Pages } from '@/hooks/usePages';
import { FailureBanner } from '@/components/feedback/Failure';
import { Loaded } from '@/components/feedback/Loaded';
import { Button } from './Button';
import { LongList } from './LongList';

interface PagedListProps<Item> {
  pages: Pages<Item>;
  row: (item: Item) => ReactElement;
  /** The label of the button for the next page. */
  moreLabel: string;
  empty: ReactElement;
  /** Both scroll with the rows, and stay while those load or fail. */
  header?: ReactElement;
  footer?: ReactNode;
}

const NO_ROWS: never[] = [];

/** A LongList of a server's pages, with its loading, empty and failed states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { pages, row, moreLabel, empty, header, footer } = props;
  const { data, error, isFetching, refetch, loadMore } = pages;
  return (
    <LongList<Item>
      data={data ?? NO_ROWS}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => row(item)}
      ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
      ListEmptyComponent={<Loaded query={pages}>{() => empty}</Loaded>}
      ListFooterComponent={
        <View className="gap-3 pt-3">
          {data && !isFetching && (
            <FailureBanner error={error} onRetry={loadMore ?? (() => void refetch())} />
          )}
          {loadMore && !error && (
            <Button kind="secondary" label={moreLabel} isBusy={isFetching} onPress={loadMore} />
          )}
          {footer}
        </View>
      }
    />
  );
}
