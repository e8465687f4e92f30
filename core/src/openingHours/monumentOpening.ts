import type { Monument } from '../models/monument';
import type { TripFacts } from '../models/tripFacts';
import type { Opening, OpeningJudge } from './evaluate';

/** `free` is open at any time, having no gate. */
export type MonumentOpening = Opening | { state: 'free' };

/** Hours decide where there are any. A building that costs nothing may still be locked, so only a ruin is `free`. */
export function monumentOpening(
  { type }: Pick<Monument, 'type'>,
  facts: Omit<TripFacts, 'id'> | undefined,
  judge: OpeningJudge,
): MonumentOpening {
  const isFree = type === 'ruin' && facts?.isFreelyAccessible && !facts.openingHours;
  return isFree ? { state: 'free' } : judge(facts?.openingHours);
}
