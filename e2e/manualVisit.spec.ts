import { randomUUID } from 'node:crypto';
import { pragueDay } from '../core/src/pragueTime';
import { KARLSTEJN, northOf, STARTER_MONUMENTS } from '../core/test/places';
import {
  field,
  fillForm,
  pick,
  shownWidths,
  storedFiles,
  subscriber,
  tickPlace,
  tiles,
} from './manualVisitForm';
import { expect, test } from './support/fixtures';
import { button, openTab, shownText } from './support/phone';
import { deleteVisit, expectVisitCount, openInApp, recordVisit, visitRow } from './support/visits';

test('acceptance check 6: a manual visit of 2005-06-10 is saved with 2 photos', async ({ newPhone }) => {
  test.slow();
  const { page, client } = await subscriber(newPhone);
  await fillForm(page, '2005-06-10', '14:30');
  await pick(page, 3200, 300);
  await expect(tiles(page)).toHaveCount(2);
  await button(page, 'Save visit').click();
  await expect(shownText(page, /^10\sJun\s2005, 14:30$/)).toBeVisible();
  await expect(tiles(page, 'uploaded')).toHaveCount(2);
  await page.reload();
  await expect.poll(() => shownWidths(page)).toEqual([1600, 300]);

  const { page: second } = await subscriber(newPhone, {}, { subject: client.subject });
  await expectVisitCount(second, 1);
  await expect(visitRow(second, KARLSTEJN.name)).toContainText('Manual · 2 photos');
  await visitRow(second, KARLSTEJN.name).click();
  await expect.poll(() => shownWidths(second)).toEqual([1600, 300]);

  await tiles(second).first().click();
  await button(second, 'Delete photo').click();
  await button(second, 'Delete').click();
  await expect.poll(async () => (await client.get('/media')).body.album.photos.length).toBe(1);
  await page.reload();
  await expect.poll(() => shownWidths(page)).toEqual([300]);
  await expect.poll(() => Promise.all([page, second].map(storedFiles))).toEqual([1, 1]);

  await button(second, 'Back').click();
  await deleteVisit(second, KARLSTEJN.name);
  await expect.poll(async () => (await client.get('/media')).body.album.photos).toEqual([]);
  await page.reload();
  await expect(shownText(page, 'This visit is not in your diary')).toBeVisible();
  await expect.poll(() => Promise.all([page, second].map(storedFiles))).toEqual([0, 0]);
});

test("acceptance check 7: tomorrow's date is an error, and nothing is saved", async ({ newPhone }) => {
  const { page } = await subscriber(newPhone);
  await fillForm(page, pragueDay(Date.now() + 25 * 3_600_000));
  await pick(page, 200);
  await expect(tiles(page)).toHaveCount(1);
  await button(page, 'Save visit').click();
  await expect(shownText(page, 'The date cannot be in the future.')).toBeVisible();
  await field(page, 'Date').fill('1899');
  await expect(shownText(page, 'The date cannot be earlier than 1 January 1900.')).toBeVisible();
  await button(page, 'Close').click();
  await expectVisitCount(page, 0);

  await button(page, 'Unfinished visit').click();
  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await expect.poll(() => storedFiles(page)).toBe(0);
});

test('offline and too far, a subscriber adds 1965 with photos, and it syncs later', async ({ newPhone }) => {
  const { page } = await subscriber(newPhone, {
    position: northOf(KARLSTEJN, 800),
    timezoneId: 'Asia/Tokyo',
  });
  await openInApp(page, `/monument/${KARLSTEJN.id}/record`);
  await page.context().setOffline(true);
  await button(page, 'Add manually').click();
  await field(page, 'Date').fill('65');
  await button(page, 'Save visit').click();
  await expect(shownText(page, /four digits/)).toBeVisible();
  await field(page, 'Date').fill('1. 7. 1965');
  await field(page, 'Time (optional)').fill('0');
  await pick(page, Buffer.from('no picture'), 101, 102, 103, 104, 105, 106);
  await expect(shownText(page, /One file is not a photo/)).toBeVisible();
  await expect(shownText(page, /holds 5 photos, so the last one was left out/)).toBeVisible();
  await button(page, 'Save visit').click();
  await expect(shownText(page, /^1\sJul\s1965, 0:00$/)).toBeVisible();
  await expect(tiles(page, 'waiting to upload')).toHaveCount(5);

  await page.context().setOffline(false);
  await expect(tiles(page, 'uploaded')).toHaveCount(5);
  await button(page, 'Change monument or date').click();
  await field(page, 'Date').fill('2 July 1965');
  await button(page, 'Save visit').click();
  await expect(shownText(page, /^2\sJul\s1965, 0:00$/)).toBeVisible();
});

test('a failed upload stays failed until the user retries', async ({ newPhone }) => {
  const { page } = await subscriber(newPhone);
  await recordVisit(page, KARLSTEJN);
  await openTab(page, 'Diary');
  await visitRow(page, KARLSTEJN.name).click();
  await page.route('**/media/*', (route) => route.abort(), { times: 1 });
  await pick(page, 200);
  await expect(tiles(page, 'upload failed')).toHaveCount(1);

  const listed = page.waitForResponse(/\/media(\?|$)/);
  await page.goto('/diary');
  await listed;
  await expect(visitRow(page, KARLSTEJN.name)).toContainText('Sync failed');
  await visitRow(page, KARLSTEJN.name).click();
  await button(page, 'Upload again').click();
  await expect(tiles(page, 'uploaded')).toHaveCount(1);
});

test('after a lapse a manual visit and its photos can only be viewed or deleted', async ({ newPhone }) => {
  const { page, client } = await subscriber(newPhone);
  await fillForm(page, '2005-06-10', '14:30');
  await field(page, 'Note').fill('With grandmother');
  await pick(page, 200);
  await expect(tiles(page)).toHaveCount(1);
  await button(page, 'Save visit').click();
  await expect(tiles(page, 'uploaded')).toHaveCount(1);

  await client.put('/local/entitlement', { state: 'lapsed' });
  await page.reload();
  await expect(shownText(page, /Editing a manual visit needs Premium/)).toBeVisible();
  await expect(shownText(page, 'With grandmother')).toBeVisible();
  await expect(field(page, 'Note')).toHaveCount(0);
  await expect(button(page, 'Change monument or date')).toHaveCount(0);
  await expect(button(page, 'Add photos, needs Premium')).toBeVisible();
  await expect.poll(() => shownWidths(page)).toEqual([200]);
  await tiles(page).click();
  await button(page, 'Delete photo').click();
  await button(page, 'Delete').click();
  await expect.poll(async () => (await client.get('/media')).body.album.photos).toEqual([]);
});

test('a long diary scrolls to its first visit, and saving in another zone moves nothing', async ({
  newPhone,
}) => {
  const { page, client } = await subscriber(newPhone, { timezoneId: 'Pacific/Auckland' });
  const stamp = new Date().toISOString();
  // The newest is at the second 2:30 of the night on which the clocks went back.
  const newest = Date.parse('2025-10-26T01:30:45Z');
  const visits = STARTER_MONUMENTS.slice(0, 250).map(({ id }, index) => ({
    ...{
      id: randomUUID(),
      monumentId: id,
      method: 'manual',
      createdAt: stamp,
      updatedAt: stamp,
      deleted: false,
    },
    visitedAt: new Date(newest - index * 86_400_000).toISOString(),
  }));
  await client.post('/sync', { cursor: null, visits });
  await page.reload();
  await expectVisitCount(page, 250);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(shownText(page, / 19\sFebruary\s2025/)).toBeInViewport({ timeout: 1000 });
  }).toPass({ intervals: [100], timeout: 60_000 });

  await openInApp(page, `/diary/add?visitId=${visits[0].id}`);
  await tickPlace(page, 'karlstejn', /^Karlštejn, castle/);
  await button(page, 'Save visit').click();
  const onServer = async () =>
    (await client.post('/sync', { cursor: null, visits: [] })).body.visits.find(
      ({ id }) => id === visits[0].id,
    );
  await expect.poll(onServer).toMatchObject({ monumentId: KARLSTEJN.id, visitedAt: visits[0].visitedAt });
});

test('deleting the account leaves no photo on the phone', async ({ newPhone }) => {
  const { page } = await subscriber(newPhone);
  await fillForm(page, '2005-06-10', '14:30');
  await pick(page, 200);
  await expect(tiles(page)).toHaveCount(1);
  await button(page, 'Save visit').click();
  await expect(tiles(page, 'uploaded')).toHaveCount(1);
  expect(await storedFiles(page)).toBe(1);

  await openTab(page, 'Account');
  await button(page, 'Delete account').click();
  await button(page, 'Delete everything').click();
  await expect.poll(() => storedFiles(page)).toBe(0);
});

test('a new visit syncs while a photo is still on its way', async ({ newPhone }) => {
  const { page, client } = await subscriber(newPhone);
  const heldUpload = new Promise((hold) => page.route('**/media/*', hold, { times: 1 }));
  await fillForm(page, '2005-06-10', '14:30');
  await pick(page, 200, 300);
  await expect(tiles(page)).toHaveCount(2);
  await button(page, 'Save visit').click();
  const upload = await heldUpload;

  await recordVisit(page, KARLSTEJN);
  await expect.poll(async () => (await client.post('/sync', {})).body.visits).toHaveLength(2);
  await upload.continue();
  await expect.poll(async () => (await client.get('/media')).body.album.photos).toHaveLength(2);
});

test('a year or a month is enough, the next visit keeps it, and places are ticked off a list at once', async ({
  newPhone,
}) => {
  const { page, client } = await subscriber(newPhone);
  await fillForm(page, '1998');
  await field(page, 'Note').fill('School trip');
  await expect(shownText(page, 'Sometime in 1998')).toBeVisible();
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Note')).toHaveValue('');
  await expect(field(page, 'Date')).toHaveValue('1998');
  await tickPlace(page, 'bezdez', /^Bezděz/);
  await tickPlace(page, 'trosky', /^Trosky/);
  await button(page, 'Save 2 visits').click();
  await expectVisitCount(page, 3);

  await button(page, 'Add manually').click();
  await button(page, 'Tick off a list').click();
  for (const row of [0, 2]) await page.getByRole('checkbox').nth(row).click();
  await button(page, 'Continue with 2 places').click();
  await field(page, 'Date').fill('červen 2005');
  await button(page, 'Save 2 visits').click();
  await expectVisitCount(page, 5);
  await expect(button(page, 'Unfinished visit')).toHaveCount(0);

  const { page: second } = await subscriber(newPhone, {}, { subject: client.subject });
  await expectVisitCount(second, 5);
  await expect(second.getByRole('heading', { level: 2 })).toHaveText(['June 2005', 'Sometime in 1998']);
  await expect(visitRow(second, 'Karlštejn')).toHaveAccessibleName(
    'Karlštejn, Castle · Central Bohemia, School trip, Manual, Synced, 1998',
  );
});

test("changing a visit's monument warns that its public entry moves too", async ({ newPhone }) => {
  const { page, client } = await subscriber(newPhone);
  await fillForm(page, '1998');
  await button(page, 'Save visit').click();
  await expect(shownText(page, 'Synced')).toBeVisible();
  const visitId = page.url().split('/').at(-1);
  await client.post(`/guestbook/${KARLSTEJN.id}`, { visitId, text: 'Worth the climb' });
  await page.goto(`/diary/add?visitId=${visitId}`);
  await tickPlace(page, 'bezdez', /^Bezděz/);
  await expect(shownText(page, /entry.*Bezděz/)).toBeVisible();
  await client.delete('/me');
});

test('photos fill the screen, and can be swiped and zoomed', async ({ newPhone }) => {
  const { page } = await subscriber(newPhone);
  await fillForm(page, '1998');
  await pick(page, 200, 300);
  await tiles(page).first().click();
  const second = page.getByRole('dialog').locator('img').nth(1);
  const place = async () => {
    const { x, width } = await second.boundingBox();
    return [Math.round(x), Math.round(width)];
  };
  await expect.poll(async () => (await place())[0]).toBeGreaterThan(390);

  await page.mouse.move(350, 420);
  await page.mouse.down();
  await page.mouse.move(30, 420, { steps: 8 });
  await page.mouse.up();
  await expect(shownText(page, 'Photo 2 of 2')).toBeVisible();
  await expect.poll(place).toEqual([0, 390]);

  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x, id) => ({ id, x, y: 420 })) });
  await touch('touchStart', 175, 215);
  for (let spread = 30; spread <= 150; spread += 20) await touch('touchMove', 195 - spread, 195 + spread);
  await touch('touchEnd');
  await expect.poll(async () => (await place())[1]).toBeGreaterThan(600);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
