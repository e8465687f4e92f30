/** What a user can do to a visit. Each gives the next version, or the same object if nothing changes. */
import type { FieldsChangedBy, Visit, VisitHistory, WrittenNote } from '../models/visit';
import { historyOf, notesOf, withHistory } from './history';
import { isEditable, isSameVersion, mapFields, stampAfter, tombstoneOf, utcStamp } from './versions';

export type NewVisit = Omit<Visit, 'createdAt' | FieldsChangedBy<'sync'>>;
export type VisitChange = Partial<Pick<Visit, FieldsChangedBy<'anyEdit' | 'manualEdit'>>>;

/** It starts with its stamp, by which alone an app that keeps no history knows it. */
const newEditId = (stamp: string): string => `${stamp}~${Math.random().toString(36).slice(2, 8)}`;

function nextVersion(
  before: Visit,
  content: Visit,
  now: Date,
  historyChange: (editId: string) => Partial<VisitHistory>,
): Visit {
  const history = historyOf(before);
  const updatedAt = stampAfter(before.updatedAt, now);
  const editId = newEditId(updatedAt);
  const noteEdit = (content.note ?? null) === (before.note ?? null) ? history.noteEdit : editId;
  const edits = [...history.edits, editId];
  return withHistory(
    { ...content, updatedAt, history },
    { edits, ownEdit: editId, noteEdit, ...historyChange(editId) },
  );
}

export function firstVersion(visit: NewVisit, now: Date): Visit {
  const stamp = utcStamp(now);
  const times = { visitedAt: utcStamp(visit.visitedAt), createdAt: stamp, updatedAt: stamp };
  return { ...visit, ...times, deleted: false, history: null, mergedInto: null };
}

/** `shownNote` is the note that the user saw. One that has arrived since is displaced, and not replaced. */
export function edited(visit: Visit, change: VisitChange, now: Date, shownNote = visit.note): Visit {
  const wanted: Partial<Visit> = { ...change, visitedAt: utcStamp(change.visitedAt ?? visit.visitedAt) };
  const content = mapFields(visit, (field) => {
    const { name, describes } = field;
    if (!isEditable(field, visit)) return visit[name];
    if (wanted[name] !== undefined) return wanted[name];
    return describes && (wanted[describes] ?? visit[describes]) !== visit[describes] ? null : visit[name];
  });
  // An edit that changes nothing must not overrule a real one from another device.
  if (isSameVersion(content, visit)) return visit;
  const wasShown = (shownNote ?? '') === (visit.note ?? '');
  const displacedNotes = wasShown ? historyOf(visit).displacedNotes : notesOf(visit);
  return nextVersion(visit, content, now, (contentEdit) => ({ contentEdit, displacedNotes }));
}

export function deleted(visit: Visit, shownPhotoIds: string[], now: Date): Visit {
  return nextVersion(visit, tombstoneOf(visit), now, (contentEdit) => ({
    contentEdit,
    displacedNotes: [],
    deletedPhotos: shownPhotoIds,
  }));
}

/** It wins against an earlier deletion, and overrules no other edit. */
export const withPhotoAdded = (visit: Visit, now: Date): Visit => nextVersion(visit, visit, now, () => ({}));

export function addedAgain(tombstone: Visit, visit: NewVisit, now: Date): Visit {
  const content = { ...firstVersion(visit, now), createdAt: tombstone.createdAt };
  return nextVersion(tombstone, content, now, (contentEdit) => ({ contentEdit }));
}

/** Brings a deleted visit back, and makes a displaced note its note. The note that it had is displaced in turn. */
export function takenBack(visit: Visit, note: WrittenNote | undefined, now: Date): Visit {
  const content = { ...visit, deleted: false, note: note?.text ?? visit.note };
  return nextVersion(visit, content, now, (contentEdit) => ({ contentEdit, displacedNotes: notesOf(visit) }));
}

/** This is no edit, so it overrules nothing that another device did. */
export function withNotesDropped(visit: Visit, dropped: readonly WrittenNote[]): Visit {
  const displacedNotes = historyOf(visit).displacedNotes.filter(
    ({ editId }) => !dropped.some((note) => note.editId === editId),
  );
  return withHistory(visit, { displacedNotes });
}

/** Keeps text from another copy of the visit, for the user to choose. */
export function withNoteDisplaced(visit: Visit, text: string, now: Date): Visit {
  if (text === visit.note) return visit;
  const { displacedNotes } = historyOf(visit);
  return nextVersion(visit, visit, now, (editId) => ({
    displacedNotes: [...displacedNotes, { editId, text }],
  }));
}
