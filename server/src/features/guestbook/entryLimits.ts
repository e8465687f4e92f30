import { EntryRefusal } from '@castles/core/api/guestbook';
import { DAY_MS } from '@castles/core/durations';
import { ENTRY_LIMITS } from '@castles/core/models/guestbook';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { guestbookEntries as entries } from '../../db/schema/guestbook';
import { Refusal } from '../../http/errors';
import { digestOf } from '../moderation/hiddenText';

const hiddenByCurator = (what: string): Refusal =>
  new Refusal(409, EntryRefusal.hidden, `A curator has hidden an entry of yours ${what}`);

/** Why this author can have no further entry in the book of these monuments, if they cannot. */
export async function bookRefusal(
  tx: Database,
  userId: string,
  monumentIds: string[],
): Promise<Refusal | null> {
  const held = await tx
    .select({ hidden: entries.hidden })
    .from(entries)
    .where(and(eq(entries.userId, userId), inArray(entries.monumentId, monumentIds)));
  if (held.some(({ hidden }) => hidden)) return hiddenByCurator('in this book');
  if (held.length < ENTRY_LIMITS.perBook) return null;
  return new Refusal(
    409,
    EntryRefusal.bookFull,
    `A book takes at most ${ENTRY_LIMITS.perBook} entries of one author`,
  );
}

/** Why this author cannot publish this text in any book now, if they cannot. */
export async function authorRefusal(
  tx: Database,
  userId: string,
  text: string,
  now: Date,
): Promise<Refusal | null> {
  const { perAccount, perDay } = ENTRY_LIMITS;
  const isOwn = eq(entries.userId, userId);
  if ((await tx.$count(entries, isOwn)) >= perAccount) {
    return new Refusal(409, EntryRefusal.accountFull, `An account holds at most ${perAccount} entries`);
  }
  if (
    (await tx.$count(entries, and(isOwn, gt(entries.createdAt, new Date(now.getTime() - DAY_MS))))) >= perDay
  ) {
    return new Refusal(409, EntryRefusal.dayFull, `An account writes at most ${perDay} entries in 24 hours`);
  }
  const hidden = await tx.select().from(entries).where(and(isOwn, entries.hidden));
  const hiddenDigests = hidden.map((entry) => entry.erasedDigest ?? digestOf(entry.text));
  return hiddenDigests.includes(digestOf(text)) ? hiddenByCurator('with these words') : null;
}
