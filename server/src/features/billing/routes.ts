import { getPlanStatus, notifyOfPurchase, submitReceipt } from '@castles/core/api/billing';
import { MINUTE_MS } from '@castles/core/durations';
import type { FastifyInstance } from 'fastify';
import { workInBackground } from '../../backgroundWork';
import type { ServerContext } from '../../context';
import { notFound } from '../../http/errors';
import { userOf } from '../../http/guard';
import { serve } from '../../http/serve';
import { type BillingContext, checkDuePurchases, checkPurchase, redeemReceipt } from './checks';
import { readPlanStatus } from './status';

export interface BillingParts extends Pick<BillingContext, 'stores' | 'trustsTestPurchases'> {
  /** How often to look for purchases that are due a check. */
  sweepEveryMs?: number;
}

export function billingRoutes(
  api: FastifyInstance,
  { db, now, billing }: ServerContext & { billing: BillingParts },
): void {
  const { stores, trustsTestPurchases, sweepEveryMs = MINUTE_MS } = billing;
  const context: BillingContext = { db, now, stores, trustsTestPurchases, log: api.log };
  // This finds renewals and refunds whose notification never came, also for users who are not in the app.
  workInBackground(api, { name: 'the sweep of purchases', everyMs: sweepEveryMs }, () =>
    checkDuePurchases(context),
  );

  serve(api, getPlanStatus, async (request) => {
    await checkDuePurchases(context, userOf(request).id);
    return readPlanStatus(context, userOf(request).id);
  });

  serve(api, submitReceipt, async (request) => {
    const state = await redeemReceipt(context, userOf(request).id, request.body);
    return { state, status: await readPlanStatus(context, userOf(request).id) };
  });

  // An outage answers 503, and the store then sends the notification again.
  serve(api, notifyOfPurchase, async ({ params: { store }, body, headers }) => {
    const sender = context.stores[store];
    if (!sender?.readNotification) throw notFound('store');
    const purchaseId = await sender.readNotification(body, headers.authorization);
    if (purchaseId) await checkPurchase(context, { store, purchaseId });
  });
}
