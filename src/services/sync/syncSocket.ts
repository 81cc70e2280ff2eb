import ReconnectingWebSocket from 'partysocket/ws';

import type { AccessTokenSource } from '../api/apiClient';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MAX_RECONNECTION_DELAY_MS = 60_000;

/** A constructor with the interface of the standard `WebSocket`. */
export type WebSocketClass = new (url: string) => unknown;

export interface SyncSocket {
  /** Connects at once, replacing a connection that may be half-open. */
  reconnect(): void;
  close(): void;
}

interface SyncSocketOptions {
  apiUrl: string;
  webSocketClass: WebSocketClass;
  tokens: AccessTokenSource;
  /** Also called after each connection, since changes may have been missed. */
  onChangesAvailable: () => void;
}

/** Creates a closed socket that, once connected, reconnects by itself. */
export function createSyncSocket(options: SyncSocketOptions): SyncSocket {
  const { apiUrl, webSocketClass, tokens, onChangesAvailable } = options;
  let accessToken = '';
  let isTokenRefused = false;

  // The token is fetched before each connection, because the server waits only 5 s for it.
  async function prepareConnection(): Promise<string> {
    accessToken = await (isTokenRefused
      ? tokens.refreshAccessToken(accessToken)
      : tokens.getAccessToken());
    isTokenRefused = false;
    return `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws/sync`;
  }

  const socket = new ReconnectingWebSocket(prepareConnection, null, {
    WebSocket: webSocketClass,
    startClosed: true,
    maxReconnectionDelay: MAX_RECONNECTION_DELAY_MS,
  });
  socket.onopen = () => socket.send(accessToken);
  socket.onmessage = onChangesAvailable;
  socket.onclose = (event) => {
    isTokenRefused ||= event.code === UNAUTHORIZED_CLOSE_CODE;
  };

  return { reconnect: () => socket.reconnect(), close: () => socket.close() };
}
