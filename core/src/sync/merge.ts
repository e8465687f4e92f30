import type { RejectionCode, SentVisit } from '../api/sync';
import { pragueDay } from '../pragueTime';
import { type AdmissionFacts, latestBelievable, refusalOf } from './admission';
import { type StoredVisit, UNWRITTEN } from './storedVisit';
import { stampAfter, tombstoneOf, utcStamp, winsOver } from './versions';

const CLAMPED_STAMPS_KEPT = 16;

/** Ends `clampedStamps` when the held version's own stamp was believed. */
const NOT_CLAMPED = '';

/** Stamps from the future that are this close are taken to come from one clock, and so to be in order. */
const OVERTAKING_MS = 3_600_000;

export interface MergeFacts extends AdmissionFacts {
  /** The sender has pulled every change up to this value of the user's counter. */
  seenSeq: number;
}

export interface Change {
  sent: SentVisit;
  before: StoredVisit | undefined;
  after: StoredVisit;
}

export interface Merge {
  changes: Change[];
  /** Stored versions that beat what was sent, which the sender must be told of. */
  upheld: StoredVisit[];
  rejected: { id: string; code: RejectionCode }[];
}

/** A clamped stamp gets a new time at each arrival, so a request that is repeated or late must be known by it. */
function isHeardBefore(claimed: string, isFuture: boolean, held: StoredVisit, seenSeq: number): boolean {
  const heard = held.clampedStamps;
  if (!heard) return false;
  // The visit as first recorded is older than any other version of it.
  if (claimed === held.createdAt || heard.includes(claimed)) return true;
  const mayBeLate = isFuture && held.seq > seenSeq;
  return (
    mayBeLate &&
    heard.some((stamp, index) => {
      const leadMs = Date.parse(stamp) - Date.parse(claimed);
      return leadMs > 0 && (leadMs < OVERTAKING_MS || index === heard.length - 1);
    })
  );
}

/** The sent version with what never changes taken from the held one. */
function versionOf(sent: SentVisit, held: StoredVisit | undefined, updatedAt: string): StoredVisit {
  const { method, createdAt } = held ?? sent;
  const settled = method === 'gps' ? held : undefined;
  const { monumentId, visitedAt } = settled ?? sent;
  // A tombstone has lost its fix, so the edit that brings the visit back supplies it.
  const { lat = null, lon = null, accuracyM = null } = settled?.lat == null ? sent : settled;
  const version = {
    id: sent.id,
    monumentId,
    visitedAt,
    method,
    lat,
    lon,
    accuracyM,
    note: sent.note ?? null,
    createdAt,
    updatedAt,
    deleted: false,
    duplicate: false,
    dayKey: method === 'gps' && !sent.deleted ? `${monumentId} ${pragueDay(visitedAt)}` : null,
    clampedStamps: held?.clampedStamps ?? null,
    seq: UNWRITTEN,
  };
  return sent.deleted ? tombstoneOf(version) : version;
}

/** The version that takes the place of `held`, or null if `held` stays. */
function successorOf(
  sent: SentVisit,
  held: StoredVisit | undefined,
  { now, seenSeq }: MergeFacts,
  horizon: string,
): StoredVisit | null {
  // A photo can be added while its visit is being set aside as a duplicate, and must bring it back.
  if (held?.duplicate && sent.hasPhotos && !sent.deleted) {
    return versionOf(sent, held, stampAfter(held.updatedAt, now));
  }
  const isFuture = sent.updatedAt > horizon;
  if (held && isHeardBefore(sent.updatedAt, isFuture, held, seenSeq)) return null;
  const clamped = (): string => (held ? stampAfter(held.updatedAt, now) : utcStamp(now));
  const version = versionOf(sent, held, isFuture ? clamped() : sent.updatedAt);
  const heard = version.clampedStamps?.filter((stamp) => stamp !== NOT_CLAMPED);
  if (isFuture || heard) {
    version.clampedStamps = [...(heard ?? []), isFuture ? sent.updatedAt : NOT_CLAMPED].slice(
      -CLAMPED_STAMPS_KEPT,
    );
  }
  return !held || winsOver(version, held) ? version : null;
}

/** Decides, for each sent visit, between it and the stored version. Merging a batch again changes nothing. */
export function mergeVisits(
  batch: readonly SentVisit[],
  stored: readonly StoredVisit[],
  facts: MergeFacts,
): Merge {
  const horizon = utcStamp(latestBelievable(facts.now));
  const storedById = new Map(stored.map((visit) => [visit.id, visit]));
  const changes = new Map<string, Change>();
  const upheld = new Set<StoredVisit>();
  const rejected: Merge['rejected'] = [];

  for (const sent of batch) {
    const before = storedById.get(sent.id);
    const held = changes.get(sent.id)?.after ?? before;
    const after = successorOf(sent, held, facts, horizon);
    const code = after && refusalOf(after, held, facts);
    if (code) rejected.push({ id: sent.id, code });
    else if (after) changes.set(sent.id, { sent, before, after });
    else if (before && !isAsSent(before, sent)) upheld.add(before);
  }
  return {
    changes: [...changes.values()],
    upheld: [...upheld].filter(({ id }) => !changes.has(id)),
    rejected,
  };
}

const COMPARED_FIELDS = [
  ...['updatedAt', 'deleted', 'note', 'monumentId', 'visitedAt'],
  ...['method', 'lat', 'lon', 'accuracyM', 'createdAt'],
] as const;

/** Whether the sender already has exactly what is stored. */
export function isAsSent(stored: StoredVisit, sent: SentVisit): boolean {
  return COMPARED_FIELDS.every((field) => (stored[field] ?? null) === (sent[field] ?? null));
}
