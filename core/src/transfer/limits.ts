export const MEGABYTE = 1024 * 1024;

export const TRANSFER_LIMITS = {
  /** Files chosen at once. */
  files: 2000,
  /** Rows of a sheet, and visits found in one import. */
  rows: 20_000,
  /** Text, or a workbook once it is unpacked. */
  sheetBytes: 10 * MEGABYTE,
  gpxBytes: 100 * MEGABYTE,
  /** An archive's diary.json. */
  unpackedBytes: 50 * MEGABYTE,
  zipEntries: 20_000,
  /** The visits and lists of an archive. */
  archivedRecords: 100_000,
} as const;
