import type { Monument } from '@castles/core/models/monument';

export interface ListedMonument {
  place: Monument;
  distanceM?: number;
}
