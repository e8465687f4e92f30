import { PHOTO_LIMITS } from '@castles/core/api/media';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { visitPhotos } from '../../db/schema/media';
import { visits } from '../../db/schema/visits';
import { Refusal } from '../../http/errors';
import { recordDeletion } from '../deletions/recordDeletion';
import { lockHead } from '../sync/queries';
import { cleanJpeg } from './cleanJpeg';
import { dropPhotos, onePhoto, reviseAlbum, wasRemoved } from './queries';

type NewPhoto = Omit<typeof visitPhotos.$inferInsert, 'jpeg'>;

/** Sync takes the same lock, so a photo cannot slip in behind its visit's deletion, or past a limit. */
function withUserLocked(db: Database, userId: string, work: (tx: Database) => Promise<void>): Promise<void> {
  return db.transaction(async (tx) => {
    await lockHead(tx, userId);
    await work(tx);
  });
}

async function demandRoom(db: Database, userId: string, visitId: string): Promise<void> {
  const [{ ofAccount = 0, ofVisit = 0, bytes = 0 } = {}] = await db
    .select({
      ofAccount: sql<number>`count(*)::int`,
      ofVisit: sql<number>`(count(*) filter (where ${eq(visitPhotos.visitId, visitId)}))::int`,
      bytes: sql<number>`coalesce(sum(octet_length(${visitPhotos.jpeg})), 0)::float8`,
    })
    .from(visitPhotos)
    .where(eq(visitPhotos.userId, userId));
  const { perVisit, perAccount, bytesPerAccount } = PHOTO_LIMITS;
  if (ofVisit >= perVisit) throw new Refusal(409, 'visit_full', `A visit holds at most ${perVisit} photos`);
  if (ofAccount >= perAccount || bytes >= bytesPerAccount) {
    const message = `An account holds at most ${perAccount} photos, of ${bytesPerAccount} bytes in all`;
    throw new Refusal(409, 'account_full', message);
  }
}

/** The visit under which a photo is to be stored, or null if it is stored there already. */
async function findPlace(db: Database, { userId, id, visitId }: NewPhoto): Promise<string | null> {
  const [visit] = await db
    .select({ id: visits.id, deleted: visits.deleted, mergedInto: visits.mergedInto })
    .from(visits)
    .where(and(eq(visits.userId, userId), eq(visits.id, visitId)));
  const survivorId = visit?.deleted ? visit.mergedInto : visit?.id;
  if (!survivorId) {
    throw new Refusal(404, 'visit_not_found', 'No such visit; a photo is sent after its visit has synced');
  }
  const [stored] = await db
    .select({ visitId: visitPhotos.visitId })
    .from(visitPhotos)
    .where(onePhoto(userId, id));
  if (stored?.visitId === survivorId) return null;
  if (stored) throw new Refusal(409, 'id_taken', 'Another visit has a photo with this id');
  if (await wasRemoved(db, userId, id)) throw new Refusal(410, 'photo_deleted', 'This photo was deleted');
  await demandRoom(db, userId, survivorId);
  return survivorId;
}

/** Storing the same photo again changes nothing. */
export async function storePhoto(db: Database, photo: NewPhoto, upload: unknown): Promise<void> {
  // Asked before decoding, which is costly, and again under the lock.
  if (!(await findPlace(db, photo))) return;
  const jpeg = await cleanJpeg(upload);
  await withUserLocked(db, photo.userId, async (tx) => {
    const visitId = await findPlace(tx, photo);
    if (!visitId) return;
    await tx.insert(visitPhotos).values({ ...photo, visitId, jpeg });
    await reviseAlbum(tx, photo.userId);
  });
}

/** The deletion of a photo that the server lacks is remembered too: its upload may be late, or be sent again. */
export function removePhoto(db: Database, userId: string, id: string): Promise<void> {
  return withUserLocked(db, userId, async (tx) => {
    if (await wasRemoved(tx, userId, id)) return;
    await recordDeletion(tx, userId, 'photo', await dropPhotos(tx, userId, [id]));
    await reviseAlbum(tx, userId, id);
  });
}

/** Repeats deletions that a restored backup lacks. */
export async function deletePhotosAgain(
  { db }: ServerContext,
  userId: string,
  ids: unknown[],
): Promise<void> {
  for (const id of z.array(z.uuid()).parse(ids)) await removePhoto(db, userId, id);
}
