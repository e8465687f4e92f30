import { distanceM, type Position } from '@castles/core/geo';
import type { Fix } from '@castles/core/models/fix';
import { POI_REACH_M } from '@castles/core/models/poi';
import { usePosition } from '@/hooks/usePosition';

/** A little beyond the farthest stop, so that someone who has just got off there counts as close. */
const CLOSE_M = POI_REACH_M.stop + 1000;
const WORST_ACCURACY_M = 150;

/** The user's position, once they are close to the monument and it is good enough to walk by. */
export function useCloseFix(monument: Position): Fix | undefined {
  const { fix } = usePosition();
  if (!fix || fix.accuracyM === null || fix.accuracyM < 0 || fix.accuracyM > WORST_ACCURACY_M)
    return undefined;
  return distanceM(fix, monument) <= CLOSE_M ? fix : undefined;
}
