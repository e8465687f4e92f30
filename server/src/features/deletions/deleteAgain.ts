import { eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { users } from '../../db/schema/accounts';
import { type Deletion, type DeletionKind, deletions } from '../../db/schema/deletions';
import { eraseAccount } from '../accounts/deletion';
import { closeSession } from '../accounts/sessions';
import { deleteEntriesAgain } from '../guestbook/removeEntries';
import { deleteListsAgain } from '../lists/deleteListsAgain';
import { deletePhotosAgain } from '../media/service';
import { deleteVisitsAgain } from '../sync/push';

const IDS_A_QUERY = 5000;

/** Deletes what `recordDeletion` was told of. It may be repeated, and the backup may lack the records. */
type DeleteAgain = (context: ServerContext, userId: string, records: unknown[]) => Promise<unknown>;

const DELETE_AGAIN: Record<DeletionKind, DeleteAgain> = {
  account: ({ db }, userId) => eraseAccount(db, userId),
  session: ({ db }, _userId, [tokenHash]) => closeSession(db, String(tokenHash)),
  visit: deleteVisitsAgain,
  photo: deletePhotosAgain,
  list: deleteListsAgain,
  entry: deleteEntriesAgain,
};

/** Tells whether there was anything to do. */
function repeatDeletion({ db, now }: ServerContext, deletion: Deletion): Promise<boolean> {
  const { kind, userId, records } = deletion;
  return db.transaction(async (tx) => {
    // The backup may lack the whole account. Its own deletion still counts, since phones ask about it.
    if (kind !== 'account' && (await tx.$count(users, eq(users.id, userId))) === 0) return false;
    const [claimed] = await tx
      .insert(deletions)
      .values({ ...deletion, isCopied: true })
      .onConflictDoNothing()
      .returning({ id: deletions.id });
    if (claimed) await DELETE_AGAIN[kind]({ db: tx, now }, userId, records);
    return claimed !== undefined;
  });
}

/** Repeats, oldest first, those of these deletions that the database lacks. Gives how many they were. */
export async function catchUpOnDeletions(
  context: ServerContext,
  logged: readonly Deletion[],
): Promise<number> {
  const inOrder = [...logged].sort((a, b) => Number(a.deletedAt) - Number(b.deletedAt));
  let repeated = 0;
  for (let start = 0; start < inOrder.length; start += IDS_A_QUERY) {
    const missing = new Map(inOrder.slice(start, start + IDS_A_QUERY).map((each) => [each.id, each]));
    const known = await context.db
      .select({ id: deletions.id })
      .from(deletions)
      .where(inArray(deletions.id, [...missing.keys()]));
    for (const { id } of known) missing.delete(id);
    for (const deletion of missing.values()) if (await repeatDeletion(context, deletion)) repeated++;
  }
  return repeated;
}
