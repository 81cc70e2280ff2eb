/** A WebSocket without a network. A test plays the server's side through its methods. */
export class FakeWebSocket extends EventTarget {
  readyState = 0;
  readonly sentMessages: string[] = [];

  constructor(readonly url: string) {
    super();
  }

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(): void {
    this.readyState = 3;
  }

  acceptConnection(): void {
    this.readyState = 1;
    this.dispatchEvent(new Event('open'));
  }

  deliverMessage(data: string): void {
    this.dispatchEvent(new MessageEvent('message', { data }));
  }

  closeFromServer(code: number): void {
    this.close();
    this.dispatchEvent(Object.assign(new Event('close'), { code }));
  }
}
