import { z } from 'zod';

export const PAGE_SIZE = 20;

/** The `next` of the page before. */
export const pageQuerySchema = z.object({
  after: z
    .string()
    .regex(/^\d{1,13}\.[\w-]{1,64}$/)
    .optional(),
});

/** Null on the last page. */
export const nextPageSchema = z.string().nullable();
