import type { Monument } from '@castles/core/models/monument';

export interface RecordedVisit {
  id: string;
  monument: Monument;
  isNewPlace: boolean;
  /** Places collected, this one included. */
  placeCount: number;
}
