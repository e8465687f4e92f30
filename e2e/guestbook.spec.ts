import { randomUUID } from 'node:crypto';
import { KARLSTEJN, STARTER_MONUMENTS } from '../core/test/places';
import { tickPlace } from './manualVisitForm';
import { continueWithGoogle, START_TRIAL } from './support/billing';
import { expect, test } from './support/fixtures';
import { button, openTab, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { deleteVisit, openInApp, recordVisit, visitRow } from './support/visits';

const BOUZOV = STARTER_MONUMENTS.find(({ id }) => id === 'Q940492');
const sampleEntries = (page) => shownText(page, /^Sample entry/);
const field = (page) => page.getByRole('textbox', { name: 'Your entry' });

test('a guest reads five entries, and Premium the whole book', async ({ newPhone }) => {
  const page = await newPhone({ path: `/monument/${KARLSTEJN.id}` });
  await expect(sampleEntries(page)).toHaveCount(5);
  await button(page, 'Read the whole book, needs Premium').click();
  await expect(page).toHaveURL(/\/premium/);
  await page.goto(`/monument/${KARLSTEJN.id}`);
  await signIn(page, { state: 'premium' });
  await button(page, 'Read the whole book').click();
  await expect(page).toHaveURL(/\/book$/);
  await expect(shownText(page, /^Sample entry 6/)).toBeVisible();
});

test('an entry waits for its visit to sync, survives a failed save, and goes with the visit', async ({
  newPhone,
  server,
}) => {
  const book = async () =>
    (await server.api.get(`/guestbook/${BOUZOV.id}`)).body.entries.map(({ text }) => text);
  const page = await newPhone();
  await signIn(page);
  await page.context().setOffline(true);
  await recordVisit(page, BOUZOV);
  await openTab(page, 'Diary');
  await visitRow(page, 'Bouzov').click();
  await expect(shownText(page, 'You can write an entry once this visit is backed up.')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Write an entry').click({ timeout: 40_000 });

  await field(page).fill('x'.repeat(301));
  await button(page, 'Publish').click();
  await expect(shownText(page, 'Shorten this to 300 characters.')).toBeVisible();
  await field(page).fill('Zkurvený kopec');
  await button(page, 'Publish').click();
  await expect(shownText(page, /leave out offensive words/)).toBeVisible();
  await field(page).fill('<b>Krásný</b> výhled');
  await server.api.put('/local/fault', { mode: 'refusing' });
  await button(page, 'Publish').click();
  await expect(shownText(page, /Our server has a problem/)).toBeVisible();
  await server.api.put('/local/fault', { mode: 'none' });
  await button(page, 'Publish').click();
  await button(page, 'Delete your entry').waitFor();
  expect(await book()).toEqual(['<b>Krásný</b> výhled']);
  await button(page, 'Delete your entry').click();
  await button(page, 'Delete').click();
  await expect.poll(book).toEqual([]);

  await button(page, 'Back').click();
  await openInApp(page, `/monument/${BOUZOV.id}`);
  await button(page, 'Write an entry').click();
  await field(page).fill('Second thoughts');
  await button(page, 'Back').click();
  await openInApp(page, `/monument/${BOUZOV.id}`);
  await expect(field(page)).toHaveValue('Second thoughts');
  await button(page, 'Publish').click();
  await button(page, 'Delete your entry').waitFor();
  await expect(button(page, 'Write an entry')).toHaveCount(0);
  await button(page, 'Back').click();
  await deleteVisit(page, 'Bouzov');
  await expect.poll(book).toEqual([]);
});

test('blocking hides an author until they are unblocked', async ({ newPhone }) => {
  const page = await newPhone({ path: `/monument/${KARLSTEJN.id}` });
  await signIn(page);
  await button(page, 'Report or block Sample Alena').first().click();
  await button(page, 'Block Sample Alena').click();
  await expect(shownText(page, 'Sample Alena')).toHaveCount(0);
  await expect(sampleEntries(page)).toHaveCount(3);
  await openInApp(page, '/account/blocked');
  await button(page, 'Unblock Sample Alena').click();
  await expect(shownText(page, 'You have blocked nobody')).toBeVisible();
});

test('a guest’s tap opens the entry form after sign-in, and the draft outlasts a trial and a restart', async ({
  newPhone,
}) => {
  const page = await newPhone();
  await recordVisit(page, KARLSTEJN);
  await openInApp(page, `/monument/${KARLSTEJN.id}`);
  await button(page, 'Sign in to write an entry').click();
  await continueWithGoogle(page);
  await field(page).pressSequentially('Half a thought');

  await button(page, 'Read the whole book, needs Premium').click();
  await button(page, START_TRIAL).click();
  await expect(page).toHaveURL(/\/book$/);
  await button(page, 'Back').click();
  await expect(field(page)).toHaveValue('Half a thought');
  await page.reload();
  await expect(field(page)).toHaveValue('Half a thought');

  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Write an entry')).toBeVisible();
});

test('a guest’s tap on the flag opens the report after sign-in', async ({ newPhone }) => {
  const page = await newPhone({ path: `/monument/${KARLSTEJN.id}` });
  await button(page, 'Report or block Sample Cyril').click();
  await continueWithGoogle(page);
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button(page, 'Send report').click();
  await expect(sampleEntries(page)).toHaveCount(4);
});

test('a visit that has an entry offers no second one, offline or after a warning that it moves', async ({
  newPhone,
}) => {
  const page = await newPhone({ path: '/diary' });
  const client = await signIn(page, { state: 'premium' });
  const [from, to] = ['Pernštejn', 'Bítov'].map((name) =>
    STARTER_MONUMENTS.find((each) => each.name === name && each.notable),
  );
  const [id, now] = [randomUUID(), new Date().toISOString()];
  const times = { visitedAt: '2020-05-01T10:00:00Z', createdAt: now, updatedAt: now };
  await client.post('/sync', {
    cursor: null,
    visits: [{ id, monumentId: from.id, method: 'manual', deleted: false, ...times }],
  });
  await client.post(`/guestbook/${from.id}`, { visitId: id, text: 'Written once' });
  await page.reload();
  await visitRow(page, from.name).waitFor();

  await page.context().setOffline(true);
  await visitRow(page, from.name).click();
  await expect(shownText(page, 'The book needs a connection.')).toBeVisible();
  await expect(button(page, 'Write an entry')).toBeHidden();
  await page.context().setOffline(false);
  await expect(shownText(page, 'Written once')).toBeVisible();

  await openInApp(page, `/diary/add?visitId=${id}`);
  await tickPlace(page, to.name, new RegExp(`^${to.name}`));
  await expect(
    shownText(page, `Your public entry for this visit will move to the visitors’ book of ${to.name}.`),
  ).toBeVisible();
  await button(page, /^Save/).click();
  await expect.poll(async () => (await client.get(`/me/entries/${id}`)).body.entry.monumentId).toBe(to.id);
  await expect(shownText(page, 'Written once')).toBeVisible();
  await expect(button(page, 'Write an entry')).toBeHidden();
});
