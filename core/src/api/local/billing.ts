import { z } from 'zod';
import { PLAN_IDS, type PlanId, type Price, receiptSchema } from '../../models/plan';
import { userSchema } from '../../models/user';
import type { Endpoint } from '../endpoint';

export const PRETEND_STORE = 'local';

export const PRETEND_PRICES: Record<PlanId, Price> = {
  yearly: { amount: 590, currency: 'CZK' },
  monthly: { amount: 79, currency: 'CZK' },
};

export const setLocalEntitlement = {
  method: 'PUT',
  path: '/local/entitlement',
  summary: 'Grant the bearer a trial or Premium from now, or let it lapse',
  access: 'account',
  body: z.object({ state: z.enum(['trial', 'premium', 'lapsed']) }),
  reply: z.object({ user: userSchema }),
} satisfies Endpoint;

/** Stands for an Apple ID or a Google account, which owns purchases whoever is signed in to the app. */
const shopperSchema = z.uuid();

export const buyInPretendStore = {
  method: 'POST',
  path: '/local/store/purchases',
  summary: 'Subscribe in the pretend store. Nothing is granted until the receipt is submitted',
  access: 'account',
  body: z.object({
    shopper: shopperSchema,
    planId: z.enum(PLAN_IDS),
    withTrial: z.boolean(),
    isPending: z.boolean().default(false),
  }),
  reply: receiptSchema,
} satisfies Endpoint;

export const listPretendReceipts = {
  method: 'GET',
  path: '/local/store/purchases',
  summary: 'The receipts of what a shopper now owns in the pretend store',
  access: 'account',
  query: z.object({ shopper: shopperSchema }),
  reply: z.object({ receipts: z.array(receiptSchema) }),
} satisfies Endpoint;

export const STORE_EVENTS = [
  'approve',
  'decline',
  'nearEnd',
  'renew',
  'cancel',
  'failPayment',
  'hold',
  'lapse',
] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];

export const causeStoreEvent = {
  method: 'POST',
  path: '/local/store/events',
  summary: 'Change the bearer’s latest purchase in the pretend store, which then notifies the server',
  access: 'account',
  body: z.object({ event: z.enum(STORE_EVENTS) }),
} satisfies Endpoint;
