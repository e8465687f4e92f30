import sharp from 'sharp';
import { KARLSTEJN, northOf, STARTER_MONUMENTS } from '../core/test/places';
import { expect, test } from './support/fixtures';
import { button, moveTo, openTab, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { openInApp, recordVisit } from './support/visits';

const KARLSTEJN_LABEL = 'Karlštejn, castle, open to visitors, notable';
const SHOW_KARLSTEJN = `/?show=${KARLSTEJN.id}`;
const OFFLINE = 'Offline: map and details need a connection';

const mapOf = (page) => page.getByRole('group', { name: 'Map of monuments' });
const clustersOf = (page) => mapOf(page).getByRole('button', { name: /^[\d,]+ monuments$/ });
const cardOf = (page, name) => page.getByRole('region', { name, exact: true });

async function monumentsShown(page) {
  const labels = await mapOf(page)
    .getByRole('button')
    .evaluateAll((markers) => markers.map((marker) => marker.ariaLabel.replace(',', '')));
  return labels.reduce((sum, label) => sum + Number(label.match(/^(\d+) monuments?$/)?.[1] ?? 1), 0);
}

const expectWholeCountry = (page) => expect.poll(() => monumentsShown(page)).toBe(STARTER_MONUMENTS.length);

const favouriteOf = (page) => page.getByRole('checkbox', { name: 'Favourite' });

/** A tap reaches it at its top and at its bottom. */
async function expectUncovered(control) {
  const isReached = (element) => {
    const { left, width, top, bottom } = element.getBoundingClientRect();
    return [top + 2, bottom - 2].every((y) =>
      element.contains(document.elementFromPoint(left + width / 2, y)),
    );
  };
  await expect.poll(() => control.evaluate(isReached)).toBe(true);
}

async function drag(page, right, down) {
  await page.mouse.move(120, 200);
  await page.mouse.down();
  await page.mouse.move(120 + right, 200 + down, { steps: 5 });
  // A release on the move would fling the map.
  await page.waitForTimeout(200);
  await page.mouse.up();
}

/** A phone whose catalogue update brings these monuments, and whose photos are a blue square. */
async function phoneWith(newPhone, monuments, path) {
  const page = await newPhone({ path: null });
  const create = { width: 8, height: 8, channels: 3, background: 'blue' };
  const body = await sharp({ create }).jpeg().toBuffer();
  await page.route(/\/monuments\?/, (route) =>
    route.fulfill({ json: { version: 'test', monuments, retired: [] } }),
  );
  await page.route('**/photos/*', (route) => route.fulfill({ body, contentType: 'image/jpeg' }));
  await page.goto(path);
  return page;
}

test('it opens on the whole country, credits its data and calls no other host', async ({
  newPhone,
  server,
}) => {
  const page = await newPhone({ path: null });
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.goto('/');
  await expectWholeCountry(page);
  for (const cluster of await clustersOf(page).all()) await expect(cluster).toBeInViewport();
  await expect(page.getByRole('link', { name: /© OpenStreetMap contributors/ })).toBeVisible();
  expect([...origins]).toEqual([server.url]);
});

test('a cluster shows its count on top of its ring, and zooms in when tapped', async ({ newPhone }) => {
  const page = await newPhone();
  const cluster = mapOf(page)
    .getByRole('button', { name: /^\d{3} monuments$/ })
    .first();
  const label = await cluster.getAttribute('aria-label');
  await cluster.getByText(label.split(' ')[0]).click();
  await expect(button(page, label)).toHaveCount(0);
  expect(await mapOf(page).getByRole('button').count()).toBeLessThanOrEqual(125);
});

test('the first launch flies to the user, and later ones reopen where the map was left', async ({
  newPhone,
}) => {
  const page = await newPhone({ position: northOf(KARLSTEJN, 2500) });
  const marker = button(page, KARLSTEJN_LABEL);
  await expect(marker).toBeInViewport();
  await drag(page, 60, 90);
  const left = await marker.boundingBox();

  await moveTo(page, { lat: 49.195, lon: 16.608 });
  await page.reload();
  await page.getByRole('img', { name: 'Your position' }).waitFor({ state: 'attached' });
  const reopened = await marker.boundingBox();
  expect(Math.hypot(reopened.x - left.x, reopened.y - left.y)).toBeLessThan(3);

  await button(page, 'Show my position').click();
  await expect(page.getByRole('img', { name: 'Your position' })).toBeInViewport();
  await expect(marker).toHaveCount(0);
});

test('someone abroad keeps the whole country, and is told why', async ({ newPhone }) => {
  const page = await newPhone({ position: { lat: 48.208, lon: 16.373 } });
  await page.getByRole('img', { name: 'Your position' }).waitFor();
  await button(page, 'Show my position').click();
  await expect(shownText(page, /outside Czechia/)).toBeVisible();
  await expectWholeCountry(page);
});

test('a marker opens its card, which leads to the detail and back', async ({ newPhone }) => {
  const page = await newPhone({ position: northOf(KARLSTEJN, 2500) });
  const [marker, card] = [button(page, KARLSTEJN_LABEL), cardOf(page, 'Karlštejn')];
  await marker.click();
  await expect(marker).toHaveAttribute('aria-current', 'true');
  await expect(card).toContainText(/Castle · .*2\.5\skm away.*Open to visitors\. It opens regularly/);

  await button(page, 'Details of Karlštejn').click();
  await expect(page).toHaveURL(`/monument/${KARLSTEJN.id}`);
  await button(page, 'Back').click();
  await button(page, 'Close').click();
  await expect(card).toHaveCount(0);

  await marker.press('Enter');
  await expect(card).toBeVisible();
  await page.mouse.click(3, 3);
  await expect(card).toHaveCount(0);
});

test('“Show on map” works from another tab, and again for the same monument', async ({ newPhone }) => {
  const page = await newPhone({ path: '/list' });
  for (let round = 0; round < 2; round++) {
    await openInApp(page, `/monument/${KARLSTEJN.id}`);
    await button(page, 'Show on map').click();
    await expect(cardOf(page, 'Karlštejn')).toBeVisible();
    await expect(button(page, KARLSTEJN_LABEL)).toBeInViewport();
    await button(page, 'Close').click();
    await openTab(page, 'List');
  }
});

test('monuments on one spot get a chooser', async ({ newPhone }) => {
  const twin = {
    ...KARLSTEJN,
    id: 'twin',
    name: 'Sample twin',
    type: 'ruin',
    condition: 'ruin',
    notable: false,
  };
  const page = await phoneWith(newPhone, [twin], '/?show=twin');
  await expect(cardOf(page, 'Sample twin')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, '1 monument').click();
  await expect(page.getByRole('heading', { name: '2 monuments on this spot' })).toBeVisible();
  await button(page.getByRole('dialog'), /^Karlštejn, castle/).click();
  await expect(cardOf(page, 'Karlštejn')).toBeVisible();
  await expect(button(page, KARLSTEJN_LABEL)).toHaveAttribute('aria-current', 'true');
});

test('a card shows a photo only with its credit', async ({ newPhone }) => {
  const cover = { id: 'sample', author: 'Sample author', source: 'Sample source', licence: 'CC0' };
  const licensed = { ...KARLSTEJN, id: 'a', name: 'Sample A', cover };
  const unlicensed = { ...KARLSTEJN, id: 'b', name: 'Sample B', cover: { ...cover, licence: '' } };
  const page = await phoneWith(newPhone, [licensed, unlicensed], '/?show=a');
  await expect(cardOf(page, 'Sample A').locator('img')).toBeVisible();
  await expect(cardOf(page, 'Sample A')).toContainText('Sample author · Sample source · CC0');
  await openInApp(page, '/?show=b');
  await expect(cardOf(page, 'Sample B')).not.toContainText('Sample author');
  await expect(cardOf(page, 'Sample B').locator('img')).toHaveCount(0);
});

test('offline, the banner shows while markers, card and check-in go on working', async ({ newPhone }) => {
  const page = await newPhone({ position: northOf(KARLSTEJN, 120) });
  await expect(button(page, KARLSTEJN_LABEL)).toBeVisible();
  await page.context().setOffline(true);
  await expect(shownText(page, OFFLINE)).toBeVisible();

  await button(page, 'Record visit: Karlštejn').click();
  await button(page, `${KARLSTEJN_LABEL}, visited`).click();
  await expect(cardOf(page, 'Karlštejn')).toContainText('Last visit');

  await page.context().setOffline(false);
  await expect(shownText(page, OFFLINE)).toHaveCount(0);
});

test('on a small phone with large text, offline, the actions and the marker stay in view', async ({
  newPhone,
}) => {
  const viewport = { width: 320, height: 568 };
  const page = await newPhone({ viewport, position: northOf(KARLSTEJN, 120), path: SHOW_KARLSTEJN });
  await expect(cardOf(page, 'Karlštejn')).toBeVisible();
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await page.context().setOffline(true);
  await expect(shownText(page, OFFLINE)).toBeInViewport();
  for (const name of ['Record visit: Karlštejn', 'Details of Karlštejn', KARLSTEJN_LABEL, 'Close']) {
    await expectUncovered(button(page, name));
  }
  await expectUncovered(favouriteOf(page));
  await button(page, 'Close').click();
  await expectUncovered(button(page, 'Record visit: Karlštejn'));
  // Google's logo is in the bottom left corner on a phone.
  const { y, height } = await mapOf(page).boundingBox();
  const isMap = (top) => Boolean(document.elementFromPoint(40, top).closest('.leaflet-container'));
  expect(await page.evaluate(isMap, y + height - 34)).toBe(true);
});

test('the legend explains shapes, colours and the badge; Search and Nearby open from the map', async ({
  newPhone,
}) => {
  const page = await newPhone();
  await button(page, 'Legend').click();
  for (const name of [
    'Castle',
    'Chateau',
    'Ruin',
    'Open to visitors',
    'Notable',
    'Limited access',
    'Exterior only',
    'Visited',
  ]) {
    await expect(shownText(page, name)).toBeVisible();
  }
  await button(page, 'Close').click();
  await button(page, 'Nearby').click();
  await expect(page).toHaveURL('/nearby');
  await button(page, 'Back').click();
  await button(page, 'Search monuments').click();
  await expect(page).toHaveURL('/search');
});

test('a link to a monument that does not exist leaves the map as it is', async ({ newPhone }) => {
  await expectWholeCountry(await newPhone({ path: '/?show=no-such-castle' }));
});

test('a first launch in Prague says what the app is for, once, and shows the castle by itself', async ({
  newPhone,
}) => {
  const page = await newPhone({ position: { lat: 50.087, lon: 14.421 } });
  const [intro, castle] = [
    shownText(page, /^Collect Czech castles/),
    button(page, /^Pražský hrad, .*notable$/),
  ];
  await expect(intro).toBeVisible();
  await expectUncovered(castle);
  await button(page, 'Dismiss').click();
  await expect(intro).toHaveCount(0);
  await page.reload();
  await expect(castle).toBeVisible();
  await expect(intro).toHaveCount(0);
});

test('a cluster counts the visited among its monuments', async ({ newPhone }) => {
  const page = await newPhone();
  await button(page, 'Zoom out').click();
  await recordVisit(
    page,
    STARTER_MONUMENTS.find(({ notable }) => !notable),
  );
  await expect(button(page, /^[\d,]+ monuments, 1 visited$/)).toBeVisible();
});

test('the card’s heart adds the monument to Favourites', async ({ newPhone }) => {
  const page = await newPhone({ path: SHOW_KARLSTEJN });
  await favouriteOf(page).click();
  await expect(favouriteOf(page)).toBeChecked();
  await openInApp(page, '/collections/mine/favourites');
  await expect(button(page, /^Karlštejn, castle, Central Bohemia/)).toBeVisible();
});

test('the filter holds on the map, is shown there, and clears with one tap', async ({ newPhone }) => {
  const page = await newPhone();
  await signIn(page, { state: 'premium' });
  await openTab(page, 'Map');
  await button(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Ruin', exact: true }).click();
  await button(page, 'Close').click();
  await expect
    .poll(() => monumentsShown(page))
    .toBe(STARTER_MONUMENTS.filter(({ type }) => type === 'ruin').length);
  await button(page, /^Clear/).click();
  await expectWholeCountry(page);
});

test('a photo that failed without signal appears when the signal returns', async ({ newPhone }) => {
  const page = await phoneWith(newPhone, [], '/');
  const fail = (route) => route.abort();
  await expectWholeCountry(page);
  await page.route('**/photos/*', fail);
  await page.context().setOffline(true);
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().includes('/photos/')),
    openInApp(page, SHOW_KARLSTEJN),
  ]);
  const photo = cardOf(page, 'Karlštejn').locator('img');
  await expect(photo).toHaveCount(0);
  await page.unroute('**/photos/*', fail);
  await page.context().setOffline(false);
  await expect(photo).toHaveJSProperty('naturalWidth', 8);
});
