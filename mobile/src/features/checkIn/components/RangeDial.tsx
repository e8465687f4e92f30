import { CHECK_IN_LIMITS, type UsableFix } from '@castles/core/checkIn';
import { distanceM } from '@castles/core/geo';
import type { Monument } from '@castles/core/models/monument';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Line, Text } from 'react-native-svg';
import { MonumentSymbol } from '@/components/ui/MonumentSymbol';
import { colors, fonts } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';

const SIZE = 248;
const EDGE = SIZE / 2 - 1;
const RING = 76;
const SCALE = RING / CHECK_IN_LIMITS.radiusM;
/** The user's dot keeps clear of the symbol, and inside the dial. */
const NEAREST = 36;
const FARTHEST = EDGE - 14;

/** In the true direction, with north up. Beyond the ring distance is squeezed, so that any fits. */
function dotOf(fix: UsableFix, monument: Monument): { x: number; y: number } {
  const radii = distanceM(fix, monument) / CHECK_IN_LIMITS.radiusM;
  const reach = radii <= 1 ? NEAREST + (RING - NEAREST) * radii : FARTHEST - (FARTHEST - RING) / radii;
  const east = (fix.lon - monument.lon) * Math.cos((monument.lat * Math.PI) / 180);
  const angle = Math.atan2(monument.lat - fix.lat, east);
  return { x: reach * Math.cos(angle), y: reach * Math.sin(angle) };
}

const WAVE = { borderRadius: SIZE / 2, backgroundColor: colors.primary };

function Wave(): ReactElement {
  const spread = useSharedValue(0);
  useEffect(() => spread.set(withRepeat(withTiming(1, { duration: 1800 }), -1)), [spread]);
  const moving = useAnimatedStyle(() => ({
    opacity: 0.25 * (1 - spread.get()),
    transform: [{ scale: 0.2 + 0.8 * spread.get() }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, WAVE, moving]} />;
}

interface RangeDialProps {
  monument: Monument;
  fix: UsableFix | undefined;
  isHere: boolean;
  isListening: boolean;
}

/** The monument, the ring within which a visit counts, and the user. The words below it say the same. */
export function RangeDial({ monument, fix, isHere, isListening }: RangeDialProps): ReactElement {
  const { t } = useTranslation('checkIn');
  const formats = useFormats();
  const dot = fix && dotOf(fix, monument);
  const label = { textAnchor: 'middle', fontFamily: fonts.strong, fontSize: 12, fill: colors.quiet } as const;
  // The ring's label goes on the side away from the user.
  const ringLabelY = dot && dot.y > 0 ? -RING + 20 : RING - 12;
  return (
    <View aria-hidden className="self-center overflow-hidden rounded-full bg-well">
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle
          r={RING}
          fill={isHere ? colors.tint : colors.ground}
          stroke={isHere ? colors.primary : colors.muted}
          strokeWidth={isHere ? 2.5 : 1.5}
          strokeDasharray={isHere ? undefined : '5 5'}
        />
        <Text {...label} y={-EDGE + 17}>
          {t('north')}
        </Text>
        <Text {...label} y={ringLabelY}>
          {formats.distance(CHECK_IN_LIMITS.radiusM)}
        </Text>
        {dot && (
          <>
            <Line
              x2={dot.x}
              y2={dot.y}
              stroke={colors.primary}
              strokeWidth={2}
              strokeDasharray="1 6"
              strokeLinecap="round"
            />
            <Circle
              cx={dot.x}
              cy={dot.y}
              r={Math.min(SIZE, 11 + fix.accuracyM * SCALE)}
              fill={colors.primary}
              opacity={0.16}
            />
            <Circle
              cx={dot.x}
              cy={dot.y}
              r={8}
              fill={colors.primary}
              stroke={colors.ground}
              strokeWidth={3}
            />
          </>
        )}
      </Svg>
      {isListening && <Wave />}
      <View className="absolute inset-0 items-center justify-center">
        <MonumentSymbol monument={monument} size={52} />
      </View>
    </View>
  );
}
