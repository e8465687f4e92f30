import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS } from '@castles/core/durations';
import { addToList } from '@castles/core/lists/edit';
import { EMPTY_LIST } from '@castles/core/lists/merge';
import type { MonumentType } from '@castles/core/models/monument';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { type UserRow, users } from '../../db/schema/accounts';
import { monuments } from '../../db/schema/catalogue';
import { guestbookEntries } from '../../db/schema/guestbook';
import { storeList } from '../../features/lists/ownLists';

const AUTHORS = ['Sample Alena', 'Sample Bořek', 'Sample Cyril', 'Sample Dana'];
const ENTRY_COUNT = 8;

async function addPublicList({ db, now }: ServerContext, author: UserRow, type: MonumentType): Promise<void> {
  const chosen = await db
    .select({ id: monuments.id })
    .from(monuments)
    .where(and(eq(monuments.type, type), eq(monuments.notable, true)))
    .orderBy(monuments.id)
    .limit(6);
  const list = chosen.reduce((sofar, { id }) => addToList(sofar, id, randomBytes(6).toString('hex')), {
    ...EMPTY_LIST,
    name: { value: `Sample ${type} tour`, revision: 1 },
    isPublic: { value: true, revision: 1 },
  });
  await storeList(db, author, randomUUID(), list, now());
}

export async function addCommunitySamples(context: ServerContext): Promise<void> {
  const { db, now } = context;
  const daysAgo = (days: number): Date => new Date(now().getTime() - days * DAY_MS);
  const account = {
    provider: 'email',
    entitlement: 'premium',
    entitlementExpiresAt: daysAgo(-1),
    createdAt: daysAgo(100),
  } as const;
  const authors = await db
    .insert(users)
    .values(AUTHORS.map((displayName) => ({ displayName, ...account })))
    .returning();
  await db.insert(guestbookEntries).values(
    Array.from({ length: ENTRY_COUNT }, (_, index) => ({
      userId: authors[index % authors.length]!.id,
      visitId: randomUUID(),
      monumentId: 'Q266698',
      text: `Sample entry ${index + 1}. Nobody wrote this; it shows how the book looks.`,
      createdAt: daysAgo(3 * (index + 1)),
    })),
  );
  await addPublicList(context, authors[0]!, 'castle');
  await addPublicList(context, authors[1]!, 'chateau');
}
