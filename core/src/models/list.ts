import { z } from 'zod';
import { userText } from '../text';
import { publicName } from '../textRules';
import { instantSchema, recordIdSchema } from './primitives';

export const FAVOURITES_ID = 'favourites';
/** Notable follows from the catalogue, so it is neither stored nor synced. */
export const NOTABLE_ID = 'notable';

/** What the app lets a user make. */
export const LIST_LIMITS = {
  nameCharacters: 60,
  customLists: 50,
  monuments: 1000,
  placesOnRoute: 100,
} as const;

/** What the server takes. Devices that each keep to the limits can exceed them together. */
export const LIST_CEILINGS = {
  lists: 200,
  /** Deleted ones count, since each is remembered for good. */
  listsEverMade: 5000,
  items: 5000,
  removals: 5000,
  /** In one list. A phone can know a few that a restored server does not. */
  unknownMonuments: 100,
  /** All of an account's lists as JSON. */
  accountBytes: 10_000_000,
} as const;

export const listIdSchema = z.union([z.literal(FAVOURITES_ID), z.uuid().toLowerCase()]);
export const LIST_NAME_RULE = publicName(LIST_LIMITS.nameCharacters);

/** Released phones refuse a list with a higher one. */
export const MAX_REVISION = 1e9;
const counterSchema = z.int().min(0).max(MAX_REVISION);

/** Of two copies of a value, the one with the higher revision wins. See `lists/revisions.ts`. */
export interface Revised<Value> {
  value: Value;
  revision: number;
}
const revised = <Schema extends z.ZodType>(value: Schema) => z.object({ value, revision: counterSchema });

/** Names one act of adding a monument. */
const tagSchema = z.string().regex(/^[0-9a-f]{12}$/);

const listItemSchema = z.object({
  tag: tagSchema,
  monumentId: recordIdSchema,
  position: revised(counterSchema),
});
export type ListItem = z.infer<typeof listItemSchema>;

/** One of a user's own lists, in the form that any two copies can be merged in. */
export const ownListSchema = z.object({
  /** Empty for Favourites and for a deleted list. */
  name: revised(userText(LIST_LIMITS.nameCharacters).trim()),
  isPublic: revised(z.boolean()),
  /** Among the user's custom lists. */
  position: revised(counterSchema),
  items: z.array(listItemSchema).max(LIST_CEILINGS.items),
  /** The additions that were undone, latest first. */
  removals: z.array(z.object({ tag: tagSchema, turn: counterSchema })).max(LIST_CEILINGS.removals),
  deleted: z.boolean(),
  /** The last edit that needed Premium. It lets an edit made offline arrive after a lapse, and orders nothing. */
  editedAt: instantSchema.nullable(),
});
export type OwnList = z.infer<typeof ownListSchema>;

/** Someone else's list. */
export const publicListSchema = z.object({
  id: z.uuid(),
  ownerId: z.uuid(),
  ownerName: z.string(),
  kind: z.literal('custom'),
  name: z.string(),
  isPublic: z.literal(true),
  monumentIds: z.array(recordIdSchema),
});
export type PublicList = z.infer<typeof publicListSchema>;
