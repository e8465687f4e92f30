import { generateKeyPairSync, randomInt } from 'node:crypto';
import { DAY_MS } from '@castles/core/durations';
import { jwtVerify } from 'jose';
import { appleChain } from './appleChain';
import { listenAsStore, pemOf } from './mockStore';

const BUNDLE_ID = 'cz.example.castles';

/** The App Store Server API. A subscription is a plain object, which a test changes as time goes by. */
export async function mockAppStore(now) {
  const chain = await appleChain();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptions = new Map();
  const dated = (payload) => ({ signedDate: now().getTime(), ...payload });

  const mock = await listenAsStore(async ({ url, headers }) => {
    const { payload, protectedHeader } = await jwtVerify(headers.authorization.slice(7), apiKey.publicKey, {
      issuer: 'issuer-1',
      audience: 'appstoreconnect-v1',
      maxTokenAge: '1h',
    });
    if (payload.bid !== BUNDLE_ID || protectedHeader.kid !== 'KEY1') return [401];
    const [, environment, id] = /^\/(\w+)\/inApps\/v1\/subscriptions\/(\d+)$/.exec(url);
    const subscription = subscriptions.get(id);
    if (subscription?.transaction.environment !== environment) return [404, { errorCode: 4040010 }];
    const latest = {
      originalTransactionId: id,
      status: subscription.status,
      signedTransactionInfo: await chain.sign(dated(subscription.transaction)),
      signedRenewalInfo: await chain.sign(dated(subscription.renewal)),
    };
    await subscription.beforeAnswer?.();
    return [200, { data: [{ lastTransactions: [latest] }] }];
  });

  return Object.assign(mock, {
    chain,
    env: {
      APP_STORE_BUNDLE_ID: BUNDLE_ID,
      APP_STORE_APP_ID: '1234',
      APP_STORE_ISSUER_ID: 'issuer-1',
      APP_STORE_KEY_ID: 'KEY1',
      APP_STORE_PRIVATE_KEY: pemOf(apiKey.privateKey),
      APP_STORE_ROOT_CERTIFICATES: `${(await appleChain()).rootPem}\n${chain.rootPem}`,
      APP_STORE_API_URL: `${mock.url}/Production`,
      APP_STORE_SANDBOX_API_URL: `${mock.url}/Sandbox`,
    },
    sell(buyer, given = {}) {
      const transaction = {
        originalTransactionId: String(randomInt(2 ** 47)),
        bundleId: BUNDLE_ID,
        environment: 'Production',
        productId: 'premium_monthly',
        expiresDate: now().getTime() + 30 * DAY_MS,
        appAccountToken: buyer?.user.id.toUpperCase(),
        ...given,
      };
      const renewal = { autoRenewStatus: 1, renewalPrice: 79_000, currency: 'CZK' };
      const subscription = { status: 1, transaction, renewal };
      subscriptions.set(transaction.originalTransactionId, subscription);
      return subscription;
    },
    receiptOf: async ({ transaction }, signer = chain, header?) => ({
      store: 'apple',
      proof: await signer.sign(dated(transaction), header),
    }),
    async notificationOf(notificationType, { transaction }, given = {}, signer = chain) {
      const signedTransactionInfo = await signer.sign(dated(transaction));
      const { bundleId, environment } = transaction;
      const data = { bundleId, environment, appAppleId: 1234, signedTransactionInfo, ...given };
      return { signedPayload: await signer.sign(dated({ notificationType, data })) };
    },
  });
}
