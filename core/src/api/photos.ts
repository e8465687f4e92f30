import { z } from 'zod';
import { PHOTO_WIDTHS } from '../models/photo';
import { recordIdSchema } from '../models/primitives';
import type { Endpoint } from './endpoint';
import { getVisitPhoto } from './media';

export const getMonumentPhoto = {
  method: 'GET',
  path: '/photos/:id',
  summary: "A monument's photo as a JPEG",
  access: 'browse',
  params: z.object({ id: recordIdSchema }),
  query: z.object({ width: z.coerce.number().pipe(z.literal(PHOTO_WIDTHS)).default(960) }),
  reply: getVisitPhoto.reply,
} satisfies Endpoint;
