import type { Fix } from '@castles/core/models/fix';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useForeground } from '@/services/lifecycle/foreground';
import type { LocationAccess } from '@/services/location/deviceLocation';
import { locationSource } from '@/services/location/locationSource';

/** No event tells of a change, and the quick settings switch location without the app leaving the front. */
const ACCESS_POLL_MS = 3000;

export interface PositionState {
  /** Undefined until the system has answered. */
  access: LocationAccess | undefined;
  /** The latest reading, however old. */
  fix: Fix | undefined;
  ask: () => void;
}

/** Watches the position while this screen is in front. It never asks for permission by itself. */
export function usePosition(isWanted = true): PositionState {
  const isFocused = useIsFocused();
  const isActive = useForeground((state) => state.isInFront) && isFocused && isWanted;
  const [access, setAccess] = useState<LocationAccess>();
  const [fix, setFix] = useState<Fix>();
  const mayWatch = access === 'precise' || access === 'approximate';

  useEffect(() => {
    if (!isActive) return;
    const read = (): void => void locationSource.readAccess().then(setAccess);
    read();
    const timer = setInterval(read, ACCESS_POLL_MS);
    return () => clearInterval(timer);
  }, [isActive]);

  useEffect(() => (isActive && mayWatch ? locationSource.watch(setFix) : undefined), [isActive, mayWatch]);

  const ask = useCallback(() => void locationSource.askForAccess().then(setAccess), []);
  return { access, fix: mayWatch ? fix : undefined, ask };
}
