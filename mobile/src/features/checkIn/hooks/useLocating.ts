import { CHECK_IN_LIMITS, type UsableFix } from '@castles/core/checkIn';
import { useEffect, useRef, useState } from 'react';
import { type PositionState, usePosition } from '@/hooks/usePosition';
import { useForeground } from '@/services/lifecycle/foreground';
import { useUsableFix } from './useUsableFix';

interface Locating extends Omit<PositionState, 'fix'> {
  fix: UsableFix | undefined;
  /** No fix came in time. The watch goes on, since a receiver without signal can need a minute. */
  isWeak: boolean;
  waitAgain: () => void;
}

/** The position for someone who has just said that they want to record a visit. */
export function useLocating(isWanted: boolean): Locating {
  const { access, fix: latest, ask } = usePosition(isWanted);
  const usable = useUsableFix(latest);
  const fix = access === 'precise' ? usable : undefined;

  // Their tap is the reason for the system's question, so it is put at once, and only once.
  const hasAsked = useRef(false);
  useEffect(() => {
    if (hasAsked.current || access === undefined || access === 'precise' || access === 'off') return;
    hasAsked.current = true;
    ask();
  }, [access, ask]);

  const [isLate, setLate] = useState(false);
  const isWaiting = useForeground((state) => state.isInFront) && access === 'precise' && !fix;
  useEffect(() => {
    if (!isWaiting) return setLate(false);
    if (isLate) return;
    const timer = setTimeout(() => setLate(true), CHECK_IN_LIMITS.waitMs);
    return () => clearTimeout(timer);
  }, [isWaiting, isLate]);

  return { access, ask, fix, isWeak: isWaiting && isLate, waitAgain: () => setLate(false) };
}
