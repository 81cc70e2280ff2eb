import { AxiosError, isAxiosError } from 'axios';

import type { ErrorBody } from './apiTypes';

/** The server's error code, or the reason why no such code arrived. */
export type ApiErrorCode = ErrorBody['code'] | 'timeout' | 'unreachable' | 'cancelled' | 'unknown';

/** A failed request. Unlike `AxiosError`, it holds no headers or body, so it is safe to log. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    /** The HTTP status, or null when no response arrived. */
    readonly status: number | null,
    readonly fields: ErrorBody['fields'] = undefined,
  ) {
    super(`API request failed with code ${code} and status ${status}`);
  }
}

/** A response interceptor that rethrows an `AxiosError` as an `ApiError`. */
export function throwApiError(error: unknown): never {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) throw error;
  if (error.response) {
    const { data, status } = error.response;
    throw new ApiError(data?.code ?? 'unknown', status, data?.fields);
  }
  if (error.code === AxiosError.ETIMEDOUT) throw new ApiError('timeout', null);
  if (error.code === AxiosError.ERR_CANCELED) throw new ApiError('cancelled', null);
  throw new ApiError('unreachable', null);
}
