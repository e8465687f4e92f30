import type { Position } from '@castles/core/geo';
import type { Credit } from '@castles/core/models/credit';
import { latSchema, lonSchema } from '@castles/core/models/primitives';
import { z } from 'zod';
import type { PoliteHttp } from '../frame/politeHttp';
import { checkShape, parseJson, TransientError } from '../frame/sourceError';

export const OSM_CREDIT = {
  author: 'OpenStreetMap contributors',
  source: 'OpenStreetMap',
  licence: 'ODbL',
  sourceUrl: 'https://www.openstreetmap.org/copyright',
  licenceUrl: 'https://opendatacommons.org/licenses/odbl/1-0/',
} satisfies Credit;

/** A way or relation lies at the middle of its bounding box. */
export interface OsmElement extends Position {
  /** Such as "way/123". */
  id: string;
  tags: Record<string, string | undefined>;
}

const positionSchema = z.object({ lat: latSchema, lon: lonSchema });

const replySchema = z.object({
  remark: z.string().optional(),
  elements: z.array(
    z.object({
      type: z.string(),
      id: z.number(),
      ...positionSchema.partial().shape,
      center: positionSchema.optional(),
      bounds: z
        .object({ minlat: latSchema, minlon: lonSchema, maxlat: latSchema, maxlon: lonSchema })
        .optional(),
      tags: z.record(z.string(), z.string()).optional(),
    }),
  ),
});

/** The elements that have tags and a position. */
export function elementsOfReply(data: unknown, origin: string): OsmElement[] {
  const { remark, elements } = checkShape(replySchema, data, origin);
  // A query that runs out of time or memory is answered with 200 and whatever was found until then.
  if (remark?.includes('runtime error')) throw new TransientError(`${origin} is incomplete: ${remark}`);
  return elements.flatMap(({ type, id, center, bounds, tags, ...node }) => {
    const middle = bounds && {
      lat: (bounds.minlat + bounds.maxlat) / 2,
      lon: (bounds.minlon + bounds.maxlon) / 2,
    };
    const { lat, lon } = center ?? middle ?? node;
    return tags && lat !== undefined && lon !== undefined ? { id: `${type}/${id}`, lat, lon, tags } : [];
  });
}

export interface OverpassClient {
  /** Runs statements of Overpass QL that end in `out center;`. The settings line is added here. */
  query(statements: string): Promise<OsmElement[]>;
}

export function overpassClient(http: PoliteHttp, url: string): OverpassClient {
  const origin = 'The Overpass reply';
  return {
    query: (statements) =>
      http.request({
        url,
        // Node's fetch waits at most 300 s for a reply to begin, and a query may queue for 15 s.
        form: { data: `[out:json][timeout:270];\n${statements}` },
        patience: 5,
        parse(text) {
          // A busy server can answer 200 with a page of HTML.
          if (text.trimStart().startsWith('<')) throw new TransientError(`${origin} is an error page`);
          return elementsOfReply(parseJson(text, origin), origin);
        },
      }),
  };
}
