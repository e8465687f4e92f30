import { z } from 'zod';
import type { Endpoint } from '../endpoint';

export const FAULT_MODES = ['none', 'offline', 'slow', 'refusing'] as const;
export type FaultMode = (typeof FAULT_MODES)[number];

const faultSchema = z.object({ mode: z.enum(FAULT_MODES) });

export const getFault = {
  method: 'GET',
  path: '/local/fault',
  summary: 'How the API is failing on purpose',
  access: 'browse',
  reply: faultSchema,
} satisfies Endpoint;

export const setFault = {
  ...getFault,
  method: 'PUT',
  summary: 'Make the API drop connections, answer after 12 s, or answer 503',
  body: faultSchema,
} satisfies Endpoint;
