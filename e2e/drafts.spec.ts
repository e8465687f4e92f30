import { randomUUID } from 'node:crypto';
import { KARLSTEJN } from '../core/test/places';
import { field, fillForm, pick, shownWidths, storedFiles, subscriber, tiles } from './manualVisitForm';
import { returnToForeground } from './support/billing';
import { expect, test } from './support/fixtures';
import { button, openTab, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { deleteVisit, expectVisitCount, recordVisit, visitRow } from './support/visits';

const TEXT = 'Goats on the wall';

async function beginNote(page) {
  await openTab(page, 'Diary');
  await visitRow(page, KARLSTEJN.name).click();
  await field(page, 'Note').fill(TEXT);
}

/** The phone's database works in turn, so once the Diary has read its years, what was typed before is on disk. */
async function restart(page) {
  await button(page, 'Jump to a year').click();
  await button(page, /^\d{4}, \d+ visit/).waitFor();
  await page.reload();
}

test("a guest's note outlasts leaving, a restart and signing in, and no other account sees it", async ({
  newPhone,
}) => {
  const page = await newPhone({ position: KARLSTEJN, path: `/monument/${KARLSTEJN.id}` });
  await expect(shownText(page, 'You are here')).toBeVisible();
  await button(page, 'Record visit').click();
  await button(page, 'Add a note').click();
  await expect(field(page, 'Note')).toBeFocused();
  await page.keyboard.type('on the wall');
  await page.keyboard.press('Home');
  await page.keyboard.type('Goats ');
  await button(page, /^Karlštejn, castle/).click();
  await openTab(page, 'Diary');
  await restart(page);
  const { subject } = await signIn(page);
  await button(page, 'Unsaved note, Karlštejn').waitFor();

  await signIn(page);
  await expectVisitCount(page, 0);
  await expect(button(page, /^Unsaved note/)).toHaveCount(0);

  await signIn(page, { subject });
  await button(page, 'Unsaved note, Karlštejn').click();
  await expect(field(page, 'Note')).toHaveValue(TEXT);
  await button(page, 'Save note').click();
  await button(page, 'Back').click();
  await expect(visitRow(page, KARLSTEJN.name)).toContainText(TEXT);
  await expect(button(page, /^Unsaved note/)).toHaveCount(0);
});

test('a note stays on screen while a guest signs in to write an entry', async ({ newPhone }) => {
  const page = await newPhone();
  await recordVisit(page, KARLSTEJN);
  await beginNote(page);
  await button(page, 'Sign in to write an entry').click();
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, /with Google$/).click()]);
  await popup.getByLabel('E-mail address').fill(`${randomUUID()}@example.org`);
  await button(popup, 'Continue').click();
  await expect(shownText(page, 'Synced')).toBeVisible();
  await expect(field(page, 'Note')).toHaveValue(TEXT);
});

test('the manual form outlasts a restart with its photos, and goes with the account', async ({
  newPhone,
}) => {
  const { page } = await subscriber(newPhone);
  await recordVisit(page, KARLSTEJN);
  await fillForm(page, 'June 2005');
  await field(page, 'Note').fill(TEXT);
  await pick(page, 200, 300);
  await expect(tiles(page)).toHaveCount(2);
  await button(page, 'Close').click();
  await restart(page);

  await button(page, 'Add manually').click();
  await expect(page.getByRole('checkbox', { name: /^Karlštejn/ })).toBeChecked();
  await expect(field(page, 'Date')).toHaveValue('June 2005');
  await expect(field(page, 'Note')).toHaveValue(TEXT);
  await expect.poll(() => shownWidths(page)).toEqual([200, 300]);

  await button(page, 'Close').click();
  await openTab(page, 'Account');
  await button(page, 'Delete account').click();
  await button(page, 'Delete everything').click();
  await expect.poll(() => storedFiles(page)).toBe(0);
});

test('a note begun on a duplicate moves to the visit that survives', async ({ newPhone }) => {
  const [first, second] = [await newPhone(), await newPhone()];
  const client = await signIn(first);
  await signIn(second, { subject: client.subject });
  await second.context().setOffline(true);
  for (const page of [first, second]) await recordVisit(page, KARLSTEJN);
  const notes = async () =>
    (await client.post('/sync', {})).body.visits
      .filter(({ deleted }) => !deleted)
      .map(({ note }) => note ?? '');
  await expect.poll(notes).toEqual(['']);
  await beginNote(second);

  await second.context().setOffline(false);
  await expect(shownText(second, 'Synced')).toBeVisible();
  await second.keyboard.type('!');
  await button(second, 'Save note').click();
  await expect.poll(notes).toEqual([`${TEXT}!`]);
});

test('a note and an entry stay readable when another phone deletes their visit', async ({ newPhone }) => {
  const [first, second] = [await newPhone(), await newPhone()];
  const { subject } = await signIn(first);
  await recordVisit(first, KARLSTEJN);
  await signIn(second, { subject });
  await beginNote(second);
  await button(second, 'Write an entry').click();
  await second.getByRole('textbox', { name: /entry/i }).fill('Worth the climb');
  await deleteVisit(first, KARLSTEJN.name);
  await expect(async () => {
    await returnToForeground(second);
    await expect(shownText(second, 'This visit is not in your diary')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await button(second, 'Open the diary').click();
  await button(second, 'Unpublished book entry').click();
  for (const text of [TEXT, 'Worth the climb']) await expect(shownText(second, text)).toBeVisible();
});

test("after a lapse a manual visit's open note is shown and not saved, until Premium returns", async ({
  newPhone,
}) => {
  const { page, client } = await subscriber(newPhone);
  await fillForm(page, '1998');
  await button(page, 'Save visit').click();
  await expect(shownText(page, 'Synced')).toBeVisible();
  await field(page, 'Note').fill(TEXT);

  await client.put('/local/entitlement', { state: 'lapsed' });
  await returnToForeground(page);
  await expect(shownText(page, /Editing a manual visit needs Premium/)).toBeVisible();
  await expect(shownText(page, TEXT)).toBeVisible();
  await expect(button(page, 'Save note')).toHaveCount(0);

  await client.put('/local/entitlement', { state: 'premium' });
  await returnToForeground(page);
  await expect(field(page, 'Note')).toHaveValue(TEXT);
});
