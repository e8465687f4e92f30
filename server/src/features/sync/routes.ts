import { getTime, syncVisits } from '@castles/core/api/sync';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { userOf } from '../../http/guard';
import { serve } from '../../http/serve';
import { exchangeVisits } from './exchange';

/** A full batch whose every note is 500 escaped emoji. */
const BODY_LIMIT_BYTES = 8 * 1024 * 1024;

export function syncRoutes(api: FastifyInstance, context: ServerContext): void {
  serve(api, getTime, () => ({ now: context.now().toISOString() }));
  serve(api, syncVisits, (request) => exchangeVisits(context, userOf(request), request.body), {
    bodyLimit: BODY_LIMIT_BYTES,
    // Every visit was checked on its way in, and checking a page again takes longer than reading it.
    serializerCompiler: () => JSON.stringify,
  });
}
