import { pathOf } from '@castles/core/api/endpoint';
import type { BrowserProvider } from '@castles/core/models/user';
import fastifyFormbody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { exportJWK, generateKeyPair, type GenerateKeyPairResult, SignJWT } from 'jose';
import { z } from 'zod';
import { callbackPath } from '../features/accounts/handoff';
import {
  APPLE_ISSUER,
  GOOGLE_ISSUER,
  type IdentityProvider,
  identityProvider,
} from '../features/accounts/identityProviders';
import { pageRoute } from '../features/accounts/pages';
import { html, languageOf, sendPage } from '../http/page';
import type { StandIn } from './standIn';

const CLIENT_ID = 'local';
/** Never called: `backChannel` answers in its place, and browsers are sent to our own origin. */
const ORIGIN = 'https://provider.invalid';

const PROVIDERS = {
  google: { name: 'Google', issuer: GOOGLE_ISSUER, cancelled: 'access_denied' },
  apple: { name: 'Apple', issuer: APPLE_ISSUER, cancelled: 'user_cancelled_authorize' },
};

const TEXTS = {
  en: {
    title: (name: string) => `Stand-in for ${name}`,
    about: 'Local mode calls no outside service. Enter any address; the same one gives the same account.',
    email: 'E-mail address',
    proceed: 'Continue',
    cancel: 'Cancel',
  },
  cs: {
    title: (name: string) => `Náhrada za ${name}`,
    about:
      'Místní režim nevolá žádnou cizí službu. Zadejte libovolnou adresu; stejná adresa znamená stejný účet.',
    email: 'E-mailová adresa',
    proceed: 'Pokračovat',
    cancel: 'Zrušit',
  },
};

let signingKeys: Promise<GenerateKeyPairResult> | undefined;
// Made on first use, since RSA keys take a moment and most runs need none.
const keys = (): Promise<GenerateKeyPairResult> => (signingKeys ??= generateKeyPair('RS256'));

const askedSchema = z.object({ state: z.string(), nonce: z.string() });
const chosenSchema = z.object({ email: z.string(), cancel: z.string().optional() });

async function signIdToken(issuer: string, email: string, nonce: string): Promise<string> {
  return new SignJWT({ email, email_verified: true, hd: email.split('@')[1], nonce })
    .setProtectedHeader({ alg: 'RS256' })
    .setIssuer(issuer)
    .setAudience(CLIENT_ID)
    .setSubject(email)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign((await keys()).privateKey);
}

/** Answers the server's own calls to a provider. The code that the page gave is the signed token itself. */
async function backChannel(url: string, { body }: { body: unknown }): Promise<Response> {
  if (url.endsWith('keys')) return Response.json({ keys: [await exportJWK((await keys()).publicKey)] });
  return Response.json({
    id_token: (body as URLSearchParams).get('code'),
    access_token: 'unused',
    token_type: 'Bearer',
  });
}

async function authorizePage(api: FastifyInstance, provider: BrowserProvider, path: string): Promise<void> {
  const { name, issuer, cancelled } = PROVIDERS[provider];
  await api.register(fastifyFormbody);
  const pages = api.withTypeProvider<ZodTypeProvider>();

  pages.get(path, pageRoute(`A page in ${name}’s place`, { querystring: askedSchema }), (request, reply) => {
    const language = languageOf(request);
    const texts = TEXTS[language];
    const form = html`<p>${texts.about}</p>
      <form method="post">
        <label for="email">${texts.email}</label>
        <input id="email" name="email" type="email" required value="sample@example.org" />
        <button class="primary">${texts.proceed}</button>
        <button name="cancel" value="yes" formnovalidate>${texts.cancel}</button>
      </form>`;
    return sendPage(reply, language, texts.title(name), form);
  });

  pages.post(
    path,
    pageRoute('Return to the callback as this address', { querystring: askedSchema, body: chosenSchema }),
    async ({ query: { state, nonce }, body: { email, cancel } }, reply) => {
      const outcome = cancel
        ? { error: cancelled }
        : { code: await signIdToken(issuer, email.toLowerCase(), nonce) };
      return reply.redirect(pathOf({ path: callbackPath(provider) }, { query: { state, ...outcome } }), 303);
    },
  );
}

/** A page in the provider's place. The server's real code exchanges its code and verifies its token. */
export function localIdentityProvider(provider: BrowserProvider): StandIn<IdentityProvider> {
  const path = `/local/${provider}/authorize`;
  const real = identityProvider(provider, {
    authorizeUrl: ORIGIN + path,
    tokenUrl: `${ORIGIN}/token`,
    keysUrl: `${ORIGIN}/keys`,
    clientId: CLIENT_ID,
    clientSecret: async () => '',
    fetch: backChannel,
  });
  return {
    parts: {
      ...real,
      authorizeUrl: (request) =>
        real.authorizeUrl(request).replace(ORIGIN, new URL(request.callbackUrl).origin),
    },
    routes: (api) => void api.register((pages) => authorizePage(pages, provider, path)),
  };
}
