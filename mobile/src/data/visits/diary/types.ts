import type { LocalVisit } from '../visitStore';

export interface DiaryVisit extends LocalVisit {
  photoCount: number;
  hasFailedPhoto: boolean;
}

/** What a diary adds up to. A merged monument counts as the one that remains. */
export interface Collection {
  visitCount: number;
  /** The time of the last visit to each place, by its monument's id. */
  lastVisits: ReadonlyMap<string, string>;
}
