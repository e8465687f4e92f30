/** One monument on one Prague day is one GPS visit, however many phones recorded it. */
import type { Visit } from '../models/visit';
import {
  historyOf,
  joinedEdits,
  keptNotes,
  knowsOf,
  lastEditOf,
  notesOf,
  withHistory,
  withNotesForgotten,
} from './history';
import type { Change } from './merge';
import { isTombstone, type StoredVisit, UNWRITTEN } from './storedVisit';
import { isSameVersion, stampAfter, tombstoneOf } from './versions';

const isInDiary = (visit: StoredVisit | undefined): boolean => visit !== undefined && !visit.deleted;

/** The day to be settled again after a change. An edit to a visit that stays in the diary has none. */
const dayOf = ({ before, after }: Change): string | null =>
  isInDiary(before) && isInDiary(after) ? null : after.dayKey;

export function daysAffectedBy(changes: readonly Change[]): string[] {
  return [...new Set(changes.map(dayOf))].filter((day) => day !== null);
}

/** `survivor` with the notes of `other`. It keeps its own note, or takes the other's; any further one is displaced. */
function withNotesOf(survivor: StoredVisit, other: StoredVisit): StoredVisit {
  const notes = keptNotes(survivor, other);
  const ownNoteOf = (visit: Visit): typeof notes => notes.filter(({ text }) => text === visit.note);
  const [note] = [...ownNoteOf(survivor), ...ownNoteOf(other)];
  const isTakenOver = note && note.text !== survivor.note;
  return withHistory(
    { ...survivor, note: note?.text ?? null },
    {
      edits: joinedEdits(survivor, other),
      displacedNotes: notes,
      ...(isTakenOver && { noteEdit: note.editId, contentEdit: note.editId }),
    },
  );
}

/** A change that the server makes as a consequence of a deletion. */
function withServerEdit(visit: StoredVisit, updatedAt: string): StoredVisit {
  const history = historyOf(visit);
  const editId = `${updatedAt}+${visit.id.slice(0, 8)}`;
  return withHistory({ ...visit, history, updatedAt }, { edits: [...history.edits, editId] });
}

function deletedWith(visit: StoredVisit, tombstone: StoredVisit): StoredVisit {
  const gone = withHistory(tombstoneOf(visit), { displacedNotes: notesOf(visit) });
  const updatedAt = stampAfter(visit.updatedAt, tombstone.updatedAt);
  return withServerEdit({ ...gone, duplicate: false, mergedInto: null }, updatedAt);
}

/** A duplicate that was recorded after the day's visit was deleted, unknown to the deleter, was never a duplicate. */
function heirAmong(duplicates: StoredVisit[], changes: Change[], seenSeq: number): StoredVisit | undefined {
  const deletions = changes.filter(({ sent, after }) => sent.deleted && isTombstone(after));
  const heir = duplicates.find((visit) =>
    deletions.every(({ sent, after }) => {
      const wasKnown = sent.history ? knowsOf(sent, lastEditOf(visit)) : visit.seq <= seenSeq;
      return !wasKnown && after.updatedAt < visit.updatedAt;
    }),
  );
  if (!heir) return undefined;
  const returned = { ...heir, deleted: false, duplicate: false, mergedInto: null };
  return withServerEdit(returned, stampAfter(heir.updatedAt, heir.updatedAt));
}

/** All the visits of one day as they should be. Those that are to be written first come first. */
function settleDay(visits: StoredVisit[], changes: Change[], seenSeq: number): StoredVisit[] {
  const tombstones = visits.filter(isTombstone);
  const deleterOf = (visit: StoredVisit): StoredVisit | undefined =>
    tombstones.find((tombstone) => knowsOf(tombstone, lastEditOf(visit)));
  // A visit that is in the diary already stays, and so does one whose app cannot move its photos.
  const mayBeMerged = ({ id, duplicate }: StoredVisit): boolean =>
    duplicate || changes.some(({ sent }) => sent.id === id && !sent.hasPhotos);

  const isArrival = ({ id }: StoredVisit): boolean => changes.some(({ sent }) => sent.id === id);
  const live = visits.filter((visit) => isInDiary(visit) && !deleterOf(visit));
  const duplicates = visits.filter(({ duplicate }) => duplicate);
  let survivor =
    live.find((visit) => !isArrival(visit)) ?? live[0] ?? heirAmong(duplicates, changes, seenSeq);

  const merged: StoredVisit[] = [];
  const gone = [...tombstones];
  for (const visit of visits) {
    if (isTombstone(visit) || visit.id === survivor?.id) continue;
    const deleter = deleterOf(visit) ?? (survivor ? undefined : tombstones[0]);
    if (deleter) gone.unshift(deletedWith(visit, deleter));
    else if (survivor && mayBeMerged(visit)) {
      survivor = withNotesOf(survivor, visit);
      merged.push({ ...visit, deleted: true, duplicate: true, mergedInto: survivor.id });
    }
  }

  // A displaced note is shown once: on the day's visit, or else on one of its tombstones.
  for (const [place, tombstone] of gone.entries()) {
    const keepers = gone.filter((other) => other !== tombstone && knowsOf(other, tombstone.id));
    if (survivor && (knowsOf(survivor, tombstone.id) || knowsOf(tombstone, survivor.id))) {
      survivor = withNotesOf(survivor, tombstone);
      keepers.push(survivor);
    }
    gone[place] = withNotesForgotten(tombstone, (editId) =>
      keepers.some((keeper) => knowsOf(keeper, editId)),
    );
  }
  return [...(survivor ? [survivor] : []), ...merged, ...gone.reverse()];
}

function groupByDay<Item>(items: Iterable<Item>, day: (item: Item) => string | null): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = day(item);
    if (key !== null && !groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** Gives all that is to be written. `stored` holds the visits of `daysAffectedBy(changes)`. */
export function settleDays(
  changes: readonly Change[],
  stored: readonly StoredVisit[],
  seenSeq: number,
): StoredVisit[] {
  const written = new Map(changes.map(({ after }) => [after.id, after]));
  const visits = [...stored.filter(({ id }) => !written.has(id)), ...written.values()];
  const crowded = [...groupByDay(visits, ({ dayKey }) => dayKey)].filter(([, ofDay]) => ofDay.length > 1);
  const changesByDay = groupByDay(crowded.length > 0 ? changes : [], dayOf);

  for (const [day, ofDay] of crowded) {
    const dayChanges = changesByDay.get(day);
    for (const visit of dayChanges ? settleDay(ofDay, dayChanges, seenSeq) : []) {
      const isUnchanged = ofDay.some((before) => isSameVersion(before, visit));
      if (written.delete(visit.id) || !isUnchanged) written.set(visit.id, { ...visit, seq: UNWRITTEN });
    }
  }
  return [...written.values()];
}
