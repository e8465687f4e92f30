import { CONDITION_PAINTS } from '@/components/ui/symbolArt';
import { colors } from '@/constants/theme';

/** What lies on top of what. The user's dot is lowest, so that it never takes a tap from their monument. */
export const MARKER_LEVEL = { position: 1, point: 2, ring: 3, selected: 4 } as const;

/** The disc around the user's dot, within which they really are. */
export const ACCURACY_TINT = `${colors.primary}26`;

/** For a mark with no dark edge, where the markers' own grey would be too faint. */
export const CONDITION_COLORS = {
  accessible: CONDITION_PAINTS.accessible.body,
  limited: CONDITION_PAINTS.limited.body,
  ruin: CONDITION_PAINTS.ruin.shade,
};
