import { randomUUID } from 'node:crypto';
import { clockFieldsOf } from '../core/src/manualVisit';
import { KARLSTEJN, northOf, STARTER_MONUMENTS } from '../core/test/places';
import { picture } from '../server/test/support/photos';
import { expect, test } from './support/fixtures';
import { button, openTab, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { deleteVisit, expectVisitCount, openInApp, recordVisit, visitRow } from './support/visits';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const tiles = (page, state = '') => button(page, new RegExp(`^Photo \\d of \\d${state && `, ${state}$`}`));
const storedFiles = (page) =>
  page.evaluate(async () => (await (await caches.open('visit-photos')).keys()).length);
const shownWidths = (page) =>
  tiles(page).evaluateAll((all) => all.map((tile) => tile.querySelector('img')?.naturalWidth));

async function subscriber(newPhone, options = {}, who = { state: 'premium' }) {
  const page = await newPhone(options);
  return { page, client: await signIn(page, who) };
}

async function fillForm(page, { day, month, year }) {
  await openTab(page, 'Diary');
  await button(page, 'Add manually').click();
  await page.getByRole('searchbox', { name: 'Name or municipality' }).fill('karlstejn');
  await button(page, /^Karlštejn, castle/).click();
  for (const [name, typed] of Object.entries({
    Day: day,
    Month: month,
    Year: year,
    Hour: '14',
    Minute: '30',
  })) {
    await field(page, name).fill(typed);
  }
}

/** Picks a picture of each width; a Buffer is picked as it is. */
async function pick(page, ...widths) {
  const files = widths.map(async (width, index) => ({
    name: `${index}.png`,
    mimeType: 'image/png',
    buffer: Buffer.isBuffer(width) ? width : await picture(width, 100).png().toBuffer(),
  }));
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles(await Promise.all(files));
}

test('acceptance check 6: a manual visit of 2005-06-10 is saved with 2 photos', async ({ newPhone }) => {
  test.slow();
  const { page, client } = await subscriber(newPhone);
  await fillForm(page, { day: '10', month: '6', year: '2005' });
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
  await fillForm(page, clockFieldsOf(Date.now() + 25 * 3_600_000));
  await pick(page, 200);
  await expect(tiles(page)).toHaveCount(1);
  await button(page, 'Save visit').click();
  await expect(shownText(page, 'The date cannot be in the future.')).toBeVisible();
  await field(page, 'Year').fill('1899');
  await expect(shownText(page, 'The date cannot be earlier than 1 January 1900.')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expectVisitCount(page, 0);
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
  await field(page, 'Year').fill('65');
  await button(page, 'Save visit').click();
  await expect(shownText(page, /four digits/)).toBeVisible();
  for (const [name, typed] of Object.entries({ Day: '1', Month: '7', Year: '1965', Hour: '0', Minute: '' })) {
    await field(page, name).fill(typed);
  }
  await pick(page, Buffer.from('no picture'), 101, 102, 103, 104, 105, 106);
  await expect(shownText(page, /One file is not a photo/)).toBeVisible();
  await expect(shownText(page, /holds 5 photos, so the last one was left out/)).toBeVisible();
  await button(page, 'Save visit').click();
  await expect(shownText(page, /^1\sJul\s1965, 0:00$/)).toBeVisible();
  await expect(tiles(page, 'waiting to upload')).toHaveCount(5);

  await page.context().setOffline(false);
  await expect(tiles(page, 'uploaded')).toHaveCount(5);
  await button(page, 'Change monument or date').click();
  await field(page, 'Day').fill('2');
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
  await expect(visitRow(page, KARLSTEJN.name)).toContainText('Photo not uploaded');
  await visitRow(page, KARLSTEJN.name).click();
  await button(page, 'Upload again').click();
  await expect(tiles(page, 'uploaded')).toHaveCount(1);
});

test('after a lapse a manual visit and its photos can only be viewed or deleted', async ({ newPhone }) => {
  const { page, client } = await subscriber(newPhone);
  await fillForm(page, { day: '10', month: '6', year: '2005' });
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
    await expect(shownText(page, /^19\sFeb\s2025/)).toBeInViewport({ timeout: 1000 });
  }).toPass({ intervals: [100], timeout: 60_000 });

  await openInApp(page, `/diary/add?visitId=${visits[0].id}`);
  await button(page, /, Change, /).click();
  await page.getByRole('searchbox').fill('karlstejn');
  await button(page, /^Karlštejn, castle/).click();
  await button(page, 'Save visit').click();
  const onServer = async () =>
    (await client.post('/sync', { cursor: null, visits: [] })).body.visits.find(
      ({ id }) => id === visits[0].id,
    );
  await expect.poll(onServer).toMatchObject({ monumentId: KARLSTEJN.id, visitedAt: visits[0].visitedAt });
});

test('deleting the account leaves no photo on the phone', async ({ newPhone }) => {
  const { page } = await subscriber(newPhone);
  await fillForm(page, { day: '10', month: '6', year: '2005' });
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
  await fillForm(page, { day: '10', month: '6', year: '2005' });
  await pick(page, 200, 300);
  await expect(tiles(page)).toHaveCount(2);
  await button(page, 'Save visit').click();
  const upload = await heldUpload;

  await recordVisit(page, KARLSTEJN);
  await expect.poll(async () => (await client.post('/sync', {})).body.visits).toHaveLength(2);
  await upload.continue();
  await expect.poll(async () => (await client.get('/media')).body.album.photos).toHaveLength(2);
});
