import { getMonument, type MonumentDetail } from '@castles/core/api/monument';
import type { Language } from '@castles/core/models/primitives';
import { mayNow } from '@/data/plan/planState';
import { callServer } from '@/data/session/callServer';
import { currentOwner } from '@/data/session/sessionStore';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { logError } from '@/services/errors/logError';
import { saveDetail } from './detailStore';

/** Asks the server, and keeps the answer for when there is no signal. */
export async function fetchDetail(id: string, language: Language): Promise<MonumentDetail> {
  const owner = currentOwner();
  const detail = await callServer(getMonument, { params: { id }, query: { language } });
  // A subscriber whose token was refused is served as a guest, and must not lose the full copy to that.
  const isShortChanged = !detail.isComplete && mayNow('gettingThere');
  if (owner === currentOwner() && !isShortChanged) {
    // A full disk is no reason to hide what has arrived.
    await saveDetail(phoneDatabase, owner, id, { detail, language }).catch((error: unknown) =>
      logError('saving a monument', error),
    );
  }
  return detail;
}
