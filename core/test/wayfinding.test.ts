import { expect, test } from 'vitest';
import {
  bestArrivals,
  compassPoint,
  coordinatesText,
  placesToFrame,
  walkingMinutes,
} from '../src/wayfinding';
import { northOf } from './places';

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

test('a map opens on the best places and their neighbours, and not on a far station', () => {
  const monument = { lat: 50, lon: 14 };
  const framed = (...places) =>
    placesToFrame(
      monument,
      places.map(([kind, metres]) => ({ kind, metres, ...northOf(monument, metres) })),
    ).map(({ metres }) => metres);
  expect(framed(['parking', 150], ['stop', 300], ['stop', 550], ['stop', 3400])).toEqual([150, 300, 550]);
  expect(framed(['parking', 150], ['stop', 3400])).toEqual([150, 3400]);
  expect(framed(['viewpoint', 1800])).toEqual([1800]);
});

test('a car park that is closed for the season gives way to the next', () => {
  const pois = [
    { kind: 'parking', name: 'Meadow', openingHours: '24/7; Nov-Mar off' },
    { kind: 'parking', name: 'Square' },
    { kind: 'stop', name: 'Station', modes: ['train'] },
    { kind: 'stop', name: 'Inn' },
  ];
  const namesOn = (day) => Object.values(bestArrivals(pois, day)).map(({ name }) => name);
  expect(namesOn('2027-01-09')).toEqual(['Square', 'Inn', 'Station']);
  expect(namesOn('2027-04-01')).toEqual(['Meadow', 'Inn', 'Station']);
});
