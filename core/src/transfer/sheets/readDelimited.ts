import Papa from 'papaparse';
import { FileProblem } from '../fileProblem';
import { TRANSFER_LIMITS } from '../limits';
import { type Table, tableOf } from './table';

/** The likeliest first: a comma also turns up inside names, dates and notes. */
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_CHARACTERS = 20_000;
/** With the empty ones, of which Excel can write a whole sheet's worth. */
const MOST_LINES = 1_100_000;

/** Papa's own guess fails on a narrow table below a title. Undefined for plain lines, such as "Kost 1998". */
function separatorOf(text: string): string | undefined {
  const unquoted = text.slice(0, SAMPLE_CHARACTERS).replace(/"[^"]*"/g, '_');
  const lines = unquoted.split('\n').filter((line) => line.trim());
  const counts = SEPARATORS.map((separator) => lines.filter((line) => line.includes(separator)).length);
  const enough = Math.max(1, 0.8 * Math.max(...counts));
  return SEPARATORS[counts.findIndex((count) => count >= enough)];
}

/** CSV with any separator, or pasted lines. */
export function readDelimited(written: string): Table {
  const text = written.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/i, '');
  if (text.split('\n', MOST_LINES + 1).length > MOST_LINES)
    throw new FileProblem('tooManyRows', { limit: TRANSFER_LIMITS.rows });
  const delimiter = separatorOf(text);
  if (!delimiter) return tableOf(text.split('\n').map((line) => [line]));
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // From such a quote on, the rows would all be taken for one cell.
  const [quote] = errors;
  if (quote) throw new FileProblem('unclosedQuote', { row: (quote.row ?? 0) + 1 });
  return tableOf(data);
}
