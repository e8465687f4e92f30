import { isNull } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { ServerContext } from '../../context';
import { fillProgress } from '../../db/schema/curator';

/** Gives a function that moves a monument to the front of the curator's queue. It writes once for each. */
export function openingRecorder(
  { db, now }: ServerContext,
  log: FastifyBaseLogger,
): (id: string) => Promise<void> {
  const recorded = new Set<string>();
  return async (id) => {
    if (recorded.has(id)) return;
    recorded.add(id);
    const opened = { openedAt: now() };
    await db
      .insert(fillProgress)
      .values({ id, ...opened })
      .onConflictDoUpdate({ target: fillProgress.id, set: opened, setWhere: isNull(fillProgress.openedAt) })
      .catch((error: unknown) => log.warn({ err: error }, 'an opened monument was not queued'));
  };
}
