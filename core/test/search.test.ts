import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createMonumentSearch } from '../src/search/monumentSearch';
import { fold } from '../src/text';
import { KARLSTEJN, STARTER_MONUMENTS } from './places';

const search = createMonumentSearch(STARTER_MONUMENTS);
const first = (query) => search(query).monuments[0];
const anyMonument = fc.constantFrom(...STARTER_MONUMENTS);
const SEEDED = { seed: 1, numRuns: 400 };

describe('search', () => {
  it.each(['Karlštejn', 'karlstejn', ' KARLSTEJN! ', 'karls', 'hrad karlštejn', 'Karlstejn castle'])(
    'puts the famous Karlštejn first for %j',
    (query) => expect(first(query)).toBe(KARLSTEJN),
  );

  it('tells namesakes apart by a type word', () => {
    expect(first('zámek karlštejn')).toMatchObject({ name: 'Karlštejn', type: 'chateau' });
  });

  it('ignores word order and punctuation', () => {
    expect(first('lhota, červená').name).toBe('Červená Lhota');
  });

  it('puts an exact name first, whatever the name', () => {
    for (const { name } of STARTER_MONUMENTS) expect(fold(first(name).name)).toBe(fold(name));
  });

  it('puts a name followed by its municipality first, also where the two are the same', () => {
    const textOf = ({ name, municipality }) => fold(`${name} ${municipality}`);
    for (const text of STARTER_MONUMENTS.map(textOf)) {
      expect([textOf(first(text)), fold(first(text).name)]).toContain(text);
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
    expect(search(' - ')).toEqual({ monuments: [], isNearMiss: false });
    expect(search('qqqxxx')).toEqual({ monuments: [], isNearMiss: true });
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
