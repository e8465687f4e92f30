import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './errors';

/** Serves the browser preview where there is one. Its own router handles any page that is no file. */
export async function servePreview(app: FastifyInstance, directory: string | undefined): Promise<void> {
  if (directory) await app.register(fastifyStatic, { root: directory });
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (directory && wantsPage) return reply.sendFile('index.html');
    throw notFound('route');
  });
}
