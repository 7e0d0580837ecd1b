import {createInstance, type i18n} from 'i18next';
import {findBestLanguageTag} from 'react-native-localize';

import {en} from './en';
import {ko} from './ko';

export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export function getDeviceLanguage(): Language {
  return findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
}

// Hermes lacks Intl.PluralRules, so keys have no plural suffixes and no parameter is named `count`.
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {en: {translation: en}, ko: {translation: ko}},
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return instance;
}
