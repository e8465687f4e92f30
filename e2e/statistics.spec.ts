import { randomUUID } from 'node:crypto';
import { KARLSTEJN, STARTER_MONUMENTS } from '../core/test/places';
import { expect, test } from './support/fixtures';
import { button, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { expectVisitCount } from './support/visits';

const ZLIN_RUIN = STARTER_MONUMENTS.find(({ type, region }) => type === 'ruin' && region === 'Zlínský kraj');

function manualVisit({ id: monumentId }, visitedAt) {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    monumentId,
    visitedAt,
    method: 'manual',
    createdAt: now,
    updatedAt: now,
    deleted: false,
  };
}

test('counts by type, region and year, and shades the regions, all offline', async ({ newPhone }) => {
  const page = await newPhone({ path: '/diary' });
  const api = await signIn(page, { state: 'premium' });
  const visits = [
    manualVisit(KARLSTEJN, '2005-06-10T10:00:00Z'),
    manualVisit(KARLSTEJN, '2023-12-31T23:30:00Z'),
    manualVisit(ZLIN_RUIN, '2024-08-01T10:00:00Z'),
  ];
  await api.post('/sync', { cursor: null, visits });
  await page.reload();
  await expectVisitCount(page, 3);
  await page.context().setOffline(true);
  await button(page, 'Statistics').click();

  for (const name of [
    /^3 visits$/,
    /^2 places collected$/,
    /^Castle, 2 visits, 1 of \d+ collected$/,
    /^Chateau, 0 visits, 0 of /,
    /^Středočeský kraj, 2 visits, 1 of /,
    /^Zlínský kraj, 1 visit, 1 of /,
    /^2024, 2 visits$/,
    /^2005, 1 visit$/,
  ]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await expect(shownText(page, '0.1%')).toBeVisible();

  const regions = page.getByRole('img', { name: 'Map of regions: 2 of 14 visited' }).locator('path');
  const fills = await regions.evaluateAll((paths) => paths.map((path) => path.getAttribute('fill')));
  expect(fills).toHaveLength(14);
  expect(new Set(fills).size).toBe(3);
});

test('with no visits it says what to do', async ({ newPhone }) => {
  const page = await newPhone({ path: '/diary/statistics' });
  await signIn(page, { state: 'trial' });
  await expect(shownText(page, 'Nothing to count yet')).toBeVisible();
  await button(page, 'Open the map').click();
  await expect(page).toHaveURL('/');
});
