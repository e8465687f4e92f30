import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { monuments, photos, textBlocks } from '../../../src/db/schema/catalogue';
import { startTestServer } from '../../support/testServer';
import { curate, folderWith } from './curate';
import { startMockSources } from './mockSources';
import { smallWorld } from './smallWorld';

const SEEDED_TABLES = ['monuments', 'catalogue_versions', 'photos', 'place_sources', 'surroundings'];

/** The first 350 monuments, Karlštejn and Trosky. */
const SOME = `(select id from monuments where id in ('Q266698', 'Q508519')
  union (select id from monuments where not retired order by id collate "C" limit 350))`;

/** A server, the mock sources, and the starter catalogue anew for each test. A part of it is much quicker. */
export function catalogueRig({ isWhole = false } = {}) {
  async function execute(statements) {
    for (const statement of statements) await rig.server.db.execute(sql.raw(statement));
  }
  const rig = {
    run: (argv = ['catalogue'], env = {}) => curate(rig.server.db, argv, { ...rig.sources.env, ...env }),
    async runFrom(files, argv = []) {
      const folder = folderWith(files);
      return rig.run([...argv, '--from', folder.path]).finally(folder.remove);
    },
    rows: () => rig.server.db.select().from(monuments).orderBy(monuments.id),
    row: async (id) =>
      (
        await rig.server.db
          .select()
          .from(monuments)
          .where(sql`id = ${id}`)
      )[0],
    photosOf: (id) =>
      rig.server.db
        .select()
        .from(photos)
        .where(sql`monument_id = ${id}`)
        .orderBy(photos.order),
    changes: async (since = '') => (await rig.server.guest.get(`/monuments?since=${since}`)).body,
    everything: async () => ({
      version: (await rig.changes()).version,
      rows: await rig.rows(),
      photos: await rig.server.db.select().from(photos).orderBy(photos.id),
      texts: await rig.server.db.select().from(textBlocks).orderBy(textBlocks.id),
    }),
  };
  beforeAll(async () => {
    rig.server = await startTestServer();
    if (!isWhole) {
      await execute([
        ...['photos', 'surroundings'].map((table) => `delete from ${table} where monument_id not in ${SOME}`),
        `delete from monuments where id not in ${SOME}`,
      ]);
    }
    await execute(SEEDED_TABLES.map((table) => `create table seeded_${table} as table ${table}`));
    rig.sources = await startMockSources(smallWorld());
  });
  afterEach(async () => {
    Object.assign(rig.sources, { world: smallWorld(), interfere: () => undefined });
    rig.sources.requests.length = 0;
    await execute([
      `truncate curator_memory, ${SEEDED_TABLES} cascade`,
      ...SEEDED_TABLES.map((table) => `insert into ${table} table seeded_${table}`),
    ]);
  });
  afterAll(() => Promise.all([rig.server.close(), rig.sources.close()]));
  return rig;
}
