import { distanceM } from '../core/src/geo';
import { KARLSTEJN, northOf, STARTER_MONUMENTS } from '../core/test/places';
import { expect, test } from './support/fixtures';
import { button, moveTo, openTab, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { openInApp, recordVisit } from './support/visits';

/** The monument rows in view, from the top. The list recycles rows, so their order in the page means nothing. */
async function rowLabels(page) {
  const rows = await page
    .getByRole('button', { name: /, (castle|chateau|ruin), / })
    .evaluateAll((all) =>
      all.map((row) => [row.getBoundingClientRect().top, row.getAttribute('aria-label')]),
    );
  return rows.sort(([a], [b]) => a - b).map(([, label]) => label);
}
const rowNames = async (page, count) =>
  (await rowLabels(page)).slice(0, count).map((label) => label.split(/, (?:castle|chateau|ruin), /)[0]);

const nearest = (monuments, from, count) =>
  [...monuments]
    .sort((a, b) => distanceM(from, a) - distanceM(from, b))
    .slice(0, count)
    .map(({ name }) => name);

test('list, search and nearby work on a first launch that never reaches the server', async ({
  newPhone,
  server,
}) => {
  await server.api.put('/local/fault', { mode: 'offline' });
  const page = await newPhone({ path: '/list', position: northOf(KARLSTEJN, 500) });
  await expect(shownText(page, `${STARTER_MONUMENTS.length.toLocaleString('en')} monuments`)).toBeVisible();
  const inCzechOrder = STARTER_MONUMENTS.map(({ name }) => name).sort(new Intl.Collator('cs').compare);
  await expect.poll(() => rowNames(page, 5)).toEqual(inCzechOrder.slice(0, 5));

  await button(page, 'Nearby').click();
  await expect
    .poll(() => rowLabels(page))
    .toContainEqual(expect.stringMatching(/^Karlštejn, castle.*500.m, /));

  await button(page, 'Back').click();
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('karlstejn');
  await expect
    .poll(async () => (await rowLabels(page))[0])
    .toMatch(/^Karlštejn, castle, Central Bohemia, open to visitors, notable$/);
  await button(page, /^Karlštejn, castle/).click();
  await expect(page).toHaveURL(/\/monument\/Q266698$/);
});

test('a list that is covered mounts no more rows, and is where it was left on return', async ({
  newPhone,
}) => {
  const page = await newPhone({ path: '/list' });
  const mountedRows = page.getByLabel(/, (castle|chateau|ruin), /);
  await mountedRows.first().hover();
  await page.mouse.wheel(0, 5000);
  const lastInView = async () => (await rowNames(page)).at(-1);
  await expect.poll(lastInView).toMatch(/^B/);
  const left = await lastInView();

  await button(page, 'Search').click();
  await page.getByRole('searchbox').waitFor();
  expect(await mountedRows.count()).toBeLessThan(80);
  await button(page, 'Back').click();
  await expect.poll(() => rowNames(page)).toContain(left);
});

test('an empty search suggests notable places, and after a restart the recent ones first', async ({
  newPhone,
}) => {
  const page = await newPhone({ path: '/search' });
  await expect.poll(() => rowNames(page, 1)).toEqual(['Pražský hrad']);
  await page.getByRole('searchbox').fill('Austerlitz');
  await button(page, /^Slavkov u Brna/).click();
  await button(page, 'Back').click();
  await page.getByRole('searchbox').fill('');
  await expect(shownText(page, 'Recent')).toBeVisible();
  await page.reload();
  await expect.poll(() => rowNames(page, 2)).toEqual(['Slavkov u Brna', 'Pražský hrad']);
});

test('search offers near misses, and says when it has none', async ({ newPhone }) => {
  const page = await newPhone({ path: '/search' });
  await page.getByRole('searchbox').fill('bozuov');
  await expect(shownText(page, /Did you mean/)).toBeVisible();
  await expect.poll(() => rowNames(page, 1)).toEqual(['Bouzov']);
  await page.getByRole('searchbox').fill('qqqxxx');
  await expect(shownText(page, 'Nothing found')).toBeVisible();
});

test('nearby explains a missing permission, follows the user, and is empty abroad', async ({ newPhone }) => {
  const page = await newPhone({ path: '/nearby' });
  await expect(shownText(page, /Nearby needs your position/)).toBeVisible();

  await moveTo(page, KARLSTEJN);
  await expect.poll(() => rowNames(page, 4)).toEqual(nearest(STARTER_MONUMENTS, KARLSTEJN, 4));

  await moveTo(page, { lat: 48.86, lon: 2.35 });
  await expect(shownText(page, /No monument within 25.km/)).toBeVisible();
});

test('a change to the catalogue reaches the phone, and is still there offline', async ({ newPhone }) => {
  const page = await newPhone({ path: null });
  const asked = [];
  await page.route('**/monuments?*', (route) => {
    asked.push(new URL(route.request().url()).searchParams.get('since'));
    if (asked.includes('next')) return route.abort();
    return route.fulfill({
      json: { version: 'next', monuments: [{ ...KARLSTEJN, name: 'Renamed' }], retired: [] },
    });
  });
  for (const open of [() => page.goto('/search'), () => page.reload()]) {
    await open();
    await page.getByRole('searchbox').fill('renamed');
    await expect.poll(() => rowNames(page, 5)).toEqual(['Renamed']);
  }
  await expect.poll(() => asked.at(-1)).toBe('next');
});

test('the filter opens the Paywall for a free user', async ({ newPhone }) => {
  const page = await newPhone({ path: '/list' });
  await button(page, 'Filter, needs Premium').click();
  await expect(page).toHaveURL(/\/premium\?feature=filters/);
});

test('acceptance check 10: filtered to ruins and sorted by distance, the List shows only ruins, nearest first', async ({
  newPhone,
}) => {
  const page = await newPhone({ position: KARLSTEJN });
  await signIn(page, { state: 'premium' });
  await openTab(page, 'List');
  await button(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Ruin' }).click();
  await page.getByRole('radio', { name: 'Nearest first' }).click();
  const ruins = STARTER_MONUMENTS.filter(({ type }) => type === 'ruin');
  await button(page, `Show ${ruins.length} monuments`).click();

  await expect.poll(() => rowNames(page, 5)).toEqual(nearest(ruins, KARLSTEJN, 5));
  expect((await rowLabels(page)).filter((label) => !label.includes(', ruin, '))).toEqual([]);

  await expect(shownText(page, 'Nearest first · Ruin')).toBeVisible();
  await button(page, 'Clear the filter').click();
  await expect(shownText(page, `${STARTER_MONUMENTS.length.toLocaleString('en')} monuments`)).toBeVisible();
});

const tick = (page, name) => page.getByRole('checkbox', { name, exact: typeof name === 'string' }).click();

test('one filter holds for List, Nearby and Map, and one tap clears it', async ({ newPhone }) => {
  const page = await newPhone();
  await signIn(page, { state: 'premium' });
  await recordVisit(page, KARLSTEJN, { metres: 0 });
  await openTab(page, 'List');
  await button(page, 'Filter').click();
  await tick(page, 'Not visited');
  await tick(page, 'Notable');
  const left = STARTER_MONUMENTS.filter(({ id, notable }) => notable && id !== KARLSTEJN.id);
  await button(page, `Show ${left.length} monuments`).click();

  await button(page, 'Nearby').click();
  await expect(shownText(page, 'Not visited · Notable')).toBeVisible();
  await expect.poll(() => rowNames(page, 2)).toEqual(nearest(left, KARLSTEJN, 2));
  await openInApp(page, '/');
  await button(page, 'Clear the filter').click();
  await openInApp(page, '/list');
  await expect(shownText(page, `${STARTER_MONUMENTS.length.toLocaleString('en')} monuments`)).toBeVisible();
});

test('hours and stations filter without a connection, and unknown hours are said to be unknown', async ({
  newPhone,
  server,
}) => {
  const page = await newPhone({ path: '/list' });
  const { facts } = (await (await signIn(page, { state: 'premium' })).get('/trip-facts')).body;
  const byTrain = facts.filter(({ stationM }) => stationM <= 2000);
  const chooseStation = async () => {
    await button(page, 'Filter').click();
    await tick(page, /^Railway station within 2.km$/);
    await button(page, `Show ${byTrain.length.toLocaleString('en')} monuments`).waitFor();
  };
  await chooseStation();
  await server.api.put('/local/fault', { mode: 'offline' });
  await page.reload();
  await chooseStation();

  await tick(page, 'Now');
  await button(page, /^Show \d\d+ monuments$/).click();
  await expect(shownText(page, /^Leaves out \d+ with unknown hours$/)).toBeVisible();
  await expect.poll(async () => (await rowLabels(page))[0]).toMatch(/, ruin, .*Freely accessible/);
  await button(page, 'Filter').click();
  await tick(page, /^Also with unknown hours/);
  await button(page, /^Show /).click();
  await expect(shownText(page, 'Hours unknown').first()).toBeVisible();
});

test('"Nearest first" without permission has a button to allow it', async ({ newPhone }) => {
  const page = await newPhone({ path: '/list' });
  await signIn(page, { state: 'premium' });
  await button(page, 'Filter').click();
  await page.getByRole('radio', { name: 'Nearest first' }).click();
  await button(page, /^Show /).click();
  await expect(shownText(page, /^Sorted by name/)).toBeVisible();
  await expect(button(page, /^(Allow location|Try again)$/)).toBeVisible();
});

test('nearby gives no distances from a fix that is hours old', async ({ newPhone }) => {
  const page = await newPhone({ path: null, position: KARLSTEJN });
  await page.clock.install();
  await page.goto('/nearby');
  await expect.poll(() => rowNames(page, 1)).toEqual(['Karlštejn']);
  await page.evaluate(() => void (navigator.geolocation.watchPosition = () => 0));
  await page.clock.fastForward('05:00:00');
  await expect.poll(() => rowNames(page, 1)).toEqual([]);
});

test('"open on a day" follows the season and the holidays', async ({ newPhone }) => {
  const page = await newPhone({ path: null });
  const facts = [{ id: KARLSTEJN.id, openingHours: 'Oct Sa,Su,PH 09:00-16:00' }];
  await page.route('**/trip-facts', (route) => route.fulfill({ json: { facts } }));
  await page.route('**/time', (route) => route.abort());
  await page.clock.install({ time: new Date('2026-10-26T10:00Z') });
  await page.goto('/list');
  await signIn(page, { state: 'premium' });
  await button(page, 'Filter').click();
  await tick(page, 'Sat 31 Oct');
  await expect(button(page, 'Show 1 monument')).toBeVisible();
  await tick(page, 'Sun 1 Nov');
  await expect(button(page, 'Show 0 monuments')).toBeVisible();
  await button(page, 'Another day').click();
  await button(page, 'Previous month').click();
  await page.getByRole('radio', { name: /28.Oct/ }).click();
  await button(page, 'Show 1 monument').click();
  await expect(button(page, /^Karlštejn, .*Open 9:00–16:00/)).toBeVisible();
});
