import { openDatabaseAsync } from 'expo-sqlite';
import { prepareStorage } from './prepareStorage';
import { type SqlDatabase, sqlDatabase } from './sqlDatabase';

export const phoneDatabase: SqlDatabase = sqlDatabase(async () => {
  await prepareStorage();
  return openDatabaseAsync('castle-visits.db');
});
