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

export async function notePublicOnServer(
  tx: Sql,
  owner: Owner,
  id: string,
  isPublic: boolean,
): Promise<void> {
  await tx.run(
    'UPDATE lists SET public_on_server = ? WHERE owner = ? AND id = ?',
    Number(isPublic),
    owner,
    id,
  );
}

/** It is noted only while the list is still the refused one, since a later edit deserves its own try. */
export async function noteRefusal(
  tx: Sql,
  owner: Owner,
  id: string,
  refused: OwnList,
  code: string,
): Promise<void> {
  const content = JSON.stringify(tidyList(refused));
  await tx.run(
    'UPDATE lists SET refusal = ? WHERE owner = ? AND id = ? AND content = ?',
    code,
    owner,
    id,
    content,
  );
}

/** What the server has made of a list. */
export interface ListState {
  /** Others can see it, or may be able to because an answer was lost. */
  isPublicOnServer: boolean;
  /** The code with which it turned down the waiting change. */
  refusal: string | null;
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
