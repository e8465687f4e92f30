import { readCatalogue } from '@/data/catalogue/catalogueStore';
import { readDrafts } from '@/data/drafts/draftStore';
import { readImports } from '@/data/imports/importStore';
import { readLists } from '@/data/lists/listStore';
import { readPending, readLastSync } from '@/data/visits/exchangeStore';
import { readVisits } from '@/data/visits/visitStore';
import { GUEST } from '@/data/session/owner';

async function mapped(keys, valueOf) {
  const values = {};
  for (const key of keys) values[key] = await valueOf(key);
  return JSON.parse(JSON.stringify(values));
}

export async function serverRowCounts(db) {
  const { rows } = await db.execute(`select tablename as name from pg_tables where schemaname = 'public'`);
  const count = async (table) => Number((await db.execute(`select count(*) from ${table}`)).rows[0].count);
  return mapped(
    rows.map(({ name }) => name),
    count,
  );
}

/** What a server's database holds, as its API shows it to a user. */
export async function serverContent(user, paths) {
  return {
    replies: await mapped(paths, async (path) => (await user.get(path)).body),
    sync: (await user.post('/sync', { cursor: null })).body,
  };
}

/** What a phone's database holds, as the app's own code reads it. */
export async function phoneContent(db, owner) {
  const tables = await db.all(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  const count = async (table) => (await db.first(`SELECT count(*) AS count FROM ${table}`)).count;
  return {
    rowCounts: await mapped(
      tables.map(({ name }) => name),
      count,
    ),
    retired: (await readCatalogue(db)).retired,
    rows: await mapped(
      [
        'visits',
        'visited_places',
        'visit_photos',
        'deleted_photos',
        'saved_details',
        'offline_lists',
        'mistakes',
        'unsent_receipts',
      ],
      (table) => db.all(`SELECT * FROM ${table}`),
    ),
    owners: await mapped([owner, GUEST], async (whose) => ({
      visits: await readVisits(db, whose, 'ORDER BY id'),
      pending: await readPending(db, whose, 1000),
      lists: await readLists(db, whose),
      drafts: await readDrafts(db, whose),
      imports: await readImports(db, whose),
      mark: await readLastSync(db, whose),
    })),
  };
}
