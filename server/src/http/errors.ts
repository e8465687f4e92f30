import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A refusal that the caller is told of, as `{error: {code, message}}`. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const notFound = (what: string): Refusal => new Refusal(404, 'not_found', `No such ${what}`);

const CODES_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
};

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status < 500) return new Refusal(status, CODES_BY_STATUS[status] ?? 'bad_request', error.message);
  return new Refusal(500, 'internal', 'The server failed; nothing was changed');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = asRefusal(error);
  if (code === 'internal') request.log.error({ err: error }, 'request failed');
  void reply.status(statusCode).send({ error: { code, message } });
}
