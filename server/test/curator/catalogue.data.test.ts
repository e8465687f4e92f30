import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { commonsFileOf } from '../../src/curator/clients/commons';
import { pageSchema } from '../../src/curator/clients/mediaWiki';
import { introductionOf } from '../../src/curator/clients/wikipedia';
import { monuments } from '../../src/db/schema/catalogue';
import { BUNDLED_CATALOGUE_FILE, STARTER_FILES } from '../../src/features/catalogue/starterFiles';
import { openTestDatabase } from '../support/testDatabase';
import { curate, folderWith } from './support/curate';

const DATA = '../shared/data';
const readReply = (name) => JSON.parse(readFileSync(join(DATA, 'outside/replies', name), 'utf8'));

let database;
beforeAll(async () => (database = await openTestDatabase()));
afterAll(() => database.close());

test('the facts give the committed starter, and what is dropped has its reason', async () => {
  const out = folderWith();
  const { lists } = await curate(database.db, ['starter', '--from', join(DATA, 'facts'), '--out', out.path]);
  for (const file of [...Object.values(STARTER_FILES), BUNDLED_CATALOGUE_FILE]) {
    expect(readFileSync(join(out.path, basename(file)), 'utf8'), file).toBe(readFileSync(file, 'utf8'));
  }
  expect(lists['Dropped: a village']).toEqual(['Q1023814 Uherčice']);
  expect(lists['Dropped: town walls']).toContain('Q38146739 Městské opevnění (Tachov)');
  expect(lists['Dropped: vanished']).toContain('Q10721952 Ahníkov');
  out.remove();
});

describe("OpenStreetMap's real castles", () => {
  const merge = (...more) =>
    curate(database.db, ['catalogue', '--from', join(DATA, 'outside/czechia'), ...more]);
  const readRows = () => database.db.select().from(monuments).orderBy(monuments.id);
  const named = (name) => rows.filter((row) => row.name === name);
  let rows, seeded;
  beforeAll(async () => {
    await merge('--dry-run');
    seeded = await readRows();
    expect((await merge()).failures).toEqual([]);
    rows = await readRows();
  });

  test('more than 850 monuments gain an osmId, each its own, and none is lost', () => {
    const ids = new Set(seeded.map(({ id }) => id));
    expect(rows.filter(({ id, osmId }) => ids.has(id) && osmId).length).toBeGreaterThan(850);
    const osmIds = rows.flatMap(({ osmId }) => osmId ?? []);
    expect(new Set(osmIds).size).toBe(osmIds.length);
    expect(rows.filter(({ retired }) => retired)).toEqual(seeded.filter(({ retired }) => retired));
  });

  test('Vyšehrad is there once, and no town palace or part of a castle', () => {
    expect(named('Vyšehrad')).toMatchObject([
      { id: 'Q616334', region: 'Hlavní město Praha', municipality: 'Praha' },
    ]);
    expect(rows.filter(({ name }) => /palác|purkrabství|^Archiv|^Horní hrad$/i.test(name))).toEqual([]);
  });

  test('what is mapped twice stays single, with the facts of both', () => {
    expect(named('Bouzov')).toMatchObject([
      { osmId: 'way/331183877', website: expect.stringContaining('bouzov') },
    ]);
    expect(named('Loket')).toMatchObject([{ openingHours: expect.stringContaining('Apr-Oct') }]);
    expect(named('Bečov nad Teplou')).toHaveLength(1);
    expect(rows.filter(({ name }) => name.startsWith('Smilkov'))).toHaveLength(1);
  });

  test('Tloskov is not joined to Trnová, 21 km away', () => {
    expect(named('Tloskov')).toMatchObject([{ osmId: 'way/78693266' }]);
    expect(rows.find(({ id }) => id === 'Q33324191').osmId).not.toBe('way/78693266');
  });

  test('a second run changes nothing', async () => {
    await merge();
    expect(await readRows()).toEqual(rows);
  });

  test('the real boundaries agree with every region, and place those near a border', async () => {
    const { lists } = await merge('--licence', 'CC BY 4.0', '--author', 'ČÚZK');
    expect((lists.Changed ?? []).filter((line) => line.includes('region'))).toEqual([]);
    expect(lists.Added).toContain('Q12032687 Lamberk');
  });
});

test('every real Commons record yields a clean credit or is dropped', () => {
  const pagesIn = (value) =>
    value?.imageinfo ? [value] : typeof value === 'object' ? Object.values(value ?? {}).flatMap(pagesIn) : [];
  const pages = ['commons-searches.json', 'commons-imageinfo.json'].map(readReply).flatMap(pagesIn);
  const kept = pages.map((page) => commonsFileOf(pageSchema.parse(page))).filter((file) => !file.droppedFor);
  expect(pages.length).toBeGreaterThan(1000);
  expect(kept.length).toBeGreaterThan(pages.length * 0.9);
  for (const { author, licence, sourceUrl, originUrl } of kept) {
    expect(author).toMatch(/^\S.{0,119}$/);
    expect(author).not.toMatch(/[<>]|&\w+;|https?:|\*|\.jpe?g|User:|I would|(.{6,})\1/i);
    expect(licence).toMatch(/^(CC|GFDL|Public domain)/);
    expect([sourceUrl, originUrl].map((url) => new URL(url).host)).toEqual([
      'commons.wikimedia.org',
      'upload.wikimedia.org',
    ]);
  }
});

test('real Wikipedia replies give whole paragraphs, or nothing', () => {
  const introductions = (name) =>
    Object.values(readReply(name).query.pages).flatMap((page) =>
      introductionOf(pageSchema.parse(page), 'en'),
    );
  const [{ body }] = introductions('wikipedia-extract.json');
  expect(body).toMatch(/^Python is/);
  expect(body.length).toBeLessThanOrEqual(6000);
  expect(introductions('wikipedia-missing.json')).toEqual([]);
});
