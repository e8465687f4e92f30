import type { Language } from '@castles/core/models/primitives';
import { type Instant, pragueClock } from '@castles/core/pragueTime';
import type { VisitDate } from '@castles/core/visitDate';
import 'dayjs/locale/cs';

/** Dates and times are Prague's, whatever the phone's zone. */
export interface Formats {
  language: Language;
  number(value: number): string;
  distance(metres: number): string;
  date(instant: Instant): string;
  time(instant: Instant): string;
  dateTime(instant: Instant): string;
  month(instant: Instant): string;
  /** "3rd", or "3." in Czech. */
  ordinal(value: number): string;
  /** As much as is known: "10 Jun 2005, 14:30", "10 Jun 2005", "June 2005" or "1998". */
  visitDate(visit: VisitDate): string;
  /** The same without the hour. */
  visitDay(visit: VisitDate): string;
  /** The same in full words: "Friday 10 June 2005". */
  visitDayInWords(visit: VisitDate): string;
}

interface Habits {
  date: string;
  dateInWords: string;
  ordinalEnding: (value: number) => string;
}

const capitalised = (text: string): string => text.replace(/^./, (first) => first.toUpperCase());

function formatsFor(language: Language, { date, dateInWords, ordinalEnding }: Habits): Formats {
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const shown = (pattern: string) => (instant: Instant) =>
    capitalised(pragueClock(instant).locale(language).format(pattern));
  const month = 'MMMM YYYY';
  const dateTime = `${date}, H:mm`;
  const byPrecision = (time: string, day: string) => (visit: VisitDate) =>
    shown({ time, day, month, year: 'YYYY' }[visit.datePrecision ?? 'time'])(visit.visitedAt);
  return {
    language,
    number: (value) => numbers.format(value),
    distance(metres) {
      if (Math.round(metres) < 1000) return `${Math.round(metres)}\u00a0m`;
      return `${numbers.format(metres < 20_000 ? metres / 1000 : Math.round(metres / 1000))}\u00a0km`;
    },
    date: shown(date),
    time: shown('H:mm'),
    dateTime: shown(dateTime),
    month: shown(month),
    ordinal: (value) => numbers.format(value) + ordinalEnding(value),
    visitDate: byPrecision(dateTime, date),
    visitDay: byPrecision(date, date),
    visitDayInWords: byPrecision(dateInWords, dateInWords),
  };
}

export const FORMATS: Record<Language, Formats> = {
  en: formatsFor('en', {
    date: 'D\u00a0MMM\u00a0YYYY',
    dateInWords: 'dddd D\u00a0MMMM YYYY',
    ordinalEnding: (value) =>
      (Math.floor(value / 10) % 10 !== 1 && ['st', 'nd', 'rd'][(value % 10) - 1]) || 'th',
  }),
  cs: formatsFor('cs', {
    date: 'D.\u00a0M.\u00a0YYYY',
    dateInWords: 'dddd D.\u00a0M.\u00a0YYYY',
    ordinalEnding: () => '.',
  }),
};
