import { z } from 'zod';
import type { OpenDatabase } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

export const databaseSettings = z.object({
  DATABASE_URL: z.string().optional(),
  DATA_DIR: z.string().default('.data'),
});

/** The database of local mode and of the curator: PostgreSQL where one is named, otherwise embedded. */
export function openDatabase(settings: z.output<typeof databaseSettings>): Promise<OpenDatabase> {
  return settings.DATABASE_URL ? openPostgres(settings.DATABASE_URL) : openEmbedded(settings.DATA_DIR);
}
