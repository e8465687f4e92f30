import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createMonumentSearch } from '../src/search/monumentSearch';
import { fold } from '../src/text';
import { KARLSTEJN, STARTER_MONUMENTS } from './places';
import { REAL_QUERIES } from './realQueries';

const search = createMonumentSearch(STARTER_MONUMENTS);
const first = (query) => search(query).monuments[0];
const anyMonument = fc.constantFrom(...STARTER_MONUMENTS);
const SEEDED = { seed: 1, numRuns: 400 };

describe('search', () => {
  it.each(['Karlštejn', 'karlstejn', ' KARLSTEJN! ', 'karls', 'hrad karlštejn', 'Karlstejn castle'])(
    'puts the famous Karlštejn first for %j',
    (query) => expect(first(query)).toBe(KARLSTEJN),
  );

  it.each(Object.entries(REAL_QUERIES))('finds a place by %s', (_, wanted) => {
    const found = Object.keys(wanted).map((query) => [query, first(query)?.id]);
    expect(Object.fromEntries(found)).toEqual(wanted);
  });

  it('finds with a type word each notable place that a slip alone finds', () => {
    for (const monument of STARTER_MONUMENTS.filter(({ notable }) => notable)) {
      const slip = fold(monument.name).replace(/^(...)./, '$1');
      const typeWord = { castle: 'hrad', chateau: 'zamek', ruin: 'zricenina' }[monument.type];
      if (first(slip) === monument) expect(first(`${typeWord} ${slip}`), slip).toBe(monument);
    }
  });

  it.each([
    ['hrad', 'castle'],
    ['Zámky', 'chateau'],
    ['zřícenina', 'ruin'],
  ])('lists the best known of its type for %j alone', (query, wanted) => {
    const ofType = STARTER_MONUMENTS.filter(({ type }) => type === wanted).sort((a, b) => b.fame - a.fame);
    expect(search(query).monuments.slice(0, 20)).toEqual(ofType.slice(0, 20));
  });

  it.each([
    ['Státní zámek Hluboká n. Vlt.', 'exact'],
    ['na Hluboké', 'inflected'],
    ['Hlubkoá', 'mistyped'],
    ['Hlubo', 'partial'],
    ['Hluboká parkoviště', 'partial'],
  ])('says that %j is a match of the kind %s', (query, kind) => {
    expect([first(query).name, search(query).matchAt(0)]).toEqual(['Hluboká nad Vltavou', kind]);
  });

  it('tells namesakes apart by their district', () => {
    for (const { name, district } of STARTER_MONUMENTS.filter((monument) => monument.district)) {
      const found = first(`${name} okres ${district}`);
      expect([found.district, found.municipality], name).toContain(district);
    }
  });

  it('tells namesakes apart by a type word', () => {
    expect(first('zámek karlštejn')).toMatchObject({ name: 'Karlštejn', type: 'chateau' });
  });

  it('ignores word order and punctuation', () => {
    expect(first('lhota, červená').name).toBe('Červená Lhota');
  });

  it('puts nothing before an exact name but a namesake that is as well known, or of the type that it says', () => {
    for (const monument of STARTER_MONUMENTS) {
      const { monuments, matchAt } = search(monument.name);
      const place = monuments.indexOf(monument);
      expect([matchAt(0), matchAt(place)], monument.name).toEqual(['exact', 'exact']);
      const [{ fame, type }] = monuments;
      expect(fame >= monument.fame || type !== monument.type, monument.name).toBe(true);
    }
  });

  it('puts a name followed by its municipality first, also where the two are the same', () => {
    const textOf = ({ name, municipality }) => fold(`${name} ${municipality}`);
    for (const text of STARTER_MONUMENTS.map(textOf)) {
      const { name, aliases, municipality } = first(text);
      expect(
        [name, ...aliases].flatMap((each) => [textOf({ name: each, municipality }), fold(each)]),
      ).toContain(text);
    }
  });

  it('finds every monument in which each word starts a word of its name or municipality', () => {
    fc.assert(
      fc.property(anyMonument, fc.integer({ min: 1, max: 7 }), ({ name, municipality }, length) => {
        const typed = fold(`${municipality} ${name}`)
          .split(' ')
          .slice(0, 3)
          .map((word) => word.slice(0, length));
        const expected = STARTER_MONUMENTS.filter((other) => {
          const text = ` ${fold(`${other.name} ${other.municipality}`)}`;
          return typed.every((start) => text.includes(` ${start}`));
        });
        const found = new Set(search(typed.join(' ')).monuments);
        expect(expected.filter((monument) => !found.has(monument))).toEqual([]);
      }),
      { ...SEEDED, numRuns: 100 },
    );
  });

  it.each([
    ['karlstien', 'Karlštejn'],
    ['carlstejn', 'Karlštejn'],
    ['kivtkov', 'Kvítkov'],
    ['bozuov', 'Bouzov'],
    ['pernsten', 'Pernštejn'],
    ['cervena lohta', 'Červená Lhota'],
    ['křivoklát vstupné', 'Křivoklát'],
  ])('offers a near miss for %j', (query, name) => {
    expect([search(query).isNearMiss, first(query).name]).toEqual([true, name]);
  });

  it('offers nothing for no query or for nonsense', () => {
    expect(search(' - ')).toMatchObject({ monuments: [], isNearMiss: false });
    expect(search('qqqxxx')).toMatchObject({ monuments: [], isNearMiss: true });
  });

  it('never fails or repeats a monument, whatever is typed', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), anyMonument, (noise, { name }) => {
        const { monuments } = search(name.slice(0, 4) + noise);
        expect(new Set(monuments).size).toBe(monuments.length);
      }),
      SEEDED,
    );
  });
});
