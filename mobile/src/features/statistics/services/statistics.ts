import type { Catalogue } from '@castles/core/catalogue';
import { type Monument, MONUMENT_TYPES, REGIONS } from '@castles/core/models/monument';
import type { PlaceTally } from '@/data/visits/diary/types';
import type { Statistics, Tally } from '../types';

const noVisits = (): Tally => ({ visits: 0, visited: 0, monuments: 0 });

function talliesFor<Key extends string>(keys: readonly Key[]): Record<Key, Tally> {
  return Object.fromEntries(keys.map((key) => [key, noVisits()])) as Record<Key, Tally>;
}

/** Visits to a retired monument still count as visits, but a share is of today's catalogue. */
export function statisticsOf(places: readonly PlaceTally[], catalogue: Catalogue): Statistics {
  const [whole, notable] = [noVisits(), noVisits()];
  const [byType, byRegion] = [talliesFor(MONUMENT_TYPES), talliesFor(REGIONS)];
  const talliesOf = (monument: Monument): Tally[] => [
    whole,
    byType[monument.type],
    byRegion[monument.region],
    ...(monument.notable ? [notable] : []),
  ];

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
  return { whole, notable, byType, byRegion };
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
