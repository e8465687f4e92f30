import { may } from '@castles/core/access';
import { audienceOf } from '@castles/core/entitlement';
import { monumentIdsOf } from '@castles/core/lists/merge';
import { LIST_CEILINGS, LIST_NAME_RULE, type OwnList } from '@castles/core/models/list';
import { textSchema } from '@castles/core/textRules';
import { count, eq, sum } from 'drizzle-orm';
import type { Database } from '../../db/database';
import type { UserRow } from '../../db/schema/accounts';
import { lists } from '../../db/schema/lists';
import { Refusal } from '../../http/errors';
import { offlineAllowance } from '../billing/offlineAllowance';
import { readPositions } from '../catalogue/positions';
import { refuseOffensiveText } from '../moderation/offensiveText';

export interface ListChange {
  user: UserRow;
  isCustom: boolean;
  stored: OwnList | undefined;
  /** What the list would become. */
  merged: OwnList;
  now: Date;
}

const nameSchema = textSchema(LIST_NAME_RULE);

const tooMany = (limit: string): Refusal => new Refusal(409, 'too_many', `An account holds at most ${limit}`);

async function demandPremium(db: Database, { user, merged, now }: ListChange): Promise<void> {
  if (may(audienceOf(user, now), 'customLists')) return;
  if (merged.editedAt && (await offlineAllowance(db, user.id, now))(new Date(merged.editedAt))) return;
  throw new Refusal(403, 'premium_required', 'Custom lists need Premium');
}

/** A name that an earlier release accepted goes on syncing for as long as it is left alone. */
function demandFitName({ stored, merged: { name, isPublic } }: ListChange): void {
  const isRenamed = name.value !== stored?.name.value;
  const problem = isRenamed && nameSchema.safeParse(name.value).error?.issues[0]?.message;
  if (problem) throw new Refusal(400, 'bad_name', `The list's name: ${problem}`);
  if (isPublic.value && (isRenamed || !stored?.isPublic.value)) refuseOffensiveText(name.value);
}

async function demandKnownMonuments(db: Database, { stored, merged }: ListChange): Promise<void> {
  if (merged.items.length <= LIST_CEILINGS.unknownMonuments) return;
  const known = await readPositions(db);
  const unknownIn = (list: OwnList): number => monumentIdsOf(list).filter((id) => !known.has(id)).length;
  if (unknownIn(merged) <= Math.max(LIST_CEILINGS.unknownMonuments, stored ? unknownIn(stored) : 0)) return;
  const message = `A list holds at most ${LIST_CEILINGS.unknownMonuments} monuments that are not in the catalogue`;
  throw new Refusal(400, 'unknown_monuments', message);
}

async function demandRoom(db: Database, { user, isCustom, stored, merged }: ListChange): Promise<void> {
  const growth = JSON.stringify(merged).length - (stored ? JSON.stringify(stored).length : 0);
  if (growth <= 0) return;
  const [held] = await db
    .select({ all: count(), deleted: count(lists.deletedAt), bytes: sum(lists.bytes).mapWith(Number) })
    .from(lists)
    .where(eq(lists.userId, user.id));
  const { all, deleted, bytes } = held!;
  if (bytes + growth > LIST_CEILINGS.accountBytes)
    throw tooMany(`${LIST_CEILINGS.accountBytes / 1e6} MB of lists`);
  if (stored || !isCustom) return;
  if (all >= LIST_CEILINGS.listsEverMade)
    throw tooMany(`${LIST_CEILINGS.listsEverMade} lists, with deleted ones`);
  if (!merged.deleted && all - deleted >= LIST_CEILINGS.lists) throw tooMany(`${LIST_CEILINGS.lists} lists`);
}

/** Why a change cannot be stored, if it cannot. Deleting a stored list is always allowed. */
export async function refusalOf(db: Database, change: ListChange): Promise<Refusal | undefined> {
  if (change.stored && change.merged.deleted) return undefined;
  try {
    if (change.isCustom && !change.merged.deleted) {
      await demandPremium(db, change);
      demandFitName(change);
    }
    await demandKnownMonuments(db, change);
    await demandRoom(db, change);
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
