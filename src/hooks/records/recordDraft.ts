import { z } from 'zod';

import { parseDateText } from '@/domain/dateText';
import { convertDistance } from '@/domain/distance';
import { DISTANCE_UNITS, type DistanceUnit } from '@/domain/model';
import { parseOdometer } from '@/domain/numberText';
import type { Formatter } from '@/i18n/formatter';

import { recordFormValuesSchema } from './recordFormValues';

const recordDraftSchema = z.object({
  recordId: z.string(),
  revision: z.string().optional(),
  /** The order in which `values.date` was typed. The locale may have changed since. */
  dateOrder: z.array(z.enum(['day', 'month', 'year'])).readonly(),
  /** The unit in which `values.odometer` was typed. The vehicle's unit may have changed since. */
  unit: z.enum(DISTANCE_UNITS),
  values: recordFormValuesSchema,
});

export type RecordFormDraft = z.infer<typeof recordDraftSchema>;

/** Returns the stored draft in the current locale and `unit`, or null if there is none. */
export function restoreDraft(
  content: unknown,
  formatter: Formatter,
  unit: DistanceUnit,
): RecordFormDraft | null {
  const draft = recordDraftSchema.safeParse(content).data;
  if (draft === undefined) return null;

  const date = parseDateText(draft.values.date, draft.dateOrder);
  const odometer = parseOdometer(draft.values.odometer);
  return {
    ...draft,
    dateOrder: formatter.datePattern.order,
    unit,
    values: {
      ...draft.values,
      date: date.ok ? formatter.formatDateInput(date.value) : draft.values.date,
      odometer: odometer.ok
        ? formatter.formatInteger(convertDistance(odometer.value, draft.unit, unit))
        : draft.values.odometer,
    },
  };
}
