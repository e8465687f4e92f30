import { createHash } from 'node:crypto';
import type { OwnList } from '@castles/core/models/list';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { lists } from '../../db/schema/lists';
import { isHiddenListName } from '../moderation/hiddenText';

export const versionOf = (list: OwnList): string =>
  createHash('sha256').update(JSON.stringify(list)).digest('base64url').slice(0, 16);

export function readListVersions(
  db: Database,
  userId: string,
): Promise<{ id: string; version: string; deleted: boolean }[]> {
  return db
    .select({ id: lists.id, version: lists.version, deleted: isNotNull(lists.deletedAt).mapWith(Boolean) })
    .from(lists)
    .where(eq(lists.userId, userId));
}

export async function readOwnList(
  db: Database,
  userId: string,
  id: string,
): Promise<{ version: string; list: OwnList } | undefined> {
  const [row] = await db
    .select({ version: lists.version, list: lists.content })
    .from(lists)
    .where(and(eq(lists.userId, userId), eq(lists.id, id)));
  return row;
}

export async function writeList(
  tx: Database,
  userId: string,
  id: string,
  list: OwnList,
  now: Date,
): Promise<void> {
  const isShown = list.isPublic.value && list.items.length > 0;
  const change = {
    content: list,
    version: versionOf(list),
    deletedAt: list.deleted ? now : null,
    // What a curator hid stays hidden when it is deleted and made anew.
    ...(isShown && (await isHiddenListName(tx, userId, list.name.value)) && { hidden: true }),
  };
  await tx
    .insert(lists)
    .values({ userId, id, ...change, publishedAt: isShown ? now : null })
    .onConflictDoUpdate({
      target: [lists.userId, lists.id],
      set: {
        ...change,
        publishedAt: isShown ? sql`coalesce(${lists.publishedAt}, excluded.published_at)` : null,
      },
    });
}
