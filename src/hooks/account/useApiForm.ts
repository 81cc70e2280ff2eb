import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type DefaultValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { describeApiError } from '@/i18n/apiErrorPhrases';
import { ApiError, type ApiErrorCode } from '@/services/api/apiError';

type TextValues = Record<string, string>;

/** The fields that an error concerns. A form shows the error at the first of them that it has. */
const FIELD_NAMES_BY_CODE: Partial<Record<ApiErrorCode, string[]>> = {
  invalid_credentials: ['password', 'currentPassword'],
  invalid_code: ['code'],
  code_expired: ['code'],
  code_attempts_exceeded: ['code'],
  password_too_short: ['newPassword'],
  password_too_common: ['newPassword'],
};

export interface ApiForm<Values extends TextValues> {
  form: UseFormReturn<Values, unknown, Values>;
  /** Ignores a call while an earlier one is running. */
  submit: () => void;
  isSubmitting: boolean;
  /** Shows the failure of a request other than `onSubmit`. */
  showError: (error: unknown) => void;
  /** A failure that concerns no single field. */
  errorMessage: string | undefined;
}

interface ApiFormOptions<Values extends TextValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: Values & DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<void>;
}

/** A form whose `onSubmit` calls the server. A rejection becomes a message, and the input stays. */
export function useApiForm<Values extends TextValues>({
  schema,
  defaultValues,
  onSubmit,
}: ApiFormOptions<Values>): ApiForm<Values> {
  const { t } = useTranslation();
  const form = useForm<Values, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
  const isRunning = useRef(false);

  function findErrorField(error: unknown): Path<Values> | undefined {
    if (!(error instanceof ApiError)) return undefined;
    const names = FIELD_NAMES_BY_CODE[error.code] ?? Object.keys(error.fields ?? {});
    return names.find((name): name is Path<Values> => name in defaultValues);
  }

  function showError(error: unknown): void {
    const fieldError = { message: describeApiError(t, error) };
    const fieldName = findErrorField(error);
    form.setError(fieldName ?? 'root', fieldError, { shouldFocus: fieldName !== undefined });
  }

  function submit(): void {
    if (isRunning.current) return;
    isRunning.current = true;
    const validateAndSubmit = form.handleSubmit((values) => onSubmit(values).catch(showError));
    void validateAndSubmit().finally(() => {
      isRunning.current = false;
    });
  }

  const { isSubmitting, errors } = form.formState;
  return { form, submit, isSubmitting, showError, errorMessage: errors.root?.message };
}
