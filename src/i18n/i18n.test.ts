import { flattenObject, mapValues } from 'es-toolkit';
import { expect, it } from 'vitest';

import { createI18n } from './i18n';
import { de } from './locales/de';
import { en } from './locales/en';

/** A singular may spell out its number, so `count` is not compared. */
function listPlaceholders(messages: object): Record<string, string[]> {
  return mapValues(flattenObject(messages), (message) =>
    [...new Set(String(message).match(/(?<={{)(?!count\b)\w+/g))].sort(),
  );
}

it('has the same placeholders in each German message as in the English one', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

it('inserts text from users literally', () => {
  const name = '<b>R&D</b> $t(common.save) {{name}}';

  expect(createI18n('en').t('account.sessions.signOutLabel', { name })).toBe(`Sign out ${name}`);
});
