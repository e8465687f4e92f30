import { MAX_VISITS_PER_CALL } from '@castles/core/api/sync';
import pRetry from 'p-retry';
import { CallFailure } from '@/services/api/failure';
import { logError } from '@/services/errors/logError';

/** The longest wait is short, because the system does not always say when the signal is back. */
const BACKOFF = { retries: Infinity, minTimeout: 500, maxTimeout: 20_000, randomize: true };
const SMALLEST_PAGE = 10;

/** Failures after which a smaller call may get through. */
const isTooMuch = (error: unknown): boolean =>
  error instanceof CallFailure && (error.kind === 'timeout' || error.code === 'too_large');

/** Whether a pass that failed so is tried again unasked. A programming error or a refusal would only repeat. */
const isRetried = (error: unknown): error is CallFailure =>
  (error instanceof CallFailure && error.isTemporary) || isTooMuch(error);

/**
 * Runs one pass at a time. A failed connection is retried with backoff, and any other error is logged. The function
 * that it returns asks for a pass, and settles once a pass that began after the call has ended, well or not.
 */
export function passScheduler(
  runPass: (pageSize: number) => Promise<void>,
  name = 'sync',
): () => Promise<void> {
  let running: Promise<void> = Promise.resolve();
  let queued: Promise<void> | undefined;
  let failure: CallFailure | undefined;
  let isRetrying = false;
  let pageSize = MAX_VISITS_PER_CALL;

  /** The first attempt is the pass that has just failed. One that was asked for during a wait counts too. */
  async function retry(attemptNumber: number): Promise<void> {
    if (failure && attemptNumber > 1) await request();
    isRetrying = failure !== undefined;
    if (failure) throw failure;
  }

  async function attempt(): Promise<void> {
    queued = failure = undefined;
    try {
      await runPass(pageSize);
      pageSize = Math.min(MAX_VISITS_PER_CALL, pageSize * 2);
    } catch (error) {
      if (!isRetried(error)) return logError(name, error);
      if (isTooMuch(error)) pageSize = Math.max(SMALLEST_PAGE, Math.floor(pageSize / 4));
      failure = error;
      if (!isRetrying) void pRetry(retry, BACKOFF);
    }
  }

  function request(): Promise<void> {
    return (queued ??= running = running.then(attempt));
  }
  return request;
}
