import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { button, openTab, shownText } from './phone';
import { openInApp } from './visits';

export const START_TRIAL = 'Start 14-day free trial';
const STATISTICS_PITCH = 'Watch your collection grow';

export const newAddress = () => `${randomUUID().slice(0, 8)}@example.org`;

export async function continueWithGoogle(page, email = newAddress()) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, 'Continue with Google').click(),
  ]);
  await popup.getByLabel('E-mail address').fill(email);
  await button(popup, 'Continue').click();
}

/** A phone whose user has just signed in, with the Paywall open. */
export async function openPaywall(page) {
  await openTab(page, 'Account');
  await button(page, /^(See Premium|Subscribe again)$/).click();
  await expect(page.getByRole('radio', { name: /Yearly/ })).toBeVisible();
}

export async function setNextPurchase(page, outcome) {
  await openInApp(page, '/tools');
  await page.getByRole('radio', { name: outcome }).click();
}

/** Presses a button of the pretend store on Local tools, and waits for the app to hear of it. */
export async function useStoreTool(page, name) {
  await openInApp(page, '/tools');
  await button(page, name).waitFor();
  const done = page.waitForResponse('**/local/store/events');
  await button(page, name).click();
  await done;
  await openInApp(page, '/account');
}

/** Statistics needs no server, so it shows what the phone itself believes. */
export const openStatistics = (page) => openInApp(page, '/diary/statistics');
export const teaser = (page) => shownText(page, STATISTICS_PITCH);

/** The API fails but the page still loads, as the app on a phone does without signal. */
export const cutOff = (page, path = '**/billing/**') => page.route(path, (route) => route.abort());

export const returnToForeground = (page) =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
