import { nearestFirst } from '../core/src/geo';
import { KARLSTEJN as KARLSTEJN_CASTLE, STARTER_MONUMENTS } from '../core/test/places';
import { expect, test } from './support/fixtures';
import { continueWithGoogle, START_TRIAL } from './support/billing';
import { button, moveTo, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { openInApp } from './support/visits';

const KARLSTEJN = '/monument/Q266698';
const LEDNICE = '/monument/Q370990';
const CAR_PARK = { lat: 49.9352, lon: 14.1838 };

const photosOn = (page) => page.getByRole('figure');
const placeRow = (page, name) => button(page, new RegExp(`${name}.* walk`));

async function premiumPhone(newPhone, options = {}) {
  const page = await newPhone({ path: KARLSTEJN, ...options });
  await page.getByRole('tablist').waitFor();
  await signIn(page, { state: 'premium' });
  return page;
}

/** Changes what the server says of each monument. */
const editDetail = (page, edit) =>
  page.route('**/monuments/Q*', async (route) => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: { ...json, ...edit(json) } });
  });

test('acceptance check 8: the description is locked with a teaser, and every photo has its credit', async ({
  newPhone,
}) => {
  const page = await newPhone({ path: KARLSTEJN });
  await page.getByRole('tablist').waitFor();
  await signIn(page);
  const teaser = button(page, /^Description, .*needs Premium$/);
  await expect(teaser).toBeVisible();
  await expect(page.getByText(/Sample description/)).toHaveCount(0);

  await expect(photosOn(page)).toHaveCount(3);
  await expect(page.locator('img[src*="/photos/"]').filter({ visible: true })).toHaveCount(3);
  for (const [at, photo] of (await photosOn(page).all()).entries()) {
    await photo.scrollIntoViewIfNeeded();
    await expect(photo).toContainText(`Sample photographer ${at + 1} · Sample source · CC0`);
    await expect(photo.getByRole('link')).toHaveText(['Sample source', 'CC0']);
    await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 960);
  }

  await teaser.click();
  await expect(page).toHaveURL(/\/premium\?feature=practicalInfo/);
});

test('a free user is told truthfully what Premium adds, and of nothing that we lack', async ({
  newPhone,
}) => {
  const page = await newPhone({ path: KARLSTEJN });
  await expect(button(page, /^3 more photos/)).toBeVisible();
  await expect(button(page, /^Opening hours, admission, /)).toBeVisible();
  await button(page, /^2 car parks and 3 stops nearby/).click();
  await expect(page).toHaveURL(/\/premium\?feature=gettingThere/);

  await page.goto(LEDNICE);
  await expect(button(page, /^History and facts, /)).toBeVisible();
  await expect(shownText(page, 'Chateau · South Moravia').first()).toBeVisible();
  await expect(button(page, /car park|Description|Opening hours|open today|more photo/)).toHaveCount(0);
});

test('a subscriber reads the hours, the description and the whole gallery', async ({ newPhone }) => {
  const page = await premiumPhone(newPhone);
  await expect(shownText(page, 'November–March')).toBeVisible();
  await expect(shownText(page, 'Sat, Sun, holidays')).toBeVisible();
  await expect(shownText(page, '200 CZK (Sample)')).toBeVisible();
  await expect(shownText(page, /The last paragraph/)).toHaveCount(0);
  await button(page, 'Read more').click();
  await expect(shownText(page, /The last paragraph/)).toBeVisible();

  await button(page, 'All 6 photos').click();
  await expect(page.getByRole('heading', { name: 'Karlštejn: photos' })).toBeVisible();
  await page.goto(`${KARLSTEJN}/gallery?photo=sample-photo-6`);
  await expect(photosOn(page).filter({ hasText: 'Sample photographer 6' })).toBeInViewport();
});

test('the same page in Czech', async ({ newPhone }) => {
  const page = await premiumPhone(newPhone, { language: 'cs' });
  await expect(shownText(page, 'Duben–říjen')).toBeVisible();
  await expect(shownText(page, 'Út–ne')).toBeVisible();
  await expect(shownText(page, /ukázkový popis/)).toBeVisible();
  await expect(shownText(page, '1,2 km na jihozápad · asi 25 min pěšky')).toBeVisible();
});

test('Getting there leads with the best car park and stop, and hands them over', async ({ newPhone }) => {
  const page = await premiumPhone(newPhone, { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(placeRow(page, 'Best car park')).toContainText(
    'Sample car park565 m south-west · about 10 min walk',
  );
  await expect(placeRow(page, 'Nearest stop')).toContainText('Sample bus stop');
  await expect(placeRow(page, 'Railway station')).toContainText('Sample station');
  await expect(placeRow(page, 'Sample inn car park')).toHaveCount(0);
  await button(page, 'Map and all places (6)').click();
  await placeRow(page, 'Best car park').click();
  await expect(shownText(page, 'Paid · 100 CZK (Sample)')).toBeVisible();
  await expect(placeRow(page, 'Sample inn car park')).toContainText('Customers only');
  await expect(shownText(page, /in a straight line/)).toBeVisible();

  await button(page, 'Copy coordinates: Sample car park').click();
  await expect(shownText(page, /^Coordinates copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('49.93520, 14.18380');

  // The address is noted and never opened.
  await page.evaluate(() => void (window.open = (url) => void (window.opened = url)));
  await button(page, 'Open in maps: Sample station').click();
  await expect.poll(() => page.evaluate(() => window.opened)).toContain('mlat=49.9325&mlon=14.1761');
});

test('a row and its symbol highlight each other, on the small map and full screen', async ({ newPhone }) => {
  const page = await premiumPhone(newPhone);
  await button(page, /^Map and all places/).click();
  await button(page, 'Sample crossroads').click();
  await expect(page.getByRole('status').getByText('Sample crossroads')).toBeInViewport();
  await expect(button(page, 'Sample station')).toHaveCount(0);
  await placeRow(page, 'Sample station').click();
  await expect(button(page, 'Sample station')).toHaveAttribute('aria-current', 'true');
  await placeRow(page, 'Sample viewpoint').click();
  await expect(button(page, 'Sample viewpoint')).toHaveAttribute('aria-current', 'true');

  await button(page, 'Open the map full screen').click();
  await expect(page.getByRole('heading', { name: 'Karlštejn: surroundings' })).toBeVisible();
  await expect(button(page, 'Sample viewpoint')).toHaveAttribute('aria-current', 'true');
  await expect(placeRow(page, 'Sample viewpoint')).toBeInViewport();
  await button(page, 'Sample car park').click();
  await expect(button(page, 'Copy coordinates: Sample car park')).toBeInViewport();
});

test('the distance from the user appears once they are close', async ({ newPhone }) => {
  const page = await premiumPhone(newPhone, { position: { lat: 50.08, lon: 14.42 } });
  await expect(placeRow(page, 'Best car park')).toBeVisible();
  await expect(shownText(page, /From you/)).toHaveCount(0);
  await moveTo(page, { lat: CAR_PARK.lat + 0.0018, lon: CAR_PARK.lon });
  await expect(placeRow(page, 'Best car park')).toContainText('From you: 200 m south');
  await moveTo(page, CAR_PARK);
  await expect(placeRow(page, 'Best car park')).toContainText('You are at this spot');
  await page.reload();
  await expect(placeRow(page, 'Best car park')).toContainText('You are at this spot');
});

test('"none within 3 km" and "not surveyed yet" are told apart', async ({ newPhone }) => {
  const page = await premiumPhone(newPhone);
  await editDetail(page, () => ({ surveyed: ['parking'], pois: [] }));
  await page.goto(LEDNICE);
  await expect(shownText(page, 'Car parks: none within 3 km.')).toBeVisible();
  await expect(shownText(page, 'Stops: not surveyed yet.')).toBeVisible();
});

test('the starter’s stop and station claim no "nearest", and its facts come with their credit', async ({
  newPhone,
}) => {
  const page = await premiumPhone(newPhone, { path: LEDNICE });
  await expect(placeRow(page, 'Stop nearby')).toBeVisible();
  await expect(placeRow(page, 'Railway station')).toBeVisible();
  await expect(shownText(page, /nearest|none within/i)).toHaveCount(0);
  for (const text of [/^Visitors in \d{4}$/, 'Ticketed', 'Hours unknown', /^Facts from NPÚ, NIPOS/])
    await expect(shownText(page, text)).toBeVisible();
  await expect(page.getByRole('link', { name: /Check the official site/ })).toBeInViewport();
  await expect(button(page, /^Wikipedia article/)).toBeVisible();
});

test('the first screen gives the way and today’s hours, and no car park that is closed for the season', async ({
  newPhone,
}) => {
  const page = await newPhone({
    path: null,
    position: { lat: 50.08, lon: 14.42 },
    timezoneId: 'America/New_York',
  });
  await editDetail(page, ({ monument, pois }) => ({
    monument: { ...monument, openingHours: 'Nov-Mar Sa,Su 10:00-15:00' },
    pois: pois.map((poi, at) => (at === 0 ? { ...poi, openingHours: '24/7; Nov-Mar off' } : poi)),
  }));
  await page.route('**/time', (route) => route.abort());
  await page.clock.install({ time: new Date('2027-01-09T13:50Z') });
  await page.goto(KARLSTEJN);
  await signIn(page, { state: 'premium' });
  await expect(shownText(page, /^23.km south-west of you$/)).toBeInViewport();
  await expect(shownText(page, 'Open today until 15:00')).toBeInViewport();
  await expect(placeRow(page, 'Best car park')).toContainText('Sample inn car park');
  await button(page, /^Map and all places/).click();
  await expect(placeRow(page, 'Sample car park')).toContainText('Closed today · Next open on Thu 1 Apr');

  await page.clock.fastForward('15:00');
  await expect(shownText(page, 'Next open on Sun 10 Jan')).toBeVisible();
});

for (const [teaser, unlocked] of [
  [/^Description, /, /^Sample description/],
  [/^Opening hours, /, 'November–March'],
  [/^2 car parks/, 'Sample car park'],
]) {
  test(`a guest's trial started from ${teaser} ends at that section`, async ({ newPhone }) => {
    const page = await newPhone({ path: KARLSTEJN });
    await button(page, teaser).click();
    await button(page, START_TRIAL).click();
    await continueWithGoogle(page);
    await expect(shownText(page, unlocked)).toBeInViewport({ ratio: 1, timeout: 60_000 });
  });
}

test('a copy saved in English does not claim that there is no Czech one', async ({ newPhone, server }) => {
  const page = await premiumPhone(newPhone);
  await expect(shownText(page, /^Sample description/)).toBeVisible();
  await server.api.put('/local/fault', { mode: 'offline' });
  await page.evaluate(() => localStorage.setItem('language', '"cs"'));
  await page.reload();
  await expect(shownText(page, 'V telefonu je uložena anglická verze.')).toBeVisible();
});

test('what was opened stays readable without the server, for as long as the entitlement', async ({
  newPhone,
  server,
}) => {
  const page = await premiumPhone(newPhone);
  await expect(placeRow(page, 'Best car park')).toBeVisible();
  await server.api.put('/local/fault', { mode: 'offline' });
  await page.reload();
  await expect(shownText(page, /^Showing the copy saved on/)).toBeVisible();
  await expect(placeRow(page, 'Best car park')).toContainText('Sample car park');
  await expect(shownText(page, /^Sample description/)).toBeVisible();

  await page.clock.setFixedTime(Date.now() + 25 * 3_600_000);
  await page.reload();
  await expect(shownText(page, /24 hours/).first()).toBeVisible();
  await expect(shownText(page, /with Premium$/)).toHaveCount(0);

  await page.clock.setFixedTime(Date.now() + 400 * 86_400_000);
  await page.reload();
  await expect(button(page, /^2 car parks and 3 stops nearby/)).toBeVisible();
  await expect(page.getByText(/Sample car park|Sample description/)).toHaveCount(0);
  await expect(photosOn(page).filter({ hasText: /photographer [4-6]/ })).toHaveCount(0);
});

test('a slow server does not hold back the saved copy', async ({ newPhone }) => {
  const page = await premiumPhone(newPhone);
  await expect(placeRow(page, 'Best car park')).toBeVisible();
  await page.route('**/monuments/Q*', () => undefined);
  await page.reload();
  await expect(placeRow(page, 'Best car park')).toBeVisible();
  await expect(shownText(page, /^Showing the copy/)).toHaveCount(0);
});

test('offline, an unopened monument shows its header and says what is missing, then fills in', async ({
  newPhone,
}) => {
  const page = await newPhone({ path: '/list' });
  await page.getByRole('tablist').waitFor();
  await page.context().setOffline(true);
  await openInApp(page, KARLSTEJN);
  await expect(page.getByRole('heading', { name: 'Karlštejn', exact: true })).toBeVisible();
  await expect(shownText(page, /^This needs a connection/)).toHaveCount(1);
  await page.evaluate(() => void (window.open = (url) => void (window.opened = url)));
  await button(page, 'Maps app').click();
  await expect.poll(() => page.evaluate(() => window.opened)).toContain('mlat=49.939');
  await expect(button(page, /^Record visit/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, /^2 car parks and 3 stops nearby/)).toBeVisible();
  await expect(photosOn(page).first()).toContainText('Sample photographer 1');
});

test('an unknown monument leads to the search', async ({ newPhone }) => {
  const page = await newPhone({ path: '/monument/Q0' });
  await expect(page.getByRole('heading', { name: 'Monument not found' })).toBeVisible();
  await button(page, 'Search monuments').click();
  await expect(page).toHaveURL(/\/search/);
});

test('Detail gives the founding, takes a report on a car park, and leads to its neighbours', async ({
  newPhone,
}) => {
  const page = await newPhone({ path: null });
  await editDetail(page, () => ({
    background: { founded: { precision: 'century', value: 14 }, firstMention: 1401 },
  }));
  await page.goto(KARLSTEJN);
  await signIn(page, { state: 'premium' });
  for (const row of ['Founded14th century', 'First mentioned1401'])
    await expect(shownText(page, row)).toBeVisible();

  await placeRow(page, 'Best car park').click();
  await button(page, /^Report a mistake/)
    .first()
    .click();
  await page.getByRole('radio', { name: 'Closed' }).click();
  const sent = page.waitForRequest('**/mistakes');
  await button(page, 'Send report').click();
  expect((await sent).postData()).toContain('sample-place-0');

  const [, { place }] = nearestFirst(STARTER_MONUMENTS, KARLSTEJN_CASTLE);
  await button(page, new RegExp(`^${place.name}, `)).click();
  await expect(page).toHaveURL(new RegExp(`/monument/${place.id}$`));
});
