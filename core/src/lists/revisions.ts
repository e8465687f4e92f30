/**
 * The revision of a list's name or visibility is the second at which it was changed, so the later change wins.
 * It is always above the revision that it replaces. A phone that only counts up by one therefore merges alike.
 */
import { MAX_REVISION, type OwnList, type Revised } from '../models/list';

const EPOCH_MS = Date.UTC(2025, 0, 1);
/** Leaves room to count on, whatever a clock shows. */
const LAST_SECOND = MAX_REVISION - 1e6;
/** Quick changes count past the clock by a little. */
const SLACK_SECONDS = 5;

const secondOf = (now: Date): number => Math.min(Math.floor((now.getTime() - EPOCH_MS) / 1000), LAST_SECOND);

export function reviseAt<Value>(field: Revised<Value>, value: Value, now: Date): Revised<Value> {
  return value === field.value ? field : { value, revision: Math.max(field.revision + 1, secondOf(now)) };
}

/** A change dated in the future counts as made now, so that a fast clock does not win until time catches up. */
export function withoutFutureRevisions(list: OwnList, stored: OwnList, now: Date): OwnList {
  const settle = <Value>(field: Revised<Value>, held: Revised<Value>): Revised<Value> => {
    if (field.revision <= Math.max(secondOf(now) + SLACK_SECONDS, held.revision)) return field;
    const least = held.revision + Number(field.value !== held.value);
    return { value: field.value, revision: Math.max(least, secondOf(now)) };
  };
  return { ...list, name: settle(list.name, stored.name), isPublic: settle(list.isPublic, stored.isPublic) };
}
