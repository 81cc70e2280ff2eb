import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField, type FormFieldProps } from '@/components/form/FormTextField';
import { CODE_LENGTH } from '@/domain/accountLimits';
import { fontFamilies, spacing, textStyles } from '@/theme';

/** Keeps the digits of a pasted code such as "123 456", which `maxLength` would cut short. */
const CODE_MASK = Array.from({ length: CODE_LENGTH }, () => /\d/);

export function CodeField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values, Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      autoFocus
      label={t('signIn.code.label')}
      mask={CODE_MASK}
      placeholder={'–'.repeat(CODE_LENGTH)}
      inputMode="numeric"
      autoComplete="one-time-code"
      maxFontSizeMultiplier={1.4}
      inputStyle={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 60,
    fontFamily: fontFamilies.semibold,
    fontSize: textStyles.headline.fontSize,
    letterSpacing: spacing.md,
    textAlign: 'center',
  },
});
