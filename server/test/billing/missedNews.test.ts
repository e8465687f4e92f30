import { DAY_MS, HOUR_MS, MINUTE_MS } from '@castles/core/durations';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { offlineAllowance } from '../../src/features/billing/offlineAllowance';
import { mockPlayStore } from './support/mockPlayStore';
import { entitlementOf, startWithStores, statusOf } from './support/mockStore';

const PATIENTLY = { timeout: 30_000 };

/** No notification is ever sent here. */
function storeWithoutNotifications(sweepEveryMs) {
  const world = {
    async subscriber(item?) {
      const user = await world.server.signIn();
      const purchase = world.play.sell(user, {}, item);
      await user.post('/billing/receipts', { store: 'google', proof: purchase.token });
      return { user, purchase };
    },
    renew(purchase) {
      const [item] = purchase.lineItems;
      return (item.expiryTime = new Date(Date.parse(item.expiryTime) + 30 * DAY_MS).toISOString());
    },
  };
  beforeAll(async () => {
    world.play = await mockPlayStore(() => world.server.now());
    world.server = await startWithStores(world.play.env, { sweepEveryMs });
  });
  afterEach(() => (world.play.outage = undefined));
  afterAll(() => world.server.close().then(world.play.close));
  return world;
}

describe('the sweep, for a user who is not in the app,', () => {
  const world = storeWithoutNotifications(50);
  const endOf = async (user) => (await user.get('/me')).body.user.entitlementExpiresAt;

  it('carries Premium across a renewal with no gap', async () => {
    const { user, purchase } = await world.subscriber();
    const leeway = new Date(Date.parse(purchase.lineItems[0].expiryTime) + HOUR_MS).toISOString();
    world.server.advanceClock(30 * DAY_MS - 10 * MINUTE_MS);
    await expect.poll(() => endOf(user), PATIENTLY).toBe(leeway);
    const nextEnd = world.renew(purchase);
    world.server.advanceClock(20 * MINUTE_MS);
    expect(await entitlementOf(user)).toBe('premium');
    await expect.poll(() => endOf(user), PATIENTLY).toBe(nextEnd);
  });

  it('finds refunds within a day, however many are due', async () => {
    const all = await Promise.all(Array.from({ length: 12 }, () => world.subscriber()));
    for (const { purchase } of all) purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    world.server.advanceClock(DAY_MS);
    const entitlements = async () => new Set(await Promise.all(all.map(({ user }) => entitlementOf(user))));
    await expect.poll(entitlements, PATIENTLY).toEqual(new Set(['free']));
  });

  it('grants and acknowledges a pending purchase once it is paid', async () => {
    const user = await world.server.signIn();
    const purchase = world.play.sell(user, { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' });
    await user.post('/billing/receipts', { store: 'google', proof: purchase.token });
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';
    world.server.advanceClock(HOUR_MS);
    await expect
      .poll(() => purchase.acknowledgementState, PATIENTLY)
      .toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
    expect(await entitlementOf(user)).toBe('premium');
  });
});

describe('asking for the status, before any sweep,', () => {
  const world = storeWithoutNotifications(DAY_MS);

  it('calls no store while nothing is due', async () => {
    const { user } = await world.subscriber();
    const asked = world.play.requests;
    await statusOf(user);
    expect(world.play.requests).toBe(asked);
  });

  it('finds a missed renewal', async () => {
    const { user, purchase } = await world.subscriber();
    const nextEnd = world.renew(purchase);
    world.server.advanceClock(33 * DAY_MS);
    expect(await statusOf(user)).toMatchObject({ entitlement: 'premium', entitlementExpiresAt: nextEnd });
  });

  it('believes in a renewal while the store is down, and then what the store says', async () => {
    const { user, purchase } = await world.subscriber();
    world.play.outage = 'drop';
    for (const days of [30, 1, 5]) {
      world.server.advanceClock(days * DAY_MS);
      expect((await statusOf(user)).entitlement).toBe('premium');
    }
    const duringOutage = world.server.now();
    world.play.outage = undefined;
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    world.server.advanceClock(HOUR_MS);
    expect((await statusOf(user)).entitlement).toBe('free');
    expect((await offlineAllowance(world.server.db, user.user.id, world.server.now()))(duringOutage)).toBe(
      true,
    );
  });

  it('stops believing after 30 days', async () => {
    const { user } = await world.subscriber();
    world.play.outage = [500];
    world.server.advanceClock(60 * DAY_MS + HOUR_MS);
    expect((await statusOf(user)).entitlement).toBe('free');
  });

  it('does not stretch a cancelled subscription through an outage', async () => {
    const { user } = await world.subscriber({ autoRenewingPlan: {} });
    world.play.outage = [500];
    world.server.advanceClock(30 * DAY_MS + MINUTE_MS);
    expect((await statusOf(user)).entitlement).toBe('free');
  });

  it('lets what was paid for run on if the store forgets it', async () => {
    const { user, purchase } = await world.subscriber();
    purchase.isGone = true;
    world.server.advanceClock(29 * DAY_MS);
    expect((await statusOf(user)).entitlement).toBe('premium');
    world.server.advanceClock(2 * DAY_MS);
    expect((await statusOf(user)).entitlement).toBe('free');
  });
});
