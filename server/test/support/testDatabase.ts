import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { openEmbedded } from '../../src/db/embedded';
import { openPostgres } from '../../src/db/postgres';

/** Set, the server's tests run on that PostgreSQL server; unset, on the embedded database. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement);
  await client.end();
}

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** An empty, migrated database that closing removes. */
export async function openTestDatabase() {
  if (!postgresUrl) return openEmbedded();
  const { url, drop } = await createPostgresDatabase();
  const { db, close } = await openPostgres(url);
  return { db, close: () => close().then(drop) };
}
