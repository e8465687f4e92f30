import { writeDiary } from '@/data/visits/changeVisit.service';
import { storedNote } from '@/data/visits/note';
import { addVisit, editVisit } from '@/data/visits/visitStore';
import { addPhotos } from '@/data/photos/photoStore';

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
