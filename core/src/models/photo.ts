import { z } from 'zod';
import { creditSchema } from './credit';
import { recordIdSchema } from './primitives';

/** Wikimedia serves thumbnails at fixed widths only; these are the ones that the app uses. */
export const PHOTO_WIDTHS = [120, 330, 960, 1280] as const;
export type PhotoWidth = (typeof PHOTO_WIDTHS)[number];

export const photoSchema = creditSchema.extend({
  id: recordIdSchema,
  monumentId: recordIdSchema,
  /** A path on our server. */
  url: z.string(),
  order: z.int(),
});
export type Photo = z.infer<typeof photoSchema>;

export function photoPath(photoId: string, width: PhotoWidth = 960): string {
  return `/photos/${photoId}?width=${width}`;
}
