/** A socket that never connects, for tests that have no server. */
export class UnconnectedWebSocket extends EventTarget implements WebSocket {
  readonly CONNECTING = 0;
  readonly OPEN = 1;
  readonly CLOSING = 2;
  readonly CLOSED = 3;
  readonly bufferedAmount = 0;
  readonly extensions = '';
  readonly protocol = '';
  binaryType: BinaryType = 'blob';
  readyState: WebSocket['readyState'] = 0;
  onclose = null;
  onerror = null;
  onmessage = null;
  onopen = null;

  constructor(readonly url: string) {
    super();
  }

  close(): void {
    this.readyState = this.CLOSED;
  }

  ping(): void {
    this.send();
  }

  send(): void {
    throw new Error(`Cannot send on the unconnected socket ${this.url}`);
  }
}
