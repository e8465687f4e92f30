import type { VisitDate } from '@castles/core/visitDate';
import type { LocalVisit } from '../visitStore';

export interface DiaryVisit extends LocalVisit {
  /** See `periodOf`. */
  period: string;
  photoIds: string[];
}

/** What a diary adds up to. A merged monument counts as the one that remains. */
export interface Collection {
  visitCount: number;
  placeIds: ReadonlySet<string>;
}

export type PlaceTally = [monumentId: string, visits: number];

export interface YearTally {
  year: number;
  visits: number;
}

/** A visited place, with the date of its last visit and the first photo of the last visit that has any. */
export interface CollectedPlace extends VisitDate {
  monumentId: string;
  visits: number;
  lastVisitId: string;
  photoId: string | null;
}

/** What a visit added to the visits before it. */
export interface VisitMeaning {
  /** 1 for the first visit to its place. */
  timeHere: number;
  /** Which place of the collection it was. Absent on a return, and where visits of the same date hide the order. */
  placeNumber?: number;
  isFirstInRegion: boolean;
}
