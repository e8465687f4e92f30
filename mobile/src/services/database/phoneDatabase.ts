import { openDatabaseAsync } from 'expo-sqlite';
import { type SqlDatabase, sqlDatabase } from './sqlDatabase';

export const phoneDatabase: SqlDatabase = sqlDatabase(() => openDatabaseAsync('castle-visits.db'));
