import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { apiClient, signedInClient } from './support/apiClient';
import { pastVisits } from './support/furnishedAccount';
import { LOCAL_MODE, startServerProcess } from './support/serverProcess';
import { createPostgresDatabase, postgresUrl } from './support/testDatabase';

const WRITERS = 8;

describe.skipIf(!postgresUrl)('two instances on one PostgreSQL database', () => {
  let database;
  let instances;

  beforeAll(async () => {
    database = await createPostgresDatabase();
    instances = await Promise.all(
      [0, 1].map(() => startServerProcess(LOCAL_MODE, { DATABASE_URL: database.url })),
    );
  });
  afterAll(async () => {
    await Promise.all(instances.map((instance) => instance.stop()));
    await database.drop();
  });

  /** Writers share out the visits, and send each alone. One that gets no answer stops. */
  function writeConcurrently(clients, visits, onAcknowledged) {
    const writers = Array.from({ length: WRITERS }, async (_, writer) => {
      for (const visit of visits.filter((_visit, index) => index % WRITERS === writer)) {
        const client = clients[writer % clients.length];
        const reply = await client
          .post('/sync', { cursor: null, limit: 1, visits: [visit] })
          .catch(() => null);
        if (!reply) return;
        expect([reply.status, reply.body.rejected]).toEqual([200, []]);
        onAcknowledged(visit.id);
      }
    });
    return Promise.all(writers);
  }

  it('let no pull miss a change while one user writes to both at once', async () => {
    const { token } = await signedInClient(instances[0].url);
    const clients = instances.map(({ url }) => apiClient(url, token));
    const [written, pulled] = [[], []];
    let isWriting = true;
    const writing = writeConcurrently(clients, pastVisits(400), (id) => written.push(id)).finally(
      () => (isWriting = false),
    );

    for (let cursor = null, isLast = false, turn = 0; !isLast; turn++) {
      isLast = !isWriting;
      const { body } = await clients[turn % 2].post('/sync', { cursor });
      pulled.push(...body.visits.map(({ id }) => id));
      cursor = body.cursor;
    }
    await writing;
    expect(written).toHaveLength(400);
    expect(pulled.sort()).toEqual(written.sort());
  });

  it('lose nothing acknowledged when one is killed under load', async () => {
    const user = await signedInClient(instances[0].url);
    const acknowledged = [];
    await writeConcurrently([user], pastVisits(800), (id) => {
      if (acknowledged.push(id) === 100) void instances[0].stop('SIGKILL');
    });
    const { visits } = (await apiClient(instances[1].url, user.token).post('/sync', { cursor: null })).body;
    expect(acknowledged.length).toBeLessThan(800);
    expect(visits.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  });
});
