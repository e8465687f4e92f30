/** One monument on one Prague day is one GPS visit, however many phones recorded it. */
import type { SentVisit } from '../api/sync';
import type { Visit } from '../models/visit';
import {
  historyOf,
  joinedEdits,
  keptNotes,
  knowsOf,
  ownEditOf,
  notesOf,
  wasBuiltOn,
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

/** A duplicate is deleted with the visit that it was merged into, unless it is later and its deleter never saw it. */
function goesWith(visit: StoredVisit, tombstone: StoredVisit): boolean {
  const wasMerged = knowsOf(tombstone, ownEditOf(visit)) || (visit.duplicate && !visit.mergedInto);
  return wasMerged && (visit.updatedAt <= tombstone.updatedAt || wasBuiltOn(tombstone, ownEditOf(visit)));
}

function deletedWith(visit: StoredVisit, tombstone: StoredVisit): StoredVisit {
  const history = historyOf(visit);
  const updatedAt = stampAfter(visit.updatedAt, tombstone.updatedAt);
  const ownEdit = `${updatedAt}+${visit.id.slice(0, 8)}`;
  return withHistory(
    { ...tombstoneOf(visit), history, updatedAt, duplicate: false, mergedInto: null },
    { edits: [...history.edits, ownEdit], ownEdit, displacedNotes: notesOf(visit) },
  );
}

/** All the visits of one day as they should be, in the order in which phones must learn of them. */
function settleDay(visits: StoredVisit[], changes: Change[]): StoredVisit[] {
  const tombstones = visits.filter(isTombstone);
  const gone = [...tombstones];
  const remaining = visits.filter((visit) => {
    const deletion = tombstones.find((tombstone) => !isTombstone(visit) && goesWith(visit, tombstone));
    if (deletion) gone.unshift(deletedWith(visit, deletion));
    return !deletion && !isTombstone(visit);
  });

  // A visit that is in the diary already stays, and so does one whose app cannot move its photos.
  const sentOf = ({ id }: StoredVisit): SentVisit | undefined =>
    changes.find(({ sent }) => sent.id === id)?.sent;
  const live = remaining.filter(isInDiary);
  const kept = live.find((visit) => !sentOf(visit)) ?? live[0] ?? remaining[0];
  const duplicates = remaining.filter(
    (visit) => visit !== kept && (visit.duplicate || (sentOf(visit) && !sentOf(visit)?.hasPhotos)),
  );
  const merged = duplicates.map((visit) => ({
    ...visit,
    deleted: true,
    duplicate: true,
    mergedInto: kept?.id,
  }));
  let survivor =
    kept && duplicates.reduce(withNotesOf, { ...kept, deleted: false, duplicate: false, mergedInto: null });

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
export function settleDays(changes: readonly Change[], stored: readonly StoredVisit[]): StoredVisit[] {
  const written = new Map(changes.map(({ after }) => [after.id, after]));
  const visits = [...stored.filter(({ id }) => !written.has(id)), ...written.values()];
  const crowded = [...groupByDay(visits, ({ dayKey }) => dayKey)].filter(([, ofDay]) => ofDay.length > 1);
  const changesByDay = groupByDay(crowded.length > 0 ? changes : [], dayOf);

  for (const [day, ofDay] of crowded) {
    const dayChanges = changesByDay.get(day);
    for (const visit of dayChanges ? settleDay(ofDay, dayChanges) : []) {
      const isUnchanged = ofDay.some((before) => isSameVersion(before, visit));
      if (written.delete(visit.id) || !isUnchanged) written.set(visit.id, { ...visit, seq: UNWRITTEN });
    }
  }
  return [...written.values()];
}
