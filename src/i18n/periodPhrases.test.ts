import { expect, it } from 'vitest';

import type { Period } from '@/domain/period';

import { createFormatter } from './formatter';
import { createI18n } from './i18n';
import { formatPeriod } from './periodPhrases';

const { t } = createI18n('en');
const formatter = createFormatter({ locale: 'en-US', currency: 'USD' });

it.each<[Period, string]>([
  [{ kind: 'year', year: 2026 }, '2026'],
  [{ kind: 'last12Months' }, '12 months'],
  [
    { kind: 'custom', startDate: '2026-03-01', endDate: '2026-04-15' },
    'Mar 1, 2026 – Apr 15, 2026',
  ],
  [{ kind: 'custom', startDate: '2026-03-01', endDate: null }, 'Since Mar 1, 2026'],
  [{ kind: 'custom', startDate: null, endDate: '2026-04-15' }, 'Until Apr 15, 2026'],
])('names the period %j as "%s"', (period, expected) => {
  expect(formatPeriod(t, formatter, period)).toBe(expected);
});
