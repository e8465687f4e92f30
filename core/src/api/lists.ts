import { z } from 'zod';
import { listIdSchema, ownListSchema, publicListSchema } from '../models/list';
import { instantSchema } from '../models/primitives';
import type { Endpoint } from './endpoint';
import { nextPageSchema, pageQuerySchema } from './paging';

/** A digest of the list's content. */
const versionSchema = z.string();

const storedListSchema = z.object({
  version: versionSchema,
  list: ownListSchema,
  /** The server's time, by which a device corrects a change that it dated in the future. */
  checkedAt: instantSchema,
  /** The code of the reason why only a part of the device's copy was taken. */
  refusal: z.string().optional(),
});
export type StoredList = z.infer<typeof storedListSchema>;

export const getListVersions = {
  method: 'GET',
  path: '/me/lists',
  summary: "The version of each of the caller's lists, so that a device can tell which differ from its own",
  access: 'backup',
  reply: z.object({
    lists: z.array(z.object({ id: listIdSchema, version: versionSchema, deleted: z.boolean() })),
  }),
} satisfies Endpoint;

export const getOwnList = {
  method: 'GET',
  path: '/me/lists/:id',
  summary: "One of the caller's lists",
  access: 'backup',
  params: z.object({ id: listIdSchema }),
  reply: storedListSchema,
} satisfies Endpoint;

export const mergeOwnList = {
  ...getOwnList,
  method: 'PUT',
  summary:
    "Merge a device's copy into the stored list. Without Premium, a custom list can only be deleted or made private",
  body: ownListSchema,
} satisfies Endpoint;

export const getPublicLists = {
  method: 'GET',
  path: '/lists/public',
  summary: "Other users' public lists that hold a monument, latest published first",
  access: 'publicLists',
  query: pageQuerySchema,
  reply: z.object({ lists: z.array(publicListSchema), next: nextPageSchema }),
} satisfies Endpoint;

export const getPublicList = {
  method: 'GET',
  path: '/lists/public/:id',
  summary: 'One public list',
  access: 'publicLists',
  params: z.object({ id: z.uuid() }),
  reply: z.object({ list: publicListSchema }),
} satisfies Endpoint;
