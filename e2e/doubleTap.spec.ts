import { distanceM } from '../core/src/geo';
import { KARLSTEJN, STARTER_MONUMENTS } from '../core/test/places';
import { expect, test } from './support/fixtures';
import { button, openTab, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { expectVisitCount, recordVisit, visitRow } from './support/visits';

/** Two taps on one spot, far enough apart for the screen to change between them. */
async function doubleTap(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const input = await control.page().context().newCDPSession(control.page());
  const start = Date.now() / 1000;
  // The events carry their own times, so a busy machine cannot stretch the pair into two taps.
  for (const timestamp of [start, start + 0.15]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await input.send('Input.dispatchMouseEvent', {
        type,
        x: x + width / 2,
        y: y + height / 2,
        button: 'left',
        clickCount: 1,
        timestamp,
      });
    }
    await control
      .page()
      .evaluate(() => new Promise((painted) => requestAnimationFrame(() => setTimeout(painted))));
  }
}

test('"Done" twice does not record the second monument in reach', async ({ newPhone }) => {
  const position = STARTER_MONUMENTS.find((one) =>
    STARTER_MONUMENTS.some((other) => other !== one && distanceM(one, other) < 250),
  );
  const page = await newPhone({ position });
  await button(page, /^Record visit: /).click();
  await doubleTap(button(page, 'Done'));
  await expect(button(page, /^Record visit: /)).toBeVisible();
  await expectVisitCount(page, 1);
});

test('a question is neither answered nor reopened by the second tap', async ({ newPhone }) => {
  const page = await newPhone();
  await recordVisit(page, KARLSTEJN);
  await openTab(page, 'Diary');
  await visitRow(page, 'Karlštejn').click();
  await doubleTap(button(page, 'Delete visit'));
  await doubleTap(button(page, 'Cancel'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Delete visit').click();
  await doubleTap(button(page, 'Delete'));
  await expect(shownText(page, 'No visits yet')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const toast = await shownText(page, 'Visit deleted').boundingBox();
  const totals = await page.getByRole('group', { name: '0 visits' }).boundingBox();
  expect(toast.y).toBeGreaterThan(totals.y + totals.height);
});

test('a double tap makes one list, and goes back one screen after a report', async ({ newPhone }) => {
  const page = await newPhone({ path: '/collections' });
  await signIn(page, { state: 'premium' });
  await button(page, /^Public lists/).click();
  await button(page, /^Sample chateau tour/).click();
  await button(page, /^Report or block/).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await doubleTap(button(page, 'Send report'));
  await expect(page).toHaveURL('/collections/shared');
  await doubleTap(button(page, 'Back'));
  await expect(page).toHaveURL('/collections');

  await button(page, 'New list').click();
  await page.getByRole('textbox', { name: 'List name' }).fill('Autumn');
  await doubleTap(button(page, /^Create/));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goto('/collections');
  await expect(button(page, /^Autumn/)).toHaveCount(1);
});
