import { distanceM, type Position } from '../geo';

/** Up to this many places the order is the shortest there is. */
const EXACT_UP_TO = 12;
const STARTS_TRIED = 8;

/** Indexes of places. */
type Order = number[];
type Distances = number[][];

/** From the first place to the last, as the crow flies. */
export function pathLengthM(places: readonly Position[]): number {
  return places.slice(1).reduce((metres, place, before) => metres + distanceM(places[before]!, place), 0);
}

/** Held–Karp: the shortest way through each set of places that ends at each of them. */
function exactOrder(distances: Distances): Order {
  const count = distances.length;
  const everyPlace = (1 << count) - 1;
  const lengths = new Float64Array((everyPlace + 1) * count).fill(Infinity);
  const cameFrom = new Int8Array(lengths.length).fill(-1);
  for (let first = 0; first < count; first++) lengths[(1 << first) * count + first] = 0;
  for (let way = count; way < lengths.length; way++) {
    if (lengths[way] === Infinity) continue;
    const seen = Math.floor(way / count);
    const last = way % count;
    for (let next = 0; next < count; next++) {
      if (seen & (1 << next)) continue;
      const longer = (seen | (1 << next)) * count + next;
      const length = lengths[way]! + distances[last]![next]!;
      if (length >= lengths[longer]!) continue;
      lengths[longer] = length;
      cameFrom[longer] = last;
    }
  }

  const whole = lengths.subarray(everyPlace * count);
  const order: Order = [];
  for (let seen = everyPlace, last = whole.indexOf(Math.min(...whole)); last >= 0;) {
    order.push(last);
    [last, seen] = [cameFrom[seen * count + last]!, seen ^ (1 << last)];
  }
  return order;
}

function alwaysTheNearest(distances: Distances, start: number): Order {
  const order = [start];
  let left = distances.map((_, index) => index).filter((index) => index !== start);
  while (left.length > 0) {
    const from = distances[order[order.length - 1]!]!;
    const nearest = left.reduce((best, index) => (from[index]! < from[best]! ? index : best));
    order.push(nearest);
    left = left.filter((index) => index !== nearest);
  }
  return order;
}

/** 2-opt: turns stretches round for as long as that saves a metre. */
function untangled(distances: Distances, order: Order): Order {
  const leg = (from: number, to: number): number =>
    from < 0 || to >= order.length ? 0 : distances[order[from]!]![order[to]!]!;
  for (let hasImproved = true; hasImproved;) {
    hasImproved = false;
    for (let first = 0; first < order.length; first++) {
      for (let last = first + 1; last < order.length; last++) {
        const saved =
          leg(first - 1, first) + leg(last, last + 1) - leg(first - 1, last) - leg(first, last + 1);
        if (saved < 1) continue;
        order.splice(first, 0, ...order.splice(first, last - first + 1).reverse());
        hasImproved = true;
      }
    }
  }
  return order;
}

/**
 * The places in the order that makes the way through all of them shortest, beginning at the end that is nearer
 * to `origin`. For more than twelve it is a short order, and never longer than the given one.
 */
export function shortestOrder<Place extends Position>(places: readonly Place[], origin?: Position): Place[] {
  if (!places[0]) return [];
  const distances = places.map((from) => places.map((to) => distanceM(from, to)));
  const starts = Array.from({ length: STARTS_TRIED }, (_, at) =>
    Math.floor((at * places.length) / STARTS_TRIED),
  );
  const orders =
    places.length <= EXACT_UP_TO
      ? [exactOrder(distances)]
      : [places.map((_, index) => index), ...starts.map((start) => alwaysTheNearest(distances, start))].map(
          (order) => untangled(distances, order),
        );
  const best = orders
    .map((order) => order.map((index) => places[index]!))
    .reduce((shortest, path) => (pathLengthM(path) < pathLengthM(shortest) ? path : shortest));
  const start = origin ?? places[0];
  return distanceM(start, best[0]!) <= distanceM(start, best[best.length - 1]!) ? best : best.reverse();
}
