import { addDays, monthOf } from '../core/src/calendar';
import { pragueDay } from '../core/src/pragueTime';
import { KARLSTEJN } from '../core/test/places';
import { expect, test } from './support/fixtures';
import { button, openTab, shownText } from './support/phone';
import { signIn } from './support/signIn';
import { openInApp } from './support/visits';

const eventRows = (page) => button(page, /Sample calendar/);

test('acceptance check 5: a free user sees exactly 5 events, and the calendar opens the Paywall', async ({
  newPhone,
}) => {
  const page = await newPhone();
  await signIn(page);
  await openTab(page, 'Events');
  await expect(eventRows(page)).toHaveCount(5);
  await button(page, 'Calendar, needs Premium').click();
  await expect(page).toHaveURL(/\/premium/);
});

test('Premium searches without diacritics and reads an event in Prague time, with its credit', async ({
  newPhone,
}) => {
  const page = await newPhone({ path: '/agenda', timezoneId: 'America/Los_Angeles' });
  await signIn(page, { state: 'premium' });
  await page.getByRole('searchbox').fill('no such thing');
  await expect(shownText(page, 'No event matches')).toBeVisible();
  await page.getByRole('searchbox').fill('SERMIRSKY');
  await expect(eventRows(page)).toHaveCount(1);
  await eventRows(page).click();
  await expect(shownText(page, /This event does not take place/)).toBeVisible();
  await expect(shownText(page, /14:00–17:00/)).toBeVisible();
  await expect(shownText(page, 'Sample author · Sample calendar · CC0 1.0')).toBeVisible();
});

test('the calendar shows an event of three days on each of them', async ({ newPhone }) => {
  const page = await newPhone({ path: '/agenda/calendar' });
  const client = await signIn(page, { state: 'premium' });
  const [fair] = (await client.get('/events?q=fair')).body.events;
  let month = monthOf(pragueDay(new Date()));
  for (const offset of [0, 1, 2, 3]) {
    const day = addDays(pragueDay(fair.startsAt), offset);
    if (monthOf(day) !== month) await button(page, 'Next month').click();
    month = monthOf(day);
    await page.getByRole('radio', { name: new RegExp(`^${Number(day.slice(8))}\\s`) }).click();
    await expect(
      offset < 3 ? button(page, /three-day fair/) : shownText(page, 'No events on this day'),
    ).toBeVisible();
  }
});

test('Events says when the server fails, and loads on a retry', async ({ newPhone, server }) => {
  await server.api.put('/local/fault', { mode: 'refusing' });
  const page = await newPhone({ path: '/agenda' });
  await expect(shownText(page, 'This could not be loaded')).toBeVisible();
  await server.api.put('/local/fault', { mode: 'none' });
  await button(page, 'Try again').click();
  await expect(eventRows(page)).toHaveCount(5);
});

test('an event shows its weekday and distance, and its monument lists it', async ({ newPhone }) => {
  const page = await newPhone({
    path: '/agenda',
    position: { lat: KARLSTEJN.lat + 0.27, lon: KARLSTEJN.lon },
  });
  await expect(button(page, /^[MTWFS][a-z]{2}\s\d.*night tour Karlštejn 30\skm/)).toBeVisible();
  await openInApp(page, `/monument/${KARLSTEJN.id}`);
  await expect(shownText(page, 'Upcoming events')).toBeVisible();
  await button(page, /night tour/).click();
  await expect(page).toHaveURL('/premium?feature=eventCalendar');
});
