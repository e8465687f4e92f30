import type { Position } from '../geo';

/** One reading of a phone's position. */
export interface Fix extends Position {
  accuracyM: number | null;
  /** Epoch milliseconds. */
  takenAt: number;
}
