/** In order: a later pattern would otherwise split what an earlier one removes whole. */
const PRIVATE_PARTS: readonly [pattern: RegExp, replacement: string][] = [
  [/\b(?:[a-z][a-z\d+.-]*:\/\/|geo:|mailto:|data:|blob:)[^\s"')]+/gi, '<link>'],
  [/[^\s"'<>(),;:=]+(?:@|%40)[^\s"'<>(),;:]+/g, '<e-mail>'],
  [/\bBearer\s+\S+/gi, '<token>'],
  [/(token|secret|password|receipt|verifier)(["']?\s*[:=]\s*["']?)[^\s"',&]+/gi, '$1$2<token>'],
  // Anything long with a digit in it, or too long to be a name in code.
  [/(?=[\w.+/=-]*\d)[\w.+/=-]{20,}|[\w+/=-]{40,}/g, '<token>'],
  [/\b\d{1,3}(?:\.\d{1,3}){3}\b|(?:\b[\da-f]{1,4}::?){3,}[\da-f]{1,4}\b/gi, '<host>'],
  [/-?\d{1,3}[.,]\d{2,}/g, '<number>'],
  // A parser quotes the text that it failed on, which may be a note.
  [/"[^"\n]*"/g, '"…"'],
];

/** Removes tokens, links, e-mail and network addresses, positions and quoted text. */
export function withoutPrivateData(text: string): string {
  return PRIVATE_PARTS.reduce((rest, [pattern, replacement]) => rest.replace(pattern, replacement), text);
}
