import { z } from 'zod';
import { checkShape, parseJson } from '../frame/sourceError';
import type { SourceFile } from '../frame/sourceFile';
import type { SourceFolder } from '../frame/sourceFolder';
import { geometrySchema, middleOf } from './geoJson';
import { elementsOfReply, type OsmElement } from './overpass';

const OVERPASS_REPLY = /"(osm3s|elements)"\s*:/;
const OSM_FEATURE = /"@?id"\s*:\s*"(node|way|relation)\\?\/\d/;

const exportSchema = z.object({
  features: z.array(
    z.object({
      id: z.unknown().optional(),
      properties: z.record(z.string(), z.unknown()).nullish(),
      geometry: geometrySchema.nullable(),
    }),
  ),
});

/** Saved Overpass replies and overpass-turbo GeoJSON exports. They need no stated licence: it is the ODbL. */
export function osmFilesIn(folder: SourceFolder): SourceFile[] {
  return folder
    .files(/\.(geo)?json$/i)
    .filter((file) => OVERPASS_REPLY.test(file.text()) || OSM_FEATURE.test(file.text()));
}

export function readOsmFile(file: SourceFile): OsmElement[] {
  const data = parseJson(file.text(), file.name);
  if (OVERPASS_REPLY.test(file.text())) return elementsOfReply(data, file.name);
  return checkShape(exportSchema, data, file.name).features.flatMap(({ id, properties, geometry }) => {
    const tags = Object.entries(properties ?? {}).filter(
      (tag): tag is [string, string] => !tag[0].startsWith('@') && typeof tag[1] === 'string',
    );
    const middle = geometry && middleOf(geometry);
    if (!middle || tags.length === 0) return [];
    return { id: String(properties?.['@id'] ?? id), ...middle, tags: Object.fromEntries(tags) };
  });
}
