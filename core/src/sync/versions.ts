import { type NamedVisitField, type Visit, VISIT_FIELD_LIST } from '../models/visit';

/** The one form in which times are stored. Its text order is its order in time. */
export const utcStamp = (instant: Date | string | number): string => new Date(instant).toISOString();

/** The stamp of an edit: now, or just after the version that it replaces if the clock is behind that. */
export function stampAfter(replaced: string, now: Date | string): string {
  return utcStamp(Math.max(new Date(now).getTime(), Date.parse(replaced) + 1));
}

/** A copy in which each field has what `valueOf` gives for it. */
export function mapFields<V extends Visit>(visit: V, valueOf: (field: NamedVisitField) => unknown): V {
  const copy: Record<string, unknown> = { ...visit };
  for (const field of VISIT_FIELD_LIST) copy[field.name] = valueOf(field);
  return copy as V;
}

export const isEditable = ({ changedBy }: NamedVisitField, { method }: Visit): boolean =>
  changedBy === 'anyEdit' || (changedBy === 'manualEdit' && method === 'manual');

/** A tombstone keeps no note and no position. */
export function tombstoneOf<V extends Visit>(visit: V): V {
  return { ...mapFields(visit, ({ name, isPrivate }) => (isPrivate ? null : visit[name])), deleted: true };
}

/** Absent means keep: `version`, with what it leaves out taken from `other`. */
export function withAbsentKept<V extends Visit>(version: V, other: Visit): V {
  return mapFields(version, ({ name, isClearedByNull, describes }) => {
    const value = version[name];
    if (value != null || (value === null && isClearedByNull)) return value;
    return describes && version[describes] !== other[describes] ? null : other[name];
  });
}

export function isSameVersion(one: Visit, other: Visit): boolean {
  return VISIT_FIELD_LIST.every(({ name, type }) => {
    const [a = null, b = null] = [one[name], other[name]];
    return a === b || (type === 'json' && JSON.stringify(a) === JSON.stringify(b));
  });
}

const editableContent = (visit: Visit): string =>
  VISIT_FIELD_LIST.map((field) => (isEditable(field, visit) ? visit[field.name] : null)).join('\0');

/** The later stamp wins. In a tie a deletion does, and then the content decides, so order of arrival never does. */
export function winsOver(challenger: Visit, holder: Visit): boolean {
  if (challenger.updatedAt !== holder.updatedAt) return challenger.updatedAt > holder.updatedAt;
  if (challenger.deleted || holder.deleted) return !holder.deleted;
  return editableContent(challenger) > editableContent(holder);
}
