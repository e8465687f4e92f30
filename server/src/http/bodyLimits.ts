import { finished } from 'node:stream';
import { getHeapStatistics } from 'node:v8';
import underPressure from '@fastify/under-pressure';
import type { FastifyInstance } from 'fastify';
import { Refusal } from './errors';
import { callerOf } from './rateLimits';

export const BODY_LIMITS = {
  /** A route that takes more says so itself. */
  bytes: 64 * 1024,
  jsonDepth: 32,
  jsonValues: 100_000,
  /** Of all one caller's requests under way that are over `bytes`. */
  bytesAtOnce: 24 * 1024 * 1024,
};

const USABLE_SHARE_OF_HEAP = 0.85;

const [QUOTE, BACKSLASH, COMMA, OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,[]{}');

const tooComplex = (excess: string): Refusal => new Refusal(413, 'too_large', `The JSON ${excess}`);

/** Parsing costs time and memory for each value, however few its bytes, so values are counted first. */
function refuseComplexJson(json: Buffer): void {
  const { jsonDepth, jsonValues } = BODY_LIMITS;
  let depth = 0;
  let values = 0;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      for (at++; at < json.length && json[at] !== QUOTE; at++) if (json[at] === BACKSLASH) at++;
    } else if (byte === CLOSE_ARRAY || byte === CLOSE_OBJECT) {
      depth--;
    } else if (byte === COMMA || byte === OPEN_ARRAY || byte === OPEN_OBJECT) {
      if (byte !== COMMA && ++depth > jsonDepth) throw tooComplex(`is nested more than ${jsonDepth} deep`);
      if (++values > jsonValues) throw tooComplex(`holds more than ${jsonValues} values`);
    }
  }
}

function limitJson(api: FastifyInstance): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    try {
      refuseComplexJson(body);
    } catch (refusal) {
      return done(refusal as Refusal);
    }
    void parse(request, body.toString(), done);
  });
}

function limitBytesAtOnce(api: FastifyInstance): void {
  const underWay = new Map<string, number>();
  api.addHook('preParsing', (request, reply, payload, done) => {
    const { 'content-length': length = 0, 'transfer-encoding': isChunked } = request.headers;
    if (!isChunked && Number(length) <= BODY_LIMITS.bytes) return done(null, payload);
    const bytes = Math.min(isChunked ? Infinity : Number(length), request.routeOptions.bodyLimit);
    const caller = callerOf(request);
    const total = (underWay.get(caller) ?? 0) + bytes;
    if (total > BODY_LIMITS.bytesAtOnce) {
      const message = `Send at most ${BODY_LIMITS.bytesAtOnce / 2 ** 20} MiB at a time`;
      return done(new Refusal(429, 'rate_limited', message, 1));
    }
    underWay.set(caller, total);
    finished(reply.raw, () => {
      const left = underWay.get(caller)! - bytes;
      if (left > 0) underWay.set(caller, left);
      else underWay.delete(caller);
    });
    done(null, payload);
  });
}

/** Keeps any one caller from taking the server's time or memory, and sheds load if all of them together do. */
export async function limitBodies(api: FastifyInstance): Promise<void> {
  limitJson(api);
  limitBytesAtOnce(api);
  await api.register(underPressure, {
    maxHeapUsedBytes: getHeapStatistics().heap_size_limit * USABLE_SHARE_OF_HEAP,
    pressureHandler: () =>
      Promise.reject(new Refusal(503, 'unavailable', 'The server is short of memory', 5)),
  });
}
