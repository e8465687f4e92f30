import { createHash } from 'node:crypto';
import { distanceM, type Position } from '@castles/core/geo';
import type { Credit } from '@castles/core/models/credit';
import { isRailway, type Poi, POI_REACH_M, type PoiKind } from '@castles/core/models/poi';
import { type Choice, chooserFor } from './choose';
import { surveyorFor } from './coverage';
import { type Box, originOf, type Place, type PlaceSource } from './place';
import { liesIn } from './placeIndex';

export interface Surroundings {
  monumentId: string;
  pois: Poi[];
  surveyed: PoiKind[];
  stationDistanceM: number | null;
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
      const isGone = originOf(place) !== 'feed' && mappedSince.some((box) => liesIn(box, place));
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

  function creditsOf({ used }: Choice): Credit[] {
    const all = used.map((record) => credits.get(record)!);
    return [...new Map(all.map((credit) => [`${credit.author} ${credit.licence}`, credit])).values()];
  }

  return monuments.map((monument) => {
    const choices = choose(monument);
    const pois = choices.map((choice): Poi => {
      const { ref, ...place } = choice.place;
      return { id: idOf(ref), monumentId: monument.id, ...place, credits: creditsOf(choice) };
    });
    // Neither the starter's few stops nor a distant station show that anyone has looked around here.
    const lookedFor = choices
      .filter(({ records }) => records.some((record) => originOf(record) !== 'starter'))
      .map(({ place }) => place)
      .filter((place) => distanceM(monument, place) <= POI_REACH_M[place.kind]);
    const station = pois.find(isRailway);
    return {
      monumentId: monument.id,
      pois,
      surveyed: surveyedAround(monument, lookedFor),
      stationDistanceM: station ? Math.round(distanceM(monument, station)) : null,
    };
  });
}
