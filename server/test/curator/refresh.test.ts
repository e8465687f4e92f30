import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import starter from '@castles/core/data/starter-catalogue.json';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { surroundings } from '../../src/db/schema/surroundings';
import { catalogueRig } from './support/catalogueRig';
import { folderWith } from './support/curate';
import { area, boxedRegions, npuCsv, square } from './support/mockSources';
import { castle, KARLSTEJN } from './support/smallWorld';

const rig = catalogueRig();
const idsOf = (records) => records.map(({ id }) => id).sort();
const isOf = (source) => (request) => request.url.pathname.startsWith(`/${source}`);
const failing = (source, reply) => (request) => (isOf(source)(request) ? reply : undefined);
const removeElement = (id) =>
  (rig.sources.world.elements = rig.sources.world.elements.filter((each) => each.id !== id));
const manyCastles = (count) =>
  Array.from({ length: count }, (_, index) =>
    castle(`node/${1000 + index}`, 49.701, 13.91 + index / 100, { name: `Hrad Číslo${index}` }),
  );

describe('a full refresh', () => {
  test('joins all five sources, with a credit on everything', async () => {
    const { failures, lists, progress } = await rig.run();
    expect(failures).toEqual([]);
    expect(progress).toContain('[catalogue] Reading OpenStreetMap');
    expect(await rig.row(KARLSTEJN.id)).toMatchObject({
      ...KARLSTEJN,
      osmId: 'way/1',
      heritageId: '1000000001',
      openingHours: 'Tu-Su 09:00-17:00',
      openingHoursCredit: { licence: 'ODbL', sourceUrl: 'https://www.openstreetmap.org/way/1' },
      admission: '300 CZK',
      website: 'https://example.org/karlstejn',
      cover: { author: 'Jana & Petr', source: 'Wikimedia Commons', licence: 'CC BY-SA 4.0' },
    });
    expect(await rig.row('Q900000001')).toMatchObject({
      name: 'Zkušebnice',
      type: 'chateau',
      condition: 'accessible',
      region: 'Středočeský kraj',
      heritageId: '1000000002',
      notable: true,
    });
    expect(await rig.row('osm-node-5')).toMatchObject({
      name: 'Pokusín',
      type: 'ruin',
      condition: 'ruin',
      municipality: 'Velká Obec',
      heritageId: '1000000004',
      notable: false,
    });
    expect(await rig.row('osm-way-9')).toMatchObject({ condition: 'limited', openingHours: null });
    expect(await rig.row('Q900000002')).toMatchObject({ name: 'Článkov', type: 'castle', osmId: null });
    expect((await rig.photosOf(KARLSTEJN.id)).map(({ sourceUrl }) => decodeURI(sourceUrl))).toEqual([
      'https://commons.wikimedia.org/wiki/File:Karlštejn_z_jihu.jpg',
      'https://commons.wikimedia.org/wiki/File:Brána.jpg',
    ]);
    const { texts } = await rig.everything();
    expect(texts.map(({ id, body }) => [id, body]).sort()).toEqual([
      ['Q266698-cs', 'První odstavec.\nDruhý odstavec.'],
      ['Q266698-en', 'A castle.'],
      ['Q900000001-cs', 'Zámek.'],
      ['Q900000002-cs', 'Hrad.'],
    ]);
    expect(new Set(texts.map(({ author, licence }) => `${author}, ${licence}`))).toEqual(
      new Set(['Wikipedia contributors, CC BY-SA 4.0']),
    );
    expect(lists.Added.toSorted()).toEqual([
      'Q900000001 Zkušebnice',
      'Q900000002 Článkov',
      'osm-node-5 Pokusín',
      'osm-way-9 Úřednice',
    ]);
    expect(lists).toMatchObject({
      Retired: ['Q10712273 Adršpach'],
      'Dropped: no name': ['way/6'],
      'Dropped: abroad': ['osm-way-7 Schloss Drüben'],
      'Dropped: a town palace': ['way/8 Vzorový palác'],
      'Dropped: part of another monument': ['way/3 Velká věž'],
      'Dropped: no position': ['Nikde (hrad)'],
      'Dropped: vanished': ['Zatopenice (zámek)'],
      'Dropped photos: no licence': ['Bez licence.jpg'],
      'Dropped photos: no photograph': ['Půdorys.jpg', 'Video.webm'],
    });
    expect(lists['Kept from the starter, though no source confirms them']).toContain('Q508519 Trosky');
    expect(
      rig.sources.requests.every(({ headers }) => headers['user-agent'].includes('tests@example.org')),
    ).toBe(true);
  });

  test('takes other names from the map and from Wikipedia, and outranks the starter’s facts', async () => {
    const { elements, cs } = rig.sources.world;
    Object.assign(elements[0].tags, {
      'name:de': 'Karlstein',
      alt_name: 'Jiné jméno;KARLŠTEJN;Hrad',
      charge: undefined,
      fee: 'no',
    });
    cs.articles.Karlštejn.german = 'Burg Karlstein (Tschechien)';
    expect(await rig.row(KARLSTEJN.id)).toMatchObject({
      access: 'ticketed',
      websiteCredit: { licence: 'CC0' },
    });
    await rig.run();
    expect(await rig.row(KARLSTEJN.id)).toMatchObject({
      aliases: ['Karlstein', 'Karlův Týn', 'Karlštejn Castle', 'Burg Karlstein', 'Jiné jméno'],
      access: null,
      websiteCredit: { licence: 'ODbL' },
      background: {
        visitors: { year: 2025 },
        articles: { en: 'https://en.wikipedia.org/wiki/Karl%C5%A1tejn_Castle' },
      },
    });
    // Its English title leads to the village.
    expect((await rig.row('Q900000002')).background).toEqual({ articles: { cs: expect.any(String) } });
    expect((await rig.row('Q900000001')).fame).toBeGreaterThan((await rig.row('osm-node-5')).fame);
  });

  test('changes nothing the second time, and nothing in a dry run', async () => {
    const seeded = await rig.everything();
    expect((await rig.run(['catalogue', '--dry-run'])).lists.Added).toHaveLength(4);
    expect(await rig.everything()).toEqual(seeded);
    await rig.run();
    const refreshed = await rig.everything();
    expect((await rig.run()).output).toContain('0 added, 0 changed, 0 merged, 0 retired');
    expect(await rig.everything()).toEqual(refreshed);
  });

  test('gives phones only the difference, and no premium field', async () => {
    await rig.changes(starter.version);
    await rig.run();
    const first = await rig.changes(starter.version);
    expect(idsOf(first.retired)).toEqual(['Q10712273']);
    expect(JSON.stringify(first)).not.toMatch(/openingHours|admission|09:00/);

    rig.sources.world.elements[0].tags.charge = '350 CZK';
    await rig.run();
    expect((await rig.row(KARLSTEJN.id)).admission).toBe('350 CZK');
    expect(await rig.changes(first.version)).toEqual({ version: first.version, monuments: [], retired: [] });

    rig.sources.world.elements[4].tags.name = 'Nový Pokusín';
    await rig.run();
    const second = await rig.changes(first.version);
    expect(second).toMatchObject({ monuments: [{ id: 'osm-node-5', name: 'Nový Pokusín' }], retired: [] });
    expect(second.version).not.toBe(first.version);
    expect((await rig.changes(starter.version)).monuments).toHaveLength(first.monuments.length);
  });

  test('takes down a photo that Commons has deleted', async () => {
    await rig.run();
    const { metadataOf } = rig.sources.world.commons;
    rig.sources.world.commons.metadataOf = (name) =>
      name === 'Karlštejn z jihu.jpg' ? undefined : metadataOf(name);
    const [, second] = await rig.photosOf(KARLSTEJN.id);
    await rig.run();
    expect(await rig.photosOf(KARLSTEJN.id)).toEqual([{ ...second, order: 0 }]);
    expect((await rig.row(KARLSTEJN.id)).cover.id).toBe(second.id);
  });

  test("reads the article that the map names, unless it is the village's", async () => {
    const { elements, cs } = rig.sources.world;
    for (const [index, text] of [
      'Ves0 (německy Dorf) je malá vesnice v okrese.',
      'Ves1 je pevnost.',
    ].entries()) {
      const [name, item] = [`Ves${index}`, `Q90000007${index}`];
      elements.push(
        castle(`way/7${index}`, 49.75, 14 + index / 10, { name, wikidata: item, wikipedia: `cs:${name}` }),
      );
      cs.articles[name] = { pageid: 70 + index, item, text };
    }
    await rig.run();
    const { texts } = await rig.everything();
    expect(texts.filter(({ body }) => body.startsWith('Ves'))).toMatchObject([{ monumentId: 'Q900000071' }]);
  });

  test('saves nothing if the database fails at its last step', async () => {
    const seeded = await rig.everything();
    await rig.server.db.execute(sql`alter table text_blocks add constraint refuses check (false)`);
    await expect(rig.run()).rejects.toThrow();
    await rig.server.db.execute(sql`alter table text_blocks drop constraint refuses`);
    expect(await rig.everything()).toEqual(seeded);
  });

  test('gives way to a run that saved while it was fetching', async () => {
    rig.sources.interfere = async (request) => {
      if (isOf('overpass')(request))
        await rig.runFrom({ 'corrections.csv': `id,name\n${KARLSTEJN.id},Meanwhile` });
    };
    expect((await rig.run()).failures).toEqual([
      expect.stringContaining('Another run changed the catalogue'),
    ]);
    expect(await rig.row(KARLSTEJN.id)).toMatchObject({ name: 'Meanwhile', osmId: null });
  });
});

describe('a failing source', () => {
  test('keeps its old data, whatever way it fails', async () => {
    await rig.run();
    const refreshed = await rig.everything();
    for (const [source, reply, message] of [
      ['overpass', { status: 504 }, /^OpenStreetMap .* 504/],
      ['overpass', { body: { elements: [], remark: 'runtime error: Query timed out' } }, /incomplete/],
      ['overpass', { body: '<html>busy</html>' }, /error page/],
      ['overpass', { body: { elements: [] } }, /no castle/],
      ['ruian', { body: { error: { code: 400, message: 'Invalid query' } } }, /^RÚIAN .* Invalid query/],
      ['ruian', { body: { features: [] } }, /lack Hlavní město Praha/],
      ['npu/npu_opendata_NKP', { body: '<html>Moved</html>' }, /^NPÚ.*no header/],
      ['npu/npu_opendata_KP', { body: npuCsv([]) }, /^NPÚ.*no rows/],
      ['wikipedia/en', { status: 403 }, /^Wikipedia .* 403/],
      ['wikipedia', { body: { batchcomplete: true } }, /No article was found/],
      ['wikipedia', { body: { error: { code: 'maxlag', info: 'Waiting' } } }, /maxlag/],
      ['commons', { body: '{"query": {"pa' }, /^Commons .* not valid JSON/],
      ['commons', { body: { query: { pages: [] } } }, /has 0 records/],
    ]) {
      rig.sources.interfere = failing(source, reply);
      expect((await rig.run()).failures).toEqual([expect.stringMatching(message)]);
      expect(await rig.everything(), `${message}`).toEqual(refreshed);
    }
  });

  test('does not hold up the others', async () => {
    rig.sources.interfere = failing('wikipedia', { status: 500 });
    expect((await rig.run()).failures).toHaveLength(1);
    expect(await rig.row(KARLSTEJN.id)).toMatchObject({ osmId: 'way/1', heritageId: '1000000001' });
  });

  test('is the only one asked again when the run is repeated, and a good run leaves no cache', async () => {
    const data = folderWith();
    rig.sources.interfere = failing('commons', { status: 503 });
    await rig.run(['catalogue'], { DATA_DIR: data.path });
    await rig.run(['catalogue', '--fresh'], { DATA_DIR: data.path });
    expect(rig.sources.requests.filter(isOf('overpass'))).toHaveLength(2);
    rig.sources.interfere = () => undefined;
    rig.sources.requests.length = 0;
    expect((await rig.run(['catalogue'], { DATA_DIR: data.path })).failures).toEqual([]);
    expect(rig.sources.requests.every(isOf('commons'))).toBe(true);
    expect(await rig.photosOf(KARLSTEJN.id)).toHaveLength(2);
    expect(readdirSync(join(data.path, 'curator-cache'))).toEqual([]);
    data.remove();
  });
});

describe('ids', () => {
  test('stay through remapping, a new Wikidata id, leaving and coming back', async () => {
    const { elements } = rig.sources.world;
    await rig.run();
    elements[4] = castle('way/55', 49.8101, 14.4501, { name: 'Pokusín', ruins: 'yes' });
    await rig.run();
    expect(await rig.row('osm-node-5')).toMatchObject({ osmId: 'way/55', retired: false });
    Object.assign(elements[4].tags, { name: 'Jiné jméno', wikidata: 'Q900000055' });
    await rig.run();
    expect(await rig.row('osm-node-5')).toMatchObject({ name: 'Jiné jméno', retired: false });
    removeElement(55);
    expect((await rig.run()).lists.Retired).toEqual(['osm-node-5 Jiné jméno']);
    rig.sources.world.elements = elements;
    expect((await rig.run()).lists.Restored).toEqual(['osm-node-5 Jiné jméno']);
    expect(await rig.row('Q900000055')).toBeUndefined();
  });

  test('a duplicate merges into its survivor, and no chain of merges remains', async () => {
    const { elements } = rig.sources.world;
    elements.push(castle('node/20', 49.803, 14.3, { name: 'Dvojník' }));
    await rig.run();
    elements.at(-1).tags.wikidata = 'Q900000001';
    expect((await rig.run()).lists.Merged).toEqual(['osm-node-20 Dvojník → Q900000001']);
    await rig.runFrom({ 'corrections.csv': `id,merged_into\nQ900000001,${KARLSTEJN.id}` });
    await rig.run();
    const merged = (await rig.changes()).retired.filter(({ mergedInto }) => mergedInto);
    expect(merged.map(({ id, mergedInto }) => [id, mergedInto]).sort()).toEqual([
      ['Q900000001', KARLSTEJN.id],
      ['osm-node-20', KARLSTEJN.id],
    ]);
  });

  test('a starter monument stays when its sources drop it, and what the starter dropped does not return', async () => {
    rig.sources.world.elements.push(
      castle('way/30', 50.4335, 13.3233, { name: 'Ahníkov', wikidata: 'Q10721952' }),
    );
    await rig.run();
    removeElement(1);
    removeElement(2);
    const { lists } = await rig.run();
    expect(await rig.row(KARLSTEJN.id)).toMatchObject({ retired: false, osmId: null, openingHours: null });
    expect(lists['Dropped: vanished']).toContain('way/30 Ahníkov');
  });
});

describe('losses need --accept-losses', () => {
  test('when a source shrinks', async () => {
    const { elements } = rig.sources.world;
    rig.sources.world.elements = [...elements, ...manyCastles(30)];
    await rig.run();
    rig.sources.world.elements = elements;
    const refused = await rig.run();
    expect(refused.failures).toEqual([
      expect.stringMatching(/has 9 records where it had 39.*--accept-losses/),
    ]);
    expect(refused.lists.Retired).toBeUndefined();
    expect((await rig.run(['catalogue', '--accept-losses'])).lists.Retired.length).toBeGreaterThan(25);
  });

  test('when more than 3% would retire', async () => {
    const { cs } = rig.sources.world;
    for (const [index, { id }] of (await rig.rows())
      .filter((each) => each.condition === 'limited')
      .slice(0, 100)
      .entries()) {
      cs.categories['Kategorie:Zaniklé zámky v Česku'].push(id);
      cs.articles[id] = { pageid: 100 + index, item: id };
    }
    const seeded = await rig.everything();
    expect((await rig.run()).failures).toEqual([expect.stringMatching(/would retire 10\d of \d+ monuments/)]);
    expect(await rig.everything()).toEqual(seeded);
    await rig.run(['catalogue', '--accept-losses']);
    expect((await rig.changes()).retired.length).toBeGreaterThanOrEqual(100);
  });
});

describe('saved files', () => {
  const collection = (features) => ({ type: 'FeatureCollection', features });

  test('give the same monuments without a call, and boundaries need a licence', async () => {
    const { elements, protected: records } = rig.sources.world;
    const files = {
      'osm/castles.json': { elements },
      'npu_opendata_KP.csv': npuCsv(records),
      'kraje.geojson': collection(boxedRegions()),
      'obce.geojson': collection([area('Zkušebnice', square(14.2, 49.79, 14.4, 49.81))]),
      'sources.csv': 'soubor;autor;licence\nkraje.geojson;ČÚZK;CC BY 4.0',
    };
    const { lists, failures } = await rig.runFrom(files);
    expect(failures).toEqual([]);
    expect(lists['Dropped: no licence']).toEqual([expect.stringMatching(/^obce.geojson/)]);
    expect(await rig.row('Q900000001')).toMatchObject({ region: 'Středočeský kraj', municipality: '' });
    await rig.runFrom(files, ['--licence', 'CC BY 4.0', '--author', 'ČÚZK']);
    expect(await rig.row('Q900000001')).toMatchObject({
      municipality: 'Zkušebnice',
      heritageId: '1000000002',
    });
    expect(rig.sources.requests).toEqual([]);
  });

  test("another country's castles leave ours alone", async () => {
    await rig.run();
    const refreshed = await rig.everything();
    await rig.runFrom({ 'vaduz.json': { elements: [castle('way/1', 47.14, 9.52, { name: 'Vaduz' })] } });
    expect(await rig.everything()).toEqual(refreshed);
  });
});

describe('what is written out', () => {
  test('the export holds what derives from OpenStreetMap, and nothing under another licence', async () => {
    await rig.run();
    await rig.runFrom({
      'opravy.csv': `id,admission,author,licence\n${KARLSTEJN.id},Secret price,NPÚ,All rights reserved`,
    });
    const poi = (id, licence) => ({
      id,
      kind: 'stop',
      name: id,
      lat: 49.9,
      lon: 14.1,
      credits: [{ licence }],
    });
    const pois = [poi('mapped', 'ODbL'), poi('timetabled', 'CC BY 4.0')];
    await rig.server.db
      .update(surroundings)
      .set({ pois })
      .where(sql`monument_id = ${KARLSTEJN.id}`);
    const out = folderWith();
    await rig.run(['export', join(out.path, 'odbl.geojson')]);
    const { licence, attribution, features } = JSON.parse(
      readFileSync(join(out.path, 'odbl.geojson'), 'utf8'),
    );
    expect(`${licence} ${attribution}`).toMatch(/ODbL.*© OpenStreetMap contributors/);
    expect(features.find(({ properties }) => properties.id === KARLSTEJN.id)).toMatchObject({
      geometry: { type: 'Point', coordinates: [KARLSTEJN.lon, KARLSTEJN.lat] },
      properties: { osmId: 'way/1', openingHours: 'Tu-Su 09:00-17:00', admission: null },
    });
    expect(features.filter(({ properties }) => properties.kind === 'stop')).toMatchObject([
      { properties: { id: 'mapped' } },
    ]);
    out.remove();
  });

  test("a rewritten starter is the server's catalogue under the server's version", async () => {
    await rig.run();
    const out = folderWith();
    const read = (name) => JSON.parse(readFileSync(join(out.path, name), 'utf8'));
    await rig.run(['starter', '--out', out.path, '--dry-run']);
    expect(existsSync(join(out.path, 'starter-catalogue.json'))).toBe(false);
    await rig.run(['starter', '--out', out.path]);
    const [written, served] = [read('starter-catalogue.json'), await rig.changes()];
    expect(written).toEqual({
      ...served,
      monuments: served.monuments.toSorted((a, b) => (a.id < b.id ? -1 : 1)),
      retired: served.retired.toSorted((a, b) => (a.id < b.id ? -1 : 1)),
    });
    const covers = [...written.monuments, ...written.retired].flatMap(({ cover }) => cover ?? []);
    expect(idsOf(read('starter-covers.json'))).toEqual(idsOf(covers));
    out.remove();
  });
});
