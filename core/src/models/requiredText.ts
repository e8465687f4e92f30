import type { z } from 'zod';
import { userText } from '../text';

const VISIBLE = /[^\s\p{Cc}\p{Cf}]/u;

/** Typed text that shows something, without the space around it. */
export function requiredText(maxCharacters: number): z.ZodString {
  return userText(maxCharacters)
    .trim()
    .refine((text) => VISIBLE.test(text), 'Must not be blank');
}
