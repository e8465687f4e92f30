import { expect, test } from './support/fixtures';
import { button, openPhone, openTab, shownText } from './support/phone';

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
