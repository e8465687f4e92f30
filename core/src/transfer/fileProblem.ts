import { MEGABYTE } from './limits';

export type FileProblemKind =
  | 'empty'
  | 'unknownKind'
  | 'oldWorkbook'
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyFiles'
  | 'unpacksHugely'
  | 'unclosedQuote'
  | 'damagedZip'
  | 'damagedEntry'
  | 'damagedWorkbook'
  | 'damagedGpx'
  | 'badPosition'
  | 'badTime'
  | 'archiveAmongOthers'
  | 'archiveTooLarge'
  | 'newerArchive'
  | 'badVisit'
  | 'badList';

export interface ProblemDetails {
  file?: string;
  /** A sheet's row, a GPX file's line, or the place of a visit or list in an archive. It counts from 1. */
  row?: number;
  value?: string;
  limit?: number;
}

/** What is wrong with a file that the user chose. The app has a sentence for each kind. */
export class FileProblem extends Error {
  constructor(
    readonly kind: FileProblemKind,
    readonly details: ProblemDetails = {},
  ) {
    super(`The file cannot be read: ${kind}`);
  }
}

export function checkSize(bytes: number, mostBytes: number): void {
  if (bytes > mostBytes) throw new FileProblem('tooLarge', { limit: mostBytes / MEGABYTE });
}
