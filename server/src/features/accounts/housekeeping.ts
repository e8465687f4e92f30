import { MINUTE_MS } from '@castles/core/durations';
import { lte } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { workInBackground } from '../../backgroundWork';
import { handoffs, proofs, rateLimits, revocations } from '../../db/schema/accounts';
import { revokeTokens } from './deletion';
import type { AccountsContext } from './parts';
import { closeUnusedSessions } from './sessions';

const EVERY_MS = 10 * MINUTE_MS;

/** Drops what has expired, and tries Apple again. Several instances may run it at once. */
export async function tidyAccounts(context: AccountsContext, log: FastifyBaseLogger): Promise<void> {
  const { db, now } = context;
  for (const table of [handoffs, proofs]) await db.delete(table).where(lte(table.expiresAt, now()));
  await db.delete(rateLimits).where(lte(rateLimits.expire, now().getTime()));
  await closeUnusedSessions(context);
  const queued = await db.select().from(revocations);
  await revokeTokens(
    context,
    queued.map(({ refreshToken }) => refreshToken),
    log,
  );
}

export function keepAccountsTidy(api: FastifyInstance, context: AccountsContext): void {
  workInBackground(api, { name: 'housekeeping', everyMs: EVERY_MS }, () =>
    tidyAccounts(context, api.log).then(() => false),
  );
}
