import { putCustomList } from '../server/test/support/community';
import { signedInClient } from '../server/test/support/apiClient';
import { expect, test } from './support/fixtures';
import { button, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { openInApp } from './support/visits';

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
  await button(page, 'Reorder').click();
  await button(page, 'Move Winter up').click();
  await button(page, 'Done').click();
  await button(page, 'Summer, 2 monuments · Private').click();
  await button(page, 'Edit').click();
  await button(page, 'Move Bouzov up').click();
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
  await expect(shownText(page, '6 monuments · By Sample Alena')).toBeVisible();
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
