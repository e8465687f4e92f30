import { z } from 'zod';
import { LIST_CEILINGS, LIST_LIMITS, listIdSchema } from '../../models/list';
import { instantSchema, recordIdSchema } from '../../models/primitives';
import { visitSchema } from '../../models/visit';
import { userText } from '../../text';

/** Described in docs/code/archive-format.md. */
export const ARCHIVE = { format: 'castle-visit-tracker', version: 1, diaryPath: 'diary.json' } as const;

export const photoPathOf = (photoId: string): string => `photos/${photoId}.jpg`;

const idSchema = z.uuid().toLowerCase();

const archivedVisitSchema = visitSchema.omit({ deleted: true, history: true, mergedInto: true }).extend({
  id: idSchema,
  /** For a reader without our catalogue. */
  monumentName: z.string().default(''),
  photoIds: z.array(idSchema).default([]),
});
export type ArchivedVisit = z.infer<typeof archivedVisitSchema>;

const archivedListSchema = z.object({
  id: listIdSchema,
  name: userText(LIST_LIMITS.nameCharacters),
  monumentIds: z.array(recordIdSchema).max(LIST_CEILINGS.items),
});
export type ArchivedList = z.infer<typeof archivedListSchema>;

export const archiveHeadSchema = z.object({ format: z.literal(ARCHIVE.format), version: z.int().positive() });

export const archivedDiarySchema = z.object({
  exportedAt: instantSchema,
  visits: z.array(archivedVisitSchema),
  lists: z.array(archivedListSchema).max(LIST_CEILINGS.lists),
});
export type ArchivedDiary = z.infer<typeof archivedDiarySchema>;
