import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { PhotoChanges } from '@/db/photos/photoWrites';
import {
  MAX_NOTES_LENGTH,
  MAX_PART_NAME_LENGTH,
  MAX_PART_QUANTITY,
  MAX_VENDOR_LENGTH,
} from '@/domain/limits';
import type { CalendarDate, PartLine, ServiceRecord } from '@/domain/model';
import { calculateRecordTotal } from '@/domain/money';
import { validateRecord } from '@/domain/recordValidation';

import { allowBlank, type FieldSchemas } from '../form/fieldSchemas';
import {
  recordFormValuesSchema,
  type PartFormValues,
  type Payer,
  type RecordFormValues,
} from './recordFormValues';

/** The form after parsing. */
export interface RecordFormOutput
  extends PhotoChanges, Omit<ServiceRecord, 'id' | 'vehicleId' | 'isPaidByPreviousOwner'> {
  payer: Payer | null;
}

/** A line without a name or cost parses to null, and is left out of the record. */
export type PartSchema = z.ZodType<PartLine | null, PartFormValues>;

export function createPartSchema(schemas: FieldSchemas, t: TFunction): PartSchema {
  const filledPart = z
    .object({
      name: schemas.text(MAX_PART_NAME_LENGTH),
      quantity: schemas.integer({
        minimum: 1,
        maximum: MAX_PART_QUANTITY,
        messages: { notInteger: t('record.part.quantityNotInteger') },
      }),
      cost: allowBlank(schemas.amount),
    })
    .transform(({ name, quantity, cost }) => ({ name, costMinor: cost ?? 0, quantity }));

  return recordFormValuesSchema.shape.parts.element
    .transform((part) => (`${part.name}${part.cost}`.trim() === '' ? null : part))
    .pipe(filledPart.nullable());
}

export function createRecordFormSchema(
  schemas: FieldSchemas,
  t: TFunction,
  currentDate: CalendarDate,
): z.ZodType<RecordFormOutput, RecordFormValues> {
  return (
    recordFormValuesSchema
      .extend({
        date: schemas.pastDate,
        odometer: allowBlank(schemas.odometer),
        parts: z.array(createPartSchema(schemas, t)),
        labor: allowBlank(schemas.amount),
        total: allowBlank(schemas.amount),
        vendor: allowBlank(schemas.text(MAX_VENDOR_LENGTH)),
        notes: allowBlank(schemas.text(MAX_NOTES_LENGTH)),
      })
      .transform(({ isOdometerAutomatic, labor, total, ...values }): RecordFormOutput => {
        const parts = values.parts.filter((part) => part !== null);
        const laborMinor = labor ?? 0;
        return {
          ...values,
          parts,
          laborMinor,
          totalMinor: total ?? calculateRecordTotal(parts, laborMinor),
          isTotalOverridden: total !== null,
          notes: values.notes ?? '',
        };
      })
      // Valid fields can still add up to a total above the limit.
      .refine((record) => !validateRecord(record, currentDate).includes('totalOutOfRange'), {
        path: ['total'],
        error: t('record.form.totalTooLarge'),
      })
  );
}
