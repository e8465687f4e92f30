import { STARTER_MONUMENTS } from '../core/test/places';
import { putCustomList } from '../server/test/support/community';
import { signedInClient } from '../server/test/support/apiClient';
import { expect, test } from './support/fixtures';
import { button, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { openInApp, recordVisit } from './support/visits';

const [KARLSTEJN, BOUZOV, LOKET] = ['Q266698', 'Q940492', 'Q1013039'];
const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

async function toggleFavourite(page, id, isOn) {
  await openInApp(page, `/monument/${id}`);
  await expect(checkbox(page, 'Favourite')).toBeChecked({ checked: !isOn });
  await checkbox(page, 'Favourite').click();
  await expect(checkbox(page, 'Favourite')).toBeChecked({ checked: isOn });
}

/** What the server holds: each live list's name, visibility and monuments, in the user's order. */
async function storedLists(client) {
  const { lists } = (await client.get('/me/lists')).body;
  const live = lists.filter(({ deleted }) => !deleted);
  const contents = await Promise.all(
    live.map(async ({ id }) => (await client.get(`/me/lists/${id}`)).body.list),
  );
  return contents
    .sort((a, b) => a.position.value - b.position.value)
    .map(({ name, isPublic, items }) => [
      name.value,
      isPublic.value,
      ...items.map(({ monumentId }) => monumentId),
    ]);
}

async function nameList(page, name, action) {
  await page.getByRole('textbox', { name: 'List name' }).fill(name);
  await button(page, action).click();
}

test("a guest's offline favourites join the account, and reach a second device", async ({ newPhone }) => {
  const page = await newPhone({ path: '/collections' });
  await button(page, /^Notable monuments/).click();
  await expect(button(page, /, (castle|chateau|ruin), /).first()).toBeVisible();
  await page.context().setOffline(true);
  await toggleFavourite(page, KARLSTEJN, true);
  await page.context().setOffline(false);
  const client = await signIn(page);
  await expect.poll(() => storedLists(client)).toEqual([['', false, KARLSTEJN]]);

  const second = await newPhone();
  await signIn(second, { subject: client.subject });
  await toggleFavourite(second, KARLSTEJN, false);
  await toggleFavourite(second, BOUZOV, true);
  await expect.poll(() => storedLists(client)).toEqual([['', false, BOUZOV]]);
  await page.goto('/collections/mine/favourites');
  await expect(button(page, /^Bouzov/)).toBeVisible();
  await expect(button(page, /^Karlštejn/)).toHaveCount(0);

  await button(second, 'Add to list, needs Premium').click();
  await expect(second).toHaveURL(/\/premium/);
});

test('Premium creates, fills, reorders, renames and publishes lists', async ({ newPhone }) => {
  const page = await newPhone({ path: `/monument/${KARLSTEJN}` });
  const client = await signIn(page, { state: 'premium' });
  await button(page, 'Add to list').click();
  await nameList(page, '  ', 'Create list');
  await expect(shownText(page, 'Give the list a name.')).toBeVisible();
  await nameList(page, 'Summer', 'Create list');
  await expect(checkbox(page, 'Summer')).toBeChecked();
  await button(page, 'Done').click();
  await openInApp(page, `/monument/${BOUZOV}`);
  await button(page, 'Add to list').click();
  await checkbox(page, 'Summer').click();
  await expect(checkbox(page, 'Summer')).toBeChecked();
  await button(page, 'Done').click();

  await openInApp(page, '/collections');
  await button(page, 'New list').click();
  await nameList(page, 'Winter', 'Create list');
  await button(page, 'Add places').waitFor();
  await button(page, 'Back').click();
  await button(page, 'Reorder').click();
  await button(page, 'Move Winter up').click();
  await button(page, 'Done').click();
  await button(page, 'Summer, 0 of 2 visited · Private').click();
  await button(page, 'More').click();
  await button(page, 'Edit').click();
  await button(page, /^Move Bouzov .* up$/).click();
  await button(page, 'Done').click();
  await button(page, 'More').click();
  await button(page, 'Rename').click();
  await nameList(page, 'Léto 🏰', 'Save');
  await button(page, 'Make public').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Make public' }).click();
  await expect
    .poll(() => storedLists(client))
    .toEqual([
      ['Winter', false],
      ['Léto 🏰', true, BOUZOV, KARLSTEJN],
    ]);
});

test('after a lapse a list can be read, made private and deleted, but not edited', async ({
  newPhone,
  server,
}) => {
  const client = await signedInClient(server.url, { state: 'premium' });
  await putCustomList(client, 'Kept', { isPublic: true, monumentIds: [LOKET] });
  await client.put('/local/entitlement', { state: 'lapsed' });
  const page = await newPhone({ path: '/collections' });
  await signIn(page, { subject: client.subject });
  await button(page, /^Kept/).click();
  await expect(button(page, /^Loket/)).toBeVisible();
  await button(page, 'More').click();
  await button(page, 'Rename, needs Premium').click();
  await expect(page).toHaveURL(/\/premium/);
  await button(page, 'Close').click();
  await button(page, 'Make private').click();
  await expect.poll(() => storedLists(client)).toEqual([['Kept', false, LOKET]]);
  await button(page, 'Delete list').click();
  await button(page, 'Delete').click();
  await expect(page).toHaveURL(/\/collections$/);
  await expect.poll(() => storedLists(client)).toEqual([]);
});

test("Premium browses others' public lists, and reports one", async ({ newPhone }) => {
  const page = await newPhone({ path: '/collections' });
  await signIn(page, { state: 'premium' });
  await button(page, /^Public lists/).click();
  await button(page, /^Sample castle tour/).click();
  await expect(shownText(page, 'By Sample Alena')).toBeVisible();
  await expect(shownText(page, '0 of 6 visited')).toBeVisible();
  await button(page, 'Report or block Sample Alena').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button(page, 'Send report').click();
  await expect(button(page, /^Sample chateau tour/)).toBeVisible();
  await expect(button(page, /^Sample castle tour/)).toHaveCount(0);
});

test('closing a sheet asks before it loses a typed name', async ({ newPhone }) => {
  const page = await newPhone();
  await signIn(page, { state: 'premium' });
  await openInApp(page, `/monument/${LOKET}`);
  await button(page, 'Add to list').click();
  const name = page.getByRole('textbox', { name: 'List name' });
  await name.fill('West Bohemia');

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(name).toHaveValue('West Bohemia');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(name).toHaveCount(0);

  await button(page, 'Add to list').click();
  await name.waitFor();
  await button(page, 'Close').click();
  await expect(name).toHaveCount(0);
});

async function phoneOnList(newPhone, server, description) {
  const client = await signedInClient(server.url, { state: 'premium' });
  const page = await newPhone({
    path: `/collections/mine/${await putCustomList(client, 'Trip', description)}`,
  });
  await signIn(page, { subject: client.subject });
  await button(page, 'More').click();
  return { page, client };
}

test('"Make private" without a connection says that others still see the list', async ({
  newPhone,
  server,
}) => {
  const { page } = await phoneOnList(newPhone, server, { isPublic: true });
  await page.context().setOffline(true);
  await button(page, 'Make private').click();
  await expect(shownText(page, /^Others can still see this list/)).toBeVisible();
  await expect(shownText(page, 'Private')).toHaveCount(0);
  await expect(shownText(page, 'Pending')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shownText(page, 'Private')).toBeVisible();
  await expect(shownText(page, 'Synced')).toBeVisible();
});

test('editing tells namesakes apart, and a removal can be undone', async ({ newPhone, server }) => {
  const namesakes = STARTER_MONUMENTS.filter(({ name }) => name === 'Cimburk').map(({ id }) => id);
  const monumentIds = [...namesakes, LOKET];
  const { page, client } = await phoneOnList(newPhone, server, { monumentIds });
  await button(page, 'Edit').click();
  const removeButtons = button(page, /^Remove Cimburk/);
  await expect(removeButtons).toHaveCount(2);
  expect(new Set(await removeButtons.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel))).size).toBe(
    2,
  );

  await removeButtons.first().click();
  await expect.poll(async () => (await storedLists(client))[0]).toHaveLength(4);
  await button(page, 'Undo').click();
  await expect.poll(() => storedLists(client)).toEqual([['Trip', false, ...monumentIds]]);
});

test('"Add to list" shows the lists that arrive after it has opened', async ({ newPhone, server }) => {
  const client = await signedInClient(server.url, { state: 'premium' });
  await putCustomList(client, 'From my old phone');
  const page = await newPhone({ path: `/monument/${LOKET}` });
  let letListsThrough;
  const isSheetOpen = new Promise((resolve) => (letListsThrough = resolve));
  await page.route('**/me/lists', (route) => isSheetOpen.then(() => route.continue()));
  await signIn(page, { subject: client.subject });
  await button(page, 'Add to list').click();
  await page.getByRole('textbox', { name: 'List name' }).waitFor();
  letListsThrough();
  await checkbox(page, 'From my old phone').click();
  await expect.poll(() => storedLists(client)).toEqual([['From my old phone', false, KARLSTEJN, LOKET]]);
});

test('Notable counts the visited places', async ({ newPhone }) => {
  const notable = STARTER_MONUMENTS.filter((monument) => monument.notable);
  const page = await newPhone();
  await recordVisit(
    page,
    notable.find(({ id }) => id === KARLSTEJN),
  );
  await openInApp(page, '/collections');
  await button(page, `Notable monuments, 1 of ${notable.length} visited`).click();
  await expect(shownText(page, `1 of ${notable.length} visited`)).toBeVisible();
});

test('after 24 hours offline, Lists gives the reason and no sales line', async ({ newPhone, server }) => {
  const { page } = await phoneOnList(newPhone, server);
  await server.api.put('/local/fault', { mode: 'offline' });
  await page.clock.setSystemTime(Date.now() + 25 * 3_600_000);
  await page.goto('/collections');
  await expect(shownText(page, /24 hours/).first()).toBeVisible();
  await expect(button(page, /^Trip/)).toBeVisible();
  await expect(shownText(page, /Without Premium/)).toHaveCount(0);
});

test('Favourites can be kept offline, and ticked off as visited', async ({ newPhone }) => {
  const page = await newPhone();
  await signIn(page, { state: 'premium' });
  await toggleFavourite(page, BOUZOV, true);
  await openInApp(page, '/collections/mine/favourites');
  await button(page, /^Keep offline/).click();
  await expect(shownText(page, 'Available offline')).toBeVisible();
  await button(page, 'Mark as visited').click();
  await expect(page.getByRole('checkbox', { name: /, (castle|chateau|ruin), / })).toHaveText([/Bouzov/]);
});
