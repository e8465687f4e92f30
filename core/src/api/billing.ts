import { z } from 'zod';
import { planStatusSchema, receiptSchema, SUBSCRIPTION_STATES } from '../models/plan';
import type { Endpoint } from './endpoint';

export const getPlanStatus = {
  method: 'GET',
  path: '/billing/status',
  summary: 'The entitlement and subscription of the signed-in user',
  access: 'account',
  reply: planStatusSchema,
} satisfies Endpoint;

/** Why a receipt is refused for good. After any other failure it is worth sending again. */
export const ReceiptRefusal = { invalid: 'bad_receipt', otherAccount: 'other_account' } as const;

export const submitReceipt = {
  method: 'POST',
  path: '/billing/receipts',
  summary: 'Check a purchase with its store, and tie it to the signed-in user',
  access: 'account',
  body: receiptSchema,
  reply: z.object({ state: z.enum(SUBSCRIPTION_STATES), status: planStatusSchema }),
} satisfies Endpoint;

export const notifyOfPurchase = {
  method: 'POST',
  path: '/billing/notifications/:store',
  summary: 'App Store Server Notifications V2, and Google Play’s notifications pushed by Pub/Sub',
  access: 'storeNotifications',
  params: z.object({ store: z.enum(['apple', 'google']) }),
  body: z.looseObject({}),
} satisfies Endpoint;
