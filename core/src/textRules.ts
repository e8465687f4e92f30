/**
 * What a user may write from now on. `userText` says only what can be stored, and stays the rule for reading:
 * text that an earlier release accepted must still open and sync.
 */
import { z } from 'zod';
import { fitsIn, isStorable, UNSTORABLE } from './text';

export interface TextRule {
  maxCharacters: number;
  maxLines: number;
  /** Others read it, so it must show something and cannot steer a screen or a terminal. */
  isPublic: boolean;
}

const PUBLIC_MAX_LINES = 12;

export function privateText(maxCharacters: number): TextRule {
  return { maxCharacters, maxLines: Infinity, isPublic: false };
}

export function publicText(maxCharacters: number): TextRule {
  return { maxCharacters, maxLines: PUBLIC_MAX_LINES, isPublic: true };
}

export function publicName(maxCharacters: number): TextRule {
  return { maxCharacters, maxLines: 1, isPublic: true };
}

export type TextProblem = 'tooLong' | 'blank' | 'tooManyLines' | 'stackedMarks' | 'hiddenCharacters';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** Four marks on one letter are enough for Vietnamese, pointed Hebrew and every emoji. */
const STACKED_MARKS = /((?:\p{M}|\u200c|\u200d){4})(?:\p{M}|\u200c|\u200d)+/gu;
/** Control codes other than white space, and the marks that reverse the text after them. */
const STEERING = /(?![\t-\r\u0085])[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
/** Letters and symbols that draw nothing: the Hangul fillers, the empty Braille cell and the null notehead. */
const FILLERS = /[\u115f\u1160\u3164\uffa0\u2800\u{1d159}]/gu;
const INK = /[\p{L}\p{N}\p{P}\p{S}]/u;

export function textProblem(text: string, rule: TextRule): TextProblem | null {
  if (!fitsIn(text, rule.maxCharacters)) return 'tooLong';
  if (rule.isPublic && !INK.test(text.replace(FILLERS, ''))) return 'blank';
  if (!isStorable(text) || (rule.isPublic && text.search(STEERING) >= 0)) return 'hiddenCharacters';
  if (text.search(STACKED_MARKS) >= 0) return 'stackedMarks';
  return text.split(LINE_BREAK).length > rule.maxLines ? 'tooManyLines' : null;
}

/** Removes what the rule refuses and a writer cannot see or did not mean. Lines past the limit join the last. */
export function tidyText(text: string, rule: TextRule): string {
  const storable = text.replace(UNSTORABLE, '');
  const plain = (rule.isPublic ? storable.replace(STEERING, '') : storable).replace(STACKED_MARKS, '$1');
  if (!rule.isPublic) return plain;
  const lines = plain.trim().split(LINE_BREAK);
  const last = lines.splice(rule.maxLines - 1).filter((line) => line !== '');
  return [...lines, last.join(' ')].join('\n').trim();
}

function describeProblem(problem: TextProblem, { maxCharacters, maxLines }: TextRule): string {
  return {
    tooLong: `Longer than ${maxCharacters} characters`,
    blank: 'Must not be blank',
    tooManyLines: maxLines === 1 ? 'Must be one line' : `Longer than ${maxLines} lines`,
    stackedMarks: 'Has more than 4 combining marks on one character',
    hiddenCharacters: 'Holds a control character, a change of writing direction or a broken character',
  }[problem];
}

/** The rule as a schema for a request. Public text loses the space around it. */
export function textSchema(rule: TextRule): z.ZodString {
  return (rule.isPublic ? z.string().trim() : z.string()).superRefine((text, context) => {
    const problem = textProblem(text, rule);
    if (problem) context.addIssue({ code: 'custom', message: describeProblem(problem, rule) });
  });
}
