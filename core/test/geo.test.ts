import { describe, expect, it } from 'vitest';
import { distanceM, nearestFirst } from '../src/geo';
import { KARLSTEJN, STARTER_MONUMENTS } from './places';

describe('distance', () => {
  it('is 184 km from Prague to Brno', () => {
    expect(distanceM({ lat: 50.0755, lon: 14.4378 }, { lat: 49.1951, lon: 16.6068 }) / 1000).toBeCloseTo(
      184.3,
      0,
    );
  });

  it('finds just the places within a radius, nearest first', () => {
    const expected = STARTER_MONUMENTS.map((place) => ({ place, distanceM: distanceM(KARLSTEJN, place) }))
      .filter((found) => found.distanceM <= 25_000)
      .sort((a, b) => a.distanceM - b.distanceM);
    expect(expected.length).toBeGreaterThan(20);
    expect(nearestFirst(STARTER_MONUMENTS, KARLSTEJN, 25_000)).toEqual(expected);
  });
});
