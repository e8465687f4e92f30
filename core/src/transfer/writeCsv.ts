import { utf16fromStringLoose } from '@exodus/bytes/utf16.js';
import Papa from 'papaparse';
import type { Bytes } from './byteSource';

/** Papa's own pattern misses a cell of several lines. */
const FORMULA = /^[=+\-@\t\r]/;

/**
 * Czech Excel splits a CSV at semicolons and English Excel at commas, and a `sep=` line makes both forget UTF-8.
 * UTF-16 with tabs is the one form that both open in columns, with accents intact.
 */
export function writeCsv(rows: string[][]): Bytes {
  const text = Papa.unparse(rows, { delimiter: '\t', escapeFormulae: FORMULA });
  return utf16fromStringLoose(`\ufeff${text}\r\n`, 'uint8-le');
}
