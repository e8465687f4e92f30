import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FailureBanner, FailureNotice } from './Failure';
import { Shimmer } from './Shimmer';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
  /** `section` is one part of a page; `bare` is the whole of a bare Page, which has no padding. */
  place?: 'page' | 'section' | 'bare';
}

/** A query's loading, error and content branches. Data in hand beats a failed refresh. */
export function Loaded<Data>({ query, children, place = 'page' }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) {
    const Failure = place === 'section' ? FailureBanner : FailureNotice;
    return <Failure error={query.error} onRetry={() => void query.refetch()} />;
  }
  return (
    <View className={place === 'bare' ? 'p-4' : ''}>
      <Shimmer rows={place === 'section' ? 1 : 4} />
    </View>
  );
}
