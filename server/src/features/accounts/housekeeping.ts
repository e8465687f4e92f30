import { MINUTE_MS } from '@castles/core/durations';
import { lte } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { handoffs, proofs, rateCounts, revocations } from '../../db/schema/accounts';
import { revokeTokens } from './deletion';
import type { AccountsContext } from './parts';

const EVERY_MS = 10 * MINUTE_MS;

/** Drops what has expired, and tries Apple again. Several instances may run it at once. */
export async function tidyAccounts(context: AccountsContext, log: FastifyBaseLogger): Promise<void> {
  const { db, now } = context;
  for (const table of [handoffs, proofs, rateCounts])
    await db.delete(table).where(lte(table.expiresAt, now()));
  const queued = await db.select().from(revocations);
  await revokeTokens(
    context,
    queued.map(({ refreshToken }) => refreshToken),
    log,
  );
}

export function keepAccountsTidy(api: FastifyInstance, context: AccountsContext): void {
  const round = (): void =>
    void tidyAccounts(context, api.log).catch((err: unknown) => api.log.warn({ err }, 'housekeeping failed'));
  const timer = setInterval(round, EVERY_MS).unref();
  api.addHook('onClose', () => clearInterval(timer));
}
