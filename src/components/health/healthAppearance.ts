import type { IconName } from '@/components/ui';
import type { ItemStatus } from '@/domain/itemHealth';
import { isStandardItemKey, type ItemKey, type StandardItemKey } from '@/domain/model';
import type { Tone } from '@/theme';

export const STATUS_TONES: Record<ItemStatus, Tone> = {
  ok: 'success',
  due_soon: 'warning',
  overdue: 'danger',
  unknown: 'subtle',
};

export const STATUS_ICONS: Record<ItemStatus, IconName> = {
  ok: 'checkmark-circle',
  due_soon: 'time',
  overdue: 'alert-circle',
  unknown: 'help-circle',
};

const ITEM_ICONS: Record<StandardItemKey, IconName> = {
  oil: 'water-outline',
  brakes: 'disc-outline',
  tires: 'radio-button-on-outline',
  battery: 'battery-half-outline',
  suspension: 'swap-vertical-outline',
  air_filter: 'funnel-outline',
  coolant: 'thermometer-outline',
  spark_plugs: 'flash-outline',
};

export function getItemIcon(itemKey: ItemKey): IconName {
  return isStandardItemKey(itemKey) ? ITEM_ICONS[itemKey] : 'bookmark-outline';
}
