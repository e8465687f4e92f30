import type { Language } from '@castles/core/models/primitives';
import { type Instant, pragueClock } from '@castles/core/pragueTime';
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
}

function formatsFor(language: Language, datePattern: string): Formats {
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const shown = (pattern: string) => (instant: Instant) =>
    pragueClock(instant).locale(language).format(pattern);
  return {
    language,
    number: (value) => numbers.format(value),
    distance(metres) {
      if (Math.round(metres) < 1000) return `${Math.round(metres)}\u00a0m`;
      return `${numbers.format(metres < 20_000 ? metres / 1000 : Math.round(metres / 1000))}\u00a0km`;
    },
    date: shown(datePattern),
    time: shown('H:mm'),
    dateTime: shown(`${datePattern}, H:mm`),
    month: (instant) => shown('MMMM YYYY')(instant).replace(/^./, (first) => first.toUpperCase()),
  };
}

export const FORMATS: Record<Language, Formats> = {
  en: formatsFor('en', 'D\u00a0MMM\u00a0YYYY'),
  cs: formatsFor('cs', 'D.\u00a0M.\u00a0YYYY'),
};
