import { and, countDistinct, eq, gt } from 'drizzle-orm';
import { events } from '../../db/schema/events';
import type { JobContext } from '../frame/job';
import { isSuspiciousLoss } from '../frame/losses';
import { SourceError } from '../frame/sourceError';

/** Only upcoming events count as lost, since a source may drop those that are over. */
export async function refuseLostEvents(
  { db, now, options }: JobContext,
  origin: string,
  named: number,
): Promise<void> {
  const [{ had } = { had: 0 }] = await db
    .select({ had: countDistinct(events.title) })
    .from(events)
    .where(and(eq(events.origin, origin), gt(events.startsAt, now())));
  if (options['accept-losses'] || !isSuspiciousLoss(had, named)) return;
  throw new SourceError(
    `It has ${named} events where it had ${had} upcoming. If the loss is real, add --accept-losses.`,
  );
}
