import { distanceM } from '@castles/core/geo';
import { isInsideRing, REGION_OUTLINES } from '@castles/core/regionOutlines';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { indexAreas } from '../../src/curator/catalogue/areaIndex';
import { matchHeritage } from '../../src/curator/catalogue/heritage';
import { displayName, otherThing } from '../../src/curator/catalogue/names';
import { NearbyGrid } from '../../src/curator/catalogue/nearbyGrid';
import { commonsFileOf } from '../../src/curator/clients/commons';

test.each([
  ['Hrad - hrádek Kamenný, zřícenina', 'Kamenný'],
  ['zřícenina hradu Okoř', 'Okoř'],
  ['Skály (hrad, okres Žďár nad Sázavou)', 'Skály'],
  ['Týnec (starý zámek)', 'Starý zámek Týnec'],
  ['Zámek s parkem', 'Obec'],
  ['Q126478128', 'Obec'],
  ['nový zámek', 'Nový zámek Obec'],
  ['zámek Žerotínů', 'Zámek Žerotínů'],
  ['Hrad u Kvítkova', 'Hrad u Kvítkova'],
  ['Nový hrad', 'Nový hrad'],
])('"%s" is shown as "%s"', (label, name) => expect(displayName(label, 'Obec')).toBe(name));

test('a word marks another kind of thing only as a whole word', () => {
  expect(['Fara v Obci', 'Městské opevnění', 'Zámecká sýpka'].map(otherThing)).not.toContain(undefined);
  expect(['Farářov', 'Vilémov', 'Hradiště', 'Tyrolský dům'].filter(otherThing)).toEqual([]);
});

test.each([
  [{ Artist: '<a href="//x">cs:User:Jan</a> (<a href="//y">talk</a>)' }, 'Jan'],
  [{ Artist: 'Jan', Attribution: 'I, <b>Jan Novák</b>' }, 'Jan Novák'],
  [{ Artist: 'Unknown author<span style="display: none;">Unknown author</span>' }, 'Unknown author'],
  [
    { Artist: '<ul><li><a>A.jpg</a>: Jan</li><li>derivative work: Eva</li></ul>' },
    'Jan; derivative work: Eva',
  ],
  [{ Artist: 'Please tell <a title="User:Eva/Licence">me</a> of any use.' }, 'Eva'],
  [{ LicenseShortName: 'Public domain' }, 'Unknown author'],
  [{}, 'no author to credit'],
  [{ Artist: 'Jan', LicenseShortName: ' ' }, 'no licence'],
  [{ Artist: 'Jan', NonFree: 'true' }, 'no licence'],
])('the Commons record %j gives "%s"', (fields, expected) => {
  const entries = Object.entries({ LicenseShortName: 'CC BY 4.0', ...fields }).map(([key, value]) => [
    key,
    { value },
  ]);
  const imageinfo = [{ thumburl: 'https://example.org/a.jpg', extmetadata: Object.fromEntries(entries) }];
  const file = commonsFileOf({ title: 'File:A.jpg', imageinfo });
  expect(file.author ?? file.droppedFor).toBe(expected);
});

test('a heritage record is joined only where the match is clear', () => {
  const monument = (name, type = 'chateau') => ({ id: name, name, type, municipality: 'Město' });
  const record = (number, name, quarter = 'Město') => ({
    number,
    name,
    municipalities: ['Město'],
    quarters: [quarter],
  });
  const match = (monuments, records) =>
    Object.fromEntries([...matchHeritage(monuments, records)].map(([id, { number }]) => [id, number]));
  expect(
    match(
      [
        monument('Město'),
        monument('Lhota'),
        monument('Skála', 'ruin'),
        monument('Nový zámek Město'),
        monument('Vyšší', 'castle'),
      ],
      [
        record('town', 'Zámek'),
        record('quarter', 'zámek s parkem', 'Lhota'),
        record('ruin', 'Hrad Skála, zřícenina'),
        record('new', 'Nový zámek'),
        record('bare', 'Vyšší'),
        record('park', 'Zámecký park'),
      ],
    ),
  ).toEqual({ Město: 'town', Lhota: 'quarter', Skála: 'ruin', 'Nový zámek Město': 'new', Vyšší: 'bare' });
  expect(match([monument('Město')], [record('one', 'Zámek'), record('two', 'Zámek')])).toEqual({});
  expect(match([monument('Město', 'ruin')], [record('one', 'Zámek')])).toEqual({});
});

const degrees = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);

test('the area index agrees with testing every ring', () => {
  const areas = Object.entries(REGION_OUTLINES).map(([name, rings]) => ({ name, rings }));
  const areaAt = indexAreas(areas);
  const agrees = (position) =>
    areaAt(position) ===
    areas.find(({ rings }) => rings.filter((ring) => isInsideRing(ring, position)).length % 2)?.name;
  fc.assert(fc.property(fc.record({ lat: degrees(48, 52), lon: degrees(12, 19) }), agrees), {
    seed: 1,
    numRuns: 1000,
  });
});

test('the grid agrees with measuring every distance', () => {
  const position = fc.record({ lat: degrees(50, 50.125), lon: degrees(14, 14.125) });
  const agrees = (places, origin, radiusM) =>
    new NearbyGrid(places).within(origin, radiusM).length ===
    places.filter((each) => distanceM(origin, each) <= radiusM).length;
  fc.assert(fc.property(fc.array(position, { minLength: 50 }), position, fc.nat(8000), agrees), { seed: 1 });
});
