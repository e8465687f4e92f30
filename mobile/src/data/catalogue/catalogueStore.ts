import type { CatalogueChanges } from '@castles/core/api/catalogue';
import type { Sql, SqlDatabase } from '@/services/database/sqlDatabase';

export async function readCatalogueVersion(db: Sql): Promise<string | undefined> {
  return (await db.first<{ version: string }>('SELECT version FROM catalogue_version'))?.version;
}

export async function readCatalogue(db: Sql): Promise<Omit<CatalogueChanges, 'version'>> {
  // One text for thousands of rows: a single pass over the file, a single trip and a single parse.
  const row = await db.first<Record<'current' | 'retired', string | null>>(
    `SELECT group_concat(record) FILTER (WHERE NOT retired) AS current,
       group_concat(record) FILTER (WHERE retired) AS retired FROM monuments`,
  );
  const parsed = (records: string | null | undefined): never[] => JSON.parse(`[${records ?? ''}]`) as never[];
  return { monuments: parsed(row?.current), retired: parsed(row?.retired) };
}

/** Changes and their version commit together. Nothing is ever removed, since a diary may name it. */
export function storeCatalogueChanges(db: SqlDatabase, changes: CatalogueChanges): Promise<void> {
  return db.transaction(async (tx) => {
    for (const [retired, records] of [changes.monuments, changes.retired].entries()) {
      await tx.run(
        `INSERT OR REPLACE INTO monuments SELECT value ->> 'id', value, ? FROM json_each(?)`,
        retired,
        JSON.stringify(records),
      );
    }
    await tx.run('INSERT OR REPLACE INTO catalogue_version VALUES (1, ?)', changes.version);
  });
}
