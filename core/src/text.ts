import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Lower case without diacritics, and one space for any run of punctuation. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

// One collator for all: localeCompare builds a new one for each comparison on Hermes.
export const compareCzech: (a: string, b: string) => number = new Intl.Collator('cs').compare;

/** Characters as people count them: an emoji, a flag or a letter with its accents is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** The longest emoji sequences take 15 code units; endless combining marks are not one character. */
const MAX_UNITS_PER_CHARACTER = 16;

export function fitsIn(text: string, maxCharacters: number): boolean {
  if (text.length <= maxCharacters) return true;
  return text.length <= maxCharacters * MAX_UNITS_PER_CHARACTER && countCharacters(text) <= maxCharacters;
}

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
// eslint-disable-next-line no-control-regex
export const UNSTORABLE = /[\u0000\ud800-\udfff]/gu;

export const isStorable = (text: string): boolean => text.search(UNSTORABLE) < 0;

/** Any text that a user may have stored, limited in characters as people count them. See also `textRules`. */
export function userText(maxCharacters: number): z.ZodString {
  return z
    .string()
    .refine((text) => fitsIn(text, maxCharacters), `Longer than ${maxCharacters} characters`)
    .refine(isStorable, 'Holds a NUL or a broken character');
}
