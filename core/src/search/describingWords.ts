import type { MonumentType } from '../models/monument';

/** What a word such as "zámek" says about the monument that is wanted. */
export interface TypeHint {
  type: MonumentType;
  /** Counted like fame, so it decides between namesakes and rules nothing out. */
  points: Record<MonumentType, number>;
}

const wordsOf = (text: string): string[] => text.split(/\s+/);

// People call anything a "hrad" or a castle, but say "zámek" and "zřícenina" on purpose.
const HINTS: [string, TypeHint][] = [
  [
    'hrad hradu hrade hradem hrady burg tvrz tvrze tvrzi pevnost pevnosti fortress',
    { type: 'castle', points: { castle: 15, ruin: 15, chateau: 0 } },
  ],
  ['castle castles hradozamek', { type: 'castle', points: { castle: 5, ruin: 5, chateau: 0 } }],
  [
    'zamek zamku zamkem zamky zamecek zamecku letohradek chateau chateaux schloss palace',
    { type: 'chateau', points: { castle: 0, ruin: 0, chateau: 100 } },
  ],
  [
    'zricenina zriceniny zricenine zriceninu ruina ruiny ruin ruins ruine',
    { type: 'ruin', points: { castle: 70, ruin: 100, chateau: 0 } },
  ],
];
const TYPE_WORDS = new Map(HINTS.flatMap(([text, hint]) => wordsOf(text).map((word) => [word, hint])));

const TITLE_WORDS = new Set(
  wordsOf(`statni statniho statnim arcibiskupsky biskupsky kralovsky lovecky vodni skalni barokni renesancni
    goticky narodni kulturni pamatka areal state royal okres okr district`),
);

/** In a name, what follows one of these only tells it from its namesakes: "Slavkov u Brna". */
const PREPOSITIONS = new Set(wordsOf('nad pod u v ve na pri z ze do n p in at near'));
const CONNECTIVES = new Set(wordsOf('a and of the'));

export const isPreposition = (word: string): boolean => PREPOSITIONS.has(word);

export const isLinkWord = (word: string): boolean => PREPOSITIONS.has(word) || CONNECTIVES.has(word);

export const DESCRIBING_WORDS: ReadonlySet<string> = new Set([
  ...TYPE_WORDS.keys(),
  ...TITLE_WORDS,
  ...PREPOSITIONS,
  ...CONNECTIVES,
]);

/** The first type word decides: "zřícenina hradu" is a ruin. */
export function typeHintOf(words: readonly string[]): TypeHint | undefined {
  return TYPE_WORDS.get(words.find((word) => TYPE_WORDS.has(word)) ?? '');
}
