import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  convertDurationToDays,
  DURATION_UNITS,
  getExactDuration,
  type DurationUnit,
} from '@/domain/duration';
import { DAYS_PER_YEAR } from '@/domain/generalGuidance';
import { MAX_INTERVAL_DAYS, MAX_ITEM_NAME_LENGTH, MAX_ODOMETER } from '@/domain/limits';
import { isStandardItemKey, type HealthItem } from '@/domain/model';
import type { ItemSchedule } from '@/domain/scheduleCopy';
import { normalizeSearchText } from '@/domain/searchText';
import type { Formatter } from '@/i18n/formatter';
import { getItemName } from '@/i18n/healthPhrases';

import { allowBlank, type FieldSchemas } from '../form/fieldSchemas';

export interface ScheduleFormValues {
  distance: string;
  durationCount: string;
  durationUnit: DurationUnit;
  isFromManual: boolean;
}

export interface ItemFormValues extends ScheduleFormValues {
  name: string;
  initialDueDate: string;
}

export function getScheduleFormValues(
  { intervalDistance, intervalDays, source }: ItemSchedule,
  formatter: Formatter,
): ScheduleFormValues {
  const duration = intervalDays === null ? null : getExactDuration(intervalDays);
  return {
    distance: intervalDistance === null ? '' : formatter.formatInteger(intervalDistance),
    durationCount: duration === null ? '' : formatter.formatInteger(duration.count),
    durationUnit: duration?.unit ?? 'months',
    isFromManual: source === 'manufacturer',
  };
}

export function getItemFormValues(item: HealthItem, formatter: Formatter): ItemFormValues {
  return {
    ...getScheduleFormValues(item, formatter),
    name: item.name ?? '',
    initialDueDate:
      item.initialDueDate === null ? '' : formatter.formatDateInput(item.initialDueDate),
  };
}

/** Whether `name` is, in the current language, the name of one of `items`. */
export function isItemNameUsed(name: string, items: HealthItem[], t: TFunction): boolean {
  const normalizedName = normalizeSearchText(name);
  return items.some((item) => normalizeSearchText(getItemName(item, t)) === normalizedName);
}

/** Parses the form into `item` with its edits. `vehicleItems` may include `item` itself. */
export function createItemFormSchema(
  item: HealthItem,
  vehicleItems: HealthItem[],
  { t, schemas }: { t: TFunction; schemas: FieldSchemas },
): z.ZodType<HealthItem, ItemFormValues> {
  const otherItems = vehicleItems.filter(({ id }) => id !== item.id);
  const customName = schemas
    .text(MAX_ITEM_NAME_LENGTH)
    // A name stays valid when sync or a change of language duplicates it.
    .refine(
      (name) => name === item.name || !isItemNameUsed(name, otherItems, t),
      t('health.form.nameInUse'),
    );

  return z
    .object({
      name: isStandardItemKey(item.key) ? z.string().transform(() => null) : customName,
      distance: allowBlank(schemas.integer({ minimum: 1, maximum: MAX_ODOMETER })),
      durationCount: allowBlank(schemas.integer({ minimum: 1, maximum: MAX_INTERVAL_DAYS })),
      durationUnit: z.enum(DURATION_UNITS),
      isFromManual: z.boolean(),
      initialDueDate: allowBlank(schemas.date),
    })
    .transform((values, context): HealthItem => {
      const { durationCount: count, durationUnit: unit } = values;
      const intervalDays = count === null ? null : convertDurationToDays({ count, unit });
      if (intervalDays !== null && intervalDays > MAX_INTERVAL_DAYS) {
        const message = t('health.form.timeTooLong', { limit: MAX_INTERVAL_DAYS / DAYS_PER_YEAR });
        context.addIssue({ code: 'custom', path: ['durationCount'], message });
      }
      return {
        id: item.id,
        vehicleId: item.vehicleId,
        key: item.key,
        name: values.name,
        intervalDistance: values.distance,
        intervalDays,
        source: values.isFromManual ? 'manufacturer' : 'general',
        initialDueDate: values.initialDueDate,
      };
    });
}
