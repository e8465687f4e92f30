import type { Catalogue } from '@castles/core/catalogue';
import type { Monument, Region } from '@castles/core/models/monument';
import { compareCzech } from '@castles/core/text';
import type { CollectedPlace, DiaryVisit } from '@/data/visits/diary/types';

function groupsOf<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): [Key, Item[]][] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups];
}

/** A visit in the card of its day, or of its month or year where no more is known. */
export interface VisitLine {
  visit: DiaryVisit;
  isFirst: boolean;
  isLast: boolean;
}

export function visitLinesOf(visits: readonly DiaryVisit[]): VisitLine[] {
  return groupsOf(visits, ({ period }) => period)
    .sort(([a], [b]) => (a < b ? 1 : -1))
    .flatMap(([, group]) =>
      group.map((visit, index) => ({ visit, isFirst: index === 0, isLast: index === group.length - 1 })),
    );
}

export type AlbumPlace = CollectedPlace & { monument: Monument };

/** A row of stamps. The first of a region carries its heading. */
export interface AlbumLine {
  heading?: { region: Region; count: number };
  places: AlbumPlace[];
}

function mergedPlaces(places: readonly CollectedPlace[], catalogue: Catalogue): AlbumPlace[] {
  const merged = new Map<Monument, AlbumPlace>();
  for (const place of places) {
    const monument = catalogue.byId(place.monumentId);
    if (!monument) continue;
    const twin = merged.get(monument);
    const last = twin && twin.visitedAt > place.visitedAt ? twin : place;
    const photoId = place.photoId ?? twin?.photoId ?? null;
    merged.set(monument, { ...last, monument, photoId, visits: place.visits + (twin?.visits ?? 0) });
  }
  return [...merged.values()];
}

/** The fullest region comes first, and its places go by name. */
export function albumLinesOf(
  places: readonly CollectedPlace[],
  catalogue: Catalogue,
  columns: number,
): AlbumLine[] {
  return groupsOf(mergedPlaces(places, catalogue), ({ monument }) => monument.region)
    .sort(([a, inA], [b, inB]) => inB.length - inA.length || compareCzech(a, b))
    .flatMap(([region, group]) => {
      group.sort((a, b) => compareCzech(a.monument.name, b.monument.name));
      return Array.from({ length: Math.ceil(group.length / columns) }, (_, row) => ({
        heading: row === 0 ? { region, count: group.length } : undefined,
        places: group.slice(row * columns, (row + 1) * columns),
      }));
    });
}
