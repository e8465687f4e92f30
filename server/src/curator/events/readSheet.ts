import { addDays } from '@castles/core/calendar';
import { fromPragueClock } from '@castles/core/pragueTime';
import { webAddressCell } from '../frame/cells';
import type { SourceFile } from '../frame/sourceFile';
import {
  column,
  isSpreadsheetOf,
  optionalColumn,
  readSpreadsheet,
  refuseProblems,
  type ValuesOf,
} from '../frame/spreadsheet';
import { momentCell, timeCell } from './dateCells';
import { type Listing, ListingError, type Moment, type Span, spanOf } from './listing';
import type { Venues } from './venues';

const COLUMNS = {
  title: column(['title', 'název', 'název akce', 'akce']),
  monument: column(['monument', 'monument_id', 'památka']),
  start: column(['start', 'date', 'starts_at', 'začátek', 'datum', 'datum od', 'od'], momentCell),
  startTime: optionalColumn(['start_time', 'time', 'čas', 'čas od'], timeCell),
  end: optionalColumn(['end', 'ends_at', 'konec', 'datum do', 'do'], momentCell),
  endTime: optionalColumn(['end_time', 'čas do'], timeCell),
  municipality: optionalColumn(['municipality', 'obec']),
  description: optionalColumn(['description', 'popis']),
  url: optionalColumn(['url', 'odkaz'], webAddressCell),
};

export const isEventSheet = (file: SourceFile): boolean => isSpreadsheetOf(file, COLUMNS);

function withTime(moment: Moment, time: string | undefined): Moment {
  if (time) return { day: moment.day, instant: fromPragueClock(moment.day, time) };
  // A spreadsheet writes 0:00 after a date that was typed without a time.
  return moment.instant?.getTime() === fromPragueClock(moment.day).getTime() ? { day: moment.day } : moment;
}

function spanOfRow({ start, startTime, end, endTime }: ValuesOf<typeof COLUMNS>): Span {
  const first = withTime(start, startTime);
  if (end || !endTime) {
    const isTimed = first.instant && !endTime && end?.instant;
    return spanOf(first, isTimed ? end : end && withTime(end, endTime));
  }
  const endsNextDay = first.instant && fromPragueClock(first.day, endTime) < first.instant;
  return spanOf(first, withTime({ day: addDays(first.day, endsNextDay ? 1 : 0) }, endTime));
}

/** A curator can mend a sheet, so one wrong row refuses all of it rather than take an event away. */
export function readSheet(
  file: SourceFile,
  venues: Venues,
  onUnknownColumn: (heading: string) => void,
): Listing[] {
  const { rows, problems, unknownHeadings } = readSpreadsheet(file, COLUMNS);
  unknownHeadings.forEach(onUnknownColumn);
  const listings = rows.flatMap(({ at, values }): Listing[] => {
    const { title, monument, municipality, description = '', url } = values;
    try {
      const venue = venues.named([monument, municipality].filter(Boolean).join(', '));
      return [{ at, title, description, url, places: [{ text: venue.id }], spans: [spanOfRow(values)] }];
    } catch (error) {
      if (!(error instanceof ListingError)) throw error;
      problems.push(`${at}: ${error.message}`);
      return [];
    }
  });
  refuseProblems(problems);
  return listings;
}
