import type { Position } from '@castles/core/geo';
import Supercluster from 'supercluster';
import { type ClusterIndex, CLUSTERING } from './clusters';
import { remembered } from './remembered';

/** The browser map's index. Each zoom is clustered when it is first shown, so the start pays for one and not for all. */
export function indexByZoom(points: readonly Position[]): (indexZoom: number) => ClusterIndex {
  const features = points.map(({ lat, lon }, index): Supercluster.PointFeature<{ index: number }> => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { index },
  }));
  return remembered((zoom) =>
    new Supercluster<{ index: number }>({ ...CLUSTERING, minZoom: zoom, maxZoom: zoom }).load(features),
  );
}
