import { POI_KINDS } from '@castles/core/models/poi';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { placeSources, surroundings } from '../../db/schema/surroundings';
import { SourceError } from '../frame/sourceError';
import type { Surroundings } from './match';
import type { Place, PlaceSource } from './place';

/** Below this many, a source can lose half of a kind by ordinary change. */
const TOO_FEW_TO_JUDGE = 10;
const ROWS_PER_INSERT = 1000;

export async function readSources(db: Database): Promise<PlaceSource[]> {
  return (await db.select().from(placeSources).orderBy(placeSources.id)).map(({ content }) => content);
}

/** By name where there is one, since a feed may renumber its stops. */
const identityOf = (place: Place): string => `${place.kind} ${place.name || place.ref}`;

/** Refuses a cut-off download, and another area's file that happens to have the same name. */
export function refuseSuspicious(source: PlaceSource, before: PlaceSource): void {
  const now = new Set(source.places.map(identityOf));
  for (const kind of POI_KINDS) {
    const had = before.places.filter((place) => place.kind === kind);
    const kept = had.filter((place) => now.has(identityOf(place))).length;
    if (kept >= had.length / 2 || (had.length < TOO_FEW_TO_JUDGE && now.size > 0)) continue;
    throw new SourceError(
      `"${source.id}" has only ${kept} of the ${had.length} ${kind} records that it had, so nothing was changed. ` +
        'If it is another source, rename its file. If the loss is real, add --accept-losses.',
    );
  }
}

export async function saveSource(tx: Database, content: PlaceSource): Promise<void> {
  await tx
    .insert(placeSources)
    .values({ id: content.id, content })
    .onConflictDoUpdate({ target: placeSources.id, set: { content: sql`excluded.content` } });
}

export async function forgetSource(tx: Database, id: string): Promise<void> {
  await tx.delete(placeSources).where(eq(placeSources.id, id));
}

const contentOf = ({ pois, surveyed }: Pick<Surroundings, 'pois' | 'surveyed'>): string =>
  JSON.stringify([pois, surveyed]);

/** Writes the rows that differ from those stored, and gives them. */
export async function saveSurroundings(tx: Database, matched: Surroundings[]): Promise<Surroundings[]> {
  const stored = new Map(
    (await tx.select().from(surroundings)).map((row) => [row.monumentId, contentOf(row)]),
  );
  const unsurveyed = contentOf({ pois: [], surveyed: [] });
  const changed = matched.filter((row) => contentOf(row) !== (stored.get(row.monumentId) ?? unsurveyed));
  for (let start = 0; start < changed.length; start += ROWS_PER_INSERT) {
    await tx
      .insert(surroundings)
      .values(changed.slice(start, start + ROWS_PER_INSERT))
      .onConflictDoUpdate({
        target: surroundings.monumentId,
        set: { pois: sql`excluded.pois`, surveyed: sql`excluded.surveyed` },
      });
  }
  return changed;
}
