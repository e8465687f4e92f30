import { KARLSTEJN, STARTER_MONUMENTS } from '../core/test/places';
import { expect, test } from './support/fixtures';
import { button, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { expectVisitCount, recordVisit } from './support/visits';

const ruinIn = (name) => STARTER_MONUMENTS.find(({ type, region }) => type === 'ruin' && region === name);

test('counts by type, region and year, and shades the regions, all offline', async ({ newPhone }) => {
  const page = await newPhone({ path: '/diary' });
  await signIn(page, { state: 'premium' });
  for (const monument of [KARLSTEJN, ruinIn('Středočeský kraj'), ruinIn('Zlínský kraj')]) {
    await recordVisit(page, monument);
  }
  await expectVisitCount(page, 3);
  await page.context().setOffline(true);
  await button(page, 'Statistics').click();

  for (const name of [/^3 visits$/, /^3 places collected$/]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  for (const name of [
    /^Castle, 1 visit, 1 of \d+ collected · \d+ left$/,
    /^Ruin, 2 visits, 2 of /,
    /^Chateau, 0 visits, 0 of /,
    /^Central Bohemia, 2 visits, 2 of /,
    /^Zlín Region, 1 visit, 1 of /,
    /^20\d\d, 3 visits$/,
    '3 regions, 1 to go',
    '5 places, 2 to go',
  ]) {
    await expect(button(page, name)).toBeVisible();
  }
  await expect(shownText(page, '0.1%')).toBeVisible();

  const regions = page.getByRole('img', { name: 'Map of regions: 2 of 14 visited' }).locator('path');
  const fills = await regions.evaluateAll((paths) => paths.map((path) => path.getAttribute('fill')));
  expect(fills).toHaveLength(14);
  expect(new Set(fills).size).toBe(3);

  const left = STARTER_MONUMENTS.filter(({ region }) => region === 'Zlínský kraj').length - 1;
  await button(page, new RegExp(`^Zlín Region, .* ${left} left$`)).click();
  await expect(page).toHaveURL('/list');
  await expect(shownText(page, new RegExp(`^${left} monuments`))).toBeVisible();
});

test('with no visits it says what to do', async ({ newPhone }) => {
  const page = await newPhone({ path: '/diary/statistics' });
  await signIn(page, { state: 'trial' });
  await expect(shownText(page, 'Nothing to count yet')).toBeVisible();
  await button(page, 'Open the map').click();
  await expect(page).toHaveURL('/');
});

test('a free user sees no statistics', async ({ newPhone }) => {
  const page = await newPhone({ path: '/diary/statistics' });
  await expect(shownText(page, /Premium/).first()).toBeVisible();
  await expect(page.getByRole('group', { name: '0 visits' })).toHaveCount(0);
  // Nor does the Diary below it keep a shimmer running.
  await expect(page.getByRole('progressbar', { includeHidden: true })).toHaveCount(0);
});
