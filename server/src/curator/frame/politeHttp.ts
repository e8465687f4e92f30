import { setTimeout as sleep } from 'node:timers/promises';
import pRetry, { type RetryContext } from 'p-retry';
import { OperatorError } from '../../operatorError';
import { bodyWithin, retryAfterMs, userAgent } from '../../outbound';
import type { ReplyCache } from './replyCache';
import type { CuratorSettings } from './settings';
import { SourceError, TransientError } from './sourceError';
import { MAX_SOURCE_BYTES } from './sourceFile';

const RETRIES = 3;
const LONGEST_WAIT_MS = 15 * 60_000;
/** Wikimedia asks for a pause of 5 s after a call that took over a second. */
const SLOW_CALL_MS = 1000;
const PAUSES_AFTER_SLOW_CALL = 15;

export interface SourceRequest<Result> {
  url: string;
  /** Sent as a POST. */
  form?: Record<string, string>;
  /** How many times the usual time-out this call may take. */
  patience?: number;
  /** Throws SourceError for a failure inside a 200, or TransientError to have the call repeated. */
  parse(text: string): Result;
}

/** Every call to an outside source: identified, one at a time for each host, paced, retried and cached. */
export class PoliteHttp {
  private readonly queues = new Map<string, Promise<unknown>>();
  private readonly quietUntil = new Map<string, number>();

  constructor(
    private readonly settings: CuratorSettings,
    private readonly cache: ReplyCache,
    private readonly progress: (line: string) => void,
  ) {}

  /** Rejects with SourceError once the source has had its chances. */
  request<Result>(request: SourceRequest<Result>): Promise<Result> {
    const { host } = new URL(request.url);
    const result = Promise.resolve(this.queues.get(host)).then(() => this.cachedOrFetched(request));
    this.queues.set(host, Promise.allSettled([result]));
    return result;
  }

  private async cachedOrFetched<Result>(request: SourceRequest<Result>): Promise<Result> {
    const key = JSON.stringify([request.url, request.form]);
    const cached = await this.cache.get(key);
    if (cached !== undefined) return request.parse(cached);
    const attempt = async (): Promise<Result> => {
      const text = await this.fetchText(request);
      const result = request.parse(text);
      await this.cache.put(key, text);
      return result;
    };
    return pRetry(attempt, {
      retries: RETRIES,
      minTimeout: 0,
      shouldRetry: (failure) => this.waitOut(failure),
    });
  }

  /** False for a failure that waiting does not mend. A source's own Retry-After outranks our back-off. */
  private async waitOut({ error, retriesConsumed }: RetryContext): Promise<boolean> {
    if (!(error instanceof TransientError)) return false;
    const waitMs = error.retryAfterMs ?? this.settings.CURATOR_RETRY_MS * 2 ** retriesConsumed;
    const wait = `${Math.ceil(waitMs / 1000)} s`;
    if (waitMs > LONGEST_WAIT_MS) throw new SourceError(`${error.message}, and asks for a wait of ${wait}`);
    this.progress(`${error.message}; trying again in ${wait}`);
    return sleep(waitMs, true);
  }

  private async fetchText({ url, form, patience = 1 }: SourceRequest<unknown>): Promise<string> {
    const { CURATOR_CONTACT, CURATOR_PAUSE_MS, CURATOR_TIMEOUT_MS } = this.settings;
    if (!CURATOR_CONTACT) {
      throw new OperatorError(
        'The live sources ask who is calling: set CURATOR_CONTACT to your e-mail or web address. ' +
          'To read saved files instead, give --from DIR.',
      );
    }
    const { host } = new URL(url);
    const pauseMs = (this.quietUntil.get(host) ?? 0) - Date.now();
    if (pauseMs > 0) await sleep(pauseMs);
    const startedAt = Date.now();
    try {
      const response = await fetch(url, {
        ...(form && { method: 'POST', body: new URLSearchParams(form) }),
        headers: { 'user-agent': userAgent(CURATOR_CONTACT) },
        signal: AbortSignal.timeout(CURATOR_TIMEOUT_MS * patience),
      });
      return await textOf(response, host);
    } catch (error) {
      throw error instanceof SourceError ? error : connectionError(error as Error, host);
    } finally {
      const pauses = Date.now() - startedAt > SLOW_CALL_MS ? PAUSES_AFTER_SLOW_CALL : 1;
      this.quietUntil.set(host, Date.now() + CURATOR_PAUSE_MS * pauses);
    }
  }
}

async function textOf(response: Response, host: string): Promise<string> {
  const { ok, status } = response;
  if (!ok) {
    await response.body?.cancel();
    const message = `${host} answered ${status}`;
    const mayPass = status === 408 || status === 429 || status >= 500;
    throw mayPass ? new TransientError(message, retryAfterMs(response)) : new SourceError(message);
  }
  const body = await bodyWithin(response, MAX_SOURCE_BYTES);
  if (!body) throw new SourceError(`${host} sent more than the limit of 256 MB`);
  return new TextDecoder().decode(body);
}

function connectionError(error: Error, host: string): SourceError {
  if (error.name === 'TimeoutError') return new TransientError(`${host} did not answer in time`);
  const cause = (error.cause ?? error) as NodeJS.ErrnoException;
  const message = `${host} could not be reached (${cause.code ?? cause.message})`;
  // With no network or a wrong address, waiting would not help.
  const isHopeless = ['ENOTFOUND', 'EAI_AGAIN', 'ENETUNREACH', 'ECONNREFUSED'].includes(cause.code ?? '');
  return isHopeless ? new SourceError(message) : new TransientError(message);
}
