import type { Monument } from '@castles/core/models/monument';
import type { VisitMeaning } from '@/data/visits/diary/types';

export interface RecordedVisit {
  id: string;
  monument: Monument;
  visitedAt: string;
  meaning: VisitMeaning;
  /** Places collected, this one included. */
  placeCount: number;
  /** The nearest place that is still to be visited. */
  next: Monument | undefined;
}
