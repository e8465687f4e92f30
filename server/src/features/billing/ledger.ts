/** Writes what the stores say: whose a purchase is, and what it gives. */
import { grantsPremium } from '@castles/core/models/plan';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { type SubscriptionRow, subscriptions } from '../../db/schema/billing';
import { settleEntitlement } from './periods';
import { accessDuringOutage, accessUntil, nextCheckAt, RETRY_MS } from './schedule';
import type { PurchaseSnapshot } from './stores/store';
import { NOT_A_TEST, testAccess, withinTestAccess } from './testPurchases';

export interface LedgerContext extends ServerContext {
  /** Test purchases count as paid ones, as suits a server for testers alone. */
  trustsTestPurchases?: boolean;
}

export interface PurchaseKey {
  store: string;
  purchaseId: string;
}

const hasKey = ({ store, purchaseId }: PurchaseKey): SQL | undefined =>
  and(eq(subscriptions.store, store), eq(subscriptions.purchaseId, purchaseId));

/** Holds a purchase until the transaction ends. A row lock would miss two accounts claiming a new one. */
async function lockPurchase(tx: Database, key: PurchaseKey): Promise<SubscriptionRow | undefined> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${key.store}), hashtext(${key.purchaseId}))`);
  return (await tx.select().from(subscriptions).where(hasKey(key)))[0];
}

async function existingUserId(tx: Database, accountId: string | undefined): Promise<string | undefined> {
  const id = z.uuid().safeParse(accountId).data;
  return id && (await tx.select({ id: users.id }).from(users).where(eq(users.id, id)))[0]?.id;
}

async function save(tx: Database, given: SubscriptionRow): Promise<void> {
  const row = withinTestAccess(given);
  await tx
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({ target: [subscriptions.store, subscriptions.purchaseId], set: row });
}

function replaced(row: SubscriptionRow, now: Date): SubscriptionRow {
  const terms = { ...row, state: 'ended' as const, willRenew: false };
  return {
    ...terms,
    accessUntil: accessUntil(terms, row.accessUntil, now),
    isReplaced: true,
    nextCheckAt: null,
  };
}

/**
 * Records a snapshot, unless a later one is known. The purchase goes to the account that bought it, else stays
 * where it is, else goes to `claimantId`: that is how it outlives a deleted account. Gives nothing if it has no owner.
 */
export function recordSnapshot(
  { db, now, trustsTestPurchases }: LedgerContext,
  store: string,
  { purchase, at, isPartial }: PurchaseSnapshot,
  claimantId?: string,
): Promise<SubscriptionRow | undefined> {
  const { id: purchaseId, accountId, replacesId, needsAcknowledging, isTest, ...terms } = purchase;
  return db.transaction(async (tx) => {
    const known = await lockPurchase(tx, { store, purchaseId });
    if (known && (known.isReplaced || known.checkedAt > at)) return known;
    if (known && isPartial && Number(terms.periodEndsAt) <= Number(known.periodEndsAt)) return known;
    const earlier = replacesId ? await lockPurchase(tx, { store, purchaseId: replacesId }) : undefined;
    const userId = (await existingUserId(tx, accountId)) ?? known?.userId ?? earlier?.userId ?? claimantId;
    if (!userId) return undefined;

    const time = now();
    const row: SubscriptionRow = {
      ...terms,
      ...(isTest && !trustsTestPurchases
        ? testAccess(known, time, claimantId === userId && grantsPremium(terms.state))
        : NOT_A_TEST),
      store,
      purchaseId,
      userId,
      accessUntil: accessUntil(terms, known?.accessUntil, time),
      isReplaced: false,
      checkedAt: at,
      nextCheckAt: needsAcknowledging ? new Date(time.getTime() + RETRY_MS) : nextCheckAt(terms, time),
    };
    await save(tx, row);
    // Kept even if it was never seen, so that nobody can claim it later.
    if (replacesId) await save(tx, replaced(earlier ?? { ...row, purchaseId: replacesId }, time));
    // In one order everywhere, so that two transactions cannot wait for each other.
    for (const id of [...new Set([userId, known?.userId, earlier?.userId])].sort()) {
      if (id) await settleEntitlement(tx, id, time);
    }
    return row;
  });
}

/** The store is down: ask again soon, and meanwhile believe in a renewal that was due. */
export function recordOutage({ db, now }: ServerContext, key: PurchaseKey): Promise<void> {
  return db.transaction(async (tx) => {
    const row = await lockPurchase(tx, key);
    if (!row || row.isReplaced) return;
    const time = now();
    const retryAt = new Date(time.getTime() + RETRY_MS);
    await save(tx, { ...row, accessUntil: accessDuringOutage(row, time), nextCheckAt: retryAt });
    await settleEntitlement(tx, row.userId, time);
  });
}

/** The store no longer knows the purchase. What was paid for runs to its end, and no further. */
export async function recordUnknown({ db, now }: ServerContext, row: SubscriptionRow): Promise<void> {
  const next = nextCheckAt({ ...row, state: 'ended' }, now());
  const state = row.state === 'pending' ? 'ended' : undefined;
  await db.update(subscriptions).set({ state, nextCheckAt: next }).where(hasKey(row));
}
