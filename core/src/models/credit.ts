import { z } from 'zod';

/** Where a text, photo or place came from. */
export const creditSchema = z.object({
  author: z.string(),
  source: z.string(),
  licence: z.string(),
  sourceUrl: z.string().nullish(),
  licenceUrl: z.string().nullish(),
});
export type Credit = z.infer<typeof creditSchema>;

/** What has no licence is never served and never shown. */
export function isLicensed(item: { licence?: string | null }): boolean {
  return Boolean(item.licence?.trim());
}
