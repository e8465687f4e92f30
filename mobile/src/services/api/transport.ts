import {
  type Endpoint,
  errorReplySchema,
  pathOf,
  type ReplyOf,
  type RequestOf,
} from '@castles/core/api/endpoint';
import { CallFailure, type FailureKind } from './failure';

const TIMEOUT_MS = 10_000;

const KINDS_BY_STATUS: Record<number, FailureKind> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  429: 'rateLimited',
};

export interface CallOptions {
  token?: string | null;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Sent as the body, in place of JSON. */
  jpeg?: Uint8Array<ArrayBuffer>;
}

/** Calls an endpoint, and gives its checked reply or throws a `CallFailure`. */
export type Call = <E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E> & CallOptions,
) => Promise<ReplyOf<E>>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function readReply(endpoint: Endpoint, status: number, content: unknown): unknown {
  if (status === 204 && !endpoint.reply) return undefined;
  if (status === 200) {
    const reply = endpoint.reply?.safeParse(content);
    if (reply?.success) return reply.data;
  }
  const error = errorReplySchema.safeParse(content).data?.error;
  if (status >= 500) throw new CallFailure('server', error);
  // A portal's 401 or 403 must not sign anyone out or open the Paywall.
  if (!error) throw new CallFailure('badReply');
  throw new CallFailure(KINDS_BY_STATUS[status] ?? 'refused', { ...error, capability: endpoint.access });
}

/** Knows nothing of the phone, so tests and benchmarks can run the app's services in Node. */
export function createCall(baseUrl: string, send: typeof fetch = (...args) => fetch(...args)): Call {
  return async <E extends Endpoint>(endpoint: E, request: RequestOf<E> & CallOptions) => {
    const { token, signal, jpeg, body, timeoutMs = TIMEOUT_MS } = request as CallOptions & { body?: unknown };
    const attempt = new AbortController();
    const abort = (): void => attempt.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();

    let answer: { status: number; content: unknown };
    try {
      const response = await send(baseUrl + pathOf(endpoint, request as object), {
        method: endpoint.method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...(jpeg && { 'content-type': 'image/jpeg' }),
        },
        body: jpeg ?? JSON.stringify(body),
        signal: attempt.signal,
      });
      const isJpeg = response.headers.get('content-type') === 'image/jpeg';
      const content = isJpeg
        ? new Uint8Array(await response.arrayBuffer())
        : parseJson(await response.text());
      answer = { status: response.status, content };
    } catch {
      throw new CallFailure(attempt.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
    return readReply(endpoint, answer.status, answer.content) as ReplyOf<E>;
  };
}
