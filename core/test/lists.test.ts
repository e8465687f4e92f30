import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addToList, removeFromList, revise, sortList } from '../src/lists/edit';
import { DELETED_LIST, EMPTY_LIST, mergeLists, monumentIdsOf, tidyList } from '../src/lists/merge';
import { LIST_CEILINGS, ownListSchema } from '../src/models/list';

let tags = 0;
const add = (list, id) => addToList(list, id, (++tags).toString(16).padStart(12, '0'));
const remove = (list, id) => removeFromList(list, (each) => each === id);
const listOf = (...ids) => ids.reduce(add, EMPTY_LIST);

const EDITS = {
  add,
  remove,
  toFront: (list, id) => sortList(list, (each) => Number(each !== id)),
  rename: (list, name) => ({ ...list, name: revise(list.name, name) }),
  flip: (list) => ({ ...list, isPublic: revise(list.isPublic, !list.isPublic.value) }),
};

it('merges three devices to the same list in any order', () => {
  const device = fc.nat(2);
  const step = fc.tuple(
    device,
    fc.constantFrom(...Object.keys(EDITS), 'merge'),
    fc.constantFrom(...'ABCD'),
    device,
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      const copies = [EMPTY_LIST, EMPTY_LIST, EMPTY_LIST];
      for (const [at, edit, id, other] of steps) {
        copies[at] =
          edit === 'merge' ? mergeLists(copies[at], copies[other]) : tidyList(EDITS[edit](copies[at], id));
      }
      const [a, b, c] = copies;
      const all = mergeLists(mergeLists(a, b), c);
      expect(mergeLists(b, mergeLists(c, a))).toEqual(all);
      expect(mergeLists(all, a)).toEqual(all);
      expect(ownListSchema.parse(all)).toEqual(all);
    }),
    { seed: 7, numRuns: 300 },
  );
});

it('keeps a removal against an old copy, and an addition that the remover never saw', () => {
  const before = listOf('A', 'B');
  const without = remove(before, 'A');
  expect(monumentIdsOf(mergeLists(without, before))).toEqual(['B']);
  expect(monumentIdsOf(mergeLists(without, listOf('A')))).toContain('A');
  expect(mergeLists(DELETED_LIST, add(before, 'C'))).toEqual(DELETED_LIST);
});

it('keeps a list private however often another device edits the rest', () => {
  const shown = EDITS.flip(listOf('A', 'B'));
  const busy = EDITS.rename(EDITS.rename(EDITS.toFront(shown, 'B'), 'One'), 'Two');
  const merged = mergeLists(EDITS.flip(shown), busy);
  expect([merged.isPublic.value, merged.name.value, monumentIdsOf(merged)]).toEqual([
    false,
    'Two',
    ['B', 'A'],
  ]);
});

it('still removes an old item once the removals are at their ceiling', () => {
  const removals = Array.from({ length: LIST_CEILINGS.removals }, (_, turn) => ({
    tag: (0xf00000000000 + turn).toString(16),
    turn,
  }));
  const full = tidyList({ ...listOf('A'), removals });
  const merged = mergeLists(remove(full, 'A'), full);
  expect([merged.items, merged.removals.length]).toEqual([[], LIST_CEILINGS.removals]);
});
