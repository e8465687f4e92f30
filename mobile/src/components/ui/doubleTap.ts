import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;
/** How far, in points, the second tap of a pair may land from the first. */
export const TAP_SPREAD = 24;

interface Tap {
  x: number;
  y: number;
  /** The event's own time: a busy phone may handle it much later. */
  at: number;
}

export const useLastTap = create<{ tap?: Tap; isRecent: boolean }>(() => ({ isRecent: false }));
let timer: ReturnType<typeof setTimeout> | undefined;

/** A press from a keyboard or a screen reader has no position, and is always meant. */
function tapOf(event: GestureResponderEvent | undefined): Tap | undefined {
  if (!event?.nativeEvent?.pageY) return undefined;
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  return { x: pageX, y: pageY, at: timestamp };
}

/** Judged by place and not by control, since the first tap often puts another control under the finger. */
export function isSecondTap(event: GestureResponderEvent): boolean {
  const [first, second] = [useLastTap.getState().tap, tapOf(event)];
  if (!first || !second) return false;
  const isNear = Math.hypot(second.x - first.x, second.y - first.y) < TAP_SPREAD;
  return isNear && Math.abs(second.at - first.at) < DOUBLE_TAP_MS;
}

export function rememberTap(event: GestureResponderEvent): void {
  const tap = tapOf(event);
  if (!tap) return;
  useLastTap.setState({ tap, isRecent: true });
  clearTimeout(timer);
  timer = setTimeout(() => useLastTap.setState({ isRecent: false }), DOUBLE_TAP_MS);
}
