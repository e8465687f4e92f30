import type { Change } from './merge';
import { type StoredVisit, UNWRITTEN } from './storedVisit';
import { stampAfter, tombstoneOf } from './versions';

const isInDiary = (visit: StoredVisit | undefined): boolean => visit !== undefined && !visit.deleted;

/** The day that a change adds a GPS visit to, or takes one from. */
function dayOf({ before, after }: Change): string | null {
  return isInDiary(before) === isInDiary(after) ? null : (after.dayKey ?? before?.dayKey ?? null);
}

export function daysAffectedBy(changes: readonly Change[]): string[] {
  return [...new Set(changes.flatMap((change) => dayOf(change) ?? []))];
}

const carriesMore = ({ sent }: Change): boolean => Boolean(sent.note?.trim() || sent.hasPhotos);

/**
 * What becomes of a day's duplicates when its last visit is deleted. One recorded after that deletion was made,
 * and unknown to the device that made it, was never a duplicate and returns. Otherwise they give up their fix.
 */
function afterLastVisit(duplicates: StoredVisit[], deletions: Change[], seenSeq: number): StoredVisit[] {
  const heir = duplicates.find(
    ({ seq, updatedAt }) => seq > seenSeq && deletions.every(({ after }) => after.updatedAt < updatedAt),
  );
  if (!heir) return duplicates.map((visit) => ({ ...tombstoneOf(visit), dayKey: null, seq: UNWRITTEN }));
  const updatedAt = stampAfter(heir.updatedAt, heir.updatedAt);
  return [{ ...heir, deleted: false, duplicate: false, updatedAt, seq: UNWRITTEN }];
}

function groupByDay<Item>(items: readonly Item[], day: (item: Item) => string | null): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = day(item);
    if (key !== null && !groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/**
 * One GPS visit to a monument on a day: a further one is set aside unless it has a note or photos. A visit that is
 * in the diary already always stays. `stored` holds the visits of `daysAffectedBy(changes)`. Gives all to be written.
 */
export function settleDays(
  changes: readonly Change[],
  stored: readonly StoredVisit[],
  seenSeq: number,
): StoredVisit[] {
  const written = new Map(changes.map(({ after }) => [after.id, after]));
  const storedByDay = groupByDay(stored, ({ dayKey }) => dayKey);

  for (const [day, dayChanges] of groupByDay(changes, dayOf)) {
    const known = storedByDay.get(day) ?? [];
    const leaving = new Set(dayChanges.map(({ after }) => after.id));
    const staying = known.filter(({ id }) => !leaving.has(id));
    let hasVisit = staying.some(isInDiary);

    for (const arrival of dayChanges.filter(({ after }) => isInDiary(after))) {
      const { after } = arrival;
      if (hasVisit && !carriesMore(arrival))
        written.set(after.id, { ...after, deleted: true, duplicate: true });
      hasVisit = true;
    }
    if (hasVisit) continue;
    const duplicates = staying.filter(({ id }) => !written.has(id));
    for (const visit of afterLastVisit(duplicates, dayChanges, seenSeq)) written.set(visit.id, visit);
  }
  return [...written.values()];
}
