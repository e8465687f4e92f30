import { manualDateProblem } from '../manualVisit';
import type { Monument } from '../models/monument';
import type { Instant } from '../pragueTime';
import { periodOf } from '../visitDate';
import { type DayOrder, readWrittenDate, type WrittenDate, type WrittenDateProblem } from './writtenDate';

export interface BadDate {
  problem: WrittenDateProblem | 'missing' | 'future' | 'tooEarly';
  written: string;
}

export type FoundDate = WrittenDate | BadDate;

export const NO_DATE: BadDate = { problem: 'missing', written: '' };

export const isBadDate = (date: FoundDate): date is BadDate => 'problem' in date;

export const isFarBetterKnown = (one: Monument, other: Monument): boolean =>
  one.fame >= Math.max(1.8 * other.fame, other.fame + 15);

export interface PlaceMatch {
  /** Null unless the match is sure. */
  monument: Monument | null;
  /** Best first, with the sure one. */
  candidates: readonly Monument[];
}

/** A visit that a sheet, a track or some photos suggest. */
export interface Finding extends PlaceMatch {
  file: string;
  /** A sheet's row, and the place as it is written there. */
  row?: number;
  written?: string;
  date: FoundDate;
  note?: string;
  /** The note was longer than a visit's may be. */
  isNoteCut?: boolean;
  /** The addresses of the photos to attach. */
  photos?: readonly string[];
}

export const hasDateProblem = ({ date }: Finding, problem: BadDate['problem']): boolean =>
  isBadDate(date) && date.problem === problem;

export interface Found {
  findings: Finding[];
  photosWithoutPosition?: number;
  /** Taken out of every monument's reach. */
  photosElsewhere?: number;
}

/** Two tracks of one day, or a track and its photos, show one visit. A sheet's rows are taken as written. */
export function onceADay(findings: readonly Finding[]): Finding[] {
  const seen = new Set<string>();
  return findings.filter(({ row, monument, date }) => {
    if (row !== undefined || isBadDate(date)) return true;
    const key = `${monument?.id} ${periodOf(date)}`;
    return !seen.has(key) && seen.add(key);
  });
}

/** An imported visit is a manual one, and its date has the same bounds. */
function withinBounds(date: WrittenDate, written: string, now: Instant): FoundDate {
  const problem = manualDateProblem(date.visitedAt, now);
  return problem ? { problem, written } : date;
}

export function findDate(written: string, now: Instant, order?: DayOrder): FoundDate {
  if (!written.trim()) return NO_DATE;
  const date = readWrittenDate(written, now, order);
  return typeof date === 'string' ? { problem: date, written } : withinBounds(date, written, now);
}

export function dateOfInstant(timeMs: number | null, now: Instant): FoundDate {
  if (timeMs === null) return NO_DATE;
  const visitedAt = new Date(timeMs).toISOString();
  return withinBounds({ visitedAt, datePrecision: 'time' }, visitedAt.slice(0, 10), now);
}
