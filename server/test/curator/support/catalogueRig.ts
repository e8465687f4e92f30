import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { monuments, photos, textBlocks } from '../../../src/db/schema/catalogue';
import { seedCatalogue } from '../../../src/features/catalogue/seed';
import { startTestServer } from '../../support/testServer';
import { curate, folderWith } from './curate';
import { startMockSources } from './mockSources';
import { smallWorld } from './smallWorld';

/** A server, the mock sources, and the starter catalogue anew for each test. */
export function catalogueRig() {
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
    rig.sources = await startMockSources(smallWorld());
  });
  afterEach(async () => {
    Object.assign(rig.sources, { world: smallWorld(), interfere: () => undefined });
    rig.sources.requests.length = 0;
    await rig.server.db.execute(
      sql`truncate monuments, catalogue_versions, curator_memory, place_sources cascade`,
    );
    await seedCatalogue(rig.server.db);
  });
  afterAll(() => Promise.all([rig.server.close(), rig.sources.close()]));
  return rig;
}
