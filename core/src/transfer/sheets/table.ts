import { FileProblem } from '../fileProblem';
import { TRANSFER_LIMITS } from '../limits';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

/** The rows of a sheet that hold anything. */
export type Table = TableRow[];

export const MOST_COLUMNS = 50;
/** Well above the longest note. */
const MOST_CELL_LENGTH = 10_000;

export function tableOf(rows: readonly (readonly string[])[]): Table {
  const table: Table = [];
  rows.forEach((written, index) => {
    const cells = written.slice(0, MOST_COLUMNS).map((cell) => cell.trim().slice(0, MOST_CELL_LENGTH));
    if (cells.some(Boolean)) table.push({ number: index + 1, cells });
    if (table.length > TRANSFER_LIMITS.rows)
      throw new FileProblem('tooManyRows', { limit: TRANSFER_LIMITS.rows });
  });
  return table;
}
