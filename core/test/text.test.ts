import { describe, expect, it } from 'vitest';
import { compareCzech, countCharacters, fold, userText } from '../src/text';

describe('text', () => {
  it('folds diacritics, case and punctuation', () => {
    expect(fold('  Žďár n. SÁZAVOU – zámek!')).toBe('zdar n sazavou zamek');
  });

  it('sorts in Czech order', () => {
    const names = ['Cimburk', 'Červená Lhota', 'Hluboká', 'Chlumec'];
    expect([...names].reverse().sort(compareCzech)).toEqual(names);
  });

  it('counts an emoji, a flag or an accented letter as one', () => {
    expect(countCharacters('👨‍👩‍👧‍👦🇨🇿r\u030c')).toBe(3);
  });

  it.each([
    ['👨‍👩‍👧‍👦'.repeat(3), true],
    ['abcd', false],
    [`a${'\u030c'.repeat(100)}`, false],
    ['a\u0000', false],
    ['\ud83d', false],
  ])('limits %j to three characters: %s', (text, fits) => {
    expect(userText(3).safeParse(text).success).toBe(fits);
  });
});
