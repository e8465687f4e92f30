import { TEXTS } from '@/providers/texts';

const entriesOf = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );
const keysOf = (texts) =>
  entriesOf(texts)
    .map(([key]) => key)
    .sort();
const placeholdersOf = (text) =>
  [...text.matchAll(/{{(\w+)/g)]
    .map(([, name]) => name)
    .filter((name) => name !== 'count')
    .sort();

describe.each(Object.entries(TEXTS))('the %s texts', (_, { en, cs }) => {
  it('are all in Czech, with its plural for two to four', () => {
    const expected = keysOf(en).flatMap((key) =>
      key.endsWith('_one') ? [key, key.replace(/_one$/, '_few')] : key,
    );
    expect(keysOf(cs)).toEqual(expected.sort());
  });

  it('fill in the same values in both languages', () => {
    const czech = Object.fromEntries(entriesOf(cs));
    const placeholders = (textOf) =>
      entriesOf(en).map(([key, text]) => [key, placeholdersOf(textOf(key, text))]);
    expect(placeholders((key) => czech[key])).toEqual(placeholders((_key, text) => text));
  });
});

it('chooses Czech plurals on an engine without Intl.PluralRules, as Hermes is', () => {
  const builtIn = Intl.PluralRules;
  delete Intl.PluralRules;
  jest.isolateModules(() => {
    require('@/services/i18n/language').startTranslating(require('@/providers/texts').RESOURCES);
    const t = require('i18next').getFixedT('cs');
    expect([1, 3, 5].map((count) => t('visits', { count }))).toEqual([
      '1 návštěva',
      '3 návštěvy',
      '5 návštěv',
    ]);
  });
  Intl.PluralRules = builtIn;
});
