import { isDateLike } from '../writtenDate';
import { type Columns, findColumns } from './columns';
import { datesIn, readFreeLine, sortRemarks, type WrittenVisit } from './freeLine';
import { findHeader, isHeadingRow } from './headings';
import type { PlaceMatcher } from './matchPlace';
import type { Table } from './table';

/** An export guards a note that Excel would take for a formula with an apostrophe. */
const FORMULA_GUARD = /^'(?=[=+\-@\t\r])/;
const NOT_VISITED = /^(?:ne|zatím ne|no|not yet|n|0|false|nepravda)$/i;
/** A comma has parted this from its year. */
const MONTH_AND_DAY = /\p{L} \d\d?(?:st|nd|rd|th)?$/u;

/** A date whose cell has lost its format shows as Excel's count of days, such as 38513. */
const withoutDayCount = (cell: string): string =>
  /^[1-5]\d{4}$/.test(cell)
    ? new Date(Date.UTC(1899, 11, 30 + Number(cell))).toISOString().slice(0, 10)
    : cell;

function readByColumns(cells: readonly string[], columns: Columns): WrittenVisit {
  const values = (kind: keyof Columns): string[] => columns[kind].flatMap((column) => cells[column] || []);
  const inParts = [...values('day'), ...values('month'), ...values('year')].join(' ');
  const [first, ...others] = (
    values('date').length > 0 ? values('date').map(withoutDayCount) : [inParts]
  ).flatMap(datesIn);
  const timed = [first, ...values('time')].join(' ');
  return {
    id: values('id')[0],
    name: values('name')[0] ?? '',
    type: values('type')[0],
    towns: values('town'),
    dates: first ? [timed.includes(':') && isDateLike(timed) ? timed : first, ...others] : [],
    note: values('note').join('\n').replace(FORMULA_GUARD, ''),
  };
}

/** What each row of a sheet says, however its keeper laid it out. */
export function writtenVisitsOf(table: Table, matcher: PlaceMatcher): (WrittenVisit & { row: number })[] {
  const header = findHeader(table);
  const headerText = header?.row.cells.join();
  const rows = table.filter(
    (row) => row.number > (header?.row.number ?? 0) && row.cells.join() !== headerText && !isHeadingRow(row),
  );
  const columns = findColumns(rows, header, matcher);

  function fitsColumns(cells: readonly string[]): boolean {
    if (cells.filter(Boolean).length === 1) return false;
    if (header) return true;
    const [dateColumn] = columns.date;
    if (dateColumn === undefined || /\d{4}/.test(cells[columns.name[0] ?? 0] ?? '')) return false;
    const date = cells[dateColumn];
    return date === '' || (isDateLike(date ?? '') && !MONTH_AND_DAY.test(cells[dateColumn - 1] ?? ''));
  }

  function read(cells: readonly string[]): WrittenVisit {
    if (!fitsColumns(cells)) return readFreeLine(cells.filter(Boolean).join(', '), matcher.isTown);
    const visit = readByColumns(cells, columns);
    if (header) return visit;
    // Without headings, one row's town may stand where another has its note. A number in front is the row's own.
    const known = [...columns.name, ...columns.date];
    const others = cells.filter((cell, at) => cell && !known.includes(at) && (at > 0 || /\p{L}/u.test(cell)));
    return { ...visit, ...sortRemarks(others, matcher.isTown) };
  }

  // A date on a line of its own holds for the places below it.
  let datesAbove: string[] = [];
  return rows.flatMap(({ number, cells }) => {
    const visit = read(cells);
    // A checklist also holds the places that are still to be seen.
    const ticks = columns.tick.map((column) => cells[column] ?? '');
    const isUnticked = ticks.length > 0 && !ticks.some(Boolean) && visit.dates.length === 0;
    if (isUnticked || [...ticks, ...visit.dates.slice(0, 1)].some((text) => NOT_VISITED.test(text)))
      return [];
    const namesPlace = visit.name || visit.id || visit.towns.length > 0;
    if (namesPlace || visit.note)
      return { ...visit, row: number, dates: visit.dates.length > 0 ? visit.dates : datesAbove };
    if (visit.dates.length > 0) datesAbove = visit.dates;
    return [];
  });
}
