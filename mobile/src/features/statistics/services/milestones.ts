import { type Region, REGIONS } from '@castles/core/models/monument';
import type { MilestoneTrack, Statistics } from '../types';

const GOALS = {
  places: [5, 10, 25, 50, 100, 150, 200, 300, 400, 500, 750, 1000, 1250, 1500, 2000],
  notable: [5, 10, 25, 50, 75, 100],
  regions: [3, 7, 10],
};

export const unvisitedRegions = ({ byRegion }: Statistics): Region[] =>
  REGIONS.filter((region) => byRegion[region].visits === 0);

function trackOf(name: MilestoneTrack['name'], count: number, all: number): MilestoneTrack {
  const goals = [...GOALS[name].filter((goal) => goal < all), all];
  return {
    name,
    count,
    reached: goals.filter((goal) => goal <= count),
    next: goals.find((goal) => goal > count),
  };
}

/** The one with the fewest left to its next goal comes first. `placeCount` is the Diary's, retired places included. */
export function milestonesOf(statistics: Statistics, placeCount: number): MilestoneTrack[] {
  const { whole, notable } = statistics;
  const leftOf = ({ next = Number.MAX_VALUE, count }: MilestoneTrack): number => next - count;
  return [
    trackOf('places', placeCount, placeCount + whole.monuments - whole.visited),
    trackOf('notable', notable.visited, notable.monuments),
    trackOf('regions', REGIONS.length - unvisitedRegions(statistics).length, REGIONS.length),
  ].sort((a, b) => leftOf(a) - leftOf(b));
}
