import { mean, partition } from 'es-toolkit';

import {
  evaluateItem,
  hasInterval,
  isAttentionStatus,
  type ItemHealth,
  type ItemStatus,
  type TrackedItem,
} from './itemHealth';
import {
  isStandardItemKey,
  STANDARD_ITEM_KEYS,
  type CalendarDate,
  type HealthItem,
  type IntervalSource,
  type ItemKey,
  type Powertrain,
} from './model';

export interface HealthScore {
  /** 0 to 100, or null when every standard item is unknown. */
  score: number | null;
  /** The status whose color the score ring takes. */
  scoreTone: ItemStatus;
  knownCount: number;
  /** The number of standard items that apply to the powertrain. */
  applicableCount: number;
}

export interface VehicleHealth extends HealthScore {
  /** The applicable standard items and the custom items, worst first. */
  items: ItemHealth[];
  notApplicableItems: TrackedItem[];
  /** Describes the standard items only. */
  scheduleSource: IntervalSource;
}

const COMBUSTION_ITEM_KEYS: readonly ItemKey[] = ['oil', 'spark_plugs'];
const CHECKLIST_ORDER: readonly ItemKey[] = STANDARD_ITEM_KEYS;
const STATUS_SCORES = { ok: 100, due_soon: 60, overdue: 0 };
const STATUS_ORDER: Record<ItemStatus, number> = { overdue: 0, due_soon: 1, ok: 2, unknown: 3 };
const MIN_OK_SCORE = 80;
const MIN_DUE_SOON_SCORE = 50;

export function isItemApplicable(itemKey: ItemKey, powertrain: Powertrain): boolean {
  return powertrain !== 'electric' || !COMBUSTION_ITEM_KEYS.includes(itemKey);
}

function getChecklistIndex(itemKey: ItemKey): number {
  return isStandardItemKey(itemKey) ? CHECKLIST_ORDER.indexOf(itemKey) : CHECKLIST_ORDER.length;
}

/** Orders the standard items as in `STANDARD_ITEM_KEYS`, then the custom items by name. */
export function compareChecklistOrder(left: HealthItem, right: HealthItem): number {
  return (
    getChecklistIndex(left.key) - getChecklistIndex(right.key) ||
    (left.name ?? '').localeCompare(right.name ?? '')
  );
}

export function compareWorstFirst(left: ItemHealth, right: ItemHealth): number {
  return (
    STATUS_ORDER[left.status] - STATUS_ORDER[right.status] ||
    right.wear - left.wear ||
    compareChecklistOrder(left, right)
  );
}

function getScoreTone(score: number | null, hasOverdueItem: boolean): ItemStatus {
  if (score === null) return 'unknown';
  if (score >= MIN_OK_SCORE && !hasOverdueItem) return 'ok';
  return score >= MIN_DUE_SOON_SCORE ? 'due_soon' : 'overdue';
}

function getScheduleSource(standardItems: HealthItem[]): IntervalSource {
  const sources = standardItems.filter(hasInterval).map((item) => item.source);
  return sources.length > 0 && !sources.includes('general') ? 'manufacturer' : 'general';
}

/** Accepts `VehicleHealth.items` as `trackedItems`, to evaluate them again for another date. */
export function evaluateVehicleHealth(
  vehicle: { powertrain: Powertrain; currentOdometer: number },
  trackedItems: TrackedItem[],
  currentDate: CalendarDate,
): VehicleHealth {
  const [applicableItems, notApplicableItems] = partition(trackedItems, (item) =>
    isItemApplicable(item.key, vehicle.powertrain),
  );
  const items = applicableItems
    .map((item) => evaluateItem(item, vehicle.currentOdometer, currentDate))
    .sort(compareWorstFirst);
  const standardItems = items.filter((item) => isStandardItemKey(item.key));
  const itemScores = standardItems.flatMap(({ status }) =>
    status === 'unknown' ? [] : [STATUS_SCORES[status]],
  );
  const score = itemScores.length === 0 ? null : Math.round(mean(itemScores));
  const hasOverdueItem = items.some((item) => item.status === 'overdue');
  return {
    items,
    notApplicableItems: notApplicableItems.sort(compareChecklistOrder),
    score,
    scoreTone: getScoreTone(score, hasOverdueItem),
    knownCount: itemScores.length,
    applicableCount: standardItems.length,
    scheduleSource: getScheduleSource(standardItems),
  };
}

/** Lists the items that are due soon or overdue, worst first. */
export function listAttentionItems(health: VehicleHealth): ItemHealth[] {
  return health.items.filter((item) => isAttentionStatus(item.status));
}

/** Lists the standard items that have an interval and no service record, in checklist order. */
export function listSetupItems(health: VehicleHealth): ItemHealth[] {
  return health.items.filter(
    (item) => item.missingInput === 'service' && isStandardItemKey(item.key),
  );
}

/** Returns the known item with the highest wear. */
export function findWorstItem(health: VehicleHealth): ItemHealth | undefined {
  return health.items.find((item) => item.status !== 'unknown');
}
