import { getMonument, type MonumentDetail, monumentDetailSchema } from '@castles/core/api/monument';
import type { Language } from '@castles/core/models/primitives';
import { callServer } from '@/data/session/callServer';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { currentOwner } from '@/data/session/sessionStore';

export interface SavedDetail {
  detail: MonumentDetail;
  savedAt: string;
}

/** The copy kept when this owner last opened the monument. One in an older version's format counts as none. */
export async function readSavedDetail(id: string): Promise<SavedDetail | null> {
  const row = await phoneDatabase.first<{ detail: string; savedAt: string }>(
    'SELECT detail, saved_at AS savedAt FROM saved_details WHERE owner = ? AND monument_id = ?',
    currentOwner(),
    id,
  );
  const detail = row && monumentDetailSchema.safeParse(JSON.parse(row.detail)).data;
  return detail ? { detail, savedAt: row.savedAt } : null;
}

/** Asks the server, and keeps the answer for when there is no signal. */
export async function fetchDetail(
  id: string,
  language: Language,
  isEntitled: boolean,
): Promise<MonumentDetail> {
  const owner = currentOwner();
  const detail = await callServer(getMonument, { params: { id }, query: { language } });
  if (owner !== currentOwner()) return detail;
  // A subscriber whose token was refused is served as a guest, and must not lose the full copy to that.
  const onConflict = isEntitled && !detail.isComplete ? 'IGNORE' : 'REPLACE';
  await phoneDatabase
    .run(
      `INSERT OR ${onConflict} INTO saved_details (owner, monument_id, detail, saved_at) VALUES (?, ?, ?, ?)`,
      owner,
      id,
      JSON.stringify(detail),
      new Date().toISOString(),
    )
    // A full disk is no reason to hide what has arrived.
    .catch(() => undefined);
  return detail;
}
