import type { KeyObject, X509Certificate } from 'node:crypto';
import { type PlanId, priceSchema, type SubscriptionState } from '@castles/core/models/plan';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { readAppleSigned } from './appleSignature';
import { askStore, expectAnswer } from './askStore';
import { badNotification, badReceipt, planOfProduct, type Purchase, type Store, StoreOutage } from './store';

export interface AppleConfig {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  roots: readonly X509Certificate[];
  /** The API's address for each environment that Apple signs for. */
  urls: { Production: string; Sandbox: string };
}

const transactionSchema = z.object({
  originalTransactionId: z.string().regex(/^\d{1,32}$/),
  bundleId: z.string(),
  environment: z.string(),
  productId: z.string(),
  signedDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
  offerType: z.number().optional(),
  offerDiscountType: z.string().optional(),
});
type Transaction = z.infer<typeof transactionSchema>;

const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  autoRenewProductId: z.string().optional(),
  gracePeriodExpiresDate: z.number().optional(),
  /** In thousandths. */
  renewalPrice: z.number().optional(),
  currency: z.string().optional(),
});

const latestSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusesSchema = z.object({ data: z.array(z.object({ lastTransactions: z.array(latestSchema) })) });
const unknownTransactionSchema = z.object({ errorCode: z.literal([4040005, 4040010]) });

const notificationSchema = z.object({
  notificationType: z.string(),
  data: z
    .object({
      bundleId: z.string(),
      environment: z.string(),
      appAppleId: z.number().optional(),
      signedTransactionInfo: z.string().optional(),
    })
    .optional(),
});

const STATES: Record<number, SubscriptionState> = { 1: 'active', 3: 'onHold', 4: 'grace' };
const INTRODUCTORY_OFFER = 1;

/** The environments number their transactions apart. */
const purchaseIdOf = ({ environment, originalTransactionId }: Transaction): string =>
  `${environment}:${originalTransactionId}`;

function purchaseOf(transaction: Transaction, planId: PlanId, state: SubscriptionState): Purchase {
  return {
    id: purchaseIdOf(transaction),
    planId,
    state: transaction.revocationDate ? 'ended' : state,
    isTrial: transaction.offerType === INTRODUCTORY_OFFER && transaction.offerDiscountType === 'FREE_TRIAL',
    // A transaction does not tell whether it will renew, so alone it proves its own period and no more.
    willRenew: false,
    renewalPrice: null,
    periodEndsAt: new Date(transaction.expiresDate),
    accountId: transaction.appAccountToken?.toLowerCase(),
    isTest: transaction.environment !== 'Production',
  };
}

export function appleStore(config: AppleConfig): Store {
  const urls = new Map(Object.entries(config.urls));

  async function readSigned<Payload>(jws: string, schema: z.ZodType<Payload>): Promise<Payload | undefined> {
    return schema.safeParse(await readAppleSigned(jws, config.roots)).data;
  }

  const apiToken = (): Promise<string> =>
    new SignJWT({ bid: config.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: config.keyId, typ: 'JWT' })
      .setIssuer(config.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(config.privateKey);

  async function fetchLatest(purchaseId: string): Promise<z.infer<typeof latestSchema> | undefined> {
    const [environment = '', id] = purchaseId.split(':');
    const url = urls.get(environment);
    if (!url) return undefined;
    const headers = { authorization: `Bearer ${await apiToken()}` };
    const answer = await askStore(`${url}/inApps/v1/subscriptions/${id}`, { headers });
    // Apple signed this purchase, so its API has merely not caught up with it yet.
    if (unknownTransactionSchema.safeParse(answer.body).success)
      throw new StoreOutage('it lacks the purchase');
    return expectAnswer(answer, statusesSchema)
      .data.flatMap((group) => group.lastTransactions)
      .find((latest) => latest.originalTransactionId === id);
  }

  return {
    manageUrl: 'https://apps.apple.com/account/subscriptions',

    async readReceipt(proof) {
      const transaction = await readSigned(proof, transactionSchema);
      if (!transaction) throw badReceipt('it is no subscription signed by the App Store');
      if (transaction.bundleId !== config.bundleId) throw badReceipt('it is for another app');
      if (!urls.get(transaction.environment))
        throw badReceipt('it comes from neither the App Store nor its sandbox');
      const planId = planOfProduct(transaction.productId);
      if (!planId) throw badReceipt('it is for another product');
      const purchase = purchaseOf(transaction, planId, 'active');
      return {
        purchaseId: purchase.id,
        signed: { purchase, at: new Date(transaction.signedDate), isPartial: true },
      };
    },

    async lookUp(purchaseId) {
      const latest = await fetchLatest(purchaseId);
      if (!latest) return null;
      const transaction = await readSigned(latest.signedTransactionInfo, transactionSchema);
      const renewal = await readSigned(latest.signedRenewalInfo, renewalSchema);
      if (!transaction || !renewal) throw new StoreOutage('its answer is not signed under a trusted root');
      const planId = planOfProduct(transaction.productId);
      if (!planId || transaction.bundleId !== config.bundleId) return null;
      const purchase = purchaseOf(transaction, planId, STATES[latest.status] ?? 'ended');
      const graceEnd = purchase.state === 'grace' ? renewal.gracePeriodExpiresDate : undefined;
      const { renewalPrice, currency } = renewal;
      const amount = renewalPrice && renewalPrice / 1000;
      return {
        ...purchase,
        planId: planOfProduct(renewal.autoRenewProductId ?? '') ?? planId,
        renewalPrice: priceSchema.safeParse({ amount, currency }).data ?? null,
        willRenew: renewal.autoRenewStatus === 1,
        periodEndsAt: new Date(graceEnd ?? transaction.expiresDate),
      };
    },

    async readNotification(body) {
      const jws = z.object({ signedPayload: z.string() }).safeParse(body).data?.signedPayload;
      const notification = await readSigned(jws ?? '', notificationSchema);
      if (!notification) throw badNotification();
      const { data } = notification;
      if (!data) return undefined;
      const hasOtherAppId = data.environment === 'Production' && data.appAppleId !== config.appId;
      if (data.bundleId !== config.bundleId || hasOtherAppId) throw badNotification();
      const transaction = await readSigned(data.signedTransactionInfo ?? '', transactionSchema);
      return transaction && purchaseIdOf(transaction);
    },
  };
}
