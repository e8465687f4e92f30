import { pragueDay } from '@castles/core/pragueTime';
import { useSyncExternalStore } from 'react';
import { trustedNow } from '@/data/sync/trustedTime';
import { useForeground } from '@/services/lifecycle/foreground';

/** One timer until midnight would miss it: timers stand still while a phone sleeps. */
const LOOK_EVERY_MS = 20_000;

function watchDay(onChange: () => void): () => void {
  const timer = setInterval(onChange, LOOK_EVERY_MS);
  const unsubscribe = useForeground.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The diary's day in Prague, as YYYY-MM-DD. */
export const useToday = (): string => useSyncExternalStore(watchDay, () => pragueDay(trustedNow()));
