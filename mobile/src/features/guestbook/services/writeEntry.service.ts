import { createEntry, EntryRefusal, getEntryOfVisit } from '@castles/core/api/guestbook';
import { callServer } from '@/data/session/callServer';
import { CallFailure } from '@/services/api/failure';

export async function writeEntry(monumentId: string, visitId: string, text: string): Promise<void> {
  try {
    await callServer(createEntry, { params: { monumentId }, body: { visitId, text } });
  } catch (error) {
    if (!(error instanceof CallFailure && error.code === EntryRefusal.alreadyWritten)) throw error;
    // An earlier try may have arrived although its answer did not.
    const { entry } = await callServer(getEntryOfVisit, { params: { visitId } });
    if (entry?.text !== text) throw error;
  }
}
