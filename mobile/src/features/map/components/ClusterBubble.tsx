import { type Condition, CONDITIONS } from '@castles/core/models/monument';
import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '@/constants/theme';
import { CONDITION_COLORS } from './markerStyle';

/** The side of the square that holds a bubble and takes its taps. */
export const CLUSTER_SIDE = 48;

const MIDDLE = { cx: CLUSTER_SIDE / 2, cy: CLUSTER_SIDE / 2 };
const RING_WIDTH = 4.5;

interface ClusterBubbleProps {
  members: readonly { condition?: Condition }[];
  /** It holds the selected monument. */
  isSelected: boolean;
}

function radiusFor(count: number): number {
  if (count < 10) return 14;
  return count < 100 ? 16 : 18.5;
}

/** A count, in a ring that is shared out among its members' conditions. */
export const ClusterBubble = memo(function ClusterBubble({
  members,
  isSelected,
}: ClusterBubbleProps): ReactElement {
  const radius = radiusFor(members.length);
  const round = 2 * Math.PI * radius;
  let taken = 0;
  const arcs = CONDITIONS.map((condition) => {
    const length =
      (round * members.filter((member) => member.condition === condition).length) / members.length;
    taken += length;
    // A circle starts at three o'clock, and the ring at twelve.
    return { condition, length, offset: round / 4 + length - taken };
  }).filter(({ length }) => length > 0);

  return (
    <View className="items-center justify-center" style={{ width: CLUSTER_SIDE, height: CLUSTER_SIDE }}>
      {/* Leaflet's styles lift any svg above its siblings; the view holds it down. */}
      <View>
        <Svg width={CLUSTER_SIDE} height={CLUSTER_SIDE}>
          <Circle
            {...MIDDLE}
            r={radius + 4.2}
            fill={colors.ground}
            stroke={isSelected ? colors.primary : `${colors.ink}40`}
          />
          {isSelected && <Circle {...MIDDLE} r={radius - 3} fill={colors.primary} />}
          {arcs.map(({ condition, length, offset }) => (
            <Circle
              key={condition}
              {...MIDDLE}
              r={radius}
              fill="none"
              stroke={CONDITION_COLORS[condition]}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[length, round - length]}
              strokeDashoffset={offset + round}
            />
          ))}
        </Svg>
      </View>
      {/* Like the map's own names it keeps its size, or it would burst the ring. */}
      <Text
        allowFontScaling={false}
        className={`absolute font-heavy ${members.length < 1000 ? 'text-[14px]' : 'text-[11px]'} ${isSelected ? 'text-ground' : 'text-ink'}`}
      >
        {members.length}
      </Text>
    </View>
  );
});
