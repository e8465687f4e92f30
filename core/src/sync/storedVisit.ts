import type { PulledVisit } from '../api/sync';
import type { Visit } from '../models/visit';
import { tombstoneOf } from './versions';

/** A visit as the server keeps it. */
export interface StoredVisit extends Visit {
  /** Set aside because its day had a visit already. It counts as deleted, but keeps its fix while that visit lives. */
  duplicate: boolean;
  /** The monument and Prague day of a GPS visit that is in the diary, or may return to it. */
  dayKey: string | null;
  /** Stamps from the future with which it was sent. The last entry is that of this version. */
  clampedStamps: string[] | null;
  /** The user's counter at its last change. */
  seq: number;
}

/** The `seq` of a version that is not written yet, and that no device can have seen. */
export const UNWRITTEN = Infinity;

/** A stored visit as devices get it. */
export function pulledVisit(stored: StoredVisit): PulledVisit {
  const { duplicate, dayKey, clampedStamps, seq, ...visit } = stored;
  return duplicate ? { ...tombstoneOf(visit), duplicate, mayReturn: dayKey !== null } : visit;
}
