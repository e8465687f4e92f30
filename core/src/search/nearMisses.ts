import type { Monument } from '../models/monument';
import { fileEntries, type SearchEntry } from './entries';

const MOST_OFFERED = 10;
const SHORTEST_WORD = 3;

const slipsAllowed = (word: string): number => (word.length >= 7 ? 2 : word.length >= 4 ? 1 : 0);

/** A bit for each letter that a word holds. */
function lettersOf(word: string): number {
  let bits = 0;
  for (let at = 0; at < word.length; at++) bits |= 1 << (word.charCodeAt(at) % 32);
  return bits;
}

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

/** How many letters of `typed` a word accounts for, less two for each slip; 0 when it is not near. */
function likeness(typed: string, word: string): number {
  for (let slips = 0; slips <= slipsAllowed(typed); slips++) {
    if (startsNear(typed, word, slips))
      return typed.length - 2 * slips + (word.length === typed.length ? 0.5 : 0);
  }
  return word.includes(typed) ? typed.length - 2 : 0;
}

/** Finds what a query that matches nothing may have meant: a typo, the middle of a word, a word too many. */
export function nearMissFinder(entries: readonly SearchEntry[]): (words: readonly string[]) => Monument[] {
  const vocabulary = [...fileEntries(entries, (word) => [word])];
  const letters = vocabulary.map(([word]) => lettersOf(word));

  function likenesses(typed: string): Map<SearchEntry, number> {
    const wanted = lettersOf(typed);
    const slips = slipsAllowed(typed);
    const best = new Map<SearchEntry, number>();
    for (let index = 0; index < letters.length; index++) {
      // Each slip explains one missing letter at most, which rules out nearly every word at once.
      let missing = wanted & ~letters[index]!;
      if (slips > 0) missing &= missing - 1;
      if (slips > 1) missing &= missing - 1;
      if (missing !== 0) continue;
      const [word, holders] = vocabulary[index]!;
      const score = likeness(typed, word);
      if (score === 0) continue;
      for (const entry of holders) {
        const inName = entry.name.includes(word) ? 0.25 : 0;
        best.set(entry, Math.max(best.get(entry) ?? 0, score + inName));
      }
    }
    return best;
  }

  return (words) => {
    const totals = new Map<SearchEntry, number>();
    for (const typed of words) {
      if (typed.length < SHORTEST_WORD) continue;
      likenesses(typed).forEach((score, entry) => totals.set(entry, (totals.get(entry) ?? 0) + score));
    }
    const wholeness = ({ nameWords }: SearchEntry): number => Number(nameWords === words.length);
    return [...totals]
      .sort(([a, scoreA], [b, scoreB]) => scoreB - scoreA || wholeness(b) - wholeness(a) || a.rank - b.rank)
      .slice(0, MOST_OFFERED)
      .map(([entry]) => entry.monument);
  };
}
