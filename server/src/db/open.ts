import { z } from 'zod';
import { dataDirSetting } from '../settings';
import type { OpenDatabase } from './database';
import { DirectoryInUse } from './directoryLock';
import { openEmbedded, sharedAddress } from './embedded';
import { openPostgres } from './postgres';

export const databaseSettings = z.object({ DATABASE_URL: z.string().optional(), DATA_DIR: dataDirSetting });
type DatabaseSettings = z.output<typeof databaseSettings>;

/** The database of local mode: PostgreSQL where one is named, otherwise the embedded one, which it holds alone. */
export function holdDatabase(settings: DatabaseSettings): Promise<OpenDatabase> {
  return settings.DATABASE_URL ? openPostgres(settings.DATABASE_URL) : openEmbedded(settings.DATA_DIR);
}

/** The same database for a command. If a server holds the embedded one, the command goes through that server. */
export async function openDatabase(settings: DatabaseSettings): Promise<OpenDatabase> {
  try {
    return await holdDatabase(settings);
  } catch (error) {
    const address = error instanceof DirectoryInUse && (await sharedAddress(settings.DATA_DIR));
    if (!address) throw error;
    return openPostgres(address);
  }
}
