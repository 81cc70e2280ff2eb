import { type Language, LANGUAGES } from '@/i18n/i18n';

import type { Region } from './region';

export type LanguagePreference = 'system' | Language;

export function resolveLanguage(preference: LanguagePreference, region: Region): Language {
  if (preference !== 'system') return preference;
  return LANGUAGES.find((language) => language === region.languageCode) ?? 'en';
}

/** Returns the locale of dates and numbers: the phone's, unless the user chose another language. */
export function resolveLocale(preference: LanguagePreference, region: Region): string {
  if (preference === 'system' || preference === region.languageCode) return region.languageTag;
  return region.regionCode === null ? preference : `${preference}-${region.regionCode}`;
}
