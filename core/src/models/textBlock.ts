import { z } from 'zod';
import { creditSchema } from './credit';
import { LANGUAGES, recordIdSchema } from './primitives';

export const textBlockSchema = creditSchema.extend({
  id: recordIdSchema,
  monumentId: recordIdSchema,
  language: z.enum(LANGUAGES),
  body: z.string(),
});
export type TextBlock = z.infer<typeof textBlockSchema>;
