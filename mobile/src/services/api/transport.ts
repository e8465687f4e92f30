import {
  type Endpoint,
  errorReplySchema,
  pathOf,
  type ReplyOf,
  type RequestOf,
} from '@castles/core/api/endpoint';
import { CallFailure, type FailureKind } from './failure';
import { readBody } from './readBody';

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

interface Answer {
  status: number;
  content: unknown;
}

function readReply(endpoint: Endpoint, { status, content }: Answer): unknown {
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
    const url = baseUrl + pathOf(endpoint, request as object);
    const init: RequestInit = {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(jpeg && { 'content-type': 'image/jpeg' }),
      },
      body: jpeg ?? JSON.stringify(body),
    };

    const attempt = new AbortController();
    const abort = (): void => attempt.abort();
    // Expo's fetch can leave a broken body pending for ever, even after an abort.
    const aborted = new Promise<never>((_, reject) => attempt.signal.addEventListener('abort', reject));
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();

    async function ask(): Promise<Answer> {
      const response = await send(url, { ...init, signal: attempt.signal });
      return { status: response.status, content: await readBody(response) };
    }

    let answer: Answer;
    try {
      answer = await Promise.race([aborted, ask()]);
    } catch {
      throw new CallFailure(attempt.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
    return readReply(endpoint, answer) as ReplyOf<E>;
  };
}
