import type { MonumentType } from '@castles/core/models/monument';
import { fold } from '@castles/core/text';

/** One line, without the control characters that the database or a screen cannot take. */
export function oneLine(text: string): string {
  return text
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize();
}

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** The words by which registers and maps label what is no castle, chateau or ruin, as `fold` spells them. */
const OTHER_THINGS: Record<string, RegExp> = {
  'town walls': /\b(opevneni|hradebni|hradby|hradbou|bastion)\b/,
  'a church building': /^(fara|prelatura|zvonice|jezuitsky klaster|biskupska rezidence|kostel|kaple)\b/,
  'an inn or public building':
    /\b(hostinec|restaurace|hotel|kulturni dum|muzeum|urad|ministerstvo|domov|rozhledna|archiv)\b/,
  'a house or villa': /\b(vila|villa|chata|rodinny dum|domek|usedlost|cp \d+)\b|^dum\b/,
  'an outbuilding':
    /\b(sypka|spychar|zahradnictvi|zemedelsky dvur|pansky dvur|pavilon|jizdarn[ay]|konirn[ay]|oranzerie|purkrabstvi)\b/,
  'a town palace': /\bpalac\b/,
};

/** What a name says the thing is, if that is no monument of ours. */
export function otherThing(name: string): string | undefined {
  const folded = fold(name);
  return Object.keys(OTHER_THINGS).find((thing) => OTHER_THINGS[thing]?.test(folded));
}

const GROUNDS = / se? (parkem|zahradou|areálem|tvrzí|(barokní )?sýpkou|předhradím|terasou).*/;
/** A label before a proper name, unless that name is an owner's: "zámek Žerotínů". */
const LEADING_LABEL =
  /^(?:[Bb]ýval[ýá] |[Ss]tátní |[Zz]anikl[ýá] |[Vv]odní )?(?:[Hh]rad - hrádek|[Hh]rad a zámek|[Hh]rad|[Zz][áa]mek|[Zz]řícenina|(?:[Zz]řícenina|[Tt]orzo|[Zz]áklady|[Pp]ozůstatky) (?:hradu|zámku|zámečku)) (?=\p{Lu})(?!\S+(?:ů|ých)(?: |$))/u;
/** These say only what kind of thing it is; the place's name takes their place. */
const BARE_LABEL = /^(zamek|hrad|zricenina( hradu)?|q\d+)$|^zamek ve? /;
/** These need the place's name after them. */
const VAGUE_LABEL =
  /^((stary|novy|horni|dolni|spodni|byvaly) zamek|(lovecky )?zamecek|letohradek|(vodni |byvala |horni |dolni )?tvrz)$/;

/**
 * A name as a visitor would say it: "Hrad - hrádek Kamenný, zřícenina" is "Kamenný". It is empty if the
 * label names nothing and `place` is unknown.
 */
export function displayName(label: string, place: string): string {
  const name = oneLine(label)
    .replace(/^(.+) \(((?:starý|nový) zámek)[^)]*\)$/, '$2 $1')
    .replace(/ ?\([^)]*\)/g, '')
    .replace(GROUNDS, '')
    .replace(LEADING_LABEL, '')
    .replace(/(,| [-–] ).*/, '')
    .replace(/^lov\. /, 'lovecký ');
  if (BARE_LABEL.test(fold(name))) return place;
  if (VAGUE_LABEL.test(fold(name))) return place && `${capitalised(name)} ${place}`;
  return capitalised(name);
}

const KIND_WORDS = new Set(
  `zamek zamku zamecek zamecku hrad hradu tvrz tvrze zricenina statni byvaly byvala zanikly zanikla vodni
   areal a s se v ve u nad pod na`.split(/\s+/),
);

/** The words that tell this name from others. "Starý" and "nový" are among them. */
export function tellingWords(name: string): string[] {
  return fold(name)
    .split(' ')
    .filter((word) => word && !KIND_WORDS.has(word))
    .map((word) => word.replace(/(?<=.{4})sk[ya]$/, ''));
}

/** Equal for "Hrad Loket" and "Loket", and for "Smilkovský zámek" and "Smilkov". */
export const nameKey = (name: string): string => tellingWords(name).sort().join(' ');

export function typeInName(name: string): MonumentType | undefined {
  const folded = fold(name);
  if (/\b(zricenin\w*|torzo|zaklady|pozustatky|zbytky|zanikl\w+)\b/.test(folded)) return 'ruin';
  if (/\b(zamek|zamecek|letohradek)\b/.test(folded)) return 'chateau';
  return /\b(hrad|hradek|tvrz|pevnost)\b/.test(folded) ? 'castle' : undefined;
}

const MOST_ALIASES = 12;
const LONGEST_ALIAS = 80;

/** The labels that differ from the name and from each other, without their notes in brackets. */
export function aliasesFrom(name: string, labels: string[]): string[] {
  const seen = new Set(['', fold(name)]);
  return labels
    .map((label) => oneLine(label.replace(/\([^)]*\)/g, '')))
    .filter(
      (alias) =>
        alias.length <= LONGEST_ALIAS && nameKey(alias) && !seen.has(fold(alias)) && seen.add(fold(alias)),
    )
    .slice(0, MOST_ALIASES);
}
