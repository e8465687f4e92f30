/** A note or photo is displaced when a change from a phone that had not seen it won. The user decides its fate. */
import type { Visit, WrittenNote } from '@castles/core/models/visit';
import { takenBack, withNotesDropped } from '@castles/core/sync/edits';
import { markPhotoDeleted } from '@/data/photos/photoStore';
import type { Owner } from '@/data/session/owner';
import type { Sql } from '@/services/database/sqlDatabase';
import { putVisits, selectVisitsById } from './visitRows';
import { survivingVisitId } from './visitStore';

export interface Displaced {
  /** It may be deleted. */
  visit: Visit;
  notes: WrittenNote[];
  photoIds: string[];
}

export async function readDisplaced(db: Sql, owner: Owner): Promise<Displaced[]> {
  const found = await db.all<{ visitId: string; photoId: string | null }>(
    `SELECT id AS visitId, NULL AS photoId FROM visits INDEXED BY visits_displaced
     WHERE owner = ? AND history ->> '$.displacedNotes[0]' IS NOT NULL
     UNION ALL
     SELECT visit_id, p.id FROM visit_photos p CROSS JOIN visits v ON v.owner = p.owner AND v.id = visit_id
     WHERE p.owner = ? AND p.deleted = 0 AND v.deleted = 1`,
    owner,
    owner,
  );
  if (found.length === 0) return [];
  const visits = await selectVisitsById(
    db,
    owner,
    found.map(({ visitId }) => visitId),
  );
  return visits
    .filter(({ mergedInto }) => !mergedInto)
    .map((visit) => ({
      visit,
      notes: visit.history?.displacedNotes ?? [],
      photoIds: found.flatMap(({ visitId, photoId }) => (visitId === visit.id && photoId) || []),
    }));
}

async function reviseAnyVisit(
  tx: Sql,
  owner: Owner,
  id: string,
  revise: (visit: Visit) => Visit,
): Promise<void> {
  const visits = await selectVisitsById(tx, owner, [await survivingVisitId(tx, owner, id)]);
  await putVisits(tx, owner, visits.map(revise), 'pending');
}

/** The first of `notes` becomes the visit's note, and a deleted visit returns with its photos. */
export function takeBackDisplaced(
  tx: Sql,
  owner: Owner,
  { visit, notes }: Displaced,
  now: Date,
): Promise<void> {
  return reviseAnyVisit(tx, owner, visit.id, (stored) => takenBack(stored, notes[0], now));
}

/** Drops exactly what the user was shown, and nothing that has been displaced since. */
export async function dropDisplaced(
  tx: Sql,
  owner: Owner,
  { visit, notes, photoIds }: Displaced,
): Promise<void> {
  if (notes.length > 0)
    await reviseAnyVisit(tx, owner, visit.id, (stored) => withNotesDropped(stored, notes));
  for (const id of photoIds) await markPhotoDeleted(tx, owner, id);
}
