import { DAY_MS, HOUR_MS } from '@castles/core/durations';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { appleChain } from './support/appleChain';
import { mockAppStore } from './support/mockAppStore';
import { entitlementOf, refusalOf, startWithStores, statusOf } from './support/mockStore';

let apple, server;
beforeAll(async () => {
  apple = await mockAppStore(() => server.now());
  server = await startWithStores(apple.env);
});
afterEach(() => (apple.outage = undefined));
afterAll(() => server.close().then(apple.close));

const submit = (user, receipt) => user.post('/billing/receipts', receipt);
const post = (notification) => server.guest.post('/billing/notifications/apple', notification);
const notify = async (type, subscription) => post(await apple.notificationOf(type, subscription));
const inDays = (days) => server.now().getTime() + days * DAY_MS;

async function subscriber(given?) {
  const user = await server.signIn();
  const subscription = apple.sell(user, given);
  const receipt = await apple.receiptOf(subscription);
  return { user, subscription, receipt, reply: await submit(user, receipt) };
}

function refund(subscription) {
  subscription.status = 5;
  subscription.transaction.revocationDate = server.now().getTime();
}

describe('an App Store receipt', () => {
  it('grants Premium to the end of its period, and tells the next charge', async () => {
    const { reply, subscription } = await subscriber();
    const end = new Date(subscription.transaction.expiresDate).toISOString();
    expect(reply.body.status).toMatchObject({ entitlement: 'premium', entitlementExpiresAt: end });
    expect(reply.body.status.subscription).toEqual({
      store: 'apple',
      planId: 'monthly',
      state: 'active',
      periodEndsAt: end,
      willRenew: true,
      renewalPrice: { amount: 79, currency: 'CZK' },
      manageUrl: 'https://apps.apple.com/account/subscriptions',
    });
  });

  it.each([
    ['FREE_TRIAL', 'trial'],
    ['PAY_UP_FRONT', 'premium'],
  ])('with an introductory %s gives %s', async (offerDiscountType, entitlement) => {
    const { user } = await subscriber({ offerType: 1, offerDiscountType });
    expect(await entitlementOf(user)).toBe(entitlement);
  });

  it.each([
    ['for another app', { bundleId: 'com.example.other' }],
    ['for another product', { productId: 'coins' }],
    ['from Xcode', { environment: 'Xcode' }],
    ['with no end', { expiresDate: undefined }],
  ])('is refused when it is %s', async (_, given) => {
    const { user, reply } = await subscriber(given);
    expect([refusalOf(reply), await entitlementOf(user)]).toEqual([[422, 'bad_receipt'], 'free']);
  });

  it('from the sandbox unlocks Premium for a reviewer by the day, seven times at most', async () => {
    const { user, subscription, receipt } = await subscriber({ environment: 'Sandbox' });
    const seen = [await entitlementOf(user)];
    for (let day = 1; day <= 8; day++) {
      server.advanceClock(DAY_MS);
      await notify('DID_RENEW', subscription);
      expect(await statusOf(user)).toMatchObject({ entitlement: 'free', subscription: { state: 'ended' } });
      seen.push((await submit(user, receipt)).body.status.entitlement);
    }
    expect(seen).toEqual([...Array(7).fill('premium'), 'free', 'free']);
  });

  it('from the sandbox counts in full on a server for testers', async () => {
    const testing = await startWithStores({ ...apple.env, ACCEPT_TEST_PURCHASES: 'true' });
    const user = await testing.signIn();
    const sale = apple.sell(user, { environment: 'Sandbox' });
    const receipt = await apple.receiptOf(sale);
    const { body } = await submit(user, receipt).finally(testing.close);
    expect(body.status).toMatchObject({ entitlement: 'premium', subscription: { willRenew: true } });
    expect(Date.parse(body.status.entitlementExpiresAt)).toBe(sale.transaction.expiresDate);
  });

  it('grants nothing once it has expired', async () => {
    const user = await server.signIn();
    const subscription = Object.assign(apple.sell(user, { expiresDate: inDays(-1) }), { status: 2 });
    const { body } = await submit(user, await apple.receiptOf(subscription));
    expect([body.state, body.status.entitlement]).toEqual(['ended', 'free']);
  });

  it('grants nothing when it is replayed after a refund, also while Apple is down', async () => {
    const { user, subscription, receipt } = await subscriber();
    refund(subscription);
    expect((await submit(user, receipt)).body.state).toBe('ended');
    apple.outage = 'drop';
    expect((await submit(user, receipt)).body.state).toBe('ended');
    expect(await entitlementOf(user)).toBe('free');
  });
});

describe('a forged receipt', () => {
  const under = (flaw) => async (sale) =>
    apple.receiptOf(sale, await appleChain({ root: apple.chain.root, ...flaw }));
  const withPart = (index, change) => async (sale) => {
    const parts = (await apple.receiptOf(sale)).proof.split('.');
    const json = { ...JSON.parse(Buffer.from(parts[index], 'base64url').toString()), ...change };
    parts[index] = Buffer.from(JSON.stringify(json)).toString('base64url');
    return { store: 'apple', proof: parts.join('.') };
  };
  const borrowing = (from) => async (sale) => {
    const own = await appleChain();
    return apple.receiptOf(sale, own, { x5c: [...own.x5c.slice(0, from), ...apple.chain.x5c.slice(from)] });
  };

  it.each([
    ['a root of its own', borrowing(3)],
    ['the trusted root on top of its own chain', borrowing(2)],
    ['the trusted intermediate above its own leaf', borrowing(1)],
    ['the trusted chain and its own key', borrowing(0)],
    ['a leaf that is not the App Store’s', under({ marksLeaf: false })],
    ['an intermediate that is not Apple’s', under({ marksIntermediate: false })],
    ['an intermediate that may not certify', under({ isCa: false })],
    ['a leaf that had expired', under({ leafEnds: new Date(Date.now() - DAY_MS) })],
    ['a changed end', withPart(1, { expiresDate: 4e12 })],
    ['no algorithm', withPart(0, { alg: 'none' })],
    ['no chain', withPart(0, { x5c: undefined })],
    ['no form at all', async () => ({ store: 'apple', proof: 'a.b.c' })],
  ])('with %s is refused, and Apple is not asked', async (_, forge) => {
    const [user, asked] = [await server.signIn(), apple.requests];
    expect(refusalOf(await submit(user, await forge(apple.sell(user))))).toEqual([422, 'bad_receipt']);
    expect([await entitlementOf(user), apple.requests]).toEqual(['free', asked]);
  });

  it('differs from a good one by its flaw alone', async () => {
    const user = await server.signIn();
    expect((await submit(user, await under({})(apple.sell(user)))).body.state).toBe('active');
  });
});

describe('a purchase belongs to one account', () => {
  it('goes to its buyer, whoever presents it first', async () => {
    const [buyer, other] = [await server.signIn(), await server.signIn()];
    const reply = await submit(other, await apple.receiptOf(apple.sell(buyer)));
    expect(refusalOf(reply)).toEqual([409, 'other_account']);
    expect([await entitlementOf(buyer), await entitlementOf(other)]).toEqual(['premium', 'free']);
  });

  it('goes to one of those who race for it, when it names no buyer', async () => {
    const users = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));
    const receipt = await apple.receiptOf(apple.sell(undefined));
    const replies = await Promise.all(users.map((user) => submit(user, receipt)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  it('can be restored to a new account after the old one is deleted', async () => {
    const { user, receipt } = await subscriber();
    expect((await user.delete('/me')).status).toBe(204);
    expect((await submit(await server.signIn(), receipt)).body.status.entitlement).toBe('premium');
  });

  it('moves when the same Apple ID pays again for another account', async () => {
    const { user, subscription } = await subscriber();
    const next = await server.signIn();
    Object.assign(subscription.transaction, { appAccountToken: next.user.id, expiresDate: inDays(60) });
    await submit(next, await apple.receiptOf(subscription));
    expect([await entitlementOf(user), await entitlementOf(next)]).toEqual(['free', 'premium']);
    expect((await statusOf(user)).entitlementExpiresAt).not.toBeNull();
  });
});

describe('an App Store notification', () => {
  it('grants a purchase whose receipt never came', async () => {
    const user = await server.signIn();
    expect((await notify('SUBSCRIBED', apple.sell(user))).status).toBe(204);
    expect(await entitlementOf(user)).toBe('premium');
  });

  it('follows a failed renewal through grace and hold to recovery', async () => {
    const { user, subscription } = await subscriber();
    server.advanceClock(30 * DAY_MS + HOUR_MS);
    const graceEnd = (subscription.renewal.gracePeriodExpiresDate = inDays(16));
    subscription.status = 4;
    await notify('DID_FAIL_TO_RENEW', subscription);
    expect(await statusOf(user)).toMatchObject({
      entitlementExpiresAt: new Date(graceEnd).toISOString(),
      subscription: { state: 'grace' },
    });
    subscription.status = 3;
    await notify('GRACE_PERIOD_EXPIRED', subscription);
    expect(await statusOf(user)).toMatchObject({ entitlement: 'free', subscription: { state: 'onHold' } });
    Object.assign(subscription, { status: 1 }).transaction.expiresDate = inDays(30);
    await notify('DID_RENEW', subscription);
    expect(await entitlementOf(user)).toBe('premium');
  });

  it('pairs the next price with the plan that will renew', async () => {
    const { user, subscription } = await subscriber();
    Object.assign(subscription.renewal, { autoRenewProductId: 'premium_yearly', renewalPrice: 590_000 });
    await notify('DID_CHANGE_RENEWAL_PREF', subscription);
    expect((await statusOf(user)).subscription).toMatchObject({
      planId: 'yearly',
      renewalPrice: { amount: 590 },
    });
  });

  it('changes nothing when it comes twice or late', async () => {
    const { user, subscription } = await subscriber();
    const renewal = await apple.notificationOf('DID_RENEW', subscription);
    refund(subscription);
    const refunded = await apple.notificationOf('REFUND', subscription);
    for (const notification of [refunded, renewal, refunded, renewal]) {
      expect([(await post(notification)).status, await entitlementOf(user)]).toEqual([204, 'free']);
    }
  });

  it('is not undone by a slow answer to an earlier one', async () => {
    const { user, subscription } = await subscriber();
    subscription.beforeAnswer = () => {
      subscription.beforeAnswer = undefined;
      server.advanceClock(1000);
      refund(subscription);
      return notify('REFUND', subscription);
    };
    await notify('DID_RENEW', subscription);
    expect(await entitlementOf(user)).toBe('free');
  });

  it('is refused when forged or for another app', async () => {
    const user = await server.signIn();
    const sale = apple.sell(user);
    for (const notification of [
      {},
      await apple.notificationOf('SUBSCRIBED', sale, {}, await appleChain()),
      await apple.notificationOf('SUBSCRIBED', sale, { bundleId: 'com.example.other' }),
      await apple.notificationOf('SUBSCRIBED', sale, { appAppleId: 99 }),
    ]) {
      expect(refusalOf(await post(notification))).toEqual([401, 'bad_notification']);
    }
    expect(await entitlementOf(user)).toBe('free');
  });

  it('is accepted when it is a test, or has no owner yet', async () => {
    const test = await apple.notificationOf('TEST', apple.sell(), { signedTransactionInfo: undefined });
    expect([(await post(test)).status, (await notify('SUBSCRIBED', apple.sell())).status]).toEqual([
      204, 204,
    ]);
  });
});

describe('while Apple is down', () => {
  it.each([
    ['drop'],
    ['portal'],
    [[500, { errorCode: 5000001 }]],
    [[429]],
    [[401]],
    [[404, { errorCode: 4040010 }]],
  ])('a new purchase counts by its signature (%j)', async (outage) => {
    apple.outage = outage;
    const { user } = await subscriber();
    expect(await entitlementOf(user)).toBe('premium');
    apple.outage = undefined;
    server.advanceClock(HOUR_MS);
    expect((await statusOf(user)).subscription.willRenew).toBe(true);
  });

  it('restoring takes nothing from a user in grace', async () => {
    const { user, subscription } = await subscriber();
    server.advanceClock(31 * DAY_MS);
    Object.assign(subscription, { status: 4 }).renewal.gracePeriodExpiresDate = inDays(15);
    await notify('DID_FAIL_TO_RENEW', subscription);
    server.advanceClock(HOUR_MS);
    apple.outage = 'drop';
    const { status } = (await submit(user, await apple.receiptOf(subscription))).body;
    expect(status).toMatchObject({ entitlement: 'premium', subscription: { state: 'grace' } });
  });

  it('a notification is answered so that it comes again', async () => {
    const { subscription } = await subscriber();
    apple.outage = [503];
    expect(refusalOf(await notify('DID_RENEW', subscription))).toEqual([503, 'store_unavailable']);
  });
});
