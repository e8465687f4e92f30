import { type Catalogue, placeIdOf } from '../catalogue';
import type { Monument } from '../models/monument';
import { periodOf, type VisitDate } from '../visitDate';
import { type Finding, isBadDate } from './finding';
import type { WrittenDate } from './writtenDate';

/** A finding with what the user has decided about it. */
export interface Decided extends Finding {
  /** Undefined until the user ticks or unticks it. */
  isWanted?: boolean;
}

/** `similar`: the diary has the place within or around that time, such as in "1998" beside "4 July 1998". */
export type Standing = 'new' | 'similar' | 'inDiary' | 'needsDate' | 'needsChoice' | 'notFound';

export interface ReviewRow {
  index: number;
  finding: Decided;
  standing: Standing;
  similarTo?: VisitDate;
  isTicked: boolean;
}

export type ReadyFinding = Finding & { monument: Monument; date: WrittenDate };

/** Each place's visits, with the day, month or year of each. */
export type DiaryIndex = ReadonlyMap<string, readonly (VisitDate & { period: string })[]>;

export function indexDiary(
  visits: readonly (VisitDate & { monumentId: string })[],
  catalogue: Catalogue,
): DiaryIndex {
  const index = new Map<string, (VisitDate & { period: string })[]>();
  for (const { monumentId, visitedAt, datePrecision } of visits) {
    const placeId = placeIdOf(catalogue, monumentId);
    const dated = { visitedAt, datePrecision, period: periodOf({ visitedAt, datePrecision }) };
    if (!index.get(placeId)?.push(dated)) index.set(placeId, [dated]);
  }
  return index;
}

/** The review runs again at every tap, and asking for Prague's day is slow on a phone. */
const knownPeriods = new WeakMap<WrittenDate, string>();

/**
 * Sets findings against the diary. Each visit there accounts for one finding of its place and period, so a second
 * import adds nothing, while a sheet that lists "Kost, 1998" twice gives two visits.
 */
export function review(findings: readonly Decided[], diary: DiaryIndex): ReviewRow[] {
  const accountedFor = new Set<VisitDate>();
  return findings.map((finding, index): ReviewRow => {
    const { monument, candidates, date, isWanted } = finding;
    const unticked = (standing: Standing): ReviewRow => ({ index, finding, standing, isTicked: false });
    if (!monument) return unticked(candidates.length > 0 ? 'needsChoice' : 'notFound');
    if (isBadDate(date)) return unticked('needsDate');

    const visits = diary.get(monument.id) ?? [];
    const period = knownPeriods.get(date) ?? periodOf(date);
    knownPeriods.set(date, period);
    const same = visits.find((visit) => visit.period === period && !accountedFor.has(visit));
    if (same) {
      accountedFor.add(same);
      return unticked('inDiary');
    }
    const similarTo = visits.find(
      (visit) => visit.period.startsWith(period) || period.startsWith(visit.period),
    );
    return {
      index,
      finding,
      standing: similarTo ? 'similar' : 'new',
      similarTo,
      isTicked: isWanted ?? !similarTo,
    };
  });
}

export const tickedIn = (rows: readonly ReviewRow[]): ReadyFinding[] =>
  rows.filter(({ isTicked }) => isTicked).map(({ finding }) => finding as ReadyFinding);
