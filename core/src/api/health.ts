import { z } from 'zod';
import type { Endpoint } from './endpoint';

export const getHealth = {
  method: 'GET',
  path: '/health',
  summary: '200 while the server and its database answer',
  access: 'browse',
  reply: z.object({ status: z.literal('ok') }),
} satisfies Endpoint;
