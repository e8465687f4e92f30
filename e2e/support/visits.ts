import { expect } from '@playwright/test';
import { northOf } from '../../core/test/places';
import { button, moveTo, openTab, shownText } from './phone';

/** Opens an address inside the running app, which unlike `page.goto` also works in airplane mode. */
export async function openInApp(page, path) {
  await page.getByRole('tablist', { includeHidden: true }).waitFor({ state: 'attached' });
  await page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Walks up to a monument and records a visit on the Record Visit screen. It ends on the Map. Works offline. */
export async function recordVisit(page, monument, { metres = 120, accuracyM = 20 } = {}) {
  await moveTo(page, { ...northOf(monument, metres), accuracyM });
  await openInApp(page, `/monument/${monument.id}/record`);
  await expect(page.getByRole('heading', { name: 'You are here' })).toBeVisible();
  await button(page, 'Record visit').click();
  await expect(shownText(page, 'Visit recorded')).toBeVisible();
  await button(page, 'Done').click();
}

/** Opens the Diary, and waits until it counts this many visits. */
export async function expectVisitCount(page, count) {
  await openTab(page, 'Diary');
  const name = `${count.toLocaleString('en')} ${count === 1 ? 'visit' : 'visits'}`;
  await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
}

/** A monument's rows in the Diary. Their text holds the method, and "Pending", "Synced" or "On this phone". */
export const visitRow = (page, monumentName) =>
  page
    .getByRole('button', { name: /, (GPS|Manual), / })
    .filter({ has: page.getByText(monumentName, { exact: true }) });

/** Deletes the newest visit to a monument, from the Diary. */
export async function deleteVisit(page, monumentName) {
  await openTab(page, 'Diary');
  await visitRow(page, monumentName).first().click();
  await button(page, 'Delete visit').click();
  await button(page, 'Delete').click();
  await expect(shownText(page, 'Visit deleted')).toBeVisible();
}
