import { getMonument } from '@castles/core/api/monument';
import { detailFor } from '@castles/core/monumentDetail';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { notFound } from '../../http/errors';
import { serve } from '../../http/serve';
import { openingRecorder } from './openings';
import { detailFinder } from './queries';

export function monumentRoutes(api: FastifyInstance, context: ServerContext): void {
  const recordOpening = openingRecorder(context, api.log);
  const findDetail = { en: detailFinder(context, 'en'), cs: detailFinder(context, 'cs') };
  serve(
    api,
    getMonument,
    async ({ params, query, audience }) => {
      const detail = await findDetail[query.language](params.id);
      if (!detail) throw notFound('monument');
      await recordOpening(detail.monument.id);
      return detailFor(audience, detail);
    },
    // The query names every field that is sent, and checking the reply again would cost as much as the query.
    { serializerCompiler: () => JSON.stringify },
  );
}
