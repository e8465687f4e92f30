import type { Position } from '@castles/core/geo';
import type { Area } from '../clients/ruian';

const BAND_DEGREES = 0.002;
const bandOf = (lat: number): number => Math.floor(lat / BAND_DEGREES);
const NUMBERS_AN_EDGE = 5;

/**
 * Finds the area that holds a position. Edges are kept in thin bands of latitude, so that a question looks
 * at a few thousand of the country's millions.
 */
export function indexAreas<Name>(areas: readonly Area<Name>[]): (position: Position) => Name | undefined {
  const bands = new Map<number, number[]>();
  areas.forEach(({ rings }, area) => {
    for (const ring of rings) {
      ring.forEach(([toLon, toLat], index) => {
        const [fromLon, fromLat] = ring.at(index - 1)!;
        for (let band = bandOf(Math.min(fromLat, toLat)); band <= bandOf(Math.max(fromLat, toLat)); band++) {
          const edges = bands.get(band) ?? [];
          if (edges.push(area, fromLon, fromLat, toLon, toLat) === NUMBERS_AN_EDGE) bands.set(band, edges);
        }
      });
    }
  });

  return ({ lat, lon }) => {
    const edges = bands.get(bandOf(lat)) ?? [];
    let isInside = false;
    // An area's edges lie together, and a ray from inside it crosses an odd number of them.
    for (let at = 0; at < edges.length; at += NUMBERS_AN_EDGE) {
      const fromLat = edges[at + 2]!;
      const toLat = edges[at + 4]!;
      if (fromLat > lat !== toLat > lat) {
        const fromLon = edges[at + 1]!;
        if (lon < fromLon + ((edges[at + 3]! - fromLon) * (lat - fromLat)) / (toLat - fromLat))
          isInside = !isInside;
      }
      if (isInside && edges[at + NUMBERS_AN_EDGE] !== edges[at]) return areas[edges[at]!]?.name;
    }
    return undefined;
  };
}
