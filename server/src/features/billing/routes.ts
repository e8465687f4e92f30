import { getPlanStatus, notifyOfPurchase, submitReceipt } from '@castles/core/api/billing';
import { MINUTE_MS } from '@castles/core/durations';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { notFound } from '../../http/errors';
import { userOf } from '../../http/guard';
import { serve } from '../../http/serve';
import { type BillingContext, checkDuePurchases, checkPurchase, redeemReceipt } from './checks';
import { readPlanStatus } from './status';
import type { Stores } from './stores/store';

export interface BillingParts {
  stores: Stores;
  /** How often to look for purchases that are due a check. */
  sweepEveryMs?: number;
}

/** Finds renewals and refunds whose notification never came, also for users who are not in the app. */
function keepSweeping(api: FastifyInstance, context: BillingContext, everyMs: number): void {
  let isClosing = false;
  let running: Promise<void> | undefined;
  async function sweep(): Promise<void> {
    while (!isClosing && (await checkDuePurchases(context)));
  }
  const timer = setInterval(() => {
    running ??= sweep()
      .catch((error: unknown) => api.log.error({ err: error }, 'the sweep of purchases failed'))
      .finally(() => (running = undefined));
  }, everyMs).unref();
  api.addHook('preClose', async () => {
    isClosing = true;
    clearInterval(timer);
    await running;
  });
}

export function billingRoutes(
  api: FastifyInstance,
  { db, now, billing }: ServerContext & { billing: BillingParts },
): void {
  const context: BillingContext = { db, now, stores: billing.stores, log: api.log };
  keepSweeping(api, context, billing.sweepEveryMs ?? MINUTE_MS);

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
