import { z } from 'zod';
import { userSchema } from '../../models/user';
import type { Endpoint } from '../endpoint';

export const setLocalEntitlement = {
  method: 'PUT',
  path: '/local/entitlement',
  summary: 'Grant the bearer a trial or Premium from now, or let it lapse',
  access: 'account',
  body: z.object({ state: z.enum(['trial', 'premium', 'lapsed']) }),
  reply: z.object({ user: userSchema }),
} satisfies Endpoint;
