import type { Visit } from '../models/visit';

/** The one form in which times are stored. Its text order is its order in time. */
export const utcStamp = (instant: Date | string | number): string => new Date(instant).toISOString();

/** The stamp of an edit: now, or just after the version that it replaces if the clock is behind that. */
export function stampAfter(replaced: string, now: Date | string): string {
  return utcStamp(Math.max(new Date(now).getTime(), Date.parse(replaced) + 1));
}

/** A tombstone keeps no note and no position. */
export function tombstoneOf<V extends Visit>(visit: V): V {
  return { ...visit, deleted: true, note: null, lat: null, lon: null, accuracyM: null };
}

const editableContent = ({ note, visitedAt, monumentId }: Visit): string =>
  `${note ?? ''}\0${visitedAt}\0${monumentId}`;

/** The later stamp wins. In a tie a deletion does, and then the content decides, so order of arrival never does. */
export function winsOver(challenger: Visit, holder: Visit): boolean {
  if (challenger.updatedAt !== holder.updatedAt) return challenger.updatedAt > holder.updatedAt;
  if (challenger.deleted || holder.deleted) return !holder.deleted;
  return editableContent(challenger) > editableContent(holder);
}
