import type { Vocabulary } from './vocabulary';

const WORDS_PER_BLOCK = 32;
const LETTERS = 32;
const MOST_SLIPS = 2;
const LETTERS_CHECKED = 8;
/** With room on both sides for a letter that slips have moved. */
const POSITIONS = LETTERS_CHECKED + 2 * MOST_SLIPS;
const BLOCK_SIZE = LETTERS * POSITIONS;

const cellOf = (word: string, at: number): number =>
  (word.charCodeAt(at) % LETTERS) * POSITIONS + MOST_SLIPS + at;

/**
 * Gives the numbers of the few words whose start may be within `slips` of a typed word. A slip explains one missing
 * letter and moves the others by one place at most, which is checked for 32 words at a time.
 */
export function letterSieve(vocabulary: Vocabulary): (typed: string, slips: number) => number[] {
  // For each block, letter and position: a bit for each word that has the letter there.
  const cells = new Int32Array(Math.ceil(vocabulary.length / WORDS_PER_BLOCK) * BLOCK_SIZE);
  vocabulary.forEach((word, number) => {
    const block = Math.floor(number / WORDS_PER_BLOCK) * BLOCK_SIZE;
    const length = Math.min(word.length, LETTERS_CHECKED + MOST_SLIPS);
    for (let at = 0; at < length; at++) cells[block + cellOf(word, at)]! |= 1 << number;
  });

  return (typed, slips) => {
    const wanted = Array.from({ length: Math.min(typed.length, LETTERS_CHECKED) }, (_, at) =>
      cellOf(typed, at),
    );
    const numbers: number[] = [];
    for (let block = 0; block * BLOCK_SIZE < cells.length; block++) {
      // The words that so far lack no letter, at most one, and at most two.
      let none = -1;
      let one = -1;
      let two = -1;
      for (let at = 0; at < wanted.length && two !== 0; at++) {
        const cell = block * BLOCK_SIZE + wanted[at]!;
        let near = cells[cell - 1]! | cells[cell]! | cells[cell + 1]!;
        if (slips > 1) near |= cells[cell - 2]! | cells[cell + 2]!;
        two = one | (two & near);
        one = none | (one & near);
        none &= near;
      }
      for (let bits = slips > 1 ? two : slips > 0 ? one : none; bits !== 0; bits &= bits - 1) {
        numbers.push(block * WORDS_PER_BLOCK + 31 - Math.clz32(bits & -bits));
      }
    }
    return numbers;
  };
}
