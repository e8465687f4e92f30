export const isDiskFull = (error: unknown): boolean =>
  /disk is full|SQLITE_FULL|ENOSPC|quota/i.test(String(error));
