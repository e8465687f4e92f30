import { grantsPremium, priceSchema, PRODUCT_IDS, type SubscriptionState } from '@castles/core/models/plan';
import { instantSchema } from '@castles/core/models/primitives';
import { z } from 'zod';
import { Refusal } from '../../../http/errors';
import { askStore, expectAnswer, type StoreAnswer } from './askStore';
import { accessTokenSource, pushChecker, type PushSender, type ServiceAccount } from './googleAuth';
import { badReceipt, planOfProduct, type Purchase, type Store } from './store';

export interface GoogleConfig {
  packageName: string;
  apiUrl: string;
  serviceAccount: ServiceAccount;
  pushSender: PushSender;
}

/** It becomes part of an address, where a leading dot could name another resource. */
const tokenSchema = z.string().regex(/^\w[\w.-]{0,2047}$/);
const accountSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const moneySchema = z
  .object({ currencyCode: z.string(), units: z.coerce.number().default(0), nanos: z.number().default(0) })
  .transform(({ currencyCode, units, nanos }) => ({ amount: units + nanos / 1e9, currency: currencyCode }))
  .pipe(priceSchema);

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: accountSchema,
  /** Present when someone subscribes again in the Play Store, where the app can give no account. */
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: accountSchema }).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: instantSchema.optional(),
      autoRenewingPlan: z
        .object({ autoRenewEnabled: z.boolean().optional(), recurringPrice: z.unknown().optional() })
        .optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});

const namedSchema = z.object({ purchaseToken: tokenSchema }).optional();
const pushSchema = z.object({ message: z.object({ data: z.base64() }) });
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: namedSchema,
  voidedPurchaseNotification: namedSchema,
});

const STATES: Record<string, SubscriptionState> = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Cancelled means that it will not renew; what was paid for runs on.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'onHold',
  SUBSCRIPTION_STATE_PAUSED: 'paused',
};

/** A malformed token or another app's, an unknown one, and one that expired over 60 days ago. */
const NO_SUCH_PURCHASE = [400, 404, 410];

function purchaseOf(id: string, subscription: z.infer<typeof subscriptionSchema>): Purchase | null {
  const { subscriptionState, lineItems, externalAccountIdentifiers, outOfAppPurchaseContext } = subscription;
  const endOf = ({ expiryTime }: { expiryTime?: string }): number =>
    expiryTime ? Date.parse(expiryTime) : 0;
  // A change of plan that waits for the next renewal lists both plans; the one to come has no end yet.
  const items = lineItems.filter((each) => planOfProduct(each.productId)).sort((a, b) => endOf(b) - endOf(a));
  const [item] = items;
  const renewing = items.find((each) => each.autoRenewingPlan?.autoRenewEnabled);
  const planId = item && planOfProduct((renewing ?? item).productId);
  if (!item || !planId) return null;
  const state = STATES[subscriptionState] ?? 'ended';
  const hasBegun = !subscriptionState.startsWith('SUBSCRIPTION_STATE_PENDING');
  const account = externalAccountIdentifiers ?? outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    id,
    planId,
    state,
    isTrial: Boolean(item.offerPhase?.freeTrial),
    willRenew: Boolean(renewing),
    renewalPrice: moneySchema.safeParse(renewing?.autoRenewingPlan?.recurringPrice).data ?? null,
    periodEndsAt: hasBegun && item.expiryTime ? new Date(item.expiryTime) : null,
    accountId: account?.obfuscatedExternalAccountId,
    replacesId: hasBegun ? subscription.linkedPurchaseToken : undefined,
    isTest: subscription.testPurchase !== undefined,
    needsAcknowledging:
      grantsPremium(state) && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

function readPush(body: unknown): z.infer<typeof notificationSchema> {
  try {
    const json = Buffer.from(pushSchema.parse(body).message.data, 'base64').toString();
    return notificationSchema.parse(JSON.parse(json));
  } catch {
    throw new Refusal(400, 'bad_request', 'The message holds no notification from Google Play');
  }
}

export function googleStore(config: GoogleConfig): Store {
  const accessToken = accessTokenSource(config.serviceAccount);
  const checkPush = pushChecker(config.pushSender);
  const purchases = `${config.apiUrl}/androidpublisher/v3/applications/${config.packageName}/purchases`;

  async function ask(method: 'GET' | 'POST', path: string): Promise<StoreAnswer> {
    const headers = { authorization: `Bearer ${await accessToken()}` };
    return askStore(purchases + path, { method, headers });
  }

  return {
    manageUrl: `https://play.google.com/store/account/subscriptions?package=${config.packageName}`,

    async readReceipt(proof) {
      if (!tokenSchema.safeParse(proof).success) throw badReceipt('it is no purchase token');
      return { purchaseId: proof };
    },

    async lookUp(token) {
      const answer = await ask('GET', `/subscriptionsv2/tokens/${token}`);
      if (NO_SUCH_PURCHASE.includes(answer.status)) return null;
      return purchaseOf(token, expectAnswer(answer, subscriptionSchema));
    },

    // Google refunds a purchase that is not acknowledged within three days.
    async acknowledge({ id, planId }) {
      const answer = await ask('POST', `/subscriptions/${PRODUCT_IDS[planId]}/tokens/${id}:acknowledge`);
      expectAnswer(answer, z.unknown());
    },

    async readNotification(body, authorization) {
      await checkPush(authorization);
      const { packageName, subscriptionNotification, voidedPurchaseNotification } = readPush(body);
      if (packageName !== config.packageName) return undefined;
      return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken;
    },
  };
}
