import { addDays, endOfDay } from '@castles/core/calendar';
import { fromPragueClock, pragueDay } from '@castles/core/pragueTime';
import { desc, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { monuments } from '../../db/schema/catalogue';
import { events } from '../../db/schema/events';
import { eventRow } from '../../features/events/eventRow';

const CREDIT = { author: 'Sample author', source: 'Sample calendar', licence: 'CC0 1.0' };
const DESCRIPTION = 'Sample text. This event does not take place; it shows how a real one would look.';

/** Each has either hours or a number of whole days. */
const SAMPLES = [
  { title: 'Sample night tour', inDays: 1, hours: ['19:00', '21:00'] },
  { title: 'Sample three-day fair', inDays: 2, days: 3 },
  { title: 'Sample šermířský turnaj', inDays: 3, hours: ['14:00', '17:00'] },
  { title: 'Sample concert', inDays: 6, hours: ['18:00', '19:30'] },
  { title: 'Sample day for children', inDays: 9, days: 1 },
  { title: 'Sample lecture', inDays: 14, hours: ['17:00', '18:00'] },
  { title: 'Sample vinobraní', inDays: 23, days: 2 },
  { title: 'Sample exhibition', inDays: 40, days: 10 },
];

export async function addEventsSamples({ db, now }: ServerContext): Promise<void> {
  const venues = await db
    .select()
    .from(monuments)
    .where(eq(monuments.retired, false))
    .orderBy(desc(eq(monuments.id, 'Q266698')), desc(monuments.notable), monuments.id)
    .limit(SAMPLES.length);
  const rows = SAMPLES.map(({ title, inDays, hours, days = 1 }, index) => {
    const day = addDays(pragueDay(now()), inDays);
    const startsAt = fromPragueClock(day, hours?.[0]);
    const endsAt = hours ? fromPragueClock(day, hours[1]) : endOfDay(addDays(day, days - 1));
    const timing = hours ? 'exact' : 'allDay';
    return eventRow(
      { title, description: DESCRIPTION, startsAt, endsAt, timing },
      venues[index]!,
      'samples',
      CREDIT,
    );
  });
  await db.insert(events).values(rows).onConflictDoNothing();
}
