import type { Catalogue } from '@castles/core/catalogue';
import { type Monument, MONUMENT_TYPES, REGIONS } from '@castles/core/models/monument';
import { pragueClock } from '@castles/core/pragueTime';
import type { Sql } from '@/services/database/sqlDatabase';
import type { Owner } from '@/data/session/owner';
import type { PlaceTally } from '@/data/visits/diary/diaryStore';
import type { Statistics, Tally, YearTally } from '../types';

export async function readVisitsByYear(db: Sql, owner: Owner): Promise<YearTally[]> {
  // Only in the last two hours of a UTC year can Prague be in the next, so each of those is a group of its own.
  const groups = await db.all<{ sample: string; visits: number }>(
    `SELECT min(visited_at) AS sample, count(*) AS visits FROM visits WHERE owner = ? AND deleted = 0
     GROUP BY substr(visited_at, 1, CASE WHEN substr(visited_at, 6) >= '12-31T22' THEN 13 ELSE 4 END)`,
    owner,
  );
  const years = new Map<number, number>();
  for (const { sample, visits } of groups) {
    const year = pragueClock(sample).year();
    years.set(year, (years.get(year) ?? 0) + visits);
  }
  return [...years].map(([year, visits]) => ({ year, visits })).sort((a, b) => b.year - a.year);
}

const noVisits = (): Tally => ({ visits: 0, visited: 0, monuments: 0 });

function talliesFor<Key extends string>(keys: readonly Key[]): Record<Key, Tally> {
  return Object.fromEntries(keys.map((key) => [key, noVisits()])) as Record<Key, Tally>;
}

/** Visits to a retired monument still count as visits, but a share is of today's catalogue. */
export function statisticsOf(
  places: readonly PlaceTally[],
  byYear: YearTally[],
  catalogue: Catalogue,
): Statistics {
  const [whole, byType, byRegion] = [noVisits(), talliesFor(MONUMENT_TYPES), talliesFor(REGIONS)];
  const talliesOf = ({ type, region }: Monument): Tally[] => [whole, byType[type], byRegion[region]];

  const visitedIds = new Set<string>();
  for (const [monumentId, visits] of places) {
    const monument = catalogue.byId(monumentId);
    if (monument) visitedIds.add(monument.id);
    for (const tally of monument ? talliesOf(monument) : [whole]) tally.visits += visits;
  }
  for (const monument of catalogue.monuments) {
    for (const tally of talliesOf(monument)) {
      tally.monuments += 1;
      if (visitedIds.has(monument.id)) tally.visited += 1;
    }
  }
  return { whole, byType, byRegion, byYear };
}

/** In percent. It is 100 only for all, and 0 only for none. */
export function shareOf({ visited, monuments }: Tally): number {
  return visited === 0
    ? 0
    : Math.min(visited < monuments ? 99.9 : 100, Math.max(0.1, (100 * visited) / monuments));
}

export interface VisitRange {
  from: number;
  to: number;
}

/** Up to `count` ranges of one width that cover 1 to `most` visits. */
export function visitRanges(most: number, count: number): VisitRange[] {
  const width = Math.max(1, Math.ceil(most / count));
  return Array.from({ length: Math.ceil(most / width) }, (_, step) => ({
    from: step * width + 1,
    to: Math.min(most, (step + 1) * width),
  }));
}
