import { type BrowserProvider, displayNameSchema, emailAddressSchema } from '@castles/core/models/user';
import { createRemoteJWKSet, customFetch, type JWTPayload, jwtVerify } from 'jose';
import { z } from 'zod';
import type { Identity } from './proofs';

const TIMEOUT_MS = 8000;

/** Where a provider is, and who we are to it. */
export interface ProviderAccess {
  authorizeUrl: string;
  tokenUrl: string;
  keysUrl: string;
  revokeUrl?: string;
  clientId: string;
  clientSecret(): Promise<string>;
  fetch?: (url: string, init: RequestInit) => Promise<Response>;
}

/** What the provider sent to our callback, and what we had sent to it. */
interface Answer {
  code: string;
  callbackUrl: string;
  nonce: string;
  /** Apple's unsigned JSON with the name, on the first sign-in only. */
  user?: string;
}

export interface IdentityProvider {
  authorizeUrl(request: { callbackUrl: string; state: string; nonce: string }): string;
  /** Throws unless the provider vouches for an identity in a token that was made for this very sign-in. */
  identify(answer: Answer): Promise<Identity>;
  revoke(refreshToken: string): Promise<void>;
}

interface Dialect {
  issuers: string[];
  parameters: Record<string, string>;
  vouchesFor(email: string, claims: JWTPayload): boolean;
  nameOf(claims: JWTPayload, answer: Answer): string | undefined;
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

const DIALECTS: Record<BrowserProvider, Dialect> = {
  google: {
    issuers: [GOOGLE_ISSUER, 'accounts.google.com'],
    parameters: { scope: 'openid email profile', prompt: 'select_account' },
    // Any other address was checked once, long ago, and may have changed hands.
    vouchesFor: (email, { email_verified, hd }) =>
      email_verified === true && (email.endsWith('@gmail.com') || Boolean(hd)),
    nameOf: ({ given_name }) => z.string().safeParse(given_name).data,
  },
  apple: {
    issuers: [APPLE_ISSUER],
    parameters: { scope: 'name email', response_mode: 'form_post' },
    vouchesFor: (_email, { email_verified }) => String(email_verified) === 'true',
    nameOf: (_claims, { user }) => appleFirstName(user),
  },
};

const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });

/** OpenID Connect's code flow, as Google or Apple speaks it. */
export function identityProvider(provider: BrowserProvider, access: ProviderAccess): IdentityProvider {
  const dialect = DIALECTS[provider];
  const send = access.fetch ?? fetch;
  const keys = createRemoteJWKSet(new URL(access.keysUrl), {
    [customFetch]: send,
    timeoutDuration: TIMEOUT_MS,
  });

  async function post(url: string, fields: Record<string, string>): Promise<string> {
    const client = { client_id: access.clientId, client_secret: await access.clientSecret() };
    const body = new URLSearchParams({ ...client, ...fields });
    const response = await send(url, { method: 'POST', body, signal: AbortSignal.timeout(TIMEOUT_MS) });
    const text = await response.text();
    if (response.ok) return text;
    // Logs keep an error's code alone; `invalid_client` there points at our settings.
    const code = /"error":\s*"(\w+)"/.exec(text)?.[1] ?? `HTTP ${response.status}`;
    throw Object.assign(new Error(`${provider} answered ${code}`), { code });
  }

  return {
    authorizeUrl({ callbackUrl, state, nonce }) {
      const url = new URL(access.authorizeUrl, callbackUrl);
      const ours = {
        client_id: access.clientId,
        redirect_uri: callbackUrl,
        response_type: 'code',
        state,
        nonce,
      };
      // %20 means a space to every parser, and a plus only to some.
      url.search = new URLSearchParams({ ...ours, ...dialect.parameters }).toString().replaceAll('+', '%20');
      return url.href;
    },

    async identify(answer) {
      const grant = { grant_type: 'authorization_code', code: answer.code, redirect_uri: answer.callbackUrl };
      const tokens = tokensSchema.parse(JSON.parse(await post(access.tokenUrl, grant)));
      const { payload: claims } = await jwtVerify(tokens.id_token, keys, {
        algorithms: ['RS256'],
        issuer: dialect.issuers,
        audience: access.clientId,
        requiredClaims: ['exp'],
        clockTolerance: 30,
      });
      const { sub } = z.object({ sub: z.string().min(1), nonce: z.literal(answer.nonce) }).parse(claims);
      const email = emailAddressSchema.safeParse(claims.email).data ?? null;
      return {
        provider,
        subject: sub,
        email,
        isEmailProved: email !== null && dialect.vouchesFor(email, claims),
        name: displayNameSchema.safeParse(dialect.nameOf(claims, answer)).data,
        refreshToken: access.revokeUrl && tokens.refresh_token,
      };
    },

    async revoke(token) {
      if (access.revokeUrl) await post(access.revokeUrl, { token, token_type_hint: 'refresh_token' });
    },
  };
}
