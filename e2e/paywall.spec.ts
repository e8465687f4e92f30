import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../core/src/durations';
import { pragueClock } from '../core/src/pragueTime';
import { signedInClient } from '../server/test/support/apiClient';
import { putCustomList } from '../server/test/support/community';
import {
  continueWithGoogle,
  cutOff,
  newAddress,
  openPaywall,
  openStatistics,
  returnToForeground,
  setNextPurchase,
  START_TRIAL,
  teaser,
  useStoreTool,
} from './support/billing';
import { expect, test } from './support/fixtures';
import { button, openTab, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { openInApp } from './support/visits';

const KARLSTEJN = '/monument/Q266698';
const inDays = (days) => pragueClock(Date.now() + days * DAY_MS).format('D MMM YYYY');
const statusOf = async (client) => (await client.get('/billing/status')).body;

async function shopper(newPhone, { outcome, ...who } = {}) {
  const page = await newPhone({ path: '/account' });
  const client = await signIn(page, who);
  if (outcome) await setNextPurchase(page, outcome);
  await openPaywall(page);
  return { page, client };
}

test('from a teaser through sign-in, trial, renewal and lapse to a new subscription', async ({
  newPhone,
}) => {
  test.slow();
  const page = await newPhone({ path: KARLSTEJN });
  const descriptionTeaser = button(page, /^Description.*needs Premium/);
  await descriptionTeaser.click();
  await expect(shownText(page, 'Know before you go')).toBeVisible();
  await expect(page.getByRole('radio', { name: /Yearly.*590.*Save 37%/ })).toBeChecked();
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await expect(
    shownText(page, `Free until ${inDays(14)}, then CZK 79 a month. You will be asked to sign in first.`),
  ).toBeVisible();
  await button(page, START_TRIAL).click();
  await continueWithGoogle(page);

  await expect(page).toHaveURL(KARLSTEJN, { timeout: 60_000 });
  await expect(shownText(page, 'Opening hours')).toBeVisible();
  await expect(descriptionTeaser).toBeHidden();
  await openTab(page, 'Account');
  for (const fact of ['Free trial', '14 days left', inDays(14), 'CZK 79 a month']) {
    await expect(shownText(page, fact)).toBeVisible();
  }

  await useStoreTool(page, 'Leave two days');
  await expect(
    shownText(page, `Your trial ends on ${inDays(2)}. You then pay CZK 79, unless you cancel.`),
  ).toBeVisible();
  await useStoreTool(page, 'Renew');
  for (const fact of ['Premium, monthly', 'Renews on', inDays(30)])
    await expect(shownText(page, fact)).toBeVisible();
  await useStoreTool(page, 'Fail a payment');
  await expect(button(page, 'Update payment method')).toBeVisible();

  await useStoreTool(page, 'Lapse');
  const lapseNotice = shownText(page, /^Premium has ended\. All your visits and photos are kept/);
  await expect(lapseNotice).toBeVisible();
  await openInApp(page, KARLSTEJN);
  await expect(descriptionTeaser).toBeVisible();
  await expect(shownText(page, 'Opening hours')).toBeHidden();

  await page.reload();
  await descriptionTeaser.click();
  await expect(shownText(page, 'CZK 590 a year, renewed until you cancel.')).toBeVisible();
  await expect(shownText(page, /trial/i)).toHaveCount(0);
  await button(page, 'Close').click();
  await expect(descriptionTeaser).toBeVisible();
  await expect(lapseNotice).toBeHidden();

  await button(page, /more photos?,.*needs Premium/).click();
  await expect(shownText(page, 'See every photo')).toBeVisible();
  await button(page, 'Subscribe').click();
  await expect(page).toHaveURL(`${KARLSTEJN}/gallery`);
  await openTab(page, 'Account');
  await expect(shownText(page, 'Premium, yearly')).toBeVisible();
});

test('a guest who signs in to an account that had its trial sees the real terms first', async ({
  newPhone,
  server,
}) => {
  const email = newAddress();
  const client = await signedInClient(server.url, { email, state: 'lapsed' });
  const page = await newPhone({ path: '/premium' });
  await button(page, START_TRIAL).click();
  await continueWithGoogle(page, email);
  await expect(shownText(page, /already had its trial/)).toBeVisible({ timeout: 60_000 });
  await expect(button(page, 'Subscribe')).toBeEnabled();
  expect((await statusOf(client)).entitlement).toBe('free');
});

test('a guest who signs in as a subscriber is not charged again', async ({ newPhone, server }) => {
  const email = newAddress();
  const client = await signedInClient(server.url, { email, state: 'premium' });
  const page = await newPhone({ path: '/diary/statistics' });
  await button(page, 'See Premium').click();
  await button(page, START_TRIAL).click();
  await continueWithGoogle(page, email);
  await expect(shownText(page, 'Nothing to count yet')).toBeVisible({ timeout: 60_000 });
  expect((await statusOf(client)).subscription).toMatchObject({ planId: 'monthly', willRenew: false });
});

test('cancelling is silent', async ({ newPhone }) => {
  const { page, client } = await shopper(newPhone, { outcome: 'Is cancelled' });
  await Promise.all([page.waitForResponse('**/billing/status'), button(page, START_TRIAL).click()]);
  await expect(button(page, START_TRIAL)).toBeEnabled();
  await expect(page.locator('[role=alert], [role=status]').filter({ visible: true })).toHaveCount(0);
  expect((await statusOf(client)).subscription).toBeNull();
});

test('an error says what happened, and a retry buys once however often it is tapped', async ({
  newPhone,
}) => {
  const { page } = await shopper(newPhone, { outcome: 'Fails' });
  await button(page, START_TRIAL).click();
  await expect(page.getByRole('alert')).toContainText('The store could not complete the purchase');

  await page.reload();
  const sales = [];
  page.on('request', (request) => request.url().endsWith('/store/purchases') && sales.push(request));
  await cutOff(page);
  await button(page, START_TRIAL).click();
  await expect(page.getByRole('alert')).toContainText('You were not charged');
  await page.unrouteAll();
  await button(page, 'Try again').evaluate((retry) => [retry.click(), retry.click()]);
  await expect(shownText(page, '14 days left')).toBeVisible();
  expect(sales).toHaveLength(1);
});

test('with large text on a small phone, an error leaves room for the offer and the terms', async ({
  newPhone,
}) => {
  const { page } = await shopper(newPhone, { outcome: 'Fails' });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await button(page, START_TRIAL).click();
  await expect(button(page, 'Try again')).toBeVisible();
  for (const part of [page.getByRole('radio', { name: /Monthly/ }), shownText(page, /^Free until/)]) {
    await part.evaluate((element) => element.scrollIntoView());
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
});

test('a pending purchase waits, also across a restart, and unlocks once approved', async ({ newPhone }) => {
  const { page, client } = await shopper(newPhone, { outcome: 'Is pending' });
  await button(page, START_TRIAL).click();
  await expect(shownText(page, 'Waiting for approval')).toBeVisible();
  await page.reload();
  await expect(shownText(page, 'Waiting for approval')).toBeVisible();
  await client.post('/local/store/events', { event: 'approve' });
  await returnToForeground(page);
  await expect(page).toHaveURL('/account');
  await expect(shownText(page, '14 days left')).toBeVisible();
});

test('a receipt that cannot reach the server is kept across restarts', async ({ newPhone }) => {
  const { page, client } = await shopper(newPhone);
  await cutOff(page, '**/billing/receipts');
  await button(page, START_TRIAL).click();
  await expect(shownText(page, 'Your purchase is safe')).toBeVisible();
  await page.reload();
  await expect(shownText(page, 'Your purchase is safe')).toBeVisible();
  expect((await statusOf(client)).entitlement).toBe('free');
  await page.unrouteAll();
  await page.goto('/account');
  await expect(shownText(page, '14 days left')).toBeVisible();
});

test('restore finds a purchase on a second device, and tells its three answers apart', async ({
  newPhone,
}) => {
  const { page: first, client } = await shopper(newPhone);
  await button(first, 'Restore purchases').click();
  await expect(shownText(first, /nothing to restore/)).toBeVisible();
  await cutOff(first, '**/billing/receipts');
  await button(first, START_TRIAL).click();
  await expect(shownText(first, 'Your purchase is safe')).toBeVisible();

  const second = await newPhone({ path: '/account' });
  await signIn(second, { subject: client.subject });
  await expect(button(second, 'See Premium')).toBeVisible();
  await button(second, 'Restore purchases').click();
  await expect(shownText(second, 'Your subscription is restored.')).toBeVisible();
  await expect(shownText(second, '14 days left')).toBeVisible();

  await first.unrouteAll();
  await signIn(first);
  await button(first, 'Restore purchases').click();
  await expect(shownText(first, /belongs to another account/)).toBeVisible();
  await button(first, 'Close').click();
  await openStatistics(first);
  await expect(teaser(first)).toBeVisible();
});

test('a store that gives no prices can be asked again', async ({ newPhone }) => {
  const page = await newPhone();
  await setNextPurchase(page, 'Gets no prices');
  await openInApp(page, '/premium');
  await expect(page.getByRole('alert')).toContainText('The store did not answer');
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(button(page, START_TRIAL)).toBeHidden();
});

test('a mailed link that reopens the closed app starts the chosen trial, and goes on to what was tapped', async ({
  newPhone,
  server,
}) => {
  const email = newAddress();
  const page = await newPhone({ path: '/agenda' });
  await button(page, 'Calendar, needs Premium').click();
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await button(page, START_TRIAL).click();
  await page.getByRole('textbox').fill(email);
  await page.getByRole('textbox').press('Enter');
  const link = async () =>
    (await server.api.get('/local/mail')).body.mail.find(({ to }) => to === email)?.link;
  await expect.poll(link).toBeTruthy();

  await page.goto(await link());
  await page.getByRole('link', { name: 'Open the app' }).click();
  await expect(page).toHaveURL('/agenda/calendar', { timeout: 60_000 });
  await openTab(page, 'Account');
  for (const fact of ['14 days left', 'CZK 79 a month']) await expect(shownText(page, fact)).toBeVisible();
});

test('a pending trial that is declined is no lapse, and can be started again', async ({ newPhone }) => {
  const { page, client } = await shopper(newPhone, { outcome: 'Is pending' });
  await button(page, START_TRIAL).click();
  await expect(shownText(page, 'Waiting for approval')).toBeVisible();
  await client.post('/local/store/events', { event: 'decline' });
  await button(page, 'Check again').click();
  await expect(shownText(page, /^Your last purchase was not approved/)).toBeVisible();
  await page.reload();
  await button(page, START_TRIAL).click();
  await expect(shownText(page, '14 days left')).toBeVisible();
});

test('in its last three days, a trial shows what was made with it and what would lock', async ({
  newPhone,
}) => {
  const page = await newPhone({ path: '/diary' });
  const client = await signIn(page, { state: 'trial' });
  const now = new Date().toISOString();
  const visit = {
    monumentId: 'Q266698',
    method: 'manual',
    visitedAt: now,
    createdAt: now,
    updatedAt: now,
    deleted: false,
  };
  await client.post('/sync', { cursor: null, visits: [1, 2].map(() => ({ ...visit, id: randomUUID() })) });
  await putCustomList(client, 'Autumn');
  await client.post('/local/store/events', { event: 'nearEnd' });
  await page.reload();
  await page.getByRole('link', { name: /See what would lock/ }).click();
  for (const [label, count] of [
    ['Earlier visits added', 2],
    ['Lists of your own', 1],
  ]) {
    await expect(shownText(page, label).locator('..')).toHaveText(`${label}${count}`);
  }
  await expect(page.getByRole('list', { name: 'What would lock without Premium' })).toBeInViewport();
});

test('a guest who restores from “Add to list” is shown the account’s lists', async ({ newPhone, server }) => {
  const email = newAddress();
  await putCustomList(await signedInClient(server.url, { email, state: 'premium' }), 'Autumn');
  const page = await newPhone({ path: KARLSTEJN });
  await button(page, /^Add to list/).click();
  await button(page, 'Restore purchases').click();
  await continueWithGoogle(page, email);
  await expect(page.getByRole('dialog').getByText('Autumn')).toBeVisible({ timeout: 60_000 });
});
