/**
 * A new browser context is a new phone. `position` is `{lat, lon, accuracyM}`; without one, location is denied.
 * Other options are the context's own.
 */
export async function openPhone(browser, url, { position, language = 'en', path = '/', ...options } = {}) {
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: language === 'cs' ? 'cs-CZ' : 'en-GB',
    timezoneId: 'Europe/Prague',
    ...options,
  });
  const page = await context.newPage();
  if (position) await moveTo(page, position);
  if (path) await page.goto(path);
  return page;
}

export async function moveTo(page, { lat, lon, accuracyM = 20 }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: accuracyM });
}

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

/** Screens below the top one stay in the page, so plain `getByText` would find them too. */
export const shownText = (page, text) =>
  page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
