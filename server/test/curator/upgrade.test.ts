import starter from '@castles/core/data/starter-catalogue.json';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { curatorMemory } from '../../src/db/schema/catalogue';
import { surroundings } from '../../src/db/schema/surroundings';
import { seedCatalogue } from '../../src/features/catalogue/seed';
import { catalogueRig } from './support/catalogueRig';
import { KARLSTEJN } from './support/smallWorld';

const rig = catalogueRig({ isWhole: true });
const [VYSEHRAD, GROHMANN, BOUZOV] = ['Q616334', 'Q47532725', 'Q940492'];

/** Takes from the database what the first release's starter lacked. */
async function turnIntoEarlierRelease() {
  for (const statement of [
    `update catalogue_versions set version = 'earlier'`,
    'truncate surroundings, place_sources',
    `delete from photos where monument_id <> '${KARLSTEJN.id}'`,
    `delete from monuments where id = '${VYSEHRAD}'`,
    `update monuments set cover = null where id <> '${KARLSTEJN.id}'`,
    `update monuments set condition = 'limited' where name = 'Roštejn'`,
    `update monuments set aliases = default where not retired`,
    `update monuments set fame = default, district = null, near = null, access = null, background = default,
       website = null, website_credit = null, retired = false, merged_into = null`,
  ]) {
    await rig.server.db.execute(sql.raw(statement));
  }
}

const content = async () => ({
  rows: (await rig.rows()).map(({ updatedAt, changedIn, ...row }) => row),
  photos: (await rig.everything()).photos,
  places: await rig.server.db.select().from(surroundings).orderBy(surroundings.monumentId),
});

test('instances that start together give an earlier installation what a new one has, and phones hear of it', async () => {
  const fresh = await content();
  await turnIntoEarlierRelease();
  await Promise.all([1, 2].map(() => seedCatalogue(rig.server.db)));
  expect(await content()).toEqual(fresh);

  const changes = await rig.changes('earlier');
  expect(changes.monuments.map(({ id }) => id)).toContain(VYSEHRAD);
  expect(changes.retired.find(({ id }) => id === GROHMANN).mergedInto).toBe('Q31029366');
  expect((await rig.changes(starter.version)).monuments).toHaveLength(starter.monuments.length);
  await seedCatalogue(rig.server.db);
  expect((await rig.changes()).version).toBe(changes.version);
});

test('what a refresh or a correction has said outranks the new starter', async () => {
  await turnIntoEarlierRelease();
  rig.sources.world.places = [
    { type: 'node', id: 1, lat: 49.94, lon: 14.19, tags: { highway: 'bus_stop', name: 'Live' } },
  ];
  await rig.run([]);
  await rig.runFrom({ 'corrections.csv': `id,name,website\n${BOUZOV},Corrected,https://example.org/b` });
  const [{ memory }] = await rig.server.db.select().from(curatorMemory);
  const earlier = memory.starter.map(({ aliases, fame, access, background, website, ...entry }) => entry);
  await rig.server.db.update(curatorMemory).set({ memory: { ...memory, starter: earlier } });
  const gallery = await rig.photosOf(KARLSTEJN.id);

  await seedCatalogue(rig.server.db);
  expect(await rig.row(KARLSTEJN.id)).toMatchObject({
    osmId: 'way/1',
    website: 'https://example.org/karlstejn',
    background: { visitors: { year: 2025 } },
  });
  expect(await rig.photosOf(KARLSTEJN.id)).toEqual(gallery);
  expect(await rig.row(BOUZOV)).toMatchObject({
    name: 'Corrected',
    website: 'https://example.org/b',
    aliases: ['Busau'],
  });
  expect(await rig.photosOf(BOUZOV)).toHaveLength(1);
  expect(await rig.row('Q900000001')).toMatchObject({ retired: false });
  const { places } = await content();
  expect(places.find((row) => row.monumentId === KARLSTEJN.id).pois).toMatchObject([{ name: 'Live' }]);
});
