import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { distanceM, nearestFirst } from '../core/src/geo';
import { pathLengthM } from '../core/src/lists/shortestOrder';
import { KARLSTEJN, northOf, STARTER_MONUMENTS } from '../core/test/places';
import { signedInClient } from '../server/test/support/apiClient';
import { putCustomList } from '../server/test/support/community';
import { LOCAL_MODE, startServerProcess } from '../server/test/support/serverProcess';
import { expect, test } from './support/fixtures';
import { button, moveTo, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { openInApp } from './support/visits';

const BRNO = { lat: 49.1951, lon: 16.6068 };

const WORDS = {
  en: {
    taps: ['Lists', 'New list'],
    tab: 'List',
    create: 'Create list',
    add: 'Add places',
    added: 'Done · 3 places',
    shorten: 'Shortest order',
    keep: /^Keep offline/,
    kept: 'Available offline',
    here: 'You are here',
    record: /^Record visit/,
    recorded: 'Visit recorded',
    done: 'Done',
    back: 'Back',
    complete: ['3 of 3 visited', 'Complete'],
  },
  cs: {
    taps: ['Seznamy', 'Nový seznam'],
    tab: 'Seznam',
    create: 'Vytvořit seznam',
    add: 'Přidat místa',
    added: 'Hotovo · 3 místa',
    shorten: 'Nejkratší pořadí',
    keep: /^Uložit offline/,
    kept: 'Dostupné offline',
    here: 'Jste na místě',
    record: /^Zapsat návštěvu/,
    recorded: 'Návštěva zapsána',
    done: 'Hotovo',
    back: 'Zpět',
    complete: ['Navštíveno 3 z 3', 'Splněno'],
  },
};

/** As in airplane mode: only the app's own files load, which a phone has installed. */
async function restartWithoutConnection(page) {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.context().route('**/*', (route) => {
    const request = route.request();
    const isInstalled = request.isNavigationRequest() || /\/(_expo|assets)\//.test(request.url());
    return isInstalled ? route.continue() : route.abort('internetdisconnected');
  });
  await page.reload();
}

async function collectorInBrno(url) {
  const client = await signedInClient(url, { state: 'trial' });
  const visited = nearestFirst(STARTER_MONUMENTS, BRNO).slice(0, 30);
  const now = new Date().toISOString();
  const visits = visited.map(({ place }) => ({
    id: randomUUID(),
    monumentId: place.id,
    visitedAt: '2020-06-10T10:00:00.000Z',
    method: 'manual',
    createdAt: now,
    updatedAt: now,
    deleted: false,
  }));
  expect((await client.post('/sync', { cursor: null, visits })).body.rejected).toEqual([]);
  return { client, visitedIds: visited.map(({ place }) => place.id) };
}

async function storedPlaces(client) {
  const [{ id }] = (await client.get('/me/lists')).body.lists;
  const { items } = (await client.get(`/me/lists/${id}`)).body.list;
  return items.map(({ monumentId }) => STARTER_MONUMENTS.find((monument) => monument.id === monumentId));
}

test.describe('on a real first install', () => {
  let dataDir;
  let install;
  test.beforeAll(async () => {
    dataDir = mkdtempSync(`${tmpdir()}/castles-`);
    install = await startServerProcess(LOCAL_MODE, { DATA_DIR: dataDir });
  });
  test.afterAll(async () => {
    await install?.stop();
    rmSync(dataDir, { recursive: true });
  });

  for (const [language, words] of Object.entries(WORDS)) {
    test(`a day out from Brno is planned in 15 taps, and walked with no connection (${language})`, async ({
      newPhone,
    }) => {
      const { client, visitedIds } = await collectorInBrno(install.url);
      const page = await newPhone({ url: install.url, language, position: BRNO });
      const synced = page.waitForResponse('**/sync');
      await signIn(page, { subject: client.subject });
      await synced;

      await page.evaluate(() =>
        addEventListener('pointerup', () => (window.taps = (window.taps ?? 0) + 1), true),
      );
      await page.getByRole('tab', { name: words.tab }).click();
      for (const name of words.taps) await button(page, name).click();
      await expect(page.getByRole('textbox')).toBeFocused();
      await page.keyboard.type('Sobota');
      await button(page, words.create).click();
      await button(page, words.add).click();
      const suggestions = page.getByRole('checkbox', { name: /\d.km/ });
      for (const at of [0, 1, 2]) await suggestions.nth(at).click();
      await button(page, words.added).click();
      await button(page, words.shorten).click();
      await button(page, words.keep).click();
      await expect(shownText(page, words.kept)).toBeVisible();
      expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(15);

      const isShortest = ([a, b, c]) =>
        c && pathLengthM([a, b, c]) <= Math.min(pathLengthM([b, a, c]), pathLengthM([a, c, b]));
      await expect.poll(async () => isShortest(await storedPlaces(client))).toBe(true);
      const places = await storedPlaces(client);
      expect(
        places.filter((place) => distanceM(BRNO, place) > 40_000 || visitedIds.includes(place.id)),
      ).toEqual([]);

      await restartWithoutConnection(page);
      for (const place of places) {
        const [stop] = (await client.get(`/monuments/${place.id}`)).body.pois;
        await moveTo(page, northOf(place, 20));
        await button(page, new RegExp(`^${place.name}, `)).click();
        await expect(shownText(page, stop.name).first()).toBeVisible();
        await shownText(page, words.here).waitFor();
        await button(page, words.record).click();
        await expect(shownText(page, words.recorded)).toBeVisible();
        await button(page, words.done).click();
        await button(page, words.back).click();
      }
      for (const text of words.complete) await expect(shownText(page, text)).toBeVisible();
    });
  }
});

const BOUZOV = 'Q940492';

async function phoneWithList(newPhone, server, monumentIds) {
  const client = await signedInClient(server.url, { state: 'premium' });
  const id = await putCustomList(client, 'Trip', { monumentIds });
  const page = await newPhone({ path: `/collections/mine/${id}` });
  await signIn(page, { subject: client.subject });
  return { page, id };
}

const keptPhotos = (page) =>
  page.evaluate(async () => (await (await caches.open('offline-photos')).keys()).length);

test('an offline list holds texts and first photos, follows additions, and can be removed', async ({
  newPhone,
  server,
}) => {
  const { page, id } = await phoneWithList(newPhone, server, [BOUZOV]);
  await button(page, /^Keep offline/).click();
  await expect(shownText(page, /^Without a connection, Premium lasts until/)).toBeVisible();
  await button(page, 'Add places').click();
  await page.getByRole('searchbox').fill('karlstejn');
  await page.getByRole('checkbox', { name: /^Karlštejn, castle/ }).click();
  await button(page, 'Done · 2 places').click();
  await expect.poll(() => keptPhotos(page)).toBe(3);
  await expect(shownText(page, /^\d+.kB/)).toBeVisible();

  await restartWithoutConnection(page);
  await button(page, /^Karlštejn, castle/).click();
  await expect(shownText(page, /^Sample description/)).toBeVisible();
  await expect(shownText(page, 'November–March')).toBeVisible();
  await expect(shownText(page, 'Sample car park')).toBeVisible();
  const photos = page.getByRole('figure').locator('img');
  await expect(photos).toHaveCount(3);
  for (const photo of await photos.all()) {
    await photo.scrollIntoViewIfNeeded();
    await expect(photo).toHaveJSProperty('naturalWidth', 960);
  }

  await openInApp(page, `/collections/mine/${id}`);
  await button(page, 'Remove the offline copy').click();
  await expect(button(page, /^Keep offline/)).toBeVisible();
  await expect.poll(() => keptPhotos(page)).toBe(0);
});

test('a download that is cut says how far it came, and goes on when the signal returns', async ({
  newPhone,
  server,
}) => {
  const { page } = await phoneWithList(newPhone, server, [KARLSTEJN.id, BOUZOV]);
  await button(page, /^Keep offline/).waitFor();
  await page.context().setOffline(true);
  await button(page, /^Keep offline/).click();
  await expect(shownText(page, 'Saved places: 0 of 2')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shownText(page, 'Available offline')).toBeVisible();
});

test('a route hands each place to the maps app at its car park or stop, and is shared as GPX', async ({
  newPhone,
  server,
}) => {
  const { page } = await phoneWithList(newPhone, server, [KARLSTEJN.id, BOUZOV]);
  await button(page, 'More').click();
  const download = page.waitForEvent('download');
  await button(page, 'Share as GPX').click();
  const gpx = readFileSync(await (await download).path(), 'utf8');
  expect([...gpx.matchAll(/<name>(.*)<\/name>/g)].map(([, name]) => name)).toEqual([
    'Trip',
    'Karlštejn',
    'Bouzov',
  ]);

  await button(page, 'Route').click();
  await expect(shownText(page, /^19\d.km east$/)).toBeVisible();
  // The address is noted and never opened.
  await page.evaluate(() => void (window.open = (url) => void (window.opened = url)));
  await button(page, /^Car park at Karlštejn/).click();
  await expect.poll(() => page.evaluate(() => window.opened)).toContain('mlat=49.9352&mlon=14.1838');
  await button(page, /^Stop at Karlštejn/).click();
  await expect.poll(() => page.evaluate(() => window.opened)).toContain('mlat=49.9361&mlon=14.1868');
});
