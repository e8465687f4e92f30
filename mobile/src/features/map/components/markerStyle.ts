import { CONDITION_PAINTS } from '@/components/ui/symbolArt';
import { colors } from '@/constants/theme';

/** What lies on top of what. Nothing covers the user's dot. */
export const MARKER_LEVEL = {
  cluster: 1,
  point: 2,
  notable: 3,
  ring: 4,
  selected: 5,
  tag: 6,
  position: 7,
} as const;

export const ROUTE_LINE = { color: colors.primary, width: 3 };

/** The disc around the user's dot, within which they really are. */
export const ACCURACY_TINT = `${colors.primary}26`;

/** For a mark with no dark edge, where the markers' own grey would be too faint. */
export const CONDITION_COLORS = {
  accessible: CONDITION_PAINTS.accessible.body,
  limited: CONDITION_PAINTS.limited.body,
  ruin: CONDITION_PAINTS.ruin.shade,
};
