import type { Region } from '@castles/core/models/monument';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { curatorMemory, type MonumentRow, monuments, type PhotoRow, photos } from '../../db/schema/catalogue';
import { readNewestVersion } from '../../features/catalogue/changes';
import type { HeritageRecord, NpuList } from '../clients/npu';
import type { OsmElement } from '../clients/overpass';
import type { Article } from '../clients/wikipedia';
import type { Correction } from './corrections';
import { fileNameOf } from './photoRows';

/** All of a monument's row that the starter, the sources and the corrections decide. */
export type Entry = Omit<MonumentRow, 'cover' | 'updatedAt' | 'changedIn'>;

export const entryOf = ({ cover, updatedAt, changedIn, ...entry }: MonumentRow): Entry => entry;

/** Where official boundaries put a position. A null region is abroad. */
export interface Whereabouts {
  region?: Region | null;
  municipality?: string;
}

/**
 * What each source said when it was last read. The catalogue is worked out anew from all of it at each run,
 * which is why a failing source keeps its data, a correction outlives a refresh, and a second run changes nothing.
 */
export interface Memory {
  /** Each monument as the starter has it, before any source or correction. */
  starter: Entry[];
  /** The file name of each starter monument's photo. */
  starterCovers: Record<string, string>;
  osm?: OsmElement[];
  articles?: Article[];
  heritage: Partial<Record<NpuList, HeritageRecord[]>>;
  /** By "lat,lon". */
  whereabouts: Record<string, Whereabouts>;
  /** By file name; of two files that correct one thing, the later counts. */
  corrections: [string, Correction[]][];
  /** The monument that each map element and article was last taken for. */
  links: Record<string, string>;
}

export interface Stored {
  revision: number;
  /** The number of the catalogue's version. The rows are no older than that. */
  version: number;
  memory: Memory;
  rows: Map<string, MonumentRow>;
  /** The file name of each monument's first photo. */
  covers: Record<string, string>;
}

export const fileNamesOf = (covers: PhotoRow[]): Record<string, string> =>
  Object.fromEntries(covers.map((photo) => [photo.monumentId, fileNameOf(photo) ?? '']));

/** Few enough that the embedded database keeps no request waiting. */
const ROWS_A_READ = 100;

async function readInPages<Row extends { id: string }>(
  after: (id: string) => { limit(count: number): PromiseLike<Row[]> },
): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    const page = await after(rows.at(-1)?.id ?? '').limit(ROWS_A_READ);
    rows.push(...page);
    if (page.length < ROWS_A_READ) return rows.sort((a, b) => (a.id < b.id ? -1 : 1));
  }
}

export async function readStored(db: Database): Promise<Stored> {
  // The revision is read first: whatever is written after it makes this run's save fail.
  const [saved] = await db.select().from(curatorMemory);
  const { number: version } = await readNewestVersion(db);
  const rows = await readInPages((id) =>
    db.select().from(monuments).where(gt(monuments.id, id)).orderBy(monuments.id),
  );
  const covers = fileNamesOf(
    await readInPages((id) =>
      db
        .select()
        .from(photos)
        .where(and(eq(photos.order, 0), gt(photos.id, id)))
        .orderBy(photos.id),
    ),
  );
  const memory = (saved?.memory as Memory | undefined) ?? {
    starter: rows.map(entryOf),
    starterCovers: covers,
    heritage: {},
    whereabouts: {},
    corrections: [],
    links: {},
  };
  return {
    revision: saved?.revision ?? 0,
    version,
    memory,
    rows: new Map(rows.map((row) => [row.id, row])),
    covers,
  };
}
