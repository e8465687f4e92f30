import { MAX_VISITS_PER_CALL } from '@castles/core/api/sync';
import { CallFailure } from '@/services/api/failure';

const FIRST_WAIT_MS = 1000;
/** Short, because the system does not always say when the signal is back. */
const LONGEST_WAIT_MS = 20_000;
const SMALLEST_PAGE = 10;

/** Failures after which a smaller call may get through. */
const isTooMuch = (error: unknown): boolean =>
  error instanceof CallFailure && (error.kind === 'timeout' || error.code === 'too_large');

/**
 * Runs one pass at a time, and retries a failed one with backoff, through `retry` if that is given. The function that
 * it returns asks for a pass, and settles once a pass that began after the call has ended, well or not.
 */
export function passScheduler(
  runPass: (pageSize: number) => Promise<void>,
  retry?: () => Promise<void>,
): () => Promise<void> {
  let running: Promise<void> = Promise.resolve();
  let queued: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let pageSize = MAX_VISITS_PER_CALL;

  async function attempt(): Promise<void> {
    queued = undefined;
    clearTimeout(retryTimer);
    try {
      await runPass(pageSize);
      failures = 0;
      pageSize = Math.min(MAX_VISITS_PER_CALL, pageSize * 2);
    } catch (error) {
      if (isTooMuch(error)) pageSize = Math.max(SMALLEST_PAGE, Math.floor(pageSize / 4));
      const waitMs = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures++);
      // Spread out, so that phones do not all return together after an outage.
      retryTimer = setTimeout(() => void (retry ?? request)(), waitMs * (0.5 + Math.random() / 2));
    }
  }

  function request(): Promise<void> {
    return (queued ??= running = running.then(attempt));
  }
  return request;
}
