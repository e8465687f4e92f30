import { monumentsOf, notableIn } from '@castles/core/lists/monuments';
import type { Catalogue } from '@castles/core/catalogue';
import { monumentIdsOf } from '@castles/core/lists/merge';
import { NOTABLE_ID } from '@castles/core/models/list';
import { readList } from '@/data/lists/listStore';
import type { Owner } from '@/data/session/owner';
import type { Sql } from '@/services/database/sqlDatabase';

export async function isListOffline(db: Sql, owner: Owner, listId: string): Promise<boolean> {
  return Boolean(
    await db.first('SELECT 1 FROM offline_lists WHERE owner = ? AND list_id = ?', owner, listId),
  );
}

export async function setListOffline(
  tx: Sql,
  owner: Owner,
  listId: string,
  isOffline: boolean,
): Promise<void> {
  await tx.run(
    isOffline
      ? 'INSERT OR IGNORE INTO offline_lists (owner, list_id) VALUES (?, ?)'
      : 'DELETE FROM offline_lists WHERE owner = ? AND list_id = ?',
    owner,
    listId,
  );
}

/** The ids of the monuments in the lists that each owner keeps offline. */
export async function readOfflinePlaces(db: Sql, catalogue: Catalogue): Promise<Map<Owner, string[]>> {
  const places = new Map<Owner, string[]>();
  const rows = await db.all<{ owner: Owner; listId: string }>(
    'SELECT owner, list_id AS listId FROM offline_lists',
  );
  for (const { owner, listId } of rows) {
    const list = await readList(db, owner, listId);
    const monuments =
      listId === NOTABLE_ID ? notableIn(catalogue) : monumentsOf(list ? monumentIdsOf(list) : [], catalogue);
    places.set(owner, [...new Set([...(places.get(owner) ?? []), ...monuments.map(({ id }) => id)])]);
  }
  return places;
}

/** In bytes, by photo id; null for a file that may not be whole. */
export async function readPhotoSizes(db: Sql): Promise<Map<string, number | null>> {
  const rows = await db.all<{ id: string; bytes: number | null }>(
    'SELECT photo_id AS id, bytes FROM offline_photos',
  );
  return new Map(rows.map(({ id, bytes }) => [id, bytes]));
}

export async function notePhotoSize(db: Sql, photoId: string, bytes: number | null): Promise<void> {
  await db.run('INSERT OR REPLACE INTO offline_photos (photo_id, bytes) VALUES (?, ?)', photoId, bytes);
}

export async function forgetPhoto(db: Sql, photoId: string): Promise<void> {
  await db.run('DELETE FROM offline_photos WHERE photo_id = ?', photoId);
}
