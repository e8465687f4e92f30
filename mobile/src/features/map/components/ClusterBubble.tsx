import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

/** The side of the square that holds a bubble and takes its taps. */
export const CLUSTER_SIDE = 48;

function bubbleSide(count: number): number {
  if (count < 10) return 30;
  return count < 100 ? 35 : 41;
}

/** It is white, since colour on the map means a condition; blue while it holds the selected monument. */
export function ClusterBubble({ count, isSelected }: { count: number; isSelected: boolean }): ReactElement {
  const side = bubbleSide(count);
  return (
    <View className="items-center justify-center" style={{ width: CLUSTER_SIDE, height: CLUSTER_SIDE }}>
      <View className={`rounded-full p-[3px] ${isSelected ? 'bg-primary/30' : 'bg-ink/10'}`}>
        <View
          className={`items-center justify-center rounded-full border-[1.5px] ${isSelected ? 'border-ground bg-primary' : 'border-quiet bg-ground'}`}
          style={{ width: side, height: side }}
        >
          {/* Like the map's own names it keeps its size, or the bubbles would overlap. */}
          <Text
            allowFontScaling={false}
            className={`font-heavy text-[14px] ${isSelected ? 'text-ground' : 'text-ink'}`}
          >
            {count}
          </Text>
        </View>
      </View>
    </View>
  );
}
