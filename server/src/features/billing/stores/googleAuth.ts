import type { KeyObject } from 'node:crypto';
import { type gaxios, JWT } from 'google-auth-library';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { STORE_TIMEOUT_MS } from './askStore';
import { badNotification, StoreOutage } from './store';

export interface ServiceAccount {
  email: string;
  privateKey: KeyObject;
  tokenUrl: string;
}

export interface PushSender {
  /** The service account that Pub/Sub pushes as. */
  email: string;
  audience: string;
  keysUrl: string;
}

export function accessTokenSource({ email, privateKey, tokenUrl }: ServiceAccount): () => Promise<string> {
  const client = new JWT({
    email,
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions: {
      // The library has no setting for the token's address.
      fetchImplementation: (_url, request) => fetch(tokenUrl, request),
      timeout: STORE_TIMEOUT_MS,
      // The app is waiting, and a purchase has its own schedule of checks.
      retryConfig: { retry: 0 },
    },
  });
  return async () => {
    const { token } = await client.getAccessToken().catch((error: gaxios.GaxiosError) => {
      throw new StoreOutage(`it gave no access token (${error.status ?? error.code ?? 'no usable answer'})`);
    });
    return token ?? '';
  };
}

/** Refuses a push that is not from our own Pub/Sub subscription. Anyone can get Google to sign for an audience. */
export function pushChecker(sender: PushSender): (authorization: string | undefined) => Promise<void> {
  const keys = createRemoteJWKSet(new URL(sender.keysUrl), { timeoutDuration: STORE_TIMEOUT_MS });
  return async (authorization = '') => {
    const { payload } = await jwtVerify(authorization.replace(/^Bearer /i, ''), keys, {
      algorithms: ['RS256'],
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: sender.audience,
      requiredClaims: ['exp'],
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError
        ? badNotification()
        : new StoreOutage('its keys are out of reach');
    });
    if (payload.email !== sender.email || payload.email_verified !== true) throw badNotification();
  };
}
