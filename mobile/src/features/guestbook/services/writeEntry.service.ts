import { createEntry, getOwnEntries } from '@castles/core/api/guestbook';
import { callServer } from '@/data/session/callServer';
import { CallFailure } from '@/services/api/failure';

export async function writeEntry(monumentId: string, visitId: string, text: string): Promise<void> {
  const params = { monumentId };
  try {
    await callServer(createEntry, { params, body: { visitId, text } });
  } catch (error) {
    if (!(error instanceof CallFailure && error.code === 'already_written')) throw error;
    // An earlier try may have arrived although its answer did not.
    const { entries } = await callServer(getOwnEntries, { params });
    if (!entries.some((entry) => entry.visitId === visitId && entry.text === text)) throw error;
  }
}
