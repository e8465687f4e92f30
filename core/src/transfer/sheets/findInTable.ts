import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { NOTE_MAX_CHARACTERS, NOTE_RULE } from '../../models/visit';
import type { Instant } from '../../pragueTime';
import { fitsIn } from '../../text';
import { tidyText } from '../../textRules';
import { findDate, type Finding, type FoundDate } from '../finding';
import type { Progress } from '../progress';
import { dayOrderOf } from '../writtenDate';
import type { PlaceMatcher } from './matchPlace';
import type { Table } from './table';
import { writtenVisitsOf } from './writtenVisits';

const MOST_SHOWN_CHARACTERS = 120;

function noteOf(written: string): Pick<Finding, 'note' | 'isNoteCut'> {
  const note = tidyText(written, NOTE_RULE);
  if (fitsIn(note, NOTE_MAX_CHARACTERS)) return { note };
  const characters = [...splitGraphemes(note.slice(0, NOTE_MAX_CHARACTERS))];
  return { note: `${characters.slice(0, -1).join('')}…`, isNoteCut: true };
}

/** One finding for each date of each row. */
export async function findInTable(
  file: string,
  table: Table,
  matcher: PlaceMatcher,
  now: Instant,
  progress: Progress,
): Promise<Finding[]> {
  const visits = writtenVisitsOf(table, matcher);
  const order = dayOrderOf(visits.flatMap(({ dates }) => dates));
  // Asking for Prague's offset is slow on a phone, and a sheet repeats its dates.
  const knownDates = new Map<string, FoundDate>();
  const findings: Finding[] = [];

  for (const [index, { row, dates, note, ...place }] of visits.entries()) {
    const written = [place.name, ...place.towns].filter(Boolean).join(', ') || note;
    const shared = { file, row, written: written.slice(0, MOST_SHOWN_CHARACTERS), ...noteOf(note) };
    const match = matcher.match(place);
    for (const text of dates.length > 0 ? new Set(dates) : ['']) {
      const date = knownDates.get(text) ?? findDate(text.slice(0, MOST_SHOWN_CHARACTERS), now, order);
      knownDates.set(text, date);
      findings.push({ ...shared, ...match, date });
    }
    await progress(index / visits.length);
  }
  return findings;
}
