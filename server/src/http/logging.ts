import type { FastifyRequest, FastifyServerOptions } from 'fastify';

/** A failed query's message quotes its values, so a log gets only the kind of error and where it arose. */
function describeError(error: Error & { code?: string; error?: string }): {
  type: string;
  message: string;
  stack: string;
} {
  const cause = (error.cause ?? error) as typeof error;
  const frames = error.stack?.split('\n').filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line)) ?? [];
  // `error` is an identity provider's code; `invalid_client` there points at our settings.
  return {
    type: cause.name ?? error.name,
    message: cause.code ?? error.error ?? '',
    stack: frames.join('\n'),
  };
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
