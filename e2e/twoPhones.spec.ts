import { KARLSTEJN } from '../core/test/places';
import { pastVisits } from '../server/test/support/furnishedAccount';
import { pick } from './manualVisitForm';
import { expect, test } from './support/fixtures';
import { button, openTab, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { deleteVisit, expectVisitCount, recordVisit, visitRow } from './support/visits';

const noteField = (page) => page.getByRole('textbox', { name: 'Note' });
const row = (page) => visitRow(page, 'Karlštejn');
const setOffline = (page, isOffline) => page.context().setOffline(isOffline);

/** Phones of one Premium account, each showing a Diary with one visit. */
async function phonesWithVisit(newPhone, count) {
  const pages = await Promise.all(Array.from({ length: count }, () => newPhone()));
  const account = await signIn(pages[0], { state: 'premium' });
  await account.post('/sync', { visits: [{ ...pastVisits(1)[0], note: null }] });
  for (const page of pages.slice(1)) await signIn(page, { subject: account.subject });
  for (const page of pages) await expectVisitCount(page, 1);
  return [...pages, account];
}

async function saveNote(page, text) {
  await row(page).click();
  await noteField(page).fill(text);
  await button(page, 'Save note').click();
  await expect(shownText(page, 'Note saved')).toBeVisible();
}

const expectOnServer = (account, visit) =>
  expect.poll(async () => (await account.post('/sync', {})).body.visits[0]).toMatchObject(visit);

test('a note from another phone arrives when its visit is opened, and unasked while the app is open', async ({
  newPhone,
}) => {
  const [a, b, account] = await phonesWithVisit(newPhone, 2);
  await b.clock.install();
  await b.reload();
  await expectVisitCount(b, 1);
  await saveNote(a, 'First');
  await expectOnServer(account, { note: 'First' });
  await row(b).click();
  await expect(noteField(b)).toHaveValue('First');

  await button(a, 'Back').click();
  await saveNote(a, 'Second');
  await expectOnServer(account, { note: 'Second' });
  await b.clock.fastForward(30_000);
  await expect(noteField(b)).toHaveValue('Second');
});

test('a note that lost to a later one is shown on the visit, to be taken back or dropped', async ({
  newPhone,
}) => {
  const [a, b, account] = await phonesWithVisit(newPhone, 2);
  await setOffline(a, true);
  await saveNote(a, 'The well is 78 metres deep, said the guide.');
  await saveNote(b, 'Ice cream at the gate.');
  await expectOnServer(account, { note: 'Ice cream at the gate.' });
  await setOffline(a, false);
  await expect(noteField(a)).toHaveValue('Ice cream at the gate.');
  await button(a, 'Use this note').click();
  await expect(noteField(a)).toHaveValue(/^The well/);
  await expectOnServer(account, { note: expect.stringMatching(/^The well/) });

  await button(b, 'Back').click();
  await button(b, /^Karlštejn, Changed on two phones/).click();
  await expect(noteField(b)).toHaveValue(/^The well/);
  await expect(shownText(b, 'Ice cream at the gate.')).toBeVisible();
  await button(b, 'Discard').click();
  await button(b, 'Discard for good').click();
  await expect(shownText(b, 'Ice cream at the gate.')).toHaveCount(0);
});

test('a note and a photo that a deletion never saw wait in the Diary, and bring the visit back', async ({
  newPhone,
}) => {
  const [a, b, account] = await phonesWithVisit(newPhone, 2);
  await setOffline(a, true);
  await saveNote(a, 'Worth keeping');
  await pick(a, 200);
  await expect(button(a, /^Photo 1 of 1/)).toBeVisible();
  await button(a, 'Back').click();
  await deleteVisit(b, 'Karlštejn');
  await expectOnServer(account, { deleted: true });

  await setOffline(a, false);
  await expect(a.getByRole('img', { name: 'Photo 1 of the deleted visit' })).toBeVisible();
  await button(a, 'Restore visit').click();
  await expect(row(a)).toContainText('Synced');
  await row(a).click();
  await expect(noteField(a)).toHaveValue('Worth keeping');
  expect((await account.get('/media')).body.album.photos).toHaveLength(1);
});

test('a visit is not called synced while its photo waits or has failed, and Account offers the retry', async ({
  newPhone,
}) => {
  const [page] = await phonesWithVisit(newPhone, 1);
  await setOffline(page, true);
  await row(page).click();
  await pick(page, 200);
  await button(page, 'Back').click();
  await expect(row(page)).toContainText('Pending');

  await page.route('**/media/*', (route) => route.abort());
  await setOffline(page, false);
  await expect(row(page)).toContainText('Sync failed');
  await openTab(page, 'Account');
  await expect(button(page, 'Karlštejn, A photo was not uploaded.')).toBeVisible();
  await expect(shownText(page, /keeps trying|Waiting to be sent/)).toHaveCount(0);

  await page.unroute('**/media/*');
  await button(page, 'Try again').click();
  await expect(shownText(page, 'Up to date')).toBeVisible();
});

test('after a 401 the Diary says that backup has stopped, and leads to Sign-in', async ({ newPhone }) => {
  const [page, account] = await phonesWithVisit(newPhone, 1);
  await setOffline(page, true);
  await saveNote(page, 'Unsent');
  await button(page, 'Back').click();
  await account.delete('/auth/session');
  await setOffline(page, false);
  await button(page, 'Close').click();
  await expect(row(page)).toContainText('Backup stopped');
  await button(page, 'Resume backup').click();
  await expect(page).toHaveURL(/sign-in/);
});

test('with the server down and the phone online, Account blames the server', async ({ newPhone }) => {
  const page = await newPhone();
  await signIn(page);
  await page.route(/\/(sync|health)$/, (route) => route.abort());
  await openTab(page, 'Account');
  await button(page, 'Sync now').click();
  await expect(shownText(page, /^Our server cannot be reached. The app keeps trying/)).toBeVisible();
  await setOffline(page, true);
  await expect(shownText(page, /^There is no connection/)).toBeVisible();
});

test('a phone whose clock is three days slow records a check-in at the true time', async ({ newPhone }) => {
  const page = await newPhone({ path: null });
  // A phone's fixes carry the time of its own clock too.
  await page.addInitScript(() =>
    Object.defineProperty(GeolocationPosition.prototype, 'timestamp', { get: () => Date.now() }),
  );
  await page.clock.install({ time: Date.now() - 3 * 86_400_000 });
  await page.goto('/');
  const account = await signIn(page);
  await recordVisit(page, KARLSTEJN);
  await expectVisitCount(page, 1);
  await expect(row(page)).toContainText('Synced');
  const [{ visitedAt }] = (await account.post('/sync', {})).body.visits;
  expect(Math.abs(Date.parse(visitedAt) - Date.now())).toBeLessThan(5 * 60_000);
});
