import type { Catalogue } from '../catalogue';
import type { Monument } from '../models/monument';

/** Retired monuments stay, and two that were merged show as one. */
export function monumentsOf(ids: readonly string[], catalogue: Catalogue): Monument[] {
  return [...new Set(ids.flatMap((id) => catalogue.byId(id) ?? []))];
}

export const notableIn = ({ monuments }: Catalogue): Monument[] => monuments.filter(({ notable }) => notable);
