import { DAY_MS, HOUR_MS } from '@castles/core/durations';
import { and, lt, ne, not } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { workInBackground } from '../../backgroundWork';
import type { ServerContext } from '../../context';
import { deletions } from '../../db/schema/deletions';
import { catchUpOnDeletions } from './deleteAgain';
import { appendToLog, dropLogBefore, prepareLog, readLog } from './logFiles';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For a route that deletes by a method other than DELETE. */
    deletes?: boolean;
  }
}

const COPY_EVERY_MS = 1000;
/** Three times as long as a backup may be kept. */
const KEPT_MS = 90 * DAY_MS;

async function copyNewDeletions({ db, now }: ServerContext, directory: string): Promise<void> {
  if ((await db.$count(deletions, not(deletions.isCopied))) === 0) return;
  await db.transaction(async (tx) => {
    const added = await tx
      .update(deletions)
      .set({ isCopied: true })
      .where(not(deletions.isCopied))
      .returning();
    await appendToLog(directory, added, now());
  });
}

/** An account's row stays, since a phone may ask about it years later. */
async function forgetOldDeletions({ db, now }: ServerContext, directory: string): Promise<void> {
  const keptSinceMs = now().getTime() - KEPT_MS;
  await dropLogBefore(directory, new Date(keptSinceMs));
  // Rows outlast their files, so that no deletion passes for one that a backup lacked.
  const isOld = lt(deletions.deletedAt, new Date(keptSinceMs - 2 * DAY_MS));
  await db.delete(deletions).where(and(ne(deletions.kind, 'account'), isOld));
}

/**
 * A backup knows nothing of what was deleted after it, so each deletion is also written outside the database. This
 * first repeats those that the database lacks, and then keeps the log.
 */
export async function keepDeletionLog(
  app: FastifyInstance,
  context: ServerContext,
  directory: string,
): Promise<void> {
  await prepareLog(directory);
  const warn = (file: string, line: number): void =>
    app.log.warn({ file, line }, 'the deletion log has a damaged line');
  let repeated = 0;
  for await (const ofDay of readLog(directory, warn)) repeated += await catchUpOnDeletions(context, ofDay);
  if (repeated > 0) app.log.warn({ repeated }, 'repeated the deletions that the database lacked');

  // A deletion stands even if it cannot be copied yet; the next round tries again.
  const copy = (): Promise<void> =>
    copyNewDeletions(context, directory).catch((err: unknown) =>
      app.log.warn({ err }, 'deletions are not yet in the log'),
    );
  workInBackground(app, { name: 'copying deletions', everyMs: COPY_EVERY_MS }, () =>
    copy().then(() => false),
  );
  app.addHook('onClose', copy);
  // No phone remembers that an account or an entry was deleted, so these are in the log before the reply leaves.
  app.addHook('onRoute', (route) => {
    if (route.method === 'DELETE' || route.config?.deletes) route.onSend = [copy, route.onSend ?? []].flat();
  });
  workInBackground(app, { name: 'forgetting old deletions', everyMs: HOUR_MS }, () =>
    forgetOldDeletions(context, directory).then(() => false),
  );
}
