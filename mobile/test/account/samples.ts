import { randomUUID } from 'node:crypto';

export const userNamed = (displayName) => ({
  id: randomUUID(),
  displayName,
  email: null,
  provider: 'google',
  entitlement: 'free',
  entitlementExpiresAt: null,
});
export const EVA = userNamed('Eva');
export const SESSION = { user: EVA, token: 'eva-token' };
export const SIGNED_IN = [200, { accessToken: SESSION.token, user: EVA, recoveryKey: randomUUID() }];
export const REFUSED = [401, { error: { code: 'unauthorized', message: '' } }];

export const responseOf = (status, json) =>
  new Response(JSON.stringify(json), { status, headers: json && { 'content-type': 'application/json' } });
