import type { CatalogueChanges } from '@castles/core/api/catalogue';
import type { Sql, SqlDatabase } from '../../../services/database/sqlDatabase';

export async function readCatalogueVersion(db: Sql): Promise<string | undefined> {
  return (await db.first<{ version: string }>('SELECT version FROM catalogue_version'))?.version;
}

export async function readCatalogue(db: Sql): Promise<Omit<CatalogueChanges, 'version'>> {
  // One text for thousands of rows: a single trip and a single parse.
  const read = async (retired: number): Promise<never[]> => {
    const row = await db.first<{ records: string | null }>(
      'SELECT group_concat(record) AS records FROM monuments WHERE retired = ?',
      retired,
    );
    return JSON.parse(`[${row?.records ?? ''}]`) as never[];
  };
  return { monuments: await read(0), retired: await read(1) };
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
