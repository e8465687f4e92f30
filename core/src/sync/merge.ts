import type { RejectionCode, SentVisit } from '../api/sync';
import { type Visit, VISIT_FIELD_LIST } from '../models/visit';
import { type AdmissionFacts, latestBelievable, refusalOf } from './admission';
import { historyOf, joinedEdits, keptNotes, knowsOf, ownEditOf, withHistory } from './history';
import { withImpliedHistory } from './impliedHistory';
import { dayKeyOf, type StoredVisit, UNWRITTEN } from './storedVisit';
import {
  isEditable,
  isSameVersion,
  mapFields,
  stampAfter,
  tombstoneOf,
  utcStamp,
  winsOver,
  withAbsentKept,
} from './versions';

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

/** A version never loses to one that it was built on or has beaten. Between any others the stamps decide. */
function replaces(sent: Visit, held: Visit): boolean {
  const [sentEdit, heldEdit] = [ownEditOf(sent), ownEditOf(held)];
  const knowsHeld = heldEdit === held.id || knowsOf(sent, heldEdit);
  const isKnown = sentEdit === sent.id || knowsOf(held, sentEdit);
  if (knowsHeld !== isKnown) return knowsHeld;
  if (!isKnown) return winsOver(sent, held);
  // They are one edit, or were judged twice because a backup was restored: the better informed one stands.
  const lead = historyOf(sent).edits.length - historyOf(held).edits.length;
  return lead > 0 || (lead === 0 && sent.updatedAt === held.updatedAt && winsOver(sent, held));
}

/** The winner, with every note of the loser that it did not knowingly replace. */
function joined(winner: Visit, loser: Visit): Visit {
  const [won, lost] = [historyOf(winner), historyOf(loser)];
  const addedOnlyPhotos = knowsOf(loser, won.contentEdit) && !knowsOf(winner, lost.contentEdit);
  const [source, other] =
    addedOnlyPhotos && !winner.deleted && !loser.deleted ? [loser, winner] : [winner, loser];
  const content = {
    ...withAbsentKept(source, other),
    updatedAt: winner.updatedAt,
    history: historyOf(source),
  };
  return withHistory(winner.deleted ? tombstoneOf(content) : content, {
    edits: joinedEdits(winner, loser),
    ownEdit: won.ownEdit,
    displacedNotes: keptNotes(winner, loser),
    deletedPhotos: [...won.deletedPhotos, ...lost.deletedPhotos],
  });
}

/** The sent version, with what no edit may change taken from the held one. */
function withinEditRights(sent: Visit, held: Visit): Visit {
  return mapFields(sent, (field) =>
    // A tombstone has lost its fix, so the edit that brings the visit back supplies it.
    field.changedBy === 'sync' || isEditable(field, held)
      ? sent[field.name]
      : (held[field.name] ?? sent[field.name]),
  );
}

/** Its history names the edit by the stamp that was sent, so a repeated request is still recognised. */
const restamped = (sent: Visit, updatedAt: string): Visit => ({
  ...sent,
  history: historyOf(sent),
  updatedAt,
});

// Spread last: V8 is many times slower at adding properties to a copy.
function unwritten(version: Visit): StoredVisit {
  return { duplicate: false, dayKey: dayKeyOf(version), seq: UNWRITTEN, ...version, mergedInto: null };
}

/** What is stored in place of `held`; that same object if nothing changes. */
function successorOf(sent: SentVisit, held: StoredVisit, isFuture: boolean, facts: MergeFacts): StoredVisit {
  const isDuplicate = held.duplicate && held.dayKey !== null;
  const stated = Object.fromEntries(VISIT_FIELD_LIST.map(({ name }) => [name, held[name] ?? null])) as Visit;
  const rival = { ...stated, history: historyOf(held), deleted: held.deleted && !isDuplicate };
  const told = sent.history ? sent : withImpliedHistory(sent, rival, held.seq <= facts.seenSeq, isFuture);
  if (!told) return held;
  const clamped = knowsOf(rival, ownEditOf(told)) ? held.updatedAt : stampAfter(held.updatedAt, facts.now);
  const version = withinEditRights(isFuture ? restamped(told, clamped) : told, held);
  const result = replaces(version, rival) ? joined(version, rival) : joined(rival, version);

  // An app that sends `hasPhotos` cannot move them to another visit, so its duplicate comes back.
  const staysDuplicate = isDuplicate && !result.deleted && !sent.hasPhotos;
  if (isSameVersion(result, rival) && staysDuplicate === isDuplicate) return held;
  const { deleted, duplicate, mergedInto } = held;
  return { ...unwritten(result), ...(staysDuplicate && { deleted, duplicate, mergedInto }) };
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
    const version = sent.deleted ? tombstoneOf(sent) : sent;
    const isFuture = sent.updatedAt > horizon;
    const after = held
      ? successorOf(version, held, isFuture, facts)
      : unwritten(isFuture ? restamped(version, utcStamp(facts.now)) : version);
    const code = after !== held && refusalOf(after, held, facts);
    if (code) rejected.push({ id: sent.id, code });
    else if (after !== held) changes.set(sent.id, { sent, before, after });
    else if (before && !isSameVersion(before, sent)) upheld.add(before);
  }
  return {
    changes: [...changes.values()],
    upheld: [...upheld].filter(({ id }) => !changes.has(id)),
    rejected,
  };
}
