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
/** The room that a notable place would like below it, for its name. */
const NAME_REACH = 28;
const FURTHEST_MOVE = 60;
/** How far outside the view clusters are moved too, so that those at its edge stay put after a pan. */
const TIDIED_MARGIN = 180;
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
  const beyondEdge = ({ x, y }: Pixel): number => Math.max(0, -x, x - size.width, -y, y - size.height);
  const isNearView = (spot: Pixel): boolean => beyondEdge(spot) < TIDIED_MARGIN;

  const markers = all.singles.map((point) => ({
    point,
    ...spotOf(point),
    reach: reachOf(point, selectedId),
    weight: WEIGHT.marker,
  }));
  const names = markers
    .filter(({ point }) => point.notable)
    .map(({ x, y, reach }) => ({ x, y: y + reach + NAME_REACH / 2, reach: NAME_REACH, weight: WEIGHT.name }));
  const dot = user ? [{ ...spotOf(user), reach: REACH.dot, weight: WEIGHT.dot }] : [];
  const bubbles = all.clusters
    .map((cluster) => ({
      cluster,
      ...spotOf(cluster),
      reach: clusterReach(cluster.members.length),
      weight: WEIGHT.cluster,
    }))
    // A fixed order gives the same moves after a pan.
    .sort((a, b) => a.x - b.x);

  const discs: Disc[] = [...markers, ...names, ...dot, ...bubbles].filter(isNearView);
  for (const bubble of bubbles.filter(isNearView)) {
    const move = bestMove(bubble, discs);
    if (!move) continue;
    const { lat, lon } = shifted({ ...bubble.cluster, zoom: viewport.zoom }, move.x, move.y);
    bubble.cluster = { ...bubble.cluster, lat, lon };
    bubble.x += move.x;
    bubble.y += move.y;
  }

  const margin = [...markers, ...bubbles].map(beyondEdge).sort((a, b) => a - b)[MARKER_BUDGET - 1];
  const isKept = (spot: Pixel): boolean => beyondEdge(spot) <= (margin ?? Infinity);
  return {
    singles: markers.filter(isKept).map(({ point }) => point),
    clusters: bubbles.filter(isKept).map(({ cluster }) => cluster),
  };
}

export function reachOf({ id, notable }: MapPoint, selectedId: string | undefined): number {
  if (id === selectedId) return REACH.selected;
  return notable ? REACH.notable : REACH.marker;
}
