import { deletions } from '../../server/src/db/schema/deletions';
import { catchUpOnDeletions } from '../../server/src/features/deletions/deleteAgain';

const TABLES = [
  ...['users', 'identities', 'sessions', 'entitlement_periods', 'deletions'],
  ...['visits', 'sync_marks', 'diary_sizes', 'visit_photos', 'albums', 'lists'],
];

/** One backup of the accounts and all that they sync, kept in a schema of that name. */
export async function serverBackup({ db, now }, name = 'backup') {
  const { rows } = await db.execute(`
    select table_name, string_agg(quote_ident(column_name), ',') as columns from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' group by table_name`);
  const eachTable = (statement) =>
    TABLES.map((table) => statement(table, rows.find((row) => row.table_name === table).columns)).join('');
  const run = (statements) => db.execute(`do $$ begin ${statements} end $$`);
  const copy = (from, to) =>
    eachTable((table) => `delete from ${to}.${table};`) +
    eachTable(
      (table, columns) => `insert into ${to}.${table} (${columns}) select ${columns} from ${from}.${table};`,
    );
  await run(`drop schema if exists ${name} cascade; create schema ${name};
    ${eachTable((table) => `create unlogged table ${name}.${table} as table ${table};`)}`);

  /** The database alone goes back, as when the deletion log is lost with it. */
  const rollBack = () => run(copy(name, 'public'));
  return {
    retake: () => run(copy('public', name)),
    rollBack,
    /** The documented steps: the backup, and then the deletions that were logged since. */
    async restore() {
      const logged = await db.select().from(deletions);
      await rollBack();
      await catchUpOnDeletions({ db, now }, logged);
    },
  };
}
