import { expect, it } from 'vitest';
import { REGIONS } from '../src/models/monument';
import { isAbroad, isInsideRing, REGION_OUTLINES } from '../src/regionOutlines';
import { STARTER_MONUMENTS } from './places';

it.each(REGIONS)('the outline of %s holds most of its monuments', (region) => {
  const own = STARTER_MONUMENTS.filter((monument) => monument.region === region);
  const [outside, ...holes] = REGION_OUTLINES[region];
  const held = own.filter(
    (place) => isInsideRing(outside, place) && !holes.some((hole) => isInsideRing(hole, place)),
  );
  expect(held.length / own.length).toBeGreaterThan(0.8);
});

it('takes nobody within a kilometre of a monument for abroad', () => {
  const corners = [-0.009, 0.009].flatMap((north) => [-0.014, 0.014].map((east) => ({ north, east })));
  const shutOut = STARTER_MONUMENTS.filter(({ lat, lon }) =>
    corners.some(({ north, east }) => isAbroad({ lat: lat + north, lon: lon + east })),
  );
  expect(shutOut).toEqual([]);
});

it.each([
  ['Dresden', 51.05, 13.74],
  ['Vienna', 48.21, 16.37],
  ['Opole, inside the country’s bounding box', 50.67, 17.92],
  ['Sydney', -33.87, 151.21],
])('takes %s for abroad', (_, lat, lon) => expect(isAbroad({ lat, lon })).toBe(true));
