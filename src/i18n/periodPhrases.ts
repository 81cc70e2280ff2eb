import type { TFunction } from 'i18next';

import type { Period } from '@/domain/period';

import type { Formatter } from './formatter';

/** Names a period: `12 months`, `2026`, `All time` or its dates. */
export function formatPeriod(t: TFunction, formatter: Formatter, period: Period): string {
  if (period.kind === 'year') return String(period.year);
  if (period.kind !== 'custom') return t(`period.${period.kind}`);

  const startDate = period.startDate && formatter.formatDate(period.startDate);
  const endDate = period.endDate && formatter.formatDate(period.endDate);
  if (startDate && endDate) return t('period.range', { startDate, endDate });
  if (startDate) return t('period.since', { date: startDate });
  return endDate ? t('period.until', { date: endDate }) : t('period.allTime');
}
