import { isDateLike } from '../writtenDate';
import { isTypeName, type WrittenPlace } from './matchPlace';

/** What a row says, still as text. */
export interface WrittenVisit extends WrittenPlace {
  /** One for each visit to the place. */
  dates: string[];
  note: string;
}

const MOST_DATE_WORDS = 7;
const MOST_WORDS_BEFORE_DATE = 25;
const BREAK = /\s[-–—]\s|[;|\t]|[,:]\s/;
const LIST_MARK = /^(?:[-–—•*·]|\d{1,4}[.)])\s*(?=\p{L})/u;

const trimmed = (part: string): string => part.trim().replace(/^[\s,;:–—-]+|[\s,;:(–—-]{1,20}$/g, '');

/** Cuts the first date out of a text, taking as many words as still make a date. */
function cutAtDate(text: string): [before: string, date: string, after: string] | undefined {
  const words = text.replace(/(\p{L})[-–/](?=\d{4})/u, '$1 ').match(/[^\s,;|]+[\s,;|]*/g) ?? [];
  const joined = (from: number, to?: number): string => words.slice(from, to).join('');
  for (let from = 0; from < Math.min(words.length, MOST_WORDS_BEFORE_DATE); from++) {
    for (let to = Math.min(words.length, from + MOST_DATE_WORDS); to > from; to--) {
      const endsLikeDate = /\d|^[ap]m\b/i.test(words[to - 1] ?? '');
      const date = trimmed(joined(from, to).replace(/[()|]/g, ''));
      if (endsLikeDate && isDateLike(date)) return [joined(0, from), date, joined(to)];
    }
  }
  return undefined;
}

/** "1998, 2005 a 2011" is three visits, and "June 10, 2005" is one. */
export function datesIn(cell: string): string[] {
  const parts = cell.split(/[,;+\n]|\s(?:a|and)\s/).map(trimmed);
  return parts.length > 1 && parts.every(isDateLike) ? parts : [cell];
}

/** What stands beside a name and a date: a type, towns, and the rest as the note. */
export function sortRemarks(
  remarks: readonly string[],
  isTown: (text: string) => boolean,
): Pick<WrittenVisit, 'type' | 'towns' | 'note'> {
  const type = remarks.find(isTypeName);
  const note = remarks.filter((remark) => remark !== type && !isTown(remark)).join(', ');
  return { type, towns: remarks.filter(isTown), note };
}

/** Reads a line that is no table's row: "3. Kost (1998) - s dětmi", "10. 6. 2005 hrad Loket". */
export function readFreeLine(line: string, isTown: (text: string) => boolean): WrittenVisit {
  const unmarked = line.replace(LIST_MARK, '');
  // "10. června 2005" starts like a numbered line.
  const [before, date, after] = cutAtDate(line) ?? [unmarked, '', ''];
  const parts = [before.replace(LIST_MARK, ''), after].flatMap((text) => text.split(BREAK)).map(trimmed);
  const texts = parts.filter((part) => /[^\s\p{P}]/u.test(part) && !isDateLike(part));
  const nameAt = Math.max(
    0,
    texts.findIndex((text) => /\p{L}/u.test(text)),
  );
  return {
    name: texts[nameAt] ?? '',
    dates: date ? [date, ...parts.filter(isDateLike)] : [],
    ...sortRemarks(texts.slice(nameAt + 1), isTown),
  };
}
