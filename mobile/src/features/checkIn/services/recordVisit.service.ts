import { isUsableFix, judgePresence } from '@castles/core/checkIn';
import { nearestFirst } from '@castles/core/geo';
import type { Fix } from '@castles/core/models/fix';
import type { Monument } from '@castles/core/models/monument';
import { pragueDay } from '@castles/core/pragueTime';
import { randomUUID } from 'expo-crypto';
import { useCatalogueIndex } from '@/data/catalogue/catalogue.service';
import { trustedNow } from '@/data/sync/trustedTime';
import { writeDiary } from '@/data/visits/changeVisit.service';
import { checkInAt, readCheckInsOfDay } from '@/data/visits/diary/diaryStore';
import { placesOf, readMeaning, readTotals } from '@/data/visits/diary/placeStore';
import { addVisit } from '@/data/visits/visitStore';
import type { RecordedVisit } from '../types';

/** Most places have a neighbour within it, which spares sorting the whole catalogue. */
const CLOSE_BY_M = 10_000;

function nearestOf(places: readonly Monument[], here: Monument): Monument | undefined {
  return (nearestFirst(places, here, CLOSE_BY_M)[0] ?? nearestFirst(places, here)[0])?.place;
}

/**
 * Saves a GPS visit, and resolves once it is on disk. It gives null, and saves nothing, if the fix does not
 * show the user at the monument now or if today's visit is there already.
 */
export async function recordVisit(monument: Monument, fix: Fix | undefined): Promise<RecordedVisit | null> {
  if (!isUsableFix(fix, Date.now()) || judgePresence(fix, monument).verdict !== 'here') return null;
  const catalogue = useCatalogueIndex.getState();
  const now = trustedNow();
  const { lat, lon, accuracyM } = fix;
  const visit = { id: randomUUID(), monumentId: monument.id, visitedAt: now.toISOString() };

  return writeDiary(async (tx, owner) => {
    if (checkInAt(monument.id, await readCheckInsOfDay(tx, owner, pragueDay(now)), catalogue)) return null;
    await addVisit(tx, owner, { ...visit, method: 'gps', lat, lon, accuracyM }, now);
    const visited = placesOf((await readTotals(tx, owner)).monumentIds, catalogue);
    return {
      id: visit.id,
      monument,
      visitedAt: visit.visitedAt,
      meaning: await readMeaning(tx, owner, visit, catalogue),
      placeCount: visited.size,
      next: nearestOf(
        catalogue.monuments.filter(({ id }) => !visited.has(id)),
        monument,
      ),
    };
  });
}
