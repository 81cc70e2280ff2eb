import { uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { VehicleState } from '@/domain/dueItems';
import { listStatusChanges } from '@/domain/itemHealth';
import type { CalendarDate } from '@/domain/model';
import { evaluateVehicleHealth } from '@/domain/vehicleHealth';
import { createHealthPhrases, getItemName } from '@/i18n/healthPhrases';
import { describeDuePoint, type Localization } from '@/i18n/reminderPhrases';

import type { MessageContent, WidgetContent, WidgetItem, WidgetSnapshot } from './widget';

const URL_PREFIX = 'odoledger://';
const MAX_ITEM_COUNT = 3;
/** WidgetKit renders every entry ahead of time, within the extension's small memory limit. */
const MAX_FUTURE_ENTRY_COUNT = 20;

function buildMessageContent(title: string, message: string, path: string): MessageContent {
  const accessibilityLabel = `${title}. ${message}`;
  return { kind: 'message', title, message, url: URL_PREFIX + path, accessibilityLabel };
}

function buildVehicleContent(
  { vehicle, currentOdometer, health: { items: trackedItems } }: VehicleState,
  date: CalendarDate,
  localization: Localization,
): WidgetContent {
  const { t, formatter } = localization;
  const phrases = createHealthPhrases(t, formatter);
  const { powertrain } = vehicle;
  const health = evaluateVehicleHealth({ powertrain, currentOdometer }, trackedItems, date);
  const path = `/vehicles/${vehicle.id}/health`;
  const items = health.items
    .filter(({ status }) => status !== 'unknown')
    .slice(0, MAX_ITEM_COUNT)
    .map((item): WidgetItem => ({
      name: getItemName(item, t),
      status: item.status,
      statusLabel: phrases.getStatusLabel(item.status),
      detail: describeDuePoint(localization, { vehicle, item }),
    }));
  const worstItemText = items.slice(0, 1).map(({ name, statusLabel }) => `${name}: ${statusLabel}`);

  if (health.score === null) {
    // A custom item has a status without counting toward the score.
    const message = [vehicle.name, ...worstItemText].join('\n');
    return buildMessageContent(t('health.score.notEnoughData'), message, path);
  }
  return {
    kind: 'health',
    vehicleName: vehicle.name,
    caption: phrases.describeKnownCount(health) ?? t('health.page.title'),
    score: health.score,
    scoreTone: health.scoreTone,
    items,
    url: URL_PREFIX + path,
    accessibilityLabel: [vehicle.name, phrases.describeScore(health), ...worstItemText].join('. '),
  };
}

/** Shows the first of `states` unless `selectedVehicleId` is among them. */
export function buildWidgetSnapshot(
  states: VehicleState[],
  selectedVehicleId: string | null,
  currentDate: CalendarDate,
  localization: Localization,
): WidgetSnapshot {
  const state = states.find(({ vehicle }) => vehicle.id === selectedVehicleId) ?? states[0];
  if (state === undefined) {
    const { t } = localization;
    const content = buildMessageContent(
      t('widget.noVehicle.title'),
      t('widget.noVehicle.message'),
      '/vehicles/new',
    );
    return [{ date: currentDate, content }];
  }
  const buildEntry = (date: CalendarDate) => ({
    date,
    content: buildVehicleContent(state, date, localization),
  });
  const changeDates = uniq(state.health.items.flatMap(listStatusChanges).map(({ date }) => date));
  return [
    buildEntry(currentDate),
    ...changeDates.sort().slice(0, MAX_FUTURE_ENTRY_COUNT).map(buildEntry),
  ];
}

export function buildSignedOutSnapshot(t: TFunction, currentDate: CalendarDate): WidgetSnapshot {
  const content = buildMessageContent(t('common.appName'), t('widget.signedOut'), '/');
  return [{ date: currentDate, content }];
}
