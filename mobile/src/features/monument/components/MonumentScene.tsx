import type { MonumentType } from '@castles/core/models/monument';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '@/constants/theme';

/** Each stands on y = 96 around x = 180. Inner shapes are windows and gates. */
const OUTLINES: Record<MonumentType, string> = {
  castle:
    'M126 104V62h-3l13-20 13 20h-3v12h6v-5h6v5h8V40h-3V28h7v5h6v-5h8v5h6v-5h7v12h-3v22l10-12h18l10 14v40Z' +
    'M174 104V88a6 6 0 0 1 12 0v16ZM178 48h4v10h-4ZM134 68h4v8h-4ZM204 70h4v8h-4ZM218 70h4v8h-4Z',
  chateau:
    'M116 104V66l8-14h36l14-10V34q0-7 5-9v-9h2v9q5 2 5 9v8l14 10h36l8 14v38Z' +
    'M174 104V88a6 6 0 0 1 12 0v16ZM177 58h6v10h-6ZM126 72h6v11h-6ZM141 72h6v11h-6ZM156 72h6v11h-6Z' +
    'M198 72h6v11h-6ZM213 72h6v11h-6ZM228 72h6v11h-6Z',
  ruin:
    'M128 104V84l8-4 4-8h10V32h7v6h6l4-7 5 12 5 3v20h10l5-8h12l4 9h8l5 13 11 5v19Z' +
    'M188 104V87a8 8 0 0 1 16 0v17ZM161 52h5v11h-5ZM161 74h5v9h-5Z',
};

const FAR_HILLS = 'M-200 90Q-90 50 0 84Q50 58 110 86T250 80T360 72Q460 50 560 90V130H-200Z';
const NEAR_HILL = 'M-200 124Q0 128 70 110Q120 94 180 94T290 110Q360 128 560 124V130H-200Z';
const TREES = 'M84 110l8-24 8 24ZM99 104l6-17 6 17ZM256 106l8-23 8 23ZM272 110l6-16 6 16Z';

/** A drawing of the type, not of the place, for a monument that has no photo. */
export function MonumentScene({ type }: { type: MonumentType }): ReactElement {
  return (
    <View aria-hidden className="bg-tint" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="50 0 260 128" preserveAspectRatio="xMidYMax meet">
        <Circle cx={268} cy={24} r={14} fill={colors.ground} />
        <Path d={FAR_HILLS} fill={colors.primary} opacity={0.16} />
        <Path d={OUTLINES[type]} fill={colors.primary} fillRule="evenodd" />
        <Path d={TREES} fill={colors.deep} />
        <Path d={NEAR_HILL} fill={colors.deep} />
      </Svg>
    </View>
  );
}
