import { z } from 'zod';

import { parseDateText } from '@/domain/dateText';
import type { Formatter } from '@/i18n/formatter';

import { recordFormValuesSchema } from './recordFormValues';

const recordDraftSchema = z.object({
  recordId: z.string(),
  revision: z.string().optional(),
  /** The order in which `values.date` was typed. The locale may have changed since. */
  dateOrder: z.array(z.enum(['day', 'month', 'year'])).readonly(),
  values: recordFormValuesSchema,
});

export type RecordDraft = z.infer<typeof recordDraftSchema>;

/** Returns the stored draft with its date in the current locale, or null if there is none. */
export function restoreDraft(content: unknown, formatter: Formatter): RecordDraft | null {
  const draft = recordDraftSchema.safeParse(content).data;
  if (draft === undefined) return null;

  const date = parseDateText(draft.values.date, draft.dateOrder);
  return {
    ...draft,
    dateOrder: formatter.datePattern.order,
    values: {
      ...draft.values,
      date: date.ok ? formatter.formatDateInput(date.value) : draft.values.date,
    },
  };
}
