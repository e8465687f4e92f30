import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ACCESS_RULES, AUDIENCES, isPremiumCapability, may } from '../src/access';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/durations';
import { afterFailedCheck, ageCache, cacheStatus, accessOf, timeLeftMs } from '../src/planCache';

const CHECKED = Date.parse('2027-05-01T10:00:00Z');
const PREMIUM = { audience: 'premium', isUnconfirmed: false };
const UNCONFIRMED = { audience: 'lapsed', isUnconfirmed: true };

function cached({
  lastsMs = 30 * DAY_MS,
  willRenew = true,
  state = 'active',
  clockMs = CHECKED,
  entitlement = 'premium',
} = {}) {
  const entitlementExpiresAt = new Date(CHECKED + lastsMs).toISOString();
  const checkedAt = new Date(CHECKED).toISOString();
  return cacheStatus(
    { entitlement, entitlementExpiresAt, checkedAt, subscription: { willRenew, state } },
    clockMs,
  );
}

/** The app is closed, the clock moves by each step in turn, and no check gets through. */
const offline = (cache, ...stepsMs) =>
  accessOf(stepsMs.reduce((each, ms) => afterFailedCheck(ageCache(each, each.clockMs + ms, 0)), cache));

describe('the cached plan', () => {
  it.each([0, -3000 * DAY_MS, 3000 * DAY_MS])('lasts 24 h on a clock that is %d ms wrong', (errorMs) => {
    const cache = cached({ clockMs: CHECKED + errorMs });
    expect(offline(cache, DAY_MS - MINUTE_MS)).toEqual(PREMIUM);
    expect(offline(cache, DAY_MS + MINUTE_MS)).toEqual(UNCONFIRMED);
  });

  it('ends with its period: in a lapse if it was cancelled, and in doubt if its payment had failed', () => {
    const cancelled = cached({ lastsMs: HOUR_MS, willRenew: false });
    expect(offline(cancelled, HOUR_MS - 1)).toEqual(PREMIUM);
    expect(offline(cancelled, HOUR_MS)).toEqual({ audience: 'lapsed', isUnconfirmed: false });
    expect(offline(cached({ lastsMs: HOUR_MS, state: 'grace' }), HOUR_MS)).toEqual(UNCONFIRMED);
  });

  it.each(['premium', 'trial'])('gets its 24 h across the end of a %s period that renews', (entitlement) => {
    const renewing = cached({ lastsMs: HOUR_MS, entitlement });
    for (const ms of [65 * MINUTE_MS, DAY_MS - MINUTE_MS]) {
      expect(offline(renewing, ms)).toEqual({ audience: entitlement, isUnconfirmed: false });
    }
    expect(offline(renewing, DAY_MS)).toEqual(UNCONFIRMED);
  });

  it('locks nothing until a check has failed', () => {
    expect(accessOf(ageCache(cached(), CHECKED + 40 * DAY_MS, 0))).toEqual(PREMIUM);
  });

  it('needs a connection after the clock is set back, but not after a small correction', () => {
    expect(offline(cached(), 20 * HOUR_MS, -10 * HOUR_MS)).toEqual(UNCONFIRMED);
    expect(offline(cached(), 25 * HOUR_MS, -25 * HOUR_MS)).toEqual(UNCONFIRMED);
    expect(offline(cached(), HOUR_MS, -MINUTE_MS)).toEqual(PREMIUM);
  });

  it('never asks a user who had lapsed for a connection', () => {
    const lapsed = cached({ lastsMs: -DAY_MS, entitlement: 'free' });
    expect(offline(lapsed, 9 * DAY_MS, -20 * DAY_MS)).toEqual({ audience: 'lapsed', isUnconfirmed: false });
  });

  it('loses at least the time that the app has run, whatever the clock does', () => {
    const steps = fc.array(fc.tuple(fc.integer({ min: -HOUR_MS, max: HOUR_MS }), fc.nat(HOUR_MS)));
    const property = fc.property(steps, (moves) => {
      moves.reduce((cache, [clockStepMs, runningMs]) => {
        const aged = ageCache(cache, cache.clockMs + clockStepMs, runningMs);
        expect(timeLeftMs(aged)).toBeLessThanOrEqual(timeLeftMs(cache) - runningMs);
        return aged;
      }, cached());
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('the access table', () => {
  const allowed = (capability) => AUDIENCES.filter((audience) => may(audience, capability));

  it('gives Premium to a trial and a subscriber alone', () => {
    const premium = Object.keys(ACCESS_RULES).filter(isPremiumCapability);
    expect(new Set(premium.map((capability) => allowed(capability).join()))).toEqual(
      new Set(['trial,premium']),
    );
  });

  it('leaves a lapsed user all that a free one has', () => {
    const of = (audience) => Object.keys(ACCESS_RULES).filter((capability) => may(audience, capability));
    expect(of('lapsed')).toEqual(of('free'));
    expect(of('lapsed')).toEqual(expect.arrayContaining(['browse', 'backup']));
  });
});
