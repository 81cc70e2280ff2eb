import { expect, it } from 'vitest';

import { GERMAN_REGION, US_REGION } from '../../../dev/testing/testServices';
import { resolveLanguage, resolveLocale } from './locale';

const FRENCH_REGION = {
  ...GERMAN_REGION,
  languageTag: 'fr-FR',
  languageCode: 'fr',
  regionCode: 'FR',
};

it("follows the phone's language", () => {
  expect(resolveLanguage('system', GERMAN_REGION)).toBe('de');
});

it('uses English for a language without a translation', () => {
  expect(resolveLanguage('system', FRENCH_REGION)).toBe('en');
});

it("keeps the phone's formats for a language without a translation", () => {
  expect(resolveLocale('system', FRENCH_REGION)).toBe('fr-FR');
});

it("combines a chosen language with the phone's region", () => {
  expect(resolveLocale('de', US_REGION)).toBe('de-US');
});

it("follows the phone's region when it differs from the region of its language", () => {
  expect(resolveLocale('system', { ...US_REGION, regionCode: 'DE' })).toBe('en-DE');
});
