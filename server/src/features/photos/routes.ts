import { PHOTO_WIDTHS, type PhotoWidth } from '@castles/core/models/photo';
import { recordIdSchema } from '@castles/core/models/primitives';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { photoCache, type PhotoSource } from './photoCache';

export interface PhotosParts {
  source: PhotoSource;
}

/** Short enough for a photo that was taken down to leave the phones too. */
const CACHE_SECONDS = 7 * 86_400;

export function photosRoutes(api: FastifyInstance, context: ServerContext & { photos: PhotosParts }): void {
  const jpegOf = photoCache(context, context.photos.source);

  api.get<{ Params: { id: string }; Querystring: { width: PhotoWidth } }>(
    '/photos/:id',
    {
      config: { access: 'browse' },
      schema: {
        summary: "A monument's photo as a JPEG",
        params: z.object({ id: recordIdSchema }),
        querystring: z.object({ width: z.coerce.number().pipe(z.literal(PHOTO_WIDTHS)).default(960) }),
      },
    },
    async ({ params, query }, reply) => {
      const jpeg = await jpegOf(params.id, query.width);
      return reply.header('cache-control', `public, max-age=${CACHE_SECONDS}`).type('image/jpeg').send(jpeg);
    },
  );
}
