import { mistakeSchema } from '../models/mistake';
import type { Endpoint } from './endpoint';

export const reportMistake = {
  method: 'POST',
  path: '/mistakes',
  summary:
    'Tell the curator that a monument, car park or stop is wrong. The report is kept without an account',
  access: 'browse',
  body: mistakeSchema,
} satisfies Endpoint;
