import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEmbedded } from '../../src/db/embedded';
import { openPostgres } from '../../src/db/postgres';
import { seedCatalogue } from '../../src/features/catalogue/seed';
import { createPostgresDatabase, postgresUrl } from './testDatabase';

async function onPostgres() {
  const template = await createPostgresDatabase();
  const { db, close } = await openPostgres(template.url);
  await seedCatalogue(db).finally(close);
  return template;
}

async function embedded() {
  const folder = await mkdtemp(join(tmpdir(), 'castle-template-'));
  const name = join(folder, 'database.tar');
  const { db, close } = await openEmbedded();
  await seedCatalogue(db);
  await db.execute('checkpoint');
  await writeFile(name, (await db.$client.dumpDataDir('none')).stream()).finally(close);
  return { name, drop: () => rm(folder, { recursive: true }) };
}

/** Makes one database with the starter, since copying it is many times quicker than filling each test's own. */
export async function setup() {
  const { name, drop } = await (postgresUrl ? onPostgres() : embedded());
  process.env.SEEDED_TEMPLATE = name;
  return drop;
}
