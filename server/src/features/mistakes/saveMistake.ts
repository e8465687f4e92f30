import { MAX_OPEN_MISTAKES_A_MONUMENT, type Mistake } from '@castles/core/models/mistake';
import type { Poi } from '@castles/core/models/poi';
import { and, eq, ne, not } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { monuments } from '../../db/schema/catalogue';
import { mistakes } from '../../db/schema/mistakes';
import { surroundings } from '../../db/schema/surroundings';
import { notFound, Refusal } from '../../http/errors';
import { quoted } from '../moderation/openReports';

function inWords(poi: Poi | undefined): string {
  if (!poi) return 'a place that is no longer offered';
  const { kind, name, lat, lon, credits } = poi;
  return `${kind} ${quoted(name)} at ${lat}, ${lon}, from ${credits.map(({ author }) => author).join(' and ')}`;
}

export async function saveMistake(
  db: Database,
  { poiId, position, ...mistake }: Mistake,
  now: Date,
): Promise<void> {
  const [monument] = await db
    .select({ pois: surroundings.pois })
    .from(monuments)
    .leftJoin(surroundings, eq(surroundings.monumentId, monuments.id))
    .where(eq(monuments.id, mistake.monumentId));
  if (!monument) throw notFound('monument');
  const others = and(
    eq(mistakes.monumentId, mistake.monumentId),
    not(mistakes.handled),
    ne(mistakes.id, mistake.id),
  );
  if ((await db.$count(mistakes, others)) >= MAX_OPEN_MISTAKES_A_MONUMENT) {
    throw new Refusal(
      409,
      'too_many',
      `This monument has ${MAX_OPEN_MISTAKES_A_MONUMENT} open reports already`,
    );
  }
  const place = poiId && inWords(monument.pois?.find(({ id }) => id === poiId));
  await db
    .insert(mistakes)
    .values({ ...mistake, ...position, place, createdAt: now })
    .onConflictDoNothing();
}
