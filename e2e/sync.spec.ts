import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { KARLSTEJN, northOf } from '../core/test/places';
import { pastVisits } from '../server/test/support/furnishedAccount';
import { LOCAL_MODE, startServerProcess } from '../server/test/support/serverProcess';
import { expect, test } from './support/fixtures';
import { button, openTab, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { deleteVisit, expectVisitCount, recordVisit, visitRow } from './support/visits';

const WITHIN_30_S = { timeout: 30_000 };

test('acceptance check 4: a visit recorded in airplane mode goes from pending to synced within 30 s', async ({
  newPhone,
}) => {
  const page = await newPhone();
  const { subject } = await signIn(page);
  await page.context().setOffline(true);
  await recordVisit(page, KARLSTEJN);
  await expectVisitCount(page, 1);
  await expect(visitRow(page, 'Karlštejn')).toContainText('Pending');

  await page.context().setOffline(false);
  await expect(visitRow(page, 'Karlštejn')).toContainText('Synced', WITHIN_30_S);

  const second = await newPhone();
  await signIn(second, { subject });
  await expectVisitCount(second, 1);
  await expect(visitRow(second, 'Karlštejn')).toContainText('GPS');
});

test('acceptance check 12: a deleted visit leaves the Diary, the statistics and a second device', async ({
  newPhone,
}) => {
  const [page, second] = [await newPhone(), await newPhone()];
  const account = await signIn(page, { state: 'premium' });
  await account.post('/sync', { cursor: null, visits: pastVisits(3) });
  await page.reload();
  await signIn(second, { subject: account.subject });
  for (const device of [page, second]) await expectVisitCount(device, 3);
  const expectStatistics = async (count) => {
    await button(page, 'Statistics').click();
    await expect(page).toHaveURL('/diary/statistics');
    await expect(page.getByRole('group', { name: `${count} visits`, exact: true })).toBeVisible();
    await button(page, 'Back').click();
  };
  await expectStatistics(3);

  await deleteVisit(page, 'Karlštejn');
  await expectVisitCount(page, 2);
  await expectStatistics(2);
  const liveOnServer = async () =>
    (await account.post('/sync', {})).body.visits.filter(({ deleted }) => !deleted);
  await expect.poll(liveOnServer).toHaveLength(2);

  await openTab(second, 'Account');
  await button(second, 'Sync now').click();
  await expectVisitCount(second, 2);
  await expect(visitRow(second, 'Karlštejn')).toHaveCount(0);
});

test('a visit survives a reload and a restart of the server', async ({ newPhone }) => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'castle-restart-'));
  let server = await startServerProcess(LOCAL_MODE, { DATA_DIR });
  try {
    const page = await newPhone({ url: server.url });
    await recordVisit(page, KARLSTEJN);
    await page.reload();
    await expectVisitCount(page, 1);
    const { subject } = await signIn(page);
    await expect(visitRow(page, 'Karlštejn')).toContainText('Synced');

    await server.stop();
    server = await startServerProcess(LOCAL_MODE, { DATA_DIR });
    const second = await newPhone({ url: server.url });
    await signIn(second, { subject });
    await expectVisitCount(second, 1);
  } finally {
    await server.stop();
    rmSync(DATA_DIR, { recursive: true });
  }
});

test('a new phone waits for the backup, and never calls a full diary empty', async ({ newPhone }) => {
  const page = await newPhone();
  await page.route('**/sync', (route) => route.abort());
  const account = await signIn(page);
  await account.post('/sync', { visits: pastVisits(3) });
  await openTab(page, 'Diary');
  await expect(shownText(page, 'Waiting for your backup')).toBeVisible();

  await page.unroute('**/sync');
  await expect(visitRow(page, 'Karlštejn')).toBeVisible(WITHIN_30_S);
});

test('Account says what is waiting and why, and the backup heals by itself', async ({ newPhone, server }) => {
  const page = await newPhone();
  await signIn(page);
  await server.api.put('/local/fault', { mode: 'refusing' });
  await recordVisit(page, KARLSTEJN);
  await openTab(page, 'Account');
  await expect(shownText(page, '1 change')).toBeVisible();
  await expect(shownText(page, /Our server has a problem. The app keeps trying/)).toBeVisible();

  await server.api.put('/local/fault', { mode: 'none' });
  await expect(shownText(page, 'Up to date')).toBeVisible(WITHIN_30_S);
});

test('a refused visit shows its reason, and can be retried', async ({ newPhone }) => {
  const page = await newPhone();
  await signIn(page);
  await page.route('**/sync', (route) => {
    const body = route.request().postDataJSON();
    const visits = body.visits.map((visit) => ({ ...visit, ...northOf(KARLSTEJN, 5000) }));
    return route.continue({ postData: { ...body, visits } });
  });
  await recordVisit(page, KARLSTEJN);
  await openTab(page, 'Account');
  await button(page, /^Karlštejn, The recorded position is too far/).click();
  await expect(shownText(page, /too far from the monument/)).toBeVisible();

  await page.unroute('**/sync');
  await button(page, /again/).click();
  await expect(shownText(page, 'Synced')).toBeVisible();
});
