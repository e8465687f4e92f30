import { NOTE_RULE } from '@castles/core/models/visit';
import { textProblem, tidyText } from '@castles/core/textRules';

export const storedNote = (typed: string): string | null => tidyText(typed, NOTE_RULE).trim() || null;

/** The server's own rule, so that a note which saves here also syncs. */
export const isValidNote = (typed: string): boolean => !textProblem(tidyText(typed, NOTE_RULE), NOTE_RULE);
