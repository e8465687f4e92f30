import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';

export type BillingParts = object;

export function billingRoutes(
  _api: FastifyInstance,
  _context: ServerContext & { billing: BillingParts },
): void {}
