import type { HeldDiary } from '@castles/core/transfer/archive/planRestore';
import { readListContents } from '@/data/lists/listStore';
import { readPhotos } from '@/data/photos/photoStore';
import type { Owner } from '@/data/session/owner';
import { countRows } from '@/data/sync/recordKind';
import { readVisits } from '@/data/visits/visitStore';
import type { SqlDatabase } from '@/services/database/sqlDatabase';

/** All that an export takes out and an import is checked against, as of one moment. Visits are oldest first. */
export function readWholeDiary(db: SqlDatabase, owner: Owner): Promise<HeldDiary> {
  return db.transaction(async (tx) => {
    const photoIdsByVisit = new Map<string, string[]>();
    for (const { id, visitId } of await readPhotos(tx, owner, 'true'))
      photoIdsByVisit.set(visitId, [...(photoIdsByVisit.get(visitId) ?? []), id]);
    const deleted = await tx.all<{ id: string }>(
      'SELECT id FROM visits WHERE owner = ? AND deleted = 1',
      owner,
    );
    return {
      visits: await readVisits(tx, owner, 'ORDER BY visited_at, id'),
      deletedVisitIds: new Set(deleted.map(({ id }) => id)),
      photoIdsByVisit,
      lists: await readListContents(tx, owner),
    };
  });
}

export interface DiarySize extends Pick<HeldDiary, 'lists'> {
  visits: number;
  photos: number;
}

export async function readDiarySize(db: SqlDatabase, owner: Owner): Promise<DiarySize> {
  return {
    visits: await countRows(db, 'visits', owner, 'deleted = 0'),
    photos: await countRows(db, 'visit_photos', owner, 'deleted = 0'),
    lists: await readListContents(db, owner),
  };
}
