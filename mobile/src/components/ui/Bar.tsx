import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Decoration for a figure beside it. `share` runs from 0 to 1. */
export function Bar({ share }: { share: number }): ReactElement {
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-well">
      {share > 0 && (
        <View className="h-full min-w-1.5 rounded-full bg-primary" style={{ width: `${100 * share}%` }} />
      )}
    </View>
  );
}
