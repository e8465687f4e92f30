import { createHash } from 'node:crypto';
import type { Position } from '@castles/core/geo';
import type { Credit } from '@castles/core/models/credit';
import type { Poi, PoiKind } from '@castles/core/models/poi';
import { type Choice, chooserFor } from './choose';
import { surveyorFor } from './coverage';
import { type Box, isFromFeed, type Place, type PlaceSource } from './place';
import { boxAround, holds } from './placeIndex';

export interface Surroundings {
  monumentId: string;
  pois: Poi[];
  surveyed: PoiKind[];
}

const idOf = (ref: string): string => createHash('sha256').update(ref).digest('base64url').slice(0, 12);

/** Each record once, as the latest source that saw it has it, with that source's credit. */
function currentPlaces(sources: readonly PlaceSource[]): Map<Place, Credit> {
  const seen = new Set<string>();
  const mappedSince: Box[] = [];
  const current = new Map<Place, Credit>();
  const latestFirst = [...sources].sort(
    (a, b) => Date.parse(b.asOf) - Date.parse(a.asOf) || (a.id < b.id ? -1 : 1),
  );
  for (const { places, ruledOut, credit, coverage } of latestFirst) {
    for (const place of places) {
      // A later live query would have found it, had it not left the map.
      const isGone = !isFromFeed(place) && mappedSince.some((box) => holds(box, boxAround(place, 0)));
      if (!seen.has(place.ref) && !isGone) current.set(place, credit);
      seen.add(place.ref);
    }
    for (const ref of ruledOut) seen.add(ref);
    if (Array.isArray(coverage)) mappedSince.push(...coverage);
  }
  return current;
}

/** Finds each monument's car parks, stops and viewpoints in all that the sources hold. */
export function matchSurroundings(
  monuments: readonly (Position & { id: string })[],
  sources: readonly PlaceSource[],
): Surroundings[] {
  const credits = currentPlaces(sources);
  const choose = chooserFor([...credits.keys()]);
  const surveyedAround = surveyorFor(sources);

  function creditsOf({ records }: Choice): Credit[] {
    const all = records.map((record) => credits.get(record)!);
    return [...new Map(all.map((credit) => [`${credit.author} ${credit.licence}`, credit])).values()];
  }

  return monuments.map((monument) => {
    const pois = choose(monument).map((choice): Poi => {
      const { ref, ...place } = choice.place;
      return { id: idOf(ref), monumentId: monument.id, ...place, credits: creditsOf(choice) };
    });
    return { monumentId: monument.id, pois, surveyed: surveyedAround(monument, pois) };
  });
}
