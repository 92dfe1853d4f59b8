import { createInstance, type i18n } from 'i18next';
import { abbreviateText } from '../domain/text';
import type { Language } from '../domain/types';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// The length of `{{name, abbreviate}}`, which keeps a toast short.
const MAX_NAME_LENGTH = 26;

/**
 * Hermes has no `Intl.PluralRules`. i18next then selects `_one` for a count of 1 and `_other`
 * otherwise, which is the rule of both languages.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, de: { translation: de } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('abbreviate', (name) => abbreviateText(name, MAX_NAME_LENGTH));
  return instance;
}
