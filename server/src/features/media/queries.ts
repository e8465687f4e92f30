import { randomUUID } from 'node:crypto';
import { type Album, PHOTO_LIMITS } from '@castles/core/api/media';
import { and, arrayContains, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { albums, visitPhotos } from '../../db/schema/media';

const NO_ALBUM = 'none';

export const remoteKeyOf = (photoId: string): string => `media/${photoId}`;

export const onePhoto = (userId: string, id: string): SQL | undefined =>
  and(eq(visitPhotos.userId, userId), eq(visitPhotos.id, id));

const ofVisits = (userId: string, visitIds: readonly string[]): SQL | undefined =>
  and(eq(visitPhotos.userId, userId), inArray(visitPhotos.visitId, [...visitIds]));

/** Tells the user's phones that their photos changed, and which one was deleted if any was. */
export async function reviseAlbum(tx: Database, userId: string, removedId?: string): Promise<void> {
  const removedIds = sql`(array_prepend(${removedId}::uuid, ${albums.removedIds}))[1:${PHOTO_LIMITS.perAccount}::int]`;
  await tx
    .insert(albums)
    .values({ userId })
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

/** Belongs in the transaction that deletes the visits, which holds the lock on the user's row. */
export async function dropPhotosOfVisits(
  tx: Database,
  userId: string,
  visitIds: readonly string[],
): Promise<void> {
  if (visitIds.length === 0) return;
  const dropped = await tx
    .delete(visitPhotos)
    .where(ofVisits(userId, visitIds))
    .returning({ id: visitPhotos.id });
  if (dropped.length > 0) await reviseAlbum(tx, userId);
}
