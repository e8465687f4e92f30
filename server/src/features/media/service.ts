import { PHOTO_LIMITS } from '@castles/core/api/media';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { visitPhotos } from '../../db/schema/media';
import { visits } from '../../db/schema/visits';
import { Refusal } from '../../http/errors';
import { onePhoto, reviseAlbum, wasRemoved } from './queries';

type NewPhoto = typeof visitPhotos.$inferInsert;

/** Sync takes the same lock, so a photo cannot slip in behind its visit's deletion, or past a limit. */
function withUserLocked(db: Database, userId: string, work: (tx: Database) => Promise<void>): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    await work(tx);
  });
}

async function demandRoom(tx: Database, { userId, visitId }: NewPhoto): Promise<void> {
  const [{ ofAccount = 0, ofVisit = 0 } = {}] = await tx
    .select({
      ofAccount: sql<number>`count(*)::int`,
      ofVisit: sql<number>`(count(*) filter (where ${eq(visitPhotos.visitId, visitId)}))::int`,
    })
    .from(visitPhotos)
    .where(eq(visitPhotos.userId, userId));
  if (ofVisit >= PHOTO_LIMITS.perVisit) {
    throw new Refusal(409, 'visit_full', `A visit holds at most ${PHOTO_LIMITS.perVisit} photos`);
  }
  if (ofAccount >= PHOTO_LIMITS.perAccount) {
    throw new Refusal(409, 'account_full', `An account holds at most ${PHOTO_LIMITS.perAccount} photos`);
  }
}

/** Storing the same photo again changes nothing. */
export function storePhoto(db: Database, photo: NewPhoto): Promise<void> {
  const { userId, id, visitId } = photo;
  return withUserLocked(db, userId, async (tx) => {
    const inDiary = and(eq(visits.userId, userId), eq(visits.id, visitId), eq(visits.deleted, false));
    if ((await tx.$count(visits, inDiary)) === 0) {
      throw new Refusal(404, 'visit_not_found', 'No such visit; a photo is sent after its visit has synced');
    }
    const [stored] = await tx
      .select({ visitId: visitPhotos.visitId })
      .from(visitPhotos)
      .where(onePhoto(userId, id));
    if (stored?.visitId === visitId.toLowerCase()) return;
    if (stored) throw new Refusal(409, 'id_taken', 'Another visit has a photo with this id');
    if (await wasRemoved(tx, userId, id)) throw new Refusal(410, 'photo_deleted', 'This photo was deleted');
    await demandRoom(tx, photo);
    await tx.insert(visitPhotos).values(photo);
    await reviseAlbum(tx, userId);
  });
}

export function removePhoto(db: Database, userId: string, id: string): Promise<void> {
  return withUserLocked(db, userId, async (tx) => {
    const removed = await tx
      .delete(visitPhotos)
      .where(onePhoto(userId, id))
      .returning({ id: visitPhotos.id });
    if (removed.length > 0) await reviseAlbum(tx, userId, id);
  });
}
