import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Position } from '@castles/core/geo';
import { eq, inArray, sql } from 'drizzle-orm';
import pRetry from 'p-retry';
import type { Database } from '../../db/database';
import { placeSources, surroundings } from '../../db/schema/surroundings';
import { upsertRows } from '../../db/upsertRows';
import type { JobContext } from '../frame/job';
import { OvertakenError } from '../frame/sourceError';
import { matchSurroundings, type Surroundings } from './match';
import type { PlaceSource } from './place';

/** Few enough that the embedded database keeps no request waiting. */
const ROWS_A_READ = 50;

type SourceRow = typeof placeSources.$inferSelect;
type Located = Position & { id: string };

/** Gives the sources that there are to be. It keeps those that it does not change as they are. */
export type SourcesChange = (held: PlaceSource[]) => PlaceSource[];

export interface SurroundingsPlan {
  matched: Surroundings[];
  changed: Surroundings[];
  save(tx: Database): Promise<void>;
}

const readRevisions = (db: Database): Promise<Omit<SourceRow, 'content'>[]> =>
  db
    .select({ id: placeSources.id, revision: placeSources.revision })
    .from(placeSources)
    .orderBy(placeSources.id);

const contentOf = ({
  pois = [],
  surveyed = [],
  stationDistanceM = null,
}: Partial<Surroundings> = {}): string => JSON.stringify([pois, surveyed, stationDistanceM]);

async function thoseChanged(db: Database, matched: Surroundings[]): Promise<Surroundings[]> {
  const changed: Surroundings[] = [];
  for (let start = 0; start < matched.length; start += ROWS_A_READ) {
    const some = matched.slice(start, start + ROWS_A_READ);
    const ids = some.map((row) => row.monumentId);
    const rows = await db.select().from(surroundings).where(inArray(surroundings.monumentId, ids));
    const stored = new Map(rows.map((row) => [row.monumentId, row]));
    changed.push(...some.filter((row) => contentOf(row) !== contentOf(stored.get(row.monumentId))));
  }
  return changed;
}

/** The stored sources and what is served from them. Matching takes seconds, so it holds no transaction. */
export class SurroundingsStore {
  private readonly lastRead = new Map<string, SourceRow>();

  constructor(private readonly db: Database) {}

  private async rows(): Promise<SourceRow[]> {
    const rows: SourceRow[] = [];
    for (const { id, revision } of await readRevisions(this.db)) {
      const known = this.lastRead.get(id);
      const [row] =
        known?.revision === revision
          ? [known]
          : await this.db.select().from(placeSources).where(eq(placeSources.id, id));
      if (!row) continue;
      this.lastRead.set(id, row);
      rows.push(row);
    }
    return rows;
  }

  async sources(): Promise<PlaceSource[]> {
    return (await this.rows()).map((row) => row.content);
  }

  /** Works out what `monuments` are to be offered once the sources have changed. */
  async plan(monuments: readonly Located[], change: SourcesChange): Promise<SurroundingsPlan> {
    const rows = await this.rows();
    const held = rows.map((row) => row.content);
    const sources = change(held);
    const matched = matchSurroundings(monuments, sources);
    const changed = await thoseChanged(this.db, matched);
    const gone = held.map(({ id }) => id).filter((id) => !sources.some((source) => source.id === id));
    const fresh = sources
      .filter((source) => !held.includes(source))
      .map((content) => ({ id: content.id, content, revision: randomUUID() }));
    const save = async (tx: Database): Promise<void> => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('surroundings'))`);
      const planned = rows.map(({ id, revision }) => ({ id, revision }));
      if (!isDeepStrictEqual(await readRevisions(tx), planned)) throw new OvertakenError('the surroundings');
      await tx.delete(placeSources).where(inArray(placeSources.id, [...gone, ...fresh.map(({ id }) => id)]));
      for (const row of fresh) {
        await tx.insert(placeSources).values(row);
        this.lastRead.set(row.id, row);
      }
      await upsertRows(tx, surroundings, changed, 'monumentId');
    };
    return { matched, changed, save };
  }

  /** Plans and saves, and does so again if another run has saved in between. */
  update(
    monuments: readonly Located[],
    change: SourcesChange,
    write: JobContext['write'],
  ): Promise<SurroundingsPlan> {
    const attempt = async (): Promise<SurroundingsPlan> => {
      const plan = await this.plan(monuments, change);
      await write(plan.save);
      return plan;
    };
    return pRetry(attempt, { minTimeout: 0, shouldRetry: ({ error }) => error instanceof OvertakenError });
  }
}
