import type { TypedDate } from '@castles/core/manualVisit';

/** The form's fields, which are also its stored draft. */
export interface ManualVisitValues extends TypedDate {
  /** Each gets a visit, in the order in which they were ticked. */
  monumentIds: string[];
  note: string;
  photoIds: string[];
}
