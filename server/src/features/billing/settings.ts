import { z } from 'zod';
import type { BillingParts } from './routes';

export const billingSettings = z.object({ DATA_DIR: z.string().default('.data') });

export function billingFromSettings(_settings: z.output<typeof billingSettings>): BillingParts {
  return {};
}
