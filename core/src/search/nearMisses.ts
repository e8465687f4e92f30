import { typeHintOf } from './describingWords';
import type { IndexedName, NameIndex } from './nameIndex';
import { namingWordsOf } from './query';
import { similarWordFinder } from './similarWords';

const MOST_OFFERED = 10;
const SHORTEST_WORD = 3;

// In letters, as likeness is counted. None of them alone outweighs a slip, which costs two.
const WHOLE_WORD_POINTS = 0.5;
const IN_NAME_POINTS = 0.5;
const WHOLE_NAME_POINTS = 0.5;
const POINTS_PER_FAME = 0.012;

export interface NearMiss {
  name: IndexedName;
  /** Each typed word is a word of the name but for a slip, and no essential word is missing. */
  isWholeName: boolean;
}

interface Tally {
  score: number;
  /** A bit for each word of the name that was typed whole. */
  whole: number;
  wholeCount: number;
}

/** Finds what a query that matches nothing may have meant: a typo, the middle of a word, a word too many. */
export function nearMissFinder(index: NameIndex): (words: readonly string[]) => NearMiss[] {
  const similarTo = similarWordFinder(index.vocabulary);
  const holders = index.vocabulary.map((): IndexedName[] => []);
  for (const name of index.names) for (const number of new Set(name.words)) holders[number]!.push(name);

  function tallyWord(typed: string): Map<IndexedName, Tally> {
    const forms = index
      .formsOf(typed)
      .map((number) => ({ number, likeness: typed.length - 2, isWhole: true }));
    const best = new Map<IndexedName, Tally>();
    for (const { number, likeness, isWhole } of [...similarTo(typed), ...forms]) {
      for (const name of holders[number]!) {
        const at = name.words.indexOf(number);
        const score =
          likeness + (isWhole ? WHOLE_WORD_POINTS : 0) + (at < name.nameLength ? IN_NAME_POINTS : 0);
        if (score <= (best.get(name)?.score ?? 0)) continue;
        best.set(name, { score, whole: isWhole ? 1 << at : 0, wholeCount: Number(isWhole) });
      }
    }
    return best;
  }

  function tallyWords(words: readonly string[]): Map<IndexedName, Tally> {
    const totals = new Map<IndexedName, Tally>();
    for (const typed of words) {
      tallyWord(typed).forEach((tally, name) => {
        const total = totals.get(name);
        if (!total) return void totals.set(name, tally);
        total.score += tally.score;
        total.whole |= tally.whole;
        total.wholeCount += tally.wholeCount;
      });
    }
    return totals;
  }

  return (words) => {
    const naming = namingWordsOf(words).filter(({ length }) => length >= SHORTEST_WORD);
    const hint = typeHintOf(words);
    const isTyped = (name: IndexedName, whole: number): boolean =>
      name.words.every(
        (number, at) =>
          (name.essentials & ~whole & (1 << at)) === 0 || words.includes(index.vocabulary[number]!),
      );
    const ranked = [...tallyWords(naming)]
      .map(([name, { score, whole, wholeCount }]) => {
        const isWholeName = wholeCount === naming.length && isTyped(name, whole);
        const renown = name.fame + (hint?.points[name.type] ?? 0) / 3;
        return {
          name,
          isWholeName,
          score: score + (isWholeName ? WHOLE_NAME_POINTS : 0) + renown * POINTS_PER_FAME,
        };
      })
      .sort((a, b) => b.score - a.score);

    const offered: NearMiss[] = [];
    for (const miss of ranked) {
      if (offered.length === MOST_OFFERED) break;
      if (!offered.some(({ name }) => name.monument === miss.name.monument)) offered.push(miss);
    }
    return offered;
  };
}
