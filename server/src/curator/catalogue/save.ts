import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { distanceM } from '@castles/core/geo';
import { sql } from 'drizzle-orm';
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
import { readStanding } from '../../features/catalogue/changes';
import type { Report } from '../frame/report';
import { SourceError } from '../frame/sourceError';
import type { Assembled } from './assemble';
import type { Stored } from './memory';
import { coverOf } from './photoRows';

/** Phones never get these, so a change to them alone makes no new version. */
const PREMIUM_FIELDS = /^(openingHours|admission|website)/;

export interface Outcome extends Assembled {
  /** Undefined where the source was not read: what is stored then stays. */
  photos?: PhotoRow[];
  texts?: TextBlockRow[];
}

type Row = Omit<MonumentRow, 'updatedAt' | 'changedIn'>;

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

/** Makes a table hold exactly `wanted`, and writes only the difference. */
async function replaceRows<Table extends typeof photos | typeof textBlocks>(
  tx: Database,
  table: Table,
  wanted: Table['$inferSelect'][],
  note: (change: string, id: string) => void,
): Promise<void> {
  const rows: { id: string }[] = await tx.select().from(table as typeof photos);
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

async function saveMemory(tx: Database, { memory }: Outcome, stored: Stored): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('catalogue'))`);
  const [saved] = await tx.select({ revision: curatorMemory.revision }).from(curatorMemory);
  if ((saved?.revision ?? 0) !== stored.revision) {
    throw new SourceError(
      'Another run changed the catalogue meanwhile, so nothing was saved. Run this again.',
    );
  }
  await upsertRows(tx, curatorMemory, [{ id: 1, revision: stored.revision + 1, memory }]);
}

export async function saveCatalogue(
  tx: Database,
  outcome: Outcome,
  stored: Stored,
  { report, now }: { report: Report; now: () => Date },
): Promise<void> {
  await saveMemory(tx, outcome, stored);
  const next = { updatedAt: now(), changedIn: (await readStanding(tx)).number + 1 };
  const covers =
    outcome.photos &&
    new Map(outcome.photos.flatMap((each) => (each.order === 0 ? [[each.monumentId, coverOf(each)]] : [])));
  const changed: MonumentRow[] = [];
  for (const entry of outcome.entries.values()) {
    const before = stored.rows.get(entry.id);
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
  if (outcome.photos)
    await replaceRows(tx, photos, outcome.photos, (change, id) => report.note(`Photos ${change}`, id));
  if (outcome.texts)
    await replaceRows(tx, textBlocks, outcome.texts, (change, id) =>
      report.note(`Descriptions ${change}`, id),
    );
}
