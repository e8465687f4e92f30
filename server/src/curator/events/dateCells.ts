import { fromPragueClock } from '@castles/core/pragueTime';
import { fold } from '@castles/core/text';
import { MONTH_OF_WORD } from '@castles/core/transfer/dateWords';
import { CellError, type CellReader } from '../frame/cells';
import { type Moment, momentAt } from './listing';

const SPELLINGS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})(?!\d)/,
  /^(?<day>\d{1,2})\. ?(?<month>\d{1,2})\. ?(?<year>\d{4}|\d\d)(?!\d)/,
  /^(?<day>\d{1,2})\.?[ -]?(?<month>\p{L}{3,})\.?[ -](?<year>\d{4}|\d\d)(?!\d)/u,
  /^(?<month>\p{L}{3,})\.? (?<day>\d{1,2}),? (?<year>\d{4})/u,
  /^(?<day>\d{1,2})(?<eitherWay>[/-])(?<month>\d{1,2})[/-](?<year>\d{4}|\d\d)(?!\d)/,
];

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** As HH:mm. */
export const timeCell: CellReader<string> = (text) => {
  const parts = /^(\d{1,2})(?:[:.,](\d\d)(?::\d\d(?:\.\d+)?)?)?\s*(?:([ap])\.?m\.?|h|hod\.?|hodin)?$/i.exec(
    text,
  );
  const half = parts?.[3]?.toLowerCase();
  const minute = Number(parts?.[2] ?? 0);
  const hour = half ? (Number(parts?.[1]) % 12) + (half === 'p' ? 12 : 0) : Number(parts?.[1]);
  if (!(minute < 60 && hour * 60 + minute <= 24 * 60)) throw new CellError('is not a time such as 18:30');
  return `${twoDigits(hour)}:${twoDigits(minute)}`;
};

function dayOf(parts: Record<string, string | undefined>): string {
  const year = Number(parts.year) + (parts.year?.length === 2 ? 2000 : 0);
  let day = Number(parts.day);
  let month = Number(parts.month) || (MONTH_OF_WORD.get(fold(parts.month ?? '')) ?? 0);
  if (parts.eitherWay && day <= 12 && month <= 12 && day !== month) {
    throw new CellError(
      `could have the day or the month first; write it as ${day}. ${month}. ${year} or ${month}. ${day}. ${year}`,
    );
  }
  if (parts.eitherWay && month > 12) [day, month] = [month, day];
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCMonth() !== month - 1 || year < 2000 || year > 2099) {
    throw new CellError('is no day between the years 2000 and 2099');
  }
  return date.toISOString().slice(0, 10);
}

/** A date, with or without a time. That is Prague's unless it ends in a zone. */
export const momentCell: CellReader<Moment> = (cell) => {
  const text = cell.replace(/\s+/g, ' ');
  const match = SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean);
  if (!match?.groups) throw new CellError('is not a date such as 10. 6. 2027');
  const day = dayOf(match.groups);
  const rest = text.slice(match[0].length).replace(/^[T, ]+(v |od )?/, '');
  if (!rest) return { day };
  const [, clock = rest, zone] =
    /^(.*:\d\d:\d\d(?:\.\d+)?|\d\d:\d\d(?=[Z+])) ?(Z|[+-](?:0\d|1[0-4]):?[0-5]\d)$/.exec(rest) ?? [];
  const time = timeCell(clock);
  return zone ? momentAt(new Date(`${day}T${time}${zone}`)) : { day, instant: fromPragueClock(day, time) };
};
