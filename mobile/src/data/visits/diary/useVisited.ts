import { useCollection } from './useCollection';

const NONE: ReadonlyMap<string, string> = new Map();

/** The time of the last visit to each visited monument, by its id. */
export function useVisited(): ReadonlyMap<string, string> {
  return useCollection().data?.lastVisits ?? NONE;
}
