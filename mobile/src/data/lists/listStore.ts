import { tidyList } from '@castles/core/lists/merge';
import type { OwnList } from '@castles/core/models/list';
import type { Sql } from '@/services/database/sqlDatabase';
import { QueryRoot } from '@/services/query/queryClient';
import type { Owner } from '@/data/session/owner';

export const LISTS_KEY = [QueryRoot.phone, 'lists'];

export type KeptList = OwnList & { id: string };

/** A deleted list too. */
export async function readList(db: Sql, owner: Owner, id: string): Promise<OwnList | undefined> {
  const row = await db.first<{ content: string }>(
    'SELECT content FROM lists WHERE owner = ? AND id = ?',
    owner,
    id,
  );
  return row && (JSON.parse(row.content) as OwnList);
}

/** In the user's order. */
export async function readLists(db: Sql, owner: Owner): Promise<KeptList[]> {
  const rows = await db.all<{ id: string; content: string }>(
    'SELECT id, content FROM lists WHERE owner = ? AND deleted = 0 ORDER BY id',
    owner,
  );
  return rows
    .map(({ id, content }) => ({ ...(JSON.parse(content) as OwnList), id }))
    .sort((a, b) => a.position.value - b.position.value);
}

/** Without the server's `version`, the list waits to be sent. */
export async function putList(
  tx: Sql,
  owner: Owner,
  id: string,
  list: OwnList,
  version: string | null = null,
): Promise<void> {
  await tx.run(
    'INSERT OR REPLACE INTO lists VALUES (?, ?, ?, ?, ?)',
    ...[owner, id, version, Number(list.deleted), JSON.stringify(tidyList(list))],
  );
}
