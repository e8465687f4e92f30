import type { MonumentType, Region } from '@castles/core/models/monument';

export interface Tally {
  visits: number;
  /** How many of `monuments` have been visited. */
  visited: number;
  /** All in today's catalogue. */
  monuments: number;
}

export interface Statistics {
  whole: Tally;
  notable: Tally;
  byType: Record<MonumentType, Tally>;
  byRegion: Record<Region, Tally>;
}

/** Something that is collected, with the goals along the way. */
export interface MilestoneTrack {
  name: 'places' | 'notable' | 'regions';
  count: number;
  reached: number[];
  /** Absent once all are collected. */
  next?: number;
}
