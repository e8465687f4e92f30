import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { userText } from '../src/text';
import { privateText, publicName, publicText, textProblem, textSchema, tidyText } from '../src/textRules';
import { hasOffensiveWord } from '../src/wordFilter';
import { STARTER_MONUMENTS } from './places';

const [NOTE, ENTRY, NAME] = [privateText(500), publicText(300), publicName(60)];
const HEAVY_NOTE = `a${'\u20d0'.repeat(15)}`.repeat(500);

describe('the rules for users’ text', () => {
  it.each([
    'Příliš žluťoučký kůň'.normalize('NFD'),
    'Tuyệt đẹp'.normalize('NFD'),
    'שָׁלוֹם\u200f!',
    'می\u200cخواهم',
    'क्षत्रिय',
    '아름다운 성',
    '👨‍👩‍👧‍👦 👩🏽‍❤️‍💋‍👨🏿 1️⃣ 🏴󠁧󠁢󠁳󠁣󠁴󠁿',
    ':-)',
  ])('leave %j as it is', (text) => {
    for (const rule of [NOTE, ENTRY, NAME]) {
      expect([textProblem(text, rule), tidyText(text, rule)]).toEqual([null, text]);
    }
  });

  it.each([
    ['\u3164', ENTRY, 'blank'],
    ['\u2800\u115f\uffa0 \u200b\u0301\ufe0f', NAME, 'blank'],
    ['abc\u202edef', ENTRY, 'hiddenCharacters'],
    ['\u2067abc', NAME, 'hiddenCharacters'],
    ['a\u001b[2J', ENTRY, 'hiddenCharacters'],
    ['a\u0000', NOTE, 'hiddenCharacters'],
    [`a${'\n'.repeat(38)}b`, NAME, 'tooManyLines'],
    ['a\u2028b', NAME, 'tooManyLines'],
    ['a\r\n'.repeat(12) + 'a', ENTRY, 'tooManyLines'],
    ['a\r\n'.repeat(11) + 'a', ENTRY, null],
    ['a\n'.repeat(200), NOTE, null],
    ['', NOTE, null],
    ['a\u0301\u200d\u0301\u200d\u0301', NOTE, 'stackedMarks'],
    ['a'.repeat(61), NAME, 'tooLong'],
  ])('judge %j', (text, rule, problem) => expect(textProblem(text, rule)).toBe(problem));

  it('refuse a new note of combining marks, and still read a stored one', () => {
    expect(textSchema(NOTE).safeParse(HEAVY_NOTE).error.issues[0].message).toMatch(/combining marks/);
    expect(userText(500).parse(HEAVY_NOTE)).toBe(HEAVY_NOTE);
  });

  it('tidy any text into one that they accept, with every letter kept', () => {
    const unit = fc.constantFrom(...'ab \n\r\t\v\u0000\u001b\u0085\u202e\u2028\u0301\u0301\u200d', '\ud83d');
    const text = fc.string({ unit, maxLength: 50, size: 'max' }).map((rest) => `x${rest}`);
    const lettersOf = (each) => each.replace(/[^a-z]/g, '');
    const property = fc.property(text, fc.constantFrom(NOTE, ENTRY, NAME), (typed, rule) => {
      const tidy = tidyText(typed, rule);
      expect([textProblem(tidy, rule), lettersOf(tidy), tidyText(tidy, rule)]).toEqual([
        null,
        lettersOf(typed),
        tidy,
      ]);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('the word filter', () => {
  it.each([
    'What a FUCKING view',
    'sh1t!',
    'fuuuuck',
    'f\u200buck',
    'Kurva, to je kopec',
    'zkurvený hrad',
    'do piči',
    'Průvodce je ČURÁK.',
    'stojí za hovno',
  ])('stops %j', (text) => expect(hasOffensiveWord(text)).toBe(true));

  it.each([
    'Schwarzenberský kanál, heraldický znak a sporný letopočet',
    'Každá sekunda stála za to, je mi to fuk',
    'Negrelliho viadukt, smrdutý příkop a sklad píce',
    'Pěkná picí fontánka',
    'Scunthorpe’s classic cocktail, a bastard son and an assassin',
  ])('passes %j', (text) => expect(hasOffensiveWord(text)).toBe(false));

  it('passes the name and the town of every monument', () => {
    const names = STARTER_MONUMENTS.map(({ name, municipality }) => `${name} ${municipality}`);
    expect(names.filter(hasOffensiveWord)).toEqual([]);
  });
});
