import { randomUUID } from 'node:crypto';
import { STARTER_MONUMENTS } from '../core/test/places';
import { signedInClient } from '../server/test/support/apiClient';
import { STAND_IN, startServerProcess } from '../server/test/support/serverProcess';
import { expect, test } from './support/fixtures';
import { button, openTab, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { expectVisitCount, recordVisit, visitRow } from './support/visits';

const [FIRST, SECOND, THIRD] = STARTER_MONUMENTS.filter(({ notable }) => notable);
const newAddress = () => `${randomUUID().slice(0, 8)}@example.org`;
const emailField = (page) => page.getByLabel('E-mail address', { exact: true });
const visitsOf = async (client) => (await client.post('/sync', { cursor: null, visits: [] })).body.visits;

async function openSignIn(page) {
  await openTab(page, 'Account');
  await button(page, 'Sign in').click();
}

async function openProvider(page, provider) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, `Continue with ${provider}`).click(),
  ]);
  return popup;
}

async function continueWith(page, provider, email) {
  const popup = await openProvider(page, provider);
  await emailField(popup).fill(email);
  await button(popup, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Sign in', exact: true })).toBeHidden({ timeout: 60_000 });
}

async function askForLink(page, server, email) {
  await openSignIn(page);
  await emailField(page).fill(email);
  await button(page, 'Send me a link').click();
  await expect(shownText(page, 'Check your mail')).toBeVisible();
  return (await server.api.get('/local/mail')).body.mail.find(({ to }) => to === email.toLowerCase()).link;
}

async function followLink(page, link) {
  await page.goto(link);
  await page.getByRole('link', { name: 'Open the app' }).click();
  await page.locator('[role=tablist]').waitFor({ state: 'attached', timeout: 60_000 });
}

test('acceptance check 9: a guest’s 3 visits go to a Google account, and return after a reinstall', async ({
  newPhone,
  server,
}) => {
  const email = newAddress();
  const page = await newPhone();
  for (const monument of [FIRST, SECOND, THIRD]) await recordVisit(page, monument);
  await openSignIn(page);
  await continueWith(page, 'Google', email);
  await expect(shownText(page, email)).toBeVisible();
  await expectVisitCount(page, 3);
  const account = await signedInClient(server.url, { email });
  await expect.poll(() => visitsOf(account)).toHaveLength(3);

  const reinstalled = await newPhone();
  await expectVisitCount(reinstalled, 0);
  await openSignIn(reinstalled);
  await continueWith(reinstalled, 'Google', email);
  await expectVisitCount(reinstalled, 3);
});

test('signing in with the e-mail link that local mode shows, and changing the name', async ({ newPhone }) => {
  const email = newAddress();
  const page = await newPhone();
  await openSignIn(page);
  await emailField(page).fill('eva@');
  await button(page, 'Send me a link').click();
  await expect(shownText(page, 'Enter an address such as eva@example.org.')).toBeVisible();
  await emailField(page).fill(` ${email.toUpperCase()} `);
  await page.keyboard.press('Enter');
  await button(page, 'Open the link').click();
  await expect(page.getByRole('heading', { name: /^Visitor \d{4}$/ })).toBeVisible();
  await expect(shownText(page, email)).toBeVisible();

  await button(page, 'Change your name').click();
  await page.getByLabel('Display name').fill('   ');
  await button(page, 'Save').click();
  await expect(shownText(page, /at least one letter or digit/)).toBeVisible();
  await page.getByLabel('Display name').fill('Eliška <b>');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Eliška <b>' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Eliška <b>' })).toBeVisible();
});

test('a link fails on another phone, then works once on the restarted phone that asked', async ({
  newPhone,
  server,
}) => {
  const email = newAddress();
  const page = await newPhone();
  const link = await askForLink(page, server, email);

  const other = await newPhone({ path: null });
  await followLink(other, link);
  await expect(shownText(other, /only on the device that asked for it/)).toBeVisible();

  await followLink(page, link);
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(shownText(page, email)).toBeVisible();
  await other.goto(link);
  await expect(shownText(other, 'This link no longer works')).toBeVisible();
});

test('cancelling at the provider, or closing its window, is no error', async ({ newPhone }) => {
  const page = await newPhone();
  await openSignIn(page);
  await button(await openProvider(page, 'Apple'), 'Cancel').click();
  await expect(button(page, 'Continue with Google')).toBeEnabled({ timeout: 60_000 });
  await (await openProvider(page, 'Google')).close();
  await expect(button(page, 'Continue with Apple')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await continueWith(page, 'Apple', newAddress());
  await expect(shownText(page, 'Apple account')).toBeVisible();
});

test('a refused token leads to Sign-in, and the pending visit goes up afterwards', async ({
  newPhone,
  server,
}) => {
  const email = newAddress();
  const page = await newPhone();
  const client = await signIn(page, { email });
  await page.context().setOffline(true);
  await recordVisit(page, FIRST);
  await client.delete('/auth/session');
  await page.context().setOffline(false);

  await expect(shownText(page, 'Your sign-in has ended')).toBeVisible({ timeout: 30_000 });
  await button(page, 'Close').click();
  await expectVisitCount(page, 1);
  await page.reload();
  await openTab(page, 'Account');
  await button(page, 'Sign in again').click();
  await continueWith(page, 'Google', email);
  const account = await signedInClient(server.url, { email });
  await expect.poll(() => visitsOf(account)).toHaveLength(1);
});

test('a phone puts its diary back when the server has lost the account', async ({ newPhone }) => {
  const email = newAddress();
  let own = await startServerProcess(STAND_IN);
  const visitsOnServer = async () => visitsOf(await signedInClient(own.url, { email }));
  try {
    const page = await newPhone({ url: own.url });
    await recordVisit(page, FIRST);
    await openSignIn(page);
    await continueWith(page, 'Google', email);
    await expect.poll(visitsOnServer).toHaveLength(1);
    // The app is closed meanwhile, so that it meets the refusal at its next start.
    await page.goto('/health');
    await own.stop();
    own = await startServerProcess(STAND_IN, { PORT: new URL(own.url).port });

    await page.goto('/account');
    await continueWith(page, 'Google', email);
    await expectVisitCount(page, 1);
    await expect.poll(visitsOnServer).toHaveLength(1);
  } finally {
    await own.stop();
  }
});

test('a phone learns of a deletion elsewhere, and a new account gets only the visit made since', async ({
  newPhone,
  server,
}) => {
  const email = newAddress();
  const page = await newPhone();
  await recordVisit(page, FIRST);
  await openSignIn(page);
  await continueWith(page, 'Google', email);
  const elsewhere = await signedInClient(server.url, { email });
  await expect.poll(() => visitsOf(elsewhere)).toHaveLength(1);
  await page.context().setOffline(true);
  await elsewhere.delete('/me');
  await recordVisit(page, SECOND);
  await page.context().setOffline(false);

  await expect(shownText(page, 'Your account was deleted')).toBeVisible({ timeout: 30_000 });
  await button(page, 'OK').click();
  await expectVisitCount(page, 1);
  await openSignIn(page);
  await continueWith(page, 'Google', email);
  const afresh = await signedInClient(server.url, { email });
  await expect.poll(() => visitsOf(afresh)).toMatchObject([{ monumentId: SECOND.id }]);
});

test('a Google sign-in whose reply is lost succeeds on the retry', async ({ newPhone }) => {
  const page = await newPhone();
  await openSignIn(page);
  await page.route('**/auth/session', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(await openProvider(page, 'Google'), 'Continue').click();
  await button(page, 'Try again').click({ timeout: 60_000 });
  await expect(button(page, 'Sign out')).toBeVisible();
});

test('a mailed link opened while another account is signed in offers the switch', async ({
  newPhone,
  server,
}) => {
  const [mailed, present] = [newAddress(), newAddress()];
  const page = await newPhone();
  const link = await askForLink(page, server, mailed);
  const replaced = await signIn(page, { email: present });
  await followLink(page, link);
  await expect(shownText(page, 'This phone is already signed in')).toBeVisible();
  await expect(shownText(page, /You are signed in|Your sign-in has ended/)).toHaveCount(0);

  await button(page, 'Switch account').click();
  await expect(shownText(page, mailed)).toBeVisible();
  await expect.poll(async () => (await replaced.get('/me')).status).toBe(401);
});

test('signing out warns of an unsent visit, which waits for its own account', async ({ newPhone }) => {
  const page = await newPhone();
  const { subject } = await signIn(page);
  await page.context().setOffline(true);
  await recordVisit(page, FIRST);
  await openTab(page, 'Account');
  await button(page, 'Sign out').click();
  await expect(shownText(page, '1 change is not backed up')).toBeVisible();
  await button(page, 'Stay signed in').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectVisitCount(page, 0);
  await page.context().setOffline(false);

  const stranger = await signIn(page);
  await expectVisitCount(page, 0);
  await signIn(page, { subject });
  await expectVisitCount(page, 1);
  await expect(visitRow(page, FIRST.name)).toContainText('Synced');
  expect(await visitsOf(stranger)).toEqual([]);
});

test('deleting the account warns a subscriber, and empties the server and the phone', async ({
  newPhone,
}) => {
  const page = await newPhone();
  const client = await signIn(page, { state: 'premium' });
  await recordVisit(page, FIRST);
  await expect.poll(() => visitsOf(client)).toHaveLength(1);
  await openTab(page, 'Account');
  await button(page, 'Delete account').click();
  await expect(shownText(page, /the store goes on billing you/)).toBeVisible();
  await button(page, 'Delete everything').click();
  await expect(shownText(page, 'Your account is deleted')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await client.get('/me')).status).toBe(401);
  await expectVisitCount(page, 0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(client.user.id);
});

test('the web page deletes an account without the app', async ({ newPhone, server }) => {
  const email = newAddress();
  const client = await signedInClient(server.url, { email });
  const page = await newPhone({ path: '/delete-account' });
  await button(page, 'Continue with Google').click();
  await expect(shownText(page, 'Stand-in for Google')).toBeVisible();
  await emailField(page).fill(email);
  await button(page, 'Continue').click();
  await button(page, 'Delete everything').dblclick();
  await expect(shownText(page, 'Your account is deleted')).toBeVisible();
  expect((await client.get('/me')).status).toBe(401);
});
