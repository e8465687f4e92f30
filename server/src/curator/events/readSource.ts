import type { Credit } from '@castles/core/models/credit';
import type { EventRow } from '../../db/schema/events';
import { eventRow, type Venue } from '../../features/events/eventRow';
import { oneLine } from '../catalogue/names';
import type { Report } from '../frame/report';
import { SourceError } from '../frame/sourceError';
import type { SourceFile } from '../frame/sourceFile';
import { type Horizon, type Listing, ListingError } from './listing';
import { isCalendar, readCalendar } from './readCalendar';
import { readOfn } from './readOfn';
import { readSheet } from './readSheet';
import type { EventSource } from './sources';
import type { Venues } from './venues';

const LIMITS = { sourceCharacters: 20_000_000, events: 50_000, title: 200, description: 5000 };

export interface ImportRun {
  venues: Venues;
  horizon: Horizon;
  report: Report;
}

export interface SourceContent {
  rows: EventRow[];
  /** How many events it names, the cancelled and the past ones included. A series counts once. */
  namedCount: number;
}

function cut(text: string, longest: number): string {
  return text.length > longest ? `${oneLineEach(text.slice(0, longest - 1))}…` : text;
}

const oneLineEach = (text: string): string => text.split('\n').map(oneLine).join('\n').trim();

function venuesOf({ places }: Listing, venues: Venues): Venue[] {
  const found = places.flatMap((place) => venues.at(place) ?? []);
  if (found.length === 0) throw new ListingError('it is at no monument');
  return found;
}

function rowsOf(listing: Listing, at: Venue[], origin: string, credit: Credit): EventRow[] {
  const title = cut(oneLine(listing.title), LIMITS.title);
  if (!title) throw new ListingError('it has no title');
  const description = cut(oneLineEach(listing.description), LIMITS.description);
  const sourceUrl =
    listing.url && /^https?:\/\/[^\s\p{Cc}]+$/iu.test(listing.url) ? listing.url : credit.sourceUrl;
  return at.flatMap((venue) =>
    listing.spans.map((span) =>
      eventRow({ title, description, ...span }, venue, origin, { ...credit, sourceUrl }),
    ),
  );
}

function ownVenueOf({ origin, monument }: EventSource, venues: Venues): Venue[] | undefined {
  try {
    return monument ? [venues.named(monument)] : undefined;
  } catch (error) {
    throw error instanceof ListingError ? new SourceError(`${origin}: ${error.message}`) : error;
  }
}

/** Reads a source in whichever of the three formats it has. Throws SourceError if none of it can be trusted. */
export function readSource(
  file: SourceFile,
  source: EventSource,
  credit: Credit,
  run: ImportRun,
): SourceContent {
  const { venues, horizon, report } = run;
  const text = file.text();
  if (text.length > LIMITS.sourceCharacters)
    throw new SourceError(`${file.name} is larger than the limit of 20 MB`);

  let droppedCount = 0;
  function orDrop<Result>(at: string, read: () => Result): Result[] {
    try {
      return [read()];
    } catch (error) {
      if (!(error instanceof ListingError)) throw error;
      report.note('Dropped', oneLine(`${at}: ${error.message}`));
      droppedCount++;
      return [];
    }
  }

  function readListings(): Listing[] {
    if (isCalendar(text) || /\.(ics|ical)$/i.test(file.name)) return readCalendar(file, { horizon, orDrop });
    if (/^\s*[[{]/.test(text) || /\.json(ld)?$/i.test(file.name)) return readOfn(file, { horizon, orDrop });
    return readSheet(file, venues, (heading) =>
      report.note('Unknown column', oneLine(`${file.name}: ${heading}`)),
    );
  }

  const ownVenue = ownVenueOf(source, venues);
  const rows: EventRow[] = [];
  const listings = readListings();
  const namedCount = listings.length + droppedCount;
  for (const listing of listings) {
    const spans = listing.spans.filter(({ endsAt }) => endsAt > horizon.from);
    const at = `${listing.at} (${cut(oneLine(listing.title), 60)})`;
    if (spans.length === 0) report.note('Left out: not upcoming', at);
    else {
      const read = (): EventRow[] =>
        rowsOf({ ...listing, spans }, ownVenue ?? venuesOf(listing, venues), source.origin, credit);
      for (const row of orDrop(at, read).flat()) rows.push(row);
    }
    if (rows.length > LIMITS.events)
      throw new SourceError(`${file.name} gives more than ${LIMITS.events} events`);
  }
  return { rows, namedCount };
}
