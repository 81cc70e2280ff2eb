import { HttpStatusCode } from 'axios';
import type { TFunction } from 'i18next';

import { ApiError } from '@/services/api/apiError';

import { apiErrors } from './locales/en/apiErrors';

function hasMessage(code: string): code is keyof typeof apiErrors {
  return Object.hasOwn(apiErrors, code);
}

/** Says why a request failed and what to do next. The server's own message is never shown. */
export function describeApiError(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) return t('apiErrors.unexpected');
  if (hasMessage(error.code)) return t(`apiErrors.${error.code}`);
  const isServerFailure = (error.status ?? 0) >= Number(HttpStatusCode.InternalServerError);
  return t(isServerFailure ? 'apiErrors.server' : 'apiErrors.unexpected');
}
