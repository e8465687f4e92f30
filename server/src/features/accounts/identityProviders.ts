import { type BrowserProvider, displayNameSchema, emailAddressSchema } from '@castles/core/models/user';
import * as openid from 'openid-client';
import { z } from 'zod';
import type { Identity } from './proofs';

const TIMEOUT_SECONDS = 8;

/** Where a provider is, and who we are to it. */
export interface ProviderAccess {
  authorizeUrl: string;
  tokenUrl: string;
  keysUrl: string;
  revokeUrl?: string;
  clientId: string;
  clientSecret(): Promise<string>;
  fetch?: openid.CustomFetch;
}

/** What the provider sent to our callback, and what we had sent to it. */
interface ProviderAnswer {
  code: string;
  callbackUrl: string;
  nonce: string;
  /** Apple's unsigned JSON with the name, on the first sign-in only. */
  user?: string;
}

export interface IdentityProvider {
  authorizeUrl(request: { callbackUrl: string; state: string; nonce: string }): string;
  /** Throws unless the provider vouches for an identity in a token that was made for this very sign-in. */
  identify(answer: ProviderAnswer): Promise<Identity>;
  revoke(refreshToken: string): Promise<void>;
}

interface ProviderRules {
  issuer: string;
  parameters: Record<string, string>;
  vouchesFor(email: string, claims: openid.IDToken): boolean;
  nameOf(claims: openid.IDToken, answer: ProviderAnswer): unknown;
}

export const APPLE_ISSUER = 'https://appleid.apple.com';
export const GOOGLE_ISSUER = 'https://accounts.google.com';

const appleUserSchema = z.object({ name: z.object({ firstName: z.string() }) });

function appleFirstName(user: string | undefined): string | undefined {
  try {
    return appleUserSchema.parse(JSON.parse(user ?? '')).name.firstName;
  } catch {
    return undefined;
  }
}

const RULES: Record<BrowserProvider, ProviderRules> = {
  google: {
    issuer: GOOGLE_ISSUER,
    parameters: { scope: 'openid email profile', prompt: 'select_account' },
    // Any other address was checked once, long ago, and may have changed hands.
    vouchesFor: (email, { email_verified, hd }) =>
      email_verified === true && (email.endsWith('@gmail.com') || Boolean(hd)),
    nameOf: ({ given_name }) => given_name,
  },
  apple: {
    issuer: APPLE_ISSUER,
    parameters: { scope: 'name email', response_mode: 'form_post' },
    vouchesFor: (_email, { email_verified }) => email_verified === true || email_verified === 'true',
    nameOf: (_claims, { user }) => appleFirstName(user),
  },
};

function configure(issuer: string, access: ProviderAccess): openid.Configuration {
  const server = {
    issuer,
    authorization_endpoint: access.authorizeUrl,
    token_endpoint: access.tokenUrl,
    jwks_uri: access.keysUrl,
    revocation_endpoint: access.revokeUrl,
  };
  const config = new openid.Configuration(server, access.clientId);
  config.timeout = TIMEOUT_SECONDS;
  if (access.fetch) config[openid.customFetch] = access.fetch;
  // Only a mock on loopback is reached without TLS.
  if (new URL(access.tokenUrl).hostname === '127.0.0.1') openid.allowInsecureRequests(config);
  openid.enableNonRepudiationChecks(config);
  return config;
}

/** OpenID Connect's code flow, as Google or Apple speaks it. */
export function identityProvider(provider: BrowserProvider, access: ProviderAccess): IdentityProvider {
  const rules = RULES[provider];
  const config = configure(rules.issuer, access);
  // Apple's secret is a short-lived token, so it is made for each call.
  const secret = async (): Promise<Record<string, string>> => ({
    client_secret: await access.clientSecret(),
  });

  return {
    authorizeUrl({ callbackUrl, state, nonce }) {
      const parameters = { redirect_uri: callbackUrl, state, nonce, ...rules.parameters };
      // %20 means a space to every parser, and a plus only to some.
      return openid.buildAuthorizationUrl(config, parameters).href.replaceAll('+', '%20');
    },

    async identify(answer) {
      const callback = new URL(answer.callbackUrl);
      callback.searchParams.set('code', answer.code);
      const tokens = await openid.authorizationCodeGrant(
        config,
        callback,
        { expectedNonce: answer.nonce },
        await secret(),
      );
      const claims = tokens.claims()!;
      const email = emailAddressSchema.safeParse(claims.email).data ?? null;
      return {
        provider,
        subject: z.string().min(1).parse(claims.sub),
        email,
        isEmailProved: email !== null && rules.vouchesFor(email, claims),
        name: displayNameSchema.safeParse(rules.nameOf(claims, answer)).data,
        refreshToken: access.revokeUrl && tokens.refresh_token,
      };
    },

    async revoke(token) {
      if (access.revokeUrl)
        await openid.tokenRevocation(config, token, {
          token_type_hint: 'refresh_token',
          ...(await secret()),
        });
    },
  };
}
