import { compile } from 'html-to-text';
import ICAL from 'ical.js';
import { SourceError } from '../frame/sourceError';
import type { SourceFile } from '../frame/sourceFile';
import { type Component, defineMissingZones, spansOfEvent, timeOf } from './calendarTimes';
import { type Horizon, type Listing, ListingError, type Reading } from './listing';

const plainText = compile({ wordwrap: false, selectors: [{ selector: 'img', format: 'skip' }] });
/** Web calendars put their editor's markup into DESCRIPTION. */
const MARKUP = /<(br|p|b|i|u|ul|ol|a|div|span|strong|em)(\s[^<>]*)?\/?>/i;

export const isCalendar = (text: string): boolean => /^\s*BEGIN:VCALENDAR/i.test(text);

const textOf = (event: Component | undefined, name: string): string | undefined =>
  event?.getFirstPropertyValue(name)?.toString();

/** Space at a line's end belongs to the text only if the next line continues it. */
function tidyLines(text: string): string {
  const lines = text.trim().split(/\r\n?|\n/);
  return lines
    .map((line, index) => (/^[ \t]+\S/.test(lines[index + 1] ?? '') ? line : line.trimEnd()))
    .join('\n');
}

function eventsIn(file: SourceFile): Component[] {
  if (!isCalendar(file.text())) throw new SourceError(`${file.name} does not start with BEGIN:VCALENDAR`);
  if (file.text().includes('\ufffd')) throw new SourceError(`${file.name} has damaged characters`);
  try {
    const parsed = ICAL.parse(tidyLines(file.text())) as unknown[];
    return (typeof parsed[0] === 'string' ? [parsed] : parsed).flatMap((data) => {
      const calendar = new ICAL.Component(data as unknown[]);
      defineMissingZones(calendar);
      return calendar.getAllSubcomponents('vevent');
    });
  } catch (error) {
    throw new SourceError(`${file.name} is not valid iCalendar: ${(error as Error).message}`);
  }
}

/** `kin` share the event's UID: the series, and the occurrences that were changed one by one. */
function listingOf(event: Component, kin: Component[], at: string, horizon: Horizon): Listing {
  const series = kin.find((each) => !each.hasProperty('recurrence-id'));
  const told = (name: string): string | undefined => textOf(event, name) ?? textOf(series, name);
  const isCancelled = [event, series].some((each) => textOf(each, 'status')?.toUpperCase() === 'CANCELLED');
  if (isCancelled) throw new ListingError('it is cancelled');
  if (/^(private|confidential)$/i.test(told('class') ?? '')) throw new ListingError('it is private');

  const replaced = (event.hasProperty('recurrence-id') ? [] : kin).flatMap(
    (each) => timeOf(each, 'recurrence-id') ?? [],
  );
  const [lat, lon] = told('geo')?.split(',').map(Number) ?? [];
  const description = told('description') ?? '';
  return {
    at,
    title: told('summary') ?? '',
    description: MARKUP.test(description) ? plainText(description) : description,
    url: told('url'),
    places: [{ text: told('location'), position: lat && lon ? { lat, lon } : undefined }],
    spans: spansOfEvent(event, horizon, replaced),
  };
}

export function readCalendar(file: SourceFile, { horizon, orDrop }: Reading): Listing[] {
  const events = eventsIn(file);
  const changed = new Set(
    events.filter((each) => each.hasProperty('recurrence-id')).map((each) => textOf(each, 'uid')),
  );
  const families = new Map([...changed].map((uid) => [uid, [] as Component[]]));
  for (const event of events) families.get(textOf(event, 'uid'))?.push(event);

  return events.flatMap((event, index) => {
    const at = `${file.name}, event ${index + 1}`;
    return orDrop(at, () => {
      try {
        return listingOf(event, families.get(textOf(event, 'uid')) ?? [], at, horizon);
      } catch (error) {
        // ical.js reads a value only when it is asked for, and throws a plain Error at a bad one.
        throw new ListingError((error as Error).message);
      }
    });
  });
}
