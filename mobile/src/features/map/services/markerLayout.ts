import type { Position } from '@castles/core/geo';
import type { MapPoint, Size, Viewport } from '../types';
import type { Clustered } from './clusters';
import { type Pixel, pixelsApart, project, screenOf, shifted } from './viewport';

/** Leaves room under the limit of 125 for the selection's ring and the user's position. */
const MARKER_BUDGET = 120;

/** How far each thing's ink reaches from its middle, in points. */
export const REACH = { marker: 20, notable: 25, selected: 34, dot: 14 };

export function clusterReach(count: number): number {
  if (count < 10) return 18;
  return count < 100 ? 20 : 22.5;
}

interface Disc extends Pixel {
  reach: number;
  /** How bad it is to touch it. */
  weight: number;
}

const WEIGHT = { name: 0.5, cluster: 1, marker: 3, dot: 100, moving: 0.02 };
/** The room that a notable place would like beside it, for its name. */
const NAME_REACH = 28;
const FURTHEST_MOVE = 60;
const MOVES = [10, 20, 30, 40, 50, FURTHEST_MOVE].flatMap((length) =>
  Array.from({ length: 12 }, (_, hour) => ({
    x: length * Math.cos((hour * Math.PI) / 6),
    y: length * Math.sin((hour * Math.PI) / 6),
    cost: WEIGHT.moving * length ** 2,
  })),
);

/** The move that leaves a disc least crowded; none if it is best where it is. */
function bestMove(disc: Disc, all: readonly Disc[]): Pixel | undefined {
  const near = all.filter(
    (other) => other !== disc && pixelsApart(disc, other) < disc.reach + other.reach + FURTHEST_MOVE,
  );
  const crowdingAt = (spot: Pixel): number =>
    near.reduce(
      (sum, other) =>
        sum + other.weight * Math.max(0, disc.reach + other.reach - pixelsApart(spot, other)) ** 2,
      0,
    );

  let best: Pixel | undefined;
  let leastCost = crowdingAt(disc);
  for (const move of MOVES) {
    if (move.cost >= leastCost) break;
    const cost = move.cost + crowdingAt({ x: disc.x + move.x, y: disc.y + move.y });
    if (cost < leastCost) [best, leastCost] = [move, cost];
  }
  return best;
}

/** The first side of a marker on which no other stands: below, above, right or left. */
function roomForName(marker: Disc, fixed: readonly Disc[]): Disc | undefined {
  const away = marker.reach + NAME_REACH / 2;
  const side = (right: number, down: number): Disc => ({
    x: marker.x + right,
    y: marker.y + down,
    reach: NAME_REACH,
    weight: WEIGHT.name,
  });
  return [side(0, away), side(0, -away), side(away, 0), side(-away, 0)].find((room) =>
    fixed.every((other) => other === marker || pixelsApart(room, other) >= room.reach + other.reach),
  );
}

interface Scene {
  viewport: Viewport;
  size: Size;
  selectedId?: string;
  user?: Position;
}

/**
 * Keeps all that is in view, and as much around it as the budget pays for. A marker stands on its true position,
 * so it is the clusters that give way: to markers, to the user's dot and to each other.
 */
export function layOutMarkers<Point extends MapPoint>(
  all: Clustered<Point>,
  { viewport, size, selectedId, user }: Scene,
): Clustered<Point> {
  const onScreen = screenOf(viewport, size);
  const spotOf = (position: Position): Pixel => onScreen(project(position));
  const placed = <Thing extends Position>(thing: Thing) => {
    const { x, y } = spotOf(thing);
    return { thing, x, y, beyondEdge: Math.max(0, -x, x - size.width, -y, y - size.height) };
  };
  const [singles, clusters] = [all.singles.map(placed), all.clusters.map(placed)];
  const margin = [...singles, ...clusters].map(({ beyondEdge }) => beyondEdge).sort((a, b) => a - b)[
    MARKER_BUDGET - 1
  ];
  const isKept = ({ beyondEdge }: { beyondEdge: number }): boolean => beyondEdge <= (margin ?? Infinity);

  const markerDiscs = singles
    .filter(isKept)
    .map(({ thing, x, y }) => ({ thing, x, y, reach: reachOf(thing, selectedId), weight: WEIGHT.marker }));
  const clusterDiscs = clusters
    .filter(isKept)
    .map(({ thing, x, y }) => ({
      thing,
      x,
      y,
      reach: clusterReach(thing.members.length),
      weight: WEIGHT.cluster,
    }))
    // A fixed order gives the same moves after a pan.
    .sort((a, b) => a.x - b.x);
  const fixed: Disc[] = [...markerDiscs];
  if (user) fixed.push({ ...spotOf(user), reach: REACH.dot, weight: WEIGHT.dot });
  const nameDiscs = markerDiscs.flatMap((disc) => (disc.thing.notable && roomForName(disc, fixed)) || []);
  const discs = [...fixed, ...nameDiscs, ...clusterDiscs];

  return {
    singles: markerDiscs.map(({ thing }) => thing),
    clusters: clusterDiscs.map((disc) => {
      const move = bestMove(disc, discs);
      if (!move) return disc.thing;
      disc.x += move.x;
      disc.y += move.y;
      const { lat, lon } = shifted({ ...disc.thing, zoom: viewport.zoom }, move.x, move.y);
      return { ...disc.thing, lat, lon };
    }),
  };
}

export function reachOf({ id, notable }: MapPoint, selectedId: string | undefined): number {
  if (id === selectedId) return REACH.selected;
  return notable ? REACH.notable : REACH.marker;
}
