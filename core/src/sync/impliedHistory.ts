/** An app from before visits had a history sends none. This works out what it would have sent. */
import { HOUR_MS } from '../durations';
import type { Visit } from '../models/visit';
import { historyOf, historyOfOneEdit, joinedEdits, ownEditOf, withHistory } from './history';
import { winsOver } from './versions';

/** Stamps from the future that are this close are taken to come from one clock, and so to be in order. */
const SAME_CLOCK_MS = HOUR_MS;

/** Whether a request with a stamp from the future was overtaken by a later one from the same clock. */
function wasOvertaken({ updatedAt }: Visit, held: Visit): boolean {
  return historyOf(held).edits.some((editId) => {
    const leadMs = Date.parse(editId) - Date.parse(updatedAt);
    return editId.endsWith('Z') && leadMs > 0 && (leadMs < SAME_CLOCK_MS || editId === ownEditOf(held));
  });
}

/** The sent version with a history, or null if it is an old request that a later one has replaced. */
export function withImpliedHistory(
  sent: Visit,
  held: Visit,
  hasPulledHeld: boolean,
  isFuture: boolean,
): Visit | null {
  const { edits, noteEdit, displacedNotes } = historyOf(held);
  const isFirst = sent.updatedAt === held.createdAt;
  const known = isFirst ? sent.id : edits.find((editId) => editId.startsWith(sent.updatedAt));
  const version = { ...sent, history: historyOfOneEdit(sent.id, known ?? sent.updatedAt) };
  if (known) return version;

  // A copy from an exported diary was not made from the held version, whatever its sender has pulled.
  const hasSeenHeld = hasPulledHeld && sent.createdAt === held.createdAt;
  if (!hasSeenHeld && isFuture && wasOvertaken(sent, held)) return null;
  const isBuiltOnHeld = hasSeenHeld && (isFuture || winsOver(sent, held));
  const hasSameNote = sent.note === undefined || sent.note === held.note;
  return withHistory(version, {
    ...(hasSameNote && { noteEdit }),
    // It cannot show displaced notes, so it has dropped none.
    ...(isBuiltOnHeld && { edits: joinedEdits(held, version), displacedNotes }),
  });
}
