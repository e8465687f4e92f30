import { DAY_MS, HOUR_MS, MINUTE_MS } from '../core/src/durations';
import { cutOff, openStatistics, returnToForeground, teaser } from './support/billing';
import { expect, test } from './support/fixtures';
import { button, openTab, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { openInApp } from './support/visits';

const unlocked = (page) => shownText(page, 'Nothing to count yet');
const asksForConnection = (page) => shownText(page, 'Connect to confirm your Premium');
const phoneTime = (page) => page.evaluate(() => Date.now());
const cachedPlan = (page) => page.evaluate(() => JSON.parse(localStorage.getItem('plan'))?.cache);

/** A subscriber on Statistics, whose phone has just heard from the server. */
async function subscriber(newPhone, { clockErrorMs = 0, state = 'premium' } = {}) {
  const page = await newPhone({ path: null });
  await page.clock.install({ time: Date.now() + clockErrorMs });
  await page.goto('/diary/statistics');
  const client = await signIn(page, { state });
  await expect.poll(async () => (await cachedPlan(page))?.status.subscription).toBeTruthy();
  await expect(unlocked(page)).toBeVisible();
  return { page, client };
}

/** Closes the app, moves the clock, and opens it again. */
async function restartAfter(page, ms) {
  const time = (await phoneTime(page)) + ms;
  await page.goto('/health');
  await page.clock.setSystemTime(time);
  await page.goto('/diary/statistics');
}

async function goOfflineAnHourBeforeTheEnd(page, { willRenew }) {
  await page.route('**/billing/status', async (route) => {
    const status = await (await route.fetch()).json();
    const entitlementExpiresAt = new Date(Date.parse(status.checkedAt) + HOUR_MS).toISOString();
    await route.fulfill({
      json: { ...status, entitlementExpiresAt, subscription: { ...status.subscription, willRenew } },
    });
  });
  await page.reload();
  await expect
    .poll(async () => Date.parse((await cachedPlan(page)).status.entitlementExpiresAt))
    .toBeLessThan(Date.now() + DAY_MS);
  await page.unrouteAll({ behavior: 'wait' });
  await page.context().setOffline(true);
}

/** From the next load on, notes whether a lock was ever on screen. */
const watchForLocks = (page) =>
  page.addInitScript(() =>
    new MutationObserver(() => {
      window.sawLock ||= /See Premium|Connect to confirm/.test(document.body?.textContent);
    }).observe(document, { childList: true, subtree: true }),
  );

test('offline, Premium holds at 23 h 59 min, and at 24 h 01 min asks for a connection', async ({
  newPhone,
}) => {
  const { page } = await subscriber(newPhone);
  await page.context().setOffline(true);
  const { clockMs, ageMs } = await cachedPlan(page);
  await page.clock.pauseAt(clockMs - ageMs + DAY_MS - MINUTE_MS);
  await Promise.all([
    page.waitForEvent('requestfailed', (it) => it.url().endsWith('/status')),
    returnToForeground(page),
  ]);
  await expect(unlocked(page)).toBeVisible();
  expect((await cachedPlan(page)).ageMs).toBeGreaterThan(DAY_MS - 2 * MINUTE_MS);

  await page.clock.fastForward(2 * MINUTE_MS);
  await page.clock.resume();
  await expect(asksForConnection(page)).toBeVisible();
  await openInApp(page, '/premium');
  await expect(asksForConnection(page)).toBeVisible();
  await expect(shownText(page, /CZK/)).toHaveCount(0);

  await page.context().setOffline(false);
  await expect(shownText(page, 'Premium, monthly')).toBeVisible();
});

test('a cold start offline shows no lock, until the clock is set back', async ({ newPhone }) => {
  const { page } = await subscriber(newPhone);
  await watchForLocks(page);
  await cutOff(page);
  await restartAfter(page, 20 * HOUR_MS);
  await expect(unlocked(page)).toBeVisible();
  expect(await page.evaluate(() => window.sawLock)).toBe(false);
  await restartAfter(page, -19 * HOUR_MS);
  await expect(asksForConnection(page)).toBeVisible();
  await restartAfter(page, 0);
  await expect(asksForConnection(page)).toBeVisible();
});

test('a cold start days later shows no lock while billing is slow', async ({ newPhone }) => {
  const { page } = await subscriber(newPhone);
  await watchForLocks(page);
  const held = [];
  await page.route('**/billing/status', (route) => held.push(route));
  await restartAfter(page, 3 * DAY_MS);
  await expect(unlocked(page)).toBeVisible();
  for (const route of held) await route.continue();
  await expect.poll(async () => (await cachedPlan(page)).ageMs).toBeLessThan(HOUR_MS);
  expect(await page.evaluate(() => window.sawLock)).toBe(false);
});

test('a clock that is a year fast, or jumps, locks nobody out while online', async ({ newPhone }) => {
  const { page } = await subscriber(newPhone, { clockErrorMs: 365 * DAY_MS, state: 'trial' });
  await watchForLocks(page);
  await restartAfter(page, -700 * DAY_MS);
  await expect(unlocked(page)).toBeVisible();
  await openTab(page, 'Account');
  await expect(shownText(page, '14 days left')).toBeVisible();
  expect(await page.evaluate(() => window.sawLock)).toBe(false);
});

test('it locks at expiry without a restart or a connection', async ({ newPhone }) => {
  const { page } = await subscriber(newPhone);
  await goOfflineAnHourBeforeTheEnd(page, { willRenew: false });
  await expect(unlocked(page)).toBeVisible();
  await page.clock.fastForward(HOUR_MS);
  await expect(teaser(page)).toBeVisible();
});

test('a grant and a lapse show on return to the foreground, with no Paywall', async ({ newPhone }) => {
  const page = await newPhone({ path: '/collections/shared' });
  const client = await signIn(page);
  await expect(button(page, 'See Premium')).toBeVisible();
  await client.put('/local/entitlement', { state: 'premium' });
  await returnToForeground(page);
  await expect(shownText(page, /Sample/).first()).toBeVisible();
  await client.put('/local/entitlement', { state: 'lapsed' });
  await returnToForeground(page);
  await expect(shownText(page, /^Premium has ended/)).toBeVisible();
  await expect(page.getByText(/Sample/)).toHaveCount(0);
  await expect(page).toHaveURL('/collections/shared');
  await button(page, 'Dismiss').click();
  await expect(shownText(page, /^Premium has ended/)).toBeHidden();
});

test('a 403 to what the user asked for opens the Paywall at that feature', async ({ newPhone }) => {
  const { page, client } = await subscriber(newPhone);
  await client.put('/local/entitlement', { state: 'lapsed' });
  await openInApp(page, '/collections/shared');
  await expect(page).toHaveURL('/premium?feature=publicLists');
  await expect(button(page, 'Subscribe')).toBeVisible();
  await button(page, 'Close').click();
  await expect(button(page, 'See Premium')).toBeVisible();
  await openStatistics(page);
  await expect(teaser(page)).toBeVisible();
});

test('a plan that renews within the hour gets its 24 hours, and then Detail and Lists give the reason', async ({
  newPhone,
}) => {
  const { page } = await subscriber(newPhone);
  await goOfflineAnHourBeforeTheEnd(page, { willRenew: true });
  await Promise.all([
    page.waitForEvent('requestfailed', (it) => it.url().endsWith('/status')),
    page.clock.fastForward(65 * MINUTE_MS),
  ]);
  await openInApp(page, '/collections');
  await expect(button(page, /^New list$/)).toBeVisible();

  await page.clock.fastForward(23 * HOUR_MS);
  for (const address of ['/collections', '/monument/Q266698']) {
    await openInApp(page, address);
    await expect(shownText(page, /^Premium works offline for 24 hours/)).toBeVisible();
  }
});
