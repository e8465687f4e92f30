import { type ReactElement, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Stamp } from '@/features/diary/components/Stamp';
import type { RecordedVisit } from '../types';

/** The visit's stamp, coming down on the page. */
export function FallingStamp({ recorded, size }: { recorded: RecordedVisit; size: number }): ReactElement {
  const lift = useSharedValue(1);
  useEffect(() => lift.set(withSpring(0, { duration: 450, dampingRatio: 0.55 })), [lift]);
  const landing = useAnimatedStyle(() => ({
    opacity: 1 - Math.max(0, lift.get()) * 0.7,
    transform: [{ scale: 1 + lift.get() * 0.6 }, { rotate: `${lift.get() * -18}deg` }],
  }));
  return (
    <Animated.View style={landing}>
      <Stamp monument={recorded.monument} date={recorded} size={size} />
    </Animated.View>
  );
}
