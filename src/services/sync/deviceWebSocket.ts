import type { WebSocketClass } from './syncSocket';

class TextMessageEvent extends Event {
  readonly data: unknown;

  constructor(type: string, { data }: MessageEventInit) {
    super(type);
    this.data = data;
  }
}

// partysocket copies each message into a global `MessageEvent`, which React Native does not define.
Object.assign(globalThis, { MessageEvent: globalThis.MessageEvent ?? TextMessageEvent });

export const deviceWebSocketClass: WebSocketClass = WebSocket;
