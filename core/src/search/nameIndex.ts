import type { Monument, MonumentType } from '../models/monument';
import { fold } from '../text';
import { DESCRIBING_WORDS, isPreposition } from './describingWords';
import { formFinder, STEADY_START, type Vocabulary } from './vocabulary';

/** One of a monument's names, with its municipality. Fame and type are copied, to be close at hand. */
export interface IndexedName {
  monument: Monument;
  fame: number;
  type: MonumentType;
  isAlias: boolean;
  /** The numbers of the name's words, and then of the municipality's. */
  words: number[];
  nameLength: number;
  /** A bit for each word of the name that people do not leave out. */
  essentials: number;
}

export interface NameIndex {
  /** Best known first, and a monument's names together. */
  names: readonly IndexedName[];
  vocabulary: Vocabulary;
  formsOf(word: string): number[];
  /** In the order of `names`, all that may hold a word that starts with `word` or is a form of it. */
  candidatesFor(word: string): readonly IndexedName[];
}

/** Each word takes one bit of a number. */
const MOST_WORDS = 15;

const wordsOf = (text: string): string[] => fold(text).split(' ', MOST_WORDS);

/** Of "Státní zámek Náměšť nad Oslavou", only "Náměšť". */
function essentialsOf(words: readonly string[]): number {
  let bits = 0;
  for (let at = 0; at < words.length; at++) {
    if (bits !== 0 && isPreposition(words[at]!)) break;
    if (bits !== 0 || !DESCRIBING_WORDS.has(words[at]!)) bits |= 1 << at;
  }
  return bits || (1 << words.length) - 1;
}

interface Spelling extends Pick<IndexedName, 'monument' | 'isAlias'> {
  name: string[];
  words: string[];
}

/** A namesake is also known by its district. */
function spellingsOf(monument: Monument): Spelling[] {
  const municipality = wordsOf(monument.municipality);
  function spell(text: string, place: string[], isAlias: boolean): Spelling {
    const name = wordsOf(text);
    return { monument, name, isAlias, words: name.concat(place) };
  }
  const spellings = [spell(monument.name, municipality, false)];
  for (const alias of monument.aliases) spellings.push(spell(alias, municipality, true));
  if (monument.district) spellings.push(spell(monument.name, wordsOf(monument.district), true));
  return spellings;
}

function fileByStart(names: readonly IndexedName[], vocabulary: Vocabulary): Map<string, IndexedName[]> {
  const byStart = new Map<string, IndexedName[]>();
  for (const name of names) {
    for (const number of name.words) {
      for (let length = 1; length <= STEADY_START; length++) {
        const start = vocabulary[number]!.slice(0, length);
        const filed = byStart.get(start);
        if (!filed) byStart.set(start, [name]);
        else if (filed[filed.length - 1] !== name) filed.push(name);
      }
    }
  }
  return byStart;
}

export function indexNames(monuments: readonly Monument[]): NameIndex {
  const spelled = [...monuments].sort((a, b) => b.fame - a.fame).flatMap(spellingsOf);
  const vocabulary = [...new Set(spelled.flatMap(({ words }) => words))].sort();
  const numbers = new Map(vocabulary.map((word, number) => [word, number]));
  const names = spelled.map(({ monument, name, isAlias, words }) => ({
    monument,
    fame: monument.fame,
    type: monument.type,
    isAlias,
    words: words.map((word) => numbers.get(word)!),
    nameLength: name.length,
    essentials: essentialsOf(name),
  }));
  const byStart = fileByStart(names, vocabulary);
  return {
    names,
    vocabulary,
    formsOf: formFinder(vocabulary),
    candidatesFor: (word) => byStart.get(word.slice(0, STEADY_START)) ?? [],
  };
}
