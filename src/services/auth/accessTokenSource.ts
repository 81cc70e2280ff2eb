import { HttpStatusCode } from 'axios';

import { type AccessTokenSource, type ApiConfig, createPublicClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import type { TokenPair } from '../api/apiTypes';
import type { TokenStore } from './tokenStore';

interface AccessTokenSourceOptions {
  userId: string;
  apiConfig: ApiConfig;
  tokenStore: TokenStore;
  signal: AbortSignal;
  /** Called when the server refuses a refresh or the tokens are gone, never on a transient error. */
  onSessionExpired: () => void;
}

export function createAccessTokenSource(options: AccessTokenSourceOptions): AccessTokenSource {
  const { userId, apiConfig, tokenStore, signal, onSessionExpired } = options;
  const client = createPublicClient(apiConfig, signal);
  let pendingRefresh: Promise<string> | null = null;

  async function loadTokens(): Promise<TokenPair> {
    const tokens = await tokenStore.load();
    if (tokens?.userId !== userId) {
      onSessionExpired();
      throw new ApiError('cancelled', null);
    }
    return tokens;
  }

  async function replaceAccessToken(rejectedToken: string): Promise<string> {
    const { accessToken, refreshToken } = await loadTokens();
    if (accessToken !== rejectedToken) return accessToken;
    try {
      const { data } = await client.post<TokenPair>('/auth/refresh', { refreshToken });
      await tokenStore.save({
        userId,
        accessToken: data.accessToken,
        refreshToken: data.refreshToken,
      });
      return data.accessToken;
    } catch (error) {
      if (error instanceof ApiError && error.status === HttpStatusCode.Unauthorized) {
        onSessionExpired();
      }
      throw error;
    }
  }

  return {
    getAccessToken: async () => (await loadTokens()).accessToken,
    refreshAccessToken(rejectedToken) {
      pendingRefresh ??= replaceAccessToken(rejectedToken).finally(() => {
        pendingRefresh = null;
      });
      return pendingRefresh;
    },
  };
}
