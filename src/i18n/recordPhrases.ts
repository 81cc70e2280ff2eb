import type { TFunction } from 'i18next';

import { STANDARD_ITEM_KEYS, type ItemKey, type ServiceRecord } from '@/domain/model';
import { buildRecordTitle } from '@/domain/recordTitle';

interface NamedRecord {
  record: Pick<ServiceRecord, 'itemKeys' | 'parts' | 'notes' | 'category'>;
  customItemNames: Record<ItemKey, string>;
}

/** Lists the covered items: the standard ones in checklist order, then custom ones that exist. */
export function listCoveredItems(
  t: TFunction,
  { record, customItemNames }: NamedRecord,
): { key: ItemKey; name: string }[] {
  const isCovered = (key: ItemKey): boolean => record.itemKeys.includes(key);
  return [
    ...STANDARD_ITEM_KEYS.filter(isCovered).map((key) => ({ key, name: t(`health.items.${key}`) })),
    ...Object.entries(customItemNames)
      .map(([key, name]) => ({ key, name }))
      .filter(({ key }) => isCovered(key)),
  ];
}

export function formatRecordTitle(t: TFunction, namedRecord: NamedRecord): string {
  const { parts, notes, category } = namedRecord.record;
  return buildRecordTitle({
    itemNames: listCoveredItems(t, namedRecord).map((item) => item.name),
    partNames: parts.map((part) => part.name),
    notes,
    categoryName: t(`record.category.${category}`),
  });
}
