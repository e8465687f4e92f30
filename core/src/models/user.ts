import { z } from 'zod';
import { publicName, textSchema } from '../textRules';
import { instantSchema } from './primitives';

/** The providers that sign a user in on a page of their own. */
export const BROWSER_PROVIDERS = ['google', 'apple'] as const;
export type BrowserProvider = (typeof BROWSER_PROVIDERS)[number];

export const PROVIDERS = ['email', ...BROWSER_PROVIDERS] as const;
export type Provider = (typeof PROVIDERS)[number];

export const ENTITLEMENTS = ['free', 'trial', 'premium'] as const;

export const DISPLAY_NAME_MAX_CHARACTERS = 40;

export const displayNameSchema = textSchema(publicName(DISPLAY_NAME_MAX_CHARACTERS)).refine(
  (name) => /[\p{L}\p{N}]/u.test(name),
  'Needs a letter or a digit',
);

export const emailAddressSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const userSchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  email: z.string().nullable(),
  provider: z.enum(PROVIDERS),
  entitlement: z.enum(ENTITLEMENTS),
  entitlementExpiresAt: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;
