import { CHECK_IN_LIMITS, isUsableFix, type UsableFix } from '@castles/core/checkIn';
import type { Fix } from '@castles/core/models/fix';
import { useEffect, useReducer } from 'react';

/** The fix, for as long as a check-in may rest on it. */
export function useUsableFix(fix: Fix | undefined): UsableFix | undefined {
  const [, judgeAgain] = useReducer((count: number) => count + 1, 0);
  const usable = isUsableFix(fix, Date.now()) ? fix : undefined;
  useEffect(() => {
    if (!usable) return;
    const timer = setTimeout(judgeAgain, usable.takenAt + CHECK_IN_LIMITS.fixAgeMs + 50 - Date.now());
    return () => clearTimeout(timer);
  }, [usable]);
  return usable;
}
