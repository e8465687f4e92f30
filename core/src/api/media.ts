import { z } from 'zod';
import { instantSchema } from '../models/primitives';
import type { Endpoint } from './endpoint';

export const PHOTO_LIMITS = {
  perVisit: 5,
  perAccount: 5000,
  bytes: 5 * 1024 * 1024,
  bytesPerAccount: 3 * 1024 ** 3,
  pixels: 25_000_000,
  /** A progressive JPEG is decoded whole, at 8 bytes a pixel. The app sends none. */
  progressivePixels: 4_000_000,
  uploadsAtOnce: 8,
  /** The longer side of a stored photo. */
  sidePx: 1600,
} as const;

const params = z.object({ visitPhotoId: z.uuid() });

/** Any clock that a phone can be set to, and none that PostgreSQL cannot store. */
const addedAtSchema = instantSchema.refine(
  (instant) => instant >= '1969' && instant < '9999',
  'Out of range',
);

/** Its rule is `backup`, because a photo that was added with Premium is still accepted after a lapse. */
export const putVisitPhoto = {
  method: 'PUT',
  path: '/media/:visitPhotoId',
  summary: 'Store a JPEG body as a photo of a synced visit; needs Premium now, or at addedAt',
  access: 'backup',
  params,
  query: z.object({ visitId: z.uuid(), addedAt: addedAtSchema.optional() }),
  reply: z.object({ remoteKey: z.string() }),
} satisfies Endpoint;

export const getVisitPhoto = {
  method: 'GET',
  path: '/media/:visitPhotoId',
  summary: 'The JPEG, for its owner only',
  access: 'backup',
  params,
  reply: z.custom<Uint8Array<ArrayBuffer>>((reply) => reply instanceof Uint8Array),
} satisfies Endpoint;

export const deleteVisitPhoto = {
  method: 'DELETE',
  path: '/media/:visitPhotoId',
  summary: 'Delete a photo; deleting one that is gone succeeds too',
  access: 'backup',
  params,
} satisfies Endpoint;

const albumSchema = z.object({
  photos: z.array(
    z.object({ id: z.uuid(), visitId: z.uuid(), remoteKey: z.string(), addedAt: instantSchema }),
  ),
  /** Those that the user deleted. One that is in neither list was lost, as with a restored backup. */
  removedIds: z.array(z.uuid()),
});
export type Album = z.infer<typeof albumSchema>;

export const getAlbum = {
  method: 'GET',
  path: '/media',
  summary: "The caller's photos; album is null if nothing changed since the given revision",
  access: 'backup',
  query: z.object({ revision: z.string().max(64).optional() }),
  reply: z.object({ revision: z.string(), album: albumSchema.nullable() }),
} satisfies Endpoint;
