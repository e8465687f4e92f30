import type { Position } from '@castles/core/geo';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Words } from '@/components/ui/Words';
import { useWayText } from '@/features/directions/hooks/useWayText';

/** The way from one place of a route to the next. The first place has none. */
export const Leg = memo(function Leg({ from, to }: { from: Position | undefined; to: Position }) {
  const wayText = useWayText();
  if (!from) return null;
  return (
    <View className="flex-row items-center gap-2 py-1.5 pl-6">
      <Icon glyph={ArrowDown} size={14} color="muted" />
      <Words kind="meta" tone="muted" className="flex-1">
        {wayText(from, to)}
      </Words>
    </View>
  );
});
