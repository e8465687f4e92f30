import { distanceM } from '../../geo';
import type { Monument, Region } from '../../models/monument';
import { czechRoot } from '../../search/czechRoot';
import { fold } from '../../text';

/** Folded and without "kraj" or "region": how else people name each region. */
const REGION_NAMES: Record<Region, string[]> = {
  'Hlavní město Praha': ['praha', 'prague'],
  'Jihočeský kraj': ['jizni cechy', 'south bohemia', 'south bohemian'],
  'Jihomoravský kraj': ['jizni morava', 'south moravia', 'south moravian'],
  'Karlovarský kraj': ['karlovy vary'],
  'Kraj Vysočina': ['highlands'],
  'Královéhradecký kraj': ['hradec kralove', 'kralovehradecko'],
  'Liberecký kraj': ['liberec'],
  'Moravskoslezský kraj': ['moravia silesia', 'moravian silesian'],
  'Olomoucký kraj': ['olomouc'],
  'Pardubický kraj': ['pardubice'],
  'Plzeňský kraj': ['plzen', 'pilsen'],
  'Středočeský kraj': ['stredni cechy', 'central bohemia', 'central bohemian'],
  'Ústecký kraj': ['usti', 'usti nad labem'],
  'Zlínský kraj': ['zlin'],
};

/** People name the town that they set out from, or the district's, as often as the monument's own village. */
const NEARBY_M = 30_000;

/** How a written town, district or region bears on a monument. A higher number is better evidence for it. */
export const TownFit = { elsewhere: -1, unknown: 0, inRegion: 1, nearby: 2, inTown: 4 } as const;

const keyOf = (name: string): string =>
  fold(name)
    .replace(/^u |\b(?:kraj|region|okres|okr|district|obec|\d+)\b/g, '')
    .trim();

/** The same for "Humpolec" and for the "Humpolce" of "u Humpolce". */
const rootOf = (key: string): string => key.split(' ').map(czechRoot).join(' ');

interface Area {
  monuments: Monument[];
  region?: Region;
}

export interface Towns {
  isKnown(written: string): boolean;
  fitOf(written: string): (monument: Monument) => number;
}

/** The catalogue is the only gazetteer at hand: a town lies where its monuments stand. */
export function indexTowns(monuments: readonly Monument[]): Towns {
  const areas = new Map<string, Area>();
  function areaOf(key: string): Area {
    const area = areas.get(key) ?? { monuments: [] };
    areas.set(key, area);
    return area;
  }
  for (const monument of monuments) {
    const keys = [monument.municipality, monument.district].flatMap((name) => (name ? keyOf(name) : []));
    const shortened = keys.map((key) => key.replace(/ (?:nad|pod|u|na|v|ve) .*/, ''));
    for (const key of new Set([...keys, ...shortened])) areaOf(key).monuments.push(monument);
  }
  for (const [region, names] of Object.entries(REGION_NAMES))
    for (const key of [keyOf(region), ...names]) areaOf(key).region = region as Region;
  areas.delete('');
  const areasByRoot = new Map([...areas].map(([key, area]) => [rootOf(key), area]));

  return {
    isKnown: (written) => areas.has(keyOf(written)),
    fitOf(written) {
      const exact = areas.get(keyOf(written));
      const area = exact ?? areasByRoot.get(rootOf(keyOf(written)));
      return (monument) => {
        if (!area) return TownFit.unknown;
        if (area.monuments.includes(monument)) return TownFit.inTown;
        if (area.monuments.some((other) => distanceM(other, monument) <= NEARBY_M)) return TownFit.nearby;
        if (area.region === monument.region) return TownFit.inRegion;
        return exact ? TownFit.elsewhere : TownFit.unknown;
      };
    },
  };
}
