import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Heading, Words } from '@/components/ui/Words';

/** Stands above a day's visits or a region's stamps. */
export function GroupHeading({ title, aside }: { title: string; aside?: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pb-2 pt-5">
      <Heading kind="strong" tone="quiet" className="max-w-full">
        {title}
      </Heading>
      {aside ? (
        <Words kind="meta" tone="muted">
          {aside}
        </Words>
      ) : null}
    </View>
  );
}
