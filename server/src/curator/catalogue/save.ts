import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { distanceM } from '@castles/core/geo';
import { gt, inArray, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import {
  catalogueVersions,
  curatorMemory,
  type MonumentRow,
  monuments,
  type PhotoRow,
  photos,
  type TextBlockRow,
  textBlocks,
} from '../../db/schema/catalogue';
import { upsertRows } from '../../db/upsertRows';
import { readNewestVersion } from '../../features/catalogue/changes';
import type { JobContext } from '../frame/job';
import type { Report } from '../frame/report';
import { OvertakenError } from '../frame/sourceError';
import type { Assembled } from './assemble';
import { type Entry, entryOf, type Stored } from './memory';
import { coverOf } from './photoRows';

/** Phones never get these, so a change to them alone makes no new version. */
const PREMIUM_FIELDS = /^(openingHours|admission|website|access|background)/;

export interface Outcome extends Assembled {
  /** Undefined where the source was not read: what is stored then stays. */
  photos?: PhotoRow[];
  texts?: TextBlockRow[];
}

type Row = Omit<MonumentRow, 'updatedAt' | 'changedIn'>;
type Context = Pick<JobContext, 'report' | 'now'>;

function reportChange(
  row: Row,
  before: MonumentRow | undefined,
  fields: (keyof Row)[],
  report: Report,
): void {
  const item = `${row.id} ${row.name}`;
  if (!before) return report.note('Added', item);
  if (row.mergedInto && row.mergedInto !== before.mergedInto)
    return report.note('Merged', `${item} → ${row.mergedInto}`);
  if (row.retired !== before.retired) return report.note(row.retired ? 'Retired' : 'Restored', item);
  const described = fields.map((field) => {
    if (field === 'lat' || field === 'lon') return `moved ${Math.round(distanceM(before, row))} m`;
    const isWord = ['name', 'type', 'condition', 'region', 'municipality'].includes(field);
    return isWord
      ? `${field} ${before[field] as string} → ${row[field] as string}`
      : field.replace('Credit', '');
  });
  report.note('Changed', `${item}: ${[...new Set(described)].join(', ')}`);
}

/** Makes a table, or the part of it within `scope`, hold exactly `wanted`, and writes only the difference. */
async function replaceRows<Table extends typeof photos | typeof textBlocks>(
  tx: Database,
  table: Table,
  wanted: Table['$inferSelect'][],
  note: (change: string, id: string) => void,
  scope?: SQL,
): Promise<void> {
  const rows: { id: string }[] = await tx
    .select()
    .from(table as typeof photos)
    .where(scope);
  const stored = new Map(rows.map((row) => [row.id, row]));
  const changed = wanted.filter((row) => !isDeepStrictEqual(row, stored.get(row.id)));
  for (const { id } of changed) note(stored.has(id) ? 'changed' : 'added', id);
  for (const { id } of wanted) stored.delete(id);
  for (const id of stored.keys()) note('removed', id);
  const gone = JSON.stringify([...stored.keys()]);
  await tx.execute(
    sql`delete from ${table} where id in (select json_array_elements_text(${gone}::text::json))`,
  );
  await upsertRows(tx, table, changed);
}

const lockCatalogue = (tx: Database): Promise<unknown> =>
  tx.execute(sql`select pg_advisory_xact_lock(hashtext('catalogue'))`);

async function saveMemory(tx: Database, { memory }: Outcome, stored: Stored): Promise<void> {
  const [saved] = await tx.select({ revision: curatorMemory.revision }).from(curatorMemory);
  if ((saved?.revision ?? 0) !== stored.revision) throw new OvertakenError('the catalogue');
  await upsertRows(tx, curatorMemory, [{ id: 1, revision: stored.revision + 1, memory }]);
}

/** Writes the entries that differ from `held`, under a new version if phones must hear of it. */
async function saveMonuments(
  tx: Database,
  entries: Iterable<Entry>,
  held: MonumentRow[],
  gallery: PhotoRow[] | undefined,
  { report, now }: Context,
): Promise<void> {
  const next = { updatedAt: now(), changedIn: (await readNewestVersion(tx)).number + 1 };
  const rows = new Map(held.map((row) => [row.id, row]));
  const covers =
    gallery &&
    new Map(gallery.flatMap((each) => (each.order === 0 ? [[each.monumentId, coverOf(each)]] : [])));
  const changed: MonumentRow[] = [];
  for (const entry of entries) {
    const before = rows.get(entry.id);
    const row: Row = { ...entry, cover: (covers ? covers.get(entry.id) : before?.cover) ?? null };
    const fields = (Object.keys(row) as (keyof Row)[]).filter(
      (key) => !isDeepStrictEqual(row[key], before?.[key]),
    );
    if (fields.length === 0) continue;
    reportChange(row, before, fields, report);
    changed.push({
      ...next,
      ...before,
      ...row,
      ...(fields.some((field) => !PREMIUM_FIELDS.test(field)) && next),
    });
  }
  await upsertRows(tx, monuments, changed);
  if (changed.some((row) => row.changedIn === next.changedIn)) {
    // Random, so that a database restored from a backup never gives a known version a second meaning.
    await tx
      .insert(catalogueVersions)
      .values({ number: next.changedIn, version: randomBytes(8).toString('hex') });
  }
}

const savePhotos = (tx: Database, wanted: PhotoRow[], { report }: Context, scope?: SQL): Promise<void> =>
  replaceRows(tx, photos, wanted, (change, id) => report.note(`Photos ${change}`, id), scope);

export async function saveCatalogue(
  tx: Database,
  outcome: Outcome,
  stored: Stored,
  context: Context,
): Promise<void> {
  await lockCatalogue(tx);
  await saveMemory(tx, outcome, stored);
  // A gallery may have brought a new cover since, without touching the memory.
  const newer = await tx.select().from(monuments).where(gt(monuments.changedIn, stored.version));
  const held = [...stored.rows.values(), ...newer];
  await saveMonuments(tx, outcome.entries.values(), held, outcome.photos, context);
  if (outcome.photos) await savePhotos(tx, outcome.photos, context);
  if (outcome.texts)
    await replaceRows(tx, textBlocks, outcome.texts, (change, id) =>
      context.report.note(`Descriptions ${change}`, id),
    );
}

/** Replaces the photos, and so the covers, of a few monuments. */
export async function saveGalleries(
  tx: Database,
  ids: string[],
  gallery: PhotoRow[],
  context: Context,
): Promise<void> {
  await lockCatalogue(tx);
  const held = await tx.select().from(monuments).where(inArray(monuments.id, ids));
  await saveMonuments(tx, held.map(entryOf), held, gallery, context);
  await savePhotos(tx, gallery, context, inArray(photos.monumentId, ids));
}
