import type { Audience, PremiumCapability } from '@castles/core/access';
import type { Coverage } from '@castles/core/api/catalogue';
import type { PlanId, PlanStatus, Price, Receipt, Subscription } from '@castles/core/models/plan';
import type { en } from '../locales/en';

export interface Offer {
  planId: PlanId;
  /** What is billed for each period. */
  price: Price;
  /** 0 where there is no trial for this buyer. */
  trialDays: number;
}

export interface Order {
  planId: PlanId;
  /** The user's id, which the store attaches to the purchase. */
  accountId: string;
  withTrial: boolean;
}

export type StoreSale =
  | { outcome: 'bought'; receipt: Receipt }
  | { outcome: 'pending'; receipt?: Receipt }
  | { outcome: 'cancelled' };

/** The store's side of billing. docs/running/subscriptions.md says what each method must do. */
export interface StoreAdapter {
  getOffers(): Promise<Offer[]>;
  buy(order: Order): Promise<StoreSale>;
  ownedReceipts(accountId: string): Promise<Receipt[]>;
  finish?(receipt: Receipt): Promise<void>;
  watchReceipts?(listener: (receipt: Receipt) => void): () => void;
  /** For a store that has no web page for managing subscriptions. */
  openManagement?(): void;
}

/** What became of a receipt. `unsent` is kept on the phone and sent again. */
export type ReceiptOutcome = 'granted' | 'pending' | 'inactive' | 'otherAccount' | 'invalid' | 'unsent';

export type PurchaseOutcome = ReceiptOutcome | 'cancelled';

/** A subscription that exists, and gives no Premium for now. */
export type StoppedState = 'pending' | 'onHold' | 'paused';
export type RestoreOutcome = 'restored' | StoppedState | 'nothing' | 'otherAccount';

export interface BillingService {
  /** Empty where nothing can be bought. */
  getOffers(): Promise<Offer[]>;
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  restore: () => Promise<RestoreOutcome>;
  /** Asks the server, and renews the phone's cache with its answer. */
  getEntitlement(): Promise<PlanStatus>;
}

/** Something to mend or wait for, which buying again would not help. */
export type PlanProblem = 'unconfirmed' | 'signedOut' | 'unsent' | 'grace' | StoppedState;

/** The plan as screens show it. */
export interface PlanSummary {
  audience: Audience;
  subscription: Subscription | null;
  problem: PlanProblem | null;
  /** By the server's clock, where the phone has heard it. */
  now: Date;
  /** When the current period ends, or the last one did. */
  endsAt: string | null;
  daysLeft: number;
  isTrialEnding: boolean;
  /** The only purchase of this account ended while it awaited approval. */
  wasDeclined: boolean;
}

/** What a purchase, a restore or a check came to, in words. */
export interface Feedback {
  kind: 'success' | 'info' | 'neutral' | 'warning' | 'error';
  message: string;
}

/** What the Paywall leads with. */
export type Pitch = PremiumCapability | 'general';

export type Content = keyof Coverage & keyof typeof en.content;

export interface Benefit {
  name: keyof typeof en.benefit;
  counts: { content: Content; count: number }[];
}
