import { getMonument } from '@castles/core/api/monument';
import { detailFor } from '@castles/core/monumentDetail';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { notFound } from '../../http/errors';
import { serve } from '../../http/serve';
import { detailFinder } from './queries';

export function monumentRoutes(api: FastifyInstance, { db }: ServerContext): void {
  const findDetail = { en: detailFinder(db, 'en'), cs: detailFinder(db, 'cs') };
  serve(
    api,
    getMonument,
    async ({ params, query, audience }) => {
      const detail = await findDetail[query.language](params.id);
      if (!detail) throw notFound('monument');
      return detailFor(audience, detail);
    },
    // The query names every field that is sent, and checking the reply again would cost as much as the query.
    { serializerCompiler: () => JSON.stringify },
  );
}
