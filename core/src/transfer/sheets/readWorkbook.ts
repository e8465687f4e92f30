import sheetJs, { type CellObject, type WorkBook } from '@e965/xlsx/dist/xlsx.mini.min.js';
import { zipSync } from 'fflate';
import type { Bytes } from '../byteSource';
import { FileProblem } from '../fileProblem';
import { TRANSFER_LIMITS } from '../limits';
import { unpackedSize, type ZipEntry } from '../zipReader';
import { MOST_COLUMNS, type Table, tableOf } from './table';

/** Excel stores a typed "červen 2005" as 1 June, and only the cell's format tells that no day was meant. */
function isoFormatLike(format: string): string {
  const codes = format.replace(/\[[^\]]*\]|"[^"]*"|\\./g, '').toLowerCase();
  if (codes.includes('d')) return codes.includes('h') ? 'yyyy-mm-dd hh:mm' : 'yyyy-mm-dd';
  if (codes.includes('y')) return codes.includes('m') ? 'yyyy-mm' : 'yyyy';
  return 'hh:mm';
}

function textOf(cell: CellObject | undefined, date1904: boolean | undefined): string {
  if (cell?.v === undefined || cell.t === 'e') return '';
  const isDate = typeof cell.v === 'number' && sheetJs.SSF.is_date(cell.z ?? '');
  // "1998" typed into a column of dates is shown as a day of 1905, and still means the year.
  if (!isDate || /^(19|20)\d\d$/.test(String(cell.v))) return String(cell.v);
  return sheetJs.SSF.format(isoFormatLike(String(cell.z)), cell.v, { date1904 });
}

function parse(parts: Record<string, Bytes>): WorkBook {
  try {
    // Packed again without compression, so that the library unpacks nothing whose size is unchecked.
    const options = { dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false };
    return sheetJs.read(zipSync(parts, { level: 0 }), options);
  } catch {
    throw new FileProblem('damagedWorkbook');
  }
}

export const isWorkbook = (entries: readonly ZipEntry[]): boolean =>
  entries.some(({ path }) => path === 'xl/workbook.xml');

/** The visible sheets of an .xlsx file, with dates as ISO text. */
export async function readWorkbook(entries: readonly ZipEntry[]): Promise<{ name: string; table: Table }[]> {
  const needed = entries.filter(({ path }) => /\.(xml|rels)$/.test(path));
  // The library parses in one go, which nothing can cancel.
  if (unpackedSize(needed) > TRANSFER_LIMITS.sheetBytes) throw new FileProblem('unpacksHugely');
  const parts: Record<string, Bytes> = {};
  for (const entry of needed) parts[entry.path] = await entry.read();

  const { SheetNames, Sheets, Workbook } = parse(parts);
  return SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden).map((name) => {
    const sheet = Sheets[name];
    if (!sheet) throw new FileProblem('damagedWorkbook');
    const rows: CellObject[][] = sheet['!data'] ?? [];
    const textsOf = (row: CellObject[]): string[] =>
      Array.from(row.slice(0, MOST_COLUMNS), (cell) => textOf(cell, Workbook?.WBProps?.date1904));
    return { name, table: tableOf(rows.map(textsOf)) };
  });
}
