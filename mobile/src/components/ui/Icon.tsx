import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, colors } from '@/constants/theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 20,
  color = 'ink',
  isFilled,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
});
