import { distanceM, type Position } from '@castles/core/geo';
import { useEffect, useState } from 'react';
import { type PositionState, usePosition } from '@/hooks/usePosition';

const STEP_M = 50;
const WAIT_MS = 15_000;

interface SteadyPosition extends Omit<PositionState, 'fix'> {
  origin: Position | undefined;
  /** Allowed, but no reading has come for a long while. It goes on listening. */
  isWeak: boolean;
}

/** A position that moves in steps, so that a list sorted by it does not shuffle under the thumb. */
export function useSteadyPosition(isWanted = true): SteadyPosition {
  const { access, fix, ask } = usePosition(isWanted);
  const [origin, setOrigin] = useState<Position>();
  const [hasWaited, setHasWaited] = useState(false);
  if (fix && (!origin || distanceM(origin, fix) > STEP_M)) setOrigin(fix);

  const isWaiting = isWanted && !fix && (access === 'precise' || access === 'approximate');
  useEffect(() => {
    const timer = isWaiting ? setTimeout(() => setHasWaited(true), WAIT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isWaiting]);

  const isRefused = access === 'denied' || access === 'off';
  return { access, ask, origin: isRefused ? undefined : origin, isWeak: isWaiting && hasWaited };
}
