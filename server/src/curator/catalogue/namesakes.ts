import { nearestFirst } from '@castles/core/geo';
import { isRailway, STATION_REACH_M } from '@castles/core/models/poi';
import type { Place } from '../surroundings/place';
import type { Entry } from './memory';
import { articleTitleAt } from './wikiAddresses';

type Namesake = Pick<
  Entry,
  'name' | 'type' | 'municipality' | 'region' | 'lat' | 'lon' | 'background' | 'district' | 'near'
>;

/** Wikipedia tells them apart too: "Petrovice (zámek, okres Benešov)". */
const districtOf = ({ background }: Namesake): string | undefined =>
  /okres ([^,)]+)/.exec(articleTitleAt(background.articles?.cs))?.[1];

const nearestOf =
  (places: readonly Place[]) =>
  (monument: Namesake): string | undefined =>
    nearestFirst(places, monument, STATION_REACH_M).find(({ place }) => place.name !== monument.municipality)
      ?.place.name;

/** Gives `district` or `near` to the monuments that a list would show alike. */
export function markNamesakes(monuments: readonly Namesake[], stops: readonly Place[]): void {
  const groups = new Map<string, Namesake[]>();
  for (const monument of monuments) {
    const key = [monument.name, monument.type, monument.municipality].join('|');
    groups.set(key, [...(groups.get(key) ?? []), monument]);
  }
  const stations = stops.filter(isRailway);
  for (const group of groups.values()) {
    for (const monument of group.length > 1 ? group : []) {
      const own = (signOf: (each: Namesake) => string | undefined): string | null => {
        const sign = signOf(monument);
        return sign && group.every((other) => other === monument || signOf(other) !== sign) ? sign : null;
      };
      // A list shows the region of a monument that is named after its municipality.
      const isToldByRegion = monument.name === monument.municipality && own(({ region }) => region);
      monument.district = own(districtOf);
      if (!monument.district && !isToldByRegion)
        monument.near = own(nearestOf(stations)) ?? own(nearestOf(stops));
    }
  }
}
