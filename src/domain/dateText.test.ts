import { describe, expect, it } from 'vitest';

import { parseDateText } from './dateText';

describe('parseDateText', () => {
  it.each([
    ['03/04/2026', ['month', 'day', 'year'], '2026-03-04'],
    ['03/04/2026', ['day', 'month', 'year'], '2026-04-03'],
    ['3.4.2026', ['day', 'month', 'year'], '2026-04-03'],
    ['2026. 03. 04.', ['year', 'month', 'day'], '2026-03-04'],
  ] as const)('reads %s in the order %j', (text, order, value) => {
    expect(parseDateText(text, order)).toEqual({ ok: true, value });
  });

  it.each([
    [' ', 'empty'],
    ['03/04', 'invalid'],
    ['03/04/26', 'invalid'],
    ['02/30/2026', 'invalid'],
    ['13/01/2026', 'invalid'],
  ])('rejects "%s" as %s', (text, error) => {
    expect(parseDateText(text, ['month', 'day', 'year'])).toEqual({ ok: false, error });
  });
});
