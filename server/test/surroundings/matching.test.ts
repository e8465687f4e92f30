import { distanceM } from '@castles/core/geo';
import { isRailway, POI_REACH_M, poiSchema, STATION_REACH_M } from '@castles/core/models/poi';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { matchSurroundings } from '../../src/curator/surroundings/match';
import { busStop, carPark, CASTLE, offered, osmSource, parkingPoint, station, viewpoint } from './support';

const names = (pois) => pois.map((poi) => poi.name);

describe('car parks', () => {
  test.each([
    { access: 'private' },
    { access: 'permit' },
    { access: 'no' },
    { access: 'residents' },
    { access: 'private', motorcar: 'yes' },
    { access: 'yes', motorcar: 'no' },
    { motor_vehicle: 'private' },
    { disused: 'yes' },
    { opening_hours: 'closed' },
    { parking: 'garage_boxes' },
    { hgv: 'designated' },
    { capacity: '0' },
    { name: 'Parkoviště pro zaměstnance' },
  ])('%o is never offered', (tags) => {
    expect(offered(carPark(100, 0, tags))).toEqual([]);
  });

  test.each([{ access: 'customers' }, { access: 'private;customers' }, { name: 'Jen pro zákazníky' }])(
    '%o is marked, and comes after a far public one',
    (tags) => {
      const pois = offered(carPark(50, 0, tags), carPark(2500, 0));
      expect(pois.map(({ metres, customersOnly }) => [metres, customersOnly])).toEqual([
        [2500, undefined],
        [50, true],
      ]);
    },
  );

  test.each([
    [
      { fee: 'no', capacity: '40', 'capacity:disabled': '2' },
      { fee: 'no', capacity: 40, disabledSpaces: 2 },
    ],
    [
      { fee: 'Mo-Fr 07:00-17:00', 'capacity:disabled': 'yes' },
      { fee: 'sometimes', disabledSpaces: true },
    ],
    [
      { fee: 'yes', 'fee:conditional': 'no @ Su', maxstay: '2 hours' },
      { fee: 'sometimes', maxStayMinutes: 120 },
    ],
    [
      { charge: '50 CZK', 'capacity:disabled': 'no' },
      { fee: 'yes', charge: '50 CZK', disabledSpaces: 0 },
    ],
    [{ fee: 'unknown', capacity: 'about 20', maxstay: 'long' }, {}],
  ])('%o gives %o and no more', (tags, facts) => {
    const [{ id, monumentId, kind, name, lat, lon, credits, metres, ...known }] = offered(
      carPark(100, 0, tags),
    );
    expect(known).toEqual(facts);
  });

  test('adjoining pieces count once, and their spaces add up', () => {
    const pois = offered(
      carPark(200, 0, { capacity: '30', fee: 'yes' }),
      carPark(245, 0, { capacity: '20', name: 'Pod hradem' }),
      carPark(290, 0, { capacity: '10' }),
      parkingPoint(230, 0, { capacity: '55' }),
    );
    expect(pois).toMatchObject([
      { name: 'Pod hradem', capacity: 60, fee: 'yes', metres: 200, hasMoreSpaces: undefined },
    ]);
  });

  test('a partly counted one gives a lower bound', () => {
    expect(offered(carPark(200, 0, { capacity: '30' }), carPark(230, 0))).toMatchObject([
      { capacity: 30, hasMoreSpaces: true },
    ]);
  });

  test.each([
    [{ fee: 'yes' }, { fee: 'no' }],
    [{ name: 'P1' }, { name: 'P2' }],
    [{}, { access: 'customers' }],
    [{}, { parking: 'underground' }],
  ])('neighbours %o and %o stay apart', (one, other) => {
    expect(offered(carPark(200, 0, one), carPark(220, 0, other))).toHaveLength(2);
  });

  test('a real car park beats a nearer lay-by, but not from across the town', () => {
    const layBy = carPark(100, 0, { name: 'Lay-by', parking: 'street_side', capacity: '3' });
    const main = (northM) => carPark(northM, 0, { name: 'Main', capacity: '100' });
    expect(names(offered(layBy, main(-300)))).toEqual(['Main', 'Lay-by']);
    expect(names(offered(layBy, main(-900)))).toEqual(['Lay-by', 'Main']);
  });

  test('a crowd of shop car parks does not hide the public one', () => {
    const shops = Array.from({ length: 300 }, (_, at) => carPark(at, at, { access: 'customers' }));
    expect(offered(...shops, carPark(-900, 0, { name: 'Public' }))[0].name).toBe('Public');
  });
});

describe('stops', () => {
  test.each([
    { railway: 'subway_entrance', subway: 'yes', public_transport: 'platform' },
    { place: 'village' },
    { aerialway: 'station', public_transport: 'station' },
    { highway: 'bus_stop', disused: 'yes' },
    { 'disused:highway': 'bus_stop', public_transport: 'platform', bus: 'yes' },
    { railway: 'platform', public_transport: 'platform', train: 'yes' },
    { railway: 'station', station: 'miniature' },
    { railway: 'station', passenger: 'no' },
  ])('%o is no stop', (tags) => {
    expect(offered({ ...busStop(100, 0), tags: { name: 'X', ...tags } })).toEqual([]);
  });

  test.each([
    [{ railway: 'halt' }, ['train']],
    [{ railway: 'station', station: 'subway' }, ['metro']],
    [{ highway: 'bus_stop', tram: 'yes' }, ['tram', 'bus']],
    [{ highway: 'bus_stop', bus: 'no', trolleybus: 'yes' }, ['bus']],
  ])('%o serves %o', (tags, modes) => {
    expect(offered({ ...busStop(100, 0), tags })[0].modes).toEqual(modes);
  });

  test('platforms and directions are one stop, at the nearest of them, under its fullest name', () => {
    const pois = offered(
      busStop(300, 0, { name: 'Týn n.Vlt.,,aut.nádr.' }),
      busStop(330, 0, { name: 'Týn nad Vltavou, autobusové nádraží (2)' }),
      busStop(340, 10, { name: '3' }),
      busStop(350, 0),
      busStop(640, 0, { name: 'Týn nad Vltavou, autobusové nádraží' }),
    );
    expect(pois).toMatchObject([
      { name: 'Týn nad Vltavou, autobusové nádraží', metres: 300, modes: ['bus'] },
    ]);
  });

  test('two villages’ stops of one name stay apart', () => {
    expect(
      names(offered(busStop(400, 0, { name: 'Náves' }), busStop(1100, 0, { name: 'Náves' }))),
    ).toHaveLength(2);
  });

  test('an unnamed platform does not join two stops', () => {
    const pois = offered(
      busStop(100, 0, { name: 'Škola' }),
      busStop(160, 0),
      busStop(220, 0, { name: 'Pošta' }),
    );
    expect(names(pois)).toEqual(['Škola', 'Pošta']);
  });

  test('a halt and a bus stop of one name merge only when side by side', () => {
    const bus = busStop(300, 0, { name: 'Lhota' });
    expect(offered(bus, station(380, 0, { name: 'Lhota' }))).toMatchObject([
      { modes: ['train', 'bus'], metres: 380 },
    ]);
    expect(offered(bus, station(600, 0, { name: 'Lhota' }))).toHaveLength(2);
  });

  test('the nearest station is kept beside nearer buses', () => {
    const buses = ['A', 'B', 'C', 'D', 'E'].map((letter, at) =>
      busStop(200 * (at + 1), 0, { name: `Stop ${letter}` }),
    );
    const trains = [station(0, 4500, { name: 'Near' }), station(0, -4800, { name: 'Far' })];
    expect(names(offered(...buses, ...trains))).toEqual(['Stop A', 'Stop B', 'Stop C', 'Near']);
  });
});

test.each([
  [carPark, 3000],
  [busStop, 5000],
  [viewpoint, 2000],
])('the search widens for a remote ruin, up to its limit', (place, limitM) => {
  expect(offered(place(limitM - 10, 0))).toHaveLength(1);
  expect(offered(place(limitM + 10, 0))).toEqual([]);
  expect(offered(place(200, 0), place(limitM - 10, 0))).toHaveLength(1);
});

describe('what counts as surveyed', () => {
  const surveyed = (...sources) => matchSurroundings([CASTLE], sources)[0].surveyed;
  const ring = (place) => [place(7000, 7000), place(7000, -7000), place(-7000, 7000), place(-7000, -7000)];

  test('a saved reply vouches for its own kinds, where it goes on all round', () => {
    expect(surveyed(osmSource(ring(busStop)))).toEqual(['stop']);
    expect(surveyed(osmSource(ring(busStop).slice(0, 3)))).toEqual([]);
  });

  test('a feed never shows that there are no stops', () => {
    expect(surveyed(osmSource(ring(busStop), { coverage: 'nowhere' }))).toEqual([]);
  });

  test('a live query vouches for the kinds whose whole reach it took in', () => {
    const box = { south: CASTLE.lat - 0.035, north: 51, west: 13, east: 15 };
    expect(surveyed(osmSource([], { coverage: [box] }))).toEqual(['parking', 'viewpoint']);
  });
});

test('whatever the map holds, the offer is short, valid, within reach, and not empty without cause', () => {
  const reachOf = (place) => (isRailway(place) ? STATION_REACH_M : POI_REACH_M[place.kind]);
  const metres = fc.oneof(fc.integer({ min: -400, max: 400 }), fc.integer({ min: -6000, max: 6000 }));
  const tags = fc.record(
    {
      name: fc.constantFrom('Náves', 'Škola', 'Lhota, škola'),
      access: fc.constantFrom('yes', 'customers', 'private'),
    },
    { requiredKeys: [] },
  );
  const element = fc
    .tuple(fc.constantFrom(carPark, busStop, station, viewpoint), metres, metres, tags)
    .map(([make, north, east, own]) => make(north, east, own));
  fc.assert(
    fc.property(fc.array(element, { maxLength: 120, size: 'max' }), (elements) => {
      const pois = offered(...elements);
      expect(pois.length).toBeLessThanOrEqual(11);
      expect(new Set(pois.map((poi) => poi.id)).size).toBe(pois.length);
      for (const poi of pois) expect(poi.metres).toBeLessThanOrEqual(reachOf(poiSchema.parse(poi)));
      const inReach = osmSource(elements).places.filter((each) => distanceM(CASTLE, each) <= reachOf(each));
      const kindsOf = (places) =>
        new Set(places.flatMap(({ kind, modes }) => (modes?.includes('train') ? [kind, 'train'] : kind)));
      expect(kindsOf(pois)).toEqual(kindsOf(inReach));
    }),
    { seed: 5, numRuns: 200 },
  );
});

test('a station is offered from up to 15 km, and a distant one does not count as a survey of stops', () => {
  const match = (metres) => matchSurroundings([CASTLE], [osmSource([station(metres, 0)])])[0];
  expect(match(14_900)).toMatchObject({
    pois: [{ modes: ['train'] }],
    stationDistanceM: 14_900,
    surveyed: [],
  });
  expect(match(15_100)).toMatchObject({ pois: [], stationDistanceM: null });
});

test.each([
  [{ 'access:conditional': 'no @ (Nov-Mar)' }, '24/7; Nov-Mar off'],
  [
    { 'motor_vehicle:conditional': 'private@Dec 15-Mar 15; no @ (Su; PH)' },
    '24/7; Dec 15-Mar 15 off; Su off; PH off',
  ],
  [{ 'access:conditional': 'no @ (Nov-Mar)', opening_hours: '08:00-18:00' }, '08:00-18:00; Nov-Mar off'],
  [{ 'access:conditional': 'yes @ (Apr-Oct)', access: 'no' }, 'Apr-Oct 00:00-24:00'],
  [{ 'access:conditional': 'no @ (22:00-06:00)' }, '24/7; 22:00-06:00 off'],
  [{ 'access:conditional': 'no @ (weight>3.5 AND Nov-Mar)', 'hgv:conditional': 'no @ (Su)' }, undefined],
])('a car park with %j has the hours %s', (tags, hours) => {
  expect(offered(carPark(100, 0, tags)).map((poi) => poi.openingHours)).toEqual([hours]);
});
