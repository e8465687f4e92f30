import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/cs.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import type { Language } from '@castles/core/models/primitives';
import { getLocales } from 'expo-localization';
import i18next, { type Resource } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { preference } from '@/services/storage/preferences';

const chosenLanguage = preference<Language>('language');

export function startTranslating(resources: Resource): void {
  const speaksCzech = ['cs', 'sk'].includes(getLocales()[0].languageCode ?? '');
  void i18next.use(initReactI18next).init({
    resources,
    lng: speaksCzech ? 'cs' : 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React shows text as text; and what a user typed must not be read as a placeholder.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
}

export async function restoreLanguage(): Promise<void> {
  const language = await chosenLanguage.read();
  if (language) await i18next.changeLanguage(language);
}

export async function chooseLanguage(language: Language): Promise<void> {
  await i18next.changeLanguage(language);
  await chosenLanguage.write(language);
}
