import { LIST_NAME_RULE, type PublicList } from '@castles/core/models/list';
import { tidyText } from '@castles/core/textRules';
import { hasOffensiveWord } from '@castles/core/wordFilter';
import { and, desc, eq, isNotNull, ne } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { beyond, readPage } from '../../db/paging';
import { users } from '../../db/schema/accounts';
import { lists } from '../../db/schema/lists';
import { readPositions } from '../catalogue/positions';
import { visibleTo } from '../moderation/visibility';

/** A page of others' public lists, or the one with this `id`. */
export async function findPublicLists(
  db: Database,
  readerId: string,
  { after, id }: { after?: string; id?: string },
): Promise<{ lists: PublicList[]; next: string | null }> {
  const { publicId, userId, name, firstMonumentIds, publishedAt } = lists;
  const wanted = and(
    isNotNull(publishedAt),
    ne(userId, readerId),
    visibleTo(readerId, 'list'),
    id ? eq(publicId, id) : beyond(after, publishedAt, '<', publicId),
  );
  const { rows, next } = await readPage(
    (limit) =>
      db
        .select({
          id: publicId,
          ownerId: userId,
          ownerName: users.displayName,
          name,
          firstMonumentIds,
          publishedAt,
        })
        .from(lists)
        .innerJoin(users, eq(users.id, userId))
        .where(wanted)
        .orderBy(desc(publishedAt), desc(publicId))
        .limit(limit),
    (row) => row.publishedAt,
  );
  const known = await readPositions(db);
  const shown = rows.map((row): PublicList => ({
    id: row.id,
    ownerId: row.ownerId,
    ownerName: row.ownerName,
    kind: 'custom',
    name: tidyText(row.name, LIST_NAME_RULE),
    isPublic: true,
    monumentIds: [...new Set(row.firstMonumentIds)].filter((monumentId) => known.has(monumentId)),
  }));
  // A name can get past the filter by being older than it, or when one device renames while another publishes.
  return { lists: shown.filter((list) => list.monumentIds.length > 0 && !hasOffensiveWord(list.name)), next };
}
