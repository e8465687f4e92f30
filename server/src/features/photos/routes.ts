import { getMonumentPhoto } from '@castles/core/api/photos';
import type { PhotoWidth } from '@castles/core/models/photo';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { photoCache, type PhotoSource } from './photoCache';

export interface PhotosParts {
  source: PhotoSource;
}

/** Short enough for a photo that was taken down to leave the phones too. */
const CACHE_SECONDS = 7 * 86_400;

export function photosRoutes(api: FastifyInstance, context: ServerContext & { photos: PhotosParts }): void {
  const jpegOf = photoCache(context, context.photos.source);
  const { path, access, summary, params, query } = getMonumentPhoto;

  api.get<{ Params: { id: string }; Querystring: { width: PhotoWidth } }>(
    path,
    { config: { access }, schema: { summary, params, querystring: query } },
    async (request, reply) => {
      const jpeg = await jpegOf(request.params.id, request.query.width);
      return reply.header('cache-control', `public, max-age=${CACHE_SECONDS}`).type('image/jpeg').send(jpeg);
    },
  );
}
