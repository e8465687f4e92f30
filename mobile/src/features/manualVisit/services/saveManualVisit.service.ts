import type { VisitDate } from '@castles/core/visitDate';
import { randomUUID } from 'expo-crypto';
import { deleteDraft } from '@/data/drafts/draftStore';
import { addPhotos } from '@/data/photos/photoStore';
import { trustedNow } from '@/data/sync/trustedTime';
import { writeDiary } from '@/data/visits/changeVisit.service';
import { storedNote } from '@/data/visits/note';
import { addVisits, editVisit } from '@/data/visits/visitStore';
import type { ManualVisitValues } from '../types';

/**
 * Gives the ids of the saved visits. They, their photos and the end of their draft commit together, so that a crash
 * neither loses them nor offers them a second time. With `editedId`, that visit gets the monument and the date.
 */
export function saveManualVisits(
  values: ManualVisitValues,
  date: VisitDate,
  editedId?: string,
): Promise<string[]> {
  const now = trustedNow();
  return writeDiary(async (tx, owner) => {
    await deleteDraft(tx, owner, { kind: 'manualVisit', visitId: editedId ?? '' });
    if (editedId) {
      await editVisit(tx, owner, editedId, { ...date, monumentId: values.monumentIds[0] }, now);
      return [editedId];
    }
    const shared = { ...date, method: 'manual', note: storedNote(values.note) } as const;
    const visits = values.monumentIds.map((monumentId) => ({ ...shared, id: randomUUID(), monumentId }));
    await addVisits(tx, owner, visits, now);
    await addPhotos(tx, owner, visits[0]!.id, values.photoIds, now);
    return visits.map(({ id }) => id);
  });
}
