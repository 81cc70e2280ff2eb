import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormFieldProps } from './FormTextField';

/** For the `odometer` and `integer` schemas. Fill it with `formatInteger`; `suffix` is its unit. */
export function IntegerField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  // The number pad has no group separator, so a prefilled value is replaced rather than edited.
  return <FormTextField inputMode="numeric" selectTextOnFocus {...props} />;
}
