import type { Position } from '@castles/core/geo';
import { POI_KINDS, POI_REACH_M, type PoiKind } from '@castles/core/models/poi';
import type { Place, PlaceSource } from './place';
import { boxAround, holds, indexPlaces, type PlaceIndex } from './placeIndex';

/** A saved reply covers a monument if its places go on all round it, this many reaches out at most. */
const SURROUNDING_REACHES = 3;

type Covers = (monument: Position, kind: PoiKind) => boolean;

/** A reply does not say what was asked, so it vouches only for its own kinds, and not at its edges. */
function coversWherePlacesLie(places: readonly Place[]): Covers {
  const indexes: Partial<Record<PoiKind, PlaceIndex<Place>>> = {};
  return (monument, kind) => {
    const index = (indexes[kind] ??= indexPlaces(places.filter((place) => place.kind === kind)));
    const around = index(monument, POI_REACH_M[kind] * SURROUNDING_REACHES);
    const reach = boxAround(monument, POI_REACH_M[kind]);
    const quarters = new Set(around.map(({ lat, lon }) => `${lat > monument.lat} ${lon > monument.lon}`));
    return (
      quarters.size === 4 &&
      around.some(({ lat }) => lat > reach.north) &&
      around.some(({ lat }) => lat < reach.south) &&
      around.some(({ lon }) => lon > reach.east) &&
      around.some(({ lon }) => lon < reach.west)
    );
  };
}

function coversOf({ coverage, places }: PlaceSource): Covers {
  if (coverage === 'nowhere') return () => false;
  if (coverage === 'whereItsPlacesLie') return coversWherePlacesLie(places);
  return (monument, kind) => coverage.some((box) => holds(box, boxAround(monument, POI_REACH_M[kind])));
}

/** Gives the kinds that some source has looked for around a monument. What was found was looked for. */
export function surveyorFor(
  sources: readonly PlaceSource[],
): (monument: Position, found: readonly { kind: PoiKind }[]) => PoiKind[] {
  const tests = sources.map(coversOf);
  return (monument, found) =>
    POI_KINDS.filter(
      (kind) => found.some((place) => place.kind === kind) || tests.some((covers) => covers(monument, kind)),
    );
}
