import type { KeyObject } from 'node:crypto';
import { MINUTE_MS } from '@castles/core/durations';
import { createRemoteJWKSet, errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { askStore, expectAnswer, STORE_TIMEOUT_MS } from './askStore';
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

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Gives the service account's access token, which is kept until a minute before it ends. */
export function accessTokenSource({ email, privateKey, tokenUrl }: ServiceAccount): () => Promise<string> {
  let kept = { token: '', untilMs: 0 };
  return async () => {
    if (Date.now() < kept.untilMs) return kept.token;
    const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(email)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const grant = expectAnswer(await askStore(tokenUrl, { method: 'POST', body }), grantSchema);
    kept = { token: grant.access_token, untilMs: Date.now() + grant.expires_in * 1000 - MINUTE_MS };
    return kept.token;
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
