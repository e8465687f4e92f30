import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { planRestore } from '../../src/transfer/archive/planRestore';
import { writeArchive } from '../../src/transfer/archive/writeArchive';
import { FileProblem } from '../../src/transfer/fileProblem';
import { KARLSTEJN, northOf } from '../places';
import { problemWith, read, shortDate } from './reading';
import { catalogue, context, named, NOW } from './samples';

const KOST = named('Kost');
const THEN = '2025-06-10T12:30:00.000Z';
/** It holds the signatures that end a zip entry, as a real photo can by chance. */
const JPEG = new Uint8Array(Buffer.from('ffd8504b0708504b0304504b0102504b0506ffd9', 'hex'));

const visit = (fields) => ({
  ...{
    id: randomUUID(),
    monumentId: KARLSTEJN.id,
    monumentName: 'Karlštejn',
    method: 'manual',
    photoIds: [],
  },
  ...{ visitedAt: THEN, createdAt: THEN, updatedAt: THEN, ...fields },
});
const gpsVisit = (fields?) => visit({ method: 'gps', ...northOf(KARLSTEJN, 120), accuracyM: 20, ...fields });

const DIARY = {
  exportedAt: THEN,
  visits: [
    gpsVisit({ note: '=žluťoučký 🏰\n"kůň"', photoIds: [randomUUID(), randomUUID()] }),
    ...[1, 2].map(() =>
      visit({ monumentId: KOST.id, visitedAt: '1997-12-31T23:00:00.000Z', datePrecision: 'year' }),
    ),
  ],
  lists: [
    { id: 'favourites', name: '', monumentIds: [KOST.id] },
    { id: randomUUID(), name: 'Léto', monumentIds: [KOST.id, KARLSTEJN.id] },
  ],
};

async function zipOf(diary, readPhoto = async () => JPEG) {
  const parts = [];
  const result = await writeArchive(diary, readPhoto, (bytes) => parts.push(bytes), context.progress);
  return Object.assign(Buffer.concat(parts), result);
}
const zipWith = (changes) =>
  zipSync({
    'diary.json': strToU8(
      JSON.stringify({ format: 'castle-visit-tracker', version: 1, ...DIARY, ...changes }),
    ),
  });

describe('the file', () => {
  test('gives back what was written, also after another program has packed it again', async () => {
    const zip = await zipOf(DIARY);
    for (const content of [zip, zipSync({ 'My diary': unzipSync(zip) })]) {
      const { readPhoto, ...diary } = await read(content);
      expect(diary).toEqual(DIARY);
      expect(await readPhoto(DIARY.visits[0].photoIds[1])).toEqual(JPEG);
    }
  });

  test('of format 1 still opens', async () => {
    const archive = await read(readFileSync(new URL('fixtures/archive-format-1.zip', import.meta.url)));
    const { visits, photos, lists } = plan(archive);
    expect(visits.map((each) => [each.monumentId, each.method, shortDate(each), each.note])).toEqual([
      [KOST.id, 'manual', '1998', null],
      [KARLSTEJN.id, 'gps', '2025-06-10 14:30', 'Pršelo 🌧\n=1+1'],
    ]);
    expect(lists).toEqual([
      expect.objectContaining({ id: 'favourites', monumentIds: [KOST.id] }),
      { id: null, name: 'Léto', monumentIds: [KOST.id, KARLSTEJN.id] },
    ]);
    expect((await archive.readPhoto(photos[0].archivedId)).length).toBeGreaterThan(100);
  });

  test('leaves out, and counts, a photo that cannot be had', async () => {
    const [gone, present] = DIARY.visits[0].photoIds;
    const zip = await zipOf(DIARY, async (id) => (id === gone ? undefined : JPEG));
    expect([zip.missingPhotos, (await read(zip)).visits[0].photoIds]).toEqual([1, [present]]);
  });

  test.each([
    [{ version: 2 }, { kind: 'newerArchive' }],
    [{ format: 'other' }, { kind: 'unknownKind' }],
    [{}, { kind: 'damagedEntry', value: `photos/${DIARY.visits[0].photoIds[0]}.jpg` }],
    [{ visits: [visit({}), visit({ visitedAt: 'June' })] }, { kind: 'badVisit', row: 2, value: 'visitedAt' }],
    [{ visits: [visit({ photoIds: ['../../diary.db'] })] }, { kind: 'badVisit', row: 1, value: 'photoIds' }],
    [
      { visits: [], lists: [{ id: 'notable' }] },
      { kind: 'badList', row: 1, value: 'id' },
    ],
  ])('is refused with its cause: %#', async (changes, problem) =>
    expect(await problemWith(zipWith(changes))).toMatchObject(problem),
  );

  test('is refused if it unpacks hugely, whether or not it admits its size', async () => {
    const bomb = Buffer.from(zipSync({ 'diary.json': new Uint8Array(60 * 2 ** 20) }, { level: 1 }));
    expect(await problemWith(bomb)).toMatchObject({ kind: 'unpacksHugely' });
    bomb.writeUInt32LE(1_000_000, bomb.lastIndexOf('PK\x01\x02') + 24);
    expect(await problemWith(bomb)).toMatchObject({ kind: 'damagedEntry' });
  });

  test('is never misread, whichever byte is damaged', async () => {
    const zip = await zipOf(DIARY);
    const { photoIds } = DIARY.visits[0];
    for (let at = 4; at < zip.length; at += 7) {
      const damaged = Buffer.from(zip);
      damaged[at] ^= 0x55;
      const outcome = await read(damaged)
        .then(async ({ readPhoto, ...diary }) => [diary, await Promise.all(photoIds.map(readPhoto))])
        .catch((error) => error);
      if (!(outcome instanceof FileProblem)) expect(outcome).toEqual([DIARY, [JPEG, JPEG]]);
    }
  });
});

const EMPTY = { visits: [], deletedVisitIds: new Set(), photoIdsByVisit: new Map(), lists: [] };

function plan(archive, held = EMPTY, hasPremium = true) {
  return planRestore({ lists: [], ...archive }, held, { catalogue, now: NOW, hasPremium, newId: randomUUID });
}

function restored(held, { visits, photos, lists }) {
  const photoIdsByVisit = new Map(held.photoIdsByVisit);
  for (const { visitId, id } of photos)
    photoIdsByVisit.set(visitId, [...(photoIdsByVisit.get(visitId) ?? []), id]);
  const made = lists.map((list) => ({ ...list, id: list.id ?? randomUUID() }));
  return { ...held, visits: [...held.visits, ...visits], photoIdsByVisit, lists: [...held.lists, ...made] };
}
const added = ({ visits, photos, lists }) => [visits.length, photos.length, lists.length];

describe('restoring', () => {
  test('keeps ids and stamps, and a second time adds nothing', () => {
    const first = plan(DIARY);
    expect(first.visits.map(({ id, updatedAt }) => [id, updatedAt])).toEqual(
      DIARY.visits.map(({ id }) => [id, THEN]),
    );
    expect([added(first), added(plan(DIARY, restored(EMPTY, first)))]).toEqual([
      [3, 2, 2],
      [0, 0, 0],
    ]);
  });

  test('gives GPS visits and Favourites to anyone, and the rest later with Premium', () => {
    const free = plan(DIARY, EMPTY, false);
    expect(free).toMatchObject({ visits: [{ method: 'gps' }], photos: [], lists: [{ id: 'favourites' }] });
    expect(free).toMatchObject({ lockedVisits: 2, lockedPhotos: 2, lockedLists: 1 });
    expect(added(plan(DIARY, restored(EMPTY, free)))).toEqual([2, 2, 1]);
  });

  test('brings deleted visits back under new ids, once', () => {
    const emptied = { ...EMPTY, deletedVisitIds: new Set(DIARY.visits.map(({ id }) => id)) };
    const first = plan(DIARY, emptied);
    expect([...first.visits, ...first.photos].filter(({ id }) => JSON.stringify(DIARY).includes(id))).toEqual(
      [],
    );
    expect([added(first), added(plan(DIARY, restored(emptied, first)))]).toEqual([
      [3, 2, 2],
      [0, 0, 0],
    ]);
  });

  test('brings a deleted photo back under a new id each time, and never twice', () => {
    const { id, photoIds } = DIARY.visits[0];
    const held = { ...restored(EMPTY, plan(DIARY)), photoIdsByVisit: new Map([[id, [photoIds[0]]]]) };
    const [first, again] = [plan(DIARY, held), plan(DIARY, held)];
    expect(first.photos).toMatchObject([{ visitId: id, archivedId: photoIds[1] }]);
    expect(new Set([photoIds[1], first.photos[0].id, again.photos[0].id]).size).toBe(3);
    expect(added(plan(DIARY, restored(held, first)))).toEqual([0, 0, 0]);
  });

  test('leaves a visit that was edited since as it is', () => {
    const held = restored(EMPTY, plan(DIARY));
    held.visits = held.visits.map((each) => ({
      ...each,
      note: 'newer',
      visitedAt: '2001-01-01T10:00:00.000Z',
    }));
    expect(added(plan(DIARY, held))).toEqual([0, 0, 0]);
  });

  test.each([
    northOf(KARLSTEJN, 5000),
    { lat: null, lon: null },
    { accuracyM: 500 },
    { datePrecision: 'year' },
  ])('a GPS visit with %j is only a manual one', (fields) => {
    const visits = [gpsVisit(fields)];
    expect(plan({ visits }, EMPTY, false)).toMatchObject({ visits: [], lockedVisits: 1 });
    expect(plan({ visits }).visits).toMatchObject([{ method: 'manual', lat: null }]);
  });

  test('a place gets one GPS visit a day, and an id is used once', () => {
    const [first, manual] = [gpsVisit(), visit({})];
    expect(plan({ visits: [first, gpsVisit(), manual, manual] }).visits.map(({ id }) => id)).toEqual([
      first.id,
      manual.id,
    ]);
    expect(plan({ visits: [gpsVisit()] }, restored(EMPTY, plan({ visits: [first] }))).visits).toEqual([]);
  });

  test('a visit that the rules forbid is named, and a stamp from the future cannot win for ever', () => {
    const future = '2999-01-01T00:00:00Z';
    const visits = [
      gpsVisit({ visitedAt: future }),
      visit({ monumentId: 'Q0' }),
      visit({ updatedAt: future }),
    ];
    expect(plan({ visits })).toMatchObject({
      refused: [
        { row: 1, name: 'Karlštejn', reason: 'future' },
        { row: 2, reason: 'unknownMonument' },
      ],
      visits: [{ updatedAt: NOW.toISOString() }],
    });
  });

  test('the limits on photos and lists hold', () => {
    const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));
    const result = plan({
      visits: [visit({ photoIds: many(9, () => randomUUID()) })],
      lists: many(52, (index) => ({ id: randomUUID(), name: `List ${index}`, monumentIds: ['Q0'] })),
    });
    expect([added(result), result.overfullLists, result.lists[0].monumentIds]).toEqual([[1, 5, 50], 2, []]);
  });
});
