import { z } from 'zod';
import { PROVIDERS } from '../../models/user';
import type { Endpoint } from '../endpoint';

export const createLocalToken = {
  method: 'POST',
  path: '/local/token',
  summary: 'A token that /auth/session accepts as this identity',
  access: 'signIn',
  body: z.object({
    provider: z.enum(PROVIDERS),
    subject: z.string().min(1).max(255),
    email: z.email().nullish(),
  }),
  reply: z.object({ token: z.string() }),
} satisfies Endpoint;
