import { generateKeyPairSync, randomUUID } from 'node:crypto';
import fastifyFormbody from '@fastify/formbody';
import Fastify from 'fastify';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT } from 'jose';

const ISSUERS = {
  'google-client': 'https://accounts.google.com',
  'apple-client': 'https://appleid.apple.com',
};

/** Google's and Apple's back channel on loopback. It checks our credentials as they document, and signs what it is told. */
export async function startMockProvider() {
  const keys = await generateKeyPair('RS256');
  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const grants = new Map();
  const state = { revoked: [], isDown: false };

  async function isOurClient({ client_id, client_secret }) {
    if (client_id === 'google-client') return client_secret === 'google-secret';
    const expected = {
      issuer: 'TEAM',
      subject: client_id,
      audience: ISSUERS[client_id],
      requiredClaims: ['iat', 'exp'],
    };
    const verified = await jwtVerify(client_secret, appleKey.publicKey, expected).catch(() => undefined);
    return verified?.protectedHeader.kid === 'KEY';
  }

  const app = Fastify().register(fastifyFormbody);
  app.addHook('preHandler', async ({ body }, reply) => {
    if (state.isDown) return reply.status(503).send('down');
    if (body && !(await isOurClient(body))) return reply.status(400).send({ error: 'invalid_client' });
  });
  app.get('/auth/keys', async () => ({ keys: [{ ...(await exportJWK(keys.publicKey)), kid: 'one' }] }));
  app.post('/auth/token', async ({ body }, reply) => {
    const grant = grants.get(body.code);
    grants.delete(body.code);
    const isRight = body.grant_type === 'authorization_code' && grant?.redirectUri === body.redirect_uri;
    return isRight ? grant.tokens : reply.status(400).send({ error: 'invalid_grant' });
  });
  app.post('/auth/revoke', async ({ body, headers }, reply) => {
    const isForm = headers['content-type'].startsWith('application/x-www-form-urlencoded');
    const isHintRight = body.token_type_hint === 'refresh_token' && body.token?.startsWith('refresh-');
    if (!isForm || !isHintRight || body.client_id !== 'apple-client')
      return reply.status(400).send({ error: 'invalid_request' });
    state.revoked.push(body.token);
    return reply.send();
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  /** The user agrees on the page at `authorizeUrl`. Gives the fields that the provider sends to the callback. */
  async function approve(authorizeUrl, claims, { key = keys.privateKey, alg = 'RS256' } = {}) {
    const asked = Object.fromEntries(new URL(authorizeUrl).searchParams);
    const exp = Math.floor(Date.now() / 1000) + 600;
    const usual = {
      iss: ISSUERS[asked.client_id],
      aud: asked.client_id,
      nonce: asked.nonce,
      iat: exp - 600,
      exp,
    };
    const idToken = await new SignJWT({ ...usual, ...claims })
      .setProtectedHeader({ alg, kid: 'one' })
      .sign(key);
    const code = randomUUID();
    const tokens = {
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: 3600,
      id_token: idToken,
      refresh_token: `refresh-${claims.sub}`,
    };
    grants.set(code, { redirectUri: asked.redirect_uri, tokens });
    return { code, state: asked.state };
  }

  const settings = {
    GOOGLE_SIGN_IN_CLIENT_ID: 'google-client',
    GOOGLE_SIGN_IN_CLIENT_SECRET: 'google-secret',
    GOOGLE_SIGN_IN_AUTHORIZE_URL: `${url}/auth/authorize`,
    GOOGLE_SIGN_IN_TOKEN_URL: `${url}/auth/token`,
    GOOGLE_SIGN_IN_KEYS_URL: `${url}/auth/keys`,
    APPLE_SIGN_IN_CLIENT_ID: 'apple-client',
    APPLE_SIGN_IN_TEAM_ID: 'TEAM',
    APPLE_SIGN_IN_KEY_ID: 'KEY',
    APPLE_SIGN_IN_PRIVATE_KEY: appleKey.privateKey
      .export({ type: 'pkcs8', format: 'pem' })
      .replaceAll('\n', '\\n'),
    APPLE_SIGN_IN_URL: url,
  };
  return { state, settings, approve, close: () => app.close() };
}
