import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/outage';
import { sendErrorPage } from './errorPage';
import { wantsPage } from './page';

/** A refusal that the caller is told of, as `{error: {code, message}}`. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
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
  // Neither text says what became of the request: a commit can succeed and its answer be lost.
  if (isOutage(error)) return new Refusal(503, 'unavailable', 'The database is not available', 5);
  return new Refusal(500, 'internal', 'The server failed while handling this request');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  const { statusCode, code, message, retryAfterSeconds } = refusal;
  if (statusCode >= 500 && refusal !== error) request.log.error({ err: error }, 'request failed');
  if (retryAfterSeconds) void reply.header('retry-after', retryAfterSeconds);
  if (statusCode === 401) void reply.header('www-authenticate', 'Bearer');
  void reply.status(statusCode);
  if (wantsPage(request)) void sendErrorPage(reply);
  else void reply.send({ error: { code, message } });
}
