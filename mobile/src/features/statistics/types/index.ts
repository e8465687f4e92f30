import type { MonumentType, Region } from '@castles/core/models/monument';

export interface Tally {
  visits: number;
  /** How many of `monuments` have been visited. */
  visited: number;
  /** All in today's catalogue. */
  monuments: number;
}

export interface YearTally {
  year: number;
  visits: number;
}

export interface Statistics {
  whole: Tally;
  byType: Record<MonumentType, Tally>;
  byRegion: Record<Region, Tally>;
  /** Newest first. */
  byYear: YearTally[];
}
