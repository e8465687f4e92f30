import { z } from 'zod';

export const instantSchema = z.iso.datetime({ offset: true });
export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);

/** The id of a monument, photo, event or other record that the curator makes. */
export const recordIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const LANGUAGES = ['en', 'cs'] as const;
export type Language = (typeof LANGUAGES)[number];
