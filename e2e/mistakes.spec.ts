import { expect, test } from './support/fixtures';
import { button, shownText } from './support/phone';

const KARLSTEJN = '/monument/Q266698';
const TOO_FAR = { lat: 49.9467, lon: 14.18793, accuracyM: 12 };

const choice = (page, name) => page.getByRole('radio', { name });
const nextReport = (page) =>
  page.waitForResponse((response) => response.url().endsWith('/mistakes') && response.ok());

test('a guest with no signal reports a wrong position from "Too far", and it is sent later', async ({
  newPhone,
}) => {
  const page = await newPhone({ path: KARLSTEJN, position: TOO_FAR });
  await button(page, 'Record visit').click();
  await expect(shownText(page, 'Too far')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Report a mistake').click();
  await choice(page, 'Wrong position').click();
  await page.getByRole('checkbox', { name: /send my position/ }).click();
  await button(page, 'Send report').click();
  await expect(shownText(page, /will be sent once you have a connection/)).toBeVisible();

  const sent = nextReport(page);
  await page.context().setOffline(false);
  expect((await sent).request().postDataJSON()).toMatchObject({
    monumentId: 'Q266698',
    kind: 'position',
    position: TOO_FAR,
  });
});

test('"Something else" needs a note, no position goes unasked, and a report outlasts a restart', async ({
  newPhone,
}) => {
  const page = await newPhone({ path: KARLSTEJN, position: TOO_FAR });
  await page.route('**/mistakes', (route) => route.abort());
  await button(page, 'Report a mistake').click();
  await choice(page, 'Something else').click();
  await button(page, 'Send report').click();
  await expect(shownText(page, 'Tell us what is wrong.')).toBeVisible();
  await choice(page, 'Wrong position').click();
  await expect(shownText(page, 'Tell us what is wrong.')).toBeHidden();
  await page.getByLabel('Details (optional)').fill(' The gate is lower down. ');
  await button(page, 'Send report').click();
  await expect(shownText(page, /^Thank you/)).toBeVisible();

  await page.goto('about:blank');
  await page.unroute('**/mistakes');
  const sent = nextReport(page);
  await page.goto('/');
  expect((await sent).request().postDataJSON()).toEqual({
    id: expect.any(String),
    monumentId: 'Q266698',
    kind: 'position',
    note: 'The gate is lower down.',
  });
});
