import { monumentIdsOf, tidyList } from '@castles/core/lists/merge';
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

export interface ListContents {
  id: string;
  name: string;
  monumentIds: string[];
}

export async function readListContents(db: Sql, owner: Owner): Promise<ListContents[]> {
  const lists = await readLists(db, owner);
  return lists.map((list) => ({ id: list.id, name: list.name.value, monumentIds: monumentIdsOf(list) }));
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
    `INSERT INTO lists (owner, id, version, deleted, content) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (owner, id) DO UPDATE
     SET version = excluded.version, deleted = excluded.deleted, content = excluded.content, refusal = NULL`,
    owner,
    id,
    version,
    Number(list.deleted),
    JSON.stringify(tidyList(list)),
  );
}

/** What the server has made of a list. */
export interface ServerState {
  /** Others can see it, or may be able to because an answer was lost. */
  isPublicOnServer: boolean;
  /** The code with which it turned down the waiting change. */
  refusal: string | null;
}

export async function noteServerState(tx: Sql, owner: Owner, id: string, state: ServerState): Promise<void> {
  await tx.run(
    'UPDATE lists SET public_on_server = ?, refusal = ? WHERE owner = ? AND id = ?',
    Number(state.isPublicOnServer),
    state.refusal,
    owner,
    id,
  );
}

export interface ListState extends ServerState {
  /** The server's version of exactly this content; null while a change waits to be sent. */
  version: string | null;
}

/** By id, deleted lists too. */
export async function readListStates(db: Sql, owner: Owner): Promise<Map<string, ListState>> {
  const rows = await db.all<Pick<ListState, 'version' | 'refusal'> & { id: string; isPublic: number }>(
    'SELECT id, version, refusal, public_on_server AS isPublic FROM lists WHERE owner = ?',
    owner,
  );
  return new Map(
    rows.map(({ id, isPublic, ...state }) => [id, { ...state, isPublicOnServer: isPublic === 1 }]),
  );
}
