import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormatter } from '@/hooks/useFormatter';

import { FormTextField, type FormFieldProps } from './FormTextField';
import { createAmountMask } from './inputMasks';

/** For the `amount` schema. Fill it with `formatAmountInput`. */
export function AmountField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const formatter = useFormatter();
  return (
    <FormTextField
      inputMode="decimal"
      mask={createAmountMask}
      prefix={formatter.currencySymbol}
      placeholder={formatter.formatAmountInput(0)}
      {...props}
    />
  );
}
