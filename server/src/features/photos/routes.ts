import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';

export type PhotosParts = object;

export function photosRoutes(
  _api: FastifyInstance,
  _context: ServerContext & { photos: PhotosParts },
): void {}
