import { createHash } from 'node:crypto';
import { may } from '@castles/core/access';
import type { StoredList } from '@castles/core/api/lists';
import { audienceOf } from '@castles/core/entitlement';
import { DELETED_LIST, mergeLists, tidyList } from '@castles/core/lists/merge';
import { FAVOURITES_ID, LIST_CEILINGS, type OwnList } from '@castles/core/models/list';
import { and, desc, eq, inArray, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import type { UserRow } from '../../db/schema/accounts';
import { lists } from '../../db/schema/lists';
import { Refusal } from '../../http/errors';
import { entitlementHistory } from '../billing/periods';

const oneList = (userId: string, id: string): SQL | undefined =>
  and(eq(lists.userId, userId), eq(lists.id, id));

export function readListVersions(
  db: Database,
  userId: string,
): Promise<{ id: string; version: string; deleted: boolean }[]> {
  return db
    .select({ id: lists.id, version: lists.version, deleted: isNotNull(lists.deletedAt).mapWith(Boolean) })
    .from(lists)
    .where(eq(lists.userId, userId));
}

export async function readOwnList(db: Database, userId: string, id: string): Promise<StoredList | undefined> {
  const [row] = await db
    .select({ version: lists.version, list: lists.content })
    .from(lists)
    .where(oneList(userId, id));
  return row;
}

/** The part of a device's custom list that its owner's plan allows. */
async function allowedPart(
  db: Database,
  user: UserRow,
  sent: OwnList,
  stored: OwnList | undefined,
  now: Date,
): Promise<OwnList> {
  if (sent.deleted) return DELETED_LIST;
  if (may(audienceOf(user, now), 'customLists')) return sent;
  if (sent.editedAt && (await entitlementHistory(db, user.id))(new Date(sent.editedAt))) return sent;
  if (!stored) throw new Refusal(403, 'premium_required', 'Custom lists need Premium');
  return sent.isPublic.value ? stored : { ...stored, isPublic: sent.isPublic };
}

async function forgetOldDeletions(tx: Database, userId: string): Promise<void> {
  const oldest = tx
    .select({ id: lists.publicId })
    .from(lists)
    .where(and(eq(lists.userId, userId), isNotNull(lists.deletedAt)))
    .orderBy(desc(lists.deletedAt))
    .offset(LIST_CEILINGS.deletedLists);
  await tx.delete(lists).where(inArray(lists.publicId, oldest));
}

async function demandRoom(tx: Database, userId: string): Promise<void> {
  const held = await tx.$count(lists, and(eq(lists.userId, userId), isNull(lists.deletedAt)));
  if (held >= LIST_CEILINGS.lists) {
    throw new Refusal(409, 'too_many', `An account holds at most ${LIST_CEILINGS.lists} lists`);
  }
}

export function storeList(
  db: Database,
  user: UserRow,
  id: string,
  sent: OwnList,
  now: Date,
): Promise<StoredList> {
  const isFavourites = id === FAVOURITES_ID;
  if (isFavourites && (sent.deleted || sent.isPublic.value)) {
    throw new Refusal(400, 'bad_request', 'Favourites can be neither deleted nor made public');
  }
  if (!isFavourites && !sent.deleted && !sent.name.value) {
    throw new Refusal(400, 'bad_request', 'A custom list needs a name');
  }
  return db.transaction(async (tx) => {
    // Two devices take turns, also over a list that has no row to lock yet.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`lists ${user.id}`}))`);
    const [stored] = await tx.select().from(lists).where(oneList(user.id, id));
    const allowed = isFavourites ? sent : await allowedPart(tx, user, sent, stored?.content, now);
    const list = stored ? mergeLists(stored.content, allowed) : tidyList(allowed);
    const version = createHash('sha256').update(JSON.stringify(list)).digest('base64url').slice(0, 16);
    if (version === stored?.version) return { version, list };
    if (!stored && !isFavourites && !list.deleted) await demandRoom(tx, user.id);

    const isShown = list.isPublic.value && list.items.length > 0;
    const change = {
      content: list,
      version,
      deletedAt: list.deleted ? now : null,
      publishedAt: isShown ? (stored?.publishedAt ?? now) : null,
    };
    await (stored
      ? tx.update(lists).set(change).where(oneList(user.id, id))
      : tx.insert(lists).values({ userId: user.id, id, ...change }));
    if (list.deleted) await forgetOldDeletions(tx, user.id);
    return { version, list };
  });
}
