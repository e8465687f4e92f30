import { normalizeIP } from '@fastify/rate-limit';
import { getTableName } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { rateLimits } from '../db/schema/accounts';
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
  mistakesPerClient: { max: 30, minutes: 60 },
  writes: { max: 600, minutes: 1 },
} satisfies Record<string, RateLimit>;
export type RateLimits = Record<keyof typeof RATE_LIMITS, RateLimit>;

/** A small limit is counted exactly. A large one goes to the database in steps, so most calls cost no query. */
const SHARED_STEPS = 60;

/** Counts one call for a key, and refuses it once the key has had its share of the current window. */
export type Limiter = (key: string) => Promise<void>;

/** The library sends plain SQL, which both engines' drivers take in the same way. */
function sqlClientOf(db: Database): {
  query(statement: { text: string; values: unknown[] }): Promise<unknown>;
} {
  const { $client } = db as Database & { $client: Pick<Pool, 'query'> };
  return { query: ({ text, values }) => $client.query(text, values) };
}

export function rateLimiter(
  { db }: Pick<ServerContext, 'db'>,
  name: string,
  { max, minutes }: RateLimit,
): Limiter {
  const step = Math.ceil(max / SHARED_STEPS);
  const limit = { keyPrefix: name, points: max, duration: minutes * 60 };
  const onThisInstance = new RateLimiterMemory(limit);
  const onAllInstances = new RateLimiterPostgres({
    ...limit,
    storeClient: sqlClientOf(db),
    storeType: 'client',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
  });

  return async (key) => {
    try {
      const { consumedPoints } = await onThisInstance.consume(key);
      if (consumedPoints % step === 0) await onAllInstances.consume(hashOf(key), step);
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      const seconds = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
      // Other instances have used up the limit, so the calls between two steps are refused too.
      if ((await onThisInstance.get(key))?.remainingPoints) await onThisInstance.block(key, seconds);
      throw new Refusal(
        429,
        'rate_limited',
        `Too many requests: the limit is ${max} in ${minutes} min`,
        seconds,
      );
    }
  };
}

/** An IPv4 address or an IPv6 /64, since one subscriber holds a whole /64. */
export const clientOf = (request: FastifyRequest): string => normalizeIP(request.ip);

export const callerOf = (request: FastifyRequest): string => request.user?.id ?? clientOf(request);

/** Limits every route that changes something: by account, or by client for a guest. */
export function limitWrites(api: FastifyInstance, context: ServerContext, limit: RateLimit): void {
  const countWrite = rateLimiter(context, 'writes', limit);
  const hook = (request: FastifyRequest): Promise<void> => countWrite(callerOf(request));
  api.addHook('onRoute', (route) => {
    const isRead = route.method === 'GET' || route.method === 'HEAD';
    // The stores send their notifications in bursts, from few addresses.
    if (isRead || route.config?.access === 'storeNotifications') return;
    route.onRequest = [hook, route.onRequest ?? []].flat();
  });
}
