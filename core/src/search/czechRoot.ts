const ENDINGS = /^(.{3,}?)(?:[aeiy]ch|[ei]h|[aeiuy]m|sk|[aeiouy]){1,4}$/;

/**
 * What the cases and the adjective of a folded Czech name share: "Lokti", "loketský" and "Loket" all give "lokt".
 * It is a key to compare by, and not always the start of the word.
 */
export function czechRoot(word: string): string {
  return word
    .replace(ENDINGS, '$1')
    .replace(/c?k$/, 'c')
    .replace(/h$/, 'z')
    .replace(/(...)e(.)$/, '$1$2');
}
