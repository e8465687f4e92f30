import { z } from 'zod';
import { userText } from '../text';
import { instantSchema } from './primitives';

/** The providers that sign a user in on a page of their own. */
export const BROWSER_PROVIDERS = ['google', 'apple'] as const;
export type BrowserProvider = (typeof BROWSER_PROVIDERS)[number];

export const PROVIDERS = ['email', ...BROWSER_PROVIDERS] as const;
export type Provider = (typeof PROVIDERS)[number];

export const ENTITLEMENTS = ['free', 'trial', 'premium'] as const;

export const DISPLAY_NAME_MAX_CHARACTERS = 40;

/** Others see it, so it is one line that shows something and cannot reverse the text around it. */
export const displayNameSchema = userText(DISPLAY_NAME_MAX_CHARACTERS)
  .trim()
  .refine((name) => /[\p{L}\p{N}]/u.test(name), 'Needs a letter or a digit')
  .refine((name) => !/[\p{Cc}\u2028-\u202e\u2066-\u2069]/u.test(name), 'Must be one line of plain text');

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
