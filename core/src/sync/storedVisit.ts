import type { PulledVisit } from '../api/sync';
import type { Visit } from '../models/visit';
import { pragueDay } from '../pragueTime';
import { tombstoneOf } from './versions';

/** A visit as the server keeps it. */
export interface StoredVisit extends Visit {
  /** Merged into the visit that its day had already. It counts as deleted, but stays whole while that visit lives. */
  duplicate: boolean;
  /** The monument and Prague day of a GPS visit. */
  dayKey: string | null;
  /** The user's counter at its last change. */
  seq: number;
}

/** The `seq` of a version that is not written yet, and that no device can have seen. */
export const UNWRITTEN = Infinity;

export const dayKeyOf = ({ method, monumentId, visitedAt }: Visit): string | null =>
  method === 'gps' ? `${monumentId} ${pragueDay(visitedAt)}` : null;

export const isTombstone = ({ deleted, duplicate }: StoredVisit): boolean => deleted && !duplicate;

/** A stored visit as devices get it. */
export function pulledVisit({ duplicate, dayKey, seq, ...visit }: StoredVisit): PulledVisit {
  return duplicate ? { ...visit, duplicate, mayReturn: dayKey !== null } : visit;
}

/** For an app that keeps no history, and so has no use for a displaced note or for a duplicate's content. */
export function withoutHistory({ history, ...visit }: PulledVisit): PulledVisit {
  return visit.duplicate
    ? tombstoneOf(visit)
    : { lat: null, lon: null, accuracyM: null, note: null, ...visit };
}
