import { z } from 'zod';
import { instantSchema, LANGUAGES } from '../models/primitives';
import {
  type BrowserProvider,
  displayNameSchema,
  emailAddressSchema,
  PROVIDERS,
  userSchema,
} from '../models/user';
import type { Endpoint } from './endpoint';

export const SIGN_IN_LIFETIME_MINUTES = 15;

/** Where every sign-in returns, with `provider` and `code`: in the app, and in the browser preview. */
export const SIGN_IN_RETURN_PATH = 'sign-in';

/** The SHA-256 of a verifier that stays on the device, in base64url, as in PKCE. */
export const challengeSchema = z.string().regex(/^[\w-]{43}$/);

/** The page that hands a browser over to a provider. */
export const providerStartPath = (provider: BrowserProvider): string => `/auth/${provider}/start`;

export const requestEmailLink = {
  method: 'POST',
  path: '/auth/email',
  summary: 'Mail a sign-in link that works once, and only with the verifier of this challenge',
  access: 'signIn',
  body: z.object({
    email: emailAddressSchema,
    challenge: challengeSchema,
    redirectUri: z.string().max(300),
    language: z.enum(LANGUAGES).default('en'),
  }),
} satisfies Endpoint;

export const createSession = {
  method: 'POST',
  path: '/auth/session',
  summary: 'Exchange a proof of identity for an access token',
  access: 'signIn',
  body: z.object({
    provider: z.enum(PROVIDERS),
    token: z.string().min(1).max(8192),
    verifier: z.string().max(128).optional(),
    /** Of a new account's first display name. */
    language: z.enum(LANGUAGES).default('en'),
    /** From this device's last sign-in. An account that the server has lost gets its old id back with it. */
    recoveryKey: z.uuid().nullish(),
    allowRepeat: z.boolean().optional().describe('Should the reply be lost, the same call may be made again'),
  }),
  reply: z.object({ accessToken: z.string(), user: userSchema, recoveryKey: z.uuid() }),
} satisfies Endpoint;

export const deleteSession = {
  method: 'DELETE',
  path: '/auth/session',
  summary: 'Sign out: revoke the access token of this call',
  access: 'account',
} satisfies Endpoint;

export const getMe = {
  method: 'GET',
  path: '/me',
  summary: 'The signed-in user',
  access: 'account',
  reply: z.object({ user: userSchema }),
} satisfies Endpoint;

export const updateMe = {
  ...getMe,
  method: 'PATCH',
  summary: 'Change the display name',
  body: z.object({ displayName: displayNameSchema }),
} satisfies Endpoint;

export const deleteMe = {
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account and all its data, at once',
  access: 'account',
} satisfies Endpoint;

export const ACCOUNTS_PER_CHECK = 50;

/** It needs no token: a deleted account has none, and neither has a phone that signed out. */
export const findDeletedAccounts = {
  method: 'POST',
  path: '/auth/deleted',
  summary: 'Which of these accounts were deleted, so that a phone can erase its copy',
  access: 'signIn',
  body: z.object({ ids: z.array(z.guid()).max(ACCOUNTS_PER_CHECK) }),
  reply: z.object({
    deleted: z.array(z.object({ id: z.string(), deletedAt: instantSchema })),
    checkedAt: instantSchema,
  }),
} satisfies Endpoint;
