import { distanceM, nearestFirst } from '../core/src/geo';
import { KARLSTEJN, northOf, STARTER_MONUMENTS } from '../core/test/places';
import { expect, test } from './support/fixtures';
import { button, moveTo, openTab, shownText } from './support/phone';
import { deleteVisit, expectVisitCount, openInApp, recordVisit, visitRow } from './support/visits';

const DETAIL = `/monument/${KARLSTEJN.id}`;
const RECORD = `${DETAIL}/record`;
const AT_THE_GATE = { ...northOf(KARLSTEJN, 120), accuracyM: 20 };

test('acceptance check 1: a fresh install has an empty diary', async ({ newPhone }) => {
  const page = await newPhone();
  await expectVisitCount(page, 0);
  await expect(shownText(page, 'No visits yet')).toBeVisible();
  await button(page, 'Open the map').click();
  await expect(page.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');
});

test('acceptance check 2: at 120 m one tap saves a GPS visit', async ({ newPhone }) => {
  const page = await newPhone({ position: AT_THE_GATE, path: DETAIL });
  await expect(shownText(page, 'You are here')).toBeVisible();
  await button(page, 'Record visit').click();
  await expect(shownText(page, '1 place collected')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Your visits' })).toBeVisible();

  await page.reload();
  await expectVisitCount(page, 1);
  await expect(visitRow(page, KARLSTEJN.name)).toContainText('GPS');
  await expect(button(page, /Your visits are only on this phone/)).toBeVisible();
});

test('acceptance check 3: at 800 m it is too far, and nothing is saved', async ({ newPhone }) => {
  const page = await newPhone({ position: northOf(KARLSTEJN, 800), path: DETAIL });
  await button(page, 'Record visit').click();
  await expect(shownText(page, 'Too far')).toBeVisible();
  await expect(shownText(page, /^800\sm away/)).toBeVisible();
  await expect(shownText(page, /^It lies 800\sm south of you/)).toBeVisible();
  await expect(button(page, 'Report a mistake')).toBeVisible();
  await expect(button(page, 'Record visit')).toBeDisabled();
  await expect(button(page, 'Add manually')).toHaveCount(0);
  await button(page, 'Close').click();
  await expectVisitCount(page, 0);
});

test('acceptance check 11: a second visit on the same day is refused', async ({ newPhone }) => {
  const page = await newPhone();
  await page.route('**/time', (route) => route.abort());
  await page.clock.setSystemTime('2026-06-10T10:00:00Z');
  await recordVisit(page, KARLSTEJN);
  await openInApp(page, DETAIL);
  await button(page, 'Record visit').click();
  await expect(page.getByRole('heading', { name: 'Already recorded today' })).toBeVisible();
  await button(page, 'Close').click();
  await expectVisitCount(page, 1);

  await deleteVisit(page, KARLSTEJN.name);
  await expectVisitCount(page, 0);
  await recordVisit(page, KARLSTEJN);
  await expectVisitCount(page, 1);
});

test('the screen follows a walk up to the gate, and a double tap saves one', async ({ newPhone }) => {
  const page = await newPhone({ position: northOf(KARLSTEJN, 300.3), path: RECORD });
  await expect(shownText(page, /^301\sm away/)).toBeVisible();
  await moveTo(page, { ...northOf(KARLSTEJN, 200), accuracyM: 150 });
  await expect(shownText(page, 'Too far to confirm')).toBeVisible();
  await expect(shownText(page, /^200\sm away · accuracy ±150\sm/)).toBeVisible();
  await expect(button(page, 'Record visit')).toBeDisabled();

  await moveTo(page, AT_THE_GATE);
  await button(page, 'Record visit').dblclick();
  await expect(shownText(page, 'Visit recorded')).toBeVisible();
  await button(page, 'Done').click();
  await expectVisitCount(page, 1);
});

test('at 800 m with an accuracy of 2 km, the reason is the weak fix', async ({ newPhone }) => {
  const page = await newPhone({ position: { ...northOf(KARLSTEJN, 800), accuracyM: 2000 }, path: RECORD });
  await expect(page.getByRole('heading', { name: 'Weak GPS' })).toBeVisible();
  await expect(shownText(page, /Too far/)).toHaveCount(0);
  await expect(button(page, 'Record visit')).toBeDisabled();
});

test('a saved visit gets its stamp and its meaning, is safe offline, and leads to the next place', async ({
  newPhone,
}) => {
  const page = await newPhone({ position: AT_THE_GATE, path: RECORD });
  await expect(button(page, 'Record visit')).toBeEnabled();
  await page.context().setOffline(true);
  await button(page, 'Record visit').click();
  for (const text of ['KARLŠTEJN', 'Your 1st place', 'First in Central Bohemia', /safe on this phone/]) {
    await expect(shownText(page, text)).toBeVisible();
  }
  const next = nearestFirst(STARTER_MONUMENTS, KARLSTEJN)[1].place;
  await button(page, new RegExp(`unvisited: ${next.name} · `)).click();
  await expect(page).toHaveURL(`/monument/${next.id}`);
});

test("the Map does not show yesterday's news", async ({ newPhone }) => {
  const page = await newPhone({ position: AT_THE_GATE, path: null });
  await page.route('**/time', (route) => route.abort());
  await page.clock.install();
  await page.goto('/');
  await button(page, `Record visit: ${KARLSTEJN.name}`).click();
  await expect(shownText(page, 'Visit recorded')).toBeVisible();
  await page.clock.fastForward('25:00:00');
  await expect(button(page, `Record visit: ${KARLSTEJN.name}`)).toBeVisible();
  await expect(shownText(page, 'Visit recorded')).toHaveCount(0);
});

test('without permission it says why, and carries on once that is given', async ({ newPhone }) => {
  const page = await newPhone({ path: DETAIL });
  await button(page, 'Record visit').click();
  await expect(shownText(page, 'Location is not allowed')).toBeVisible();
  await moveTo(page, AT_THE_GATE);
  await expect(page.getByRole('heading', { name: 'You are here' })).toBeVisible();
});

test('someone who stands still for minutes can still record', async ({ newPhone }) => {
  const page = await newPhone({ position: AT_THE_GATE, path: null });
  await page.clock.install();
  await page.goto(RECORD);
  await expect(shownText(page, 'You are here')).toBeVisible();
  await page.clock.fastForward('05:00');
  await button(page, 'Record visit').click();
  await expect(shownText(page, 'Visit recorded')).toBeVisible();
});

test('on the map, in airplane mode, the user picks among several and the badge appears', async ({
  newPhone,
}) => {
  const hasNeighbour = (one) => (other) => other.name !== one.name && distanceM(one, other) < 250;
  const here = STARTER_MONUMENTS.find((one) => STARTER_MONUMENTS.some(hasNeighbour(one)));
  const neighbour = STARTER_MONUMENTS.find(hasNeighbour(here));
  const page = await newPhone({ position: here, path: `/?show=${neighbour.id}` });
  await page.getByRole('radio', { name: here.name, exact: true }).click();
  await page.context().setOffline(true);
  await button(page, `Record visit: ${here.name}`).click();
  await button(page, 'Done').click();

  await page.getByRole('radio', { name: neighbour.name, exact: true }).click();
  await button(page, `Record visit: ${neighbour.name}`).click();
  await expect(shownText(page, '2 places collected')).toBeVisible();
  await expect(page.getByRole('button', { name: `${neighbour.name}, ` }).first()).toHaveAccessibleName(
    /visited/,
  );

  await moveTo(page, AT_THE_GATE);
  await expect(button(page, `Record visit: ${KARLSTEJN.name}`)).toBeVisible();
  await moveTo(page, here);
  await expect(shownText(page, 'Already recorded today')).toBeVisible();
});

// The first and last minutes of one day in Prague, and the first of the next.
const DAYS = [
  [
    'an ordinary day',
    'Europe/Prague',
    '2026-06-29T22:00Z',
    '2026-06-30T21:57Z',
    '2026-06-30T22:00Z',
    '30 Jun',
    '1 Jul',
  ],
  [
    'the spring clock change',
    'Europe/Prague',
    '2026-03-28T23:00Z',
    '2026-03-29T21:57Z',
    '2026-03-29T22:00Z',
    '29 Mar',
    '30 Mar',
  ],
  [
    'the autumn clock change',
    'Europe/Prague',
    '2026-10-24T22:00Z',
    '2026-10-25T22:57Z',
    '2026-10-25T23:00Z',
    '25 Oct',
    '26 Oct',
  ],
  [
    'a phone set to California',
    'America/Los_Angeles',
    '2026-06-29T22:00Z',
    '2026-06-30T21:57Z',
    '2026-06-30T22:00Z',
    '30 Jun',
    '1 Jul',
  ],
];

for (const [name, timezoneId, start, end, midnight, day, nextDay] of DAYS) {
  test(`the day ends at Prague's midnight: ${name}`, async ({ newPhone }) => {
    const page = await newPhone({ timezoneId, path: null });
    await page.route('**/time', (route) => route.abort());
    await page.clock.install({ time: start });
    await page.goto('/');
    await recordVisit(page, KARLSTEJN);

    await page.clock.setSystemTime(end);
    await openInApp(page, RECORD);
    await expect(page.getByRole('heading', { name: 'Already recorded today' })).toBeVisible();

    // The screen stays open across midnight.
    await page.clock.setSystemTime(midnight);
    await page.clock.fastForward('00:30');
    await button(page, 'Record visit').click();
    await expect(shownText(page, 'Your 2nd time here')).toBeVisible();
    await button(page, 'Done').click();

    await openTab(page, 'Diary');
    await expect(page.getByRole('heading', { name: /2026$/ })).toContainText([nextDay, day]);
    await expect(visitRow(page, KARLSTEJN.name)).toContainText([/\D0:0\d/, /\D0:0\d/]);
    await expect(page.getByRole('group', { name: '1 place collected' })).toBeVisible();
  });
}

test('a note is limited to 500 characters, outlasts its screen, and shows in the diary', async ({
  newPhone,
}) => {
  const page = await newPhone();
  await recordVisit(page, KARLSTEJN);
  await openTab(page, 'Diary');
  await visitRow(page, KARLSTEJN.name).click();
  const note = page.getByRole('textbox', { name: 'Note' });

  await note.fill('👨‍👩‍👧'.repeat(501));
  await expect(shownText(page, 'Shorten this to 500 characters.')).toBeVisible();
  await expect(button(page, 'Save note')).toBeDisabled();
  await note.fill('👨‍👩‍👧'.repeat(500));
  await expect(button(page, 'Save note')).toBeEnabled();

  await note.fill('Rain, <b>goats</b> & {{count}} steps');
  await button(page, 'Back').click();
  await visitRow(page, KARLSTEJN.name).click();
  await button(page, 'Save note').click();
  await expect(shownText(page, 'Note saved')).toBeVisible();
  await button(page, 'Back').click();
  await expect(visitRow(page, KARLSTEJN.name)).toContainText('Rain, <b>goats</b> & {{count}} steps');

  await visitRow(page, KARLSTEJN.name).click();
  await note.fill('Half a thought');
  await button(page, 'Delete visit').click();
  await button(page, 'Delete').click();
  await expect(shownText(page, 'No visits yet')).toBeVisible();
  await expect(button(page, /^Unsaved note/)).toHaveCount(0);
});
