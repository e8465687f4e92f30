import { ReceiptRefusal } from '@castles/core/api/billing';
import {
  PLAN_IDS,
  type PlanId,
  type Price,
  PRODUCT_IDS,
  type SubscriptionState,
} from '@castles/core/models/plan';
import { Refusal } from '../../../http/errors';

/** What a store says of one subscription. */
export interface Purchase {
  /** Stays the same through renewals. */
  id: string;
  /** After a change of plan, the one that renews, so that it goes with `renewalPrice`. */
  planId: PlanId;
  state: SubscriptionState;
  isTrial: boolean;
  willRenew: boolean;
  renewalPrice: Price | null;
  periodEndsAt: Date | null;
  /** The user id that the app gave the store when buying. */
  accountId?: string;
  /** The purchase that this one takes the place of. */
  replacesId?: string;
  needsAcknowledging?: boolean;
  /** A test account bought it, for nothing. */
  isTest?: boolean;
}

/** A purchase as it stood at an instant. */
export interface PurchaseSnapshot {
  purchase: Purchase;
  at: Date;
  /** It comes from a signed receipt, which knows nothing of grace or renewal, so it may only add time. */
  isPartial?: boolean;
}

export interface Store {
  manageUrl: string | null;
  /** Names a receipt's purchase. A signed receipt also tells how that stood when it was signed. */
  readReceipt(proof: string): Promise<{ purchaseId: string; signed?: PurchaseSnapshot }>;
  /** Null if the store knows no such purchase of Premium. Throws `StoreOutage` if it cannot say. */
  lookUp(purchaseId: string): Promise<Purchase | null>;
  acknowledge?(purchase: Purchase): Promise<void>;
  /** Authenticates a notification, and names its purchase if it concerns one of ours. */
  readNotification?(body: unknown, authorization: string | undefined): Promise<string | undefined>;
}

export type Stores = Partial<Record<string, Store>>;

export class StoreOutage extends Refusal {
  constructor(reason: string) {
    super(503, 'store_unavailable', `The store could not be asked: ${reason}`);
  }
}

export const badReceipt = (reason: string): Refusal =>
  new Refusal(422, ReceiptRefusal.invalid, `The receipt was refused: ${reason}`);

export const badNotification = (): Refusal =>
  new Refusal(401, 'bad_notification', 'The notification does not come from the store');

export const planOfProduct = (productId: string): PlanId | undefined =>
  PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === productId);
