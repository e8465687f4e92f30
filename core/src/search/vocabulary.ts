import { czechRoot } from './czechRoot';

/** Words in code-unit order, so that those with one start stand together. A word's place in it is its number. */
export type Vocabulary = readonly string[];

/** Inflection leaves at least this much of a word's start as it is. */
export const STEADY_START = 3;

/** The number that a word has, or would have. */
export function numberOf(vocabulary: Vocabulary, text: string): number {
  let low = 0;
  let high = vocabulary.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (vocabulary[middle]! < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The numbers of the words that begin with `start`: from the first, up to but without the second. */
export function wordsStarting(vocabulary: Vocabulary, start: string): [number, number] {
  return [numberOf(vocabulary, start), numberOf(vocabulary, `${start}\uffff`)];
}

export const hasWord = (vocabulary: Vocabulary, word: string): boolean =>
  vocabulary[numberOf(vocabulary, word)] === word;

/** Gives the numbers of the words that differ from a word by a Czech ending at most. */
export function formFinder(vocabulary: Vocabulary): (word: string) => number[] {
  const roots = new Array<string | undefined>(vocabulary.length);
  return (word) => {
    if (word.length <= STEADY_START) return [];
    const root = czechRoot(word);
    const [from, to] = wordsStarting(vocabulary, word.slice(0, Math.max(STEADY_START, root.length - 1)));
    const forms: number[] = [];
    for (let number = from; number < to; number++) {
      if ((roots[number] ??= czechRoot(vocabulary[number]!)) === root) forms.push(number);
    }
    return forms;
  };
}
