import { MINUTE_MS } from '@castles/core/durations';
import { normalizeIP } from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { rateCounts } from '../db/schema/accounts';
import { hashOf } from '../tokens';
import { Refusal } from './errors';

export interface RateLimit {
  max: number;
  minutes: number;
}

export const RATE_LIMITS = {
  mailPerRecipient: { max: 5, minutes: 15 },
  mailPerClient: { max: 30, minutes: 60 },
  signInPerClient: { max: 60, minutes: 5 },
  writes: { max: 600, minutes: 1 },
} satisfies Record<string, RateLimit>;
export type RateLimits = Record<keyof typeof RATE_LIMITS, RateLimit>;

/** A small limit is counted exactly. A large one goes to the database in steps, so most calls cost no query. */
const SHARED_STEPS = 60;

/** Counts one call for a key, and refuses it once the key has had its share of the current window. */
export type Limiter = (key: string) => Promise<void>;

export function rateLimiter({ db, now }: ServerContext, name: string, { max, minutes }: RateLimit): Limiter {
  const windowMs = minutes * MINUTE_MS;
  const step = Math.ceil(max / SHARED_STEPS);
  /** This instance's calls in the window; Infinity once all instances together are over the limit. */
  let counts = new Map<string, number>();
  let windowEnd = 0;

  async function addToShared(key: string): Promise<number> {
    const [shared] = await db
      .insert(rateCounts)
      .values({ keyHash: hashOf(`${name} ${windowEnd} ${key}`), count: step, expiresAt: new Date(windowEnd) })
      .onConflictDoUpdate({ target: rateCounts.keyHash, set: { count: sql`${rateCounts.count} + ${step}` } })
      .returning({ count: rateCounts.count });
    return shared!.count;
  }

  return async (key) => {
    const time = now().getTime();
    if (time >= windowEnd) [counts, windowEnd] = [new Map(), time - (time % windowMs) + windowMs];
    const [window, seconds] = [counts, Math.ceil((windowEnd - time) / 1000)];
    const count = (window.get(key) ?? 0) + 1;
    window.set(key, count);
    if (count <= max && (count % step !== 0 || (await addToShared(key)) <= max)) return;
    window.set(key, Infinity);
    throw new Refusal(
      429,
      'rate_limited',
      `Too many requests: the limit is ${max} in ${minutes} min`,
      seconds,
    );
  };
}

/** An IPv4 address or an IPv6 /64, since one subscriber holds a whole /64. */
export const clientOf = (request: FastifyRequest): string => normalizeIP(request.ip);

/** Limits every route that changes something: by account, or by client for a guest. */
export function limitWrites(api: FastifyInstance, context: ServerContext, limit: RateLimit): void {
  const countWrite = rateLimiter(context, 'writes', limit);
  const hook = (request: FastifyRequest): Promise<void> => countWrite(request.user?.id ?? clientOf(request));
  api.addHook('onRoute', (route) => {
    const isRead = route.method === 'GET' || route.method === 'HEAD';
    // The stores send their notifications in bursts, from few addresses.
    if (isRead || route.config?.access === 'storeNotifications') return;
    route.onRequest = [hook, route.onRequest ?? []].flat();
  });
}
