import type { OwnList, Revised } from '../models/list';
import { tidyList } from './merge';
import { reviseAt } from './revisions';

export function revise<Value>(field: Revised<Value>, value: Value): Revised<Value> {
  return value === field.value ? field : { value, revision: field.revision + 1 };
}

export function renameList(list: OwnList, name: string, now: Date): OwnList {
  return { ...list, name: reviseAt(list.name, name, now) };
}

export function setListPublic(list: OwnList, isPublic: boolean, now: Date): OwnList {
  return { ...list, isPublic: reviseAt(list.isPublic, isPublic, now) };
}

interface Positioned {
  position: Revised<number>;
}

export function positionAfter(entries: readonly Positioned[]): Revised<number> {
  return { value: Math.max(0, ...entries.map(({ position }) => position.value)) + 1, revision: 0 };
}

/** Gives entries their positions in this order. It deals out the old ones, so that as few change as can be. */
export function reposition<Entry extends Positioned>(inOrder: readonly Entry[]): Entry[] {
  const values = inOrder.map(({ position }) => position.value).sort((a, b) => a - b);
  let value = -1;
  return inOrder.map((entry, index) => {
    value = Math.max(value + 1, values[index] ?? 0);
    return { ...entry, position: revise(entry.position, value) };
  });
}

export function addToList(list: OwnList, monumentId: string, tag: string): OwnList {
  return { ...list, items: [...list.items, { tag, monumentId, position: positionAfter(list.items) }] };
}

/** `isMeant` picks by monument id, since a merged monument can be in a list under several. */
export function removeFromList(list: OwnList, isMeant: (monumentId: string) => boolean): OwnList {
  const turn = (list.removals[0]?.turn ?? 0) + 1;
  const removals = list.items
    .filter(({ monumentId }) => isMeant(monumentId))
    .map(({ tag }) => ({ tag, turn }));
  return tidyList({ ...list, removals: [...list.removals, ...removals] });
}

export function sortList(list: OwnList, rankOf: (monumentId: string) => number): OwnList {
  const inOrder = [...list.items].sort((a, b) => rankOf(a.monumentId) - rankOf(b.monumentId));
  return { ...list, items: reposition(inOrder) };
}
