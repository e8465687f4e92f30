import { distanceM } from '@castles/core/geo';
import { OSM_CREDIT } from '../../src/curator/clients/overpass';
import { matchSurroundings } from '../../src/curator/surroundings/match';
import { placeFromOsm } from '../../src/curator/surroundings/osmPlaces';

/** Karlštejn, as the starter catalogue has it. */
export const CASTLE = { id: 'Q266698', lat: 49.93955, lon: 14.18793 };

const METRES_PER_DEGREE = 111_195;

export function offset(northM, eastM = 0, from = CASTLE) {
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lon: from.lon + eastM / METRES_PER_DEGREE / Math.cos((from.lat * Math.PI) / 180),
  };
}

let lastId = 0;
const element = (type, base) => (northM, eastM, tags?) => ({
  id: `${type}/${++lastId}`,
  ...offset(northM, eastM),
  tags: { ...base, ...tags },
});

export const carPark = element('way', { amenity: 'parking' });
export const parkingPoint = element('node', { amenity: 'parking' });
export const busStop = element('node', { highway: 'bus_stop' });
export const station = element('node', { railway: 'station' });
export const viewpoint = element('node', { tourism: 'viewpoint' });

/** Elements as Overpass sends them. */
export const overpassReply = (elements, timestamp = '2026-01-01T00:00:00Z') => ({
  osm3s: { timestamp_osm_base: timestamp },
  elements: elements.map(({ id, lat, lon, tags }) => {
    const [type, number] = id.split('/');
    return { type, id: Number(number), ...(type === 'node' ? { lat, lon } : { center: { lat, lon } }), tags };
  }),
});

export const osmSource = (elements, fields = {}) => ({
  id: 'reply.json',
  credit: OSM_CREDIT,
  places: elements.flatMap((each) => placeFromOsm(each) ?? []),
  ruledOut: [],
  asOf: '2026-01-01T00:00:00Z',
  coverage: 'whereItsPlacesLie',
  ...fields,
});

export const withMetres = (pois, from = CASTLE) =>
  pois.map((poi) => ({ ...poi, metres: Math.round(distanceM(from, poi)) }));

/** What the castle is offered from these elements. */
export const offered = (...elements) =>
  withMetres(matchSurroundings([CASTLE], [osmSource(elements)])[0].pois);
