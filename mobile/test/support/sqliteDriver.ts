import { DatabaseSync } from '@photostructure/sqlite';

/** Real SQLite behind the part of expo-sqlite's API that the app uses. */
export function sqliteDriver(file = ':memory:') {
  const sqlite = new DatabaseSync(file);
  return {
    execAsync: async (source) => void sqlite.exec(source),
    runAsync: async (source, params) => sqlite.prepare(source).run(...params),
    getAllAsync: async (source, params) => sqlite.prepare(source).all(...params),
    closeAsync: async () => void sqlite.close(),
  };
}
