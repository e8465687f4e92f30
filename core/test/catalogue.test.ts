import { describe, expect, it } from 'vitest';
import { indexCatalogue } from '../src/catalogue';
import { filterMonuments, NO_FILTER } from '../src/monumentFilter';
import { KARLSTEJN, STARTER_MONUMENTS } from './places';

describe('the catalogue', () => {
  it('lists no retired monument, but still finds it, or the one that it was merged into', () => {
    const gone = { ...KARLSTEJN, id: 'gone', mergedInto: null };
    const twin = { ...KARLSTEJN, id: 'twin', mergedInto: KARLSTEJN.id };
    const catalogue = indexCatalogue([KARLSTEJN], [gone, twin]);
    expect(catalogue.monuments).toEqual([KARLSTEJN]);
    expect(['gone', 'twin', 'unknown'].map(catalogue.byId)).toEqual([gone, KARLSTEJN, undefined]);
  });

  it('filters by any value of each choice, and by all choices', () => {
    const filter = { types: ['castle', 'ruin'], regions: ['Zlínský kraj'], conditions: [] };
    const kept = filterMonuments(STARTER_MONUMENTS, filter);
    expect(new Set(kept.map(({ type, region }) => `${type} ${region}`))).toEqual(
      new Set(['castle Zlínský kraj', 'ruin Zlínský kraj']),
    );
    expect(filterMonuments(STARTER_MONUMENTS, NO_FILTER)).toEqual(STARTER_MONUMENTS);
  });
});
