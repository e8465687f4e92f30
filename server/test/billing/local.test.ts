import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@castles/core/durations';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { offlineAllowance } from '../../src/features/billing/offlineAllowance';
import { customList } from '../support/community';
import { startTestServer } from '../support/testServer';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const statusOf = async (user) => (await user.get('/billing/status')).body;
const daysLeft = ({ entitlementExpiresAt }) =>
  Math.round((Date.parse(entitlementExpiresAt) - server.now().getTime()) / DAY_MS) + 0;
const cause = (user, event) => user.post('/local/store/events', { event });

async function buy(user, order = {}) {
  const body = { shopper: randomUUID(), planId: 'monthly', withTrial: true, ...order };
  return (await user.post('/local/store/purchases', body)).body;
}
const subscribe = async (user, order?) => user.post('/billing/receipts', await buy(user, order));

describe('a local grant', () => {
  it('takes the place of the one before, from now', async () => {
    const user = await server.signIn();
    const seen = [];
    for (const state of ['premium', 'trial', 'lapsed', 'premium']) {
      const granted = (await user.put('/local/entitlement', { state })).body.user;
      expect((await user.get('/me')).body.user).toEqual(granted);
      seen.push([granted.entitlement, daysLeft(granted)]);
    }
    expect(seen).toEqual([
      ['premium', 30],
      ['trial', 14],
      ['free', 0],
      ['premium', 30],
    ]);
  });

  it('ends by itself', async () => {
    const user = await server.signIn({ state: 'trial' });
    server.advanceClock(14 * DAY_MS);
    expect(await statusOf(user)).toMatchObject({ entitlement: 'free', subscription: { state: 'ended' } });
  });
});

describe('the offline allowance', () => {
  it('covers each period with a day to either side, and not the gap between', async () => {
    const user = await server.signIn({ state: 'premium' });
    const start = server.now().getTime();
    for (const [afterDays, state] of [
      [5, 'lapsed'],
      [10, 'premium'],
      [2, 'lapsed'],
    ]) {
      server.advanceClock(afterDays * DAY_MS);
      await user.put('/local/entitlement', { state });
    }
    const wasEntitled = await offlineAllowance(server.db, user.user.id, server.now());
    const days = [-1.1, -0.9, 3, 5.9, 6.1, 10, 13.9, 16, 17.9, 18.1];
    expect(days.filter((day) => wasEntitled(new Date(start + day * DAY_MS)))).toEqual([
      -0.9, 3, 5.9, 16, 17.9,
    ]);
  });

  async function subscriberWhoBackdates() {
    const user = await server.signIn({ state: 'trial' });
    const madeAt = server.now().toISOString();
    const visit = {
      monumentId: 'Q266698',
      method: 'manual',
      visitedAt: madeAt,
      createdAt: madeAt,
      updatedAt: madeAt,
      deleted: false,
    };
    async function sendBackdated() {
      const sync = await user.post('/sync', { cursor: null, visits: [{ ...visit, id: randomUUID() }] });
      const list = await user.put(`/me/lists/${randomUUID()}`, customList('Late', { editedAt: madeAt }));
      return [sync.body.rejected[0]?.code, list.body.error?.code];
    }
    return { user, sendBackdated };
  }
  const [ACCEPTED, REFUSED] = [
    [undefined, undefined],
    ['premium_required', 'premium_required'],
  ];

  it('closes 30 days after a phone has heard of the lapse', async () => {
    const { user, sendBackdated } = await subscriberWhoBackdates();
    server.advanceClock(15 * DAY_MS);
    await statusOf(user);
    server.advanceClock(29 * DAY_MS);
    expect(await sendBackdated()).toEqual(ACCEPTED);
    server.advanceClock(2 * DAY_MS);
    expect(await sendBackdated()).toEqual(REFUSED);
  });

  it('waits for a phone that was switched off for months, and then closes too', async () => {
    const { sendBackdated } = await subscriberWhoBackdates();
    server.advanceClock(80 * DAY_MS);
    expect(await sendBackdated()).toEqual(ACCEPTED);
    server.advanceClock(31 * DAY_MS);
    expect(await sendBackdated()).toEqual(REFUSED);
  });

  it.each([undefined, 'lapsed'])('is empty for an account that never had Premium (%s)', async (state) => {
    const { user } = await server.signIn({ state });
    expect((await offlineAllowance(server.db, user.id, server.now()))(server.now())).toBe(false);
  });
});

describe('the pretend store', () => {
  it('grants nothing until the receipt arrives', async () => {
    const user = await server.signIn();
    const receipt = await buy(user);
    expect((await statusOf(user)).entitlement).toBe('free');
    const { status } = (await user.post('/billing/receipts', receipt)).body;
    expect([status.entitlement, daysLeft(status)]).toEqual(['trial', 14]);
  });

  it('gives an account one trial, whoever the shopper is', async () => {
    const user = await server.signIn();
    await subscribe(user);
    await cause(user, 'lapse');
    expect((await subscribe(user)).body.status.entitlement).toBe('premium');
  });

  it('sells a shopper one subscription at a time', async () => {
    const [user, shopper] = [await server.signIn(), randomUUID()];
    const receipt = await buy(user, { shopper });
    expect(await buy(user, { shopper, planId: 'yearly' })).toEqual(receipt);
    expect((await user.get(`/local/store/purchases?shopper=${shopper}`)).body.receipts).toEqual([receipt]);
  });

  it('goes from pending through a payment problem to a lapse', async () => {
    const user = await server.signIn();
    const { state, status } = (await subscribe(user, { isPending: true })).body;
    expect([state, status.entitlementExpiresAt]).toEqual(['pending', null]);
    const seen = [];
    for (const event of ['approve', 'renew', 'failPayment', 'hold', 'renew', 'cancel', 'lapse']) {
      await cause(user, event);
      const { entitlement, subscription } = await statusOf(user);
      seen.push([entitlement, subscription.state, subscription.willRenew]);
    }
    expect(seen).toEqual([
      ['trial', 'active', true],
      ['premium', 'active', true],
      ['premium', 'grace', true],
      ['free', 'onHold', true],
      ['premium', 'active', true],
      ['premium', 'active', false],
      ['free', 'ended', false],
    ]);
  });

  it.each(['decline', 'lapse'])('leaves the trial unused when a pending one ends by a %s', async (event) => {
    const user = await server.signIn();
    await subscribe(user, { isPending: true });
    await cause(user, event);
    expect(await statusOf(user)).toMatchObject({
      entitlementExpiresAt: null,
      subscription: { state: 'ended' },
    });
    expect((await subscribe(user)).body.status.entitlement).toBe('trial');
  });

  it('turns a trial into Premium when its time is up', async () => {
    const user = await server.signIn();
    await subscribe(user);
    server.advanceClock(14 * DAY_MS + HOUR_MS);
    const status = await statusOf(user);
    expect([status.entitlement, daysLeft(status)]).toEqual(['premium', 30]);
  });
});
