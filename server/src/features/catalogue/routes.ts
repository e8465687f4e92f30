import { getCatalogueChanges } from '@castles/core/api/catalogue';
import { recordIdSchema } from '@castles/core/models/primitives';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { serve } from '../../http/serve';
import { readStanding } from './changes';
import { ENCODINGS, preparedReplies } from './preparedReplies';

export function catalogueRoutes(api: FastifyInstance, { db }: ServerContext): void {
  const replyFor = preparedReplies(db);

  serve(api, getCatalogueChanges, async ({ query, headers }, reply) => {
    const standing = await readStanding(db, recordIdSchema.safeParse(query.since).data);
    const tagOf = (version: string): string => `"${version}.${standing.since + 1}"`;
    const cacheHeaders = (version: string): Record<string, string> => ({
      'cache-control': 'no-cache',
      vary: 'accept-encoding',
      etag: `W/${tagOf(version)}`,
    });
    if (headers['if-none-match']?.includes(tagOf(standing.version))) {
      return reply.status(304).headers(cacheHeaders(standing.version)).send();
    }
    const prepared = await replyFor(standing);
    const encoding = negotiate(String(headers['accept-encoding'] ?? ''), ENCODINGS) ?? 'identity';
    const body = await prepared.body(encoding);
    if (encoding !== 'identity') void reply.header('content-encoding', encoding);
    return reply.headers(cacheHeaders(prepared.version)).type('application/json; charset=utf-8').send(body);
  });
}
