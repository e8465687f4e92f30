import { MINUTE_MS } from '@castles/core/durations';
import type { Fix } from '@castles/core/models/fix';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { logError } from '@/services/errors/logError';
import { useForeground } from '@/services/lifecycle/foreground';
import type { LocationAccess } from '@/services/location/deviceLocation';
import { locationSource } from '@/services/location/locationSource';

/** No event tells of a change, and the quick settings switch location without the app leaving the front. */
const ACCESS_POLL_MS = 3000;

const FIX_LIFETIME_MS = 2 * MINUTE_MS;

export interface PositionState {
  /** Undefined until the system has answered. */
  access: LocationAccess | undefined;
  /** The latest reading, for as long as it says where the user is now. */
  fix: Fix | undefined;
  ask: () => void;
}

const logFailure = (error: unknown): void => logError('location access', error);

/** Watches the position while this screen is in front. It never asks for permission by itself. */
export function usePosition(isWanted = true): PositionState {
  const isFocused = useIsFocused();
  const isActive = useForeground((state) => state.isInFront) && isFocused && isWanted;
  const [access, setAccess] = useState<LocationAccess>();
  const [fix, setFix] = useState<Fix>();
  const mayWatch = access === 'precise' || access === 'approximate';

  useEffect(() => {
    if (!isActive) return;
    const read = (): void => void locationSource.readAccess().then(setAccess, logFailure);
    read();
    const timer = setInterval(read, ACCESS_POLL_MS);
    return () => clearInterval(timer);
  }, [isActive]);

  useEffect(() => (isActive && mayWatch ? locationSource.watch(setFix) : undefined), [isActive, mayWatch]);

  const expiresAt = fix && fix.takenAt + FIX_LIFETIME_MS;
  useEffect(() => {
    if (!expiresAt) return;
    const timer = setTimeout(() => setFix(undefined), Math.min(expiresAt - Date.now(), FIX_LIFETIME_MS));
    return () => clearTimeout(timer);
  }, [expiresAt]);
  // Timers stand still while the phone sleeps.
  const isCurrent = mayWatch && Date.now() < (expiresAt ?? 0);

  const ask = useCallback(() => void locationSource.askForAccess().then(setAccess, logFailure), []);
  return { access, fix: isCurrent ? fix : undefined, ask };
}
