import { type Condition, CONDITIONS } from '@castles/core/models/monument';
import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import Svg, { Circle, type CircleProps } from 'react-native-svg';
import { colors } from '@/constants/theme';
import { clusterReach } from '../services/markerLayout';
import type { MapPoint, VisitedIds } from '../types';
import { CONDITION_COLORS } from './markerStyle';

/** The side of the square that holds a bubble and takes its taps. */
export const CLUSTER_SIDE = 48;

const MIDDLE = { cx: CLUSTER_SIDE / 2, cy: CLUSTER_SIDE / 2 };
const RING_WIDTH = 4.5;
const VISITED_SHADE = '#BFDBFE';

export interface ClusterTally extends Record<Condition, number> {
  count: number;
  visited: number;
}

export function tallyOf(members: readonly MapPoint[], visited: VisitedIds | undefined): ClusterTally {
  const tally = { count: members.length, visited: 0, accessible: 0, limited: 0, ruin: 0 };
  for (const { id, condition } of members) {
    if (condition) tally[condition]++;
    if (visited?.has(id)) tally.visited++;
  }
  return tally;
}

/** The part of a circle's outline that begins at the share `from`, clockwise from twelve o'clock. */
function arc(r: number, from: number, share: number): CircleProps {
  const round = 2 * Math.PI * r;
  return {
    ...MIDDLE,
    r,
    fill: 'none',
    strokeDasharray: [share * round, (1 - share) * round],
    strokeDashoffset: (1.25 - from) * round,
  };
}

/** A count in a ring of its members' colours. The middle fills with blue as they are visited, and a badge counts those. */
export const ClusterBubble = memo(function ClusterBubble({ tally }: { tally: ClusterTally }): ReactElement {
  const { count, visited } = tally;
  const reach = clusterReach(count);
  const ringRadius = reach - 4;
  const innerRadius = ringRadius - RING_WIDTH / 2;
  let before = 0;

  return (
    <View className="items-center justify-center" style={{ width: CLUSTER_SIDE, height: CLUSTER_SIDE }}>
      {/* Leaflet's styles lift any svg above its siblings; the view holds it down. */}
      <View>
        <Svg width={CLUSTER_SIDE} height={CLUSTER_SIDE}>
          <Circle {...MIDDLE} r={reach} fill={colors.ground} stroke={`${colors.ink}40`} />
          {visited > 0 && (
            <Circle
              {...arc(innerRadius / 2, 0, visited / count)}
              stroke={VISITED_SHADE}
              strokeWidth={innerRadius}
            />
          )}
          {CONDITIONS.filter((condition) => tally[condition] > 0).map((condition) => {
            const part = arc(ringRadius, before / count, tally[condition] / count);
            before += tally[condition];
            return (
              <Circle
                key={condition}
                {...part}
                stroke={CONDITION_COLORS[condition]}
                strokeWidth={RING_WIDTH}
              />
            );
          })}
        </Svg>
      </View>
      {/* Like the map's own names these keep their size, or they would burst the ring. */}
      <Text
        allowFontScaling={false}
        className={`absolute font-heavy text-ink ${count < 1000 ? 'text-[14px]' : 'text-[11px]'}`}
      >
        {count === 1 ? `+${count}` : count}
      </Text>
      {visited > 0 && (
        <View className="absolute bottom-0 right-0 h-[18px] min-w-[18px] items-center justify-center rounded-full border-[1.5px] border-ground bg-primary px-[3px]">
          <Text allowFontScaling={false} className="font-heavy text-[10px] text-ground">
            {visited}
          </Text>
        </View>
      )}
    </View>
  );
});
