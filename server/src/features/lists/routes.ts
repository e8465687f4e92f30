import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';

export function listsRoutes(_api: FastifyInstance, _context: ServerContext): void {}
