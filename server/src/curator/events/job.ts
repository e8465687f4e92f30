import { DAY_MS } from '@castles/core/durations';
import { monuments } from '../../db/schema/catalogue';
import { type EventRow, events } from '../../db/schema/events';
import { OperatorError } from '../../operatorError';
import type { Job, JobContext } from '../frame/job';
import { HOW_TO_STATE_A_LICENCE } from '../frame/sourceFolder';
import { refuseLostEvents } from './losses';
import { readSource } from './readSource';
import { saveEvents } from './save';
import { eventFilesIn, feedSources, fileSources, isFeed } from './sources';
import { Venues } from './venues';

const KEPT_DAYS_AFTER_END = 31;
const REPEATED_DAYS_AHEAD = 366;

async function forget({ db, write, report }: JobContext, origin: string): Promise<void> {
  const known = (await db.selectDistinct({ origin: events.origin }).from(events)).map((row) => row.origin);
  if (!known.includes(origin)) {
    throw new OperatorError(
      `No events came from "${origin}". The sources are: ${known.join(', ') || 'none'}`,
    );
  }
  await write((tx) => saveEvents(tx, [], (row) => row.origin === origin, report));
}

async function refresh(context: JobContext): Promise<void> {
  const { db, now, folder, report } = context;
  const venues = new Venues(await db.select().from(monuments).orderBy(monuments.id));
  const daysOn = (days: number): Date => new Date(now().getTime() + days * DAY_MS);
  const horizon = { from: daysOn(-KEPT_DAYS_AFTER_END), until: daysOn(REPEATED_DAYS_AHEAD) };
  const feeds = folder ? undefined : feedSources(context);
  if (!folder && !feeds) report.note('Skipped', 'Feeds: EVENT_FEEDS names no list of them');

  const fresh: EventRow[][] = [];
  const read = new Set<string>();
  for (const source of folder ? fileSources(folder, (id) => Boolean(venues.withId(id))) : (feeds ?? [])) {
    const { origin, credit } = source;
    if (!credit) {
      report.note(
        'Dropped: no licence',
        `${origin}: ${folder ? HOW_TO_STATE_A_LICENCE : 'fill in its licence column'}`,
      );
      continue;
    }
    context.progress(origin);
    const rows = await report.attempt(origin, async () => {
      const content = await source.read((file) =>
        readSource(file, source, credit, { venues, horizon, report }),
      );
      await refuseLostEvents(context, origin, content.namedCount);
      return content.rows;
    });
    if (!rows) continue;
    fresh.push(rows);
    read.add(origin);
  }

  const licensedFeeds = feeds && new Set(feeds.filter(({ credit }) => credit).map(({ origin }) => origin));
  const isSuperseded = ({ origin, endsAt }: EventRow): boolean =>
    read.has(origin) || endsAt <= horizon.from || (isFeed(origin) && licensedFeeds?.has(origin) === false);
  await context.write((tx) => saveEvents(tx, fresh.flat(), isSuperseded, report));
}

export const eventsJob: Job = {
  name: 'events',
  usage: {
    events: 'Import events from the feeds that EVENT_FEEDS lists, or from iCalendar, OFN and CSV files',
    'events --accept-losses': 'The same, even if a source has lost most of its upcoming events',
    'events --forget SOURCE': 'Remove the events that came from one file or feed',
  },
  options: { forget: { type: 'string' }, 'accept-losses': { type: 'boolean' } },
  findsFilesIn: (folder) => eventFilesIn(folder).length > 0,
  run(context) {
    const origin = context.options.forget;
    return typeof origin === 'string' ? forget(context, origin) : refresh(context);
  },
};
