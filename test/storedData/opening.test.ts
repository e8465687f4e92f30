import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import { afterAll, describe, expect, it } from 'vitest';
import { migrateDatabase, NewerDatabaseError } from '@/services/database/migrate';
import { KARLSTEJN } from '../../core/test/places';
import { openEmbedded } from '../../server/src/db/embedded';
import { buildLocalServer } from '../../server/src/local/server';
import { apiClient } from '../../server/test/support/apiClient';
import { openDevice } from '../sync/device';
import { phoneContent, serverContent, serverRowCounts } from './content';

const FIXTURES = 'test/storedData/fixtures';
const DETAIL = `/monuments/${KARLSTEJN.id}`;
const scratch = mkdtempSync(join(tmpdir(), 'castle-stored-'));
afterAll(() => rmSync(scratch, { recursive: true }));

describe.each(readdirSync(FIXTURES))('what was stored in %s', (format) => {
  const read = (name) => readFileSync(join(FIXTURES, format, name));
  const expected = JSON.parse(String(read('expected.json')));

  it('holds every kind of record', () => {
    const counts = [expected.server, expected.phone].flatMap(({ rowCounts }) => Object.entries(rowCounts));
    expect(counts.filter(([, count]) => count === 0)).toEqual([]);
  });

  it('opens whole on the phone', async () => {
    const file = join(scratch, `${format}.db`);
    writeFileSync(file, gunzipSync(read('phone.db.gz')));
    const phone = await openDevice('', { file });
    expect(await phoneContent(phone.db, expected.owner)).toMatchObject(expected.phone);
    await phone.close();
  });

  it('opens whole on the server, where its access token still works', async () => {
    const dataDir = mkdtempSync(join(scratch, format));
    const old = await PGlite.create(join(dataDir, 'database'));
    await old.exec(String(gunzipSync(read('server.sql.gz'))));
    await old.close();

    const { db, close } = await openEmbedded(dataDir);
    const rowCounts = await serverRowCounts(db);
    const app = await buildLocalServer({ db, now: () => new Date(expected.writtenAt) });
    const user = apiClient(await app.listen({ host: '127.0.0.1', port: 0 }), expected.token);
    const content = await serverContent(user, expected.paths).finally(() => app.close().then(close));

    // Counts of the last hour's requests are nobody's data.
    const { rate_counts: _, ...storedCounts } = expected.server.rowCounts;
    expect(rowCounts).toMatchObject(storedCounts);
    const { [DETAIL]: detail, ...replies } = expected.server.replies;
    expect(content).toMatchObject({ replies, sync: expected.server.sync });

    // A start adds the newer starter's facts, and keeps what the curator had imported.
    const { name, admission, openingHours } = detail.monument;
    expect(content.replies[DETAIL]).toMatchObject({
      monument: { name, admission, openingHours },
      description: detail.description,
      photos: detail.photos,
      pois: expect.arrayContaining(detail.pois),
    });
  });
});

it('leaves a phone database from a later version untouched', async () => {
  const { db } = await openDevice('');
  await db.script('PRAGMA user_version = 999');
  await expect(migrateDatabase(db)).rejects.toThrow(NewerDatabaseError);
});
