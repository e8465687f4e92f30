import { letterSieve } from './letterSieve';
import { numberOf, type Vocabulary } from './vocabulary';

export interface SimilarWord {
  number: number;
  /** How many of the typed letters it accounts for, less two for each slip. */
  likeness: number;
  /** All of it was typed, but for the slips. */
  isWhole: boolean;
}

const slipsAllowed = (word: string): number => (word.length >= 7 ? 2 : word.length >= 4 ? 1 : 0);

/** Whether `typed`, from `t` on, is at most `slips` wrong, extra, missing or swapped letters from `word`'s start. */
function startsNear(typed: string, word: string, slips: number, t = 0, w = 0): boolean {
  for (; t < typed.length && typed[t] === word[w]; t++) w++;
  if (typed.length - t <= slips) return true;
  if (slips === 0) return false;
  const isSwap = typed[t] === word[w + 1] && typed[t + 1] === word[w];
  return (
    startsNear(typed, word, slips - 1, t + 1, w + 1) ||
    startsNear(typed, word, slips - 1, t + 1, w) ||
    startsNear(typed, word, slips - 1, t, w + 1) ||
    (isSwap && startsNear(typed, word, slips - 1, t + 2, w + 2))
  );
}

function compare(typed: string, word: string): Omit<SimilarWord, 'number'> | undefined {
  for (let slips = 0; slips <= slipsAllowed(typed); slips++) {
    if (startsNear(typed, word, slips)) {
      return { likeness: typed.length - 2 * slips, isWhole: startsNear(word, typed, slips) };
    }
  }
  return word.includes(typed) ? { likeness: typed.length - 2, isWhole: false } : undefined;
}

/** Finds the words that a mistyped word, or the middle of a word, may stand for. */
export function similarWordFinder(vocabulary: Vocabulary): (typed: string) => SimilarWord[] {
  const mayStartNear = letterSieve(vocabulary);
  const text = ` ${vocabulary.join(' ')} `;

  function wordsHolding(typed: string): number[] {
    const numbers: number[] = [];
    for (let at = text.indexOf(typed); at >= 0; at = text.indexOf(typed, at + 1)) {
      const word = text.slice(text.lastIndexOf(' ', at) + 1, text.indexOf(' ', at));
      numbers.push(numberOf(vocabulary, word));
    }
    return numbers;
  }

  return (typed) =>
    [...new Set(mayStartNear(typed, slipsAllowed(typed)).concat(wordsHolding(typed)))].flatMap((number) => {
      const similar = compare(typed, vocabulary[number]!);
      return similar ? { number, ...similar } : [];
    });
}
