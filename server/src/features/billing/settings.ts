import { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { pemSetting, privateKeySetting } from '../../settings';
import type { BillingParts } from './routes';
import { appleStore } from './stores/apple';
import { googleStore } from './stores/google';

const certificates = pemSetting('one or more certificates', (text) =>
  text
    .match(/-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g)
    ?.map((one) => new X509Certificate(one)),
);

const appStoreSettings = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY: privateKeySetting('ec'),
  APP_STORE_ROOT_CERTIFICATES: certificates,
});

const playSettings = z.object({
  PLAY_PACKAGE_NAME: z.string().regex(/^[\w.]+$/),
  PLAY_SERVICE_ACCOUNT_EMAIL: z.email(),
  PLAY_PRIVATE_KEY: privateKeySetting('rsa'),
  PLAY_PUSH_EMAIL: z.email(),
  PLAY_PUSH_AUDIENCE: z.string(),
});

const allSettings = z.object({
  ...appStoreSettings.partial().shape,
  ...playSettings.partial().shape,
  ACCEPT_TEST_PURCHASES: z.stringbool().default(false),
  APP_STORE_API_URL: z.url().default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_API_URL: z.url().default('https://api.storekit-sandbox.apple.com'),
  PLAY_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
  PLAY_TOKEN_URL: z.url().default('https://oauth2.googleapis.com/token'),
  PLAY_PUSH_KEYS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
});
type BillingSettings = z.output<typeof allSettings>;

const missingOf = (settings: BillingSettings, group: z.ZodObject): string[] =>
  Object.keys(group.shape).filter((name) => settings[name as keyof BillingSettings] === undefined);

function hasAll<Group extends z.ZodObject>(
  settings: BillingSettings,
  group: Group,
): settings is BillingSettings & z.output<Group> {
  return missingOf(settings, group).length === 0;
}

function nameHalfConfigured(settings: BillingSettings, context: z.RefinementCtx): void {
  for (const [store, group] of Object.entries({
    'the App Store': appStoreSettings,
    'Google Play': playSettings,
  })) {
    const missing = missingOf(settings, group);
    if (missing.length === Object.keys(group.shape).length) continue;
    const message = `missing, though other settings of ${store} are given`;
    for (const name of missing) context.addIssue({ code: 'custom', path: [name], message });
  }
}

/** Each store is optional, but takes all of its settings or none. */
export const billingSettings = allSettings.superRefine(nameHalfConfigured, { when: () => true });

export function billingFromSettings(settings: BillingSettings): BillingParts {
  const stores: BillingParts['stores'] = {};
  if (hasAll(settings, appStoreSettings)) {
    stores.apple = appleStore({
      bundleId: settings.APP_STORE_BUNDLE_ID,
      appId: settings.APP_STORE_APP_ID,
      issuerId: settings.APP_STORE_ISSUER_ID,
      keyId: settings.APP_STORE_KEY_ID,
      privateKey: settings.APP_STORE_PRIVATE_KEY,
      roots: settings.APP_STORE_ROOT_CERTIFICATES,
      urls: {
        Production: settings.APP_STORE_API_URL,
        Sandbox: settings.APP_STORE_SANDBOX_API_URL,
      },
    });
  }
  if (hasAll(settings, playSettings)) {
    stores.google = googleStore({
      packageName: settings.PLAY_PACKAGE_NAME,
      apiUrl: settings.PLAY_API_URL,
      serviceAccount: {
        email: settings.PLAY_SERVICE_ACCOUNT_EMAIL,
        privateKey: settings.PLAY_PRIVATE_KEY,
        tokenUrl: settings.PLAY_TOKEN_URL,
      },
      pushSender: {
        email: settings.PLAY_PUSH_EMAIL,
        audience: settings.PLAY_PUSH_AUDIENCE,
        keysUrl: settings.PLAY_PUSH_KEYS_URL,
      },
    });
  }
  return { stores, trustsTestPurchases: settings.ACCEPT_TEST_PURCHASES };
}
