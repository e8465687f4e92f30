import { expect, test } from 'vitest';
import { compassPoint, coordinatesText, walkingMinutes } from '../src/wayfinding';

test.each([
  [0.01, 0, 'N'],
  [0.01, 0.0155, 'NE'],
  [0, 0.01, 'E'],
  [-0.01, 0.0155, 'SE'],
  [-0.01, 0.001, 'S'],
  [-0.01, -0.001, 'S'],
  [-0.01, -0.0155, 'SW'],
  [0, -0.01, 'W'],
  [0.01, -0.0155, 'NW'],
  // A degree of longitude is only two thirds of one of latitude here.
  [0.01, 0.006, 'N'],
])('%f° north and %f° east is %s', (north, east, point) => {
  expect(compassPoint({ lat: 50, lon: 14 }, { lat: 50 + north, lon: 14 + east })).toBe(point);
});

test('a walk is never under a minute, and is rounded as it grows', () => {
  expect([0, 185, 500, 1240, 5000].map(walkingMinutes)).toEqual([1, 4, 10, 25, 100]);
});

test('coordinates have a decimal point and five places', () => {
  expect(coordinatesText({ lat: 49.9, lon: 14.1879349 })).toBe('49.90000, 14.18793');
});
