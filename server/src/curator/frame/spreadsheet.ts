import { fold } from '@castles/core/text';
import { CsvError, parse } from 'csv-parse/sync';
import { CellError, type CellReader } from './cells';
import { SourceError } from './sourceError';
import type { SourceFile } from './sourceFile';

const DELIMITERS = [',', ';', '\t', '|'];
/** A title and notes may stand above the header. */
const HEADER_WITHIN_ROWS = 30;
const PROBLEMS_SHOWN = 20;
// eslint-disable-next-line no-control-regex
const UNREADABLE = /[\ufffd\u0000]/;
const DAMAGED = 'has damaged characters. Save the original again as "CSV UTF-8".';

interface Column<Value> {
  /** The headings that mean it. Case, diacritics and punctuation do not matter. */
  names: string[];
  isRequired: boolean;
  read: CellReader<Value>;
}
type Columns = Record<string, Column<unknown>>;
export type ValuesOf<C extends Columns> = { [Key in keyof C]: ReturnType<C[Key]['read']> };

export interface SheetRow<C extends Columns> {
  /** Such as "events.csv, row 7", counted as a spreadsheet program does. */
  at: string;
  values: ValuesOf<C>;
}

const asText = <Value>(text: string): Value => text as Value;

/** A column that the header must have, and every row must fill. */
export function column<Value = string>(names: string[], read: CellReader<Value> = asText): Column<Value> {
  return { names, isRequired: true, read };
}

export function optionalColumn<Value = string>(
  names: string[],
  read: CellReader<Value> = asText,
): Column<Value | undefined> {
  return { names, isRequired: false, read };
}

const headingKey = (heading: string): string => fold(heading).replaceAll(' ', '');
const means = ({ names }: Column<unknown>, heading: string): boolean =>
  names.some((name) => headingKey(name) === headingKey(heading));

function splitRows(text: string, delimiter: string, to?: number): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    trim: true,
    relax_column_count: true,
    relax_quotes: true,
    ...(to && { to, skip_records_with_error: true }),
  });
}

/** The header is the row that, under some delimiter, names all required columns and the most of the rest. */
function findHeader(file: SourceFile, columns: Columns): { delimiter: string; index: number } | undefined {
  const wanted = Object.values(columns);
  const start = file.text().slice(0, 64 * 1024);
  let best: { delimiter: string; index: number; named: number } | undefined;
  for (const delimiter of DELIMITERS) {
    splitRows(start, delimiter, HEADER_WITHIN_ROWS).forEach((cells, index) => {
      const named = wanted.filter((each) => cells.some((cell) => means(each, cell)));
      const isComplete = wanted.every((each) => !each.isRequired || named.includes(each));
      if (isComplete && named.length > (best?.named ?? 0)) best = { delimiter, index, named: named.length };
    });
  }
  return best;
}

/** Whether a file has a header with these required columns. */
export function isSpreadsheetOf(file: SourceFile, columns: Columns): boolean {
  return findHeader(file, columns) !== undefined;
}

function readTable(file: SourceFile, columns: Columns): { rows: string[][]; headerIndex: number } {
  const header = findHeader(file, columns);
  if (!header) {
    if (UNREADABLE.test(file.text())) throw new SourceError(`${file.name} ${DAMAGED}`);
    const required = Object.values(columns).flatMap((each) =>
      each.isRequired ? each.names.slice(0, 1) : [],
    );
    throw new SourceError(`${file.name} has no header row with the columns ${required.join(', ')}`);
  }
  try {
    return { rows: splitRows(file.text(), header.delimiter), headerIndex: header.index };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new SourceError(`${file.name}, row ${Number(error.records) + 1}: ${error.message}`);
  }
}

function readCell({ isRequired, read }: Column<unknown>, heading: string, text: string): unknown {
  if (text === '' && isRequired) throw new CellError(`${heading} is empty`);
  if (UNREADABLE.test(text)) throw new CellError(`${heading} ${DAMAGED}`);
  try {
    return text === '' ? undefined : read(text);
  } catch (error) {
    throw error instanceof CellError ? new CellError(`${heading} "${text}" ${error.message}`) : error;
  }
}

/**
 * Reads a CSV file as people save it. A row that cannot be read is left out, and named with its cause in
 * `problems`; a file that cannot be read throws SourceError.
 */
export function readSpreadsheet<C extends Columns>(
  file: SourceFile,
  columns: C,
): { rows: SheetRow<C>[]; problems: string[]; unknownHeadings: string[] } {
  const table = readTable(file, columns);
  const headings = (table.rows[table.headerIndex] ?? []).map((heading) => heading.trim());
  if (UNREADABLE.test(headings.join())) {
    throw new SourceError(`${file.name}, row ${table.headerIndex + 1}: the header ${DAMAGED}`);
  }
  const places = Object.entries(columns).map(([key, each]) => {
    const [index = -1, again] = headings.flatMap((heading, at) => (means(each, heading) ? at : []));
    if (again !== undefined) throw new SourceError(`${file.name} has two columns for ${each.names[0]}`);
    return { key, each, index, heading: headings[index] ?? '' };
  });
  const width = headings.findLastIndex(Boolean) + 1;
  const rows: SheetRow<C>[] = [];
  const problems: string[] = [];
  table.rows.forEach((raw, rowIndex) => {
    const cells = raw.map((cell) => cell.trim());
    if (rowIndex <= table.headerIndex || !cells.some(Boolean)) return;
    if (cells.every((cell, index) => cell === (headings[index] ?? ''))) return;
    const at = `${file.name}, row ${rowIndex + 1}`;
    try {
      if (cells.slice(width).some(Boolean)) {
        throw new CellError('it has more cells than the header; put quotes round a cell with the separator');
      }
      const values: Record<string, unknown> = {};
      for (const { key, each, index, heading } of places) {
        values[key] = readCell(each, heading, (cells[index] ?? '').replace(/\r\n?/g, '\n').normalize());
      }
      rows.push({ at, values: values as ValuesOf<C> });
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      problems.push(`${at}: ${error.message}`);
    }
  });
  const unknownHeadings = headings.filter(
    (heading, at) => heading && !places.some(({ index }) => index === at),
  );
  return { rows, problems, unknownHeadings };
}

/** Throws a SourceError that lists the problems, if there are any. */
export function refuseProblems(problems: string[]): void {
  if (problems.length === 0) return;
  const more = problems.length > PROBLEMS_SHOWN ? [`and ${problems.length - PROBLEMS_SHOWN} more`] : [];
  throw new SourceError([...problems.slice(0, PROBLEMS_SHOWN), ...more].join('\n  '));
}

/** For a file that must be right in every row. */
export function readWholeSpreadsheet<C extends Columns>(file: SourceFile, columns: C): SheetRow<C>[] {
  const { rows, problems } = readSpreadsheet(file, columns);
  refuseProblems(problems);
  return rows;
}
