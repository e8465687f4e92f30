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

const tooComplex = (excess: string): Refusal => new Refusal(413, 'too_large', `The JSON ${excess}`);

/** Where the string that opens at `start` closes: at the next quote after an even number of backslashes. */
function endOfString(json: string, start: number): number {
  for (let end = json.indexOf('"', start + 1); end >= 0; end = json.indexOf('"', end + 1)) {
    let backslashes = 0;
    while (json[end - backslashes - 1] === '\\') backslashes++;
    if (backslashes % 2 === 0) return end;
  }
  return json.length;
}

/** Parsing costs time and memory for each value, however few its bytes, so values are counted first. */
function refuseComplexJson(json: string): void {
  const { jsonDepth, jsonValues } = BODY_LIMITS;
  let depth = 0;
  let values = 0;
  for (let at = 0; at < json.length; at++) {
    const mark = json[at];
    if (mark === '"') at = endOfString(json, at);
    else if (mark === ']' || mark === '}') depth--;
    else if (mark === ',' || mark === '[' || mark === '{') {
      if (mark !== ',' && ++depth > jsonDepth) throw tooComplex(`is nested more than ${jsonDepth} deep`);
      if (++values > jsonValues) throw tooComplex(`holds more than ${jsonValues} values`);
    }
  }
}

function limitJson(api: FastifyInstance): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    try {
      refuseComplexJson(body);
    } catch (refusal) {
      return done(refusal as Refusal);
    }
    // Other requests get a turn between the parsing of a large body and its route.
    const doneNextTurn: typeof done = (...outcome) => void setImmediate(done, ...outcome);
    void parse(request, body, body.length > BODY_LIMITS.bytes ? doneNextTurn : done);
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
