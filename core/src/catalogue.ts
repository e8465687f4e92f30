import type { Monument, RetiredMonument } from './models/monument';
import { compareCzech } from './text';

/** The catalogue in memory. */
export interface Catalogue {
  /** Those that are not retired, in Czech order. */
  monuments: readonly Monument[];
  /** Also finds a retired monument; for a merged one it gives the monument that remains. */
  byId(id: string): Monument | undefined;
}

export function indexCatalogue(current: readonly Monument[], retired: readonly RetiredMonument[]): Catalogue {
  const known = new Map<string, Monument>(
    [...retired, ...current].map((monument) => [monument.id, monument]),
  );
  for (const { id, mergedInto } of retired) {
    const survivor = mergedInto && known.get(mergedInto);
    if (survivor) known.set(id, survivor);
  }
  return {
    monuments: [...current].sort(
      (a, b) => compareCzech(a.name, b.name) || compareCzech(a.municipality, b.municipality),
    ),
    byId: (id) => known.get(id),
  };
}

/** The id under which a monument counts: its own, or that of the monument that it was merged into. */
export const placeIdOf = (catalogue: Catalogue, monumentId: string): string =>
  catalogue.byId(monumentId)?.id ?? monumentId;
