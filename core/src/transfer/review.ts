import { type Catalogue, placeIdOf } from '../catalogue';
import type { Monument } from '../models/monument';
import { periodOf, type VisitDate } from '../visitDate';
import type { HeldDiary } from './archive/planRestore';
import { type Finding, isBadDate } from './finding';
import type { WrittenDate } from './writtenDate';

/** A finding with what the user has decided about it. */
export interface Decided extends Finding {
  /** Undefined until the user ticks or unticks it. */
  isWanted?: boolean;
}

/**
 * `similar`: the diary has the place within or around that time, such as in "1998" beside "4 July 1998".
 * `lacksPhotos`: the diary has this visit, but without any photo.
 */
export type Standing =
  'new' | 'similar' | 'lacksPhotos' | 'inDiary' | 'needsDate' | 'needsChoice' | 'notFound';

export interface ReviewRow {
  index: number;
  finding: Decided;
  standing: Standing;
  /** The diary's visit that it is similar to, or has photos for. */
  visit?: IndexedVisit;
  isTicked: boolean;
}

/** With a `visitId`, only its photos are added, to that visit. */
export type ReadyFinding = Finding & { monument: Monument; date: WrittenDate; visitId?: string };

interface IndexedVisit extends VisitDate {
  id: string;
  /** Its day, month or year. */
  period: string;
  hasPhotos: boolean;
}

/** The visits of each place. */
export type DiaryIndex = ReadonlyMap<string, readonly IndexedVisit[]>;

export function indexDiary({ visits, photoIdsByVisit }: HeldDiary, catalogue: Catalogue): DiaryIndex {
  const index = new Map<string, IndexedVisit[]>();
  for (const visit of visits) {
    const { id, visitedAt, datePrecision } = visit;
    const indexed = {
      id,
      visitedAt,
      datePrecision,
      period: periodOf(visit),
      hasPhotos: photoIdsByVisit.has(id),
    };
    const placeId = placeIdOf(catalogue, visit.monumentId);
    if (!index.get(placeId)?.push(indexed)) index.set(placeId, [indexed]);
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
      if (same.hasPhotos || !finding.photos) return unticked('inDiary');
      return { index, finding, standing: 'lacksPhotos', visit: same, isTicked: isWanted ?? true };
    }
    const visit = visits.find((other) => other.period.startsWith(period) || period.startsWith(other.period));
    return { index, finding, standing: visit ? 'similar' : 'new', visit, isTicked: isWanted ?? !visit };
  });
}

export function tickedIn(rows: readonly ReviewRow[]): ReadyFinding[] {
  return rows.flatMap(({ finding, standing, visit, isTicked }) => {
    if (!isTicked) return [];
    return (standing === 'lacksPhotos' ? { ...finding, visitId: visit?.id } : finding) as ReadyFinding;
  });
}
