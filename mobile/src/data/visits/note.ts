import { visitSchema } from '@castles/core/models/visit';

/** The server's own rule, so that a note which saves here also syncs. */
export const isValidNote = (typed: string): boolean => visitSchema.shape.note.safeParse(typed).success;

export const storedNote = (typed: string): string | null => typed.trim() || null;
