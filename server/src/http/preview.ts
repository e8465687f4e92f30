import fastifyCompress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './errors';
import { wantsPage } from './page';

/** Expo puts a hash of the content in the name of every script and asset. */
const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

/** Serves the browser preview where there is one. Its own router handles any page that is no file. */
export async function servePreview(app: FastifyInstance, directory: string | undefined): Promise<void> {
  await app.register(async (preview) => {
    if (directory) {
      // Files are packed at each request, so speed counts for more than the last few percent.
      await preview.register(fastifyCompress, { encodings: ['gzip'], zlibOptions: { level: 1 } });
      await preview.register(fastifyStatic, {
        root: directory,
        setHeaders(reply, path) {
          if (HASHED_NAME.test(path))
            void reply.header('cache-control', 'public, max-age=31536000, immutable');
        },
      });
    }
    preview.setNotFoundHandler((request, reply) => {
      if (directory && request.method === 'GET' && wantsPage(request)) return reply.sendFile('index.html');
      throw notFound('route');
    });
  });
}
