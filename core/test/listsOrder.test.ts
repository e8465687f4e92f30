import fc from 'fast-check';
import { expect, it } from 'vitest';
import { pathLengthM, shortestOrder } from '../src/lists/shortestOrder';
import { northOf, STARTER_MONUMENTS } from './places';

const somePlaces = (minLength, maxLength) =>
  fc.array(fc.constantFrom(...STARTER_MONUMENTS), { minLength, maxLength, size: 'max' });

const everyOrder = (places) =>
  places.length === 0
    ? [[]]
    : places.flatMap((first, at) => everyOrder(places.toSpliced(at, 1)).map((rest) => [first, ...rest]));

it('finds an order that no other beats', () => {
  fc.assert(
    fc.property(somePlaces(0, 6), (places) => {
      const shortest = Math.min(...everyOrder(places).map(pathLengthM));
      expect(pathLengthM(shortestOrder(places))).toBeCloseTo(shortest, 3);
    }),
    { seed: 3, numRuns: 60 },
  );
});

it('keeps every place of a long list, and a second try makes it no longer', () => {
  const ids = (places) => places.map(({ id }) => id).sort();
  fc.assert(
    fc.property(somePlaces(11, 60), (places) => {
      const order = shortestOrder(places);
      expect(ids(order)).toEqual(ids(places));
      expect(pathLengthM(order)).toBeLessThan(pathLengthM(places));
      expect(pathLengthM(shortestOrder(order))).toBeLessThanOrEqual(pathLengthM(order) + 0.001);
    }),
    { seed: 3, numRuns: 20 },
  );
});

it.each([5, 40])('walks %i places in a line from the end nearer to the user', (count) => {
  const south = { lat: 49, lon: 15 };
  const line = Array.from({ length: count }, (_, at) => northOf(south, 1000 * (at + 1)));
  const mixed = line.map((_, at) => line[(at * 7 + 3) % count]);
  expect(shortestOrder(mixed, south)).toEqual(line);
  expect(shortestOrder(mixed, { lat: 51, lon: 15 })).toEqual(line.toReversed());
});
