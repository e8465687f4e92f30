/** Asks the stores. A receipt or a notification only names a purchase, so neither order nor repeats matter. */
import { ReceiptRefusal } from '@castles/core/api/billing';
import type { Receipt, SubscriptionState } from '@castles/core/models/plan';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { type SubscriptionRow, subscriptions } from '../../db/schema/billing';
import { Refusal } from '../../http/errors';
import { type LedgerContext, type PurchaseKey, recordOutage, recordSnapshot, recordUnknown } from './ledger';
import { RETRY_MS } from './schedule';
import { badReceipt, type Store, StoreOutage, type Stores } from './stores/store';

const CHECKS_AT_ONCE = 5;

export interface BillingContext extends LedgerContext {
  stores: Stores;
  log: FastifyBaseLogger;
}

function storeNamed({ stores }: BillingContext, name: string): Store {
  const store = Object.hasOwn(stores, name) ? stores[name] : undefined;
  if (store) return store;
  // The phone keeps a real store's receipt until this server is set up for it.
  if (name === 'apple' || name === 'google') throw new StoreOutage('this server is not set up for it');
  throw badReceipt('it comes from no store that this server accepts');
}

function noteOutage({ log }: BillingContext, store: string, error: unknown): void {
  if (!(error instanceof StoreOutage)) throw error;
  log.warn({ store }, error.message);
}

/** Records how a purchase stands now. Gives nothing if the store does not know it, or it has no owner. */
export async function checkPurchase(
  context: BillingContext,
  key: PurchaseKey,
  claimantId?: string,
): Promise<SubscriptionRow | undefined> {
  const store = storeNamed(context, key.store);
  const at = context.now();
  const purchase = await store.lookUp(key.purchaseId);
  if (!purchase) return undefined;
  const row = await recordSnapshot(context, key.store, { purchase, at }, claimantId);
  if (row && purchase.needsAcknowledging) {
    // If this fails, the row's next check is soon and tries again.
    await store.acknowledge?.(purchase).catch((error: unknown) => noteOutage(context, key.store, error));
  }
  return row;
}

export async function redeemReceipt(
  context: BillingContext,
  userId: string,
  { store, proof }: Receipt,
): Promise<SubscriptionState> {
  const { purchaseId, signed } = await storeNamed(context, store).readReceipt(proof);
  const key = { store, purchaseId };
  const row = await checkPurchase(context, key, userId).catch(async (error: unknown) => {
    noteOutage(context, store, error);
    if (!signed) throw error;
    const recorded = await recordSnapshot(context, store, signed, userId);
    await recordOutage(context, key);
    return recorded;
  });
  if (!row) throw badReceipt('the store knows no such purchase of Premium');
  if (row.userId !== userId) {
    throw new Refusal(409, ReceiptRefusal.otherAccount, 'This purchase belongs to another account');
  }
  return row.state;
}

/** Takes rows by moving their next check on, so that instances share the work and a crash loses none. */
function takeDue({ db, now }: BillingContext, userId?: string): Promise<SubscriptionRow[]> {
  const { store, purchaseId, nextCheckAt } = subscriptions;
  const due = db
    .select({ store, purchaseId })
    .from(subscriptions)
    .where(and(lte(nextCheckAt, now()), userId ? eq(subscriptions.userId, userId) : undefined))
    .orderBy(nextCheckAt)
    .limit(CHECKS_AT_ONCE)
    .for('update', { skipLocked: true });
  return db
    .update(subscriptions)
    .set({ nextCheckAt: new Date(now().getTime() + RETRY_MS) })
    .where(sql`(${store}, ${purchaseId}) in ${due}`)
    .returning();
}

/** Checks a few of the purchases that are due, of one user or of all, and tells whether there were any. */
export async function checkDuePurchases(context: BillingContext, userId?: string): Promise<boolean> {
  const rows = await takeDue(context, userId);
  const check = async (row: SubscriptionRow): Promise<void> => {
    try {
      if (!(await checkPurchase(context, row))) await recordUnknown(context, row);
    } catch (error) {
      if (error instanceof StoreOutage) noteOutage(context, row.store, error);
      else context.log.error({ err: error }, 'a purchase could not be checked');
      await recordOutage(context, row);
    }
  };
  await Promise.all(rows.map(check));
  return rows.length > 0;
}
