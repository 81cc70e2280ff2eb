import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { de } from './locales/de';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns an initialized instance, for `I18nextProvider` or for code that runs outside React. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, de: { translation: de } },
    initAsync: false,
    // Messages render as native text. Code that builds HTML escapes its own values.
    interpolation: { escapeValue: false },
  });
  return instance;
}
