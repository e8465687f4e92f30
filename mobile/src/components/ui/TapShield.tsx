import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TAP_SPREAD, useLastTap } from './doubleTap';

/** A browser rounds the position of a click. */
const REACH = TAP_SPREAD + 2;

/**
 * Covers the spot just tapped, so that a second tap misses what is no Tappable too: a marker, a link, a field.
 * It is the last child of anything that fills the window.
 */
export function TapShield(): ReactElement | null {
  const tap = useLastTap((last) => (last.isRecent ? last.tap : undefined));
  if (!tap) return null;
  const spot = { left: tap.x - REACH, top: tap.y - REACH, width: 2 * REACH, height: 2 * REACH };
  return (
    <View pointerEvents="box-none" className="absolute inset-0 overflow-hidden">
      <View collapsable={false} style={spot} />
    </View>
  );
}
