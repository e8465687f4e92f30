import { randomUUID } from 'node:crypto';
import { type Album, PHOTO_LIMITS } from '@castles/core/api/media';
import { and, arrayContains, eq, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';
import { eachOf } from '../../db/arrayParameter';
import type { Database } from '../../db/database';
import { albums, visitPhotos } from '../../db/schema/media';
import { visits } from '../../db/schema/visits';

const NO_ALBUM = 'none';

export const remoteKeyOf = (photoId: string): string => `media/${photoId}`;

export const onePhoto = (userId: string, id: string): SQL | undefined =>
  and(eq(visitPhotos.userId, userId), eq(visitPhotos.id, id));

/** Tells the user's phones that their photos changed, and which one was deleted if any was. */
export async function reviseAlbum(tx: Database, userId: string, removedId?: string): Promise<void> {
  const removedIds = sql`(array_prepend(${removedId}::uuid, ${albums.removedIds}))[1:${PHOTO_LIMITS.perAccount}::int]`;
  await tx
    .insert(albums)
    .values({ userId, removedIds: removedId ? [removedId] : [] })
    .onConflictDoUpdate({
      target: albums.userId,
      set: { revision: randomUUID(), ...(removedId && { removedIds }) },
    });
}

export async function readRevision(db: Database, userId: string): Promise<string> {
  const [album] = await db
    .select({ revision: albums.revision })
    .from(albums)
    .where(eq(albums.userId, userId));
  return album?.revision ?? NO_ALBUM;
}

export async function wasRemoved(db: Database, userId: string, id: string): Promise<boolean> {
  return (
    (await db.$count(albums, and(eq(albums.userId, userId), arrayContains(albums.removedIds, [id])))) > 0
  );
}

async function readRemovedIds(db: Database, userId: string): Promise<string[]> {
  const [album] = await db.select({ ids: albums.removedIds }).from(albums).where(eq(albums.userId, userId));
  return album?.ids ?? [];
}

export async function readAlbum(db: Database, userId: string): Promise<Album> {
  const rows = await db
    .select({ id: visitPhotos.id, visitId: visitPhotos.visitId, addedAt: visitPhotos.addedAt })
    .from(visitPhotos)
    .where(eq(visitPhotos.userId, userId));
  return {
    photos: rows.map((row) => ({
      ...row,
      remoteKey: remoteKeyOf(row.id),
      addedAt: row.addedAt.toISOString(),
    })),
    // Read last, so that a photo deleted between the two reads is not taken for a lost one.
    removedIds: await readRemovedIds(db, userId),
  };
}

export async function readJpeg(db: Database, userId: string, id: string): Promise<Buffer | undefined> {
  const [photo] = await db.select({ jpeg: visitPhotos.jpeg }).from(visitPhotos).where(onePhoto(userId, id));
  return photo?.jpeg;
}

export function readPhotosOf(
  db: Database,
  userId: string,
  visitIds: string[],
): Promise<{ id: string; visitId: string }[]> {
  return db
    .select({ id: visitPhotos.id, visitId: visitPhotos.visitId })
    .from(visitPhotos)
    .where(and(eq(visitPhotos.userId, userId), inArray(visitPhotos.visitId, visitIds)));
}

/** Gives the ids of those that were there. */
export async function dropPhotos(tx: Database, userId: string, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const dropped = await tx
    .delete(visitPhotos)
    .where(and(eq(visitPhotos.userId, userId), inArray(visitPhotos.id, sql`(select ${eachOf(ids, 'uuid')})`)))
    .returning({ id: visitPhotos.id });
  if (dropped.length > 0) await reviseAlbum(tx, userId);
  return dropped.map(({ id }) => id);
}

export async function movePhotosOfMergedVisits(tx: Database, userId: string): Promise<void> {
  const isItsVisit = and(eq(visits.userId, userId), eq(visits.id, visitPhotos.visitId));
  const moved = await tx
    .update(visitPhotos)
    .set({ visitId: sql`${visits.mergedInto}` })
    .from(visits)
    .where(and(eq(visitPhotos.userId, userId), isItsVisit, isNotNull(visits.mergedInto)))
    .returning({ id: visitPhotos.id });
  if (moved.length > 0) await reviseAlbum(tx, userId);
}
