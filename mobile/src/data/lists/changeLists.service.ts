import { placeIdOf } from '@castles/core/catalogue';
import {
  addToList,
  positionAfter,
  removeFromList,
  reposition,
  revise,
  sortList,
} from '@castles/core/lists/edit';
import { DELETED_LIST, EMPTY_LIST, monumentIdsOf } from '@castles/core/lists/merge';
import { FAVOURITES_ID, LIST_LIMITS, type OwnList } from '@castles/core/models/list';
import { randomUUID } from 'expo-crypto';
import { emitAppEvent } from '@/services/appEvents';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import type { Sql } from '@/services/database/sqlDatabase';
import { readAgain } from '@/services/query/readAgain';
import type { Owner } from '@/data/session/owner';
import { currentOwner } from '@/data/session/sessionStore';
import { useCatalogueIndex } from '@/data/catalogue/catalogue.service';
import { type KeptList, LISTS_KEY, putList, readList, readLists } from './listStore';

export class ListLimitError extends Error {
  constructor(readonly limit: 'customLists' | 'monuments') {
    super(`The limit of ${limit} is reached`);
  }
}

export type Step = -1 | 1;

/** A new tag: the last twelve digits of a UUID are all random. */
const withMonument = (list: OwnList, monumentId: string): OwnList =>
  addToList(list, monumentId, randomUUID().slice(-12));

const madeWithPremium = (list: OwnList): OwnList => ({ ...list, editedAt: new Date().toISOString() });

function moved<Entry>(entries: readonly Entry[], from: number, step: Step): Entry[] {
  const result = [...entries];
  if (from >= 0) result.splice(Math.max(0, from + step), 0, ...result.splice(from, 1));
  return result;
}

async function change(work: (tx: Sql, owner: Owner) => Promise<void>): Promise<void> {
  const owner = currentOwner();
  await phoneDatabase.transaction((tx) => work(tx, owner));
  emitAppEvent('syncWanted', undefined);
  await readAgain(LISTS_KEY);
}

function changeList(id: string, edit: (list: OwnList) => OwnList): Promise<void> {
  return change(async (tx, owner) => {
    const list = (await readList(tx, owner, id)) ?? (id === FAVOURITES_ID ? EMPTY_LIST : DELETED_LIST);
    if (!list.deleted) await putList(tx, owner, id, edit(list));
  });
}

const editList = (id: string, edit: (list: OwnList) => OwnList): Promise<void> =>
  changeList(id, (list) => (id === FAVOURITES_ID ? edit(list) : madeWithPremium(edit(list))));

const readCustomLists = async (tx: Sql, owner: Owner): Promise<KeptList[]> =>
  (await readLists(tx, owner)).filter(({ id }) => id !== FAVOURITES_ID);

export const listChanges = {
  create: (name: string, firstMonumentId?: string): Promise<void> =>
    change(async (tx, owner) => {
      const others = await readCustomLists(tx, owner);
      if (others.length >= LIST_LIMITS.customLists) throw new ListLimitError('customLists');
      const list = madeWithPremium({
        ...EMPTY_LIST,
        name: revise(EMPTY_LIST.name, name),
        position: positionAfter(others),
      });
      await putList(tx, owner, randomUUID(), firstMonumentId ? withMonument(list, firstMonumentId) : list);
    }),

  rename: (id: string, name: string): Promise<void> =>
    editList(id, (list) => ({ ...list, name: revise(list.name, name) })),

  publish: (id: string): Promise<void> =>
    editList(id, (list) => ({ ...list, isPublic: revise(list.isPublic, true) })),

  withdraw: (id: string): Promise<void> =>
    changeList(id, (list) => ({ ...list, isPublic: revise(list.isPublic, false) })),

  delete: (id: string): Promise<void> => changeList(id, () => DELETED_LIST),

  move: (id: string, step: Step): Promise<void> =>
    change(async (tx, owner) => {
      const lists = await readCustomLists(tx, owner);
      const inOrder = moved(
        lists,
        lists.findIndex((list) => list.id === id),
        step,
      );
      for (const [index, list] of reposition(inOrder).entries()) {
        if (list.position !== inOrder[index]?.position)
          await putList(tx, owner, list.id, madeWithPremium(list));
      }
    }),

  setHolds: (id: string, monumentId: string, isHeld: boolean): Promise<void> =>
    editList(id, (list) => {
      const catalogue = useCatalogueIndex.getState();
      const isMeant = (held: string): boolean =>
        placeIdOf(catalogue, held) === placeIdOf(catalogue, monumentId);
      if (!isHeld) return removeFromList(list, isMeant);
      const held = monumentIdsOf(list);
      if (held.some(isMeant)) return list;
      if (held.length >= LIST_LIMITS.monuments) throw new ListLimitError('monuments');
      return withMonument(list, monumentId);
    }),

  moveMonument: (id: string, monumentId: string, step: Step): Promise<void> =>
    editList(id, (list) => {
      const catalogue = useCatalogueIndex.getState();
      const held = [...new Set(monumentIdsOf(list).map((each) => placeIdOf(catalogue, each)))];
      const ranks = new Map(moved(held, held.indexOf(monumentId), step).map((each, rank) => [each, rank]));
      return sortList(list, (each) => ranks.get(placeIdOf(catalogue, each)) ?? 0);
    }),
};
