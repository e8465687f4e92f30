import { z } from 'zod';
import { PROVIDERS, userSchema } from '../models/user';
import type { Endpoint } from './endpoint';

export const createSession = {
  method: 'POST',
  path: '/auth/session',
  summary: 'Exchange a proof of identity for an access token',
  access: 'signIn',
  body: z.object({ provider: z.enum(PROVIDERS), token: z.string().min(1).max(8192) }),
  reply: z.object({ accessToken: z.string(), user: userSchema }),
} satisfies Endpoint;

export const getMe = {
  method: 'GET',
  path: '/me',
  summary: 'The signed-in user',
  access: 'account',
  reply: z.object({ user: userSchema }),
} satisfies Endpoint;
