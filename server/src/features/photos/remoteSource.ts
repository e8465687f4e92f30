import { Refusal } from '../../http/errors';
import { bodyWithin, retryAfterMs, userAgent } from '../../outbound';
import type { PhotoSource } from './photoCache';

/** Wikimedia allows a client two connections for media. */
const CONNECTIONS = 2;
const MAX_WAITING = 100;
const MAX_REDIRECTS = 3;
const MAX_BYTES = 10 * 1024 * 1024;
const PAUSE_AFTER_FAILURE_MS = 30_000;
const LONGEST_PAUSE_MS = 3_600_000;

export interface RemoteOptions {
  /** Nothing is asked of any other origin, whatever a record or a redirect says. */
  origins: string[];
  contact?: string;
  timeoutMs: number;
}

const unavailable = (): Refusal =>
  new Refusal(503, 'photo_unavailable', 'The photo cannot be fetched just now');

/** Asks for a narrower thumbnail than the stored address names, never a wider one: the original may be too small. */
function atWidth(originUrl: string, width: number): string {
  return originUrl.replace(/(?<=\/)\d+(?=px-[^/]*$)|(?<=\?width=)\d+$/, (widest) =>
    String(Math.min(Number(widest), width)),
  );
}

/** Fetches photos from Wikimedia. After a failure of the host or the network it refuses at once for a while. */
export function remoteSource({ origins, contact, timeoutMs }: RemoteOptions): PhotoSource {
  const waiting: (() => void)[] = [];
  let active = 0;
  let pausedUntil = 0;

  function pause(forMs = PAUSE_AFTER_FAILURE_MS): never {
    pausedUntil = Date.now() + Math.min(forMs, LONGEST_PAUSE_MS);
    throw unavailable();
  }

  async function download(address: string): Promise<Buffer | undefined> {
    const signal = AbortSignal.timeout(timeoutMs);
    let url = URL.canParse(address) ? new URL(address) : undefined;
    for (let hop = 0; hop <= MAX_REDIRECTS && url && origins.includes(url.origin); hop++) {
      if (Date.now() < pausedUntil) throw unavailable();
      const headers = { 'user-agent': userAgent(contact) };
      const response = await fetch(url, { headers, signal, redirect: 'manual' }).catch(() => pause());
      if (response.ok) return bodyWithin(response, MAX_BYTES).catch(() => pause());
      await response.body?.cancel().catch(() => undefined);
      // A 500 is how the thumbnailer reports one bad file; these others concern every photo.
      if ([403, 429, 502, 503, 504].includes(response.status)) pause(retryAfterMs(response));
      const location = response.headers.get('location');
      url = location && URL.canParse(location, url.href) ? new URL(location, url) : undefined;
    }
    return undefined;
  }

  return async (originUrl, width) => {
    if (waiting.length >= MAX_WAITING) throw unavailable();
    if (active < CONNECTIONS) active++;
    else await new Promise<void>((proceed) => waiting.push(proceed));
    try {
      return await download(atWidth(originUrl, width));
    } finally {
      // The newest request first: it is the one that is still on somebody's screen.
      const next = waiting.pop();
      if (next) next();
      else active--;
    }
  };
}
