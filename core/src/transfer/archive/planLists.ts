import { type Catalogue, placeIdOf } from '../../catalogue';
import { FAVOURITES_ID, LIST_LIMITS } from '../../models/list';
import { publicName, textProblem, tidyText } from '../../textRules';
import type { ArchivedList } from './format';

export interface ListPlan {
  /** The places to add to each list. A null id asks for a new, private list. */
  lists: { id: string | null; name: string; monumentIds: string[] }[];
  lockedLists: number;
  /** Left out or cut short by the limits on lists. */
  overfullLists: number;
}

const NAME_RULE = publicName(LIST_LIMITS.nameCharacters);

function nameOf(list: ArchivedList): string {
  const name = tidyText(list.name, NAME_RULE);
  return textProblem(name, NAME_RULE) ? '…' : name;
}

/** An archived list joins the user's list of the same id or name, and otherwise becomes a new one. */
export function planLists(
  archived: readonly ArchivedList[],
  held: readonly ArchivedList[],
  { catalogue, hasPremium }: { catalogue: Catalogue; hasPremium: boolean },
): ListPlan {
  const plan: ListPlan = { lists: [], lockedLists: 0, overfullLists: 0 };
  const custom = held.filter(({ id }) => id !== FAVOURITES_ID);
  const unclaimed = new Set(custom.filter((list) => !archived.some(({ id }) => id === list.id)));
  let roomForLists = LIST_LIMITS.customLists - custom.length;
  const placesOf = (list?: ArchivedList): Set<string> =>
    new Set(list?.monumentIds.map((id) => placeIdOf(catalogue, id)));

  for (const list of archived) {
    const isFavourites = list.id === FAVOURITES_ID;
    const name = nameOf(list);
    const namesake = isFavourites ? undefined : [...unclaimed].find((other) => nameOf(other) === name);
    const twin = held.find(({ id }) => id === list.id) ?? namesake;
    if (twin) unclaimed.delete(twin);
    const id = isFavourites ? FAVOURITES_ID : (twin?.id ?? null);
    const present = placesOf(twin);
    const missing = [...placesOf(list)].filter((placeId) => !present.has(placeId) && catalogue.byId(placeId));
    if (id && missing.length === 0) continue;

    const monumentIds = missing.slice(0, Math.max(0, LIST_LIMITS.monuments - present.size));
    if (!isFavourites && !hasPremium) plan.lockedLists++;
    else if (!id && roomForLists-- <= 0) plan.overfullLists++;
    else {
      if (monumentIds.length < missing.length) plan.overfullLists++;
      if (!id || monumentIds.length > 0) plan.lists.push({ id, name, monumentIds });
    }
  }
  return plan;
}
