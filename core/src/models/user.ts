import { z } from 'zod';
import { instantSchema } from './primitives';

export const PROVIDERS = ['email', 'google', 'apple'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const ENTITLEMENTS = ['free', 'trial', 'premium'] as const;

export const userSchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  email: z.string().nullable(),
  provider: z.enum(PROVIDERS),
  entitlement: z.enum(ENTITLEMENTS),
  entitlementExpiresAt: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;
