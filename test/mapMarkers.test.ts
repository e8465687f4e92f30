import { describe, expect, it } from 'vitest';
import { catalogueOf } from '../bench/support/largeCatalogue';
import { KARLSTEJN, northOf, STARTER_MONUMENTS } from '../core/test/places';
import { seededRandom } from '../core/test/random';
import { CLUSTERING, createClusterer } from '@/features/map/services/clusters';
import { intoCluster } from '@/features/map/services/flights';
import { indexByZoom } from '@/features/map/services/indexByZoom';
import { clusterReach, layOutMarkers } from '@/features/map/services/markerLayout';
import {
  boundsOf,
  contains,
  MAX_ZOOM,
  MIN_ZOOM,
  pointsApart,
  shifted,
} from '@/features/map/services/viewport';

const size = { width: 390, height: 754 };
const OLD_TOWN = { lat: 50.087, lon: 14.421 };

function mapOf(points) {
  const clusterer = createClusterer(points, indexByZoom(points));
  return (viewport, { selected, user } = {}) =>
    layOutMarkers(clusterer(viewport, size, selected), { viewport, size, selectedId: selected?.id, user });
}

const random = seededRandom(19);
const anyMonument = () => STARTER_MONUMENTS[Math.floor(random() * STARTER_MONUMENTS.length)];
const VIEWS = Array.from({ length: 2 * (MAX_ZOOM - MIN_ZOOM) + 1 }, (_, step) => MIN_ZOOM + step / 2).flatMap(
  (zoom) => Array.from({ length: 6 }, () => ({ ...northOf(anyMonument(), 100), zoom })),
);
const realMap = mapOf(STARTER_MONUMENTS);

it.each([6.3, 8, 11])('shows Prague Castle by itself to someone in the Old Town, at zoom %d', (zoom) => {
  const { singles } = realMap({ ...OLD_TOWN, zoom }, { user: OLD_TOWN });
  expect(singles.map(({ name }) => name)).toContain('Pražský hrad');
});

describe.each([
  ['the real catalogue', STARTER_MONUMENTS],
  ['ten times as many points', catalogueOf(10 * STARTER_MONUMENTS.length)],
])('with %s, in any view', (_, points) => {
  const layOut = mapOf(points);
  const layouts = VIEWS.map((view) => ({ view, ...layOut(view, { user: view }) }));
  const notable = points.filter((point) => point.notable);

  it('each monument is counted once, by at most 120 markers', () => {
    for (const { view, singles, clusters } of layouts) {
      const counted = [...singles, ...clusters.flatMap(({ members }) => members)];
      const distinct = new Set(counted);
      // At the very edge, a monument's cluster may stand just outside.
      const inner = boundsOf(view, size, 0.7);
      expect(distinct.size).toBe(counted.length);
      expect(points.filter((point) => contains(inner, point) && !distinct.has(point))).toEqual([]);
      expect(singles.length + clusters.length).toBeLessThanOrEqual(120);
    }
  });

  it('a notable place stays in a cluster only beside a better-known one', () => {
    for (const { view, clusters } of layouts) {
      const isOutshone = (point) =>
        notable.some(
          (other) =>
            other !== point &&
            other.fame >= point.fame &&
            pointsApart(point, other, view.zoom) < 2 * CLUSTERING.radius,
        );
      expect(
        clusters.flatMap(({ members }) => members.filter((point) => point.notable && !isOutshone(point))),
      ).toEqual([]);
    }
  });

  it('no cluster touches the user’s dot, and no marker stands on a cluster’s count', () => {
    for (const { view, singles, clusters } of layouts) {
      for (const cluster of clusters) {
        expect(pointsApart(cluster, view, view.zoom)).toBeGreaterThan(
          clusterReach(cluster.members.length) + 9,
        );
        expect(Math.min(...singles.map((point) => pointsApart(cluster, point, view.zoom)))).toBeGreaterThan(
          28,
        );
      }
    }
  });
});

it('leaves the clusters in the middle of the view where they are after a pan', () => {
  const view = { ...KARLSTEJN, zoom: 9.3 };
  const inMiddle = ({ clusters }) =>
    clusters
      .filter((cluster) => contains(boundsOf(view, size, 0.6), cluster))
      .map(({ key, lat, lon }) => [key, lat.toFixed(6), lon.toFixed(6)]);
  expect(inMiddle(realMap(view)).length).toBeGreaterThan(5);
  expect(inMiddle(realMap(shifted(view, 40, -70)))).toEqual(inMiddle(realMap(view)));
});

it('gives the selected monument a marker at any zoom, also when a filter leaves it out', () => {
  const selected = STARTER_MONUMENTS.find(({ notable }) => !notable);
  for (const layOut of [realMap, mapOf([KARLSTEJN]), mapOf([])]) {
    const { singles, clusters } = layOut({ ...selected, zoom: 6 }, { selected });
    expect(singles).toContain(selected);
    expect(clusters.some(({ members }) => members.includes(selected))).toBe(false);
  }
});

it('parts a tapped cluster by zooming, and offers a choice only for monuments on one spot', () => {
  const pair = (metres) => [0, metres].map((north) => ({ id: `${north}`, ...northOf(KARLSTEJN, north) }));
  const from = { ...KARLSTEJN, zoom: 9 };
  expect(mapOf(pair(60))(intoCluster(pair(60), from, size)).singles).toHaveLength(2);
  expect(intoCluster(pair(30), from, size)).toBeUndefined();
});
