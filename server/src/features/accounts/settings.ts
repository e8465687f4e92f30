import { SignJWT } from 'jose';
import { z } from 'zod';
import { RATE_LIMITS } from '../../http/rateLimits';
import { smtpMailer } from '../../mail';
import { privateKeySetting } from '../../settings';
import { APPLE_ISSUER, identityProvider } from './identityProviders';
import type { AccountsParts } from './parts';

const isSafeOrigin = (url: string): boolean =>
  /^(https:\/\/[^/?#@]+|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?)\/?$/.test(url) && URL.canParse(url);

const mailboxSetting = z.string().includes('@', 'must hold an e-mail address');

export const accountsSettings = z.object({
  PUBLIC_URL: z
    .string()
    .refine(isSafeOrigin, 'must be an https:// address without a path')
    .transform((url) => new URL(url).origin),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: mailboxSetting,
  CURATOR_EMAIL: mailboxSetting.optional(),
  GOOGLE_SIGN_IN_CLIENT_ID: z.string(),
  GOOGLE_SIGN_IN_CLIENT_SECRET: z.string(),
  GOOGLE_SIGN_IN_AUTHORIZE_URL: z.url().default('https://accounts.google.com/o/oauth2/v2/auth'),
  GOOGLE_SIGN_IN_TOKEN_URL: z.url().default('https://oauth2.googleapis.com/token'),
  GOOGLE_SIGN_IN_KEYS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
  APPLE_SIGN_IN_CLIENT_ID: z.string(),
  APPLE_SIGN_IN_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_PRIVATE_KEY: privateKeySetting('ec'),
  APPLE_SIGN_IN_URL: z.url().default(APPLE_ISSUER),
});
type AccountsSettings = z.output<typeof accountsSettings>;

function appleClientSecret(settings: AccountsSettings): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_SIGN_IN_KEY_ID })
    .setIssuer(settings.APPLE_SIGN_IN_TEAM_ID)
    .setSubject(settings.APPLE_SIGN_IN_CLIENT_ID)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(settings.APPLE_SIGN_IN_PRIVATE_KEY);
}

export function accountsFromSettings(settings: AccountsSettings): AccountsParts {
  const atApple = (name: string): string => new URL(`/auth/${name}`, settings.APPLE_SIGN_IN_URL).href;
  return {
    publicUrl: () => settings.PUBLIC_URL,
    sendMail: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    curatorEmail: settings.CURATOR_EMAIL ?? settings.MAIL_FROM,
    limits: RATE_LIMITS,
    providers: {
      google: identityProvider('google', {
        authorizeUrl: settings.GOOGLE_SIGN_IN_AUTHORIZE_URL,
        tokenUrl: settings.GOOGLE_SIGN_IN_TOKEN_URL,
        keysUrl: settings.GOOGLE_SIGN_IN_KEYS_URL,
        clientId: settings.GOOGLE_SIGN_IN_CLIENT_ID,
        clientSecret: async () => settings.GOOGLE_SIGN_IN_CLIENT_SECRET,
      }),
      apple: identityProvider('apple', {
        authorizeUrl: atApple('authorize'),
        tokenUrl: atApple('token'),
        keysUrl: atApple('keys'),
        revokeUrl: atApple('revoke'),
        clientId: settings.APPLE_SIGN_IN_CLIENT_ID,
        clientSecret: () => appleClientSecret(settings),
      }),
    },
  };
}
