import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { fillForm, subscriber, tiles } from './manualVisitForm';
import { expect, test } from './support/fixtures';
import { button, openPhone, openTab, shownText } from './support/phone';
import { signIn } from './support/signIn';

test('each tab has its address, and the browser’s Back retraces them', async ({ newPhone }) => {
  const page = await newPhone({ path: '/list' });
  for (const [tab, path] of [
    ['Events', '/agenda'],
    ['Diary', '/diary'],
    ['Account', '/account'],
  ]) {
    await openTab(page, tab);
    await expect(page).toHaveURL(path);
  }
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Diary' })).toHaveAttribute('aria-selected', 'true');
});

test('a link to a screen has a way back to its tab', async ({ newPhone }) => {
  const page = await newPhone({ path: '/account/sources' });
  await expect(shownText(page, /© OpenStreetMap contributors/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/account');
});

test('a Czech phone gets Czech', async ({ newPhone }) => {
  const page = await newPhone({ path: '/list', language: 'cs' });
  await expect(shownText(page, /^2.\d{3} památek$/)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'cs');
});

test('a second tab says why it cannot open the diary', async ({ browser, server }) => {
  const first = await openPhone(browser, server.url, { path: '/list' });
  await expect(first.getByRole('tab', { name: 'List' })).toBeVisible();
  const second = await first.context().newPage();
  await second.goto('/list');
  await expect(shownText(second, /open in another tab/)).toBeVisible();
  await first.context().close();
});

test('a first launch that was cut off while its storage was being made does not lock the app', async ({
  newPhone,
}) => {
  const page = await newPhone({ path: '/health' });
  await page.evaluate(async () => {
    const pool = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('the-only-one', { create: true });
  });
  await page.goto('/diary');
  await expect(shownText(page, 'No visits yet')).toBeVisible();
});

test('with the server down, a failure says so, and is in the error log after a restart', async ({
  newPhone,
}) => {
  const page = await newPhone();
  await signIn(page);
  await page.route(/\/events\b/, (route) => route.abort());
  await openTab(page, 'Events');
  await expect(shownText(page, /^Our server cannot be reached/)).toBeVisible();
  await page.goto('/account');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Share the error log/).click(),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(
    /^Castle Visit Tracker \d.*loading.*unreachable/s,
  );
});

test('a transparent PNG is kept on white, and a wrong file picked with it is left out alone', async ({
  newPhone,
}) => {
  const { page } = await subscriber(newPhone);
  await fillForm(page, '1998');
  const create = { width: 40, height: 30, channels: 4, background: '#00000000' };
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photos').click()]);
  await chooser.setFiles([
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('no photo') },
    { name: 'clear.png', mimeType: 'image/png', buffer: await sharp({ create }).png().toBuffer() },
  ]);
  await expect(shownText(page, /^One file is not a photo/)).toBeVisible();
  const jpeg = await tiles(page)
    .locator('img')
    .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
  const { channels } = await sharp(Buffer.from(jpeg)).stats();
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});
