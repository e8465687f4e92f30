import { useQuery } from '@tanstack/react-query';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { sharedPlacesOf, TOTALS } from './useCollection';

const NONE: ReadonlySet<string> = new Set();

/** The ids of the places that the user has visited. */
export function useVisited(): ReadonlySet<string> {
  const catalogue = useCatalogue();
  const { data } = useQuery({ ...TOTALS, select: (totals) => sharedPlacesOf(totals, catalogue) });
  return data?.size ? data : NONE;
}
