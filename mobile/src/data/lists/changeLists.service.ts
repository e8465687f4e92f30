import { placeIdOf } from '@castles/core/catalogue';
import {
  addToList,
  positionAfter,
  removeFromList,
  renameList,
  reposition,
  setListPublic,
  sortList,
} from '@castles/core/lists/edit';
import { DELETED_LIST, EMPTY_LIST, monumentIdsOf } from '@castles/core/lists/merge';
import { FAVOURITES_ID, LIST_LIMITS, LIST_NAME_RULE, type OwnList } from '@castles/core/models/list';
import { tidyText } from '@castles/core/textRules';
import { hasOffensiveWord } from '@castles/core/wordFilter';
import { randomUUID } from 'expo-crypto';
import { emitAppEvent } from '@/services/appEvents';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import type { Sql } from '@/services/database/sqlDatabase';
import { readAgain } from '@/services/query/readAgain';
import type { Owner } from '@/data/session/owner';
import { currentOwner } from '@/data/session/sessionStore';
import { useCatalogueIndex } from '@/data/catalogue/catalogue.service';
import { trustedNow } from '@/data/sync/trustedTime';
import { type KeptList, type ListContents, LISTS_KEY, putList, readList, readLists } from './listStore';

export class ListLimitError extends Error {
  constructor(readonly limit: 'customLists' | 'monuments') {
    super(`The limit of ${limit} is reached`);
  }
}

export class OffensiveNameError extends Error {}

export type Step = -1 | 1;

const placeOf = (monumentId: string): string => placeIdOf(useCatalogueIndex.getState(), monumentId);
const placesIn = (list: OwnList): string[] => [...new Set(monumentIdsOf(list).map(placeOf))];

/** A new tag: the last twelve digits of a UUID are all random. */
const withMonument = (list: OwnList, monumentId: string): OwnList =>
  addToList(list, monumentId, randomUUID().slice(-12));

const madeWithPremium = (id: string, list: OwnList): OwnList =>
  id === FAVOURITES_ID ? list : { ...list, editedAt: trustedNow().toISOString() };

function moved<Entry>(entries: readonly Entry[], from: number, to: number): Entry[] {
  const result = [...entries];
  if (from >= 0) result.splice(Math.max(0, to), 0, ...result.splice(from, 1));
  return result;
}

/** A place that `placeIds` leaves out goes last. */
function inOrderOf(list: OwnList, placeIds: readonly string[]): OwnList {
  const ranks = new Map(placeIds.map((placeId, rank) => [placeId, rank]));
  return sortList(list, (monumentId) => ranks.get(placeOf(monumentId)) ?? ranks.size);
}

function withPlaceMoved(list: OwnList, placeId: string, to: (from: number) => number): OwnList {
  const held = placesIn(list);
  const from = held.indexOf(placeId);
  return inOrderOf(list, moved(held, from, to(from)));
}

function withPlace(list: OwnList, monumentId: string): OwnList {
  const held = placesIn(list);
  if (held.includes(placeOf(monumentId))) return list;
  if (held.length >= LIST_LIMITS.monuments) throw new ListLimitError('monuments');
  return withMonument(list, monumentId);
}

/** The server would refuse it too, but perhaps days later. */
function fitToShow(list: OwnList): OwnList {
  if (list.isPublic.value && hasOffensiveWord(list.name.value)) throw new OffensiveNameError();
  return list;
}

const readCustomLists = async (tx: Sql, owner: Owner): Promise<KeptList[]> =>
  (await readLists(tx, owner)).filter(({ id }) => id !== FAVOURITES_ID);

async function addList(tx: Sql, owner: Owner, name: string, monumentIds: readonly string[]): Promise<string> {
  const others = await readCustomLists(tx, owner);
  if (others.length >= LIST_LIMITS.customLists) throw new ListLimitError('customLists');
  const id = randomUUID();
  const named = renameList(EMPTY_LIST, tidyText(name, LIST_NAME_RULE), trustedNow());
  const list = monumentIds.reduce(withMonument, { ...named, position: positionAfter(others) });
  await putList(tx, owner, id, madeWithPremium(id, list));
  return id;
}

type Edit = (list: OwnList) => OwnList;

async function updateList(tx: Sql, owner: Owner, id: string, edit: Edit): Promise<void> {
  const list = (await readList(tx, owner, id)) ?? (id === FAVOURITES_ID ? EMPTY_LIST : DELETED_LIST);
  if (!list.deleted) await putList(tx, owner, id, edit(list));
}

/** Appends monuments to each list, or makes a private list where `id` is null. Then call `announceListChange`. */
export async function fillLists(
  tx: Sql,
  owner: Owner,
  lists: readonly (Omit<ListContents, 'id'> & { id: string | null })[],
): Promise<void> {
  for (const { id, name, monumentIds } of lists) {
    if (id)
      await updateList(tx, owner, id, (list) => madeWithPremium(id, monumentIds.reduce(withMonument, list)));
    else await addList(tx, owner, name, monumentIds);
  }
}

/** After the commit: the screens read again, and sync sends. */
export function announceListChange(): Promise<void> {
  emitAppEvent('syncWanted', undefined);
  return readAgain(LISTS_KEY);
}

async function change<Result>(work: (tx: Sql, owner: Owner) => Promise<Result>): Promise<Result> {
  const owner = currentOwner();
  const result = await phoneDatabase.transaction((tx) => work(tx, owner));
  await announceListChange();
  return result;
}

/** For what is allowed after a lapse too. */
const changeList = (id: string, edit: Edit): Promise<void> =>
  change((tx, owner) => updateList(tx, owner, id, edit));

const editList = (id: string, edit: Edit): Promise<void> =>
  changeList(id, (list) => madeWithPremium(id, edit(list)));

export const listChanges = {
  /** Gives the new list's id. */
  create: (name: string, firstMonumentId?: string): Promise<string> =>
    change((tx, owner) => addList(tx, owner, name, firstMonumentId ? [firstMonumentId] : [])),

  rename: (id: string, name: string): Promise<void> =>
    editList(id, (list) => fitToShow(renameList(list, name, trustedNow()))),

  publish: (id: string): Promise<void> =>
    editList(id, (list) => fitToShow(setListPublic(list, true, trustedNow()))),

  withdraw: (id: string): Promise<void> => changeList(id, (list) => setListPublic(list, false, trustedNow())),

  delete: (id: string): Promise<void> => changeList(id, () => DELETED_LIST),

  move: (id: string, step: Step): Promise<void> =>
    change(async (tx, owner) => {
      const lists = await readCustomLists(tx, owner);
      const from = lists.findIndex((list) => list.id === id);
      const inOrder = moved(lists, from, from + step);
      for (const [index, list] of reposition(inOrder).entries()) {
        if (list.position !== inOrder[index]?.position)
          await putList(tx, owner, list.id, madeWithPremium(list.id, list));
      }
    }),

  setHolds: (id: string, monumentId: string, isHeld: boolean): Promise<void> =>
    editList(id, (list) =>
      isHeld
        ? withPlace(list, monumentId)
        : removeFromList(list, (held) => placeOf(held) === placeOf(monumentId)),
    ),

  /** Undoes a removal. */
  putBack: (id: string, placeId: string, index: number): Promise<void> =>
    editList(id, (list) => withPlaceMoved(withPlace(list, placeId), placeId, () => index)),

  moveMonument: (id: string, placeId: string, step: Step): Promise<void> =>
    editList(id, (list) => withPlaceMoved(list, placeId, (from) => from + step)),

  arrange: (id: string, placeIds: readonly string[]): Promise<void> =>
    editList(id, (list) => inOrderOf(list, placeIds)),
};
