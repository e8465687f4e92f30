import { buildLocalServer } from '../../src/local/server';
import { apiClient, signedInClient } from './apiClient';
import { openTestDatabase } from './testDatabase';

/** The real server on loopback, with the starter catalogue. Options are those of `buildLocalServer`. */
export async function startTestServer(options = {}) {
  const database = await openTestDatabase(process.env.SEEDED_TEMPLATE);
  let aheadMs = 0;
  const now = () => new Date(Date.now() + aheadMs);
  const app = await buildLocalServer({ db: database.db, now, ...options });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    app,
    url,
    now,
    db: database.db,
    guest: apiClient(url),
    signIn: (who?) => signedInClient(url, who),
    advanceClock: (ms) => void (aheadMs += ms),
    close: () => app.close().then(database.close),
  };
}
