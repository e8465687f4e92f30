import { catalogueTables } from './migrations/001-catalogue';
import { visitTables } from './migrations/002-visits';
import { diaryTables } from './migrations/003-diary';
import { visitPhotoTables } from './migrations/004-visit-photos';
import { listTables } from './migrations/005-lists';
import { savedDetailTables } from './migrations/006-saved-details';
import { billingTables } from './migrations/007-billing';
import { draftAndDiaryTables } from './migrations/008-drafts-and-diary';
import { tripTables } from './migrations/009-trips-offline';
import { visitHistoryTables } from './migrations/010-visit-history';
import { importTables } from './migrations/011-imports';
import { catalogueNames } from './migrations/012-catalogue-names';
import { mistakeTables } from './migrations/013-mistakes';
import type { SqlDatabase } from './sqlDatabase';

/** A released migration never changes: add the next one. */
const MIGRATIONS = [
  catalogueTables,
  visitTables,
  diaryTables,
  visitPhotoTables,
  listTables,
  savedDetailTables,
  billingTables,
  draftAndDiaryTables,
  tripTables,
  visitHistoryTables,
  importTables,
  catalogueNames,
  mistakeTables,
];

export class NewerDatabaseError extends Error {}

/** Sets the connection up and brings the file to this version's format. */
export async function migrateDatabase(db: SqlDatabase): Promise<void> {
  // FULL, because a saved visit must outlive a battery that dies a second later.
  await db.script('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  // With the default 2 MB, storing a page of a long diary writes and reads the same indexes again and again.
  await db.script('PRAGMA cache_size = -24000; PRAGMA temp_store = MEMORY');
  await db.transaction(async (tx) => {
    const version = (await tx.first<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
    if (version > MIGRATIONS.length) throw new NewerDatabaseError(`The database has format ${version}`);
    if (version === MIGRATIONS.length) return;
    await tx.script([...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length}`].join(';'));
  });
}
