/** Knows a hidden text when its author deletes it and publishes it anew, without keeping the text. */
import { createHash } from 'node:crypto';
import { fold } from '@castles/core/text';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { lists } from '../../db/schema/lists';
import { hiddenListNames } from '../../db/schema/moderation';

/** The same for texts that differ only in case, accents, spacing and punctuation. */
export const digestOf = (text: string): string =>
  createHash('sha256')
    .update(fold(text).replaceAll(' ', '') || text)
    .digest('base64url');

/** Follows the curator's latest decision on a list. */
export async function noteListVerdict(tx: Database, listId: string): Promise<void> {
  const [list] = await tx.select().from(lists).where(eq(lists.publicId, listId));
  if (list?.hidden) {
    const digest = digestOf(list.content.name.value);
    await tx.insert(hiddenListNames).values({ listId, userId: list.userId, digest }).onConflictDoNothing();
  } else {
    await tx.delete(hiddenListNames).where(eq(hiddenListNames.listId, listId));
  }
}

export async function isHiddenListName(tx: Database, userId: string, name: string): Promise<boolean> {
  const isMeant = and(eq(hiddenListNames.userId, userId), eq(hiddenListNames.digest, digestOf(name)));
  return (await tx.$count(hiddenListNames, isMeant)) > 0;
}
