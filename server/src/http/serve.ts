import { type Endpoint, errorReplySchema, type ParsedPart, type ReplyOf } from '@castles/core/api/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';

export type RequestFor<E extends Endpoint> = FastifyRequest<{
  Params: ParsedPart<E, 'params'>;
  Querystring: ParsedPart<E, 'query'>;
  Body: ParsedPart<E, 'body'>;
}>;

/** A handler returns the endpoint's reply, or the Fastify reply when it has sent one itself. */
type Answer<E extends Endpoint> = ReplyOf<E> | FastifyReply;

/** Routes an endpoint with its schemas and its access rule. */
export function serve<E extends Endpoint>(
  api: FastifyInstance,
  endpoint: E,
  handler: (request: RequestFor<E>, reply: FastifyReply) => Answer<E> | Promise<Answer<E>>,
  options: Omit<RouteShorthandOptions, 'handler'> = {},
): void {
  const { method, path, summary, access, params, query, body, reply: replySchema } = endpoint;
  api.route({
    ...options,
    method,
    url: path,
    config: { ...options.config, access },
    schema: {
      summary,
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: {
        ...(replySchema ? { 200: replySchema } : { 204: z.undefined() }),
        default: errorReplySchema,
      },
    },
    handler: async (request, reply) =>
      handler(request as RequestFor<E>, reply.status(replySchema ? 200 : 204)),
  });
}
