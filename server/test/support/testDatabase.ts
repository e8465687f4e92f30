import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { migrateAndShare } from '../../src/db/embedded';
import { openPostgres } from '../../src/db/postgres';

/** Set, the server's tests run on that PostgreSQL server; unset, on the embedded database. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement);
  await client.end();
}

export async function createPostgresDatabase(template = 'template1') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} template ${template}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return { name, url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** A migrated database that closing removes: empty, or a copy of what `seededTemplate.ts` has made. */
export async function openTestDatabase(template?) {
  if (!postgresUrl)
    return migrateAndShare(await PGlite.create({ loadDataDir: template && (await openAsBlob(template)) }));
  const { url, drop } = await createPostgresDatabase(template);
  const { db, close } = await openPostgres(url);
  return { db, close: () => close().then(drop) };
}
