import { MINUTE_MS } from '@castles/core/durations';
import { distanceM, type Position } from '@castles/core/geo';
import { useEffect, useState } from 'react';
import { useMinute } from '@/features/openingHours/hooks/useClock';
import { type PositionState, usePosition } from '@/hooks/usePosition';

const STEP_M = 50;
const WAIT_MS = 15_000;
/** Long enough to read about a monument and come back to the same order. */
const OUTLIVES_FIX_MS = 10 * MINUTE_MS;

export interface SteadyPosition extends Omit<PositionState, 'fix'> {
  origin: Position | undefined;
  /** A position is expected any moment. */
  isLocating: boolean;
  /** Allowed, but no reading has come for a long while. It goes on listening. */
  isWeak: boolean;
}

/** A position that moves in steps, so that a list sorted by it does not shuffle under the thumb. */
export function useSteadyPosition(isWanted = true): SteadyPosition {
  const { access, fix, ask } = usePosition(isWanted);
  const [last, setLast] = useState<{ origin: Position; takenAt: number }>();
  const [hasWaited, setHasWaited] = useState(false);
  const hasMoved = fix && (!last || distanceM(last.origin, fix) > STEP_M);
  if (hasMoved) setLast({ origin: fix, takenAt: fix.takenAt });
  else if (fix && last && fix.takenAt !== last.takenAt) setLast({ ...last, takenAt: fix.takenAt });

  // Without new fixes, only the clock would bring the next look at its age.
  useMinute(Boolean(last && !fix));
  const isAllowed = access === 'precise' || access === 'approximate';
  const origin = isAllowed && last && Date.now() - last.takenAt < OUTLIVES_FIX_MS ? last.origin : undefined;

  const isWaiting = isWanted && isAllowed && !origin;
  useEffect(() => {
    if (!isWaiting) return setHasWaited(false);
    const timer = setTimeout(() => setHasWaited(true), WAIT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  return {
    access,
    ask,
    origin,
    isLocating: !access || (isWaiting && !hasWaited),
    isWeak: isWaiting && hasWaited,
  };
}
