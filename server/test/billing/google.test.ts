import { DAY_MS, HOUR_MS } from '@castles/core/durations';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { billingFromSettings, billingSettings } from '../../src/features/billing/settings';
import { readSettings } from '../../src/settings';
import { mockPlayStore, rsaKeys } from './support/mockPlayStore';
import { entitlementOf, refusalOf, startWithStores, statusOf } from './support/mockStore';

const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

let play, server;
beforeAll(async () => {
  play = await mockPlayStore(() => server.now());
  server = await startWithStores(play.env);
});
afterEach(() => (play.outage = undefined));
afterAll(() => server.close().then(play.close));

const submit = (user, { token }) => user.post('/billing/receipts', { store: 'google', proof: token });
const post = ([body, headers]) => server.guest.call('POST', '/billing/notifications/google', body, headers);
const about = ({ token }) => ({ subscriptionNotification: { notificationType: 4, purchaseToken: token } });
const notify = async (purchase) => post(await play.pushOf(about(purchase)));
const inState = (state) => ({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

async function subscriber(given?, item?) {
  const user = await server.signIn();
  const purchase = play.sell(user, given, item);
  return { user, purchase, reply: await submit(user, purchase) };
}

describe('a Google Play purchase', () => {
  it('grants a trial, and tells the charge that follows', async () => {
    const { reply, purchase } = await subscriber({}, { offerPhase: { freeTrial: {} } });
    expect(reply.body.status).toMatchObject({
      entitlement: 'trial',
      entitlementExpiresAt: purchase.lineItems[0].expiryTime,
      subscription: { planId: 'yearly', willRenew: true, renewalPrice: { amount: 23.99, currency: 'EUR' } },
    });
  });

  it.each([
    ['ACTIVE', 'active', 'premium'],
    ['CANCELED', 'active', 'premium'],
    ['IN_GRACE_PERIOD', 'grace', 'premium'],
    ['PENDING', 'pending', 'free'],
    ['ON_HOLD', 'onHold', 'free'],
    ['PAUSED', 'paused', 'free'],
    ['EXPIRED', 'ended', 'free'],
    ['PENDING_PURCHASE_CANCELED', 'ended', 'free'],
    ['UNSPECIFIED', 'ended', 'free'],
  ])(
    'that is %s is %s, gives %s, and is acknowledged only if it grants',
    async (given, state, entitlement) => {
      const { user, purchase, reply } = await subscriber(inState(given));
      expect([reply.body.state, await entitlementOf(user)]).toEqual([state, entitlement]);
      expect(purchase.acknowledgementState === ACKNOWLEDGED).toBe(entitlement === 'premium');
    },
  );

  it.each([inState('PENDING_PURCHASE_CANCELED'), inState('EXPIRED'), { isGone: true }])(
    'that was never paid ends, and leaves the trial unused (%j)',
    async (outcome) => {
      const { user, purchase } = await subscriber(inState('PENDING'));
      Object.assign(purchase, outcome);
      server.advanceClock(HOUR_MS);
      expect(await statusOf(user)).toMatchObject({
        entitlementExpiresAt: null,
        subscription: { state: 'ended' },
      });
    },
  );

  it('by a licence tester is acknowledged, and gives a day', async () => {
    const { user, purchase } = await subscriber({ testPurchase: {} });
    expect([await entitlementOf(user), purchase.acknowledgementState]).toEqual(['premium', ACKNOWLEDGED]);
    server.advanceClock(DAY_MS);
    expect((await statusOf(user)).entitlement).toBe('free');
  });

  it.each([['drop'], ['portal'], [[400, { error: 'invalid_grant' }]]])(
    'waits, after one call, while Google gives no access token (%j)',
    async (outage) => {
      const { stores } = billingFromSettings(readSettings(billingSettings, play.env));
      const [{ token }, asked] = [play.sell(), play.requests];
      play.outage = outage;
      await expect(stores.google.lookUp(token)).rejects.toMatchObject({ code: 'store_unavailable' });
      expect(play.requests).toBe(asked + 1);
      play.outage = undefined;
      expect(await stores.google.lookUp(token)).toMatchObject({ state: 'active' });
    },
  );

  it('is acknowledged later if the first try fails', async () => {
    const { user, purchase, reply } = await subscriber({ failsToAcknowledge: true });
    expect([reply.body.status.entitlement, purchase.acknowledgementState]).toEqual([
      'premium',
      'ACKNOWLEDGEMENT_STATE_PENDING',
    ]);
    purchase.failsToAcknowledge = false;
    server.advanceClock(HOUR_MS);
    await statusOf(user);
    expect(purchase.acknowledgementState).toBe(ACKNOWLEDGED);
  });

  it('is refused when unknown, long gone, malformed or another product', async () => {
    const user = await server.signIn();
    for (const purchase of [
      { token: 'made-up' },
      { token: '..' },
      { token: 'a/b' },
      play.sell(user, { isGone: true }),
      play.sell(user, {}, { productId: 'coins' }),
    ]) {
      expect(refusalOf(await submit(user, purchase))).toEqual([422, 'bad_receipt']);
    }
    expect(await entitlementOf(user)).toBe('free');
  });

  it('is refused to another user', async () => {
    const [{ purchase }, other] = [await subscriber(), await server.signIn()];
    expect(refusalOf(await submit(other, purchase))).toEqual([409, 'other_account']);
    expect(await entitlementOf(other)).toBe('free');
  });

  it('is neither granted nor refused while Google is down', async () => {
    play.outage = [503];
    const { user, purchase, reply } = await subscriber();
    expect(refusalOf(reply)).toEqual([503, 'store_unavailable']);
    play.outage = undefined;
    expect((await submit(user, purchase)).body.status.entitlement).toBe('premium');
  });
});

describe('a linked purchase', () => {
  it('inherits the owner of the old one, which then grants nothing more', async () => {
    const { user, purchase: old } = await subscriber();
    const next = play.sell(undefined, { linkedPurchaseToken: old.token }, { productId: 'premium_monthly' });
    await notify(next);
    expect((await statusOf(user)).subscription).toMatchObject({ planId: 'monthly', state: 'active' });
    await notify(Object.assign(next, inState('EXPIRED')));
    expect([(await submit(user, old)).body.state, await entitlementOf(user)]).toEqual(['ended', 'free']);
  });

  it('keeps an old token that was never seen from another account', async () => {
    const old = play.sell(undefined);
    await subscriber({ linkedPurchaseToken: old.token });
    expect(refusalOf(await submit(await server.signIn(), old))).toEqual([409, 'other_account']);
  });

  it('that defers a change of plan runs to the old end, and names the plan to come', async () => {
    const { user, purchase: old } = await subscriber();
    const next = play.sell(
      user,
      { linkedPurchaseToken: old.token },
      { productId: 'premium_monthly', expiryTime: undefined },
    );
    next.lineItems.push({ ...old.lineItems[0], autoRenewingPlan: {} });
    await notify(next);
    expect(await statusOf(user)).toMatchObject({
      entitlementExpiresAt: old.lineItems[0].expiryTime,
      subscription: { planId: 'monthly', willRenew: true },
    });
  });

  it('leaves the old one alone until it is paid', async () => {
    const { user, purchase: old } = await subscriber();
    await notify(play.sell(user, { ...inState('PENDING'), linkedPurchaseToken: old.token }));
    expect(await statusOf(user)).toMatchObject({ entitlement: 'premium', subscription: { state: 'active' } });
  });
});

describe('a Google Play notification', () => {
  it('finds the account of someone who subscribes again in the Play Store', async () => {
    const user = await server.signIn();
    const expiredExternalAccountIdentifiers = { obfuscatedExternalAccountId: user.user.id };
    const purchase = play.sell(undefined, { outOfAppPurchaseContext: { expiredExternalAccountIdentifiers } });
    await notify(purchase);
    expect([await entitlementOf(user), purchase.acknowledgementState]).toEqual(['premium', ACKNOWLEDGED]);
  });

  it('ends a voided purchase, whatever comes after it', async () => {
    const { user, purchase } = await subscriber();
    Object.assign(purchase, inState('EXPIRED'));
    const voided = await play.pushOf({ voidedPurchaseNotification: { purchaseToken: purchase.token } });
    for (const push of [voided, await play.pushOf(about(purchase)), voided]) {
      expect([(await post(push)).status, await entitlementOf(user)]).toEqual([204, 'free']);
    }
  });

  it('lets a cancelled subscription run to its end, and no further', async () => {
    const { user, purchase } = await subscriber();
    Object.assign(purchase, inState('CANCELED')).lineItems[0].autoRenewingPlan = {};
    await notify(purchase);
    server.advanceClock(30 * DAY_MS - HOUR_MS);
    expect(await statusOf(user)).toMatchObject({
      entitlement: 'premium',
      subscription: { willRenew: false },
    });
    server.advanceClock(HOUR_MS);
    expect((await statusOf(user)).entitlement).toBe('free');
  });

  it('is refused unless our own push subscription signed it', async () => {
    const user = await server.signIn();
    const notification = about(play.sell(user));
    for (const push of [
      [(await play.pushOf(notification))[0], {}],
      await play.pushOf(notification, {}, rsaKeys().privateKey),
      await play.pushOf(notification, { aud: 'someone-else' }),
      await play.pushOf(notification, { iss: 'https://example.org' }),
      await play.pushOf(notification, { email: 'stranger@example.org' }),
      await play.pushOf(notification, { email_verified: false }),
      await play.pushOf(notification, { exp: 1 }),
    ]) {
      expect(refusalOf(await post(push))).toEqual([401, 'bad_notification']);
    }
    expect(await entitlementOf(user)).toBe('free');
  });

  it('is passed over when it is a test or for another app', async () => {
    const user = await server.signIn();
    for (const notification of [
      { testNotification: {} },
      { ...about(play.sell(user)), packageName: 'com.other' },
    ]) {
      expect((await post(await play.pushOf(notification))).status).toBe(204);
    }
    expect(await entitlementOf(user)).toBe('free');
  });
});
