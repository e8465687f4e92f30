import { monumentIdsOf } from '@castles/core/lists/merge';
import type { PublicList } from '@castles/core/models/list';
import { and, desc, eq, isNotNull, ne } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { beyond, readPage } from '../../db/paging';
import { users } from '../../db/schema/accounts';
import { lists } from '../../db/schema/lists';
import { visibleTo } from '../moderation/visibility';

/** A page of others' public lists, or the one with this `id`. */
export async function findPublicLists(
  db: Database,
  readerId: string,
  { after, id }: { after?: string; id?: string },
): Promise<{ lists: PublicList[]; next: string | null }> {
  const { publicId, userId, content, publishedAt } = lists;
  const wanted = and(
    isNotNull(publishedAt),
    ne(userId, readerId),
    visibleTo(readerId, 'list'),
    id ? eq(publicId, id) : beyond(after, publishedAt, '<', publicId),
  );
  const { rows, next } = await readPage(
    (limit) =>
      db
        .select({ id: publicId, ownerId: userId, ownerName: users.displayName, content, publishedAt })
        .from(lists)
        .innerJoin(users, eq(users.id, userId))
        .where(wanted)
        .orderBy(desc(publishedAt), desc(publicId))
        .limit(limit),
    (row) => row.publishedAt,
  );
  return {
    lists: rows.map(({ content, publishedAt, ...names }) => ({
      ...names,
      kind: 'custom',
      name: content.name.value,
      isPublic: true,
      monumentIds: monumentIdsOf(content),
    })),
    next,
  };
}
