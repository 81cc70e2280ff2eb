import { uniqBy } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { DueItem } from '@/domain/dueItems';
import { type AttentionStatus, getLimitingProgress, type ItemHealth } from '@/domain/itemHealth';

import type { Formatter } from './formatter';
import { createHealthPhrases, getItemName } from './healthPhrases';

/** What text outside React is built from. */
export interface Localization {
  t: TFunction;
  formatter: Formatter;
}

interface OdometerPrompt {
  title: string;
  message: string;
  actionLabel: string;
  /** The route of the form that takes the new readings. */
  path: string;
}

/** `Oil overdue` */
export function formatAlertTitle(t: TFunction, item: ItemHealth, kind: AttentionStatus): string {
  return t(`reminders.alert.${kind}`, { name: getItemName(item, t) });
}

/** `336 mi over`, `Due Mar 4, 2027`. It counts no days, so it stays true while the app is closed. */
export function describeDuePoint(
  { t, formatter }: Localization,
  { vehicle, item }: DueItem,
): string {
  const limit = getLimitingProgress(item);
  if (limit?.kind === 'distance') {
    const phrases = createHealthPhrases(t, formatter);
    return phrases.describeIntervalRemaining(limit.kind, limit.remaining, vehicle.unit);
  }
  if (item.calendar === null) return t('health.status.unknown');
  const date = formatter.formatDate(item.calendar.dueDate);
  return t(item.calendar.remaining < 0 ? 'reminders.wasDueOn' : 'reminders.dueOn', { date });
}

/** Returns the one prompt for all `staleItems`, or null if there are none. */
export function describeOdometerPrompt(t: TFunction, staleItems: DueItem[]): OdometerPrompt | null {
  const [worst] = staleItems;
  if (worst === undefined) return null;
  const count = uniqBy(staleItems, ({ vehicle }) => vehicle.id).length;
  const names = { vehicleName: worst.vehicle.name, itemName: getItemName(worst.item, t) };
  return {
    title: t('health.staleOdometer.title', { count }),
    message: t('health.staleOdometer.message', { count, ...names }),
    actionLabel: t('health.staleOdometer.action', { count }),
    path: count === 1 ? `/vehicles/${worst.vehicle.id}/odometer` : '/odometers',
  };
}
