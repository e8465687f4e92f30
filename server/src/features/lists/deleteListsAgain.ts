import { DELETED_LIST, mergeLists } from '@castles/core/lists/merge';
import { listIdSchema, type OwnList, ownListSchema } from '@castles/core/models/list';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { recordDeletion } from '../deletions/recordDeletion';
import { readOwnList, writeList } from './listRows';

const withdrawalSchema = ownListSchema.pick({ deleted: true, isPublic: true }).extend({ id: listIdSchema });

/** Notes that a list was deleted or made private, so that restoring a backup does not undo it. */
export function recordWithdrawal(tx: Database, userId: string, id: string, list: OwnList): Promise<void> {
  return recordDeletion(tx, userId, 'list', [{ id, deleted: list.deleted, isPublic: list.isPublic }]);
}

export async function deleteListsAgain(
  { db, now }: ServerContext,
  userId: string,
  records: unknown[],
): Promise<void> {
  for (const { id, deleted, isPublic } of withdrawalSchema.array().parse(records)) {
    const stored = (await readOwnList(db, userId, id))?.list;
    const list = deleted ? DELETED_LIST : stored && mergeLists(stored, { ...stored, isPublic });
    if (list) await writeList(db, userId, id, list, now());
  }
}
