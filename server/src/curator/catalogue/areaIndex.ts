import type { Position } from '@castles/core/geo';
import whichPolygon from 'which-polygon';
import type { Area } from '../clients/ruian';

/** Gives a function that finds the area that holds a position. */
export function indexAreas<Name>(areas: readonly Area<Name>[]): (position: Position) => Name | undefined {
  const features = areas.map(({ name, rings }) => {
    // Any ring may be an outside, with any of the others as its holes.
    const polygons = rings.map((outside) => [outside, ...rings.filter((ring) => ring !== outside)]);
    const geometry = { type: 'MultiPolygon' as const, coordinates: polygons as unknown as number[][][][] };
    return { type: 'Feature' as const, properties: { name }, geometry };
  });
  const areaAt = whichPolygon({ type: 'FeatureCollection', features });
  return ({ lat, lon }) => areaAt([lon, lat])?.name;
}
