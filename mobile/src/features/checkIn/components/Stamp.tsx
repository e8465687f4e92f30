import type { Monument } from '@castles/core/models/monument';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Circle, Polygon } from 'react-native-svg';
import { MonumentSymbol } from '@/components/ui/MonumentSymbol';
import { colors } from '@/constants/theme';

const TEETH = 28;
const EDGE = Array.from({ length: TEETH * 2 }, (_, corner) => {
  const angle = (corner * Math.PI) / TEETH;
  const radius = corner % 2 ? 45.5 : 49;
  return `${radius * Math.cos(angle)},${radius * Math.sin(angle)}`;
}).join(' ');

/** The monument's symbol as a stamp, of the kind that walkers collect at a castle gate, coming down on the page. */
export function Stamp({ monument, size }: { monument: Monument; size: number }): ReactElement {
  const lift = useSharedValue(1);
  useEffect(() => lift.set(withSpring(0, { duration: 450, dampingRatio: 0.55 })), [lift]);
  const landing = useAnimatedStyle(() => ({
    opacity: 1 - Math.max(0, lift.get()) * 0.7,
    transform: [{ scale: 1 + lift.get() * 0.6 }, { rotate: `${lift.get() * -18}deg` }],
  }));

  return (
    <Animated.View aria-hidden style={landing}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Polygon
          points={EDGE}
          fill={colors.primary}
          stroke={colors.primary}
          strokeLinejoin="round"
          strokeWidth={2}
        />
        <Circle r={41} fill={colors.ground} />
        <Circle r={37.5} fill={colors.tint} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <MonumentSymbol monument={monument} isVisited size={Math.round(size * 0.54)} />
      </View>
    </Animated.View>
  );
}
