import { pastVisits } from '../server/test/support/furnishedAccount';
import { expect, test } from './support/fixtures';
import { button, openTab, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { expectVisitCount, visitRow } from './support/visits';

const totals = (page) => page.getByRole('group', { name: '120 visits' });

/** Ten visits on one day of each year from 2020 back to 2009. The first and the last are to Karlštejn. */
async function collector(newPhone) {
  const page = await newPhone();
  const client = await signIn(page, { state: 'premium' });
  const visits = pastVisits(120).map(({ lat, lon, accuracyM, ...visit }, index, all) => ({
    ...visit,
    method: 'manual',
    monumentId: all[index % 119].monumentId,
    visitedAt: `${2020 - Math.floor(index / 10)}-06-10T${19 - (index % 10)}:00:00.000Z`,
    note: index === 77 ? 'Zmrzlina s babičkou' : null,
  }));
  await client.post('/sync', { visits });
  await expectVisitCount(page, 120);
  return page;
}

test('the diary is searched by place and by note', async ({ newPhone }) => {
  const page = await collector(newPhone);
  const rows = button(page, /, Manual, /);
  await button(page, 'Search the diary').click();
  await page.getByRole('searchbox').fill('hrad karlstejn');
  await expect(rows).toContainText(['Karlštejn', 'Karlštejn']);
  await expect(rows).toHaveCount(2);
  await page.getByRole('searchbox').fill('BABICK');
  await expect(rows).toHaveText([/Zmrzlina s babičkou/]);
  await page.getByRole('searchbox').fill('xylophone');
  await expect(shownText(page, 'No visit matches')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(totals(page)).toBeInViewport();
});

test("it jumps to a year, keeps a day's visits together, and its tab returns to the top", async ({
  newPhone,
}) => {
  const page = await collector(newPhone);
  await button(page, 'Jump to a year').click();
  await button(page, '2012, 10 visits').click();
  await expect(page.getByRole('heading', { name: 'Sunday 10 June 2012' })).toBeInViewport();
  await openTab(page, 'Diary');
  await expect(totals(page)).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Wednesday 10 June 2020' })).toBeInViewport();

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1200);
  await expect(totals(page)).not.toBeInViewport();
  await openTab(page, 'Diary');
  await expect(totals(page)).toBeInViewport();
});

test('the album has one stamp for each place, which opens its last visit', async ({ newPhone }) => {
  const page = await collector(newPhone);
  await page.getByRole('radio', { name: 'Album' }).click();
  const stamp = button(page, /^Karlštejn, 2 visits, 10\sJun\s2020$/);
  await page.mouse.move(200, 500);
  await expect(async () => {
    if (!(await stamp.isVisible())) await page.mouse.wheel(0, 300);
    await expect(stamp).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await stamp.click();
  await expect(shownText(page, 'Your 2nd time here')).toBeVisible();
  await button(page, /^10\sJun\s2009, /).click();
  await expect(shownText(page, 'Your 1st place')).toBeVisible();
});

test('the note field grows with its text, and a toast leaves the totals in view', async ({ newPhone }) => {
  const page = await collector(newPhone);
  await visitRow(page, 'Karlštejn').first().click();
  const note = page.getByRole('textbox', { name: 'Note' });
  await note.fill('A line\n'.repeat(12));
  expect(await note.evaluate((field) => field.scrollHeight - field.clientHeight)).toBe(0);

  await button(page, 'Delete visit').click();
  await button(page, 'Delete').click();
  const toast = await shownText(page, 'Visit deleted').boundingBox();
  const { y, height } = await page.getByRole('group', { name: '119 visits' }).boundingBox();
  expect(toast.y).toBeGreaterThan(y + height);
});
