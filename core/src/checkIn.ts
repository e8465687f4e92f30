import { distanceM, type Position } from './geo';
import type { Fix } from './models/fix';

export const CHECK_IN_LIMITS = {
  radiusM: 300,
  accuracyM: 100,
  /** An older fix is no fix. */
  fixAgeMs: 30_000,
  /** With no fix for this long, the GPS is called weak. */
  waitMs: 15_000,
} as const;

export type UsableFix = Fix & { accuracyM: number };

/** Recent, and with an accuracy. iOS reports an invalid one as negative. */
export function isUsableFix(fix: Fix | undefined, nowMs: number): fix is UsableFix {
  if (!fix || fix.accuracyM === null) return false;
  const isMeasured = [fix.lat, fix.lon, fix.accuracyM].every(Number.isFinite) && fix.accuracyM >= 0;
  return isMeasured && Math.abs(nowMs - fix.takenAt) <= CHECK_IN_LIMITS.fixAgeMs;
}

export interface Presence {
  /** `tooImprecise` is a weak fix within the radius; `uncertain` is one beyond it whose error reaches inside. */
  verdict: 'here' | 'tooFar' | 'tooImprecise' | 'uncertain';
  distanceM: number;
}

function verdictAt(metres: number, accuracyM: number): Presence['verdict'] {
  const isWeak = accuracyM > CHECK_IN_LIMITS.accuracyM;
  if (metres <= CHECK_IN_LIMITS.radiusM) return isWeak ? 'tooImprecise' : 'here';
  return isWeak && metres - accuracyM <= CHECK_IN_LIMITS.radiusM ? 'uncertain' : 'tooFar';
}

/** Whether a fix shows that its holder is at a place. */
export function judgePresence(fix: Position & { accuracyM: number }, place: Position): Presence {
  const metres = distanceM(fix, place);
  return { verdict: verdictAt(metres, fix.accuracyM), distanceM: metres };
}
