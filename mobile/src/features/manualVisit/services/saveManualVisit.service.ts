import { writeDiary } from '../../diary/services/changeVisit.service';
import { storedNote } from '../../diary/services/note';
import { addVisit, editVisit } from '../../sync/services/visitStore';
import { addPhotos } from '../../visitPhotos/services/photoStore';

interface PlaceAndTime {
  id: string;
  monumentId: string;
  visitedAt: string;
}

/** The visit and its photos are saved together, or not at all. */
export function addManualVisit(visit: PlaceAndTime, note: string, photoIds: string[]): Promise<void> {
  const now = new Date();
  return writeDiary(async (tx, owner) => {
    await addVisit(tx, owner, { ...visit, method: 'manual', note: storedNote(note) }, now);
    await addPhotos(tx, owner, visit.id, photoIds, now);
  });
}

export async function moveManualVisit({ id, ...change }: PlaceAndTime): Promise<void> {
  await writeDiary((tx, owner) => editVisit(tx, owner, id, change, new Date()));
}
