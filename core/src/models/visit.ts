import { z } from 'zod';
import { userText } from '../text';
import { privateText, type TextRule } from '../textRules';
import { instantSchema, latSchema, lonSchema, recordIdSchema } from './primitives';

export const VISIT_METHODS = ['gps', 'manual'] as const;
export const NOTE_MAX_CHARACTERS = 500;
export const NOTE_RULE: TextRule = privateText(NOTE_MAX_CHARACTERS);

/** How much of `visitedAt` the user gave. A day, month or year is stored as its start in Prague. */
export const DATE_PRECISIONS = ['time', 'day', 'month', 'year'] as const;
export type DatePrecision = (typeof DATE_PRECISIONS)[number];

export const HISTORY_LIMITS = { edits: 100, displacedNotes: 20, deletedPhotos: 50 } as const;

const editIdSchema = z.string().regex(/^[\w:.~+-]{1,48}$/);
const noteSchema = userText(NOTE_MAX_CHARACTERS);

const historySchema = z.object({
  edits: z
    .array(editIdSchema)
    .min(1)
    .max(HISTORY_LIMITS.edits)
    .describe('The edits that this version was built on, then its own, then those merged into it since'),
  ownEdit: editIdSchema.describe('The edit that made this version'),
  contentEdit: editIdSchema.describe('The last edit that did more than add a photo'),
  noteEdit: editIdSchema.describe('The edit that wrote the note'),
  displacedNotes: z
    .array(z.object({ editId: editIdSchema, text: noteSchema }))
    .max(HISTORY_LIMITS.displacedNotes)
    .describe('Notes that lost to a change which was made without seeing them'),
  deletedPhotos: z
    .array(z.uuid())
    .max(HISTORY_LIMITS.deletedPhotos)
    .describe('Of a deleted visit, the photos that its deleter saw'),
});
export type VisitHistory = z.infer<typeof historySchema>;
export type WrittenNote = VisitHistory['displacedNotes'][number];

/** `code` is text without control characters; `text` is whatever a user typed. */
export type ColumnType = 'uuid' | 'code' | 'text' | 'instant' | 'number' | 'boolean' | 'json';

export interface VisitField {
  schema: z.ZodType;
  type: ColumnType;
  /** Who changes it once the visit exists. `manualEdit` is the user, on a manual visit alone. */
  changedBy: 'nobody' | 'manualEdit' | 'anyEdit' | 'sync';
  /** A deleted visit does not keep it. */
  isPrivate?: true;
  /** Null on the wire empties it. For every other field null is the same as absent, and absent means keep. */
  isClearedByNull?: true;
  /** It says something of that field's value, and so is not kept when that changes. */
  describes?: string;
}

/** The one declaration of a visit. The wire, the merge and the SQL of both databases follow from it. */
export const VISIT_FIELDS = {
  id: { schema: z.uuid(), type: 'uuid', changedBy: 'nobody' },
  monumentId: { schema: recordIdSchema, type: 'code', changedBy: 'manualEdit' },
  visitedAt: { schema: instantSchema, type: 'instant', changedBy: 'manualEdit' },
  datePrecision: {
    schema: z.enum(DATE_PRECISIONS).nullish(),
    type: 'code',
    changedBy: 'manualEdit',
    describes: 'visitedAt',
  },
  method: { schema: z.enum(VISIT_METHODS), type: 'code', changedBy: 'nobody' },
  lat: { schema: latSchema.nullish(), type: 'number', changedBy: 'nobody', isPrivate: true },
  lon: { schema: lonSchema.nullish(), type: 'number', changedBy: 'nobody', isPrivate: true },
  accuracyM: { schema: z.number().min(0).nullish(), type: 'number', changedBy: 'nobody', isPrivate: true },
  note: {
    schema: noteSchema.nullish(),
    type: 'text',
    changedBy: 'anyEdit',
    isPrivate: true,
    isClearedByNull: true,
  },
  createdAt: { schema: instantSchema, type: 'instant', changedBy: 'nobody' },
  updatedAt: { schema: instantSchema, type: 'instant', changedBy: 'sync' },
  deleted: { schema: z.boolean(), type: 'boolean', changedBy: 'sync' },
  /** Absent until the first edit. */
  history: { schema: historySchema.nullish(), type: 'json', changedBy: 'sync' },
  /** Of a second check-in at one monument on one day: the visit that took its note and photos. */
  mergedInto: { schema: z.uuid().nullish(), type: 'uuid', changedBy: 'sync' },
} as const satisfies Record<string, VisitField>;

type Fields = typeof VISIT_FIELDS;
export type VisitFieldName = keyof Fields;

/** The names of the fields that one of `Changer` changes. */
export type FieldsChangedBy<Changer extends VisitField['changedBy']> = {
  [Name in VisitFieldName]: Fields[Name]['changedBy'] extends Changer ? Name : never;
}[VisitFieldName];

export const columnNameOf = (field: string): string =>
  field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

export type NamedVisitField = VisitField & {
  name: VisitFieldName;
  column: string;
  describes?: VisitFieldName;
};

export const VISIT_FIELD_LIST: readonly NamedVisitField[] = (
  Object.keys(VISIT_FIELDS) as VisitFieldName[]
).map((name) => ({ ...VISIT_FIELDS[name], name, column: columnNameOf(name) }));

export const visitSchema = z.object(
  Object.fromEntries(VISIT_FIELD_LIST.map(({ name, schema }) => [name, schema])) as {
    -readonly [Name in VisitFieldName]: Fields[Name]['schema'];
  },
);
export type Visit = z.infer<typeof visitSchema>;

export type SyncState = 'pending' | 'synced' | 'failed';
