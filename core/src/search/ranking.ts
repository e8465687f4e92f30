import type { TypeHint } from './describingWords';
import type { IndexedName, NameIndex } from './nameIndex';
import type { Term } from './query';

/** Points for how a name fits. Fame and a type hint add up to 100 each, so they never outweigh a whole name. */
export const Fit = {
  wordForWord: 1000,
  nameAndMunicipality: 700,
  wholeName: 400,
  inflectedName: 150,
  startOfName: 140,
  withinName: 100,
  partlyMunicipality: 70,
  municipality: 30,
  none: 0,
} as const;

const ALIAS_COST = 25;

/** Where a term stands among a name's words, at a place not yet `taken` if there is one; or -1. */
function placeOf(term: Term, words: readonly number[], taken: number): number {
  let place = -1;
  // Indexed loops, because without a JIT an iterator costs more than the comparison.
  for (let at = 0; at < words.length; at++) {
    const word = words[at]!;
    if ((word >= term.from && word < term.to) || (term.forms.length > 0 && term.forms.includes(word))) {
      if ((taken & (1 << at)) === 0) return at;
      place = at;
    }
  }
  return place;
}

export function fitOf({ words, nameLength, essentials }: IndexedName, terms: readonly Term[]): number {
  // Bits for the words that are typed at all, typed whole, and typed whole but for an ending.
  let typed = 0;
  let whole = 0;
  let inflected = 0;
  let needed = essentials;
  let isInOrder = true;
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index]!;
    const at = placeOf(term, words, typed);
    if (at < 0 && !term.isOptional) return Fit.none;
    if (at < 0) continue;
    const bit = 1 << at;
    if (words[at] === term.whole) whole |= bit;
    else if (term.forms.length > 0 && term.forms.includes(words[at]!)) inflected |= bit;
    if (at >= nameLength && !term.isOptional) needed |= bit;
    isInOrder &&= bit === typed + 1;
    typed |= bit;
  }
  if (isInOrder && whole === (1 << words.length) - 1) {
    return terms.length === words.length ? Fit.wordForWord : Fit.nameAndMunicipality;
  }
  if ((needed & ~whole) === 0) return Fit.wholeName;
  if ((needed & ~whole & ~inflected) === 0) return Fit.inflectedName;
  if (isInOrder) return Fit.startOfName;
  if (typed >> nameLength === 0) return Fit.withinName;
  return (typed & ((1 << nameLength) - 1)) === 0 ? Fit.municipality : Fit.partlyMunicipality;
}

/** The best-fitting name of each monument that the terms find, best first. */
export function rankNames(index: NameIndex, terms: readonly Term[], hint?: TypeHint): IndexedName[] {
  const candidates = terms
    .filter(({ isOptional }) => !isOptional)
    .map(({ word }) => index.candidatesFor(word))
    .reduce((fewest, names) => (names.length < fewest.length ? names : fewest));

  // Thousands of matches share a few scores, so sorting the scores is far quicker than sorting the matches.
  const byScore = new Map<number, IndexedName[]>();
  let best: IndexedName | undefined;
  let bestScore = 0;
  for (let at = 0; at < candidates.length; at++) {
    const name = candidates[at]!;
    const fit = fitOf(name, terms);
    const score =
      fit && fit + name.fame + (hint ? hint.points[name.type] : 0) - (name.isAlias ? ALIAS_COST : 0);
    if (score > bestScore) {
      best = name;
      bestScore = score;
    }
    if (!best || candidates[at + 1]?.monument === name.monument) continue;
    const equals = byScore.get(bestScore);
    if (equals) equals.push(best);
    else byScore.set(bestScore, [best]);
    best = undefined;
    bestScore = 0;
  }
  const scores = [...byScore.keys()].sort((a, b) => b - a);
  return ([] as IndexedName[]).concat(...scores.map((score) => byScore.get(score)!));
}
