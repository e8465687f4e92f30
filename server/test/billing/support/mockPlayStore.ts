import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { DAY_MS } from '@castles/core/durations';
import { jwtVerify, SignJWT } from 'jose';
import { listenAsStore, pemOf } from './mockStore';

const PACKAGE = 'cz.example.castles';
const PURCHASES = `/androidpublisher/v3/applications/${PACKAGE}/purchases`;
const [SERVICE_EMAIL, PUSH_EMAIL] = ['billing@example.org', 'push@example.org'];
const AUDIENCE = 'castles-notifications';

export const rsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Google's token endpoint, its keys and the Play Developer API. A purchase is the API's own JSON. */
export async function mockPlayStore(now) {
  const [serviceKeys, googleKeys] = [rsaKeys(), rsaKeys()];
  const purchases = new Map();

  async function grantToken(form) {
    const { payload } = await jwtVerify(form.get('assertion'), serviceKeys.publicKey, {
      issuer: SERVICE_EMAIL,
      // The assertion names Google, wherever it is sent.
      audience: 'https://oauth2.googleapis.com/token',
    });
    const isRight =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    return isRight ? [200, { access_token: 'granted', expires_in: 3600 }] : [400, { error: 'invalid_grant' }];
  }

  const mock = await listenAsStore(async ({ method, url, headers }, body) => {
    if (url === '/token') return grantToken(new URLSearchParams(body));
    if (url === '/keys')
      return [200, { keys: [{ ...googleKeys.publicKey.export({ format: 'jwk' }), kid: 'g1' }] }];
    if (headers.authorization !== 'Bearer granted') return [401];
    const token = /tokens\/([^:]+)/.exec(url)[1];
    const purchase = purchases.get(token);
    if (!purchase) return [404, { error: { code: 404 } }];
    if (purchase.isGone) return [410, { error: { code: 410 } }];
    if (method === 'GET' && url === `${PURCHASES}/subscriptionsv2/tokens/${token}`) return [200, purchase];
    const acknowledging = `${PURCHASES}/subscriptions/${purchase.lineItems[0].productId}/tokens/${token}:acknowledge`;
    if (method !== 'POST' || url !== acknowledging || purchase.failsToAcknowledge) return [500];
    purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return [204];
  });

  return Object.assign(mock, {
    env: {
      PLAY_PACKAGE_NAME: PACKAGE,
      PLAY_SERVICE_ACCOUNT_EMAIL: SERVICE_EMAIL,
      // As it is pasted from a service account's JSON file.
      PLAY_PRIVATE_KEY: pemOf(serviceKeys.privateKey).replaceAll('\n', '\\n'),
      PLAY_PUSH_EMAIL: PUSH_EMAIL,
      PLAY_PUSH_AUDIENCE: AUDIENCE,
      PLAY_API_URL: mock.url,
      PLAY_TOKEN_URL: `${mock.url}/token`,
      PLAY_PUSH_KEYS_URL: `${mock.url}/keys`,
    },
    sell(buyer, given = {}, item = {}) {
      const recurringPrice = { currencyCode: 'EUR', units: '23', nanos: 990_000_000 };
      const purchase = {
        token: `${randomUUID()}.AO-J1O_x`,
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: buyer && { obfuscatedExternalAccountId: buyer.user.id },
        lineItems: [
          {
            productId: 'premium_yearly',
            expiryTime: new Date(now().getTime() + 30 * DAY_MS).toISOString(),
            autoRenewingPlan: { autoRenewEnabled: true, recurringPrice },
            ...item,
          },
        ],
        ...given,
      };
      purchases.set(purchase.token, purchase);
      return purchase;
    },
    /** The body and headers of a Pub/Sub push. */
    async pushOf(notification, claims = {}, key = googleKeys.privateKey) {
      const data = Buffer.from(JSON.stringify({ packageName: PACKAGE, ...notification })).toString('base64');
      const bearer = await new SignJWT({
        iss: 'https://accounts.google.com',
        aud: AUDIENCE,
        email: PUSH_EMAIL,
        email_verified: true,
        exp: Math.floor(Date.now() / 1000) + 3600,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: 'g1' })
        .sign(key);
      return [{ message: { messageId: '1', data } }, { authorization: `Bearer ${bearer}` }];
    },
  });
}
