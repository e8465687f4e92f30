import type { Catalogue } from '@castles/core/catalogue';
import { isUsableFix, judgePresence } from '@castles/core/checkIn';
import type { Fix } from '@castles/core/models/fix';
import type { Monument } from '@castles/core/models/monument';
import { randomUUID } from 'expo-crypto';
import { useCatalogueIndex } from '@/data/catalogue/catalogue.service';
import { writeDiary } from '@/data/visits/changeVisit.service';
import { placeIdOf, readCheckInsOfDay, readPlaceIds } from '@/data/visits/diary/diaryStore';
import { addVisit, type LocalVisit } from '@/data/visits/visitStore';
import type { RecordedVisit } from '../types';

export const checkInAt = (
  monument: Monument,
  checkIns: readonly LocalVisit[],
  catalogue: Catalogue,
): LocalVisit | undefined =>
  checkIns.find(({ monumentId }) => placeIdOf(catalogue, monumentId) === monument.id);

/**
 * Saves a GPS visit, and resolves once it is on disk. It gives null, and saves nothing, if the fix does not
 * show the user at the monument now or if today's visit is there already.
 */
export async function recordVisit(monument: Monument, fix: Fix | undefined): Promise<RecordedVisit | null> {
  const now = new Date();
  if (!isUsableFix(fix, now.getTime()) || judgePresence(fix, monument).verdict !== 'here') return null;
  const catalogue = useCatalogueIndex.getState();
  const { lat, lon, accuracyM } = fix;

  return writeDiary(async (tx, owner) => {
    if (checkInAt(monument, await readCheckInsOfDay(tx, owner, now), catalogue)) return null;
    const places = await readPlaceIds(tx, owner, catalogue);
    const id = randomUUID();
    const visitedAt = now.toISOString();
    await addVisit(
      tx,
      owner,
      { id, monumentId: monument.id, visitedAt, method: 'gps', lat, lon, accuracyM },
      now,
    );
    const isNewPlace = !places.has(monument.id);
    return { id, monument, isNewPlace, placeCount: places.size + Number(isNewPlace) };
  });
}
