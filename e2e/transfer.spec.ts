import { readFileSync } from 'node:fs';
import { KARLSTEJN, northOf } from '../core/test/places';
import {
  collectorsSheet,
  gpxOf,
  gpxPoint,
  named,
  photoAt,
  trackOf,
  workbookOf,
} from '../core/test/transfer/samples';
import { periodOf } from '../core/src/visitDate';
import { START_TRIAL } from './support/billing';
import { expect, test } from './support/fixtures';
import { button, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { expectVisitCount, openInApp, recordVisit, visitRow } from './support/visits';
import { chooseFiles, exportAs, paste } from './transferSteps';

const KOST = named('Kost');

async function premiumPhone(newPhone, options?) {
  const page = await newPhone(options);
  return { page, api: await signIn(page, { state: 'premium' }) };
}

/** The diary as the server has it: what any other phone would get. */
async function backedUp(api) {
  const { visits } = (await api.post('/sync', { cursor: null, visits: [] })).body;
  return visits.filter(({ deleted }) => !deleted).sort((a, b) => a.id.localeCompare(b.id));
}

/** Each backed-up photo as its visit and its bytes. */
async function albumOf(api) {
  const describe = async ({ id, visitId }) =>
    `${visitId} ${(await api.get(`/media/${id}`)).body.toString('base64')}`;
  return (await Promise.all((await api.get('/media')).body.album.photos.map(describe))).sort();
}

test("a collector's 400 rows come in with no wrong match, only once, and go with one tap", async ({
  newPhone,
}) => {
  const { page, api } = await premiumPhone(newPhone);
  const { rows, text } = collectorsSheet(400);
  await chooseFiles(page, 'Spreadsheet', { 'hrady.csv': text });
  await expect(shownText(page, '400 visits found')).toBeVisible();
  const add = button(page, /^Add \d+ visits$/);
  const count = Number((await add.innerText()).match(/\d+/));
  expect(count).toBeGreaterThanOrEqual(380);
  await add.dblclick();
  await expect(shownText(page, `${count} visits added`)).toBeVisible();

  await expect.poll(async () => (await backedUp(api)).length).toBe(count);
  const meant = new Set(rows.map(({ monument, period }) => `${monument.id} ${period}`));
  expect(
    (await backedUp(api)).filter((visit) => !meant.has(`${visit.monumentId} ${periodOf(visit)}`)),
  ).toEqual([]);

  await button(page, 'Import more').click();
  await chooseFiles(page, 'Spreadsheet', { 'hrady.csv': text });
  await expect(button(page, 'Add 0 visits')).toBeDisabled();

  await page.reload();
  await button(page, 'Undo this import: hrady.csv').click();
  await expect(shownText(page, `${count} visits removed`)).toBeVisible();
  await expect.poll(() => backedUp(api)).toEqual([]);
});

test('a free user settles the doubtful rows, starts the trial, and finds them added', async ({
  newPhone,
}) => {
  const page = await newPhone();
  const api = await signIn(page);
  await paste(
    page,
    'hrad Kost 10/6/2005 s dětmi\nCimburk 1998\nta zřícenina u babičky 1999\nLoket 31. 2. 2005\nBouzov 2001',
  );
  await button(page, /^Day first: 10\sJun\s2005$/).click();
  await button(page, /^Cimburk, ruin, Koryčany/).click();
  await expect(shownText(page, 'There is no such date as “31. 2. 2005”.')).toBeVisible();
  await button(page, 'Set the date: Loket').click();
  await page.getByRole('textbox', { name: 'Date' }).fill('únor 2005');
  await button(page, 'Use this date').click();
  await button(page, 'Search: ta zřícenina u babičky').click();
  await page.getByRole('searchbox', { name: 'Name or town' }).fill('trosky');
  await button(page, /^Trosky, ruin/).click();
  await page.getByRole('checkbox', { name: /^Bouzov/ }).uncheck();

  await button(page, 'Add 4 visits').click();
  await button(page, START_TRIAL).click();
  await expect(shownText(page, '4 visits added')).toBeVisible();
  await expect
    .poll(async () =>
      (await backedUp(api))
        .map((visit) => [periodOf(visit), visit.monumentId, visit.method, visit.note])
        .sort(),
    )
    .toEqual([
      ['1998', named('Cimburk').id, 'manual', null],
      ['1999', named('Trosky').id, 'manual', null],
      ['2005-02', named('Loket').id, 'manual', null],
      ['2005-06-10', KOST.id, 'manual', 's dětmi'],
    ]);
  await button(page, 'Open the diary').click();
  await expect(visitRow(page, 'Trosky')).toBeVisible();
});

test('a workbook and tracks are read offline, a planned track asks for its day, and a damaged one is named', async ({
  newPhone,
}) => {
  const { page } = await premiumPhone(newPhone);
  await expectVisitCount(page, 0);
  const hike = gpxOf(trackOf([gpxPoint('trkpt', northOf(KARLSTEJN, 200), '2005-06-10T12:30:00Z')]));
  await chooseFiles(page, 'Hiking tracks', { 'hike.gpx': hike, 'cut.gpx': hike.slice(0, -30) });
  await expect(
    shownText(page, 'cut.gpx: This GPX is cut short or damaged at line 3. Nothing was changed.'),
  ).toBeVisible();

  await page.context().setOffline(true);
  await chooseFiles(page, 'Hiking tracks', {
    'hike.gpx': hike,
    'plan.gpx': gpxOf(trackOf([gpxPoint('trkpt', KOST)])),
    'hrady.xlsx': workbookOf({ List1: [['Křivoklát', { t: 'n', v: 38504, z: 'mmm-yy' }]] }),
  });
  await expect(shownText(page, 'plan.gpx has no times. On which day was it?')).toBeVisible();
  await button(page, 'Set the day').click();
  await page.getByRole('textbox', { name: 'Date' }).fill('4. 7. 1998');
  await button(page, 'Use this date').click();
  for (const name of [/^Karlštejn.*2005, 14:30$/, /^Kost.*4\sJul\s1998$/, /^Křivoklát.*, June 2005$/])
    await expect(page.getByRole('checkbox', { name })).toBeChecked();
  await button(page, 'Add 3 visits').click();
  await button(page, 'Open the diary').click();
  await expectVisitCount(page, 3);
});

test('export, a wiped browser and import give back the same diary with its photos', async ({ newPhone }) => {
  const first = await premiumPhone(newPhone);
  await recordVisit(first.page, KARLSTEJN);
  await openInApp(first.page, `/monument/${KOST.id}`);
  await first.page.getByRole('checkbox', { name: 'Favourite' }).click();
  await paste(first.page, 'Bouzov;1998;=s dětmi');
  await button(first.page, 'Add 1 visit').click();
  await button(first.page, 'Import more').click();
  await chooseFiles(first.page, 'Chosen photos', {
    'a.jpg': await photoAt(KOST, '2005:06:10 14:30:00'),
    'b.jpg': await photoAt(KOST, '2005:06:10 15:00:00', { colour: '#a84' }),
    'home.jpg': await photoAt(null, '2005:06:11 15:00:00'),
  });
  await expect(shownText(first.page, /^Photos without a position: 1\./)).toBeVisible();
  expect(await albumOf(first.api)).toEqual([]);
  await button(first.page, 'Add 1 visit').click();
  await expect.poll(() => albumOf(first.api)).toHaveLength(2);

  await first.api.put('/local/entitlement', { state: 'lapsed' });
  await first.page.reload();
  await expectVisitCount(first.page, 3);
  await first.page.context().setOffline(true);
  const archive = { 'diary.zip': readFileSync(await exportAs(first.page, 'Archive')) };
  expect(readFileSync(await exportAs(first.page, 'Spreadsheet'), 'utf16le')).toMatch(
    /\r\nBouzov\tCastle\t.*\t1998\t\t"'=s dětmi"\tManual\t/,
  );
  expect(
    readFileSync(await exportAs(first.page, 'Waypoints'), 'utf8')
      .match(/<wpt|<time/g)
      .join(''),
  ).toBe('<wpt<wpt<time<wpt<time');

  const page = await newPhone();
  await chooseFiles(page, 'Diary archive', archive);
  await expect(page.getByRole('group', { name: 'Will be added' })).toHaveText(/Visits1Favourites1$/);
  await expect(page.getByRole('group', { name: 'Needs Premium' })).toHaveText(/Manual visits2Photos2/);
  await button(page, 'Restore').click();
  await button(page, 'Open the diary').click();
  await expectVisitCount(page, 1);

  const api = await signIn(page, { state: 'premium' });
  await chooseFiles(page, 'Diary archive', archive);
  await expect(page.getByRole('group', { name: 'Will be added' })).toHaveText(/Visits2Photos2$/);
  await button(page, 'Restore').click();
  await expect.poll(() => albumOf(api)).toEqual(await albumOf(first.api));
  const content = async (client) => (await backedUp(client)).map(({ updatedAt, history, ...visit }) => visit);
  expect(await content(api)).toEqual(await content(first.api));

  await button(page, 'Import more').click();
  await chooseFiles(page, 'Diary archive', archive);
  await expect(shownText(page, 'Your diary already has everything in this archive.')).toBeVisible();
});

test('an archive without the photos of another phone is made only if the user agrees', async ({
  newPhone,
}) => {
  const who = { state: 'premium', subject: crypto.randomUUID() };
  const first = await newPhone();
  const api = await signIn(first, who);
  await chooseFiles(first, 'Chosen photos', { 'a.jpg': await photoAt(KOST, '2005:06:10 14:30:00') });
  await button(first, 'Add 1 visit').click();
  await expect.poll(() => albumOf(api)).toHaveLength(1);

  const page = await newPhone();
  await page.route('**/media/*', (route) => route.abort());
  await signIn(page, who);
  await openInApp(page, '/diary/export');
  await expect(page.getByRole('group', { name: 'Your diary' })).toHaveText(/Visits1Photos1$/);
  await button(page, /^Archive,/).click();
  await expect(shownText(page, '1 photo is not on this phone')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();

  await page.unroute('**/media/*');
  expect(readFileSync(await exportAs(page, 'Archive'), 'latin1')).toContain('photos/');
});

test('photos join the visits that a sheet brought, and undoing loses nothing that came later', async ({
  newPhone,
}) => {
  const { page, api } = await premiumPhone(newPhone);
  await paste(page, 'Kost 10. 6. 2005\nBouzov 1998');
  await button(page, 'Add 2 visits').click();
  await button(page, 'Import more').click();
  await chooseFiles(page, 'Chosen photos', { 'a.jpg': await photoAt(KOST, '2005:06:10 14:30:00') });
  await button(page, 'Add the photos').click();
  await button(page, 'Import more').click();
  await expect.poll(() => albumOf(api)).toHaveLength(1);

  await button(page, 'Undo this import: Pasted lines').click();
  await expect(shownText(page, '1 visit removed. Kept, because you changed them since: 1.')).toBeVisible();
  await button(page, 'Undo this import: a.jpg').click();
  await expect.poll(() => albumOf(api)).toEqual([]);
  await expect.poll(() => backedUp(api)).toMatchObject([{ monumentId: KOST.id }]);
});

test('an old archive, restored before signing in, undoes no later edit or deletion', async ({ newPhone }) => {
  const first = await newPhone();
  const api = await signIn(first);
  for (const monument of [KARLSTEJN, KOST]) await recordVisit(first, monument);
  const archive = readFileSync(await exportAs(first, 'Archive'));
  await expect.poll(() => backedUp(api)).toHaveLength(2);
  const [edited, removed] = await backedUp(api);
  const updatedAt = new Date().toISOString();
  const visits = [
    { ...edited, updatedAt, note: 'Written later' },
    { ...removed, updatedAt, deleted: true },
  ];
  await api.post('/sync', { cursor: null, visits });

  const page = await newPhone();
  await chooseFiles(page, 'Diary archive', { 'diary.zip': archive });
  await button(page, 'Restore').click();
  await button(page, 'Open the diary').click();
  await expectVisitCount(page, 2);
  await signIn(page, { subject: api.subject });
  await expectVisitCount(page, 1);
  expect(await backedUp(api)).toMatchObject([{ id: edited.id, note: 'Written later' }]);
});

test('an archive with a damaged photo changes nothing', async ({ newPhone }) => {
  const { page } = await premiumPhone(newPhone);
  const archive = readFileSync('core/test/transfer/fixtures/archive-format-1.zip');
  archive[200] ^= 1;
  await chooseFiles(page, 'Diary archive', { 'diary.zip': archive });
  await button(page, 'Restore').click();
  await expect(
    shownText(page, /photos\/.*\.jpg is missing or damaged\..* Nothing was changed\.$/),
  ).toBeVisible();
  await openInApp(page, '/diary/export');
  await expect(shownText(page, 'Nothing to export yet')).toBeVisible();
});

test('a tap on Add that waited for Premium confirms no later review, whose rows take one date', async ({
  newPhone,
}) => {
  const page = await newPhone();
  const api = await signIn(page);
  await paste(page, 'Kost 1998');
  await button(page, 'Add 1 visit').click();
  await button(page, START_TRIAL).waitFor();
  await page.goto('/health');
  await api.put('/local/entitlement', { state: 'premium' });

  await page.goto('/diary/import');
  await paste(page, 'Trosky 1999\nBouzov\nLoket');
  await expect(shownText(page, '2 not ticked, and left out.')).toBeVisible();
  await button(page, 'Give them all one date').click();
  await page.getByRole('textbox', { name: 'Date' }).fill('2001');
  await button(page, 'Use this date').click();
  await expect(button(page, 'Add 3 visits')).toBeVisible();
  expect(await backedUp(api)).toEqual([]);
});
