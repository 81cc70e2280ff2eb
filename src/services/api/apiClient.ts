import axios, {
  type AxiosInstance,
  type CreateAxiosDefaults,
  HttpStatusCode,
  isAxiosError,
} from 'axios';

import { throwApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;

/** Every rejection caused by a request is an `ApiError`. */
export type ApiClient = AxiosInstance;

export type ApiConfig = Pick<CreateAxiosDefaults, 'adapter' | 'env'> & { baseURL: string };

export interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  /** Resolves to a token other than `rejectedToken`. Concurrent calls share one refresh. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

/** Creates a client for the routes that need no session. `signal` cancels all its requests. */
export function createPublicClient(config: ApiConfig, signal?: AbortSignal): ApiClient {
  const client = createAxiosInstance(config, signal);
  client.interceptors.response.use(null, throwApiError);
  return client;
}

/** Creates a client that sends the access token, and on a 401 refreshes it and retries once. */
export function createAuthenticatedClient(
  config: ApiConfig,
  tokens: AccessTokenSource,
  signal: AbortSignal,
): ApiClient {
  const client = createAxiosInstance(config, signal);
  const retryClient = createPublicClient(config, signal);

  client.interceptors.request.use(async (request) => {
    request.headers.Authorization = `Bearer ${await tokens.getAccessToken()}`;
    return request;
  });
  client.interceptors.response.use(null, async (error: unknown) => {
    if (!isAxiosError(error) || !error.config || error.status !== HttpStatusCode.Unauthorized) {
      throwApiError(error);
    }
    const request = error.config;
    const rejectedToken = String(request.headers.Authorization).replace('Bearer ', '');
    request.headers.Authorization = `Bearer ${await tokens.refreshAccessToken(rejectedToken)}`;
    return retryClient.request(request);
  });
  return client;
}

function createAxiosInstance(config: ApiConfig, signal?: AbortSignal): AxiosInstance {
  return axios.create({
    ...config,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}
