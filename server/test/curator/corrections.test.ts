import { join } from 'node:path';
import { expect, test } from 'vitest';
import { pastVisits } from '../support/furnishedAccount';
import { catalogueRig } from './support/catalogueRig';
import { folderWith } from './support/curate';
import { KARLSTEJN } from './support/smallWorld';

const rig = catalogueRig();
const correct = (text) => rig.runFrom({ 'Opravy památek.csv': text });

const CZECH_EXCEL = [
  '\ufeffOpravy na rok 2027;;;;;;;',
  ';;;;;;;',
  'ID;Název;Typ;Stav;Zeměpisná šířka;Zeměpisná délka;Otevírací doba;Vstupné',
  'q266698; Velký Karlštejn ;Zámek;Omezený přístup;49,94;14,19;"Út–Ne 9–17;\r\nv zimě zavřeno";120,50 Kč',
  ';;;;;;;',
].join('\r\n');

const CORRECTED = {
  name: 'Velký Karlštejn',
  type: 'chateau',
  condition: 'limited',
  lat: 49.94,
  lon: 14.19,
  openingHours: 'Út–Ne 9–17;\nv zimě zavřeno',
  openingHoursCredit: { author: 'Castle Visit Tracker curators', licence: 'ODbL' },
  admission: '120,50 Kč',
};

test('a sheet from Czech Excel corrects a monument, outlives refreshes, and is withdrawn with its row', async () => {
  expect((await correct(CZECH_EXCEL)).failures).toEqual([]);
  expect(await rig.row(KARLSTEJN.id)).toMatchObject(CORRECTED);
  await rig.run();
  expect(await rig.row(KARLSTEJN.id)).toMatchObject({ ...CORRECTED, osmId: 'way/1' });
  const refreshed = await rig.everything();
  await correct(CZECH_EXCEL);
  expect(await rig.everything()).toEqual(refreshed);
  await correct('ID;Název\r\n');
  expect(await rig.row(KARLSTEJN.id)).toMatchObject({
    ...KARLSTEJN,
    name: 'Karlštejn',
    type: 'castle',
    admission: '300 CZK',
  });
});

test('a file of any name can be given, and the later file wins only where it speaks', async () => {
  await correct(CZECH_EXCEL);
  const folder = folderWith({ 'june.csv': `id,name,colour\n${KARLSTEJN.id},Later,red` });
  const { lists } = await rig.run(['corrections', join(folder.path, 'june.csv')]);
  expect(await rig.row(KARLSTEJN.id)).toMatchObject({ ...CORRECTED, name: 'Later' });
  expect(lists['Unknown column, ignored']).toEqual(['june.csv: colour']);
  folder.remove();
});

test('a correction may name a monument that the same run adds', async () => {
  const files = {
    'castles.json': { elements: rig.sources.world.elements },
    'corrections.csv': 'id,name\nQ900000001,Renamed at once',
    'doprava.csv': 'no,corrections',
  };
  expect((await rig.runFrom(files, ['catalogue'])).failures).toEqual([]);
  expect(await rig.row('Q900000001')).toMatchObject({ name: 'Renamed at once' });
});

test('a correction retires a monument, and brings back one that a source retired', async () => {
  await rig.run();
  const { lists } = await correct(`id,retired\n${KARLSTEJN.id},ano\nQ10712273,ne`);
  expect(lists).toMatchObject({ Retired: ['Q266698 Karlštejn'], Restored: ['Q10712273 Adršpach'] });
});

test('a sheet in Windows-1250 keeps its accents', async () => {
  await correct(
    Buffer.from('id;name;aliases\nQ266698;Velk\xfd Karl\x9atejn;Hr\xe1dek u \xf8eky|\x8elut\xfd', 'latin1'),
  );
  const { name, aliases } = await rig.row(KARLSTEJN.id);
  expect([name, ...aliases.slice(0, 2)]).toEqual(['Velký Karlštejn', 'Hrádek u řeky', 'Žlutý']);
});

test('a place that is corrected as closed no longer sells tickets', async () => {
  await correct(`id,condition\n${KARLSTEJN.id},closed`);
  expect(await rig.row(KARLSTEJN.id)).toMatchObject({ condition: 'ruin', access: null });
});

test('a bad row is named with its cause, and the old corrections stand', async () => {
  await correct(CZECH_EXCEL);
  const before = await rig.everything();
  for (const [text, message] of [
    ['id;type\nQ508519;hrad\nQ266698;věž', 'row 3: type "věž" is not one of castle, chateau, ruin'],
    ['id;lat;lon\nQ266698;14,19;49,94', 'row 2: lat "14,19" is not between 48.5 and 51.1'],
    ['id;lat;lon\nQ266698;49,94;', 'row 2: give both lat and lon'],
    ['id,lat,lon\nQ266698,49,94,14,19', 'row 2: it has more cells than the header'],
    ['id;name\nQ1;Nic', 'row 2: there is no monument Q1'],
    ['id;name\n;Nic', 'row 2: id is empty'],
    ['id;name\nQ266698;A\nQ266698;B', 'row 3: Q266698 is also corrected in Opravy památek.csv, row 2'],
    ['id;name\nQ266698;"Open', 'row 2: Quote Not Closed'],
    ['id;hours;author\nQ266698;9–17;NPÚ', 'row 2: it names an author but no licence'],
    ['id;merged_into\nQ266698;Q508519\nQ508519;Q266698', 'form a circle: Q266698 → Q508519 → Q266698'],
    ['name;type\nKarlštejn;hrad', 'has no header row with the columns id'],
  ]) {
    expect((await correct(text)).failures).toEqual([expect.stringContaining(message)]);
  }
  expect(await rig.everything()).toEqual(before);
});

test('a running server checks visits against a position as soon as it is corrected', async () => {
  const user = await rig.server.signIn();
  const visits = [{ ...pastVisits(1)[0], lat: 49.98, lon: 14.19 }];
  const rejections = async () => (await user.post('/sync', { visits })).body.rejected;
  expect(await rejections()).toMatchObject([{ code: 'too_far' }]);
  await correct(`id,lat,lon\n${KARLSTEJN.id},49.98,14.19`);
  expect(await rejections()).toEqual([]);
});
