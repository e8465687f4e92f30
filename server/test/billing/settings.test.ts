import { describe, expect, it } from 'vitest';
import { billingFromSettings, billingSettings } from '../../src/features/billing/settings';
import { readSettings } from '../../src/settings';
import { rsaKeys } from './support/mockPlayStore';
import { entitlementOf, pemOf, refusalOf, startWithStores } from './support/mockStore';

const start = (env) => () => billingFromSettings(readSettings(billingSettings, env));

describe('the stores’ settings', () => {
  it('name all that a half-configured store lacks, and nothing of the other', () => {
    const half = start({ PLAY_PACKAGE_NAME: 'cz.example', PLAY_PUSH_AUDIENCE: 'castles' });
    expect(half).toThrow(/PLAY_SERVICE_ACCOUNT_EMAIL: missing.*\n.*PLAY_PRIVATE_KEY.*\n.*PLAY_PUSH_EMAIL.*$/);
    expect(half).not.toThrow(/APP_STORE/);
  });

  it('name a key or a certificate that cannot be used', () => {
    const env = {
      APP_STORE_PRIVATE_KEY: pemOf(rsaKeys().privateKey),
      APP_STORE_ROOT_CERTIFICATES: 'AppleRootCA-G3.cer',
      PLAY_PRIVATE_KEY: 'key.json',
    };
    expect(start(env)).toThrow(/must be an EC private key.*\n.*certificates.*\n.*an RSA private key/);
  });
});

it('production’s billing refuses a local receipt, and asks for a real store’s again later', async () => {
  const server = await startWithStores({});
  const user = await server.signIn();
  const order = { shopper: user.user.id, planId: 'yearly', withTrial: true };
  const receipt = (await user.post('/local/store/purchases', order)).body;
  const refusals = [];
  for (const store of [receipt.store, 'constructor', 'apple', 'google']) {
    refusals.push(refusalOf(await user.post('/billing/receipts', { ...receipt, store })));
  }
  const entitlement = await entitlementOf(user);
  await server.close();
  expect([entitlement, ...refusals]).toEqual([
    'free',
    [422, 'bad_receipt'],
    [422, 'bad_receipt'],
    [503, 'store_unavailable'],
    [503, 'store_unavailable'],
  ]);
});
