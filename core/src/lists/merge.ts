import { LIST_CEILINGS, type ListItem, type OwnList, type Revised } from '../models/list';

export const EMPTY_LIST: OwnList = {
  name: { value: '', revision: 0 },
  isPublic: { value: false, revision: 0 },
  position: { value: 0, revision: 0 },
  items: [],
  removals: [],
  deleted: false,
  editedAt: null,
};

/** Deletion is final, and keeps nothing of the list. */
export const DELETED_LIST: OwnList = { ...EMPTY_LIST, deleted: true };

const ascending = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** A tie goes to the lesser value, which makes "private" win. */
function later<Value extends string | number | boolean>(
  a: Revised<Value>,
  b: Revised<Value>,
): Revised<Value> {
  const { value, revision } = (a.revision === b.revision ? a.value <= b.value : a.revision > b.revision)
    ? a
    : b;
  return { value, revision };
}

function mergeRemovals(removals: OwnList['removals']): OwnList['removals'] {
  const turns = new Map<string, number>();
  for (const { tag, turn } of removals) turns.set(tag, Math.max(turn, turns.get(tag) ?? 0));
  return Array.from(turns, ([tag, turn]) => ({ tag, turn })).sort(
    (a, b) => b.turn - a.turn || ascending(a.tag, b.tag),
  );
}

function mergeItems(items: ListItem[], removedTags: ReadonlySet<string>): ListItem[] {
  const byTag = new Map<string, ListItem>();
  for (const { tag, monumentId, position } of items) {
    if (removedTags.has(tag)) continue;
    byTag.set(tag, { tag, monumentId, position: later(position, byTag.get(tag)?.position ?? position) });
  }
  return [...byTag.values()].sort((a, b) => a.position.value - b.position.value || ascending(a.tag, b.tag));
}

/**
 * Joins two copies of a list, with the same result in any order and however often.
 * A removal undoes only the additions that its device had seen, so an addition made elsewhere survives it.
 */
export function mergeLists(a: OwnList, b: OwnList): OwnList {
  if (a.deleted || b.deleted) return DELETED_LIST;
  const removals = mergeRemovals([...a.removals, ...b.removals]);
  const items = mergeItems([...a.items, ...b.items], new Set(removals.map(({ tag }) => tag)));
  return {
    name: later(a.name, b.name),
    isPublic: later(a.isPublic, b.isPublic),
    position: later(a.position, b.position),
    items: items.slice(0, LIST_CEILINGS.items),
    removals: removals.slice(0, LIST_CEILINGS.removals),
    deleted: false,
    editedAt: (a.editedAt ?? '') > (b.editedAt ?? '') ? a.editedAt : b.editedAt,
  };
}

/** The one form in which lists are stored and compared: items in their order, and nothing twice. */
export const tidyList = (list: OwnList): OwnList => mergeLists(list, list);

export const isSameList = (a: OwnList, b: OwnList): boolean =>
  JSON.stringify(tidyList(a)) === JSON.stringify(tidyList(b));

/** In the list's order. A monument that two devices both added counts once. */
export const monumentIdsOf = (list: OwnList): string[] => [
  ...new Set(list.items.map(({ monumentId }) => monumentId)),
];
