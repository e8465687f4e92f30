/**
 * Each version of a visit lists the edits that it knows of, and each note names the edit that wrote it. A version
 * that knows of a note and lacks it has had it replaced or dropped by the user. Any other note must be kept.
 */
import { HISTORY_LIMITS, type Visit, type VisitHistory, type WrittenNote } from '../models/visit';

/** The history of a version that one edit made from the visit as first saved, whose edit is named by its id. */
export function historyOfOneEdit(visitId: string, editId: string): VisitHistory {
  const edits = [...new Set([visitId, editId])];
  return {
    edits,
    ownEdit: editId,
    contentEdit: editId,
    noteEdit: editId,
    displacedNotes: [],
    deletedPhotos: [],
  };
}

/** An edit by an app that keeps no history is named by its stamp. */
export function historyOf({ id, history, createdAt, updatedAt }: Visit): VisitHistory {
  return history ?? historyOfOneEdit(id, updatedAt === createdAt ? id : updatedAt);
}

export const ownEditOf = (visit: Visit): string => historyOf(visit).ownEdit;

export const knowsOf = (visit: Visit, editId: string): boolean => historyOf(visit).edits.includes(editId);

/** Whether the user who made this version had that edit before them. */
export function wasBuiltOn(visit: Visit, editId: string): boolean {
  const { edits, ownEdit } = historyOf(visit);
  return edits.slice(0, edits.indexOf(ownEdit)).includes(editId);
}

/** Its own note first, and then the displaced ones. */
export function notesOf(visit: Visit): WrittenNote[] {
  const { noteEdit, displacedNotes } = historyOf(visit);
  return visit.note ? [{ editId: noteEdit, text: visit.note }, ...displacedNotes] : displacedNotes;
}

/** The notes of two versions that neither has replaced or dropped, with those of `one` first. */
export function keptNotes(one: Visit, other: Visit): WrittenNote[] {
  const sparedBy = (judge: Visit, notes: WrittenNote[]): WrittenNote[] =>
    notes.filter(
      ({ editId }) => !knowsOf(judge, editId) || notesOf(judge).some((note) => note.editId === editId),
    );
  return [...sparedBy(other, notesOf(one)), ...sparedBy(one, notesOf(other))];
}

export function joinedEdits(first: Visit, second: Visit): string[] {
  return [...new Set([...historyOf(first).edits, ...historyOf(second).edits])];
}

/** Changes a visit's history, within its limits, and so that no text is shown twice. */
export function withHistory<V extends Visit>(visit: V, change: Partial<VisitHistory>): V {
  const before = historyOf(visit);
  const { edits, ownEdit, contentEdit, noteEdit, displacedNotes, deletedPhotos } = { ...before, ...change };
  const shown = displacedNotes
    .filter(({ text }, place) => displacedNotes.findIndex((note) => note.text === text) === place)
    .filter(({ text }) => text !== visit.note)
    .slice(0, HISTORY_LIMITS.displacedNotes);
  // The oldest edits are forgotten first, but never one by which a note is known.
  const needed = [
    visit.id,
    ownEdit,
    contentEdit,
    noteEdit,
    before.noteEdit,
    ...shown.map(({ editId }) => editId),
  ];
  let surplus = edits.length - HISTORY_LIMITS.edits;
  const history: VisitHistory = {
    edits: edits.filter((editId) => needed.includes(editId) || surplus-- <= 0),
    ownEdit,
    contentEdit,
    noteEdit,
    displacedNotes: shown,
    deletedPhotos: visit.deleted ? [...new Set(deletedPhotos)].slice(0, HISTORY_LIMITS.deletedPhotos) : [],
  };
  return { ...visit, history };
}

/** Takes displaced notes out as if the visit had never heard of them, so that they do not count as dropped. */
export function withNotesForgotten<V extends Visit>(visit: V, isForgotten: (editId: string) => boolean): V {
  const { edits, displacedNotes } = historyOf(visit);
  const forgotten = displacedNotes.map(({ editId }) => editId).filter(isForgotten);
  if (forgotten.length === 0) return visit;
  return withHistory(visit, {
    edits: edits.filter((editId) => !forgotten.includes(editId) || editId === ownEditOf(visit)),
    displacedNotes: displacedNotes.filter(({ editId }) => !forgotten.includes(editId)),
  });
}
