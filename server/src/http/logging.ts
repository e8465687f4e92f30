import type { FastifyRequest, FastifyServerOptions } from 'fastify';

/** A failed query's message quotes its values, so a log gets only the kind of error and where it arose. */
function describeError(error: Error & { code?: string }): { type: string; message: string; stack: string } {
  const cause = (error.cause ?? error) as typeof error;
  const frames = error.stack?.split('\n').filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line)) ?? [];
  return { type: cause.name, message: cause.code ?? '', stack: frames.join('\n') };
}

/** Logs name the route, never the address: an address can hold a token. */
export function privateLogger(level: string, stream?: NodeJS.WritableStream): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
      err: describeError,
    },
  };
}
