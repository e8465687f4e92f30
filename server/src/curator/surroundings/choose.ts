import { distanceM, type Position } from '@castles/core/geo';
import { isRailway, POI_REACH_M, type PoiKind, STATION_REACH_M } from '@castles/core/models/poi';
import { groupPlaces, mergeGroup } from './merge';
import { type Group, isSeasonal, originOf, type Place } from './place';
import { indexPlaces, type PlaceIndex } from './placeIndex';
import { SAME_NAME_M } from './sameStop';

/** Up to `keep` within `usualM`. Where there is none so near, the best few within the kind's reach. */
const RULES: Record<PoiKind, { usualM: number; keep: number }> = {
  parking: { usualM: 1000, keep: 4 },
  stop: { usualM: 1500, keep: 3 },
  viewpoint: { usualM: 1000, keep: 3 },
};
const KEPT_WHEN_REMOTE = 2;
/** Enough records for the places kept, even beside a bus station that two sources list. */
const RECORDS_CONSIDERED = 80;

export interface Choice {
  place: Place;
  records: Group;
  /** Those of the records that `place` is made from. */
  used: Group;
}

/** How much farther a visitor would walk to avoid this one. */
function handicapM({ kind, name, layout, capacity, hasMoreSpaces, fee, maxStayMinutes }: Place): number {
  if (kind !== 'parking') return name ? 0 : 150;
  // A bare patch with no name, fee or size is often somebody's yard.
  const isAnonymous = !name && fee === undefined && capacity === undefined;
  const isTiny = capacity !== undefined && capacity <= 5 && !hasMoreSpaces;
  const isTooShortForATour = maxStayMinutes !== undefined && maxStayMinutes <= 60;
  return (
    (isAnonymous ? 100 : 0) +
    (layout === 'roadside' ? 100 : 0) +
    (isTiny ? 200 : 0) +
    (isTooShortForATour ? 300 : 0)
  );
}

/** The starter's record gives way to any other, unless it alone knows that trains stop there. */
function choiceOf(records: Group): Choice {
  const others = records.filter((record) => originOf(record) !== 'starter');
  const isNeeded = (record: Place): boolean =>
    others.length === 0 || others.includes(record) || (isRailway(record) && !others.some(isRailway));
  const used = records.filter(isNeeded) as Group;
  return { place: mergeGroup(used), records, used };
}

function bestAround(monument: Position, kind: PoiKind, index: PlaceIndex<Place>): Choice[] {
  const { usualM, keep } = RULES[kind];
  const isNear = index(monument, usualM, 1).length > 0;
  const radiusM = isNear ? usualM : POI_REACH_M[kind];
  // The margin takes in the far pieces of a place at the edge.
  const records = index(monument, radiusM + SAME_NAME_M, RECORDS_CONSIDERED);
  const wanted = isNear ? keep : KEPT_WHEN_REMOTE;
  const ranked: { choice: Choice; costM: number }[] = [];
  for (const group of groupPlaces(records)) {
    // Groups come nearest first, and none costs less than its distance.
    if (distanceM(monument, group[0]) > Math.min(radiusM, ranked[wanted - 1]?.costM ?? Infinity)) break;
    const choice = choiceOf(group);
    ranked.push({ choice, costM: distanceM(monument, choice.place) + handicapM(choice.place) });
    ranked.sort((a, b) => a.costM - b.costM);
  }
  return ranked.slice(0, wanted).map(({ choice }) => choice);
}

/** Indexes the places once, and gives a function that picks a monument's: by kind, best first. */
export function chooserFor(places: readonly Place[]): (monument: Position) => Choice[] {
  const indexOf = (isWanted: (place: Place) => unknown): PlaceIndex<Place> =>
    indexPlaces(places.filter(isWanted));
  const publicParking = indexOf((place) => place.kind === 'parking' && !place.customersOnly);
  const allYearParking: PlaceIndex<Place> = (origin, radiusM, limit) =>
    publicParking(origin, radiusM)
      .filter((place) => !isSeasonal(place))
      .slice(0, limit);
  const customerParking = indexOf((place) => place.customersOnly);
  const stops = indexOf((place) => place.kind === 'stop');
  const stations = indexOf(isRailway);
  const viewpoints = indexOf((place) => place.kind === 'viewpoint');

  function carParks(monument: Position): Choice[] {
    const open = bestAround(monument, 'parking', publicParking);
    // Out of season these are not offered, and one must remain.
    if (open.every(({ place }) => isSeasonal(place)))
      open.splice(RULES.parking.keep - 1, 1, ...bestAround(monument, 'parking', allYearParking).slice(0, 1));
    if (open.length === RULES.parking.keep) return open;
    // Beside a public car park, a shop's is worth listing only if it is a short walk too.
    const isWorthListing = ({ place }: Choice): boolean =>
      open.length === 0 || distanceM(monument, place) <= RULES.parking.usualM;
    const forCustomers = bestAround(monument, 'parking', customerParking).filter(isWorthListing);
    return [...open, ...forCustomers].slice(0, RULES.parking.keep);
  }

  function stopsAndStation(monument: Position): Choice[] {
    const chosen = bestAround(monument, 'stop', stops);
    const station = stations(monument, STATION_REACH_M, 1)[0];
    const isChosen = (place: Place): boolean => chosen.some(({ records }) => records.includes(place));
    if (!station || isChosen(station)) return chosen;
    const beside = stops(station, SAME_NAME_M, RECORDS_CONSIDERED).filter(
      (place) => place !== station && !isChosen(place),
    );
    const [records] = groupPlaces([station, ...beside]);
    return [...chosen, choiceOf(records!)];
  }

  return (monument) => [
    ...carParks(monument),
    ...stopsAndStation(monument),
    ...bestAround(monument, 'viewpoint', viewpoints),
  ];
}
