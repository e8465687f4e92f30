import type { Ring } from '@castles/core/regionOutlines';
import { z } from 'zod';
import { oneLine } from '../catalogue/names';
import type { PoliteHttp } from '../frame/politeHttp';
import { checkShape, parseJson, SourceError, TransientError } from '../frame/sourceError';
import type { SourceFile } from '../frame/sourceFile';
import type { SourceFolder } from '../frame/sourceFolder';
import { geometrySchema, linesOf } from './geoJson';

export const RUIAN_LAYERS = { municipalities: 12, regions: 17 } as const;
const PAGE_SIZE = 500;
const MAX_PAGES = 200;

export interface Area<Name = string> {
  name: Name;
  rings: readonly Ring[];
}

const cutShort = { exceededTransferLimit: z.boolean().optional() };
const failureSchema = z.object({ error: z.object({ code: z.number(), message: z.string() }) });
const areasSchema = z.object({
  ...cutShort,
  properties: z.object(cutShort).optional(),
  features: z.array(
    z.object({ properties: z.object({ nazev: z.string() }), geometry: geometrySchema.nullable() }),
  ),
});

function parseAreas(text: string, origin: string): { areas: Area[]; hasMore: boolean } {
  const data = parseJson(text, origin);
  const { error } = failureSchema.safeParse(data).data ?? {};
  if (error) {
    const message = `${origin} is the error ${error.code}: ${error.message}`;
    throw error.code >= 500 || error.code === 429 ? new TransientError(message) : new SourceError(message);
  }
  const { features, exceededTransferLimit, properties } = checkShape(areasSchema, data, origin);
  return {
    areas: features.map((feature) => ({
      name: oneLine(feature.properties.nazev),
      rings: (feature.geometry ? linesOf(feature.geometry) : []) as unknown as Ring[],
    })),
    hasMore: exceededTransferLimit ?? properties?.exceededTransferLimit ?? features.length >= PAGE_SIZE,
  };
}

/** A whole layer's boundaries, to about 5 m: some fifteen calls in place of one for each monument. */
export async function fetchAreas(http: PoliteHttp, url: string, layer: number): Promise<Area[]> {
  const areas: Area[] = [];
  for (let count = 0; count < MAX_PAGES; count++) {
    const query = new URLSearchParams({
      where: '1=1',
      outFields: 'kod,nazev',
      outSR: '4326',
      maxAllowableOffset: '0.00005',
      geometryPrecision: '5',
      orderByFields: 'objectid',
      resultOffset: `${areas.length}`,
      resultRecordCount: `${PAGE_SIZE}`,
      f: 'geojson',
    });
    const page = await http.request({
      url: `${url}/${layer}/query?${query}`,
      patience: 3,
      parse: (text) => parseAreas(text, 'The RÚIAN reply'),
    });
    areas.push(...page.areas);
    if (!page.hasMore || page.areas.length === 0) return areas;
  }
  throw new SourceError(`RÚIAN never ends layer ${layer}`);
}

/** GeoJSON files of regions or municipalities, with RÚIAN's property `nazev`. */
export function areaFilesIn(folder: SourceFolder): SourceFile[] {
  return folder
    .files(/(region|kraj|vusc|municipalit|obce)[^/]*\.(geo)?json$/i)
    .filter((file) => /"nazev"\s*:/.test(file.text()));
}

export const readAreaFile = (file: SourceFile): Area[] => parseAreas(file.text(), file.name).areas;
