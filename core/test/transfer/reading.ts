import { pragueClock } from '../../src/pragueTime';
import { readFiles } from '../../src/transfer/readFiles';
import { hasHour, periodOf } from '../../src/visitDate';
import { context, fileOf } from './samples';

/** "2005-06-10 14:30", "2005-06", or the name of what is wrong with the date. */
export const shortDate = (date) =>
  date.problem ?? (hasHour(date) ? pragueClock(date.visitedAt).format('YYYY-MM-DD HH:mm') : periodOf(date));

/** A finding in one line: "Kost | 1998 | a note". */
export const lineOf = ({ monument, candidates, date, note }) =>
  [monument?.name ?? (candidates.length > 0 ? 'doubtful' : 'not found'), shortDate(date), note]
    .filter(Boolean)
    .join(' | ');

export const read = (content, name = 'file') => readFiles([fileOf(name, content)], context);

export const linesIn = async (content) => (await read(content)).findings.map(lineOf);

export const problemWith = (content) =>
  read(content).then(
    () => 'accepted',
    (error) => (error.kind ? { kind: error.kind, ...error.details } : error),
  );
