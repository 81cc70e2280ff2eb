import { type Language, LANGUAGES } from '@/i18n/i18n';

import type { Region } from './region';

export type LanguagePreference = 'system' | Language;

export function resolveLanguage(preference: LanguagePreference, region: Region): Language {
  if (preference !== 'system') return preference;
  return LANGUAGES.find((language) => language === region.languageCode) ?? 'en';
}

/**
 * Returns the locale of dates and numbers. On iOS the region is a setting of its own, which
 * `languageTag` need not contain.
 */
export function resolveLocale(preference: LanguagePreference, region: Region): string {
  const language = resolveLanguage(preference, region);
  if (preference === 'system' && language !== region.languageCode) return region.languageTag;
  return region.regionCode === null ? language : `${language}-${region.regionCode}`;
}
