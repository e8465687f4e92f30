import { MINUTE_MS } from '@castles/core/durations';
import { useSyncExternalStore } from 'react';
import { trustedNow } from '@/data/sync/trustedTime';
import { onForeground } from '@/services/lifecycle/foreground';

const LOOK_EVERY_MS = 10_000;

function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, LOOK_EVERY_MS);
  const stopListening = onForeground(onChange);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

const thisMinute = (): number => Math.floor(trustedNow().getTime() / MINUTE_MS) * MINUTE_MS;
const watchNothing = () => (): void => undefined;

/** The start of the current minute, so that "open now" does not outlive the closing time. Zero while unwanted. */
export function useMinute(isWanted = true): number {
  return useSyncExternalStore(isWanted ? watchClock : watchNothing, () => (isWanted ? thisMinute() : 0));
}
