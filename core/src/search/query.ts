import { fold } from '../text';
import { DESCRIBING_WORDS, isLinkWord } from './describingWords';
import type { NameIndex } from './nameIndex';
import { hasWord, type Vocabulary, wordsStarting } from './vocabulary';

const MOST_CHARACTERS = 200;
const MOST_WORDS = 10;
const SHORTEST_PIECE = 3;

/** A typed word, and the numbers of the words that it may stand for. */
export interface Term {
  word: string;
  /** It describes the monument, so a name need not hold it. */
  isOptional: boolean;
  /** The word itself, or -1. */
  whole: number;
  /** The words that it starts. */
  from: number;
  to: number;
  forms: readonly number[];
}

export function wordsOfQuery(query: string): string[] {
  const folded = fold(query.slice(0, MOST_CHARACTERS));
  return folded ? folded.split(' ', MOST_WORDS) : [];
}

/** The folded words of a query without type words, titles and prepositions, unless it has no others. */
export function namingWordsOf(words: readonly string[]): readonly string[] {
  const naming = words.filter((word) => !DESCRIBING_WORDS.has(word));
  return naming.length > 0 ? naming : words;
}

export function termsOf({ vocabulary, formsOf }: NameIndex, words: readonly string[]): Term[] {
  // The last word may be unfinished: "Nová ve" is on its way to "Nová Ves".
  const last = words.length - 1;
  const describes = words.map((word, at) => DESCRIBING_WORDS.has(word) && !(at === last && isLinkWord(word)));
  const hasName = describes.includes(false);
  return words.map((word, at) => {
    const isOptional = hasName && describes[at]!;
    const [from, to] = wordsStarting(vocabulary, word);
    const whole = vocabulary[from] === word ? from : -1;
    const forms = isOptional ? [] : formsOf(word);
    return { word, isOptional, whole, from, to: isOptional && at < last ? whole + 1 : to, forms };
  });
}

const DESCRIBING_STARTS = ` ${[...DESCRIBING_WORDS].join(' ')}`;

/** "Karlštejn hr" is "Karlštejn" until the type word is whole. */
export function withoutUnfinishedWord(words: readonly string[]): readonly string[] {
  return words.length > 1 && DESCRIBING_STARTS.includes(` ${words.at(-1)}`) ? words.slice(0, -1) : words;
}

/** The longest known words that make up `text`, of which the last may be unfinished. */
function piecesOf(vocabulary: Vocabulary, text: string, most: number): string[] | undefined {
  const [from, to] = wordsStarting(vocabulary, text);
  if (from < to || DESCRIBING_WORDS.has(text)) return [text];
  for (let end = text.length - SHORTEST_PIECE; most > 1 && end > 0; end--) {
    const piece = text.slice(0, end);
    const isKnown = DESCRIBING_WORDS.has(piece) || (end >= SHORTEST_PIECE && hasWord(vocabulary, piece));
    const rest = isKnown && piecesOf(vocabulary, text.slice(end), most - 1);
    if (rest) return [piece, ...rest];
  }
  return undefined;
}

/** "cervenalhota" is "cervena lhota". A stray first letter is a slip, though, and not a preposition. */
export function withSpacesRestored(vocabulary: Vocabulary, words: readonly string[]): readonly string[] {
  return words.flatMap((word) => {
    const pieces = piecesOf(vocabulary, word, 5);
    return pieces && !isLinkWord(pieces[0]!) ? pieces : word;
  });
}
