import { type Coverage, getCatalogueChanges, getCoverage } from '@castles/core/api/catalogue';
import { recordIdSchema } from '@castles/core/models/primitives';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { serve } from '../../http/serve';
import { readStanding } from './changes';
import { readCoverage } from './coverage';
import { ENCODINGS, preparedReplies } from './preparedReplies';

/** Counting reads every monument, and anyone may ask. */
const COVERAGE_KEPT_MS = 10_000;

export function catalogueRoutes(api: FastifyInstance, { db, now }: ServerContext): void {
  const replyFor = preparedReplies(db);
  let counted: { until: number; coverage: Promise<Coverage> } | undefined;

  serve(api, getCoverage, () => {
    const at = now().getTime();
    if (!counted || counted.until <= at)
      counted = { until: at + COVERAGE_KEPT_MS, coverage: readCoverage({ db, now }) };
    return counted.coverage;
  });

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
